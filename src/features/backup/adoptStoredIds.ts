import type { WallpaperIdentity } from "../../storage/backupRows";
import { listCategories } from "../../storage/categories";
import type { Database } from "../../storage/database";
import { listDirectories } from "../../storage/watchedDirectories";
import { getDocumentKey } from "../media/fileNames";
import type { Backup, WallpaperEntry } from "./backupSchema";
import { getEntryUri } from "./wallpaperEntries";

interface KeyedItem {
  id: string;
  key: string | null;
}

/** Maps the ID of a backed-up item to that of the stored item with its key, one to one. */
function createIdMapper(
  storedItems: readonly KeyedItem[],
  backedUpItems: readonly KeyedItem[],
): (id: string) => string {
  const storedIds = new Set(storedItems.map(({ id }) => id));
  const backedUpIds = new Set(backedUpItems.map(({ id }) => id));
  const freeIdsByKey = new Map(
    storedItems.filter(({ id }) => !backedUpIds.has(id)).map(({ id, key }) => [key, id]),
  );
  const mappedIds = new Map<string, string>();
  for (const { id, key } of backedUpItems) {
    const storedId = freeIdsByKey.get(key);
    if (key === null || storedId === undefined || storedIds.has(id)) continue;
    mappedIds.set(id, storedId);
    freeIdsByKey.delete(key);
  }
  return (id) => mappedIds.get(id) ?? id;
}

function createWallpaperIdMapper(
  backup: Backup,
  storedWallpapers: readonly WallpaperIdentity[],
): (id: string) => string {
  const paths = new Map(backup.directories.map(({ id, path }) => [id, path]));
  function getEntryKey(entry: WallpaperEntry): string | null {
    if (entry.type === "photo") {
      return entry.original && `${entry.original.byteSize}/${entry.original.name}`;
    }
    const uri = getEntryUri(entry, paths);
    return uri && getDocumentKey(uri);
  }
  return createIdMapper(
    storedWallpapers.map(({ id, uri, name, byteSize }) => ({
      id,
      key: name === null ? getDocumentKey(uri) : `${byteSize}/${name}`,
    })),
    backup.wallpapers.map((entry) => ({ id: entry.id, key: getEntryKey(entry) })),
  );
}

/**
 * A category, directory or photo that was added again since the backup has another ID on this
 * phone. Returns the backup with those IDs, so that restoring it duplicates nothing.
 */
export function adoptStoredIds(
  database: Database,
  backup: Backup,
  storedWallpapers: readonly WallpaperIdentity[],
): Backup {
  const mapCategoryId = createIdMapper(
    listCategories(database).map(({ id, name, bundled }) => ({ id, key: bundled ? null : name })),
    backup.categories.map(({ id, name }) => ({ id, key: name })),
  );
  const mapDirectoryId = createIdMapper(
    listDirectories(database).map(({ id, path }) => ({ id, key: path })),
    backup.directories.map(({ id, path }) => ({ id, key: path })),
  );
  const mapWallpaperId = createWallpaperIdMapper(backup, storedWallpapers);

  function mapEntry(entry: WallpaperEntry): WallpaperEntry {
    const ids = { id: mapWallpaperId(entry.id), categoryId: mapCategoryId(entry.categoryId) };
    if (entry.type === "file") {
      return { ...entry, ...ids, directoryId: mapDirectoryId(entry.directoryId) };
    }
    if (entry.type === "edited") {
      return { ...entry, ...ids, parentId: entry.parentId && mapWallpaperId(entry.parentId) };
    }
    return { ...entry, ...ids };
  }

  return {
    ...backup,
    categories: backup.categories.map(({ id, name }) => ({ id: mapCategoryId(id), name })),
    directories: backup.directories.map((directory) => ({
      ...directory,
      id: mapDirectoryId(directory.id),
      categoryId: mapCategoryId(directory.categoryId),
    })),
    wallpapers: backup.wallpapers.map(mapEntry),
    lists: backup.lists.map((list) => ({ ...list, itemIds: list.itemIds.map(mapWallpaperId) })),
    themes: backup.themes.map((theme) => ({
      ...theme,
      rules: theme.rules.map((rule) =>
        rule.sourceType === "list" ? rule : { ...rule, sourceId: mapCategoryId(rule.sourceId) },
      ),
    })),
  };
}
