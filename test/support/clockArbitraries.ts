import fc from "fast-check";

import type { Condition } from "../../src/domain/condition";
import { DAY_MS } from "../../src/domain/time";

/** Zones with no, a half-hour, a midnight and an ordinary daylight saving transition. */
export const timeZoneArbitrary = fc.constantFrom(
  "Asia/Kathmandu",
  "Australia/Lord_Howe",
  "America/Santiago",
  "Europe/Paris",
);

/** Times within two days before a transition of those zones, a leap day or New Year. */
export const startTimeArbitrary = fc
  .tuple(
    fc.constantFrom(
      "2027-03-28",
      "2027-04-04",
      "2027-09-05",
      "2027-10-03",
      "2027-10-31",
      "2028-01-01",
      "2028-02-29",
    ),
    fc.integer({ min: 0, max: 2 * DAY_MS }),
  )
  .map(([date, leadMs]) => Date.parse(date) - leadMs);

const timeOfDayArbitrary = fc
  .tuple(
    fc.constantFrom("00", "01", "02", "03", "07", "12", "18", "23"),
    fc.constantFrom("00", "15", "30"),
  )
  .map((parts) => parts.join(":"));

const annualDateArbitrary = fc.constantFrom(
  { day: 1, month: 1 },
  { day: 29, month: 2 },
  { day: 28, month: 3 },
  { day: 4, month: 4 },
  { day: 5, month: 9 },
  { day: 31, month: 10 },
  { day: 31, month: 12 },
);

export const clockConditionArbitrary: fc.Arbitrary<Condition> = fc.oneof(
  fc
    .record({ from: timeOfDayArbitrary, to: timeOfDayArbitrary })
    .filter(({ from, to }) => from !== to)
    .map((params): Condition => ({ type: "time", params })),
  fc
    .subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 })
    .map((days): Condition => ({ type: "weekday", params: { days } })),
  annualDateArbitrary.map((params): Condition => ({ type: "event", params })),
  fc
    .record({ from: annualDateArbitrary, to: annualDateArbitrary })
    .map((params): Condition => ({ type: "dateRange", params })),
  fc.boolean().map((isDay): Condition => ({ type: "daylight", params: { isDay } })),
);
