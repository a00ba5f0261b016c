import type { Wallpaper } from "../domain/wallpaper";
import type { Database } from "./database";
import { toWallpaper, WALLPAPER_COLUMNS, type WallpaperRow } from "./wallpaperRows";

/** One of the user's own wallpapers whose file has not been found since a restore. */
export interface MissingWallpaper {
  id: string;
  name: string;
  type: "photo" | "file" | "edited" | "copyOfOriginal" | "parentless" | "video" | "live";
}

const IS_MISSING = "missing = 1 AND origin <> 'bundled'";

export function countMissingWallpapers(database: Database): number {
  const sql = `SELECT count(*) AS total FROM wallpapers WHERE ${IS_MISSING}`;
  return database.getFirst<{ total: number }>(sql)?.total ?? 0;
}

export function listMissingWallpapers(database: Database): MissingWallpaper[] {
  return database.getAll(
    `SELECT id, iif(origin = 'edited', title, coalesce(original ->> 'name', title)) AS name,
       CASE
         WHEN kind <> 'static' THEN kind
         WHEN origin = 'edited' AND parent_id IS NOT NULL THEN 'edited'
         WHEN origin = 'edited' THEN iif(original IS NULL, 'parentless', 'copyOfOriginal')
         WHEN watched_directory_id IS NOT NULL THEN 'file'
         ELSE 'photo'
       END AS type
     FROM wallpapers WHERE ${IS_MISSING} ORDER BY position`,
  );
}

export function listDirectoryIdsWithMissingPhotos(database: Database): string[] {
  const rows = database.getAll<{ id: string }>(
    `SELECT DISTINCT watched_directory_id AS id FROM wallpapers
     WHERE ${IS_MISSING} AND watched_directory_id IS NOT NULL`,
  );
  return rows.map(({ id }) => id);
}

/** The missing wallpapers that belong to no directory. */
export function listMissingStandaloneWallpapers(database: Database): Wallpaper[] {
  const sql = `SELECT ${WALLPAPER_COLUMNS} FROM wallpapers
    WHERE ${IS_MISSING} AND watched_directory_id IS NULL ORDER BY position`;
  return database.getAll<WallpaperRow>(sql).map(toWallpaper);
}

/** The missing edited copies whose parent has its file. */
export function listRedrawableCopies(database: Database): Wallpaper[] {
  const sql = `SELECT ${WALLPAPER_COLUMNS} FROM wallpapers INDEXED BY wallpapers_by_parent
    WHERE parent_id IS NOT NULL AND missing = 1 AND EXISTS (
      SELECT 1 FROM wallpapers AS parents
      WHERE parents.id = wallpapers.parent_id AND parents.missing = 0)`;
  return database.getAll<WallpaperRow>(sql).map(toWallpaper);
}

/** Gives `video` the list entries of a missing clip of the same original, and deletes that row. */
export function replaceMissingVideo(database: Database, { id, original }: Wallpaper): void {
  const missingVideo = database.getFirst<{ id: string }>(
    `SELECT id FROM wallpapers WHERE kind = 'video' AND missing = 1
     AND original ->> 'name' = ? AND original ->> 'byteSize' = ?`,
    [original?.name ?? null, original?.byteSize ?? null],
  );
  if (!missingVideo) return;
  database.transact(["wallpapers", "categories", "lists"], () => {
    database.run("UPDATE list_items SET wallpaper_id = ? WHERE wallpaper_id = ?", [
      id,
      missingVideo.id,
    ]);
    database.run("DELETE FROM wallpapers WHERE id = ?", [missingVideo.id]);
  });
}
