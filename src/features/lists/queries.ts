import { listWallpaperIds } from "../../storage/wallpaperPages";
import { api } from "../../store/api";
import { listListSources, type ListSource } from "../library/sources";

export const { useListItemIdsQuery, useListsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    lists: build.query<ListSource[], void>({
      query: () => (runtime) => listListSources(runtime.storage.database),
      providesTags: ["lists", "wallpapers"],
    }),
    listItemIds: build.query<string[], string>({
      query: (listId) => (runtime) => listWallpaperIds(runtime.storage.database, { listId }),
      providesTags: ["lists"],
      keepUnusedDataFor: 0,
    }),
  }),
});
