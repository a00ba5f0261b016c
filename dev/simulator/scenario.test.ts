import example from "./example.json";
import { parseScenario, parseScenarioFile } from "./scenario";

const [RULE] = example.rules;
const AT = example.endAt;

it.each([
  ["timeZone", { timeZone: "Europe/Atlantis" }],
  ["startAt", { startAt: "2027-05-03 08:00" }],
  ["endAt", { endAt: "2027-05-03T07:00:00Z" }],
  ["endAt", { endAt: "2207-05-03T07:00:00Z" }],
  ["location.lat", { location: { lat: 91, lon: 0 } }],
  ["itemCountBySourceId.holiday", { itemCountBySourceId: { holiday: -1 } }],
  ["itemCountBySourceId", { itemCountBySourceId: { holiday: 100_001 } }],
  ["rules", { rules: [] }],
  ["rules[0].sourceId", { rules: [{ ...RULE, sourceId: "constructor" }] }],
  ["rules[0].intervalMin", { rules: [{ ...RULE, intervalMin: 14 }] }],
  ["rules[0].intervalMin", { rules: [{ ...RULE, intervalMin: undefined }] }],
  [
    "rules[0].condition.params.day",
    { rules: [{ ...RULE, condition: { type: "event", params: { day: 30, month: 2 } } }] },
  ],
  ["events[0].type", { events: [{ at: AT, type: "explode" }] }],
  ["events[0].at", { events: [{ at: "2020-01-01T00:00:00Z", type: "unlock" }] }],
  ["events[0].lux", { events: [{ at: AT, type: "light" }] }],
  ["events[0].state", { events: [{ at: AT, type: "weather" }] }],
  [
    "events[0].itemIndex",
    { events: [{ at: AT, type: "deleteFile", sourceId: "holiday", itemIndex: 3 }] },
  ],
])("names the invalid field %s in %j", (fieldPath, fields) => {
  expect(() => parseScenario({ ...example, ...fields })).toThrow(`${fieldPath}: `);
});

it("names a misspelled field instead of ignoring it", () => {
  expect(() => parseScenario({ ...example, evnets: [] })).toThrow('"evnets"');
});

it.each(["2027-05-03T10:00+02:00", "2027-05-03 08:00:00Z", "2027-05-03T04:00:00.000-0400"])(
  "reads the time %s",
  (startAt) => {
    const scenario = parseScenario({ ...example, startAt });

    expect(scenario.startAt).toBe(Date.parse(example.startAt));
  },
);

it("reads a file with a byte order mark and CRLF line ends", () => {
  const text = `\uFEFF${JSON.stringify(example, null, 2).replaceAll("\n", "\r\n")}`;

  expect(parseScenarioFile(Buffer.from(text))).toEqual(parseScenario(example));
});

it("says that a truncated file is not JSON", () => {
  expect(() => parseScenarioFile(Buffer.from('{"timeZone":'))).toThrow("not JSON");
});
