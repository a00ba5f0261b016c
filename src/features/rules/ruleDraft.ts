import { type Condition, conditionSchema, type ConditionType } from "../../domain/condition";
import { createId } from "../../domain/createId";
import { DEFAULT_INTERVAL_MIN, getRuleConditions, type Rule } from "../../domain/theme";
import { strings } from "../../i18n";
import type { SourceSummary } from "../library/queries";
import { WORKDAYS } from "./calendar";

/** In the order that the editor offers them. */
export const DEFAULT_CONDITIONS: { [Type in ConditionType]: Extract<Condition, { type: Type }> } = {
  weather: { type: "weather", params: { states: ["rain"] } },
  daylight: { type: "daylight", params: { isDay: false } },
  time: { type: "time", params: { from: "06:00", to: "12:00" } },
  weekday: { type: "weekday", params: { days: [...WORKDAYS] } },
  event: { type: "event", params: { day: 25, month: 12 } },
  dateRange: {
    type: "dateRange",
    params: { from: { day: 1, month: 6 }, to: { day: 31, month: 8 } },
  },
  temperature: { type: "temperature", params: { below: false, tempC: 20 } },
  light: { type: "light", params: { below: true, lux: 50 } },
  charging: { type: "charging", params: { charging: true } },
  battery: { type: "battery", params: { belowPercent: 20 } },
  darkMode: { type: "darkMode", params: { isDark: true } },
  motion: { type: "motion", params: { g: 1.5 } },
  always: { type: "always", params: {} },
};

/** A list brings its own mode as the rule's order. */
export function setRuleSource(rule: Rule, { sourceType, sourceId, mode }: SourceSummary): Rule {
  const order = sourceType === "list" && mode ? mode : rule.order;
  return { ...rule, sourceType, sourceId, order };
}

/** An hourly rule on the first free source that has wallpapers. */
export function createRuleDraft(themeId: string, sources: readonly SourceSummary[]): Rule {
  const rule: Rule = {
    id: createId(),
    themeId,
    priority: 0,
    condition: DEFAULT_CONDITIONS.always,
    extraConditions: [],
    sourceType: "category",
    sourceId: "clear",
    order: "random",
    triggers: ["interval"],
    intervalMin: DEFAULT_INTERVAL_MIN,
  };
  const source = sources.find(({ itemCount, pro }) => itemCount > 0 && !pro);
  return source ? setRuleSource(rule, source) : rule;
}

export function setRuleConditions(rule: Rule, conditions: readonly Condition[]): Rule {
  const [condition = DEFAULT_CONDITIONS.always, ...extraConditions] = conditions;
  return { ...rule, condition, extraConditions };
}

/** Appends the default condition of the first type that the rule does not use. */
export function addRuleCondition(rule: Rule): Rule {
  const conditions = getRuleConditions(rule);
  const unusedConditions = Object.values(DEFAULT_CONDITIONS).filter(
    ({ type }) => !conditions.some((condition) => condition.type === type),
  );
  return setRuleConditions(rule, [...conditions, ...unusedConditions.slice(0, 1)]);
}

export function findConditionError(condition: Condition): string | null {
  if (conditionSchema.safeParse(condition).success) return null;
  const { type } = condition;
  const { errors } = strings.rules;
  return type === "weather" || type === "weekday" || type === "time" ? errors[type] : errors.other;
}

/** Adds or removes `value`, and returns the selection in the order of `options`. */
export function toggleOption<Value>(
  options: readonly Value[],
  selection: readonly Value[],
  value: Value,
): Value[] {
  return options.filter((option) => selection.includes(option) !== (option === value));
}
