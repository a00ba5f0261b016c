import type { FileSystem } from "../../src/services/files";
import type { FakeContext } from "./context";
import type { FakeDisk, StoredFile } from "./disk";

/** `canReadShared` tells whether the app holds a grant for a file of the shared storage. */
export function createFakeFileSystem(
  { device, platform, work }: FakeContext,
  disk: FakeDisk,
  canReadShared: (uri: string) => boolean,
): FileSystem {
  const { roots } = disk;

  function findFile(uri: string): StoredFile | undefined {
    return uri.startsWith(roots.shared) && !canReadShared(uri) ? undefined : disk.get(uri);
  }

  function readBytes(uri: string): Uint8Array {
    const file = findFile(uri);
    if (!file) throw new Error(`${uri}: open failed: ENOENT (No such file or directory)`);
    return file.bytes;
  }

  function assertWritable(uri: string): void {
    if (!uri.startsWith(roots.document) && !uri.startsWith(roots.cache)) {
      throw new Error(`${uri}: open failed: EACCES (Permission denied)`);
    }
  }

  async function write(uri: string, content: Uint8Array | string): Promise<void> {
    assertWritable(uri);
    if (disk.state.isFull) {
      // The file is created before the first block fails to be written.
      disk.put(uri, "");
      throw new Error(`${uri}: write failed: ENOSPC (No space left on device)`);
    }
    disk.put(uri, content);
    await disk.flush();
  }

  return {
    documentDirectory: roots.document,
    cacheDirectory: roots.cache,
    async getInfo(uri) {
      const file = findFile(uri);
      return file ? { byteSize: file.bytes.length, modifiedAtMs: file.modifiedAtMs } : null;
    },
    getMd5: async (uri) => platform.getMd5(readBytes(uri)),
    async listNames(directoryUri) {
      const names = disk
        .listUris(directoryUri)
        .map((uri) => uri.slice(directoryUri.length).replace(/\/.*/, ""));
      return [...new Set(names)];
    },
    readBytes: async (uri) => readBytes(uri),
    // Like Android, it keeps a byte order mark.
    readText: async (uri) => new TextDecoder("utf-8", { ignoreBOM: true }).decode(readBytes(uri)),
    write,
    copy: async (sourceUri, destinationUri) => write(destinationUri, readBytes(sourceUri)),
    copyAsset: async (assetModule, destinationUri) =>
      write(destinationUri, await work.track(platform.readAsset(assetModule))),
    async move(sourceUri, destinationUri) {
      assertWritable(sourceUri);
      assertWritable(destinationUri);
      const uris = sourceUri.endsWith("/") ? disk.listUris(sourceUri) : [sourceUri];
      if (uris.length === 0) throw new Error(`The directory ${sourceUri} does not exist`);
      const entries = uris.map((uri) => ({ uri, bytes: readBytes(uri) }));
      disk.remove(destinationUri);
      disk.remove(sourceUri);
      for (const { uri, bytes } of entries) {
        disk.put(destinationUri + uri.slice(sourceUri.length), bytes);
      }
      await disk.flush();
    },
    async remove(uri) {
      assertWritable(uri);
      disk.remove(uri);
    },
    // Not tracked as work: the clock must be able to reach the timeout of a stalled request.
    async download(url, destinationUri, signal) {
      if (!device.isOnline) throw new Error(`Unable to resolve host "${new URL(url).hostname}"`);
      const response = await fetch(url, { signal });
      if (!response.ok) throw new Error(`Unable to download ${url}: status ${response.status}`);
      // A connection that drops during the body leaves this incomplete file behind.
      await write(destinationUri, "");
      await write(destinationUri, new Uint8Array(await response.arrayBuffer()));
    },
  };
}
