import type { Rule, Theme } from "../../domain/theme";
import { getThemeNeeds } from "../../domain/themeNeeds";
import { pickWallpaper } from "../changes/pickWallpaper";
import type { EngineContext } from "../context";
import { getRunningTheme } from "../getRunningTheme";
import { getNextBoundary } from "../rules/boundaries";
import { createPickQuery, selectRule, type SelectionInput } from "../rules/selectRule";

/** Keeps the prerendered files well inside the render cache. */
const MAX_PRERENDERED_RULE_COUNT = 10;

/** The current rule, the rule at the next boundary, and any that the clock cannot foretell. */
function listLikelyRules({ rules }: Theme, input: SelectionInput): Rule[] {
  const { nowMs, location } = input.readings;
  const boundaryMs = getNextBoundary(rules, nowMs, location);
  const unpredictableRules = rules.filter((rule) => {
    const needs = getThemeNeeds([{ ...rule, triggers: [] }]);
    return needs.weather || needs.triggerService;
  });
  const likelyRules = [
    selectRule(rules, input),
    boundaryMs === null
      ? null
      : selectRule(rules, { ...input, readings: { ...input.readings, nowMs: boundaryMs } }),
    // When an unpredictable rule stops matching, any other rule can follow it.
    ...(unpredictableRules.length > 0 ? rules : []),
  ].filter((rule) => rule !== null);
  return [...new Set(likelyRules)].slice(0, MAX_PRERENDERED_RULE_COUNT);
}

/** Renders the coming wallpapers into the cache, so that their changes wait for no decode. */
export async function prerenderNextWallpapers(
  context: EngineContext,
  input: SelectionInput,
): Promise<void> {
  const theme = getRunningTheme(context.storage);
  if (!theme) return;
  for (const rule of listLikelyRules(theme, input)) {
    await pickWallpaper(context, createPickQuery(rule, input));
  }
}
