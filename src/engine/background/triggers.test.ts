import {
  createEngineTest,
  createIntervalRule,
  type EngineTest,
} from "../../../test/support/engineTest";
import type { Condition } from "../../domain/condition";
import { MINUTE_MS } from "../../domain/time";

const DARK: Condition = { type: "light", params: { below: true, lux: 50 } };

/** List "on" while `condition` holds, else list "off". */
async function activateSwitchTheme(condition: Condition): Promise<EngineTest> {
  const test = await createEngineTest({ on: 1, off: 1 });
  await test.activate([{ sourceId: "on", condition }, { sourceId: "off" }]);
  await test.phone.advanceBy(MINUTE_MS);
  return test;
}

it("runs no trigger service for an interval theme", async () => {
  const test = await createEngineTest({ a: 2 });
  await test.activate([createIntervalRule("a", 15)]);
  expect(test.phone.triggerService.state.config).toBeNull();
});

it("changes on an unlock after a reboot", async () => {
  const test = await createEngineTest({ a: 2 });
  await test.activate([{ sourceId: "a", triggers: ["unlock"] }]);
  await test.phone.reboot();
  await test.phone.turnScreenOff();
  await test.phone.unlock();
  expect(await test.getShownIds()).toEqual(["a-0"]);
});

it("changes on a shake, and not on a single bump", async () => {
  const test = await createEngineTest({ a: 2 });
  await test.activate([{ sourceId: "a", triggers: ["shake"] }]);
  await test.phone.bump(4);
  await test.phone.advanceBy(MINUTE_MS);
  await test.phone.shake();
  expect(await test.getLogTimes()).toEqual(["08:01:00"]);
});

it("has no sensor listener while the screen is off", async () => {
  const test = await createEngineTest({ a: 2 });
  await test.activate([{ sourceId: "a", triggers: ["shake"] }]);
  expect(test.phone.getSensorListenerCount()).toBe(1);
  await test.phone.turnScreenOff();
  expect(test.phone.getSensorListenerCount()).toBe(0);
});

it("holds a light rule until the mean is 20% past its threshold", async () => {
  const test = await activateSwitchTheme(DARK);
  for (const lux of [40, 59, 61]) {
    await test.phone.setLight(lux);
    await test.phone.advanceBy(MINUTE_MS);
  }
  expect(await test.getLogTimes()).toEqual(["08:00:00", "08:01:03", "08:03:03"]);
});

it("ends a motion rule 60 s after the last movement", async () => {
  const test = await activateSwitchTheme({ type: "motion", params: { g: 1.5 } });
  await test.phone.bump(2);
  await test.phone.advanceBy(59_000);
  expect(await test.getShownIds()).toEqual(["off-0", "on-0"]);
  await test.phone.advanceBy(1_000);
  expect(await test.getShownIds()).toEqual(["off-0", "on-0", "off-0"]);
});

it("follows the battery level", async () => {
  const test = await activateSwitchTheme({ type: "battery", params: { belowPercent: 20 } });
  await test.phone.setBatteryPercent(19);
  expect(await test.getShownIds()).toEqual(["off-0", "on-0"]);
});

it("follows dark mode", async () => {
  const test = await activateSwitchTheme({ type: "darkMode", params: { isDark: true } });
  await test.phone.setDarkMode(true);
  expect(await test.getShownIds()).toEqual(["off-0", "on-0"]);
});

it("requires every condition of a rule", async () => {
  const test = await createEngineTest({ on: 1, off: 1 });
  await test.phone.setDarkMode(true);
  await test.activate([
    {
      sourceId: "on",
      condition: { type: "darkMode", params: { isDark: true } },
      extraConditions: [{ type: "charging", params: { charging: true } }],
    },
    { sourceId: "off" },
  ]);
  await test.phone.advanceBy(MINUTE_MS);
  await test.phone.setCharging(true);
  expect(await test.getShownIds()).toEqual(["off-0", "on-0"]);
});

it("activates a light theme with the present reading, in one write", async () => {
  const test = await createEngineTest({ dark: 1, bright: 1 });
  await test.phone.setLight(5);
  await test.activate([{ sourceId: "dark", condition: DARK }, { sourceId: "bright" }]);
  await test.phone.advanceBy(MINUTE_MS);
  expect(await test.getShownIds()).toEqual(["dark-0"]);
});

it("activates a light theme on a phone without a light sensor", async () => {
  const test = await createEngineTest({ dark: 1, bright: 1 });
  test.phone.device.hasLightSensor = false;
  await test.activate([{ sourceId: "dark", condition: DARK }, { sourceId: "bright" }]);
  expect(await test.getShownIds()).toEqual(["bright-0"]);
});

it("counts the 60 s of a motion rule from the last sample above its threshold", async () => {
  const test = await activateSwitchTheme({ type: "motion", params: { g: 1.5 } });
  await test.phone.shake();
  await test.phone.advanceBy(5 * MINUTE_MS);
  expect(await test.getLogTimes()).toEqual(["08:00:00", "08:01:00", "08:02:00"]);
});

it("waits for no decode when a sensor switches rules", async () => {
  const { phone, activate } = await createEngineTest({ on: 5, off: 5 });
  const condition: Condition = { type: "charging", params: { charging: true } };
  await activate([{ sourceId: "on", condition }, { sourceId: "off" }]);
  const initialCount = phone.getBlockingDecodeCount();
  for (const isCharging of [true, false, true, false]) {
    await phone.advanceBy(MINUTE_MS);
    await phone.setCharging(isCharging);
  }
  expect(phone.getBlockingDecodeCount()).toBe(initialCount);
});
