import type { Condition, ConditionParams } from "../../domain/condition";
import { getRuleConditions, isUnconditional, type Rule } from "../../domain/theme";
import { strings } from "../../i18n";
import type { Format } from "../format/useFormat";
import { listWeekdays, WEEKEND_DAYS, WORKDAYS } from "./calendar";
import { getDayPart } from "./dayPart";

export type RuleConditions = Pick<Rule, "condition" | "extraConditions">;

const text = strings.conditions;
const { labels, clauses } = text;

export function capitalizeText(value: string): string {
  return value.charAt(0).toUpperCase() + value.slice(1);
}

function describeWeekdays(days: readonly number[], format: Format) {
  const sortedDays = listWeekdays(format.locale.firstWeekday).filter((day) => days.includes(day));
  const isExactly = (group: readonly number[]): boolean =>
    sortedDays.length === group.length && group.every((day) => days.includes(day));

  if (sortedDays.length === 0) return { label: labels.noDay, clause: clauses.incomplete };
  if (sortedDays.length === 7) return { label: labels.everyDay, clause: clauses.anyDay };
  if (isExactly(WORKDAYS)) return { label: labels.workdays, clause: clauses.workday };
  if (isExactly(WEEKEND_DAYS)) return { label: labels.weekend, clause: clauses.weekend };
  const names = text.anyOf(
    sortedDays.map(sortedDays.length > 2 ? text.shortWeekday : text.weekday),
  );
  return { label: names, clause: clauses.itIs(names) };
}

function describeWeather({ states }: ConditionParams<"weather">) {
  if (states.length === 0) return { label: labels.noWeather, clause: clauses.incomplete };
  return {
    label: text.anyOf(states.map((state) => text.weather[state].name.toLowerCase())),
    clause: clauses.it(text.anyOf(states.map((state) => text.weather[state].verb))),
  };
}

function describeTimeWindow(window: ConditionParams<"time">, format: Format) {
  const from = format.formatTimeOfDay(window.from);
  const to = format.formatTimeOfDay(window.to);
  return { label: labels.range(from, to), clause: clauses.between(from, to) };
}

/** A condition as a short label, and as a clause that follows "when". */
function getPhrases(
  { type, params }: Condition,
  format: Format,
): { label: string; clause: string } {
  switch (type) {
    case "weather":
      return describeWeather(params);
    case "daylight": {
      const label = params.isDay ? labels.day : labels.night;
      return { label, clause: clauses.itIs(label) };
    }
    case "light": {
      const label = (params.below ? labels.darkerThan : labels.brighterThan)(text.lux(params.lux));
      return { label, clause: clauses.roomIs(label) };
    }
    case "temperature": {
      const temperature = format.formatTemperature(params.tempC);
      const label = (params.below ? labels.colderThan : labels.warmerThan)(temperature);
      return { label, clause: clauses.itIs(label) };
    }
    case "time":
      return describeTimeWindow(params, format);
    case "weekday":
      return describeWeekdays(params.days, format);
    case "event":
      return { label: text.date(params), clause: clauses.itIs(text.date(params)) };
    case "dateRange":
      return {
        label: labels.range(text.shortDate(params.from), text.shortDate(params.to)),
        clause: clauses.between(text.date(params.from), text.date(params.to)),
      };
    case "charging": {
      const label = params.charging ? labels.charging : labels.notCharging;
      return { label, clause: clauses.phoneIs(label) };
    }
    case "battery": {
      const percent = text.percent(params.belowPercent);
      return { label: labels.batteryBelow(percent), clause: clauses.batteryBelow(percent) };
    }
    case "darkMode": {
      const label = params.isDark ? labels.darkMode : labels.lightMode;
      return { label, clause: clauses.phoneIsIn(label) };
    }
    case "motion": {
      const label = labels.movingAbove(text.acceleration(params.g));
      return { label, clause: clauses.phoneIs(label) };
    }
    case "always":
      return { label: labels.always, clause: clauses.always };
  }
}

function listPhrases(rule: RuleConditions, format: Format) {
  return getRuleConditions(rule)
    .filter((condition) => condition.type !== "always")
    .map((condition) => getPhrases(condition, format));
}

/** For example "Rain or storm", or "Evening, 17:00 to 21:00". */
export function describeCondition(condition: Condition, format: Format): string {
  const { label } = getPhrases(condition, format);
  const dayPart = condition.type === "time" ? getDayPart(condition.params) : null;
  return capitalizeText(dayPart ? labels.namedRange(labels[dayPart], label) : label);
}

export function describeRule(rule: RuleConditions, format: Format): string {
  return rule.extraConditions.length === 0
    ? describeCondition(rule.condition, format)
    : describeRuleBriefly(rule, format);
}

/** Leaves a time window unnamed: "Rain and night", "17:00 to 21:00". */
export function describeRuleBriefly(rule: RuleConditions, format: Format): string {
  if (isUnconditional(rule)) return capitalizeText(labels.always);
  return capitalizeText(text.allOf(listPhrases(rule, format).map(({ label }) => label)));
}

/** For example "When it rains or storms, show Rain". */
export function describeRuleSentence(
  rule: RuleConditions,
  sourceName: string,
  format: Format,
): string {
  if (isUnconditional(rule)) return text.alwaysSentence(sourceName);
  const ruleClauses = listPhrases(rule, format).map(({ clause }) => clause);
  return text.sentence(text.allOf(ruleClauses), sourceName);
}
