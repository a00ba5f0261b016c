import type { Theme } from "../../domain/theme";
import { listThemes } from "../../storage/themes";
import { api } from "../../store/api";
import { isProTheme } from "../pro/proAccess";
import { type DayEvaluation, type DaySegment, listDaySegments } from "./trial/daySegments";

export interface ThemeEntry {
  theme: Theme;
  needsPro: boolean;
}

export const { useThemeEntriesQuery, useDaySegmentsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    themeEntries: build.query<ThemeEntry[], void>({
      query:
        () =>
        ({ storage: { database } }) =>
          listThemes(database).map((theme) => ({ theme, needsPro: isProTheme(database, theme) })),
      providesTags: ["themes", "lists"],
    }),
    daySegments: build.query<DaySegment[], DayEvaluation>({
      query: (evaluation) => (runtime) => listDaySegments(runtime.engine, evaluation),
      keepUnusedDataFor: 0,
    }),
  }),
});
