import type { Wallpaper } from "../domain/wallpaper";
import type { Database } from "./database";
import { toWallpaper, WALLPAPER_COLUMNS, type WallpaperRow } from "./wallpaperRows";

const PAGE_SIZE = 5_000;

/** Maps the user's wallpapers, and the bundled ones that are hidden, in a list or a parent. */
export function mapBackedUpWallpapers<Item>(
  database: Database,
  toItem: (wallpaper: Wallpaper) => Item,
): Item[] {
  const items: Item[] = [];
  let lastPosition: number | undefined = 0;
  while (lastPosition !== undefined) {
    const rows: (WallpaperRow & { position: number })[] = database.getAll(
      `SELECT ${WALLPAPER_COLUMNS}, position FROM wallpapers
       WHERE position > ? AND (origin <> 'bundled' OR hidden = 1
         OR EXISTS (SELECT 1 FROM list_items WHERE wallpaper_id = wallpapers.id)
         OR EXISTS (SELECT 1 FROM wallpapers AS copies WHERE copies.parent_id = wallpapers.id))
       ORDER BY position LIMIT ?`,
      [lastPosition, PAGE_SIZE],
    );
    rows.forEach((row) => items.push(toItem(toWallpaper(row))));
    lastPosition = rows.at(-1)?.position;
  }
  return items;
}

/** Includes hidden and missing items. */
export function listAllItemIds(database: Database, listId: string): string[] {
  const sql = "SELECT wallpaper_id AS id FROM list_items WHERE list_id = ? ORDER BY position";
  return database.getAll<{ id: string }>(sql, [listId]).map(({ id }) => id);
}

export function countOwnWallpapers(database: Database): number {
  const sql = "SELECT count(*) AS total FROM wallpapers WHERE origin <> 'bundled'";
  return database.getFirst<{ total: number }>(sql)?.total ?? 0;
}

export interface WallpaperIdentity {
  id: string;
  uri: string;
  /** The name and size of a picked photo's original; otherwise null. */
  name: string | null;
  byteSize: number | null;
}

export function listWallpaperIdentities(database: Database): WallpaperIdentity[] {
  const isPickedPhoto = "origin = 'user' AND kind = 'static' AND watched_directory_id IS NULL";
  return database.getAll(
    `SELECT id, uri, iif(${isPickedPhoto}, original ->> 'name', NULL) AS name,
       iif(${isPickedPhoto}, original ->> 'byteSize', NULL) AS byteSize
     FROM wallpapers`,
  );
}

/** Deletes every theme and list, and shows every hidden wallpaper. */
export function clearSetup(database: Database): void {
  database.transact(["themes", "lists", "wallpapers", "categories"], () => {
    database.run("DELETE FROM themes");
    database.run("DELETE FROM lists");
    database.run("UPDATE wallpapers SET hidden = 0 WHERE hidden = 1");
  });
}

/** Until the transaction commits, a row may refer to one that is inserted later. */
export function deferForeignKeys(database: Database): void {
  database.run("PRAGMA defer_foreign_keys = ON");
}

/** A bundled wallpaper keeps its category. */
export function setWallpaperCategories(
  database: Database,
  placements: readonly Pick<Wallpaper, "id" | "categoryId">[],
): void {
  database.transact(["wallpapers", "categories"], () =>
    database.run(
      `UPDATE wallpapers SET category_id = value ->> 1
       FROM json_each(?)
       WHERE wallpapers.id = value ->> 0 AND category_id <> value ->> 1 AND origin <> 'bundled'`,
      [JSON.stringify(placements.map(({ id, categoryId }) => [id, categoryId]))],
    ),
  );
}
