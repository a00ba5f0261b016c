import type { Wallpaper } from "../../domain/wallpaper";
import { findBundledWallpaper } from "../../storage/bundledWallpapers";
import { getWallpaper } from "../../storage/wallpapers";
import type { EngineContext } from "../context";
import { changeToWallpaper } from "./changeWallpaper";
import { getAppliedComponent } from "./pendingChange";
import { prepareWallpaper } from "./pickWallpaper";

/** The latest usable wallpaper that needs no system picker, else a bundled one. */
async function findReplacement(context: EngineContext): Promise<Wallpaper | null> {
  const { database } = context.storage;
  for (const { wallpaperId } of [...context.state.history].reverse()) {
    const wallpaper = getWallpaper(database, wallpaperId);
    if (!wallpaper || wallpaper.hidden || wallpaper.kind === "live") continue;
    if (await prepareWallpaper(context, wallpaper)) return wallpaper;
  }
  return findBundledWallpaper(database);
}

/** Our service plays a video from the library's file, so its deletion would leave a black screen. */
export async function replaceDeletedVideo(context: EngineContext): Promise<void> {
  const { state, storage, services } = context;
  const videoId = state.ownVideoId;
  if (videoId === null || getWallpaper(storage.database, videoId)) return;
  const isPlaying = (await getAppliedComponent(context)) === services.liveWallpapers.ownComponent;
  state.ownVideoId = null;
  const replacement = isPlaying ? await findReplacement(context) : null;
  if (!replacement) return;
  const target = state.shown.lock?.wallpaperId === videoId ? "both" : "home";
  await changeToWallpaper(context, replacement, target);
}
