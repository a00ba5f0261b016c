import { type SnackbarControls, SnackbarControlsContext } from "./snackbarContext";
import { useRequiredContext } from "./useRequiredContext";

export function useSnackbar(): Pick<SnackbarControls, "showSnackbar" | "hideSnackbar"> {
  return useRequiredContext(SnackbarControlsContext);
}
