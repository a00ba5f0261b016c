import { LIVE_CATEGORY_ID } from "./category";
import type { AnnualDate, Condition } from "./condition";
import type { Hemisphere } from "./hemisphere";
import { STARTER_LIST_ID } from "./list";
import { DEFAULT_INTERVAL_MIN, type Rule, type Theme } from "./theme";
import type { WeatherState } from "./weather";

export const TEMPLATE_IDS = [
  "time-of-day",
  "weather",
  "day-night",
  "interval-list",
  "seasons",
  "charging",
  "weekdays",
  "events",
] as const;
export type TemplateId = (typeof TEMPLATE_IDS)[number];

export function isTemplateId(themeId: string): themeId is TemplateId {
  return TEMPLATE_IDS.some((templateId) => templateId === themeId);
}

type TemplateRule = Omit<Rule, "id" | "themeId" | "priority">;

const PRO_TEMPLATE_IDS: readonly TemplateId[] = ["weekdays", "events"];
const ALWAYS: Condition = { type: "always", params: {} };
const NIGHT: Condition = { type: "daylight", params: { isDay: false } };
const DAILY_INTERVAL_MIN = 24 * 60;
const WEATHER_INTERVAL_MIN = 3 * 60;

/** A random pick from a category, repeated every `intervalMin` if given. */
function createRule(condition: Condition, categoryId: string, intervalMin?: number): TemplateRule {
  return {
    condition,
    extraConditions: [],
    sourceType: "category",
    sourceId: categoryId,
    order: "random",
    triggers: intervalMin === undefined ? [] : ["interval"],
    intervalMin: intervalMin ?? DEFAULT_INTERVAL_MIN,
  };
}

function createTimeRule(from: string, to: string, categoryId: string): TemplateRule {
  return createRule({ type: "time", params: { from, to } }, categoryId);
}

function createWeatherRule(state: WeatherState): TemplateRule {
  return createRule({ type: "weather", params: { states: [state] } }, state, WEATHER_INTERVAL_MIN);
}

export function createEventRule(date: AnnualDate, categoryId: string): TemplateRule {
  return createRule({ type: "event", params: date }, categoryId);
}

/** Meteorological seasons, which start on the first of March, June, September and December. */
function createSeasonRules(hemisphere: Hemisphere): TemplateRule[] {
  const createSeasonRule = (from: AnnualDate, to: AnnualDate, north: string, south: string) =>
    createRule(
      { type: "dateRange", params: { from, to } },
      hemisphere === "north" ? north : south,
      DAILY_INTERVAL_MIN,
    );
  return [
    createSeasonRule({ day: 1, month: 3 }, { day: 31, month: 5 }, "spring", "autumn"),
    createSeasonRule({ day: 1, month: 6 }, { day: 31, month: 8 }, "warm", "cold"),
    createSeasonRule({ day: 1, month: 9 }, { day: 30, month: 11 }, "autumn", "spring"),
    createSeasonRule({ day: 1, month: 12 }, { day: 29, month: 2 }, "cold", "warm"),
  ];
}

function createTemplateRules(templateId: TemplateId, hemisphere: Hemisphere): TemplateRule[] {
  switch (templateId) {
    case "time-of-day":
      return [
        createTimeRule("06:00", "12:00", "dawn"),
        createTimeRule("12:00", "17:00", "clear"),
        createTimeRule("17:00", "21:00", "dusk"),
        createTimeRule("21:00", "06:00", "night"),
      ];
    case "weather":
      return [
        createWeatherRule("storm"),
        createWeatherRule("rain"),
        createWeatherRule("snow"),
        createWeatherRule("fog"),
        createRule(NIGHT, "night", WEATHER_INTERVAL_MIN),
        createWeatherRule("cloudy"),
        createWeatherRule("clear"),
        createRule(ALWAYS, "dawn", WEATHER_INTERVAL_MIN),
      ];
    case "day-night":
      return [
        createRule({ type: "daylight", params: { isDay: true } }, "clear"),
        createRule(NIGHT, "night"),
      ];
    case "interval-list":
      return [
        {
          ...createRule(ALWAYS, STARTER_LIST_ID, DEFAULT_INTERVAL_MIN),
          sourceType: "list",
          order: "ordered",
        },
      ];
    case "seasons":
      return createSeasonRules(hemisphere);
    case "charging":
      return [
        createRule({ type: "charging", params: { charging: true } }, LIVE_CATEGORY_ID),
        createRule({ type: "charging", params: { charging: false } }, "clear"),
      ];
    case "weekdays":
      return ["dawn", "clear", "fog", "spring", "dusk", "warm", "night"].map((categoryId, index) =>
        createRule({ type: "weekday", params: { days: [(index + 1) % 7] } }, categoryId),
      );
    case "events":
      return [
        createEventRule({ day: 25, month: 12 }, "christmas"),
        createEventRule({ day: 1, month: 1 }, "new-year"),
        createEventRule({ day: 31, month: 10 }, "halloween"),
        createRule(ALWAYS, "clear", DAILY_INTERVAL_MIN),
      ];
  }
}

/** Returns a built-in theme in its original form. */
export function createTemplate(
  templateId: TemplateId,
  name: string,
  hemisphere: Hemisphere = "north",
): Theme {
  return {
    id: templateId,
    name,
    pro: PRO_TEMPLATE_IDS.includes(templateId),
    builtIn: true,
    target: "both",
    active: false,
    rules: createTemplateRules(templateId, hemisphere).map((rule, priority) => ({
      ...rule,
      id: `${templateId}-${priority}`,
      themeId: templateId,
      priority,
    })),
  };
}
