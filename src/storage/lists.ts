import type { WallpaperList } from "../domain/list";
import type { Database } from "./database";

/** A list without its items. */
export type ListHeader = Pick<WallpaperList, "id" | "name" | "mode">;

export function getListHeader(database: Database, listId: string): ListHeader | null {
  return database.getFirst("SELECT id, name, mode FROM lists WHERE id = ?", [listId]);
}

/** Does nothing if the ID exists. */
export function insertList(database: Database, { id, name, mode }: ListHeader): void {
  database.transact(["lists"], () =>
    database.run("INSERT INTO lists (id, name, mode) VALUES (?, ?, ?) ON CONFLICT DO NOTHING", [
      id,
      name,
      mode,
    ]),
  );
}

/** Appends the wallpapers that the list lacks, and returns their count. */
export function appendListItems(
  database: Database,
  listId: string,
  wallpaperIds: readonly string[],
): number {
  // Positions continue past the cursor, so that an item appended after a removal is still ahead.
  return database.transact(["lists"], () =>
    database.run(
      `INSERT INTO list_items (list_id, wallpaper_id, position)
       SELECT ?1, value, key + 1 + max(
         (SELECT cursor FROM lists WHERE id = ?1),
         coalesce((SELECT max(position) FROM list_items WHERE list_id = ?1), 0))
       FROM json_each(?2) WHERE true
       ON CONFLICT DO NOTHING`,
      [listId, JSON.stringify(wallpaperIds)],
    ),
  );
}
