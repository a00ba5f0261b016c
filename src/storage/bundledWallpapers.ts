import type { Wallpaper } from "../domain/wallpaper";
import type { Database } from "./database";
import { toWallpaper, WALLPAPER_COLUMNS, type WallpaperRow } from "./wallpaperRows";

/** Returns a visible wallpaper of a free bundled category that has its file. */
export function findBundledWallpaper(database: Database): Wallpaper | null {
  const row = database.getFirst<WallpaperRow>(
    `SELECT ${WALLPAPER_COLUMNS} FROM wallpapers
     WHERE category_id IN (SELECT id FROM categories WHERE bundled = 1 AND pro = 0)
       AND origin = 'bundled' AND hidden = 0 AND missing = 0 LIMIT 1`,
  );
  return row && toWallpaper(row);
}
