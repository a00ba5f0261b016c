import { logFailure } from "../../services/logger";
import { getAppDirectories } from "../../storage/paths";
import { deleteOrHideWallpapers, type ReleasedResources } from "../../storage/wallpaperSelection";
import type { Runtime } from "../../store/runtime";

/** A restored URI is untrusted, so the relative path may not name a parent or a directory. */
const RELATIVE_FILE_PATH = /^([\w-]+\/)*[\w-][\w.-]*$/;

function isInsideDirectory(uri: string, directoryUri: string): boolean {
  return uri.startsWith(directoryUri) && RELATIVE_FILE_PATH.test(uri.slice(directoryUri.length));
}

/** The rows are already deleted, so a failure here is logged and the rest is still released. */
export async function releaseResources(
  { services: { files, directories } }: Runtime,
  { fileUris, treeUris }: ReleasedResources,
): Promise<void> {
  const mediaDirectory = getAppDirectories(files).media;
  for (const uri of new Set(fileUris.filter((uri) => isInsideDirectory(uri, mediaDirectory)))) {
    await files.remove(uri).catch((cause: unknown) => logFailure(`Cannot remove ${uri}`, cause));
  }
  for (const uri of treeUris) {
    await directories
      .releaseAccess(uri)
      .catch((cause: unknown) => logFailure(`Cannot release the grant of ${uri}`, cause));
  }
}

/** Hides bundled wallpapers and deletes the others with the app's own copies of their files. */
export async function deleteWallpapers(
  runtime: Runtime,
  wallpaperIds: readonly string[],
): Promise<void> {
  await releaseResources(runtime, deleteOrHideWallpapers(runtime.storage.database, wallpaperIds));
}
