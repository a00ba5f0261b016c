import type { Source, Theme } from "../../domain/theme";
import type { Wallpaper } from "../../domain/wallpaper";
import { getCategory } from "../../storage/categories";
import type { Database } from "../../storage/database";
import { hasProCategoryItem, hasProListItem, hasProWallpaperId } from "../../storage/proContent";

function isProSource(database: Database, { sourceType, sourceId }: Source): boolean {
  if (sourceType === "list") return hasProListItem(database, sourceId);
  return getCategory(database, sourceId)?.pro === true || hasProCategoryItem(database, sourceId);
}

/** True for a Pro template, a copy of one, and a theme whose rules read Pro wallpapers. */
export function isProTheme(database: Database, theme: Pick<Theme, "pro" | "rules">): boolean {
  return theme.pro || theme.rules.some((rule) => isProSource(database, rule));
}

/** The user's own photo is never Pro, whatever its category. */
export function isProWallpaper(database: Database, wallpaper: Pick<Wallpaper, "id">): boolean {
  return hasProWallpaperId(database, [wallpaper.id]);
}
