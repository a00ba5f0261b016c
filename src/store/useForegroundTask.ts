import { useEffect } from "react";

import { logFailure } from "../services/logger";
import type { Runtime } from "./runtime";
import { useRuntime } from "./StoreProvider";

/** Runs `task` on mount and on each return to the foreground. A failure is only logged. */
export function useForegroundTask(
  taskName: string,
  task: (runtime: Runtime) => Promise<unknown>,
): void {
  const runtime = useRuntime();
  useEffect(() => {
    function runTask(): void {
      task(runtime).catch((cause: unknown) => logFailure(`${taskName} failed`, cause));
    }
    runTask();
    return runtime.services.phone.onForeground(runTask);
  }, [runtime, task, taskName]);
}
