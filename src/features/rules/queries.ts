import type { Rule, Source } from "../../domain/theme";
import type { Wallpaper } from "../../domain/wallpaper";
import type { Readings, RuleExplanation } from "../../engine/types";
import { peekNextWallpaper } from "../../storage/picks";
import { api } from "../../store/api";

export interface RuleEvaluation {
  rules: readonly Rule[];
  overrides: Partial<Readings>;
}

export const { useEvaluatedRulesQuery, useNextWallpaperQuery, useSensorAvailabilityQuery } =
  api.injectEndpoints({
    endpoints: (build) => ({
      evaluatedRules: build.query<RuleExplanation[], RuleEvaluation>({
        query:
          ({ rules, overrides }) =>
          ({ engine }) =>
            engine.explainRules(rules, overrides),
        providesTags: ["engine", "weather", "location", "settings", "permissions", "wallpapers"],
        keepUnusedDataFor: 0,
      }),
      nextWallpaper: build.query<Wallpaper | null, Source & Pick<Rule, "order">>({
        query:
          ({ order, ...source }) =>
          ({ storage }) =>
            peekNextWallpaper(storage.database, source, order),
        providesTags: ["wallpapers", "lists", "engine"],
      }),
      sensorAvailability: build.query<{ light: boolean; accelerometer: boolean }, void>({
        query: () => (runtime) => runtime.services.sensors.getAvailability(),
        keepUnusedDataFor: 0,
      }),
    }),
  });
