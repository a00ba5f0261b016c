import { SECOND_MS } from "../../domain/time";
import type { Wallpaper } from "../../domain/wallpaper";
import { withTimeout } from "../../services/clock";
import { logFailure } from "../../services/logger";
import type { InstalledLiveWallpaper } from "../../services/wallpapers";
import {
  listDirectoryIdsWithMissingPhotos,
  listMissingStandaloneWallpapers,
} from "../../storage/missingWallpapers";
import { getAppDirectories } from "../../storage/paths";
import { linkWallpaperFiles } from "../../storage/photoFiles";
import { getVideoClip } from "../../storage/videoClips";
import { listDirectories } from "../../storage/watchedDirectories";
import { AccessLostError } from "../directories/listTree";
import { scanDirectory } from "../directories/scanDirectory";
import { getCopyName } from "../media/fileNames";
import type { TaskOptions } from "../media/importResult";
import { inspectImages } from "../media/inspectImages";
import { type MediaContext, runExclusively } from "../media/mediaContext";
import { withMediaJournal } from "../media/mediaJournal";
import { writeClipFiles } from "../video/saveVideoWallpaper";
import { redrawCopies, redrawCopy } from "./redrawCopies";

const LOOKUP_TIMEOUT_MS = 10 * SECOND_MS;

function getMediaUri({ services }: MediaContext, fileName: string): string {
  return getAppDirectories(services.files).media + fileName;
}

async function findOriginal(
  { services: { clock, gallery } }: MediaContext,
  { original }: Wallpaper,
): Promise<string | null> {
  return (
    original &&
    withTimeout(clock, "findOriginal", LOOKUP_TIMEOUT_MS, gallery.findOriginal(original))
  );
}

async function relinkPhoto(context: MediaContext, photo: Wallpaper): Promise<void> {
  // An edited copy that has a parent is redrawn from it afterwards.
  if (photo.parentId !== null) return;
  const sourceUri = await findOriginal(context, photo);
  if (sourceUri === null) return;
  const source = { uri: sourceUri, byteSize: photo.original?.byteSize ?? 0 };
  const [inspection] = await inspectImages(context.services, [source]);
  if (!inspection?.header) return;

  const { width, height } = inspection.header;
  if (photo.origin === "edited") {
    await redrawCopy(context, photo, { uri: sourceUri, width, height });
    return;
  }
  const fileName = getCopyName(photo.id, inspection.header);
  const uri = getMediaUri(context, fileName);
  await withMediaJournal(context, [fileName], async () => {
    await context.services.files.copy(sourceUri, uri);
    linkWallpaperFiles(context.storage.database, [{ ...photo, uri, thumbUri: uri, width, height }]);
  });
}

async function relinkVideo(
  context: MediaContext,
  video: Wallpaper,
  signal: AbortSignal,
): Promise<void> {
  const clip = getVideoClip(context.storage.database, video.id);
  const sourceUri = await findOriginal(context, video);
  if (!clip || sourceUri === null) return;

  const [clipName, frameName] = [`${video.id}.mp4`, `${video.id}.jpg`];
  const uris = { uri: getMediaUri(context, clipName), thumbUri: getMediaUri(context, frameName) };
  await withMediaJournal(context, [clipName, frameName], async () => {
    await writeClipFiles(context.services, sourceUri, clip, uris, () => undefined, signal);
    linkWallpaperFiles(context.storage.database, [{ ...video, ...uris }]);
  });
}

async function relinkLiveWallpaper(
  context: MediaContext,
  wallpaper: Wallpaper,
  installedWallpapers: readonly InstalledLiveWallpaper[],
): Promise<void> {
  const installed = installedWallpapers.find(
    ({ component }) => component === wallpaper.liveComponent,
  );
  if (!installed) return;

  const fileName = `${wallpaper.id}.png`;
  const thumbUri = installed.thumbnailUri === null ? "" : getMediaUri(context, fileName);
  await withMediaJournal(context, [fileName], async () => {
    if (installed.thumbnailUri) await context.services.files.copy(installed.thumbnailUri, thumbUri);
    linkWallpaperFiles(context.storage.database, [{ ...wallpaper, thumbUri }]);
  });
}

