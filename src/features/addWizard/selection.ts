import type { PickedFile, PickedVideo } from "../../services/media";
import type { InstalledLiveWallpaper } from "../../services/wallpapers";
import { replaceMissingVideo } from "../../storage/missingWallpapers";
import type { Runtime } from "../../store/runtime";
import { importDirectory, releaseUnusedGrant } from "../directories/directoryOperations";
import { type DirectoryPreview, pickDirectory } from "../directories/pickDirectory";
import { saveLiveWallpaper } from "../live/saveLiveWallpaper";
import { createImportResult, type ImportResult, type TaskOptions } from "../media/importResult";
import { removePickedFiles } from "../media/removePickedFiles";
import { rethrowWriteError } from "../media/storageErrors";
import { type ClipSettings, createDefaultClipSettings } from "../video/clipSettings";
import { pickVideo } from "../video/pickVideo";
import { saveVideoWallpaper } from "../video/saveVideoWallpaper";
import { importPhotos } from "./importPhotos";

export const WALLPAPER_TYPES = ["photos", "directory", "live", "video"] as const;
export type WallpaperType = (typeof WALLPAPER_TYPES)[number];

/** What the user has picked and not yet saved. */
export type Selection =
  | { type: "photos"; files: PickedFile[] }
  | { type: "directory"; directory: DirectoryPreview }
  | { type: "live"; installed: InstalledLiveWallpaper | null }
  | { type: "video"; video: PickedVideo; settings: ClipSettings };

export interface Destination {
  categoryId: string;
  /** Applies to a directory only. */
  monitored: boolean;
}

/** Opens the system picker of `type`. Returns null if it is cancelled. */
export async function pickSelection(
  runtime: Runtime,
  type: WallpaperType,
): Promise<Selection | null> {
  switch (type) {
    case "photos": {
      const files = await runtime.services.pickers.pickPhotos();
      return files.length > 0 ? { type, files } : null;
    }
    case "directory": {
      const directory = await pickDirectory(runtime);
      return directory && { type, directory };
    }
    case "live":
      return { type, installed: null };
    case "video": {
      const video = await pickVideo(runtime);
      return video && { type, video, settings: createDefaultClipSettings(video.durationMs) };
    }
  }
}

/** Releases the picker's copies, or its grant. */
export async function discardSelection(runtime: Runtime, selection: Selection): Promise<void> {
  const { files } = runtime.services;
  if (selection.type === "photos") await removePickedFiles(files, selection.files);
  if (selection.type === "video") await removePickedFiles(files, [selection.video]);
  if (selection.type === "directory") {
    await releaseUnusedGrant(runtime, selection.directory.treeUri);
  }
}

async function saveByType(
  runtime: Runtime,
  selection: Selection,
  { categoryId, monitored }: Destination,
  options: Required<TaskOptions>,
): Promise<ImportResult> {
  switch (selection.type) {
    case "photos":
      return importPhotos(runtime, selection.files, categoryId, options);
    case "directory":
      return importDirectory(runtime, { ...selection.directory, categoryId, monitored }, options);
    case "live": {
      if (!selection.installed) throw new Error("selection.installed is null");
      const { id } = await saveLiveWallpaper(runtime, selection.installed, categoryId);
      return { ...createImportResult(), addedIds: [id] };
    }
    case "video": {
      const wallpaper = await saveVideoWallpaper(
        runtime,
        { ...selection, categoryId },
        (fraction) =>
          options.onProgress({ completedCount: Math.round(fraction * 100), totalCount: 100 }),
        options.signal,
      );
      if (!wallpaper) return { ...createImportResult(), isCancelled: true };
      replaceMissingVideo(runtime.storage.database, wallpaper);
      return { ...createImportResult(), addedIds: [wallpaper.id] };
    }
  }
}

export function saveSelection(
  runtime: Runtime,
  selection: Selection,
  destination: Destination,
  options: Required<TaskOptions>,
): Promise<ImportResult> {
  return saveByType(runtime, selection, destination, options).catch(rethrowWriteError);
}

/** The URIs of the first few pictures. */
export function getSelectionThumbnails(selection: Selection): string[] {
  if (selection.type === "photos") return selection.files.slice(0, 3).map(({ uri }) => uri);
  if (selection.type === "directory") return selection.directory.thumbnails;
  const thumbnailUri = selection.type === "live" ? selection.installed?.thumbnailUri : null;
  return thumbnailUri ? [thumbnailUri] : [];
}
