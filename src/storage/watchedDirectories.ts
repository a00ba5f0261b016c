import type { WatchedDirectory } from "../domain/watchedDirectory";
import type { Database } from "./database";

type DirectoryRow = Omit<WatchedDirectory, "monitored" | "accessLost"> &
  Record<"monitored" | "accessLost", number>;

/** `byteSize` is null for a file that stays ignored, and set for an unreadable one. */
export interface IgnoredFile {
  uri: string;
  byteSize: number | null;
}

const SELECT_DIRECTORIES = `
  SELECT id, path, name, category_id AS categoryId, last_scan AS lastScan, monitored,
    access_lost AS accessLost
  FROM watched_directories`;

function toDirectory(row: DirectoryRow): WatchedDirectory {
  return { ...row, monitored: row.monitored === 1, accessLost: row.accessLost === 1 };
}

export function listDirectories(database: Database): WatchedDirectory[] {
  return database.getAll<DirectoryRow>(`${SELECT_DIRECTORIES} ORDER BY rowid`).map(toDirectory);
}

export function getDirectory(database: Database, directoryId: string): WatchedDirectory | null {
  const row = database.getFirst<DirectoryRow>(`${SELECT_DIRECTORIES} WHERE id = ?`, [directoryId]);
  return row && toDirectory(row);
}

export function findDirectoryByPath(database: Database, path: string): WatchedDirectory | null {
  const row = database.getFirst<DirectoryRow>(`${SELECT_DIRECTORIES} WHERE path = ?`, [path]);
  return row && toDirectory(row);
}

export function saveDirectory(database: Database, directory: WatchedDirectory): void {
  const { id, path, name, categoryId, lastScan, monitored, accessLost } = directory;
  database.transact(["directories"], () =>
    database.run(
      `INSERT INTO watched_directories (id, path, name, category_id, last_scan, monitored, access_lost)
       VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7)
       ON CONFLICT (id) DO UPDATE
       SET path = ?2, name = ?3, category_id = ?4, last_scan = ?5, monitored = ?6, access_lost = ?7`,
      [id, path, name, categoryId, lastScan, Number(monitored), Number(accessLost)],
    ),
  );
}

/** Does nothing if the directory has been deleted. */
export function updateDirectory(
  database: Database,
  directoryId: string,
  patch: Partial<Omit<WatchedDirectory, "id">>,
): void {
  const directory = getDirectory(database, directoryId);
  if (directory) saveDirectory(database, { ...directory, ...patch });
}

export function deleteDirectory(database: Database, directoryId: string): void {
  database.transact(["directories"], () =>
    database.run("DELETE FROM watched_directories WHERE id = ?", [directoryId]),
  );
}

export function listIgnoredFiles(database: Database, directoryId: string): IgnoredFile[] {
  return database.getAll(
    "SELECT uri, byte_size AS byteSize FROM ignored_files WHERE watched_directory_id = ?",
    [directoryId],
  );
}

export function saveIgnoredFiles(
  database: Database,
  directoryId: string,
  files: readonly IgnoredFile[],
): void {
  database.run(
    `INSERT OR REPLACE INTO ignored_files (watched_directory_id, uri, byte_size)
     SELECT ?, value ->> 'uri', value ->> 'byteSize' FROM json_each(?)`,
    [directoryId, JSON.stringify(files)],
  );
}

export function deleteIgnoredFiles(
  database: Database,
  directoryId: string,
  uris: readonly string[],
): void {
  database.run(
    `DELETE FROM ignored_files
     WHERE watched_directory_id = ? AND uri IN (SELECT value FROM json_each(?))`,
    [directoryId, JSON.stringify(uris)],
  );
}

export function clearIgnoredFiles(
  database: Database,
  directoryId: string,
  scope: "all" | "unreadable",
): void {
  database.run(
    `DELETE FROM ignored_files
     WHERE watched_directory_id = ? AND (? = 'all' OR byte_size IS NOT NULL)`,
    [directoryId, scope],
  );
}
