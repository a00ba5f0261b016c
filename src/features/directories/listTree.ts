import { MAX_DIRECTORY_DEPTH } from "../../domain/limits";
import { SECOND_MS } from "../../domain/time";
import { TimeoutError, withTimeout } from "../../services/clock";
import { logFailure } from "../../services/logger";
import type { DirectoryEntry } from "../../services/media";
import type { Services } from "../../services/services";
import type { SkippedFile, TaskOptions } from "../media/importResult";

const PROVIDER_TIMEOUT_MS = 30 * SECOND_MS;

/** The grant is gone, or the directory itself has been deleted or unmounted. */
export class AccessLostError extends Error {
  override name = "AccessLostError";
}

export interface TreeListing {
  files: DirectoryEntry[];
  skippedDirectories: SkippedFile[];
  /** False after an abort or a failed query, when an absent file may still exist. */
  isComplete: boolean;
}

export function hasTreeAccess({ clock, directories }: Services, treeUri: string): Promise<boolean> {
  return withTimeout(clock, "hasAccess", PROVIDER_TIMEOUT_MS, directories.hasAccess(treeUri));
}

export async function assertTreeAccess(services: Services, treeUri: string): Promise<void> {
  if (!(await hasTreeAccess(services, treeUri))) {
    throw new AccessLostError(`No grant for ${treeUri}`);
  }
}

/** Sorted by name. Dot files are omitted: Android keeps thumbnails and trashed photos in them. */
export async function listVisibleChildren(
  { clock, directories }: Services,
  treeUri: string,
  directoryUri: string | null,
): Promise<DirectoryEntry[]> {
  const request = directories.listChildren(treeUri, directoryUri);
  const entries = await withTimeout(clock, "listChildren", PROVIDER_TIMEOUT_MS, request);
  return entries
    .filter(({ name }) => !name.startsWith("."))
    .sort((a, b) => Number(a.name > b.name) - Number(a.name < b.name));
}

/** Lists every file of a tree with one query per directory. */
export async function listTree(
  services: Services,
  treeUri: string,
  { onProgress, signal }: TaskOptions = {},
): Promise<TreeListing> {
  const listing: TreeListing = { files: [], skippedDirectories: [], isComplete: true };

  async function addSubdirectory({ uri, name }: DirectoryEntry, depth: number): Promise<void> {
    if (depth > MAX_DIRECTORY_DEPTH) {
      listing.skippedDirectories.push({ name, reason: "tooDeep" });
      return;
    }
    const entries = await listVisibleChildren(services, treeUri, uri).catch((cause: unknown) => {
      // A provider that hangs on one directory would hang on each of the rest.
      if (cause instanceof TimeoutError) throw cause;
      logFailure(`Cannot list ${uri}`, cause);
      listing.skippedDirectories.push({ name, reason: "unlistable" });
      listing.isComplete = false;
      return [];
    });
    await addEntries(entries, depth);
  }

  async function addEntries(entries: DirectoryEntry[], depth: number): Promise<void> {
    for (const entry of entries) {
      if (!entry.isDirectory) listing.files.push(entry);
    }
    onProgress?.({ completedCount: listing.files.length, totalCount: null });
    for (const entry of entries) {
      if (entry.isDirectory && !signal?.aborted) await addSubdirectory(entry, depth + 1);
    }
  }

  await assertTreeAccess(services, treeUri);
  const rootEntries = await listVisibleChildren(services, treeUri, null).catch((cause: unknown) => {
    throw cause instanceof TimeoutError
      ? cause
      : new AccessLostError(`Cannot list ${treeUri}`, { cause });
  });
  await addEntries(rootEntries, 0);
  if (!listing.isComplete) await assertTreeAccess(services, treeUri);
  return { ...listing, isComplete: listing.isComplete && !signal?.aborted };
}
