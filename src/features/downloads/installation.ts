import type { PackBlob } from "../../domain/pack";
import type { DownloadProgress } from "../../services/assetSource";
import type { FileSystem } from "../../services/files";
import { getDownloadDirectory } from "../../services/httpAssetSource";
import { logFailure } from "../../services/logger";
import { InvalidPackError } from "../../services/packErrors";
import { listCategories } from "../../storage/categories";
import { linkPackWallpapers, unlinkPackWallpapers } from "../../storage/packWallpapers";
import type { Runtime } from "../../store/runtime";
import { createPackWallpaper, getCategoryDirectory } from "./packWallpapers";

type Context = Pick<Runtime, "services" | "storage">;

async function verifyFile(files: FileSystem, directoryUri: string, blob: PackBlob): Promise<void> {
  const uri = `${directoryUri}${blob.name}`;
  const byteSize = (await files.getInfo(uri))?.byteSize ?? 0;
  if (byteSize !== blob.byteSize) {
    throw new InvalidPackError(`${blob.name} has ${byteSize} bytes, expected ${blob.byteSize}`);
  }
  const md5 = await files.getMd5(uri);
  if (md5 !== blob.md5) {
    throw new InvalidPackError(`${blob.name} has MD5 ${md5}, expected ${blob.md5}`);
  }
}

/** Downloads, verifies and moves a category into place. `discardDownload` follows a rejection. */
export async function installCategory(
  { services, storage }: Context,
  categoryId: string,
  onProgress: (progress: DownloadProgress) => void,
  signal: AbortSignal,
): Promise<void> {
  const { assetSource, files } = services;
  const temporaryUri = await assetSource.download(categoryId, onProgress, signal);
  try {
    const packFiles = await assetSource.listCategory(categoryId);
    for (const blob of packFiles.flatMap((file) => [file, file.thumbnail])) {
      await verifyFile(files, temporaryUri, blob);
    }
    await files.move(temporaryUri, getCategoryDirectory(files, categoryId));
    if (signal.aborted) throw new Error(`Installation of category "${categoryId}" was aborted`);
    const wallpapers = packFiles.map((file) => createPackWallpaper(services, categoryId, file));
    linkPackWallpapers(storage.database, categoryId, wallpapers);
  } catch (cause) {
    await files.remove(temporaryUri);
    throw cause;
  }
}

/** Removes the files before the rows, so that a full disk has room for the database write. */
export async function uninstallCategory(
  { services: { files }, storage }: Context,
  categoryId: string,
  state: "none" | "failed",
): Promise<void> {
  await files.remove(getCategoryDirectory(files, categoryId));
  unlinkPackWallpapers(storage.database, categoryId, state);
}

/** Clears what an unfinished download left. Never rejects, because it follows another failure. */
export function discardDownload(
  context: Context,
  categoryId: string,
  state: "none" | "failed",
): Promise<void> {
  return uninstallCategory(context, categoryId, state).catch((cause: unknown) =>
    logFailure(`Cannot discard the download of category "${categoryId}"`, cause),
  );
}

/** Runs at process start, when a "downloading" category can only be a dead process's. */
export async function recoverInterruptedDownloads(context: Context): Promise<void> {
  const { files } = context.services;
  const interruptedCategories = listCategories(context.storage.database).filter(
    ({ downloadState }) => downloadState === "downloading",
  );
  await files.remove(getDownloadDirectory(files));
  for (const { id } of interruptedCategories) await discardDownload(context, id, "failed");
}
