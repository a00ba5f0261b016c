import { getPosition } from "suncalc";

import { getNextSunEvent, getSunFields, isSunUp } from "./sun";
import { HOUR_MS, MINUTE_MS, toIsoString } from "./time";

const ANCHORAGE = { lat: 61.216667, lon: -149.866667 };
const LONGYEARBYEN = { lat: 78.22, lon: 15.63 };
const REYKJAVIK = { lat: 64.15, lon: -21.94 };
const TOKYO = { lat: 35.68, lon: 139.69 };

describe("getNextSunEvent", () => {
  // The times are the US Naval Observatory's.
  test.each([
    ["sunrise", "2020-01-05T19:11Z", ANCHORAGE],
    ["sunset", "2020-01-05T00:57Z", ANCHORAGE],
    ["sunrise", "2020-09-05T02:19Z", LONGYEARBYEN],
    ["sunset", "2020-09-05T19:26Z", LONGYEARBYEN],
  ])("finds the %s at %s within 2 minutes", (type, time, location) => {
    const expectedMs = Date.parse(time);

    const event = getNextSunEvent(expectedMs - HOUR_MS, location);

    expect(event?.type).toBe(type);
    expect(Math.abs((event?.atMs ?? 0) - expectedMs)).toBeLessThan(2 * MINUTE_MS);
  });

  test("finds none during a polar day", () => {
    expect(getNextSunEvent(Date.parse("2027-06-21T12:00Z"), LONGYEARBYEN)).toBeNull();
  });
});

describe("isSunUp", () => {
  test("is true at midnight of a polar day", () => {
    expect(isSunUp(Date.parse("2027-06-21T00:00+02:00"), LONGYEARBYEN)).toBe(true);
  });

  test("is false at noon of a polar night", () => {
    expect(isSunUp(Date.parse("2027-12-21T12:00+01:00"), LONGYEARBYEN)).toBe(false);
  });

  test("is true at 23:30 when the sun sets after midnight", () => {
    expect(isSunUp(Date.parse("2027-06-21T23:30Z"), REYKJAVIK)).toBe(true);
  });

  test("is true from 06:00 to 18:00 local time where no sun times can be computed", () => {
    const results = ["05:59", "06:00", "17:59", "18:00"].map((time) =>
      isSunUp(Date.parse(`2027-05-03T${time}Z`), { lat: NaN, lon: 0 }),
    );

    expect(results).toEqual([false, true, true, false]);
  });

  test("follows the location and not the phone's time zone", () => {
    process.env.TZ = "America/Los_Angeles";

    expect(isSunUp(Date.parse("2027-01-10T12:00+09:00"), TOKYO)).toBe(true);
    expect(isSunUp(Date.parse("2027-01-10T12:00-08:00"), TOKYO)).toBe(false);
  });
});

describe.each([
  ["the end of a polar night", "2027-02-12", LONGYEARBYEN],
  ["the start of a polar day", "2027-04-15", LONGYEARBYEN],
  ["the end of a polar day", "2027-08-21", LONGYEARBYEN],
  ["the start of a polar night", "2027-10-23", LONGYEARBYEN],
  ["the North Pole's only sunrise", "2027-03-15", { lat: 90, lon: 15.63 }],
  ["the South Pole's only sunset", "2027-03-19", { lat: -90, lon: 0 }],
])("in the week of %s", (_, startDate, location) => {
  /** The apparent altitude of the sun's center at sunrise, in degrees. */
  const HORIZON_ALTITUDE = -0.349;
  const times = Array.from({ length: 7 * 24 }, (_, hour) => Date.parse(startDate) + hour * HOUR_MS);

  test("isSunUp agrees with the sun's altitude", () => {
    const wrongTimes = times.filter((timeMs) => {
      const { altitude } = getPosition(new Date(timeMs), location.lat, location.lon);
      const height = altitude - HORIZON_ALTITUDE;
      return Math.abs(height) > 0.01 && isSunUp(timeMs, location) !== height > 0;
    });

    expect(wrongTimes.map(toIsoString)).toEqual([]);
  });

  test("isSunUp changes exactly at each next event", () => {
    const events = times.flatMap((timeMs) => getNextSunEvent(timeMs, location) ?? []);

    expect(events.length).toBeGreaterThan(0);
    for (const { atMs, type } of events) {
      expect(isSunUp(atMs - 1, location)).toBe(type === "sunset");
      expect(isSunUp(atMs, location)).toBe(type === "sunrise");
    }
  });
});

test("getSunFields has no times during a polar day", () => {
  expect(getSunFields(Date.parse("2027-06-21T12:00Z"), LONGYEARBYEN)).toEqual({
    isDay: true,
    sunrise: null,
    sunset: null,
  });
});