/** The app's copies outlive a database that was set aside, and their names start with the ID. */
async function relinkOwnCopies(context: MediaContext, wallpapers: Wallpaper[]): Promise<void> {
  const fileNames = await context.services.files.listNames(getMediaUri(context, ""));
  const getUrisById = (names: string[]): Map<string, string> =>
    new Map(names.map((name) => [name.replace(/\..*/, ""), getMediaUri(context, name)]));
  const clipUris = getUrisById(fileNames.filter((name) => name.endsWith(".mp4")));
  const imageUris = getUrisById(fileNames.filter((name) => !name.endsWith(".mp4")));

  const links = wallpapers.flatMap((wallpaper) => {
    const thumbUri = imageUris.get(wallpaper.id);
    const uri = wallpaper.kind === "video" ? clipUris.get(wallpaper.id) : thumbUri;
    return wallpaper.kind !== "live" && uri && thumbUri ? { ...wallpaper, uri, thumbUri } : [];
  });
  linkWallpaperFiles(context.storage.database, links);
}

async function relinkStandaloneWallpapers(
  context: MediaContext,
  { onProgress, signal = new AbortController().signal }: TaskOptions,
): Promise<void> {
  const { clock, liveWallpapers } = context.services;
  const missingWallpapers = listMissingStandaloneWallpapers(context.storage.database);
  if (missingWallpapers.length === 0) return;
  await relinkOwnCopies(context, missingWallpapers);

  const wallpapers = listMissingStandaloneWallpapers(context.storage.database);
  let installedWallpapers: Promise<InstalledLiveWallpaper[]> | undefined;
  for (const [index, wallpaper] of wallpapers.entries()) {
    onProgress?.({ completedCount: index, totalCount: wallpapers.length });
    if (signal.aborted) return;
    try {
      if (wallpaper.kind === "static") await relinkPhoto(context, wallpaper);
      else if (wallpaper.kind === "video") await relinkVideo(context, wallpaper, signal);
      else {
        installedWallpapers ??= withTimeout(
          clock,
          "listInstalled",
          LOOKUP_TIMEOUT_MS,
          liveWallpapers.listInstalled(),
        );
        await relinkLiveWallpaper(context, wallpaper, await installedWallpapers);
      }
    } catch (cause) {
      logFailure(`Cannot relink wallpaper ${wallpaper.id}`, cause);
    }
  }
}

async function relinkDirectories(context: MediaContext, options: TaskOptions): Promise<void> {
  const { database } = context.storage;
  const incompleteIds = new Set(listDirectoryIdsWithMissingPhotos(database));
  for (const directory of listDirectories(database)) {
    if (!directory.accessLost && !incompleteIds.has(directory.id)) continue;
    await scanDirectory(context, directory, { ...options, isRelinkOnly: true }).catch(
      (cause: unknown) => {
        if (cause instanceof AccessLostError) return;
        logFailure(`Cannot relink directory ${directory.id}`, cause);
      },
    );
  }
}

/** Gives each missing wallpaper its file, where one can be found. Safe to interrupt and repeat. */
export function relinkWallpapers(context: MediaContext, options: TaskOptions = {}): Promise<void> {
  return runExclusively(context, async () => {
    await relinkStandaloneWallpapers(context, options);
    await relinkDirectories(context, options);
    await redrawCopies(context);
  });
}

/** Continues an interrupted restore, and finds what has been installed or permitted since. */
export function resumeRelinking(context: MediaContext): void {
  relinkWallpapers(context).catch((cause: unknown) => logFailure("Cannot relink", cause));
}
