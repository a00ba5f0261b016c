import type { ChangeCause, FailureCode } from "../domain/changeLog";
import type { Target } from "../domain/fields";

const causes: Record<ChangeCause, string> = {
  activation: "Theme activated",
  rule: "Rule started",
  interval: "On the interval",
  unlock: "On unlock",
  shake: "On shake",
  retry: "Tried again",
  manual: "Changed by you",
};

const targets: Record<Target, string | null> = {
  home: "Home screen",
  lock: "Lock screen",
  both: null,
};

const failures: Record<FailureCode, string> = {
  sourceEmpty: "The rule has no pictures to show.",
  fileUnreadable: "The picture can't be read. It may have been moved or deleted.",
  notAllowed: "This phone doesn't allow apps to change the wallpaper.",
  writeFailed: "The phone didn't accept the wallpaper.",
  timeout: "The phone took too long to answer.",
  storageFull: "The phone's storage is full. Free up some space.",
  pickerNotConfirmed: "The live wallpaper wasn't confirmed.",
};

export const history = {
  title: "History",
  emptyTitle: "No changes yet",
  emptyMessage: "Each wallpaper change is listed here, with the rule that chose it.",
  chooseTheme: "Choose a theme",
  deletedWallpaper: "Deleted wallpaper",
  nothingPicked: "No change",
  causes,
  targets,
  failures,
};
