import { createId } from "../../domain/createId";
import { MAX_WALLPAPER_COUNT } from "../../domain/limits";
import { toIsoString } from "../../domain/time";
import { createWallpaper } from "../../domain/wallpaper";
import { strings } from "../../i18n";
import { type FileSystem, isStorageFullError } from "../../services/files";
import type { ImageHeader } from "../../services/images";
import { logFailure } from "../../services/logger";
import type { PickedFile } from "../../services/media";
import { getAppDirectories } from "../../storage/paths";
import { linkWallpaperFiles, listPhotosByByteSize } from "../../storage/photoFiles";
import { countWallpapers, insertWallpapers } from "../../storage/wallpapers";
import { getCopyName, getPickedTitle } from "../media/fileNames";
import { createImportResult, type ImportResult, type TaskOptions } from "../media/importResult";
import { inspectImages } from "../media/inspectImages";
import { type MediaContext, runExclusively } from "../media/mediaContext";
import { withMediaJournal } from "../media/mediaJournal";
import { matchMissingPhotos } from "../media/missingPhotos";
import { removePickedFiles } from "../media/removePickedFiles";

async function hasSameContent(
  files: FileSystem,
  uri: string,
  candidateUris: readonly string[],
): Promise<boolean> {
  if (candidateUris.length === 0) return false;
  const md5 = await files.getMd5(uri);
  for (const candidateUri of candidateUris) {
    // An unreadable candidate cannot be shown either, so it is no duplicate.
    if ((await files.getMd5(candidateUri).catch(() => null)) === md5) return true;
  }
  return false;
}

/** Stores the copy as a new row, or as the file of a missing row. Returns its URI. */
async function storeCopy(
  context: MediaContext,
  { uri: pickedUri, ...original }: PickedFile,
  header: ImageHeader,
  { id, categoryId, isRelink }: { id: string; categoryId: string; isRelink: boolean },
): Promise<string> {
  const { files, clock } = context.services;
  const fileName = getCopyName(id, header);
  const uri = getAppDirectories(files).media + fileName;
  const wallpaper = createWallpaper({
    id,
    kind: "static",
    origin: "user",
    categoryId,
    title: getPickedTitle(original.name, strings.addWizard.defaultPhotoTitle),
    uri,
    thumbUri: uri,
    width: header.width,
    height: header.height,
    original,
    createdAt: toIsoString(clock.now()),
  });
  await withMediaJournal(context, [fileName], async () => {
    await files.copy(pickedUri, uri);
    (isRelink ? linkWallpaperFiles : insertWallpapers)(context.storage.database, [wallpaper]);
  });
  return uri;
}

async function copyPhotos(
  context: MediaContext,
  pickedFiles: readonly PickedFile[],
  categoryId: string,
  { onProgress, signal }: TaskOptions,
): Promise<ImportResult> {
  const { services, storage } = context;
  const result = createImportResult();
  const byteSizes = pickedFiles.map(({ byteSize }) => byteSize);
  const similarPhotos = listPhotosByByteSize(storage.database, byteSizes);
  const missingIds = matchMissingPhotos(
    similarPhotos.filter(({ missing }) => missing),
    pickedFiles,
  );
  const urisByByteSize = new Map<number | null, string[]>();
  const recordUri = (byteSize: number | null, uri: string): unknown =>
    urisByByteSize.set(byteSize, [...(urisByByteSize.get(byteSize) ?? []), uri]);
  for (const { uri, byteSize, missing } of similarPhotos) {
    if (!missing) recordUri(byteSize, uri);
  }

  async function copyPhoto(file: PickedFile, header: ImageHeader): Promise<void> {
    const missingId = missingIds.get(file.uri);
    const isRelink = missingId !== undefined;
    const candidateUris = urisByByteSize.get(file.byteSize) ?? [];
    if (!isRelink && (await hasSameContent(services.files, file.uri, candidateUris))) {
      result.skippedFiles.push({ name: file.name, reason: "duplicate" });
    } else if (!isRelink && countWallpapers(storage.database) >= MAX_WALLPAPER_COUNT) {
      result.skippedFiles.push({ name: file.name, reason: "libraryFull" });
    } else {
      const id = missingId ?? createId();
      recordUri(
        file.byteSize,
        await storeCopy(context, file, header, { id, categoryId, isRelink }),
      );
      (isRelink ? result.relinkedIds : result.addedIds).push(id);
    }
  }

  const inspections = await inspectImages(services, pickedFiles);
  for (const [index, { file, header, skipReason }] of inspections.entries()) {
    onProgress?.({ completedCount: index, totalCount: pickedFiles.length });
    if (signal?.aborted) return { ...result, isCancelled: true };
    if (!header) {
      result.skippedFiles.push({ name: file.name, reason: skipReason });
      continue;
    }
    await copyPhoto(file, header).catch((cause: unknown) => {
      logFailure(`Cannot import ${file.uri}`, cause);
      const reason = isStorageFullError(cause) ? "storageFull" : "copyFailed";
      result.skippedFiles.push({ name: file.name, reason });
    });
  }
  return result;
}

/** Copies picked photos into app storage. Those copied before a cancellation stay. */
export async function importPhotos(
  context: MediaContext,
  pickedFiles: readonly PickedFile[],
  categoryId: string,
  options: TaskOptions = {},
): Promise<ImportResult> {
  const result = await runExclusively(context, () =>
    copyPhotos(context, pickedFiles, categoryId, options),
  );
  await removePickedFiles(context.services.files, pickedFiles);
  return result;
}
