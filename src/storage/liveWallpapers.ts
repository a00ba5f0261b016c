import type { Database } from "./database";

/** Maps the component of each live wallpaper in the library to the name of its category. */
export function findLiveWallpaperCategories(database: Database): Record<string, string> {
  // The first term lets SQLite use the partial index wallpapers_by_kind.
  const rows = database.getAll<{ component: string; name: string }>(
    `SELECT live_component AS component, name
     FROM wallpapers JOIN categories ON categories.id = category_id
     WHERE kind <> 'static' AND kind = 'live'`,
  );
  return Object.fromEntries(rows.map(({ component, name }) => [component, name]));
}
