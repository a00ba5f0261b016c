import fc from "fast-check";

import { setTimeZone } from "../../test/setup/timeZone";
import {
  clockConditionArbitrary,
  startTimeArbitrary,
  timeZoneArbitrary,
} from "../../test/support/clockArbitraries";
import { createEngineTest, createIntervalRule } from "../../test/support/engineTest";
import { DAY_MS, HOUR_MS, MINUTE_MS, toIsoString } from "../domain/time";

const PARIS = { manualLat: 48.86, manualLon: 2.35 };

const ruleArbitrary = fc.record({
  condition: fc.oneof(
    { weight: 5, arbitrary: clockConditionArbitrary },
    fc.constant({ type: "always", params: {} } as const),
  ),
  extraConditions: fc.array(clockConditionArbitrary, { maxLength: 1 }),
  order: fc.constantFrom("ordered", "random"),
  triggers: fc.subarray(["interval" as const]),
  intervalMin: fc.constantFrom(15, 170, 1_440),
});

it("predicts the times and rules that the engine then applies", async () => {
  const rulesArbitrary = fc.array(ruleArbitrary, { minLength: 1, maxLength: 3 });
  await fc.assert(
    fc.asyncProperty(
      timeZoneArbitrary,
      startTimeArbitrary,
      rulesArbitrary,
      async (timeZone, timeMs, rules) => {
        setTimeZone(timeZone);
        const test = await createEngineTest(
          { list0: 2, list1: 1, list2: 3 },
          { startAtMs: timeMs },
        );
        await test.runtime.storage.settings.update(PARIS);
        await test.activate(rules.map((rule, index) => ({ ...rule, sourceId: `list${index}` })));
        const initialCount = (await test.getLog()).length;

        const predictions = await test.runtime.engine.predictChanges(6);
        const endMs = Math.min(predictions[5]?.atMs ?? Infinity, timeMs + 3 * DAY_MS);
        await test.phone.advanceTo(endMs);

        const applied = (await test.getLog()).slice(initialCount);
        expect(applied.map(({ at, ruleId }) => [at, ruleId])).toEqual(
          predictions
            .filter(({ atMs }) => atMs !== null && atMs <= endMs)
            .map(({ atMs, rule }) => [toIsoString(atMs ?? 0), rule.id]),
        );
      },
    ),
    { seed: 20_270_503, numRuns: 30 },
  );
});

it("predicts a weather rule from the stored forecast", async () => {
  const test = await createEngineTest({ rain: 1, other: 1 });
  await test.runtime.storage.settings.update(PARIS);
  await test.activate([
    { sourceId: "rain", condition: { type: "weather", params: { states: ["rain"] } } },
    { sourceId: "other" },
  ]);
  const rainAtMs = test.phone.getTime() + 8 * HOUR_MS;
  const { snapshot } = test.runtime.storage;
  const forecast = [{ at: toIsoString(rainAtMs), weatherState: "rain" as const, tempC: 9 }];
  const stored = snapshot.get();
  await snapshot.set(stored && { ...stored, forecast });
  expect(await test.runtime.engine.predictChanges(6)).toMatchObject([
    { atMs: rainAtMs, wallpaper: { id: "rain-0" } },
  ]);
});

it("names the trigger and the next picture of an unlock theme", async () => {
  const test = await createEngineTest({ a: 3 });
  await test.activate([{ sourceId: "a", order: "random", triggers: ["unlock"] }]);
  const [prediction] = await test.runtime.engine.predictChanges(6);
  await test.phone.advanceBy(MINUTE_MS);
  await test.phone.sendEvent({ type: "unlock" });
  expect(prediction).toMatchObject({ atMs: null, cause: "unlock" });
  expect(await test.getShownIds()).toEqual([prediction?.wallpaper.id]);
});

it("starts with the retry of a failed change", async () => {
  const test = await createEngineTest({ a: 3 });
  await test.activate([createIntervalRule("a", 15)]);
  test.phone.wallpaper.state.faults.push("throw");
  await test.phone.advanceBy(15 * MINUTE_MS);
  expect(await test.runtime.engine.predictChanges(2)).toMatchObject([
    { atMs: Date.parse("2027-05-03T08:16:00Z"), cause: "retry", wallpaper: { id: "a-0" } },
    { atMs: Date.parse("2027-05-03T08:30:00Z"), cause: "interval", wallpaper: { id: "a-1" } },
  ]);
});
