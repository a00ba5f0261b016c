import type { Clock } from "../../src/services/clock";
import type { FakeContext } from "./context";

/** Timers are deferred while `isAwake` returns false, as Android's are in deep sleep. */
export function createFakeClock(
  { platform, scheduler, work }: FakeContext,
  isAwake: () => boolean,
): Clock {
  /** A zero delay only yields, so it must not wait for a test to advance the time. */
  function runInNextMacrotask(callback: () => void): () => void {
    let isCancelled = false;
    work.track(platform.waitForMacrotask()).then(() => isCancelled || callback(), console.error);
    return () => {
      isCancelled = true;
    };
  }

  return {
    now: () => scheduler.getTime(),
    setTimeout: (callback, delayMs) =>
      delayMs <= 0
        ? runInNextMacrotask(callback)
        : scheduler.schedule({
            dueAtMs: scheduler.getTime() + delayMs,
            canRun: isAwake,
            run: callback,
          }),
  };
}
