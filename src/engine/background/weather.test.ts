import type { RuleFields } from "../../../dev/sampleData";
import {
  createEngineTest,
  createTimeWindow,
  type EngineTest,
} from "../../../test/support/engineTest";
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "../../domain/time";
import { WeatherRefusedError } from "../../services/conditionSource";

const RAIN_RULE: RuleFields = {
  sourceId: "rain",
  condition: { type: "weather", params: { states: ["rain"] } },
};

async function activateRainTheme(): Promise<EngineTest> {
  const test = await createEngineTest({ rain: 1, other: 1 });
  await test.runtime.storage.settings.update({ manualLat: 48.86, manualLon: 2.35 });
  test.phone.conditions.state.weatherState = "rain";
  await test.activate([RAIN_RULE, { sourceId: "other" }]);
  return test;
}

it("refreshes once per refresh interval", async () => {
  const { phone } = await activateRainTheme();
  await phone.advanceBy(3 * HOUR_MS);
  expect(phone.conditions.state.requestCount).toBe(4);
});

it("sends no request while the phone sleeps", async () => {
  const { phone } = await activateRainTheme();
  await phone.turnScreenOff();
  await phone.advanceBy(2 * HOUR_MS);
  await phone.sendEvent({ type: "alarm" });
  await phone.advanceBy(DAY_MS);
  expect(phone.conditions.state.requestCount).toBe(1);
});

it("sends no request for a theme that ignores the weather", async () => {
  const test = await createEngineTest({ a: 1 });
  await test.runtime.storage.settings.update({ manualLat: 48.86, manualLon: 2.35 });
  await test.activate([{ sourceId: "a" }]);
  expect(test.phone.conditions.state.requestCount).toBe(0);
});

it("uses the snapshot offline until it is 6 hours old", async () => {
  const test = await activateRainTheme();
  test.phone.device.isOnline = false;
  await test.phone.advanceBy(7 * HOUR_MS);
  expect(await test.getLogTimes()).toEqual(["08:00:00", "14:00:00"]);
});

it("gives up on a request after 10 s", async () => {
  const test = await activateRainTheme();
  jest
    .spyOn(test.phone.services.conditionSource, "getSnapshot")
    .mockReturnValue(new Promise(() => {}));
  await test.phone.advanceBy(HOUR_MS + 10 * SECOND_MS);
  expect((await test.getStatus()).nextCheckAtMs).toBe(test.phone.getTime() + 15 * MINUTE_MS);
});

it("backs off after refusals", async () => {
  const { phone } = await activateRainTheme();
  const getSnapshot = jest
    .spyOn(phone.services.conditionSource, "getSnapshot")
    .mockRejectedValue(new WeatherRefusedError("HTTP 429"));
  await phone.advanceBy(12 * HOUR_MS);
  expect(getSnapshot).toHaveBeenCalledTimes(4);
});

it("fetches at once for a new location", async () => {
  const test = await activateRainTheme();
  await test.runtime.storage.settings.update({ manualLat: 35.68, manualLon: 139.69 });
  await test.phone.settle();
  expect(test.runtime.storage.snapshot.get()).toMatchObject({ lat: 35.68, lon: 139.69 });
});

it("refreshes at once when the screen turns on soon after a waking alarm", async () => {
  const test = await activateRainTheme();
  test.saveRules([RAIN_RULE, { sourceId: "other", condition: createTimeWindow("10:00", "11:00") }]);
  await test.phone.turnScreenOff();
  await test.phone.advanceBy(2 * HOUR_MS + 5 * MINUTE_MS);
  await test.phone.turnScreenOn();
  expect(test.phone.conditions.state.requestCount).toBe(2);
});

it("changes nothing if the master switch goes off during a request", async () => {
  const test = await activateRainTheme();
  const { phone, runtime } = test;
  await phone.turnScreenOff();
  await phone.advanceBy(7 * HOUR_MS);
  phone.conditions.state.outcome = "timeout";
  await phone.turnScreenOn();
  await runtime.storage.settings.update({ masterOn: false });
  await phone.advanceBy(MINUTE_MS);
  expect(await test.getShownIds()).toEqual(["rain-0"]);
});
