import { MINUTE_MS } from "../domain/time";
import { logFailure } from "../services/logger";
import { absorbEvent } from "./absorbEvent";
import { planRescan } from "./background/directoryRescans";
import type { CheckOutcome } from "./background/getAlarmTimes";
import { prerenderNextWallpapers } from "./background/prerender";
import { scheduleNextCheck } from "./background/scheduleNextCheck";
import { settlePendingChange } from "./changes/pendingChange";
import { persistState } from "./changes/recordChange";
import type { CheckRequest } from "./checkRequest";
import type { EngineContext } from "./context";
import type { SelectionInput } from "./rules/selectRule";
import { type CheckResult, runCheck } from "./runCheck";
import { createSerialQueue, type SerialQueue } from "./serialQueue";
import type { EngineEvent } from "./types";

const FAILED_CHECK_DELAY_MS = 5 * MINUTE_MS;

export interface CheckRunner {
  /** Queues a check for `event`. Its failure is logged. */
  enqueueEvent(event: EngineEvent): void;
  /** Queues `command`, and after it a check with `trigger` as its cause. */
  enqueueCommand<Value>(
    trigger: CheckRequest["trigger"],
    command: () => Promise<Value>,
  ): Promise<CheckResult & { value: Value }>;
  waitUntilIdle(): Promise<void>;
}

/** Returns a function that queues `task` unless a run of it is already waiting. */
function createCoalescedTask(queue: SerialQueue, name: string, task: () => Promise<unknown>) {
  let isWaiting = false;
  return (): void => {
    if (isWaiting) return;
    isWaiting = true;
    queue
      .enqueue(() => {
        isWaiting = false;
        return task();
      })
      .catch((cause: unknown) => logFailure(`${name} failed`, cause));
  };
}

/** Serializes checks. Prerenders and rescans have their own queues, so they delay no change. */
export function createCheckRunner(context: EngineContext): CheckRunner {
  const { services, storage } = context;
  const checkQueue = createSerialQueue();
  const prerenderQueue = createSerialQueue();
  const scanQueue = createSerialQueue();
  let latestInput: SelectionInput | null = null;
  let hasUncheckedSetupChange = false;

  const requestPrerender = createCoalescedTask(prerenderQueue, "Prerendering", async () => {
    if (latestInput) await prerenderNextWallpapers(context, latestInput);
  });
  const requestRescan = createCoalescedTask(scanQueue, "The directory rescan", () =>
    context.scanDirectories(),
  );
  const requestSetupCheck = createCoalescedTask(checkQueue, "The setupChanged check", async () => {
    if (hasUncheckedSetupChange) await checkEvent({ type: "setupChanged" });
  });

  /** Every check, failed or not, ends with the next one scheduled. */
  async function runAndSchedule<Result extends CheckResult>(
    eventType: EngineEvent["type"] | null,
    check: () => Promise<Result>,
  ): Promise<Result> {
    const startMs = services.clock.now();
    let outcome: CheckOutcome = {
      checkedAtMs: startMs,
      recheckAtMs: startMs + FAILED_CHECK_DELAY_MS,
    };
    try {
      await settlePendingChange(context, eventType);
      const result = await check();
      outcome = result;
      latestInput = result.input;
      return result;
    } finally {
      const isRescanDue = planRescan(context, eventType);
      await scheduleNextCheck(context, outcome, () => enqueueEvent({ type: "alarm" }));
      persistState(context);
      storage.changes.emit(["engine"]);
      requestPrerender();
      if (isRescanDue) requestRescan();
    }
  }

  function checkEvent(event: EngineEvent): Promise<CheckResult> {
    if (event.type === "setupChanged") hasUncheckedSetupChange = false;
    return runAndSchedule(event.type, async () => {
      const trigger = await absorbEvent(context, event);
      const isUserWaiting = event.type === "foreground" || event.type === "setupChanged";
      return runCheck(context, { trigger, isUserWaiting });
    });
  }

  function enqueueEvent(event: EngineEvent): void {
    if (event.type === "setupChanged") {
      hasUncheckedSetupChange = true;
      requestSetupCheck();
      return;
    }
    checkQueue
      .enqueue(() => checkEvent(event))
      .catch((cause: unknown) => logFailure(`The ${event.type} check failed`, cause));
  }

  return {
    enqueueEvent,
    enqueueCommand: (trigger, command) =>
      checkQueue.enqueue(() =>
        runAndSchedule(null, async () => {
          const value = await command();
          // This check also serves the edits of `command`.
          hasUncheckedSetupChange = false;
          return { ...(await runCheck(context, { trigger, isUserWaiting: true })), value };
        }),
      ),
    async waitUntilIdle() {
      const queues = [checkQueue, prerenderQueue, scanQueue];
      while (!queues.every((queue) => queue.isIdle())) {
        await Promise.all(queues.map((queue) => queue.waitForTasks()));
      }
    },
  };
}
