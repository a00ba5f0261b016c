import type { Size } from "../domain/fields";
import type { OriginalReference } from "../domain/wallpaper";
import type { Unsubscribe } from "./phone";

/** `uri` is a temporary copy in the cache directory. */
export interface PickedFile extends OriginalReference {
  uri: string;
}

export interface PickedVideo extends PickedFile, Size {
  durationMs: number;
}

/** A cancelled picker returns null or an empty array. */
export interface Pickers {
  pickPhotos(): Promise<PickedFile[]>;
  pickVideo(): Promise<PickedVideo | null>;
  pickDocument(): Promise<PickedFile | null>;
  /** Persists the grant. */
  pickDirectory(): Promise<{ treeUri: string; name: string } | null>;
  shareFile(uri: string, mimeType: string): Promise<void>;
}

export interface DirectoryEntry {
  uri: string;
  name: string;
  isDirectory: boolean;
  byteSize: number;
}

export interface Directories {
  hasAccess(treeUri: string): Promise<boolean>;
  /**
   * Lists the root of the tree, or its subdirectory `directoryUri`, in one provider query.
   * Rejects if the directory cannot be listed.
   */
  listChildren(treeUri: string, directoryUri: string | null): Promise<DirectoryEntry[]>;
  releaseAccess(treeUri: string): Promise<void>;
  /** While enabled, a media-store change delivers "mediaChanged", also with the app closed. */
  setMediaWatchEnabled(isEnabled: boolean): Promise<void>;
}

/** Needs the media permission; without it nothing is found or reported. */
export interface Gallery {
  /** Returns a readable URI of the photo or video, if it is still in the gallery. */
  findOriginal(original: OriginalReference): Promise<string | null>;
  onChange(listener: () => void): Unsubscribe;
}
