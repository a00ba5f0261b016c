import {
  getWallpaperPage,
  type WallpaperPage,
  type WallpaperScope,
} from "../../storage/wallpaperPages";
import { api } from "../../store/api";
import { listCategorySources, listListSources, type SourceSummary } from "./sources";

export type { SourceSummary };

export const PAGE_SIZE = 90;

export const { useSourcesQuery, useWallpaperPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    /** Every category, then every list. */
    sources: build.query<SourceSummary[], void>({
      query:
        () =>
        ({ storage: { database } }) => [
          ...listCategorySources(database),
          ...listListSources(database),
        ],
      providesTags: ["categories", "lists", "wallpapers"],
    }),
    wallpaperPages: build.infiniteQuery<WallpaperPage, WallpaperScope, number | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: ({ nextPosition }) => nextPosition,
      },
      query:
        ({ queryArg, pageParam }) =>
        ({ storage }) =>
          getWallpaperPage(storage.database, queryArg, pageParam, PAGE_SIZE),
      providesTags: (_pages, _error, scope) =>
        "listId" in scope ? ["wallpapers", "lists"] : ["wallpapers"],
      // A reopened grid starts at the top, so it should not reload every page of the last visit.
      keepUnusedDataFor: 0,
    }),
  }),
});
