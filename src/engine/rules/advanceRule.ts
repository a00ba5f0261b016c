import type { CurrentRule } from "../../domain/engineState";
import type { Target } from "../../domain/fields";
import type { Rule } from "../../domain/theme";
import { MINUTE_MS } from "../../domain/time";

export interface RuleAdvance {
  currentRule: CurrentRule;
  /** Set if the selection itself calls for a change. */
  cause: "rule" | "interval" | null;
}

/** Computes the state that follows from selecting `rule` at `nowMs`. */
export function advanceRule(
  previous: CurrentRule | null,
  rule: Rule,
  target: Target,
  nowMs: number,
): RuleAdvance {
  const outputKey = `${rule.sourceType}:${rule.sourceId}:${target}`;
  const isSameRule = previous?.ruleId === rule.id && previous.outputKey === outputKey;
  const switchCause = isSameRule ? null : "rule";
  const identity = { ruleId: rule.id, outputKey };
  if (!rule.triggers.includes("interval")) {
    return { currentRule: { ...identity, interval: null }, cause: switchCause };
  }

  const durationMs = rule.intervalMin * MINUTE_MS;
  if (!isSameRule || previous.interval?.durationMs !== durationMs) {
    const interval = { durationMs, dueAtMs: nowMs + durationMs };
    return { currentRule: { ...identity, interval }, cause: switchCause };
  }

  // The first grid time after `nowMs`. Missed ticks collapse, and a clock set back stays on the grid.
  const { dueAtMs } = previous.interval;
  const tickCount = Math.floor((nowMs - dueAtMs) / durationMs) + 1;
  return {
    currentRule: {
      ...identity,
      interval: { durationMs, dueAtMs: dueAtMs + tickCount * durationMs },
    },
    cause: tickCount > 0 ? "interval" : null,
  };
}
