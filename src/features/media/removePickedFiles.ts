import type { FileSystem } from "../../services/files";
import { logFailure } from "../../services/logger";
import type { PickedFile } from "../../services/media";

/** The picker's copies are in the cache directory; the user's originals are not touched. */
export async function removePickedFiles(
  files: FileSystem,
  pickedFiles: readonly PickedFile[],
): Promise<void> {
  for (const { uri } of pickedFiles.filter((file) => file.uri.startsWith(files.cacheDirectory))) {
    await files.remove(uri).catch((cause: unknown) => logFailure(`Cannot remove ${uri}`, cause));
  }
}
