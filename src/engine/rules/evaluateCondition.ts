import type { Condition } from "../../domain/condition";
import { isSunUp } from "../../domain/sun";
import { SNAPSHOT_MAX_AGE_MS } from "../../domain/weather";
import type { ConditionResult, Readings } from "../types";
import { isInDateRange, isInTimeWindow, isOnWeekdays } from "./calendar";

function toResult(isMatch: boolean): ConditionResult {
  return isMatch ? "match" : "noMatch";
}

function evaluateWeather(
  { location, weather, nowMs }: Readings,
  isMatch: (weather: NonNullable<Readings["weather"]>) => boolean,
): ConditionResult {
  if (!location) return "noLocation";
  if (!weather) return "noWeather";
  if (nowMs - weather.fetchedAtMs >= SNAPSHOT_MAX_AGE_MS) return "staleWeather";
  return toResult(isMatch(weather));
}

export function evaluateCondition(
  { type, params }: Condition,
  readings: Readings,
): ConditionResult {
  const { nowMs, location, lux, peakG } = readings;
  switch (type) {
    case "weather":
      return evaluateWeather(readings, ({ state }) => params.states.includes(state));
    case "temperature":
      return evaluateWeather(readings, ({ tempC }) =>
        params.below ? tempC < params.tempC : tempC >= params.tempC,
      );
    case "daylight":
      return location ? toResult(isSunUp(nowMs, location) === params.isDay) : "noLocation";
    case "light":
      if (lux === null) return "noReading";
      return toResult(params.below ? lux < params.lux : lux >= params.lux);
    case "time":
      return toResult(isInTimeWindow(params, nowMs));
    case "weekday":
      return toResult(isOnWeekdays(params.days, nowMs));
    case "event":
      return toResult(isInDateRange({ from: params, to: params }, nowMs));
    case "dateRange":
      return toResult(isInDateRange(params, nowMs));
    case "charging":
      return toResult(readings.isCharging === params.charging);
    case "battery":
      return toResult(readings.batteryPercent < params.belowPercent);
    case "darkMode":
      return toResult(readings.isDarkMode === params.isDark);
    case "motion":
      return toResult(peakG !== null && peakG > params.g);
    case "always":
      return "match";
  }
}
