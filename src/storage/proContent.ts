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

/** True for the bundled art of a Pro category and for edited copies of it. */
export function isProWallpaperId(database: Database, wallpaperId: string): boolean {
  const sql = `${WITH_PRO_WALLPAPERS} SELECT 1 FROM pro_wallpapers WHERE id = ?`;
  return database.getFirst(sql, [wallpaperId]) !== null;
}

export function hasProListItem(database: Database, listId: string): boolean {
  const sql = `${WITH_PRO_WALLPAPERS}
    SELECT 1 FROM pro_wallpapers
    CROSS JOIN list_items ON wallpaper_id = pro_wallpapers.id AND list_id = ?
    LIMIT 1`;
  return database.getFirst(sql, [listId]) !== null;
}
