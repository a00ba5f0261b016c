import type { Wallpaper } from "../../domain/wallpaper";
import type { OwnWallpaperContent } from "../../services/wallpapers";
import { listNextWallpapers, type PickQuery } from "../../storage/picks";
import { getVideoClip } from "../../storage/videoClips";
import { awaitService, type EngineContext } from "../context";
import { getRenderedImage } from "./renderCache";

/** Bounds one check when a whole directory is gone; the retry continues after these items. */
export const MAX_SKIPPED_ITEM_COUNT = 1_000;

/** A wallpaper whose file or component has been verified, and which needs no further decode. */
export interface PreparedWallpaper {
  wallpaper: Wallpaper;
  content: OwnWallpaperContent | { kind: "live"; component: string };
  /** Equal keys look the same on screen. */
  contentKey: string;
}

/** Returns null for a missing, uninstalled or undecodable wallpaper. */
export async function prepareWallpaper(
  context: EngineContext,
  wallpaper: Wallpaper,
): Promise<PreparedWallpaper | null> {
  const { files, liveWallpapers } = context.services;
  const { uri, liveComponent: component } = wallpaper;
  if (component !== null) {
    const isInstalled = await awaitService(
      context,
      "isInstalled",
      liveWallpapers.isInstalled(component),
    );
    return isInstalled
      ? { wallpaper, content: { kind: "live", component }, contentKey: uri }
      : null;
  }

  const fileInfo = await awaitService(context, "files.getInfo", files.getInfo(uri));
  if (!fileInfo) return null;
  if (wallpaper.kind === "video") {
    const clip = getVideoClip(context.storage.database, wallpaper.id);
    if (!clip) return null;
    const { scale, muted } = clip;
    return { wallpaper, content: { kind: "video", uri, scale, muted }, contentKey: uri };
  }

  const image = await getRenderedImage(context, wallpaper, fileInfo);
  if (!image) return null;
  return { wallpaper, content: { kind: "static", uri: image.uri }, contentKey: image.renderKey };
}

export interface WallpaperPick {
  prepared: PreparedWallpaper | null;
  skippedIds: string[];
}

/** Finds the source's next usable item. It does not advance the source. */
export async function pickWallpaper(
  context: EngineContext,
  query: PickQuery,
): Promise<WallpaperPick> {
  const skippedIds: string[] = [];
  // The first item nearly always serves, so more rows are read only after a skip.
  for (const maxCount of [1, 10, MAX_SKIPPED_ITEM_COUNT]) {
    const candidates = listNextWallpapers(context.storage.database, query, maxCount);
    for (const wallpaper of candidates.slice(skippedIds.length)) {
      const prepared = await prepareWallpaper(context, wallpaper);
      if (prepared) return { prepared, skippedIds };
      skippedIds.push(wallpaper.id);
    }
    if (candidates.length < maxCount) break;
  }
  return { prepared: null, skippedIds };
}
