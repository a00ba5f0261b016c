import type { Condition, ConditionType } from "../../domain/condition";
import type { WeatherState } from "../../domain/weather";
import type { IconName } from "../../ui/Icon";
import { getDayPart, type DayPart } from "./dayPart";

export const CONDITION_TYPE_ICONS: Record<ConditionType, IconName> = {
  weather: "partly_cloudy_day",
  daylight: "routine",
  time: "schedule",
  weekday: "calendar_view_week",
  event: "event",
  dateRange: "date_range",
  temperature: "thermostat",
  light: "lightbulb",
  charging: "bolt",
  battery: "battery_low",
  darkMode: "contrast",
  motion: "directions_run",
  always: "all_inclusive",
};

export const WEATHER_ICONS: Record<WeatherState, IconName> = {
  clear: "sunny",
  cloudy: "cloud",
  rain: "rainy",
  storm: "thunderstorm",
  snow: "weather_snowy",
  fog: "foggy",
};

const DAY_PART_ICONS: Record<DayPart, IconName> = {
  morning: "wb_twilight",
  afternoon: "sunny",
  evening: "wb_twilight",
  night: "bedtime",
};

/** The icon of the condition's value where it has one, else of its type. */
export function getConditionIcon({ type, params }: Condition): IconName {
  if (type === "daylight") return params.isDay ? "sunny" : "bedtime";
  if (type === "charging" && !params.charging) return "power_off";
  if (type === "weather" && params.states[0]) return WEATHER_ICONS[params.states[0]];
  const dayPart = type === "time" ? getDayPart(params) : null;
  return dayPart ? DAY_PART_ICONS[dayPart] : CONDITION_TYPE_ICONS[type];
}
