import example from "./example.json";
import { runScenario, type SimulationResult } from "./runScenario";
import { parseScenario } from "./scenario";

const ALWAYS = { type: "always", params: {} };
const RAIN = { type: "weather", params: { states: ["rain"] } };
const HOURLY = { triggers: ["interval"], intervalMin: 60 };

function createRule(sourceId: string, fields: object = {}): object {
  return { condition: ALWAYS, sourceId, order: "ordered", triggers: [], ...fields };
}

function createEvent(time: string, type: string, fields: object = {}): object {
  return { at: `2027-05-03T${time}:00Z`, type, ...fields };
}

/** Simulates 08:00 to 12:00 UTC with the sources "a" and "b" of three items, and "empty". */
function simulate(
  rules: object[],
  events: object[],
  fields: object = {},
): Promise<SimulationResult> {
  return runScenario(
    parseScenario({
      ...example,
      timeZone: "UTC",
      endAt: "2027-05-03T12:00:00Z",
      itemCountBySourceId: { a: 3, b: 3, empty: 0 },
      rules,
      events,
      ...fields,
    }),
  );
}

function formatChanges({ changes }: SimulationResult): string[] {
  return changes.map(
    ({ at, sourceId, itemIndex }) => `${at.slice(11, 19)} ${sourceId}${itemIndex}`,
  );
}

it("gives the example's result", async () => {
  expect(await runScenario(parseScenario(example))).toEqual({
    changes: [
      { at: "2027-05-03T08:15:00.000Z", sourceId: "holiday", itemIndex: 0, result: "ok" },
      { at: "2027-05-03T08:30:00.000Z", sourceId: "holiday", itemIndex: 1, result: "ok" },
      { at: "2027-05-03T08:45:00.000Z", sourceId: "holiday", itemIndex: 2, result: "ok" },
    ],
    wakeupCount: 0,
    systemWriteCount: 3,
    blockingDecodeCount: 0,
    weatherRequestCount: 0,
  });
});

describe("events", () => {
  it.each(["unlock", "shake"])("changes on %s", async (type) => {
    const result = await simulate(
      [createRule("a", { triggers: [type] })],
      [createEvent("09:00", type)],
    );

    expect(formatChanges(result)).toEqual(["09:00:00 a0"]);
  });

  it("defers an interval from screenOff to screenOn", async () => {
    const result = await simulate(
      [createRule("a", HOURLY)],
      [createEvent("08:30", "screenOff"), createEvent("11:30", "screenOn")],
    );

    expect(formatChanges(result)).toEqual(["11:30:00 a0", "12:00:00 a1"]);
  });

  it("follows plug and unplug", async () => {
    const charging = { type: "charging", params: { charging: true } };

    const result = await simulate(
      [createRule("a", { condition: charging }), createRule("b")],
      [createEvent("09:00", "plug"), createEvent("10:00", "unplug")],
    );

    expect(formatChanges(result)).toEqual(["08:00:00 b0", "09:00:00 a0", "10:00:00 b1"]);
  });

  it("applies weather at startAt before the activation", async () => {
    const result = await simulate(
      [createRule("a", { condition: RAIN }), createRule("b")],
      [createEvent("08:00", "weather", { state: "rain", tempC: 9 })],
    );

    expect(formatChanges(result)).toEqual(["08:00:00 a0"]);
  });

  it("sees no new weather from offline to online", async () => {
    const warn = jest.spyOn(console, "warn").mockImplementation(() => {});

    const { changes } = await simulate(
      [createRule("a", { condition: RAIN }), createRule("b")],
      [
        createEvent("08:10", "offline"),
        createEvent("08:20", "weather", { state: "rain" }),
        createEvent("10:30", "online"),
      ],
    );

    expect(changes.map(({ sourceId }) => sourceId)).toEqual(["b", "a"]);
    expect(warn).toHaveBeenCalled();
    expect(Date.parse(changes[1]?.at ?? "")).toBeGreaterThanOrEqual(
      Date.parse("2027-05-03T10:30Z"),
    );
  });

  it("follows light once its 3 s mean is known", async () => {
    const dark = { type: "light", params: { below: true, lux: 50 } };

    const result = await simulate(
      [createRule("a", { condition: dark }), createRule("b")],
      [createEvent("09:00", "light", { lux: 5 })],
    );

    expect(formatChanges(result)).toEqual(["08:00:00 b0", "09:00:03 a0"]);
  });

  it("keeps the original item indexes after deleteFile", async () => {
    const result = await simulate(
      [createRule("a", HOURLY)],
      [createEvent("09:30", "deleteFile", { sourceId: "a", itemIndex: 1 })],
    );

    expect(result.changes.map(({ itemIndex }) => itemIndex)).toEqual([0, 2, 0, 2]);
  });

  it.each(["killProcess", "reboot"])("still receives an unlock after %s", async (type) => {
    const result = await simulate(
      [createRule("a", { triggers: ["unlock"] })],
      [createEvent("09:00", type), createEvent("10:00", "unlock")],
    );

    expect(formatChanges(result)).toEqual(["10:00:00 a0"]);
  });

  it("orders events by time and ignores those after endAt", async () => {
    const result = await simulate(
      [createRule("a", { triggers: ["unlock"] })],
      ["13:00", "12:00", "09:00"].map((time) => createEvent(time, "unlock")),
    );

    expect(formatChanges(result)).toEqual(["09:00:00 a0", "12:00:00 a1"]);
  });
});

describe("result", () => {
  it("counts a wake-up at a boundary in the scenario's time zone", async () => {
    const evening = { type: "time", params: { from: "19:00", to: "23:00" } };

    const result = await simulate(
      [createRule("a", { condition: evening })],
      [createEvent("08:00", "screenOff")],
      { timeZone: "Asia/Tokyo" },
    );

    expect(formatChanges(result)).toEqual(["10:00:00 a0"]);
    expect(result.wakeupCount).toBe(1);
  });

  it("counts the decode that an activation waits for", async () => {
    expect((await simulate([createRule("a")], [])).blockingDecodeCount).toBe(1);
  });

  it("counts the weather requests", async () => {
    const result = await simulate([createRule("a", { condition: RAIN })], [], {
      endAt: "2027-05-03T09:30:00Z",
    });

    expect(result.weatherRequestCount).toBe(2);
  });

  it("reports an empty source as a failure without an item", async () => {
    const { changes } = await simulate([createRule("empty")], []);

    expect(changes[0]).toEqual({
      at: "2027-05-03T08:00:00.000Z",
      sourceId: "empty",
      itemIndex: null,
      result: "failed",
      error: "Source empty",
    });
  });

  it("selects a rule only while its extra conditions hold too", async () => {
    const extraConditions = [{ type: "charging", params: { charging: true } }];

    const result = await simulate(
      [createRule("a", { extraConditions })],
      [createEvent("09:00", "plug")],
    );

    expect(formatChanges(result)).toEqual(["09:00:00 a0"]);
  });
});
