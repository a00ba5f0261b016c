import type { Database } from "./database";

/** Starts from the few Pro categories, so the cost does not grow with the library. */
const WITH_PRO_WALLPAPERS = `
  WITH RECURSIVE pro_wallpapers (id) AS (
    SELECT id FROM wallpapers
    WHERE category_id IN (SELECT id FROM categories WHERE pro = 1) AND origin = 'bundled'
    UNION
    SELECT wallpapers.id FROM pro_wallpapers
    JOIN wallpapers ON wallpapers.parent_id = pro_wallpapers.id
  )`;

/** True if any ID is the bundled art of a Pro category, or an edited copy of it. */
export function hasProWallpaperId(database: Database, wallpaperIds: readonly string[]): boolean {
  const sql = `${WITH_PRO_WALLPAPERS}
    SELECT 1 FROM json_each(?) WHERE value IN (SELECT id FROM pro_wallpapers) LIMIT 1`;
  return database.getFirst(sql, [JSON.stringify(wallpaperIds)]) !== null;
}

/** A user category holds Pro art if an edited copy of it was saved there before a refund. */
export function hasProCategoryItem(database: Database, categoryId: string): boolean {
  const sql = `${WITH_PRO_WALLPAPERS}
    SELECT 1 FROM pro_wallpapers
    CROSS JOIN wallpapers ON wallpapers.id = pro_wallpapers.id AND category_id = ? LIMIT 1`;
  return database.getFirst(sql, [categoryId]) !== null;
}

export function hasProListItem(database: Database, listId: string): boolean {
  const sql = `${WITH_PRO_WALLPAPERS}
    SELECT 1 FROM pro_wallpapers
    CROSS JOIN list_items ON wallpaper_id = pro_wallpapers.id AND list_id = ?
    LIMIT 1`;
  return database.getFirst(sql, [listId]) !== null;
}
