import fc from "fast-check";

import { buildTheme } from "../../../dev/sampleData";
import { setTimeZone } from "../../../test/setup/timeZone";
import {
  clockConditionArbitrary,
  startTimeArbitrary,
  timeZoneArbitrary,
} from "../../../test/support/clockArbitraries";
import type { CurrentRule } from "../../domain/engineState";
import { DAY_MS, MINUTE_MS } from "../../domain/time";
import type { Readings } from "../types";
import { advanceRule } from "./advanceRule";
import { getNextBoundary } from "./boundaries";
import { evaluateCondition } from "./evaluateCondition";

const SEED = 20_270_503;
const location = { lat: 48.86, lon: 2.35 };

it("schedules no later than the first change of a condition's result", () => {
  fc.assert(
    fc.property(
      timeZoneArbitrary,
      startTimeArbitrary,
      clockConditionArbitrary,
      (timeZone, startMs, condition) => {
        setTimeZone(timeZone);
        const evaluateAt = (nowMs: number) =>
          evaluateCondition(condition, { nowMs, location } as Readings);
        const { rules } = buildTheme([{ sourceId: "a", condition }]);
        const boundaryMs = getNextBoundary(rules, startMs, location) ?? Infinity;
        const lastUnchangedMs = Math.min(boundaryMs - 1, startMs + 3 * DAY_MS);

        const results = new Set([evaluateAt(lastUnchangedMs)]);
        for (let timeMs = startMs; timeMs < lastUnchangedMs; timeMs += 14 * MINUTE_MS) {
          results.add(evaluateAt(timeMs));
        }
        expect(boundaryMs).toBeGreaterThan(startMs);
        expect([...results]).toEqual([evaluateAt(startMs)]);
      },
    ),
    { seed: SEED, numRuns: 300 },
  );
});

it("keeps due times on the grid, however checks arrive", () => {
  const delaysArbitrary = fc.array(fc.integer({ min: -DAY_MS, max: 10 * DAY_MS }));
  fc.assert(
    fc.property(fc.integer({ min: 15, max: 10_080 }), delaysArbitrary, (intervalMin, delaysMs) => {
      const [rule] = buildTheme([{ sourceId: "a", triggers: ["interval"], intervalMin }]).rules;
      const intervalMs = intervalMin * MINUTE_MS;
      let currentRule: CurrentRule | null = null;
      let nowMs = 0;
      for (const delayMs of [0, ...delaysMs]) {
        nowMs += delayMs;
        currentRule = advanceRule(currentRule, rule, "both", nowMs).currentRule;
        const dueAtMs = currentRule.interval?.dueAtMs ?? Number.NaN;
        expect(Math.abs(dueAtMs % intervalMs)).toBe(0);
        expect(dueAtMs).toBeGreaterThan(nowMs);
        expect(dueAtMs).toBeLessThanOrEqual(nowMs + intervalMs);
      }
    }),
    { seed: SEED },
  );
});
