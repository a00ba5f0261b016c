import type { Database } from "./database";

export function isInList(database: Database, listId: string, wallpaperId: string): boolean {
  const row = database.getFirst("SELECT 1 FROM list_items WHERE wallpaper_id = ? AND list_id = ?", [
    wallpaperId,
    listId,
  ]);
  return row !== null;
}
