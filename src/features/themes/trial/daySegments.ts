import type { Rule } from "../../../domain/theme";
import type { Engine, Readings, RuleExplanation } from "../../../engine/types";
import { listConditionTypes } from "./scenario";

/** A run of hours in which one rule wins, or none does. */
export interface DaySegment {
  ruleId: string | null;
  hourCount: number;
}

export interface DayEvaluation {
  rules: readonly Rule[];
  /** `nowMs` selects the day. */
  readings: Readings;
}

export function findSelectedRule(explanations: readonly RuleExplanation[]): Rule | undefined {
  return explanations.find(({ status }) => status === "selected")?.rule;
}

/** Samples the middle of each hour, or once if no rule depends on the time of day. */
export async function listDaySegments(
  engine: Engine,
  { rules, readings }: DayEvaluation,
): Promise<DaySegment[]> {
  const types = listConditionTypes(rules);
  const hourCount = types.has("time") || types.has("daylight") ? 1 : 24;
  const segments: DaySegment[] = [];
  for (let hour = 0; hour < 24; hour += hourCount) {
    const nowMs = new Date(readings.nowMs).setHours(hour, 30);
    const weather = readings.weather && { ...readings.weather, fetchedAtMs: nowMs };
    const explanations = await engine.explainRules(rules, { ...readings, nowMs, weather });
    const ruleId = findSelectedRule(explanations)?.id ?? null;
    const lastSegment = segments.at(-1);
    if (lastSegment?.ruleId === ruleId) lastSegment.hourCount += hourCount;
    else segments.push({ ruleId, hourCount });
  }
  return segments;
}
