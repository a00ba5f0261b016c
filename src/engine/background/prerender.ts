import type { EngineState } from "../../domain/engineState";
import type { Rule } from "../../domain/theme";
import { getThemeNeeds } from "../../domain/themeNeeds";
import { HOUR_MS } from "../../domain/time";
import { getRunningTheme } from "../activeTheme";
import { pickWallpaper } from "../changes/pickWallpaper";
import type { EngineContext } from "../context";
import { createPickQuery, selectRule, type SelectionInput } from "../rules/selectRule";

/** Keeps the prerendered files well inside the render cache. */
const MAX_PRERENDERED_RULE_COUNT = 10;
/** A rule that is not current keeps its next item, so only a lost file calls for a repeat. */
const FULL_PRERENDER_INTERVAL_MS = HOUR_MS;

function selectRuleAt(rules: readonly Rule[], input: SelectionInput, nowMs: number): Rule | null {
  return selectRule(rules, { ...input, readings: { ...input.readings, nowMs } });
}

/** With a weather or sensor condition, any rule can be the next to match. */
function hasUnpredictableCondition(rules: readonly Rule[]): boolean {
  const needs = getThemeNeeds(rules.map((rule) => ({ ...rule, triggers: [] })));
  return needs.weather || needs.triggerService;
}

/** Searching such a source again, as after a lost directory grant, could read 1,000 files. */
function hasUnusableSource({ failure }: EngineState, rule: Rule): boolean {
  return (
    failure?.ruleId === rule.id &&
    (failure.failureCode === "sourceEmpty" || failure.failureCode === "fileUnreadable")
  );
}

/** Renders the coming wallpapers into the cache, so that their changes wait for no decode. */
export async function prerenderNextWallpapers(
  context: EngineContext,
  input: SelectionInput,
): Promise<void> {
  const { state, memory } = context;
  const rules = getRunningTheme(context)?.rules ?? [];
  const { nowMs } = input.readings;
  const nextBoundaryMs = state.alarms.wakingAtMs;
  const likelyRules = [
    selectRule(rules, input),
    nextBoundaryMs === null ? null : selectRuleAt(rules, input, nextBoundaryMs),
  ].filter((rule) => rule !== null);

  const elapsedMs = Math.abs(nowMs - (memory.fullPrerenderAtMs ?? -Infinity));
  if (elapsedMs >= FULL_PRERENDER_INTERVAL_MS && hasUnpredictableCondition(rules)) {
    memory.fullPrerenderAtMs = nowMs;
    likelyRules.push(...rules);
  }
  for (const rule of [...new Set(likelyRules)].slice(0, MAX_PRERENDERED_RULE_COUNT)) {
    if (!hasUnusableSource(state, rule)) await pickWallpaper(context, createPickQuery(rule, input));
  }
}
