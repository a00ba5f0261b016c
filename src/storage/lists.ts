import type { Order } from "../domain/fields";
import type { WallpaperList } from "../domain/list";
import type { Database } from "./database";

/** A list without its items. */
export type ListHeader = Pick<WallpaperList, "id" | "name" | "mode">;

export interface ListSummary extends ListHeader {
  /** Excludes hidden wallpapers. */
  itemCount: number;
}

/** A stored entry of a list, as `restoreListItem` needs it. */
export interface ListItem {
  listId: string;
  wallpaperId: string;
  position: number;
  shuffleCycle: number;
}

/** In creation order. */
export function listLists(database: Database): ListSummary[] {
  // Subtracting the few hidden wallpapers avoids a join for every item of a long list.
  return database.getAll(
    `SELECT id, name, mode,
       item_count - (
         SELECT count(*) FROM categories
         CROSS JOIN wallpapers ON category_id = categories.id AND hidden = 1
         CROSS JOIN list_items ON wallpaper_id = wallpapers.id AND list_id = lists.id
       ) AS itemCount
     FROM lists ORDER BY rowid`,
  );
}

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

/** Appends the existing wallpapers that the list lacks, and returns their count. */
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
       FROM json_each(?2) WHERE EXISTS (SELECT 1 FROM wallpapers WHERE wallpapers.id = value)
       ON CONFLICT DO NOTHING`,
      [listId, JSON.stringify(wallpaperIds)],
    ),
  );
}

export function setListName(database: Database, listId: string, name: string): void {
  database.transact(["lists"], () =>
    database.run("UPDATE lists SET name = ? WHERE id = ?", [name, listId]),
  );
}

/** Also sets the order of every rule that reads the list. */
export function setListMode(database: Database, listId: string, mode: Order): void {
  database.transact(["lists", "themes"], () => {
    database.run("UPDATE lists SET mode = ? WHERE id = ?", [mode, listId]);
    database.run("UPDATE rules SET pick_order = ? WHERE list_id = ?", [mode, listId]);
  });
}

function getListItem(database: Database, listId: string, wallpaperId: string): ListItem | null {
  return database.getFirst(
    `SELECT list_id AS listId, wallpaper_id AS wallpaperId, position, shuffle_cycle AS shuffleCycle
     FROM list_items WHERE list_id = ? AND wallpaper_id = ?`,
    [listId, wallpaperId],
  );
}

/** Gives an item the position of `targetWallpaperId`, and shifts the items between them. */
export function moveListItem(
  database: Database,
  listId: string,
  wallpaperId: string,
  targetWallpaperId: string,
): void {
  const item = getListItem(database, listId, wallpaperId);
  const target = getListItem(database, listId, targetWallpaperId);
  if (!item || !target) return;
  database.transact(["lists"], () =>
    database.run(
      `UPDATE list_items SET position = iif(position = ?2, ?3, position + iif(?2 < ?3, -1, 1))
       WHERE list_id = ?1 AND position BETWEEN min(?2, ?3) AND max(?2, ?3)`,
      [listId, item.position, target.position],
    ),
  );
}

/** Returns the removed entry, or null if the list lacks the wallpaper. */
export function removeListItem(
  database: Database,
  listId: string,
  wallpaperId: string,
): ListItem | null {
  const item = getListItem(database, listId, wallpaperId);
  database.transact(["lists"], () =>
    database.run("DELETE FROM list_items WHERE list_id = ? AND wallpaper_id = ?", [
      listId,
      wallpaperId,
    ]),
  );
  return item;
}

/** Undoes `removeListItem`. If another item has taken the position, later items shift. */
export function restoreListItem(database: Database, item: ListItem): void {
  const { listId, wallpaperId, position, shuffleCycle } = item;
  database.transact(["lists"], () => {
    database.run(
      `UPDATE list_items SET position = position + 1 WHERE list_id = ?1 AND position >= ?2
       AND EXISTS (SELECT 1 FROM list_items WHERE list_id = ?1 AND position = ?2)`,
      [listId, position],
    );
    database.run(
      `INSERT INTO list_items (list_id, wallpaper_id, position, shuffle_cycle) VALUES (?, ?, ?, ?)
       ON CONFLICT DO NOTHING`,
      [listId, wallpaperId, position, shuffleCycle],
    );
  });
}
