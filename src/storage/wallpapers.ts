import type { Wallpaper } from "../domain/wallpaper";
import type { Database } from "./database";
import { toWallpaper, WALLPAPER_COLUMNS, type WallpaperRow } from "./wallpaperRows";

export function getWallpaper(database: Database, wallpaperId: string): Wallpaper | null {
  const row = database.getFirst<WallpaperRow>(
    `SELECT ${WALLPAPER_COLUMNS} FROM wallpapers WHERE id = ?`,
    [wallpaperId],
  );
  return row && toWallpaper(row);
}

/** Returns those of `wallpaperIds` that the library has. */
export function findStoredWallpaperIds(
  database: Database,
  wallpaperIds: readonly string[],
): Set<string> {
  const rows = database.getAll<{ id: string }>(
    "SELECT id FROM wallpapers WHERE id IN (SELECT value FROM json_each(?))",
    [JSON.stringify(wallpaperIds)],
  );
  return new Set(rows.map(({ id }) => id));
}

/** Includes hidden wallpapers. */
export function countWallpapers(database: Database): number {
  const row = database.getFirst<{ total: number }>(
    "SELECT total(visible_count + hidden_count) AS total FROM categories",
  );
  return row?.total ?? 0;
}

/** Inserts in one statement, skips known IDs and URIs, and returns the inserted count. */
export function insertWallpapers(database: Database, wallpapers: readonly Wallpaper[]): number {
  // json_each serializes `value` again for each use, so the rows are materialized first.
  return database.transact(["wallpapers", "categories"], () =>
    database.run(
      `WITH new_rows AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?))
       INSERT INTO wallpapers (id, kind, origin, category_id, title, uri, live_component, thumb_uri,
         width, height, hidden, missing, effects, parent_id, original, watched_directory_id,
         created_at)
       SELECT value ->> 'id', value ->> 'kind', value ->> 'origin', value ->> 'categoryId',
         value ->> 'title', value ->> 'uri', value ->> 'liveComponent', value ->> 'thumbUri',
         value ->> 'width', value ->> 'height', value ->> 'hidden', value ->> 'missing',
         value ->> 'effects', value ->> 'parentId', value ->> 'original',
         value ->> 'watchedDirectoryId', value ->> 'createdAt'
       FROM new_rows WHERE true
       ON CONFLICT DO NOTHING`,
      [JSON.stringify(wallpapers)],
    ),
  );
}

export function setWallpapersHidden(
  database: Database,
  wallpaperIds: readonly string[],
  isHidden: boolean,
): void {
  database.transact(["wallpapers", "categories", "lists"], () =>
    database.run("UPDATE wallpapers SET hidden = ? WHERE id IN (SELECT value FROM json_each(?))", [
      Number(isHidden),
      JSON.stringify(wallpaperIds),
    ]),
  );
}

/** Deletes rows only; the caller removes any file that the app owns. */
export function deleteWallpaperRows(database: Database, wallpaperIds: readonly string[]): void {
  database.transact(["wallpapers", "categories", "lists", "changeLog"], () =>
    database.run("DELETE FROM wallpapers WHERE id IN (SELECT value FROM json_each(?))", [
      JSON.stringify(wallpaperIds),
    ]),
  );
}
