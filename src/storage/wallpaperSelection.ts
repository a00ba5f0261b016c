import type { Database } from "./database";

const IS_SELECTED = "wallpapers.id IN (SELECT value FROM json_each(?1))";

/** How many of a set of wallpapers a deletion would hide and delete. */
export interface SelectionSummary {
  bundledCount: number;
  /** Wallpapers that the user added or edited. */
  ownCount: number;
}

export function summarizeSelection(
  database: Database,
  wallpaperIds: readonly string[],
): SelectionSummary {
  const summary = database.getFirst<SelectionSummary>(
    `SELECT total(origin = 'bundled') AS bundledCount, total(origin <> 'bundled') AS ownCount
     FROM wallpapers WHERE ${IS_SELECTED}`,
    [JSON.stringify(wallpaperIds)],
  );
  return summary ?? { bundledCount: 0, ownCount: 0 };
}

/** Bundled wallpapers stay in their category. Returns the moved count. */
export function moveWallpapers(
  database: Database,
  wallpaperIds: readonly string[],
  categoryId: string,
): number {
  return database.transact(["wallpapers", "categories"], () =>
    database.run(
      `UPDATE wallpapers SET category_id = ?2, shuffle_cycle = 0
       WHERE ${IS_SELECTED} AND origin <> 'bundled' AND category_id <> ?2`,
      [JSON.stringify(wallpaperIds), categoryId],
    ),
  );
}

/** What a deletion leaves for the caller to release after the commit. */
export interface ReleasedResources {
  /** May include files that the app does not own. */
  fileUris: string[];
  treeUris: string[];
}

/**
 * Hides the bundled wallpapers and deletes the others. A deleted file of a watched directory is
 * ignored by later scans, and an unmonitored directory is deleted with its last wallpaper.
 */
export function deleteOrHideWallpapers(
  database: Database,
  wallpaperIds: readonly string[],
): ReleasedResources {
  const params = [JSON.stringify(wallpaperIds)];
  return database.transact(
    ["wallpapers", "categories", "lists", "changeLog", "directories"],
    () => {
      database.run(
        `UPDATE wallpapers SET hidden = 1 WHERE ${IS_SELECTED} AND origin = 'bundled'`,
        params,
      );
      database.run(
        `INSERT OR REPLACE INTO ignored_files (watched_directory_id, uri, byte_size)
       SELECT watched_directory_id, uri, NULL FROM wallpapers
       WHERE ${IS_SELECTED} AND watched_directory_id IS NOT NULL`,
        params,
      );
      const deletedRows = database.getAll<{
        uri: string;
        thumbUri: string;
        directoryId: string | null;
      }>(
        `DELETE FROM wallpapers WHERE ${IS_SELECTED} AND origin <> 'bundled'
       RETURNING uri, thumb_uri AS thumbUri, watched_directory_id AS directoryId`,
        params,
      );
      const directoryIds = new Set(deletedRows.map(({ directoryId }) => directoryId));
      const deletedDirectories = database.getAll<{ path: string }>(
        `DELETE FROM watched_directories
       WHERE id IN (SELECT value FROM json_each(?)) AND monitored = 0 AND NOT EXISTS (
         SELECT 1 FROM wallpapers WHERE watched_directory_id = watched_directories.id)
       RETURNING path`,
        [JSON.stringify([...directoryIds])],
      );
      return {
        fileUris: deletedRows.flatMap(({ uri, thumbUri }) => [uri, thumbUri]),
        treeUris: deletedDirectories.map(({ path }) => path),
      };
    },
  );
}
