import { UserError } from "../../domain/errors";
import type { WatchedDirectory } from "../../domain/watchedDirectory";
import { strings } from "../../i18n";
import { findDirectoryByPath } from "../../storage/watchedDirectories";
import { inspectImages } from "../media/inspectImages";
import type { MediaContext } from "../media/mediaContext";
import { type PickedDirectory, releaseUnusedGrant } from "./directoryOperations";
import { listVisibleChildren } from "./listTree";

const SAMPLE_SIZE = 24;
const THUMBNAIL_COUNT = 4;

export interface DirectoryPreview extends PickedDirectory {
  /** Direct children only. */
  fileCount: number;
  subdirectoryCount: number;
  thumbnails: string[];
  /** Its row, if the directory has been added before. */
  stored: WatchedDirectory | null;
}

export function isDirectoryEmpty({ fileCount, subdirectoryCount }: DirectoryPreview): boolean {
  return fileCount + subdirectoryCount === 0;
}

async function previewDirectory(
  { services, storage }: MediaContext,
  picked: PickedDirectory,
): Promise<DirectoryPreview> {
  const entries = await listVisibleChildren(services, picked.treeUri, null);
  const files = entries.filter(({ isDirectory }) => !isDirectory);
  // A directory such as DCIM holds only other directories, so its first one supplies the sample.
  const sampleEntries =
    files.length === 0 && entries[0]
      ? await listVisibleChildren(services, picked.treeUri, entries[0].uri).catch(() => [])
      : files;
  const sample = sampleEntries.filter(({ isDirectory }) => !isDirectory).slice(-SAMPLE_SIZE);
  const inspections = await inspectImages(services, sample);
  return {
    ...picked,
    fileCount: files.length,
    subdirectoryCount: entries.length - files.length,
    thumbnails: inspections
      .flatMap(({ file, header }) => (header ? file.uri : []))
      .slice(-THUMBNAIL_COUNT),
    stored: findDirectoryByPath(storage.database, picked.treeUri),
  };
}

/** Opens the system picker and takes a quick look inside. Returns null if it is cancelled. */
export async function pickDirectory(context: MediaContext): Promise<DirectoryPreview | null> {
  const picked = await context.services.pickers.pickDirectory();
  if (!picked) return null;
  try {
    return await previewDirectory(context, picked);
  } catch (cause) {
    await releaseUnusedGrant(context, picked.treeUri);
    throw new UserError(strings.directories.unreadable, { cause });
  }
}
