import type { EngineState } from "../../domain/engineState";
import { MINUTE_MS } from "../../domain/time";
import type { EngineEvent } from "../types";

const LATE_THRESHOLD_MS = 30 * MINUTE_MS;
const OBSERVED_ALARM_COUNT = 3;
const MIN_LATE_ALARM_COUNT = 2;

/** Notes whether a due alarm arrived in time, where the event shows that. */
export function recordAlarmLateness(
  state: EngineState,
  eventType: EngineEvent["type"],
  nowMs: number,
): void {
  const { wakingAtMs, nonWakingAtMs } = state.alarms;
  const isDue = (timeMs: number | null): timeMs is number => timeMs !== null && timeMs <= nowMs;
  let isLate: boolean;
  if (eventType !== "alarm" && eventType !== "foreground") return;
  if (isDue(wakingAtMs)) {
    isLate = nowMs - wakingAtMs > LATE_THRESHOLD_MS;
  } else if (isDue(nonWakingAtMs)) {
    // This alarm waits while the phone sleeps. It is late only if the user opened the app first.
    isLate = nowMs - nonWakingAtMs > LATE_THRESHOLD_MS;
    if (isLate && eventType === "alarm") return;
  } else {
    return;
  }
  state.lateAlarmFlags = [...state.lateAlarmFlags, isLate].slice(-OBSERVED_ALARM_COUNT);
}

export function isHeldBack({ lateAlarmFlags }: EngineState): boolean {
  return lateAlarmFlags.filter(Boolean).length >= MIN_LATE_ALARM_COUNT;
}
