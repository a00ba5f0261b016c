import { createId } from "../../domain/createId";
import { UserError } from "../../domain/errors";
import type { WatchedDirectory } from "../../domain/watchedDirectory";
import { strings } from "../../i18n";
import {
  countDirectoryPhotos,
  listDirectoryPhotos,
  markDirectoryPhotosMissing,
} from "../../storage/photoFiles";
import { deleteWallpaperRows } from "../../storage/wallpapers";
import {
  clearIgnoredFiles,
  deleteDirectory,
  findDirectoryByPath,
  listDirectories,
  saveDirectory,
  updateDirectory,
} from "../../storage/watchedDirectories";
import type { ImportResult, TaskOptions } from "../media/importResult";
import { type MediaContext, runExclusively } from "../media/mediaContext";
import { AccessLostError, hasTreeAccess } from "./listTree";
import { scanDirectory, type ScanOptions } from "./scanDirectory";

export interface PickedDirectory {
  treeUri: string;
  name: string;
}

export interface NewDirectory extends PickedDirectory {
  categoryId: string;
  monitored: boolean;
}

/** A scan that the user is waiting for, so that lost access is reported to them. */
function runRequestedScan(
  context: MediaContext,
  directory: WatchedDirectory,
  options: ScanOptions,
): Promise<ImportResult> {
  return scanDirectory(context, directory, options).catch((cause: unknown) => {
    throw cause instanceof AccessLostError
      ? new UserError(strings.directories.unreadable, { cause })
      : cause;
  });
}

/** Android limits an app's persisted grants, so one that no directory uses is given back. */
export async function releaseUnusedGrant(
  { services, storage }: MediaContext,
  treeUri: string,
): Promise<void> {
  if (!findDirectoryByPath(storage.database, treeUri)) {
    await services.directories.releaseAccess(treeUri);
  }
}

/**
 * Adds a directory's pictures in place. Adding it again also brings back those that the user had
 * removed. A cancelled import keeps what it added and does not start monitoring.
 */
export function importDirectory(
  context: MediaContext,
  { treeUri, name, categoryId, monitored }: NewDirectory,
  options: TaskOptions = {},
): Promise<ImportResult> {
  const { database } = context.storage;
  return runExclusively(context, async () => {
    const previous = findDirectoryByPath(database, treeUri);
    const directory: WatchedDirectory = {
      id: previous?.id ?? createId(),
      path: treeUri,
      name,
      categoryId,
      lastScan: previous?.lastScan ?? null,
      monitored,
      accessLost: false,
    };
    saveDirectory(database, directory);
    clearIgnoredFiles(database, directory.id, "all");

    let result: ImportResult | undefined;
    try {
      result = await runRequestedScan(context, directory, { ...options, reportsKnownFiles: true });
    } finally {
      const isFinished = result?.isCancelled === false;
      const isMonitored = isFinished ? monitored : previous?.monitored === true;
      if (isMonitored || countDirectoryPhotos(database, directory.id) > 0) {
        updateDirectory(database, directory.id, { monitored: isMonitored });
      } else {
        deleteDirectory(database, directory.id);
      }
    }
    await releaseUnusedGrant(context, treeUri);
    return result;
  });
}

/** "Scan now". Unlike an automatic scan, it reads the unreadable files again. */
export function rescanDirectory(
  context: MediaContext,
  directory: WatchedDirectory,
): Promise<ImportResult> {
  return runExclusively(context, () => {
    clearIgnoredFiles(context.storage.database, directory.id, "unreadable");
    return runRequestedScan(context, directory, {});
  });
}

/** Under another tree URI, the rows become missing and then relink by document or name and size. */
export function regrantDirectory(
  context: MediaContext,
  directory: WatchedDirectory,
  { treeUri, name }: PickedDirectory,
): Promise<ImportResult> {
  const { database } = context.storage;
  return runExclusively(context, async () => {
    if (treeUri !== directory.path) {
      if (findDirectoryByPath(database, treeUri)) {
        throw new UserError(strings.directories.alreadyAdded(name));
      }
      database.transact([], () => {
        updateDirectory(database, directory.id, { path: treeUri, name });
        markDirectoryPhotosMissing(database, directory.id);
      });
      await releaseUnusedGrant(context, directory.path);
    }
    const isRelinkOnly = !directory.monitored;
    return runRequestedScan(context, { ...directory, path: treeUri }, { isRelinkOnly });
  });
}

/** Removes the directory and its wallpapers from the library. No file is deleted. */
export function removeDirectory(context: MediaContext, directory: WatchedDirectory): Promise<void> {
  const { database } = context.storage;
  return runExclusively(context, () => {
    database.transact([], () => {
      const wallpaperIds = listDirectoryPhotos(database, directory.id).map(({ id }) => id);
      deleteWallpaperRows(database, wallpaperIds);
      deleteDirectory(database, directory.id);
    });
    return releaseUnusedGrant(context, directory.path);
  });
}

/** Finds lost grants without a scan, which is the only check that an unmonitored directory gets. */
export async function detectLostAccess({ services, storage }: MediaContext): Promise<void> {
  for (const { id, path, accessLost } of listDirectories(storage.database)) {
    if (!accessLost && !(await hasTreeAccess(services, path))) {
      updateDirectory(storage.database, id, { accessLost: true });
    }
  }
}
