import { Asset } from "expo-asset";
import { Directory, File, Paths } from "expo-file-system";

import { nativeDocuments } from "../../modules/documents";
import type { FileSystem } from "../services/files";

function openEntry(uri: string): Directory | File {
  return uri.endsWith("/") ? new Directory(uri) : new File(uri);
}

export function createParentDirectory(uri: string): void {
  openEntry(uri).parentDirectory.create({ intermediates: true, idempotent: true });
}

async function remove(uri: string): Promise<void> {
  const entry = openEntry(uri);
  if (entry.exists) entry.delete();
}

async function copy(sourceUri: string, destinationUri: string): Promise<void> {
  createParentDirectory(destinationUri);
  await new File(sourceUri).copy(new File(destinationUri), { overwrite: true });
}

async function move(sourceUri: string, destinationUri: string): Promise<void> {
  const source = openEntry(sourceUri);
  if (!source.exists) throw new Error(`sourceUri ${sourceUri} does not exist`);
  createParentDirectory(destinationUri);
  // A directory would be moved into an existing destination instead of replacing it.
  await remove(destinationUri);
  await source.move(openEntry(destinationUri));
}

export const files: FileSystem = {
  documentDirectory: Paths.document.uri,
  cacheDirectory: Paths.cache.uri,
  copy,
  move,
  remove,
  getInfo: (uri) => nativeDocuments.getFileInfo(uri),
  readBytes: async (uri) => new File(uri).bytes(),
  readText: async (uri) => new File(uri).text(),

  async getMd5(uri) {
    const { md5 } = new File(uri);
    if (md5 === null) throw new Error(`Cannot read ${uri}`);
    return md5;
  },

  async listNames(directoryUri) {
    const directory = new Directory(directoryUri);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  async write(uri, content) {
    createParentDirectory(uri);
    const file = new File(uri);
    file.write(content);
    // The library writes bytes in one system call, which ends early on a full disk without an error.
    if (typeof content !== "string" && file.size < content.length) {
      throw new Error(`ENOSPC: wrote ${file.size} of ${content.length} bytes to ${uri}`);
    }
  },

  async copyAsset(assetModule, destinationUri) {
    // In a release build, `fromModule` marks an image as downloaded although its `localUri` is
    // only a resource name. A new Asset is extracted to a real file.
    const { name, type, hash, uri } = Asset.fromModule(assetModule);
    const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
    if (localUri === null) throw new Error(`Asset ${name} has no local file`);
    await move(localUri, destinationUri);
  },

  async download(url, destinationUri, signal) {
    createParentDirectory(destinationUri);
    await File.downloadFileAsync(url, new File(destinationUri), { idempotent: true, signal });
  },
};
