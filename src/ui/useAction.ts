import { useCallback, useLayoutEffect, useRef, useState } from "react";
import { useReportFailure } from "./useReportFailure";

export interface Action<Args extends unknown[]> {
  /** Has a stable identity, and does nothing while an earlier call is still running. */
  run: (...args: Args) => void;
  isRunning: boolean;
}

/** Adapts an asynchronous function to an event handler that reports its rejection. */
export function useAction<Args extends unknown[]>(
  asyncFunction: (...args: Args) => Promise<unknown>,
  failureMessage: string,
): Action<Args> {
  const reportFailure = useReportFailure();
  const [isRunning, setIsRunning] = useState(false);
  // Two taps can arrive before the next render, so the guard cannot be state.
  const isRunningRef = useRef(false);
  const functionRef = useRef(asyncFunction);
  useLayoutEffect(() => {
    functionRef.current = asyncFunction;
  });

  const run = useCallback(
    (...args: Args) => {
      if (isRunningRef.current) return;
      isRunningRef.current = true;
      setIsRunning(true);
      new Promise((resolve) => resolve(functionRef.current(...args)))
        .finally(() => {
          isRunningRef.current = false;
          setIsRunning(false);
        })
        .catch((cause: unknown) => reportFailure(cause, failureMessage));
    },
    [reportFailure, failureMessage],
  );

  return { run, isRunning };
}
