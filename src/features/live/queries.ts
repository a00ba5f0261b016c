import type { InstalledLiveWallpaper } from "../../services/wallpapers";
import { findLiveWallpaperCategories } from "../../storage/liveWallpapers";
import { api } from "../../store/api";
import type { Runtime } from "../../store/runtime";

export interface LiveWallpaperChoice extends InstalledLiveWallpaper {
  /** The category that already holds this live wallpaper, if any. */
  categoryName: string | null;
}

export async function listLiveWallpaperChoices({
  services,
  storage,
}: Runtime): Promise<LiveWallpaperChoice[]> {
  const installedWallpapers = await services.liveWallpapers.listInstalled();
  const categoryNames = findLiveWallpaperCategories(storage.database);
  return installedWallpapers
    .map((installed) => ({
      ...installed,
      categoryName: categoryNames[installed.component] ?? null,
    }))
    .sort((left, right) => left.name.localeCompare(right.name));
}

export const { useLiveWallpaperChoicesQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    liveWallpaperChoices: build.query<LiveWallpaperChoice[], void>({
      query: () => listLiveWallpaperChoices,
      // "permissions" is emitted on each return to the foreground, such as from the app store.
      providesTags: ["permissions", "wallpapers"],
      keepUnusedDataFor: 0,
    }),
  }),
});
