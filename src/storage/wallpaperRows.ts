import type { EffectSet } from "../domain/effects";
import type { OriginalReference, Wallpaper } from "../domain/wallpaper";

export type WallpaperRow = Omit<Wallpaper, "hidden" | "missing" | "effects" | "original"> & {
  hidden: number;
  missing: number;
  effects: string | null;
  original: string | null;
};

/** The select list that yields a WallpaperRow. */
export const WALLPAPER_COLUMNS = `
  wallpapers.id, kind, origin, category_id AS categoryId, title, uri,
  live_component AS liveComponent, thumb_uri AS thumbUri, width, height, hidden, missing, effects,
  parent_id AS parentId, original, watched_directory_id AS watchedDirectoryId,
  created_at AS createdAt`;

export function toWallpaper(row: WallpaperRow): Wallpaper {
  return {
    ...row,
    hidden: row.hidden === 1,
    missing: row.missing === 1,
    effects: row.effects === null ? null : (JSON.parse(row.effects) as EffectSet),
    original: row.original === null ? null : (JSON.parse(row.original) as OriginalReference),
  };
}
