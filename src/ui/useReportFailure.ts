import { useCallback } from "react";
import { UserError } from "../domain/errors";
import { useSnackbar } from "./useSnackbar";

export type ReportFailure = (cause: unknown, message: string) => void;

/** The one call that logs a failure and shows it. A `UserError` shows its own message. */
export function useReportFailure(): ReportFailure {
  const { showSnackbar } = useSnackbar();
  return useCallback(
    (cause, message) => {
      console.warn(message, cause);
      showSnackbar({ message: cause instanceof UserError ? cause.message : message });
    },
    [showSnackbar],
  );
}
