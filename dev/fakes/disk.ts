import type { FakeContext } from "./context";

export interface StoredFile {
  bytes: Uint8Array;
  modifiedAtMs: number;
}

/** Directory URIs, each ending with a slash. */
export interface DiskRoots {
  document: string;
  cache: string;
  /** The user's own files, which the app may only read. */
  shared: string;
  /** The system's copies of the wallpapers. */
  system: string;
}

export interface DiskOptions {
  roots?: DiskRoots;
  initialFiles?: Iterable<[string, StoredFile]>;
  /** Receives each write, and each removal as null. */
  mirrorFile?: (uri: string, file: StoredFile | null) => Promise<void>;
}

/** The phone's storage, as the user and the system see it: no access check applies. */
export interface FakeDisk {
  roots: DiskRoots;
  state: { isFull: boolean };
  get(uri: string): StoredFile | undefined;
  put(uri: string, content: Uint8Array | string, modifiedAtMs?: number): void;
  /** Removes a file, or a directory tree if `uri` ends with a slash. */
  remove(uri: string): void;
  /** Returns the files at any depth below `directoryUri`. */
  listUris(directoryUri: string): string[];
  clearCache(): void;
  /** Resolves once `mirrorFile` has handled every change so far. */
  flush(): Promise<void>;
}

const ANDROID_ROOTS: DiskRoots = {
  document: "file:///data/user/0/app.wallvane/files/",
  cache: "file:///data/user/0/app.wallvane/cache/",
  shared: "content://com.android.externalstorage.documents/",
  system: "file:///data/system/users/0/",
};

export function createFakeDisk(
  { scheduler, work }: FakeContext,
  { roots = ANDROID_ROOTS, initialFiles, mirrorFile }: DiskOptions = {},
): FakeDisk {
  const files = new Map(initialFiles);
  /** The writes to one URI are mirrored in order. */
  const lastMirrorWrites = new Map<string, Promise<void>>();

  function setFile(uri: string, file: StoredFile | null): void {
    if (file) files.set(uri, file);
    else files.delete(uri);
    if (!mirrorFile) return;
    const write: Promise<void> = Promise.resolve(lastMirrorWrites.get(uri))
      .then(() => mirrorFile(uri, file))
      .catch(console.error)
      .finally(() => {
        if (lastMirrorWrites.get(uri) === write) lastMirrorWrites.delete(uri);
      });
    lastMirrorWrites.set(uri, work.track(write));
  }

  function listUris(directoryUri: string): string[] {
    return [...files.keys()].filter((uri) => uri.startsWith(directoryUri));
  }

  function remove(uri: string): void {
    (uri.endsWith("/") ? listUris(uri) : [uri]).forEach((fileUri) => setFile(fileUri, null));
  }

  return {
    roots,
    state: { isFull: false },
    get: (uri) => files.get(uri),
    put(uri, content, modifiedAtMs = scheduler.getTime()) {
      const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content;
      setFile(uri, { bytes, modifiedAtMs });
    },
    remove,
    listUris,
    clearCache: () => remove(roots.cache),
    async flush() {
      await Promise.all(lastMirrorWrites.values());
    },
  };
}
