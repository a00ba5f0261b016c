import { logFailure } from "../../services/logger";
import { getDirectory, listDirectories } from "../../storage/watchedDirectories";
import { type MediaContext, runExclusively } from "../media/mediaContext";
import { AccessLostError } from "./listTree";
import { scanDirectory } from "./scanDirectory";

/** Rescans every monitored directory. A failed scan is repeated by the next call. */
export async function scanDirectories(context: MediaContext): Promise<void> {
  const { database } = context.storage;
  // A child's URI is longer than its parent's, so the child gets a new file that both contain.
  const directories = listDirectories(database).sort((a, b) => b.path.length - a.path.length);
  for (const { id } of directories) {
    await runExclusively(context, async () => {
      const directory = getDirectory(database, id);
      if (directory?.monitored) await scanDirectory(context, directory);
    }).catch((cause: unknown) => {
      if (!(cause instanceof AccessLostError)) logFailure(`Scan of directory ${id} failed`, cause);
    });
  }
}
