import {
  createEngineTest,
  createIntervalRule,
  createTimeWindow,
} from "../../test/support/engineTest";
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "../domain/time";

const DAY_AND_NIGHT = [
  { sourceId: "day", condition: createTimeWindow("06:00", "21:00") },
  { sourceId: "night", condition: createTimeWindow("21:00", "06:00") },
];
const CHARGING_RULES = [
  { sourceId: "day", condition: { type: "charging", params: { charging: true } } },
  { sourceId: "night" },
] as const;

describe("intervals", () => {
  it("accumulates no drift from late alarms", async () => {
    const test = await createEngineTest({ a: 2 });
    await test.activate([createIntervalRule("a", 24 * 60)]);
    test.phone.alarms.state.delayMs = 10 * MINUTE_MS;
    await test.phone.sendEvent({ type: "alarm" });
    for (let dayCount = 0; dayCount < 14; dayCount += 1) {
      test.phone.killProcess();
      await test.phone.advanceBy(dayCount === 0 ? DAY_MS + HOUR_MS : DAY_MS);
    }
    expect(await test.getLogTimes()).toEqual(Array(14).fill("08:10:00"));
  });

  it("keeps the due time through manual changes", async () => {
    const test = await createEngineTest({ a: 5 });
    await test.activate([createIntervalRule("a", 180)]);
    const { nextCheckAtMs } = await test.getStatus();
    for (let count = 0; count < 3; count += 1) {
      await test.phone.advanceBy(20 * MINUTE_MS);
      await test.runtime.engine.changeNow();
    }
    expect((await test.getStatus()).nextCheckAtMs).toBe(nextCheckAtMs);
  });

  it("collapses the ticks of a night into one change on waking, with no wake-up", async () => {
    const test = await createEngineTest({ a: 5 });
    await test.activate([createIntervalRule("a", 15)]);
    await test.phone.turnScreenOff();
    await test.phone.advanceBy(8 * HOUR_MS + MINUTE_MS);
    await test.phone.turnScreenOn();
    expect(await test.getLogTimes()).toEqual(["16:01:00"]);
    expect(test.phone.alarms.state.wakeupCount).toBe(0);
  });

  it("is due within one interval after the clock is set back", async () => {
    const test = await createEngineTest({ a: 2 });
    await test.activate([createIntervalRule("a", 60)]);
    test.phone.setTime(test.phone.getTime() - 30 * DAY_MS - MINUTE_MS);
    await test.phone.sendEvent({ type: "clockChanged" });
    expect((await test.getStatus()).nextCheckAtMs).toBe(test.phone.getTime() + MINUTE_MS);
  });
});

describe("boundaries", () => {
  it("has the night wallpaper ready on waking", async () => {
    const test = await createEngineTest({ day: 1, night: 1 });
    await test.activate(DAY_AND_NIGHT);
    await test.phone.advanceBy(9 * HOUR_MS);
    await test.phone.turnScreenOff();
    await test.phone.advanceBy(5 * HOUR_MS);
    expect(await test.getShownIds()).toEqual(["day-0", "night-0"]);
  });

  it("changes at sunset whatever the interval", async () => {
    const test = await createEngineTest({ day: 1, night: 1 });
    await test.runtime.storage.settings.update({ manualLat: 48.86, manualLon: 2.35 });
    await test.activate([
      {
        ...createIntervalRule("day", 10_080),
        condition: { type: "daylight", params: { isDay: true } },
      },
      { sourceId: "night" },
    ]);
    await test.phone.advanceBy(14 * HOUR_MS);
    expect((await test.getLogTimes())[1]).toMatch(/^19:0[6-9]/);
  });

  it("waits for no decode after the first change", async () => {
    const test = await createEngineTest({ day: 4, night: 4 });
    await test.activate(
      DAY_AND_NIGHT.map((rule) => ({ ...rule, triggers: ["interval"], intervalMin: 240 })),
    );
    const initialCount = test.phone.getBlockingDecodeCount();
    await test.phone.advanceBy(DAY_MS);
    expect(test.phone.wallpaper.writes.length).toBeGreaterThan(6);
    expect(test.phone.getBlockingDecodeCount()).toBe(initialCount);
  });

  it("reports a phone that holds alarms back", async () => {
    const test = await createEngineTest({ day: 1, night: 1 });
    test.phone.alarms.state.delayMs = 2 * HOUR_MS;
    await test.activate(DAY_AND_NIGHT);
    await test.phone.turnScreenOff();
    test.phone.killProcess();
    await test.phone.advanceBy(16 * HOUR_MS);
    test.phone.killProcess();
    await test.phone.advanceBy(9 * HOUR_MS);
    expect((await test.getStatus()).isHeldBack).toBe(true);
  });
});

describe("debounce", () => {
  it("drops an unlock within 5 s of a change", async () => {
    const test = await createEngineTest({ a: 3 });
    await test.activate([{ sourceId: "a", triggers: ["unlock"] }]);
    await test.phone.sendEvent({ type: "unlock" });
    await test.phone.advanceBy(5 * SECOND_MS - 1);
    await test.phone.sendEvent({ type: "unlock" });
    await test.phone.advanceBy(MINUTE_MS);
    expect(await test.getShownIds()).toEqual(["a-0"]);
  });

  it("applies a rule switch when the 5 s end", async () => {
    const test = await createEngineTest({ day: 1, night: 1 });
    await test.activate(CHARGING_RULES);
    await test.phone.advanceBy(2 * SECOND_MS);
    await test.phone.setCharging(true);
    await test.phone.advanceBy(MINUTE_MS);
    expect(await test.getLogTimes()).toEqual(["08:00:00", "08:00:05"]);
  });

  it("does not delay a direct tap", async () => {
    const test = await createEngineTest({ a: 3 });
    await test.activate([{ sourceId: "a" }]);
    await test.runtime.engine.changeNow();
    await test.phone.sendEvent({ type: "next" });
    expect(await test.getShownIds()).toEqual(["a-0", "a-1", "a-2"]);
  });
});

describe("master switch", () => {
  it("writes nothing while off, on any trigger or after a reboot", async () => {
    const test = await createEngineTest({ a: 3 });
    await test.activate([{ sourceId: "a", triggers: ["unlock", "shake", "interval"] }]);
    await test.phone.sendEvent({ type: "pause" });
    await test.phone.sendEvent({ type: "unlock" });
    await test.phone.shake();
    await test.phone.reboot();
    await test.phone.advanceBy(DAY_MS);
    expect(test.phone.wallpaper.writes).toHaveLength(0);
  });

  it("leaves no alarm and no service while off", async () => {
    const test = await createEngineTest({ day: 1, night: 1 });
    await test.activate([...CHARGING_RULES, ...DAY_AND_NIGHT]);
    await test.runtime.storage.settings.update({ masterOn: false });
    await test.phone.settle();
    expect(test.phone.alarms.state).toMatchObject({ wakingAtMs: null, nonWakingAtMs: null });
    expect(test.phone.triggerService.state.config).toBeNull();
  });
});
