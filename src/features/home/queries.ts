import { FAVOURITES_LIST_ID } from "../../domain/list";
import type { Wallpaper } from "../../domain/wallpaper";
import type { Readings, RuleExplanation, UpcomingChange } from "../../engine/types";
import { isInList } from "../../storage/listMembership";
import { getActiveTheme } from "../../storage/themes";
import { api } from "../../store/api";
import { getShownImageUri } from "./getShownImageUri";

export const UPCOMING_CHANGE_COUNT = 6;

export const {
  useIsFavouriteQuery,
  useRuleExplanationsQuery,
  useShownImageUriQuery,
  useUpcomingChangesQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    // Each edit that could alter these two causes a check, which emits "engine".
    upcomingChanges: build.query<UpcomingChange[], void>({
      query: () => (runtime) => runtime.engine.predictChanges(UPCOMING_CHANGE_COUNT),
      providesTags: ["engine"],
    }),
    ruleExplanations: build.query<{ explanations: RuleExplanation[]; readings: Readings }, void>({
      query:
        () =>
        async ({ engine, storage }) => ({
          explanations: await engine.explainRules(getActiveTheme(storage.database)?.rules ?? []),
          readings: await engine.readConditions(),
        }),
      providesTags: ["engine"],
      keepUnusedDataFor: 0,
    }),
    shownImageUri: build.query<string, Pick<Wallpaper, "id" | "uri">>({
      query: (wallpaper) => (runtime) => getShownImageUri(runtime, wallpaper),
      providesTags: ["engine"],
      keepUnusedDataFor: 0,
    }),
    isFavourite: build.query<boolean, string>({
      query: (wallpaperId) => (runtime) =>
        isInList(runtime.storage.database, FAVOURITES_LIST_ID, wallpaperId),
      providesTags: ["lists"],
    }),
  }),
});
