import { formatQuantity } from "./quantity";

export const detail = {
  kinds: { static: "Still image", live: "Live wallpaper", video: "Video" },
  origins: { bundled: "Bundled", user: "Added by you", edited: "Edited copy" },
  fromDirectory: "From a folder",
  inUse: "Your current wallpaper",
  onHomeScreen: "On your home screen",
  onLockScreen: "On your lock screen",
  pro: "Pro",
  hidden: "Hidden",
  previous: "Previous wallpaper",
  next: "Next wallpaper",
  addToList: "Add to list",
  unhide: "Unhide",

  setNow: "Set now",
  setTitle: "Set wallpaper",
  targets: { both: "Home and lock screens", home: "Home screen", lock: "Lock screen" },
  themeNote: (themeName: string): string => `It stays until ${themeName} makes its next change.`,
  effectsNote: "Your global effects will be added.",
  setResults: {
    both: "Set on your home and lock screens",
    home: "Set on your home screen",
    lock: "Set on your lock screen",
  },
  liveSetResult: "Wallpaper set",
  alreadySet: "This is already your wallpaper",
  pickerNote: "Android's wallpaper screen chooses home or lock.",

  setFailed: "Couldn't set this wallpaper. Try again.",
  addToListFailed: "Couldn't add this to a list. Try again.",
  deleteFailed: "Couldn't delete this wallpaper. Try again.",
  unhideFailed: "Couldn't unhide this wallpaper. Try again.",
  editFailed: "Couldn't open the editor. Try again.",
  libraryFull: (maxCount: number): string =>
    `Your library is full: it holds ${formatQuantity(maxCount, "wallpaper")}. Delete some first.`,
  goBack: "Go back",
  goneTitle: "This wallpaper is gone",
  goneMessage: "It's no longer in your library.",
  missingTitle: "Can't open this file",
  missingMessage: "It was moved, deleted or damaged. Themes skip it until it's back.",
  notDownloadedMessage: "Download its category in the Library to get it back.",
  uninstalledTitle: "Not installed",
  uninstalledMessage: "Install this live wallpaper's app again to use it. Themes skip it for now.",

  mockup: {
    show: "Preview behind icons and clock",
    hide: "Close preview",
  },
};
