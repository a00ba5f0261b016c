import { getErrorMessage } from "../domain/errors";

export interface FileInfo {
  byteSize: number;
  modifiedAtMs: number;
}

/** Reads accept `file:` and `content:` URIs. Writes create missing parent directories. */
export interface FileSystem {
  /** Directory URIs end with a slash. */
  readonly documentDirectory: string;
  /** The system may clear this directory at any time. */
  readonly cacheDirectory: string;
  /** Returns null if the file does not exist or cannot be accessed. */
  getInfo(uri: string): Promise<FileInfo | null>;
  getMd5(uri: string): Promise<string>;
  /** Returns the names of the direct children; none if the directory does not exist. */
  listNames(directoryUri: string): Promise<string[]>;
  readBytes(uri: string): Promise<Uint8Array>;
  readText(uri: string): Promise<string>;
  write(uri: string, content: Uint8Array | string): Promise<void>;
  copy(sourceUri: string, destinationUri: string): Promise<void>;
  /** Copies an asset of the app bundle, given as the result of `require`. */
  copyAsset(assetModule: number, destinationUri: string): Promise<void>;
  /** Moves a file, or a directory if both URIs end with a slash. Replaces the destination. */
  move(sourceUri: string, destinationUri: string): Promise<void>;
  /** Removes a file, or a directory tree if `uri` ends with a slash. A missing one is no error. */
  remove(uri: string): Promise<void>;
  /** Rejects on a network error, a status other than 2xx, or an abort. */
  download(url: string, destinationUri: string, signal: AbortSignal): Promise<void>;
}

/** Recognizes the errors of the kernel and of SQLite for a full disk. */
export function isStorageFullError(cause: unknown): boolean {
  return /ENOSPC|No space left|disk is full/i.test(getErrorMessage(cause));
}
