import { describeChanges, describeInterval, type IntervalUnit, parseInterval } from "./intervals";

test.each([
  [15, "Every 15 minutes"],
  [60, "Every hour"],
  [90, "Every 90 minutes"],
  [180, "Every 3 hours"],
  [10_080, "Every 7 days"],
])("describes an interval of %d minutes as %s", (intervalMin, expected) => {
  expect(describeInterval(intervalMin)).toBe(expected);
});

test("summarizes the order and the triggers", () => {
  expect(
    describeChanges({ order: "random", triggers: ["unlock", "interval"], intervalMin: 60 }),
  ).toBe("Random · on unlock, every hour");
});

test.each<[string, IntervalUnit, number]>([
  ["15", "minute", 15],
  [" 45 ", "minute", 45],
  ["1.5", "hour", 90],
  ["1,5", "hour", 90],
  ["7", "day", 10_080],
])("parses %j in the unit %s", (amountText, unit, intervalMin) => {
  expect(parseInterval(amountText, unit)).toEqual({ intervalMin });
});

test.each<[string, IntervalUnit]>([
  ["14", "minute"],
  ["10081", "minute"],
  ["8", "day"],
])("names the limits for %j in the unit %s", (amountText, unit) => {
  expect(parseInterval(amountText, unit)).toEqual({ error: "Choose from 15 minutes to 7 days." });
});

test.each(["", "abc", "-20", "1e3", "1,440"])("refuses %j as a number", (amountText) => {
  expect(parseInterval(amountText, "minute")).toEqual({
    error: "Enter a number, such as 45 or 1.5.",
  });
});
