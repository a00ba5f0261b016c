import type { Condition, ConditionType } from "../../domain/condition";
import { isSunUp } from "../../domain/sun";
import { HOUR_MS } from "../../domain/time";
import { SNAPSHOT_MAX_AGE_MS } from "../../domain/weather";
import type { ConditionResult, Readings } from "../../engine/types";
import { strings } from "../../i18n";
import type { Format } from "../format/useFormat";
import { toAnnualDate } from "./calendar";

const text = strings.conditions;
const { labels, clauses, results } = text;

/** The present value that a condition type reads, such as "42 lux", or null if there is none. */
export function describeReading(
  type: ConditionType,
  readings: Readings,
  format: Format,
): string | null {
  const { nowMs, weather, location, lux, peakG } = readings;
  switch (type) {
    case "weather":
    case "temperature": {
      if (!weather || nowMs - weather.fetchedAtMs >= SNAPSHOT_MAX_AGE_MS) return null;
      const temperature = format.formatTemperature(weather.tempC);
      const state = text.weather[weather.state].name.toLowerCase();
      return type === "weather" ? text.weatherReading(state, temperature) : temperature;
    }
    case "daylight":
      return location && (isSunUp(nowMs, location) ? labels.day : labels.night);
    case "light":
      return lux === null ? null : text.lux(lux);
    case "time":
      return format.formatTime(nowMs);
    case "weekday":
      return text.weekday(new Date(nowMs).getDay());
    case "event":
    case "dateRange":
      return text.date(toAnnualDate(nowMs));
    case "charging":
      return readings.isCharging ? labels.charging : labels.notCharging;
    case "battery":
      return text.percent(readings.batteryPercent);
    case "darkMode":
      return readings.isDarkMode ? labels.darkMode : labels.lightMode;
    case "motion":
      return peakG === null ? null : text.acceleration(peakG);
    case "always":
      return null;
  }
}

function describeReadingClause(
  type: ConditionType,
  isMatch: boolean,
  readings: Readings,
  format: Format,
): string {
  const reading = describeReading(type, readings, format) ?? "";
  switch (type) {
    case "weather":
      return clauses.itIs(readings.weather ? text.weather[readings.weather.state].state : reading);
    case "light":
      return clauses.roomIs(reading);
    case "charging":
      return clauses.phoneIs(reading);
    case "battery":
      return clauses.batteryAt(reading);
    case "darkMode":
      return clauses.phoneIsIn(reading);
    case "motion":
      return isMatch ? clauses.phoneMoved : clauses.phoneIsStill;
    case "always":
      return clauses.always;
    default:
      return clauses.itIs(reading);
  }
}

/** For example "no, it is clear" or "Weather is 7 hours old". */
export function describeResult(
  { type }: Condition,
  result: ConditionResult,
  readings: Readings,
  format: Format,
): string {
  if (result === "match" || result === "noMatch") {
    return results[result](describeReadingClause(type, result === "match", readings, format));
  }
  if (result !== "staleWeather") return results[result];
  if (!readings.weather) return results.noWeather;
  return results.staleWeather(
    Math.floor((readings.nowMs - readings.weather.fetchedAtMs) / HOUR_MS),
  );
}
