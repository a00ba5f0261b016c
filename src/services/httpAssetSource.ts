import { createId } from "../domain/createId";
import { getErrorMessage } from "../domain/errors";
import { PACK_VERSION, type PackFile, type PackManifest, packManifestSchema } from "../domain/pack";
import type { AssetSource } from "./assetSource";
import { type Clock, withTimeout } from "./clock";
import type { FileSystem } from "./files";
import { InvalidPackError, PackUrlMissingError } from "./packErrors";

/** A request that takes longer counts as stalled. Pack files are a few hundred kilobytes. */
export const REQUEST_TIMEOUT_MS = 45_000;

interface HttpAssetSourceOptions {
  files: FileSystem;
  clock: Clock;
  /** The URL of the directory that contains `v1/`. */
  baseUrl: string | null | undefined;
}

/** Holds unfinished downloads only, so it can be removed whenever none is running. */
export function getDownloadDirectory(files: FileSystem): string {
  return `${files.cacheDirectory}downloads/`;
}

function parseManifest(json: string): PackManifest {
  try {
    return packManifestSchema.parse(JSON.parse(json));
  } catch (cause) {
    throw new InvalidPackError(`manifest.json is invalid: ${getErrorMessage(cause)}`);
  }
}

function getCategoryFiles(manifest: PackManifest, categoryId: string): PackFile[] {
  const category = manifest.categories.find((entry) => entry.categoryId === categoryId);
  if (!category) throw new InvalidPackError(`manifest.json has no categoryId "${categoryId}"`);
  return category.files;
}

function sumByteSizes(packFiles: readonly PackFile[]): number {
  return packFiles.reduce((sum, file) => sum + file.byteSize + file.thumbnail.byteSize, 0);
}

/** Reads the pack from a static file host. */
export function createHttpAssetSource({
  files,
  clock,
  baseUrl,
}: HttpAssetSourceOptions): AssetSource {
  // Each download reads the manifest again, and `listCategory` then describes the same files.
  let latestManifest: PackManifest | null = null;

  async function downloadFile(path: string, uri: string, signal?: AbortSignal): Promise<void> {
    if (!baseUrl) throw new PackUrlMissingError("baseUrl of the wallpaper pack is not configured");
    if (signal?.aborted) throw new Error(`Download of ${path} was aborted`);
    const url = `${baseUrl.replace(/\/+$/, "")}/v${PACK_VERSION}/${path}`;
    const request = new AbortController();
    const abortRequest = (): void => request.abort();
    signal?.addEventListener("abort", abortRequest);
    try {
      const download = files.download(url, uri, request.signal);
      await withTimeout(clock, `GET ${url}`, REQUEST_TIMEOUT_MS, download);
    } catch (cause) {
      abortRequest();
      throw cause;
    } finally {
      signal?.removeEventListener("abort", abortRequest);
    }
  }

  async function fetchManifest(signal?: AbortSignal): Promise<PackManifest> {
    const uri = `${getDownloadDirectory(files)}${createId()}.json`;
    try {
      await downloadFile("manifest.json", uri, signal);
      latestManifest = parseManifest(await files.readText(uri));
      return latestManifest;
    } finally {
      await files.remove(uri);
    }
  }

  return {
    async listCategory(categoryId) {
      return getCategoryFiles(latestManifest ?? (await fetchManifest()), categoryId);
    },

    async download(categoryId, onProgress, signal) {
      const packFiles = getCategoryFiles(await fetchManifest(signal), categoryId);
      const directoryUri = `${getDownloadDirectory(files)}${createId()}/`;
      const reportProgress = (completedCount: number): void =>
        onProgress({
          completedCount,
          totalCount: packFiles.length,
          completedByteSize: sumByteSizes(packFiles.slice(0, completedCount)),
          totalByteSize: sumByteSizes(packFiles),
        });

      try {
        reportProgress(0);
        for (const [index, file] of packFiles.entries()) {
          for (const { name } of [file, file.thumbnail]) {
            await downloadFile(`${categoryId}/${name}`, `${directoryUri}${name}`, signal);
          }
          reportProgress(index + 1);
        }
        return directoryUri;
      } catch (cause) {
        await files.remove(directoryUri);
        throw cause;
      }
    },
  };
}
