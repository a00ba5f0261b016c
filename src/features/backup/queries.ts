import {
  countMissingWallpapers,
  listMissingWallpapers,
  type MissingWallpaper,
} from "../../storage/missingWallpapers";
import { api } from "../../store/api";
import { type ContentCounts, countStoredContent } from "./backupContent";

export const { useMissingCountQuery, useMissingWallpapersQuery, useStoredContentQuery } =
  api.injectEndpoints({
    endpoints: (build) => ({
      storedContent: build.query<ContentCounts, void>({
        query: () => (runtime) => countStoredContent(runtime.storage.database),
        providesTags: ["themes", "lists", "wallpapers", "categories", "directories"],
      }),
      missingCount: build.query<number, void>({
        query: () => (runtime) => countMissingWallpapers(runtime.storage.database),
        providesTags: ["wallpapers"],
      }),
      missingWallpapers: build.query<MissingWallpaper[], void>({
        query: () => (runtime) => listMissingWallpapers(runtime.storage.database),
        providesTags: ["wallpapers"],
        keepUnusedDataFor: 0,
      }),
    }),
  });
