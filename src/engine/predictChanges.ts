import type { Rule, Theme } from "../domain/theme";
import { getThemeNeeds } from "../domain/themeNeeds";
import { getEarliestTime } from "../domain/time";
import type { Wallpaper } from "../domain/wallpaper";
import { findForecastEntry, type ForecastEntry, SNAPSHOT_MAX_AGE_MS } from "../domain/weather";
import { listNextWallpapers } from "../storage/picks";
import type { EngineContext } from "./context";
import { getRunningTheme } from "./activeTheme";
import { advanceRule } from "./rules/advanceRule";
import { getNextBoundary } from "./rules/boundaries";
import { getLocalSnapshot } from "./rules/readConditions";
import { readSelectionInput } from "./rules/readSelectionInput";
import { createPickQuery, selectRule, type SelectionInput } from "./rules/selectRule";
import type { Readings, UpcomingChange } from "./types";

/** Bounds the search in a theme whose boundaries rarely change the picture. */
const MAX_STEP_COUNT = 200;

/** Hands out each source's coming items in turn, without advancing the stored state. */
function createPickSimulator(input: SelectionInput, maxCount: number) {
  const queues = new Map<string, Wallpaper[]>();
  function getQueue(rule: Rule): Wallpaper[] {
    const key = `${rule.sourceType}:${rule.sourceId}:${rule.order}`;
    const query = createPickQuery(rule, input);
    const queue = queues.get(key) ?? listNextWallpapers(input.database, query, maxCount + 1);
    queues.set(key, queue);
    return queue;
  }
  return {
    hasSeveralItems: (rule: Rule): boolean => getQueue(rule).length > 1,
    takeNext(rule: Rule): Wallpaper | undefined {
      const queue = getQueue(rule);
      const wallpaper = queue.shift();
      if (wallpaper) queue.push(wallpaper);
      return wallpaper;
    },
  };
}

/** The entries after now; none if the theme ignores the weather or the snapshot is stale. */
function getComingForecast(context: EngineContext, theme: Theme, nowMs: number): ForecastEntry[] {
  const snapshot = getLocalSnapshot(context.storage);
  if (!snapshot || !getThemeNeeds(theme.rules).weather) return [];
  if (nowMs - Date.parse(snapshot.fetchedAt) >= SNAPSHOT_MAX_AGE_MS) return [];
  return snapshot.forecast.filter((entry) => Date.parse(entry.at) > nowMs);
}

/** Sensors and charging are assumed to stay as they are, and the weather to be refreshed. */
function projectReadings(readings: Readings, forecast: ForecastEntry[], atMs: number): Readings {
  const entry = findForecastEntry(forecast, atMs);
  const weather = entry ? { state: entry.weatherState, tempC: entry.tempC } : readings.weather;
  return {
    ...readings,
    nowMs: atMs,
    weather: weather && forecast.length > 0 ? { ...weather, fetchedAtMs: atMs } : readings.weather,
  };
}

function predictTimedChanges(
  context: EngineContext,
  theme: Theme,
  input: SelectionInput,
  maxCount: number,
): UpcomingChange[] {
  const { readings } = input;
  const forecast = getComingForecast(context, theme, readings.nowMs);
  const forecastTimesMs = forecast.map((entry) => Date.parse(entry.at));
  const horizonMs = forecastTimesMs.at(-1) ?? Infinity;
  const picks = createPickSimulator(input, maxCount);
  const changes: UpcomingChange[] = [];
  let { currentRule, retry } = context.state;
  let shownId = context.state.history.at(-1)?.wallpaperId;
  let timeMs = readings.nowMs;

  for (let stepCount = 0; stepCount < MAX_STEP_COUNT && changes.length < maxCount; stepCount += 1) {
    const rule = theme.rules.find(({ id }) => id === currentRule?.ruleId);
    const canIntervalChange = rule && (stepCount === 0 || picks.hasSeveralItems(rule));
    const atMs = getEarliestTime([
      getNextBoundary(theme.rules, timeMs, readings.location),
      canIntervalChange ? currentRule?.interval?.dueAtMs : null,
      retry?.atMs,
      forecastTimesMs.find((forecastMs) => forecastMs > timeMs),
    ]);
    if (atMs === null || atMs > horizonMs) break;
    timeMs = Math.max(atMs, timeMs);

    const nextRule = selectRule(theme.rules, {
      ...input,
      readings: projectReadings(readings, forecast, timeMs),
      currentRuleId: currentRule?.ruleId,
    });
    const advance = nextRule && advanceRule(currentRule, nextRule, theme.target, timeMs);
    currentRule = advance?.currentRule ?? null;
    const cause = advance?.cause ?? (retry && retry.atMs <= timeMs ? "retry" : null);
    if (cause || !nextRule) retry = null;
    if (!nextRule || !cause) continue;
    const wallpaper = picks.takeNext(nextRule);
    if (!wallpaper || wallpaper.id === shownId) continue;
    shownId = wallpaper.id;
    changes.push({ atMs: timeMs, cause, rule: nextRule, wallpaper });
  }
  return changes;
}

/** The current rule's next picture on unlock or shake, and those of rules that wait for a sensor. */
function listUntimedChanges(
  context: EngineContext,
  { rules }: Theme,
  input: SelectionInput,
  hasTimedChanges: boolean,
): UpcomingChange[] {
  const picks = createPickSimulator(input, 1);
  const currentRule = rules.find((rule) => rule.id === input.currentRuleId);
  const trigger = currentRule?.triggers.find((name) => name !== "interval");
  const usesSensors = getThemeNeeds(
    rules.map((rule) => ({ ...rule, triggers: [] })),
  ).triggerService;
  const otherRules =
    usesSensors && !hasTimedChanges ? rules.filter((rule) => rule !== currentRule) : [];
  const candidates = [
    ...(currentRule && trigger ? [{ rule: currentRule, cause: trigger }] : []),
    ...otherRules.map((rule) => ({ rule, cause: "rule" as const })),
  ];
  const shownId = context.state.history.at(-1)?.wallpaperId;
  return candidates.flatMap(({ rule, cause }) => {
    const wallpaper = picks.takeNext(rule);
    return wallpaper && wallpaper.id !== shownId ? [{ atMs: null, cause, rule, wallpaper }] : [];
  });
}

/** Runs the real rule selection forward in time. Changes no stored state. */
export async function predictChanges(
  context: EngineContext,
  maxCount: number,
): Promise<UpcomingChange[]> {
  const theme = getRunningTheme(context);
  if (!theme) return [];
  const input = await readSelectionInput(context);
  const timedChanges = predictTimedChanges(context, theme, input, maxCount);
  // An unlock and the interval would show the same next picture, which is listed once.
  const untimedChanges = listUntimedChanges(context, theme, input, timedChanges.length > 0).filter(
    ({ wallpaper }) => wallpaper.id !== timedChanges[0]?.wallpaper.id,
  );
  return [...untimedChanges, ...timedChanges].slice(0, maxCount);
}
