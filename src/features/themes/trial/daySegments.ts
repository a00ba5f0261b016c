import type { Rule } from "../../../domain/theme";
import type { Engine, Readings, RuleExplanation } from "../../../engine/types";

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

/** Samples the middle of each hour. */
export async function listDaySegments(
  engine: Engine,
  { rules, readings }: DayEvaluation,
): Promise<DaySegment[]> {
  const segments: DaySegment[] = [];
  for (let hour = 0; hour < 24; hour += 1) {
    const nowMs = new Date(readings.nowMs).setHours(hour, 30);
    const weather = readings.weather && { ...readings.weather, fetchedAtMs: nowMs };
    const explanations = await engine.explainRules(rules, { ...readings, nowMs, weather });
    const ruleId = findSelectedRule(explanations)?.id ?? null;
    const lastSegment = segments.at(-1);
    if (lastSegment?.ruleId === ruleId) lastSegment.hourCount += 1;
    else segments.push({ ruleId, hourCount: 1 });
  }
  return segments;
}
