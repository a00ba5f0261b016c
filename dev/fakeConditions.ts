import { getSunFields } from "../src/domain/sun";
import { HOUR_MS, toIsoString } from "../src/domain/time";
import type { WeatherState } from "../src/domain/weather";
import type { Clock } from "../src/services/clock";
import { type ConditionSource, WeatherRefusedError } from "../src/services/conditionSource";
import { createPendingPromise } from "./fakes/workTracker";

/** "timeout" never answers, "fail" is a network failure, and "error" a server error. */
export type WeatherOutcome = "succeed" | "timeout" | "fail" | "error" | "refuse";

export interface FakeConditions {
  service: ConditionSource;
  state: {
    weatherState: WeatherState;
    tempC: number;
    /** The changes that the forecast announces, ascending. */
    forecast: { inHours: number; weatherState: WeatherState; tempC: number }[];
    outcome: WeatherOutcome;
    requestCount: number;
  };
}

export function createFakeConditions(
  clock: Pick<Clock, "now">,
  isOnline: () => boolean = () => true,
): FakeConditions {
  const state: FakeConditions["state"] = {
    weatherState: "clear",
    tempC: 15,
    forecast: [],
    outcome: "succeed",
    requestCount: 0,
  };

  return {
    service: {
      async getSnapshot(lat, lon) {
        state.requestCount += 1;
        const outcome = isOnline() ? state.outcome : "fail";
        if (outcome === "timeout") return createPendingPromise();
        if (outcome === "fail") throw new TypeError("Network request failed");
        if (outcome === "error") throw new Error("The weather service answered with status 500");
        if (outcome === "refuse") {
          throw new WeatherRefusedError("The weather service answered with status 429");
        }

        const nowMs = clock.now();
        const current = { weatherState: state.weatherState, tempC: state.tempC };
        // A real forecast reaches into the next days, even if nothing changes.
        const comingEntries =
          state.forecast.length > 0 ? state.forecast : [{ inHours: 48, ...current }];
        return {
          ...current,
          ...getSunFields(nowMs, { lat, lon }),
          fetchedAt: toIsoString(nowMs),
          lat,
          lon,
          forecast: [{ inHours: 0, ...current }, ...comingEntries].map(({ inHours, ...entry }) => ({
            ...entry,
            at: toIsoString(nowMs + inHours * HOUR_MS),
          })),
          expiresAt: null,
          lastModified: null,
        };
      },
    },
    state,
  };
}
