import type { Wallpaper } from "../domain/wallpaper";
import type { Database } from "./database";

/** The columns that identify the file of a user's photo. */
export interface PhotoFile {
  id: string;
  uri: string;
  name: string | null;
  byteSize: number | null;
  missing: 0 | 1;
}

export type FileLink = Pick<
  Wallpaper,
  "id" | "uri" | "thumbUri" | "width" | "height" | "original" | "watchedDirectoryId"
>;

const SELECT_PHOTO_FILES = `
  SELECT id, uri, original ->> 'name' AS name, original ->> 'byteSize' AS byteSize, missing
  FROM wallpapers`;
const IS_USER_PHOTO = "origin = 'user' AND kind = 'static'";

export function listDirectoryPhotos(database: Database, directoryId: string): PhotoFile[] {
  return database.getAll(`${SELECT_PHOTO_FILES} WHERE watched_directory_id = ?`, [directoryId]);
}

export function listOtherDirectoryPhotos(database: Database, directoryId: string): PhotoFile[] {
  return database.getAll(`${SELECT_PHOTO_FILES} WHERE watched_directory_id <> ?`, [directoryId]);
}

export function listPhotosByByteSize(
  database: Database,
  byteSizes: readonly number[],
): PhotoFile[] {
  return database.getAll(
    `${SELECT_PHOTO_FILES}
     WHERE ${IS_USER_PHOTO} AND original ->> 'byteSize' IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(byteSizes)],
  );
}

export function listMissingPhotos(database: Database): PhotoFile[] {
  return database.getAll(`${SELECT_PHOTO_FILES} WHERE missing = 1 AND ${IS_USER_PHOTO}`);
}

/** Points existing rows at their files. A row keeps its category and its list entries. */
export function linkWallpaperFiles(database: Database, links: readonly FileLink[]): void {
  if (links.length === 0) return;
  database.transact(["wallpapers", "lists"], () =>
    database.run(
      `WITH links AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?))
       UPDATE OR IGNORE wallpapers
       SET uri = value ->> 'uri', thumb_uri = value ->> 'thumbUri', width = value ->> 'width',
         height = value ->> 'height', original = value ->> 'original',
         watched_directory_id = value ->> 'watchedDirectoryId', missing = 0
       FROM links WHERE wallpapers.id = value ->> 'id'`,
      [JSON.stringify(links)],
    ),
  );
}

export function markDirectoryPhotosMissing(database: Database, directoryId: string): void {
  database.transact(["wallpapers", "lists"], () =>
    database.run("UPDATE wallpapers SET missing = 1 WHERE watched_directory_id = ?", [directoryId]),
  );
}

export function countDirectoryPhotos(database: Database, directoryId: string): number {
  const row = database.getFirst<{ total: number }>(
    "SELECT count(*) AS total FROM wallpapers WHERE watched_directory_id = ?",
    [directoryId],
  );
  return row?.total ?? 0;
}

/** Newest first. */
export function listDirectoryThumbnails(
  database: Database,
  directoryId: string,
  maxCount: number,
): string[] {
  const rows = database.getAll<{ uri: string }>(
    `SELECT thumb_uri AS uri FROM wallpapers WHERE watched_directory_id = ? AND missing = 0
     ORDER BY position DESC LIMIT ?`,
    [directoryId, maxCount],
  );
  return rows.map(({ uri }) => uri);
}
