import { getEarliestTime } from "../../domain/time";
import { logFailure } from "../../services/logger";
import { awaitService, type EngineContext } from "../context";
import { getRunningTheme } from "../activeTheme";
import { syncMediaWatch } from "./directoryRescans";
import { type CheckOutcome, getAlarmTimes } from "./getAlarmTimes";
import { syncTriggerService } from "./syncTriggerService";

/** Updates everything that can start a check: alarms, timer, trigger service and media watch. */
export async function scheduleNextCheck(
  context: EngineContext,
  outcome: CheckOutcome,
  onTimer: () => void,
): Promise<void> {
  const { state, memory, services } = context;
  const theme = getRunningTheme(context);
  const times = getAlarmTimes(context, theme, outcome);
  state.alarms = times;

  // Alarms are inexact; the timer makes the check punctual while the process lives.
  memory.cancelCheckTimer?.();
  const nextCheckAtMs = getEarliestTime([times.wakingAtMs, times.nonWakingAtMs]);
  if (nextCheckAtMs !== null) {
    const delayMs = Math.max(0, nextCheckAtMs - services.clock.now());
    memory.cancelCheckTimer = services.clock.setTimeout(onTimer, delayMs);
  }

  const updates = await Promise.allSettled([
    awaitService(context, "alarms.schedule", services.alarms.schedule(times)),
    syncTriggerService(context, theme),
    syncMediaWatch(context),
  ]);
  for (const update of updates) {
    if (update.status === "rejected") logFailure("Cannot schedule the next check", update.reason);
  }
}
