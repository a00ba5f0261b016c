import { strings } from "../../i18n";
import { useRuntime } from "../../store/StoreProvider";
import { type Action, useAction } from "../../ui/useAction";
import { useSnackbar } from "../../ui/useSnackbar";
import { restorePro } from "./purchases";

/** Asks the store what the account owns, and reports the answer. */
export function useRestorePurchase(): Action<[]> {
  const runtime = useRuntime();
  const { showSnackbar } = useSnackbar();
  return useAction(async () => {
    showSnackbar({ message: strings.pro.restoreResults[await restorePro(runtime)] });
  }, strings.pro.restoreFailed);
}
