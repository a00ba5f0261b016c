import type { DirectoryEntry } from "../../services/media";
import type { Database } from "../../storage/database";
import {
  listDirectoryPhotos,
  listMissingPhotos,
  listOtherDirectoryPhotos,
  type PhotoFile,
} from "../../storage/photoFiles";
import { listIgnoredFiles } from "../../storage/watchedDirectories";
import { getDocumentKey } from "../media/fileNames";
import { matchMissingPhotos } from "../media/missingPhotos";

export interface PendingFile extends DirectoryEntry {
  /** The row to relink; null for a new photo. */
  wallpaperId: string | null;
}

export interface ScanPlan {
  /** The files whose header must be read. */
  pendingFiles: PendingFile[];
  /** Files that this directory already has in the library. */
  unchangedFiles: DirectoryEntry[];
  /** Files that the library already has through a parent or child directory. */
  duplicateFiles: DirectoryEntry[];
  vanishedWallpaperIds: string[];
  vanishedUnreadableUris: string[];
}

function planUnknownFiles(
  database: Database,
  directoryId: string,
  files: readonly DirectoryEntry[],
  unlistedPhotos: readonly PhotoFile[],
): Pick<ScanPlan, "pendingFiles" | "duplicateFiles"> {
  if (files.length === 0) return { pendingFiles: [], duplicateFiles: [] };
  const otherKeys = new Set(
    listOtherDirectoryPhotos(database, directoryId)
      .filter(({ missing }) => !missing)
      .map(({ uri }) => getDocumentKey(uri)),
  );
  const isDuplicate = ({ uri }: DirectoryEntry): boolean => otherKeys.has(getDocumentKey(uri));
  const newFiles = files.filter((file) => !isDuplicate(file));
  const idsByUri = matchMissingPhotos(listMissingPhotos(database).concat(unlistedPhotos), newFiles);
  return {
    pendingFiles: newFiles.map((file) => ({
      ...file,
      wallpaperId: idsByUri.get(file.uri) ?? null,
    })),
    duplicateFiles: files.filter(isDuplicate),
  };
}

/**
 * Compares a directory's listing with its rows. A file that moved between subdirectories keeps its
 * row. A missing row never vanishes: it awaits its file.
 */
export function planScan(
  database: Database,
  directoryId: string,
  files: readonly DirectoryEntry[],
): ScanPlan {
  const photos = listDirectoryPhotos(database, directoryId).filter(({ missing }) => !missing);
  const photosByUri = new Map(photos.map((photo) => [photo.uri, photo]));
  const ignoredFiles = listIgnoredFiles(database, directoryId);
  const ignoredSizes = new Map(ignoredFiles.map(({ uri, byteSize }) => [uri, byteSize]));

  const unchangedFiles: DirectoryEntry[] = [];
  const changedFiles: PendingFile[] = [];
  const unknownFiles: DirectoryEntry[] = [];
  for (const file of files) {
    const photo = photosByUri.get(file.uri);
    const ignoredSize = ignoredSizes.get(file.uri);
    if (photo?.byteSize === file.byteSize) unchangedFiles.push(file);
    else if (ignoredSize === null || ignoredSize === file.byteSize) continue;
    else if (photo) changedFiles.push({ ...file, wallpaperId: photo.id });
    else unknownFiles.push(file);
  }

  const listedUris = new Set(files.map(({ uri }) => uri));
  const unlistedPhotos = photos.filter(({ uri }) => !listedUris.has(uri));
  const { pendingFiles, duplicateFiles } = planUnknownFiles(
    database,
    directoryId,
    unknownFiles,
    unlistedPhotos,
  );
  const relinkedIds = new Set(pendingFiles.map(({ wallpaperId }) => wallpaperId));
  return {
    pendingFiles: changedFiles.concat(pendingFiles),
    unchangedFiles,
    duplicateFiles,
    vanishedWallpaperIds: unlistedPhotos.map(({ id }) => id).filter((id) => !relinkedIds.has(id)),
    vanishedUnreadableUris: ignoredFiles
      .filter(({ uri, byteSize }) => byteSize !== null && !listedUris.has(uri))
      .map(({ uri }) => uri),
  };
}
