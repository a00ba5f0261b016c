import type { Size, Target } from "../domain/fields";
import type { VideoScale } from "../domain/wallpaper";

export interface SystemWallpaper {
  /** The largest physical display mode, in its natural orientation. */
  getScreenSize(): Promise<Size>;
  /** False if the device or its administrator forbids wallpaper changes. */
  isSetAllowed(): Promise<boolean>;
  /** Writes a JPEG or PNG file in one call. Returns the new wallpaper ID, or 0 on failure. */
  setImage(uri: string, target: Target): Promise<number>;
  /** The system's current IDs. `lock` is negative while the lock screen mirrors the home screen. */
  getIds(): Promise<{ home: number; lock: number }>;
}

export interface InstalledLiveWallpaper {
  /** The flattened component name, `package/class`. */
  component: string;
  name: string;
  /** A file in the cache directory. */
  thumbnailUri: string | null;
}

export type OwnWallpaperContent =
  | { kind: "static"; uri: string }
  | { kind: "video"; uri: string; scale: VideoScale; muted: boolean };

export interface NotificationText {
  channelName: string;
  title: string;
  body: string;
}

export interface LiveWallpapers {
  /** The component name of Wallvane's own WallpaperService. */
  readonly ownComponent: string;
  /** Excludes `ownComponent`. */
  listInstalled(): Promise<InstalledLiveWallpaper[]>;
  isInstalled(component: string): Promise<boolean>;
  /** Returns null while the home screen shows a still image. */
  getAppliedComponent(): Promise<string | null>;
  /** Stores what our service draws, and updates its running engines. A still image is copied. */
  setOwnContent(content: OwnWallpaperContent): Promise<void>;
  /**
   * Opens the system picker and returns without waiting for it; false if it could not be opened.
   * With `confirmTimeoutMs`, the accessibility service confirms the picker within that time and
   * then delivers a "pickerClosed" event.
   */
  openPicker(component: string, confirmTimeoutMs: number | null): Promise<boolean>;
  /** Posts a notification whose tap opens the picker. */
  showPickerNotification(component: string, text: NotificationText): Promise<void>;
  cancelPickerNotification(): Promise<void>;
}
