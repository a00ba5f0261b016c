import { lightFormat } from "date-fns/lightFormat";

import { UserError } from "../../domain/errors";
import { MAX_BACKUP_BYTE_SIZE } from "../../domain/limits";
import { toIsoString } from "../../domain/time";
import { strings } from "../../i18n";
import { listAllItemIds, mapBackedUpWallpapers } from "../../storage/backupRows";
import { listCategories } from "../../storage/categories";
import { listLists } from "../../storage/lists";
import { listThemes } from "../../storage/themes";
import { listDirectories, listIgnoredFiles } from "../../storage/watchedDirectories";
import { type MediaContext, yieldToEventLoop } from "../media/mediaContext";
import { rethrowWriteError } from "../media/storageErrors";
import { type Backup, BACKUP_FORMAT, BACKUP_VERSION, backupSettingsSchema } from "./backupSchema";
import { getUriSuffix, toEntry } from "./wallpaperEntries";

/** Synchronous, so that no write can fall between two of its reads. */
export function createBackup({ services, storage }: MediaContext): Backup {
  const { database } = storage;
  const categories = listCategories(database);
  const directories = listDirectories(database);
  const paths = new Map(directories.map(({ id, path }) => [id, path]));
  return {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: toIsoString(services.clock.now()),
    settings: backupSettingsSchema.parse(storage.settings.get()),
    categories: categories.filter(({ bundled }) => !bundled).map(({ id, name }) => ({ id, name })),
    downloadedCategoryIds: categories
      .filter(({ bundled, downloadState }) => bundled && downloadState !== "none")
      .map(({ id }) => id),
    directories: directories.map(({ id, path, name, categoryId, monitored }) => ({
      id,
      path,
      name,
      categoryId,
      monitored,
      ignoredUriSuffixes: listIgnoredFiles(database, id)
        .filter(({ byteSize }) => byteSize === null)
        .flatMap(({ uri }) => getUriSuffix(uri, path) ?? []),
    })),
    wallpapers: mapBackedUpWallpapers(database, (wallpaper) => toEntry(database, wallpaper, paths)),
    lists: listLists(database).map(({ id, name, mode }) => ({
      id,
      name,
      mode,
      itemIds: listAllItemIds(database, id),
    })),
    themes: listThemes(database),
  };
}

/** Writes a backup and opens the share sheet with it. */
export async function exportBackup(context: MediaContext): Promise<void> {
  const { clock, files, pickers } = context.services;
  // The receiving app may read the file after the share sheet closes, so only the next export
  // removes it.
  const directoryUri = `${files.cacheDirectory}backup/`;
  const uri = `${directoryUri}wallvane-backup-${lightFormat(clock.now(), "yyyy-MM-dd")}.json`;
  await files.remove(directoryUri);
  await yieldToEventLoop(clock);
  try {
    await files.write(uri, JSON.stringify(createBackup(context)));
    const byteSize = (await files.getInfo(uri))?.byteSize ?? 0;
    if (byteSize > MAX_BACKUP_BYTE_SIZE) throw new UserError(strings.backup.exportTooLarge);
  } catch (cause) {
    await files.remove(directoryUri);
    rethrowWriteError(cause);
  }
  await pickers.shareFile(uri, "application/json");
}
