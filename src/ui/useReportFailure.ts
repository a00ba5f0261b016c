import { useCallback } from "react";
import { UserError } from "../domain/errors";
import { logFailure } from "../services/logger";
import { useSnackbar } from "./useSnackbar";

export type ReportFailure = (cause: unknown, message: string) => void;

/** The one call that logs a failure and shows it. A `UserError` shows its own message. */
export function useReportFailure(): ReportFailure {
  const { showSnackbar } = useSnackbar();
  return useCallback(
    (cause, message) => {
      logFailure(message, cause);
      showSnackbar({ message: cause instanceof UserError ? cause.message : message });
    },
    [showSnackbar],
  );
}
