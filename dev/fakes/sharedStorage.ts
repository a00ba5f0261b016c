import type { Directories, DirectoryEntry, Gallery } from "../../src/services/media";
import type { FakeContext } from "./context";
import type { FakeDisk } from "./disk";
import { createListeners } from "./listeners";
import type { FakePermissions } from "./permissions";

/** The user's own files. A path is relative to the storage root, such as "DCIM/Camera/a.jpg". */
export interface FakeSharedStorage {
  directories: Directories;
  gallery: Gallery;
  state: {
    grantedTreeUris: string[];
    /** `listChildren` rejects for these directories. */
    unlistableUris: string[];
    isMediaWatchEnabled: boolean;
    listCount: number;
  };
  getFileUri(path: string): string;
  getDirectoryUri(path: string): string;
  /** Stores a file without notifying the app, and returns its URI. */
  addFile(path: string, content: Uint8Array | string, modifiedAtMs?: number): string;
  removeFile(path: string): void;
  /** Stores a file and reports the media-store change. */
  takePhoto(path: string, bytes: Uint8Array): Promise<void>;
  reportMediaChange(): Promise<void>;
  /** Persists a grant as the directory picker does, and returns the tree URI. */
  grantAccess(directoryPath: string): string;
  revokeAccess(treeUri: string): void;
  canRead: (uri: string) => boolean;
}

export function getFileName(uri: string): string {
  return decodeURIComponent(uri.replace(/\/$/, "").replace(/.*\//, ""));
}

/** The inverse of `getFileUri` and `getDirectoryUri`. */
export function getSharedPath(disk: FakeDisk, uri: string): string {
  return decodeURIComponent(uri.slice(disk.roots.shared.length).replace(/\/$/, ""));
}

export function createFakeSharedStorage(
  context: FakeContext,
  disk: FakeDisk,
  permissions: FakePermissions,
): FakeSharedStorage {
  const state: FakeSharedStorage["state"] = {
    grantedTreeUris: [],
    unlistableUris: [],
    isMediaWatchEnabled: false,
    listCount: 0,
  };
  const changeListeners = createListeners();

  const getFileUri = (path: string): string =>
    disk.roots.shared + path.split("/").map(encodeURIComponent).join("/");
  const getDirectoryUri = (path: string): string => `${getFileUri(path)}/`;
  const hasAccess = (treeUri: string): boolean => state.grantedTreeUris.includes(treeUri);

  function revokeAccess(treeUri: string): void {
    state.grantedTreeUris = state.grantedTreeUris.filter((uri) => uri !== treeUri);
  }

  function addFile(path: string, content: Uint8Array | string, modifiedAtMs?: number): string {
    disk.put(getFileUri(path), content, modifiedAtMs);
    return getFileUri(path);
  }

  function reportMediaChange(): Promise<void> {
    if (permissions.isGranted("media")) changeListeners.emit();
    if (state.isMediaWatchEnabled) context.sendEvent({ type: "mediaChanged" });
    return context.settle();
  }

  function listChildren(directoryUri: string): DirectoryEntry[] {
    const childUris = disk.listUris(directoryUri).map((uri) => {
      const separatorIndex = uri.indexOf("/", directoryUri.length);
      return separatorIndex < 0 ? uri : uri.slice(0, separatorIndex + 1);
    });
    return [...new Set(childUris)].map((uri) => ({
      uri,
      name: getFileName(uri),
      isDirectory: uri.endsWith("/"),
      byteSize: disk.get(uri)?.bytes.length ?? 0,
    }));
  }

  return {
    directories: {
      hasAccess: async (treeUri) => hasAccess(treeUri),
      async listChildren(treeUri, directoryUri) {
        state.listCount += 1;
        const uri = directoryUri ?? treeUri;
        if (!hasAccess(treeUri)) throw new Error(`SecurityException: Permission Denial: ${uri}`);
        if (state.unlistableUris.includes(uri)) throw new Error(`Failed to query ${uri}`);
        return listChildren(uri);
      },
      releaseAccess: async (treeUri) => revokeAccess(treeUri),
      async setMediaWatchEnabled(isEnabled) {
        state.isMediaWatchEnabled = isEnabled;
      },
    },
    gallery: {
      async findOriginal({ name, byteSize }) {
        if (!permissions.isGranted("media")) return null;
        const isOriginal = (uri: string): boolean =>
          getFileName(uri) === name && disk.get(uri)?.bytes.length === byteSize;
        return disk.listUris(disk.roots.shared).find(isOriginal) ?? null;
      },
      onChange: changeListeners.add,
    },
    state,
    getFileUri,
    getDirectoryUri,
    addFile,
    removeFile: (path) => disk.remove(getFileUri(path)),
    takePhoto(path, bytes) {
      addFile(path, bytes);
      return reportMediaChange();
    },
    reportMediaChange,
    grantAccess(directoryPath) {
      const treeUri = getDirectoryUri(directoryPath);
      if (!hasAccess(treeUri)) state.grantedTreeUris.push(treeUri);
      return treeUri;
    },
    revokeAccess,
    canRead: (uri) =>
      permissions.isGranted("media") ||
      state.grantedTreeUris.some((treeUri) => uri.startsWith(treeUri)),
  };
}
