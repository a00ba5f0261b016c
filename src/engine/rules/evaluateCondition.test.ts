import { setTimeZone } from "../../../test/setup/timeZone";
import type { Condition } from "../../domain/condition";
import { HOUR_MS } from "../../domain/time";
import type { ConditionResult, Readings } from "../types";
import { evaluateCondition } from "./evaluateCondition";

const NOW_MS = Date.parse("2027-05-03T08:00:00Z");
const WEATHER = { state: "rain", tempC: 20, fetchedAtMs: NOW_MS } as const;
const READINGS: Readings = {
  nowMs: NOW_MS,
  location: { lat: 48.86, lon: 2.35 },
  weather: WEATHER,
  lux: null,
  peakG: null,
  isCharging: false,
  batteryPercent: 50,
  isDarkMode: false,
};

const RAIN: Condition = { type: "weather", params: { states: ["rain"] } };
const OVERNIGHT: Condition = { type: "time", params: { from: "21:00", to: "06:00" } };
const LEAP_DAY: Condition = { type: "event", params: { day: 29, month: 2 } };
const WINTER: Condition = {
  type: "dateRange",
  params: { from: { day: 1, month: 12 }, to: { day: 29, month: 2 } },
};

it.each<[string, Condition, Partial<Readings>, ConditionResult]>([
  ["a listed weather state", RAIN, {}, "match"],
  ["a snapshot of 6 hours", RAIN, { nowMs: NOW_MS + 6 * HOUR_MS }, "staleWeather"],
  ["weather without a snapshot", RAIN, { weather: null }, "noWeather"],
  ["weather without a location", RAIN, { location: null }, "noLocation"],
  [
    "warm at the threshold",
    { type: "temperature", params: { below: false, tempC: 20 } },
    {},
    "match",
  ],
  [
    "cold at the threshold",
    { type: "temperature", params: { below: true, tempC: 20 } },
    {},
    "noMatch",
  ],
  [
    "daylight without a location",
    { type: "daylight", params: { isDay: true } },
    { location: null },
    "noLocation",
  ],
  ["light without a reading", { type: "light", params: { below: true, lux: 50 } }, {}, "noReading"],
  ["the battery at the level", { type: "battery", params: { belowPercent: 50 } }, {}, "noMatch"],
])("evaluates %s", (_description, condition, overrides, expectedResult) => {
  expect(evaluateCondition(condition, { ...READINGS, ...overrides })).toBe(expectedResult);
});

it.each<[Condition, string, ConditionResult]>([
  [OVERNIGHT, "2027-05-03T21:00", "match"],
  [OVERNIGHT, "2027-05-04T05:59", "match"],
  [OVERNIGHT, "2027-05-04T06:00", "noMatch"],
  [{ type: "weekday", params: { days: [0] } }, "2027-05-02T00:00", "match"],
  [LEAP_DAY, "2027-02-28T12:00", "match"],
  [LEAP_DAY, "2027-03-01T00:00", "noMatch"],
  [LEAP_DAY, "2028-02-28T12:00", "noMatch"],
  [LEAP_DAY, "2028-02-29T12:00", "match"],
  [WINTER, "2027-01-15T12:00", "match"],
  [WINTER, "2027-11-30T23:59", "noMatch"],
  [WINTER, "2027-12-01T00:00", "match"],
])("evaluates %j at the local time %s", (condition, localTime, expectedResult) => {
  setTimeZone("Pacific/Auckland");
  const nowMs = new Date(localTime).getTime();
  expect(evaluateCondition(condition, { ...READINGS, nowMs })).toBe(expectedResult);
});
