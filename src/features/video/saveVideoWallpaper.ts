import { createId } from "../../domain/createId";
import { UserError } from "../../domain/errors";
import { toIsoString } from "../../domain/time";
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
import { getPickedTitle } from "../media/fileNames";
import { withMediaJournal } from "../media/mediaJournal";
import { removePickedFiles } from "../media/removePickedFiles";
import type { ClipSettings } from "./clipSettings";

const THUMBNAIL_MAX_HEIGHT = 1280;

export interface NewVideoWallpaper {
  video: PickedVideo;
  settings: ClipSettings;
  categoryId: string;
}

type ClipFiles = Pick<Wallpaper, "uri" | "thumbUri">;

/** Writes the cut and its thumbnail. Call it inside `withMediaJournal`, which cleans up. */
export async function writeClipFiles(
  { videoEditor }: Pick<Services, "videoEditor">,
  sourceUri: string,
  { startMs, endMs, muted }: ClipSettings,
  { uri, thumbUri }: ClipFiles,
  onProgress: (fraction: number) => void,
  signal: AbortSignal,
): Promise<void> {
  await videoEditor.saveFrame(sourceUri, startMs, THUMBNAIL_MAX_HEIGHT, thumbUri);
  await videoEditor.trim({ sourceUri, outputUri: uri, startMs, endMs, muted }, onProgress, signal);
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
    title: getPickedTitle(video.name, strings.video.defaultTitle),
    uri: `${media}${id}.mp4`,
    thumbUri: `${media}${id}.jpg`,
    width: video.width,
    height: video.height,
    original: { assetId: video.assetId, name: video.name, byteSize: video.byteSize },
    createdAt: toIsoString(clock.now()),
  });
}

/** Cuts the video and adds it to the library. Returns null if `signal` aborts the cut. */
export async function saveVideoWallpaper(
  runtime: Runtime,
  newWallpaper: NewVideoWallpaper,
  onProgress: (fraction: number) => void,
  signal: AbortSignal,
): Promise<Wallpaper | null> {
  const {
    services,
    storage: { database },
  } = runtime;
  const { video, settings } = newWallpaper;
  assertLibraryHasRoom(database);
  const wallpaper = createVideoWallpaper(services, newWallpaper);
  const clip = videoClipSchema.parse({
    ...settings,
    wallpaperId: wallpaper.id,
    sourceUri: video.uri,
  });

  try {
    await withMediaJournal(runtime, [`${wallpaper.id}.mp4`, `${wallpaper.id}.jpg`], async () => {
      await writeClipFiles(services, video.uri, settings, wallpaper, onProgress, signal);
      database.transact([], () => {
        insertWallpapers(database, [wallpaper]);
        insertVideoClip(database, clip);
      });
    });
  } catch (cause) {
    if (signal.aborted) return null;
    const message = isStorageFullError(cause)
      ? strings.video.storageFull
      : strings.video.trimFailed;
    throw new UserError(message, { cause });
  }
  await removePickedFiles(services.files, [video]);
  return wallpaper;
}
