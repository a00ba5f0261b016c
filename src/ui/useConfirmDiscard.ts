import { common } from "../i18n/common";
import { useAction } from "./useAction";
import { useDialogs } from "./useDialogs";

/** Returns a function that asks whether to discard unsaved changes, and passes on the answer. */
export function useConfirmDiscard(): (onAnswer: (shouldDiscard: boolean) => void) => void {
  const { confirm } = useDialogs();
  const { run } = useAction(async (onAnswer: (shouldDiscard: boolean) => void) => {
    const shouldDiscard = await confirm({
      title: common.discardTitle,
      message: common.discardMessage,
      confirmLabel: common.discard,
      cancelLabel: common.keepEditing,
      isDestructive: true,
    });
    onAnswer(shouldDiscard);
  }, common.closeFailed);
  return run;
}
