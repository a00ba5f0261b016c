import { isSunUp } from "../../../domain/sun";
import type { Readings } from "../../../engine/types";
import { createScenario, getScenarioReadings, type Scenario } from "./scenario";

const PRESENT: Readings = {
  nowMs: new Date(2027, 4, 3, 18, 10).getTime(),
  location: null,
  weather: null,
  lux: null,
  peakG: null,
  isCharging: false,
  batteryPercent: 80,
  isDarkMode: false,
};

function getReadings(patch: Partial<Scenario>): Readings {
  return getScenarioReadings({ ...createScenario(PRESENT), ...patch }, PRESENT);
}

test("starts today, at the scrubber step before the present", () => {
  expect(new Date(getReadings({}).nowMs)).toEqual(new Date(2027, 4, 3, 18, 0));
});

test("moves to the next day with the chosen weekday", () => {
  expect(new Date(getReadings({ weekday: 0 }).nowMs)).toEqual(new Date(2027, 4, 9, 18, 0));
});

test("finds a year in which the chosen date has the chosen weekday", () => {
  const { nowMs } = getReadings({ date: { day: 29, month: 2 }, weekday: 0 });
  expect(new Date(nowMs)).toEqual(new Date(2032, 1, 29, 18, 0));
});

test.each([
  [5, false],
  [7, true],
  [17, true],
  [19, false],
])("without a location, the sun at hour %d is up: %s", (hour, expected) => {
  const { nowMs, location } = getReadings({ minuteOfDay: hour * 60 });
  expect(location && isSunUp(nowMs, location)).toBe(expected);
});
