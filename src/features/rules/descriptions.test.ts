import type { Condition } from "../../domain/condition";
import { HOUR_MS } from "../../domain/time";
import { evaluateCondition } from "../../engine/rules/evaluateCondition";
import type { Readings } from "../../engine/types";
import type { LocalePreferences } from "../../services/phone";
import { createFormat } from "../format/createFormat";
import { describeCondition, describeRule, describeRuleSentence } from "./describeConditions";
import { describeResult } from "./describeReadings";
import { DEFAULT_CONDITIONS } from "./ruleDraft";

const NOW_MS = new Date(2027, 4, 3, 12, 30).getTime();
const LOCALE: LocalePreferences = {
  languageTag: "en-GB",
  regionCode: "GB",
  is24Hour: true,
  firstWeekday: 1,
  temperatureUnit: "C",
};
const format = createFormat(LOCALE, "C", () => NOW_MS);
const READINGS: Readings = {
  nowMs: NOW_MS,
  location: { lat: 48.86, lon: 2.35 },
  weather: { state: "clear", tempC: 11, fetchedAtMs: NOW_MS },
  lux: 42,
  peakG: null,
  isCharging: false,
  batteryPercent: 80,
  isDarkMode: false,
};
const { weather: rain, daylight: night, always } = DEFAULT_CONDITIONS;

describe("describeCondition", () => {
  test.each<[Condition, string]>([
    [{ type: "weather", params: { states: ["rain", "storm", "fog"] } }, "Rain, storm or fog"],
    [night, "Night"],
    [{ type: "light", params: { below: true, lux: 50 } }, "Darker than 50 lux"],
    [{ type: "temperature", params: { below: false, tempC: 20 } }, "20 °C or warmer"],
    [{ type: "time", params: { from: "17:00", to: "21:00" } }, "Evening, 17:00 to 21:00"],
    [{ type: "time", params: { from: "21:00", to: "06:00" } }, "Night, 21:00 to 06:00"],
    [{ type: "time", params: { from: "09:00", to: "18:30" } }, "09:00 to 18:30"],
    [{ type: "weekday", params: { days: [1, 2, 3, 4, 5] } }, "Weekdays"],
    [{ type: "weekday", params: { days: [0, 6] } }, "Weekends"],
    [{ type: "weekday", params: { days: [0, 1, 3] } }, "Mon, Wed or Sun"],
    [{ type: "event", params: { day: 25, month: 12 } }, "25 December"],
    [DEFAULT_CONDITIONS.dateRange, "1 Jun to 31 Aug"],
    [{ type: "charging", params: { charging: false } }, "Not charging"],
    [{ type: "battery", params: { belowPercent: 20 } }, "Battery below 20%"],
    [{ type: "darkMode", params: { isDark: true } }, "Dark mode"],
    [{ type: "motion", params: { g: 2.5 } }, "Moving above 2.5 g"],
    [always, "Always"],
  ])("describes %j as %s", (condition, expected) => {
    expect(describeCondition(condition, format)).toBe(expected);
  });

  test("shows a temperature in the chosen unit", () => {
    const fahrenheitFormat = createFormat(LOCALE, "F", () => NOW_MS);
    expect(describeCondition(DEFAULT_CONDITIONS.temperature, fahrenheitFormat)).toBe(
      "68 °F or warmer",
    );
  });

  test("follows a 12-hour clock", () => {
    const twelveHourFormat = createFormat({ ...LOCALE, is24Hour: false }, "C", () => NOW_MS);
    expect(describeCondition(DEFAULT_CONDITIONS.time, twelveHourFormat)).toMatch(
      /^Morning, 6:00\sAM to 12:00\sPM$/i,
    );
  });
});

describe("rule descriptions", () => {
  test("joins the conditions of a rule", () => {
    const rule = { condition: rain, extraConditions: [night] };
    expect(describeRule(rule, format)).toBe("Rain and night");
    expect(describeRuleSentence(rule, "Storm", format)).toBe(
      "When it rains and it is night, show Storm",
    );
  });

  test("omits an always condition beside another", () => {
    expect(describeRule({ condition: always, extraConditions: [night] }, format)).toBe("Night");
  });

  test("states an unconditional rule without a clause", () => {
    expect(describeRuleSentence({ condition: always, extraConditions: [] }, "Trips", format)).toBe(
      "Always show Trips",
    );
  });
});

describe("describeResult", () => {
  const staleWeather = { state: "rain", tempC: 11, fetchedAtMs: NOW_MS - 7 * HOUR_MS } as const;

  test.each<[Condition, Partial<Readings>, string]>([
    [rain, {}, "no, it is clear"],
    [rain, { weather: staleWeather }, "Weather is 7 hours old"],
    [rain, { weather: null }, "No weather report yet"],
    [night, { location: null }, "Needs your location"],
    [DEFAULT_CONDITIONS.temperature, {}, "no, it is 11 °C"],
    [DEFAULT_CONDITIONS.light, {}, "yes, the room is 42 lux"],
    [DEFAULT_CONDITIONS.light, { lux: null }, "No reading from the sensor yet"],
    [DEFAULT_CONDITIONS.time, {}, "no, it is 12:30"],
    [DEFAULT_CONDITIONS.weekday, {}, "yes, it is Monday"],
    [DEFAULT_CONDITIONS.event, {}, "no, it is 3 May"],
    [DEFAULT_CONDITIONS.charging, {}, "no, the phone is not charging"],
    [DEFAULT_CONDITIONS.battery, {}, "no, the battery is at 80%"],
    [DEFAULT_CONDITIONS.darkMode, {}, "no, the phone is in light mode"],
    [DEFAULT_CONDITIONS.motion, { peakG: 2 }, "yes, the phone has just moved"],
  ])("explains %j with %j as: %s", (condition, overrides, expected) => {
    const readings = { ...READINGS, ...overrides };
    const result = evaluateCondition(condition, readings);
    expect(describeResult(condition, result, readings, format)).toBe(expected);
  });
});
