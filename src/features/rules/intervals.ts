import { MAX_INTERVAL_MIN, MIN_INTERVAL_MIN } from "../../domain/limits";
import type { Rule } from "../../domain/theme";
import { strings } from "../../i18n";
import { MINUTES_PER_DAY } from "./dayPart";

const text = strings.rules;

export const INTERVAL_UNITS = ["minute", "hour", "day"] as const;
export type IntervalUnit = (typeof INTERVAL_UNITS)[number];

const MINUTES_PER_UNIT: Record<IntervalUnit, number> = {
  minute: 1,
  hour: 60,
  day: MINUTES_PER_DAY,
};

/** Expresses an interval in the largest unit that divides it. */
export function splitInterval(intervalMin: number): { count: number; unit: IntervalUnit } {
  const unit =
    INTERVAL_UNITS.filter((candidate) => intervalMin % MINUTES_PER_UNIT[candidate] === 0).pop() ??
    "minute";
  return { count: intervalMin / MINUTES_PER_UNIT[unit], unit };
}

/** For example "3 hours". */
export function describeDuration(intervalMin: number): string {
  const { count, unit } = splitInterval(intervalMin);
  return text.interval.quantity(count, text.interval.units[unit]);
}

/** For example "Every hour". */
export function describeInterval(intervalMin: number): string {
  const { count, unit } = splitInterval(intervalMin);
  return text.interval.every(count, text.interval.units[unit]);
}

/** For example ["on unlock", "every hour"]. */
function listTriggerLabels({
  triggers,
  intervalMin,
}: Pick<Rule, "triggers" | "intervalMin">): string[] {
  return triggers.map((trigger) =>
    (trigger === "interval" ? describeInterval(intervalMin) : text.triggers[trigger]).toLowerCase(),
  );
}

/** For example "Random · on unlock, every hour". */
export function describeChanges(rule: Pick<Rule, "order" | "triggers" | "intervalMin">): string {
  const triggers = listTriggerLabels(rule).join(", ") || text.triggers.none.toLowerCase();
  return text.triggers.summary(text.order[rule.order], triggers);
}

/** Accepts a decimal point or comma. Three decimals are refused, since "1,440" is ambiguous. */
export function parseInterval(
  amountText: string,
  unit: IntervalUnit,
): { intervalMin: number } | { error: string } {
  const amount = amountText.trim().replace(",", ".");
  if (!/^(\d+\.?|\d*\.\d{1,2})$/.test(amount)) return { error: text.interval.notANumber };
  const intervalMin = Math.round(Number(amount) * MINUTES_PER_UNIT[unit]);
  const isInRange = intervalMin >= MIN_INTERVAL_MIN && intervalMin <= MAX_INTERVAL_MIN;
  return isInRange ? { intervalMin } : { error: text.interval.outOfRange };
}
