import { createId } from "../../domain/createId";
import { UserError } from "../../domain/errors";
import { createWallpaper, videoClipSchema, type Wallpaper } from "../../domain/wallpaper";
import { strings } from "../../i18n";
import { isStorageFullError } from "../../services/files";
import type { PickedVideo } from "../../services/media";
import type { Services } from "../../services/services";
import { getAppDirectories } from "../../storage/paths";
import { insertVideoClip } from "../../storage/videoClips";
import { insertWallpapers } from "../../storage/wallpapers";
import type { Runtime } from "../../store/runtime";
import { assertLibraryHasRoom } from "../library/libraryLimit";
import type { ClipSettings } from "./clipSettings";

const THUMBNAIL_MAX_HEIGHT = 1280;

export interface NewVideoWallpaper {
  video: PickedVideo;
  settings: ClipSettings;
  categoryId: string;
}

type ClipFiles = Pick<Wallpaper, "uri" | "thumbUri">;

/** Writes the cut and its thumbnail. On failure or abort it rejects and leaves neither file. */
export async function writeClipFiles(
  { files, videoEditor }: Pick<Services, "files" | "videoEditor">,
  sourceUri: string,
  { startMs, endMs, muted }: ClipSettings,
  { uri, thumbUri }: ClipFiles,
  onProgress: (fraction: number) => void,
  signal: AbortSignal,
): Promise<void> {
  // If the process dies meanwhile, its next start empties this directory.
  const workDirectory = `${getAppDirectories(files).temporary}${createId()}/`;
  const outputUri = `${workDirectory}clip.mp4`;
  const frameUri = `${workDirectory}frame.jpg`;
  try {
    await videoEditor.saveFrame(sourceUri, startMs, THUMBNAIL_MAX_HEIGHT, frameUri);
    await videoEditor.trim({ sourceUri, outputUri, startMs, endMs, muted }, onProgress, signal);
    await files.move(frameUri, thumbUri);
    await files.move(outputUri, uri);
  } catch (cause) {
    await files.remove(thumbUri);
    throw cause;
  } finally {
    await files.remove(workDirectory);
  }
}

function createVideoWallpaper(
  { clock, files }: Services,
  { video, categoryId }: NewVideoWallpaper,
): Wallpaper {
  const id = createId();
  const { media } = getAppDirectories(files);
  return createWallpaper({
    id,
    kind: "video",
    origin: "user",
    categoryId,
    title: video.name.replace(/\.[^.]*$/, "") || strings.video.defaultTitle,
    uri: `${media}${id}.mp4`,
    thumbUri: `${media}${id}.jpg`,
    width: video.width,
    height: video.height,
    original: { assetId: video.assetId, name: video.name, byteSize: video.byteSize },
    createdAt: new Date(clock.now()).toISOString(),
  });
}

/** Cuts the video and adds it to the library. Returns null if `signal` aborts the cut. */
export async function saveVideoWallpaper(
  { services, storage: { database } }: Runtime,
  newWallpaper: NewVideoWallpaper,
  onProgress: (fraction: number) => void,
  signal: AbortSignal,
): Promise<Wallpaper | null> {
  const { video, settings } = newWallpaper;
  assertLibraryHasRoom(database);
  const wallpaper = createVideoWallpaper(services, newWallpaper);
  const clip = videoClipSchema.parse({
    ...settings,
    wallpaperId: wallpaper.id,
    sourceUri: video.uri,
  });

  try {
    await writeClipFiles(services, video.uri, settings, wallpaper, onProgress, signal);
    database.transact([], () => {
      insertWallpapers(database, [wallpaper]);
      insertVideoClip(database, clip);
    });
  } catch (cause) {
    await Promise.all([wallpaper.uri, wallpaper.thumbUri].map((uri) => services.files.remove(uri)));
    if (signal.aborted) return null;
    const message = isStorageFullError(cause)
      ? strings.video.storageFull
      : strings.video.trimFailed;
    throw new UserError(message, { cause });
  }
  // The picker's copy of the whole video; the user's original stays in the gallery.
  await services.files.remove(video.uri);
  return wallpaper;
}
