import type { VideoClip, Wallpaper } from "../../domain/wallpaper";
import { getCategory } from "../../storage/categories";
import { getVideoClip } from "../../storage/videoClips";
import { getWallpaperNeighbors, type WallpaperNeighbors } from "../../storage/wallpaperPages";
import { getWallpaper } from "../../storage/wallpapers";
import { api } from "../../store/api";
import type { Runtime } from "../../store/runtime";
import { isProWallpaper } from "../pro/proAccess";

export interface WallpaperDetail extends WallpaperNeighbors {
  wallpaper: Wallpaper;
  categoryName: string;
  clip: VideoClip | null;
  isLocked: boolean;
  /** False if the file is gone or the live wallpaper is uninstalled. */
  isAvailable: boolean;
}

interface DetailRequest {
  wallpaperId: string;
  /** The list that supplies the neighbors; null for the wallpaper's category. */
  listId: string | null;
}

async function checkAvailability({ services }: Runtime, wallpaper: Wallpaper): Promise<boolean> {
  if (wallpaper.liveComponent) return services.liveWallpapers.isInstalled(wallpaper.liveComponent);
  return !wallpaper.missing && (await services.files.getInfo(wallpaper.uri)) !== null;
}

async function getWallpaperDetail(
  runtime: Runtime,
  { wallpaperId, listId }: DetailRequest,
): Promise<WallpaperDetail | null> {
  const { database, settings } = runtime.storage;
  const wallpaper = getWallpaper(database, wallpaperId);
  if (!wallpaper) return null;
  return {
    wallpaper,
    ...getWallpaperNeighbors(database, wallpaperId, listId),
    categoryName: getCategory(database, wallpaper.categoryId)?.name ?? "",
    clip: getVideoClip(database, wallpaperId),
    isLocked: !settings.get().proUnlocked && isProWallpaper(database, wallpaper),
    isAvailable: await checkAvailability(runtime, wallpaper),
  };
}

export const { useWallpaperDetailQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    wallpaperDetail: build.query<WallpaperDetail | null, DetailRequest>({
      query: (request) => (runtime) => getWallpaperDetail(runtime, request),
      providesTags: ["wallpapers", "categories", "lists", "settings", "permissions"],
      keepUnusedDataFor: 0,
    }),
  }),
});
