import { getRuleConditions, type Rule } from "../../domain/theme";
import type { Database } from "../../storage/database";
import { hasWallpaperKind, listNextWallpapers, type PickQuery } from "../../storage/picks";
import { awaitService, type EngineContext } from "../context";
import type { Readings, RuleExplanation } from "../types";
import { evaluateCondition } from "./evaluateCondition";
import { applyLightHysteresis } from "./sensors";

export interface SelectionInput {
  database: Database;
  readings: Readings;
  hasAccessibility: boolean;
  /** The rule whose light condition has hysteresis. */
  currentRuleId: string | undefined;
}

export async function hasAccessibilityAccess(context: EngineContext): Promise<boolean> {
  const status = context.services.permissions.getStatus("accessibility");
  return (await awaitService(context, "permissions.getStatus", status)) === "granted";
}

/** Without accessibility access, a pick skips the source's live wallpapers. */
export function createPickQuery(
  { sourceType, sourceId, order }: Rule,
  { hasAccessibility }: SelectionInput,
): PickQuery {
  return { sourceType, sourceId, order, includesLive: hasAccessibility };
}

function getEffectiveReadings(rules: readonly Rule[], input: SelectionInput): Readings {
  const { readings, currentRuleId } = input;
  const currentRule = rules.find((rule) => rule.id === currentRuleId);
  if (!currentRule || readings.lux === null) return readings;
  return { ...readings, lux: applyLightHysteresis(readings.lux, currentRule) };
}

function needsAccessibility(rule: Rule, input: SelectionInput): boolean {
  return (
    !input.hasAccessibility &&
    hasWallpaperKind(input.database, rule, "live") &&
    listNextWallpapers(input.database, createPickQuery(rule, input), 1).length === 0
  );
}

/** Returns the first rule whose conditions all hold and whose source can be shown. */
export function selectRule(rules: readonly Rule[], input: SelectionInput): Rule | null {
  const readings = getEffectiveReadings(rules, input);
  const isMatch = (rule: Rule): boolean =>
    getRuleConditions(rule).every(
      (condition) => evaluateCondition(condition, readings) === "match",
    );
  return rules.find((rule) => isMatch(rule) && !needsAccessibility(rule, input)) ?? null;
}

export function explainRules(rules: readonly Rule[], input: SelectionInput): RuleExplanation[] {
  const readings = getEffectiveReadings(rules, input);
  const selectedRule = selectRule(rules, input);
  return rules.map((rule) => {
    const conditions = getRuleConditions(rule).map((condition) => ({
      condition,
      result: evaluateCondition(condition, readings),
    }));
    if (rule === selectedRule) return { rule, conditions, status: "selected" };
    if (needsAccessibility(rule, input)) return { rule, conditions, status: "needsAccessibility" };
    const isMatch = conditions.every(({ result }) => result === "match");
    return { rule, conditions, status: isMatch ? "outranked" : "noMatch" };
  });
}
