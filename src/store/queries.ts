import type { Coordinates } from "../domain/fields";
import type { Settings } from "../domain/settings";
import type { Wallpaper } from "../domain/wallpaper";
import type { EngineStatus, Readings } from "../engine/types";
import type { LocalePreferences } from "../services/phone";
import { type CategorySummary, listCategories } from "../storage/categories";
import { getLocation } from "../storage/storedValues";
import { getWallpaper } from "../storage/wallpapers";
import { api } from "./api";

/** The reads that several features share. */
export const {
  useCategoriesQuery,
  useEngineStatusQuery,
  useLocaleQuery,
  useLocationQuery,
  useReadingsQuery,
  useSettingsQuery,
  useWallpaperQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    categories: build.query<CategorySummary[], void>({
      query: () => (runtime) => listCategories(runtime.storage.database),
      providesTags: ["categories"],
    }),
    engineStatus: build.query<EngineStatus, void>({
      query: () => (runtime) => runtime.engine.getStatus(),
      providesTags: ["engine", "themes", "wallpapers", "permissions"],
    }),
    locale: build.query<LocalePreferences, void>({
      query: () => (runtime) => runtime.services.phone.getLocale(),
    }),
    location: build.query<Coordinates | null, void>({
      query: () => (runtime) => getLocation(runtime.storage),
      providesTags: ["location", "settings"],
    }),
    readings: build.query<Readings, void>({
      query: () => (runtime) => runtime.engine.readConditions(),
      providesTags: ["engine", "weather", "location", "settings"],
      keepUnusedDataFor: 0,
    }),
    settings: build.query<Settings, void>({
      query: () => (runtime) => runtime.storage.settings.get(),
      providesTags: ["settings"],
    }),
    wallpaper: build.query<Wallpaper | null, string>({
      query: (wallpaperId) => (runtime) => getWallpaper(runtime.storage.database, wallpaperId),
      providesTags: ["wallpapers"],
    }),
  }),
});
