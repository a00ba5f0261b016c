import {
  createEngineTest,
  createIntervalRule,
  createTimeWindow,
} from "../../test/support/engineTest";
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "../domain/time";

const HOURLY = createIntervalRule("a", 60);

describe("activation", () => {
  it("shows the matching rule's wallpaper at once", async () => {
    const test = await createEngineTest({ a: 2 });
    await test.activate([{ sourceId: "a", condition: createTimeWindow("06:00", "12:00") }]);
    expect(await test.getShownIds()).toEqual(["a-0"]);
  });

  it("defers a theme whose only rule is always with a trigger", async () => {
    const test = await createEngineTest({ a: 2 });
    const result = await test.activate([HOURLY]);
    expect(result).toEqual({ status: "deferred", firstChangeAtMs: test.phone.getTime() + HOUR_MS });
    expect(test.phone.wallpaper.writes).toHaveLength(0);
  });

  it("turns the master switch on", async () => {
    const test = await createEngineTest({ a: 1 });
    await test.runtime.storage.settings.update({ masterOn: false });
    await test.activate([{ sourceId: "a" }]);
    expect(test.runtime.storage.settings.get().masterOn).toBe(true);
  });

  it("rejects a theme without a rule", async () => {
    const test = await createEngineTest({});
    await expect(test.activate([])).rejects.toThrow("has no rule");
  });
});

describe("rotation", () => {
  it("continues after the process is killed", async () => {
    const test = await createEngineTest({ a: 5 });
    await test.activate([HOURLY]);
    test.phone.killProcess();
    await test.phone.advanceBy(3 * HOUR_MS);
    expect(await test.getShownIds()).toEqual(["a-0", "a-1", "a-2"]);
  });

  it("continues after a reboot", async () => {
    const test = await createEngineTest({ a: 5 });
    await test.activate([HOURLY]);
    await test.phone.reboot();
    await test.phone.advanceBy(HOUR_MS);
    expect(await test.getShownIds()).toEqual(["a-0"]);
  });

  it("registers a removed alarm again when the app opens", async () => {
    const test = await createEngineTest({ a: 2 });
    await test.activate([HOURLY]);
    test.phone.alarms.clear();
    await test.runtime.engine.handleEvent({ type: "foreground" });
    expect(test.phone.alarms.state.nonWakingAtMs).toBe(test.phone.getTime() + HOUR_MS);
  });

  it("keeps its interval when the trigger service is refused", async () => {
    const test = await createEngineTest({ a: 3 });
    test.phone.triggerService.state.isStartRefused = true;
    await test.activate([{ ...HOURLY, triggers: ["interval", "unlock"] }]);
    await test.phone.advanceBy(2 * HOUR_MS);
    expect(await test.getShownIds()).toEqual(["a-0", "a-1"]);
    expect((await test.getStatus()).isTriggerServiceRefused).toBe(true);
  });

  it("changes once a day for a single daily window", async () => {
    const test = await createEngineTest({ a: 3 });
    await test.activate([{ sourceId: "a", condition: createTimeWindow("03:00", "04:00") }]);
    await test.phone.advanceBy(3 * DAY_MS);
    expect(await test.getShownIds()).toEqual(["a-0", "a-1", "a-2"]);
  });

  it("shows the new source as soon as the current rule is edited", async () => {
    const test = await createEngineTest({ a: 1, b: 1 });
    await test.activate([{ sourceId: "a" }]);
    await test.phone.advanceBy(MINUTE_MS);
    test.saveRules([{ sourceId: "b" }]);
    await test.phone.settle();
    expect(await test.getShownIds()).toEqual(["a-0", "b-0"]);
  });
});

describe("failures", () => {
  it("retries after 1, 5 and 15 minutes, then waits for the next trigger", async () => {
    const test = await createEngineTest({ a: 3 });
    await test.activate([HOURLY]);
    test.phone.wallpaper.state.faults.push("throw", "throw", "throw", "throw", "throw");
    await test.phone.advanceBy(3 * HOUR_MS);
    expect(await test.getLogTimes()).toEqual(
      ["09:00", "09:01", "09:06", "09:21", "10:00", "10:01", "11:00"].map((time) => `${time}:00`),
    );
    expect(await test.getShownIds()).toEqual(["a-0", "a-1"]);
  });

  it("reports the latest failure until a change succeeds", async () => {
    const test = await createEngineTest({ a: 1 });
    test.phone.wallpaper.state.faults.push("throw");
    await test.activate([{ sourceId: "a" }]);
    expect((await test.getStatus()).failure?.failureCode).toBe("writeFailed");
    await test.phone.advanceBy(MINUTE_MS);
    expect((await test.getStatus()).failure).toBeNull();
  });

  it("times out a write that never returns", async () => {
    const test = await createEngineTest({ a: 2 });
    await test.activate([HOURLY]);
    test.phone.wallpaper.state.faults.push("hang");
    await test.phone.advanceBy(HOUR_MS + 2 * MINUTE_MS);
    expect((await test.getLog()).map(({ failureCode }) => failureCode)).toEqual(["timeout", null]);
  });

  it("treats wallpaper ID 0 as a failure that leaves the last change time", async () => {
    const test = await createEngineTest({ a: 2 });
    await test.activate([{ sourceId: "a" }]);
    const { lastChangeAtMs } = await test.getStatus();
    await test.phone.advanceBy(MINUTE_MS);
    test.phone.wallpaper.state.faults.push("zeroId");
    expect(await test.runtime.engine.changeNow()).toEqual({
      status: "failed",
      failureCode: "writeFailed",
    });
    expect((await test.getStatus()).lastChangeAtMs).toBe(lastChangeAtMs);
  });

  it("names a device that forbids wallpaper changes", async () => {
    const test = await createEngineTest({ a: 1 });
    test.phone.wallpaper.state.isSetAllowed = false;
    expect(await test.activate([{ sourceId: "a" }])).toEqual({
      status: "failed",
      failureCode: "notAllowed",
    });
  });

  it("recovers from a burst of triggers whose first write throws", async () => {
    const test = await createEngineTest({ a: 5 });
    await test.activate([{ ...createIntervalRule("a", 15), triggers: ["interval", "unlock"] }]);
    test.phone.wallpaper.state.faults.push("throw");
    for (let count = 0; count < 10; count += 1) {
      await test.phone.sendEvent({ type: "unlock" });
      await test.phone.advanceBy(SECOND_MS / 5);
    }
    await test.phone.advanceBy(15 * MINUTE_MS);
    expect((await test.getLog()).map(({ cause, result }) => [cause, result])).toEqual([
      ["unlock", "failed"],
      ["retry", "ok"],
      ["interval", "ok"],
    ]);
  });

  it("schedules another check when a check throws", async () => {
    const test = await createEngineTest({ a: 2 });
    await test.activate([HOURLY]);
    await test.phone.advanceBy(HOUR_MS - 1);
    jest
      .spyOn(test.phone.services.phone, "getState")
      .mockRejectedValueOnce(new Error("binder died"));
    await test.phone.advanceBy(10 * MINUTE_MS);
    expect(await test.getShownIds()).toEqual(["a-0"]);
  });
});
