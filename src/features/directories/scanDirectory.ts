import { createId } from "../../domain/createId";
import { MAX_WALLPAPER_COUNT } from "../../domain/limits";
import { toIsoString } from "../../domain/time";
import { createWallpaper, type Wallpaper } from "../../domain/wallpaper";
import type { WatchedDirectory } from "../../domain/watchedDirectory";
import type { Database } from "../../storage/database";
import { linkWallpaperFiles } from "../../storage/photoFiles";
import { countWallpapers, deleteWallpaperRows, insertWallpapers } from "../../storage/wallpapers";
import {
  deleteIgnoredFiles,
  getDirectory,
  type IgnoredFile,
  saveIgnoredFiles,
  updateDirectory,
} from "../../storage/watchedDirectories";
import { getTitle } from "../media/fileNames";
import { createImportResult, type ImportResult, type TaskOptions } from "../media/importResult";
import { type Inspection, inspectImages } from "../media/inspectImages";
import { type MediaContext, splitIntoBatches, yieldToEventLoop } from "../media/mediaContext";
import { AccessLostError, assertTreeAccess, listTree } from "./listTree";
import { type PendingFile, planScan, type ScanPlan } from "./planScan";

const BATCH_SIZE = 250;

export interface ScanOptions extends TaskOptions {
  /** Relinks missing rows, and neither adds nor removes any. */
  isRelinkOnly?: boolean;
  /** Lists the directory's own photos among the skipped files, as duplicates. */
  reportsKnownFiles?: boolean;
}

function getFreeSlotCount(database: Database): number {
  return MAX_WALLPAPER_COUNT - countWallpapers(database);
}

function storeBatch(
  { services, storage: { database } }: MediaContext,
  directory: WatchedDirectory,
  inspections: readonly Inspection<PendingFile>[],
  result: ImportResult,
): void {
  const createdAt = toIsoString(services.clock.now());
  const freeSlotCount = getFreeSlotCount(database);
  const added: Wallpaper[] = [];
  const relinked: Wallpaper[] = [];
  const unreadable: IgnoredFile[] = [];

  for (const { file, header, skipReason } of inspections) {
    const { uri, name, byteSize, wallpaperId } = file;
    if (!header) {
      unreadable.push({ uri, byteSize });
      result.skippedFiles.push({ name, reason: skipReason });
    } else if (wallpaperId === null && added.length >= freeSlotCount) {
      result.skippedFiles.push({ name, reason: "libraryFull" });
    } else {
      (wallpaperId === null ? added : relinked).push(
        createWallpaper({
          id: wallpaperId ?? createId(),
          kind: "static",
          origin: "user",
          categoryId: directory.categoryId,
          title: getTitle(name),
          uri,
          thumbUri: uri,
          width: header.width,
          height: header.height,
          original: { assetId: null, name, byteSize },
          watchedDirectoryId: directory.id,
          createdAt,
        }),
      );
    }
  }

  database.transact([], () => {
    linkWallpaperFiles(database, relinked);
    if (added.length > 0) insertWallpapers(database, added);
    saveIgnoredFiles(database, directory.id, unreadable);
  });
  result.addedIds.push(...added.map(({ id }) => id));
  result.relinkedIds.push(...relinked.map(({ id }) => id));
}

async function importFiles(
  context: MediaContext,
  directory: WatchedDirectory,
  files: readonly PendingFile[],
  result: ImportResult,
  { onProgress, signal }: TaskOptions,
): Promise<void> {
  const { services, storage } = context;
  for (const [index, batch] of splitIntoBatches(files, BATCH_SIZE).entries()) {
    onProgress?.({ completedCount: index * BATCH_SIZE, totalCount: files.length });
    await yieldToEventLoop(services.clock);
    if (signal?.aborted) return;

    const isOnlyNewFiles = batch.every(({ wallpaperId }) => wallpaperId === null);
    if (isOnlyNewFiles && getFreeSlotCount(storage.database) <= 0) {
      batch.forEach(({ name }) => result.skippedFiles.push({ name, reason: "libraryFull" }));
      continue;
    }
    const inspections = await inspectImages(services, batch);
    // Without the grant every header is unreadable, which says nothing about the files.
    if (inspections.some(({ header }) => !header)) await assertTreeAccess(services, directory.path);
    const storedDirectory = getDirectory(storage.database, directory.id);
    if (!storedDirectory) return;
    storeBatch(context, storedDirectory, inspections, result);
  }
}

function removeVanishedFiles(database: Database, directoryId: string, plan: ScanPlan): number {
  deleteIgnoredFiles(database, directoryId, plan.vanishedUnreadableUris);
  if (plan.vanishedWallpaperIds.length > 0) {
    deleteWallpaperRows(database, plan.vanishedWallpaperIds);
  }
  return plan.vanishedWallpaperIds.length;
}

async function runScan(
  context: MediaContext,
  directory: WatchedDirectory,
  options: ScanOptions,
): Promise<ImportResult> {
  const { services, storage } = context;
  const { database } = storage;
  const listing = await listTree(services, directory.path, options);
  const result = { ...createImportResult(), skippedFiles: listing.skippedDirectories };
  if (!getDirectory(database, directory.id)) return result;

  const plan = planScan(database, directory.id, listing.files);
  const { duplicateFiles, pendingFiles, unchangedFiles } = plan;
  if (options.isRelinkOnly) {
    const knownFiles = pendingFiles.filter(({ wallpaperId }) => wallpaperId !== null);
    await importFiles(context, directory, knownFiles, result, options);
  } else {
    // Ignoring a duplicate keeps it out after the user removes it from the other directory.
    const ignoredFiles = duplicateFiles.map(({ uri }) => ({ uri, byteSize: null }));
    saveIgnoredFiles(database, directory.id, ignoredFiles);
    for (const { name } of duplicateFiles.concat(options.reportsKnownFiles ? unchangedFiles : [])) {
      result.skippedFiles.push({ name, reason: "duplicate" });
    }
    if (listing.isComplete) result.removedCount = removeVanishedFiles(database, directory.id, plan);
    await importFiles(context, directory, pendingFiles, result, options);
  }

  const lastScan = toIsoString(services.clock.now());
  updateDirectory(database, directory.id, { lastScan, accessLost: false });
  return { ...result, isCancelled: options.signal?.aborted === true };
}

/**
 * Brings a directory's rows in line with its files. Call it inside `runExclusively`.
 * Before it rejects with an AccessLostError, it marks the directory.
 */
export async function scanDirectory(
  context: MediaContext,
  directory: WatchedDirectory,
  options: ScanOptions = {},
): Promise<ImportResult> {
  try {
    return await runScan(context, directory, options);
  } catch (cause) {
    if (cause instanceof AccessLostError && !directory.accessLost) {
      updateDirectory(context.storage.database, directory.id, { accessLost: true });
    }
    throw cause;
  }
}
