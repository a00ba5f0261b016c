import { getEarliestTime, MINUTE_MS } from "../domain/time";
import { logFailure } from "../services/logger";
import { absorbEvent } from "./absorbEvent";
import { planRescan, syncMediaWatch } from "./background/directoryRescans";
import { type CheckOutcome, getAlarmTimes } from "./background/getAlarmTimes";
import { prerenderNextWallpapers } from "./background/prerender";
import { syncTriggerService } from "./background/syncTriggerService";
import { settlePendingChange } from "./changes/pendingChange";
import { persistState } from "./changes/recordChange";
import { awaitService, type EngineContext } from "./context";
import { getRunningTheme } from "./getRunningTheme";
import { type CheckRequest, type CheckResult, runCheck } from "./runCheck";
import { createSerialQueue, type SerialQueue } from "./serialQueue";
import type { EngineEvent } from "./types";

const FAILED_CHECK_DELAY_MS = 5 * MINUTE_MS;

export interface CheckRunner {
  /** Queues a check for `event`. Its failure is logged. */
  enqueueEvent(event: EngineEvent): void;
  /** Queues a check that `prepare` precedes, with `trigger` as its cause. */
  enqueueCommand<Value>(
    trigger: CheckRequest["trigger"],
    prepare: () => Promise<Value>,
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
  const { clock, alarms } = context.services;
  const checkQueue = createSerialQueue();
  const prerenderQueue = createSerialQueue();
  const scanQueue = createSerialQueue();
  const requestPrerender = createCoalescedTask(prerenderQueue, "Prerendering", () =>
    prerenderNextWallpapers(context),
  );
  const requestRescan = createCoalescedTask(scanQueue, "The directory rescan", () =>
    context.scanDirectories(),
  );
  const requestSetupCheck = createCoalescedTask(checkQueue, "The setupChanged check", () =>
    checkEvent({ type: "setupChanged" }),
  );
  let cancelTimer: (() => void) | undefined;

  async function scheduleNextCheck(outcome: CheckOutcome): Promise<void> {
    const theme = getRunningTheme(context.storage);
    const times = getAlarmTimes(context, theme, outcome);
    context.state.alarms = times;

    // Alarms are inexact; the timer makes the check punctual while the process lives.
    cancelTimer?.();
    const nextCheckAtMs = getEarliestTime([times.wakingAtMs, times.nonWakingAtMs]);
    if (nextCheckAtMs !== null) {
      const delayMs = Math.max(0, nextCheckAtMs - clock.now());
      cancelTimer = clock.setTimeout(() => enqueueEvent({ type: "alarm" }), delayMs);
    }

    const updates = await Promise.allSettled([
      awaitService(context, "alarms.schedule", alarms.schedule(times)),
      syncTriggerService(context, theme),
      syncMediaWatch(context),
    ]);
    for (const update of updates) {
      if (update.status === "rejected") logFailure("Cannot schedule the next check", update.reason);
    }
  }

  /** Every check, failed or not, ends with the next one scheduled. */
  async function runAndSchedule<Result extends CheckOutcome>(
    eventType: EngineEvent["type"],
    check: () => Promise<Result>,
  ): Promise<Result> {
    const startMs = clock.now();
    let outcome: CheckOutcome = {
      checkedAtMs: startMs,
      recheckAtMs: startMs + FAILED_CHECK_DELAY_MS,
    };
    try {
      await settlePendingChange(context, eventType);
      const result = await check();
      outcome = result;
      return result;
    } finally {
      const isRescanDue = planRescan(context, eventType);
      await scheduleNextCheck(outcome);
      persistState(context);
      requestPrerender();
      if (isRescanDue) requestRescan();
    }
  }

  function checkEvent(event: EngineEvent): Promise<CheckResult> {
    return runAndSchedule(event.type, async () => {
      const trigger = await absorbEvent(context, event);
      return runCheck(context, {
        trigger: event.type === "next" ? "manual" : trigger,
        isUserWaiting: event.type === "foreground" || event.type === "setupChanged",
      });
    });
  }

  function enqueueEvent(event: EngineEvent): void {
    if (event.type === "setupChanged") {
      requestSetupCheck();
      return;
    }
    checkQueue
      .enqueue(() => checkEvent(event))
      .catch((cause: unknown) => logFailure(`The ${event.type} check failed`, cause));
  }

  return {
    enqueueEvent,
    enqueueCommand: (trigger, prepare) =>
      checkQueue.enqueue(() =>
        runAndSchedule("setupChanged", async () => {
          const value = await prepare();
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
