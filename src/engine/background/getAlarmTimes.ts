import { getRuleConditions, type Theme } from "../../domain/theme";
import { getThemeNeeds } from "../../domain/themeNeeds";
import { DAY_MS, getEarliestTime, MINUTE_MS } from "../../domain/time";
import { SNAPSHOT_MAX_AGE_MS } from "../../domain/weather";
import type { AlarmTimes } from "../../services/background";
import { getLocation } from "../../storage/storedValues";
import type { EngineContext } from "../context";
import { getNextBoundary } from "../rules/boundaries";
import { getLocalSnapshot } from "../rules/readConditions";
import { getMotionEndTime } from "../rules/sensors";
import { getWeatherDueTime } from "./refreshWeather";

/** An overdue alarm would fire at once and loop, so work that a check left undone waits. */
const OVERDUE_DELAY_MS = MINUTE_MS;
/** A refresh stays overdue while the screen is off, also on a phone that does not sleep. */
const OVERDUE_WEATHER_DELAY_MS = 10 * MINUTE_MS;

export interface CheckOutcome {
  /** The time at which the rules were evaluated. */
  checkedAtMs: number;
  /** Set if the check must run again then: a change is debounced, or the check failed. */
  recheckAtMs: number | null;
}

function listWeatherTimes(context: EngineContext, checkedAtMs: number): (number | null)[] {
  const dueAtMs = getWeatherDueTime(context, false);
  const snapshot = getLocalSnapshot(context.storage);
  const expiryMs = snapshot ? Date.parse(snapshot.fetchedAt) + SNAPSHOT_MAX_AGE_MS : 0;
  // After a waking alarm the phone sleeps again, so the shorter delay causes no further check.
  const isWakeup = (context.state.alarms.wakingAtMs ?? Infinity) <= checkedAtMs;
  const overdueDelayMs = isWakeup ? OVERDUE_DELAY_MS : OVERDUE_WEATHER_DELAY_MS;
  return [
    dueAtMs !== null && dueAtMs <= checkedAtMs ? checkedAtMs + overdueDelayMs : dueAtMs,
    expiryMs > checkedAtMs ? expiryMs : null,
  ];
}

function listThemeTimes(
  context: EngineContext,
  { rules }: Theme,
  checkedAtMs: number,
): (number | null | undefined)[] {
  const { currentRule, retry, accelerationPeaks } = context.state;
  const motionEndTimesMs = rules
    .flatMap(getRuleConditions)
    .filter((condition) => condition.type === "motion")
    .map(({ params }) => getMotionEndTime(accelerationPeaks, params.g, checkedAtMs));
  return [
    currentRule?.interval?.dueAtMs,
    retry?.atMs,
    ...motionEndTimesMs,
    ...(getThemeNeeds(rules).weather ? listWeatherTimes(context, checkedAtMs) : []),
    checkedAtMs + DAY_MS,
  ];
}

/** `theme` is null if none is active or the master switch is off. */
export function getAlarmTimes(
  context: EngineContext,
  theme: Theme | null,
  { checkedAtMs, recheckAtMs }: CheckOutcome,
): AlarmTimes {
  const { state, storage } = context;
  const timesMs = [
    recheckAtMs,
    state.rescanDueAtMs,
    state.pendingChange?.confirmDeadlineMs,
    ...(theme ? listThemeTimes(context, theme, checkedAtMs) : []),
  ].map((timeMs) =>
    typeof timeMs === "number" && timeMs <= checkedAtMs ? checkedAtMs + OVERDUE_DELAY_MS : timeMs,
  );
  return {
    wakingAtMs: theme && getNextBoundary(theme.rules, checkedAtMs, getLocation(storage)),
    nonWakingAtMs: getEarliestTime(timesMs),
  };
}
