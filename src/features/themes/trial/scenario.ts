import type { AnnualDate, ConditionType } from "../../../domain/condition";
import type { Coordinates } from "../../../domain/fields";
import { getRuleConditions, type Rule } from "../../../domain/theme";
import type { WeatherState } from "../../../domain/weather";
import type { Readings } from "../../../engine/types";
import { isSameAnnualDate, toAnnualDate } from "../../rules/calendar";

export const SCRUBBER_STEP_MIN = 15;

/** The conditions that the user makes up while trying a theme. */
export interface Scenario {
  minuteOfDay: number;
  /** Null follows the date. */
  weekday: number | null;
  /** Null is today. */
  date: AnnualDate | null;
  weatherState: WeatherState;
  tempC: number;
  lux: number;
  isMoving: boolean;
  isCharging: boolean;
  batteryPercent: number;
  isDarkMode: boolean;
}

/** Above any threshold that a motion condition can usefully have. */
const MOVING_G = 100;
/** Every date, 29 February included, falls on every weekday within this many years. */
const CALENDAR_CYCLE_YEAR_COUNT = 28;

/** Starts from the present, with mild values where the phone has no reading. */
export function createScenario(readings: Readings): Scenario {
  const now = new Date(readings.nowMs);
  const minuteOfDay = now.getHours() * 60 + now.getMinutes();
  return {
    minuteOfDay: minuteOfDay - (minuteOfDay % SCRUBBER_STEP_MIN),
    weekday: null,
    date: null,
    weatherState: readings.weather?.state ?? "clear",
    tempC: readings.weather?.tempC ?? 15,
    lux: readings.lux ?? 300,
    isMoving: false,
    isCharging: readings.isCharging,
    batteryPercent: readings.batteryPercent,
    isDarkMode: readings.isDarkMode,
  };
}

/** The first day, from this year or this day on, that has the scenario's date and weekday. */
function findScenarioDay({ date, weekday }: Scenario, today: Date): Date {
  const [year, monthIndex] = [today.getFullYear(), today.getMonth()];
  const candidates = date
    ? Array.from(
        { length: CALENDAR_CYCLE_YEAR_COUNT },
        (_, offset) => new Date(year + offset, date.month - 1, date.day),
      ).filter((day) => isSameAnnualDate(toAnnualDate(day.getTime()), date))
    : Array.from(
        { length: 7 },
        (_, offset) => new Date(year, monthIndex, today.getDate() + offset),
      );
  return candidates.find((day) => weekday === null || day.getDay() === weekday) ?? today;
}

/** A point on the equator whose solar day runs from about 06:00 to 18:00 local time. */
function getAssumedLocation(day: Date): Coordinates {
  const lon = -day.getTimezoneOffset() / 4;
  return { lat: 0, lon: lon > 180 ? lon - 360 : lon };
}

export function getScenarioReadings(scenario: Scenario, present: Readings): Readings {
  const day = findScenarioDay(scenario, new Date(present.nowMs));
  const nowMs = new Date(day).setHours(0, scenario.minuteOfDay, 0, 0);
  return {
    nowMs,
    location: present.location ?? getAssumedLocation(day),
    weather: { state: scenario.weatherState, tempC: scenario.tempC, fetchedAtMs: nowMs },
    lux: scenario.lux,
    peakG: scenario.isMoving ? MOVING_G : 1,
    isCharging: scenario.isCharging,
    batteryPercent: scenario.batteryPercent,
    isDarkMode: scenario.isDarkMode,
  };
}

export function listConditionTypes(rules: readonly Rule[]): Set<ConditionType> {
  return new Set(rules.flatMap(getRuleConditions).map(({ type }) => type));
}

/** The distinct dates on which a rule starts to hold, in calendar order. */
export function listRuleDates(rules: readonly Rule[]): AnnualDate[] {
  return rules
    .flatMap(getRuleConditions)
    .flatMap(({ type, params }) => {
      if (type === "event") return [params];
      return type === "dateRange" ? [params.from] : [];
    })
    .filter((date, index, all) => all.findIndex((other) => isSameAnnualDate(date, other)) === index)
    .sort((first, second) => first.month - second.month || first.day - second.day);
}
