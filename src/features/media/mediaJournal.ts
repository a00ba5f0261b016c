import { createId } from "../../domain/createId";
import type { FileSystem } from "../../services/files";
import { logFailure } from "../../services/logger";
import { getAppDirectories } from "../../storage/paths";
import { getWallpaper } from "../../storage/wallpapers";
import type { MediaContext } from "./mediaContext";

/** "<wallpaperId>.<extension>", which cannot name anything outside the media directory. */
const MEDIA_FILE_NAME = /^([\w-]+)(\.\w+)+$/;

function getJournalDirectory(files: FileSystem): string {
  return `${getAppDirectories(files).temporary}journals/`;
}

async function removeUnreferencedFiles(
  { services: { files }, storage }: MediaContext,
  fileNames: readonly string[],
): Promise<void> {
  for (const fileName of fileNames) {
    const wallpaperId = MEDIA_FILE_NAME.exec(fileName)?.[1];
    if (wallpaperId === undefined) continue;
    const uri = getAppDirectories(files).media + fileName;
    const wallpaper = getWallpaper(storage.database, wallpaperId);
    const isReferenced =
      wallpaper?.missing === false && [wallpaper.uri, wallpaper.thumbUri].includes(uri);
    if (!isReferenced) await files.remove(uri);
  }
}

/**
 * Runs an `operation` that writes `fileNames` into the media directory and then stores their rows.
 * A file that ends up without a row is removed: at once, or at the next start if the process dies.
 */
export async function withMediaJournal<Result>(
  context: MediaContext,
  fileNames: readonly string[],
  operation: () => Promise<Result>,
): Promise<Result> {
  const { files } = context.services;
  const journalUri = getJournalDirectory(files) + createId();
  try {
    await files.write(journalUri, fileNames.join("\n"));
    return await operation();
  } finally {
    await removeUnreferencedFiles(context, fileNames)
      .then(() => files.remove(journalUri))
      .catch((cause: unknown) => logFailure(`Cannot close the journal ${journalUri}`, cause));
  }
}

/** Must run at process start, before the temporary directory is emptied. */
export async function replayMediaJournals(context: MediaContext): Promise<void> {
  const { files } = context.services;
  const directoryUri = getJournalDirectory(files);
  for (const name of await files.listNames(directoryUri)) {
    await removeUnreferencedFiles(context, (await files.readText(directoryUri + name)).split("\n"));
  }
}
