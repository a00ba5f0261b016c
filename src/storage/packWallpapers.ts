import type { DownloadState } from "../domain/category";
import type { Wallpaper } from "../domain/wallpaper";
import { setDownloadState } from "./categories";
import type { ChangeTopic } from "./changes";
import type { Database } from "./database";
import { insertWallpapers } from "./wallpapers";

/** Excludes the category's starter wallpaper and any wallpaper that the user put into it. */
const IS_PACK_WALLPAPER = "category_id = ?1 AND origin = 'bundled' AND id GLOB 'pack-*'";
const TOPICS: readonly ChangeTopic[] = ["wallpapers", "categories", "lists", "changeLog"];

export function hasMissingPackWallpapers(database: Database, categoryId: string): boolean {
  const sql = `SELECT 1 FROM wallpapers WHERE ${IS_PACK_WALLPAPER} AND missing = 1`;
  return database.getFirst(sql, [categoryId]) !== null;
}

/**
 * Makes `wallpapers` the category's downloaded content. A row that exists already is relinked, so
 * it keeps its list entries and its hidden flag.
 */
export function linkPackWallpapers(
  database: Database,
  categoryId: string,
  wallpapers: readonly Wallpaper[],
): void {
  database.transact(TOPICS, () => {
    database.run(
      `DELETE FROM wallpapers
       WHERE ${IS_PACK_WALLPAPER} AND id NOT IN (SELECT value FROM json_each(?2))`,
      [categoryId, JSON.stringify(wallpapers.map(({ id }) => id))],
    );
    wallpapers.forEach(({ id, title, uri, thumbUri, width, height }) =>
      database.run(
        `UPDATE wallpapers SET title = ?, uri = ?, thumb_uri = ?, width = ?, height = ?, missing = 0
         WHERE id = ?`,
        [title, uri, thumbUri, width, height, id],
      ),
    );
    insertWallpapers(database, wallpapers);
    database.run("UPDATE categories SET download_state = 'ready', asset_count = ? WHERE id = ?", [
      wallpapers.length,
      categoryId,
    ]);
  });
}

/** Rows that are hidden, in a list or the parent of an edited copy stay, marked as missing. */
export function unlinkPackWallpapers(
  database: Database,
  categoryId: string,
  state: Exclude<DownloadState, "ready">,
): void {
  database.transact(TOPICS, () => {
    database.run(
      `DELETE FROM wallpapers WHERE ${IS_PACK_WALLPAPER} AND hidden = 0
       AND NOT EXISTS (SELECT 1 FROM list_items WHERE wallpaper_id = wallpapers.id)
       AND NOT EXISTS (SELECT 1 FROM wallpapers AS copies WHERE copies.parent_id = wallpapers.id)`,
      [categoryId],
    );
    database.run(`UPDATE wallpapers SET missing = 1 WHERE ${IS_PACK_WALLPAPER}`, [categoryId]);
    setDownloadState(database, categoryId, state);
  });
}
