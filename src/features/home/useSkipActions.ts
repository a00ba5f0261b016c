import { strings } from "../../i18n";
import { useRuntime } from "../../store/StoreProvider";
import { playHaptic } from "../../ui/haptics";
import { useAction } from "../../ui/useAction";
import { useSnackbar } from "../../ui/useSnackbar";
import { openSource } from "./openSource";

const text = strings.home;

export interface SkipActions {
  showNext: () => void;
  showPrevious: () => void;
}

/** A failed change needs no message here: it appears in the failure banner. */
export function useSkipActions(): SkipActions {
  const { engine } = useRuntime();
  const { showSnackbar } = useSnackbar();

  const next = useAction(async () => {
    playHaptic("confirm");
    const { status } = await engine.changeNow();
    if (status === "nothingToShow") showSnackbar({ message: text.nothingToShow });
    if (status !== "unchanged") return;
    const { currentRule } = await engine.getStatus();
    showSnackbar({
      message: text.onlyPicture,
      action: currentRule
        ? { label: text.getMore, onPress: () => openSource(currentRule) }
        : undefined,
    });
  }, text.changeFailed);

  const previous = useAction(() => {
    playHaptic("confirm");
    return engine.showPrevious();
  }, text.changeFailed);

  return { showNext: next.run, showPrevious: previous.run };
}
