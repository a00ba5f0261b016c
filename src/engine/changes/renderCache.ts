import { createId } from "../../domain/createId";
import type { EffectSet } from "../../domain/effects";
import type { Size } from "../../domain/fields";
import { MAX_RENDER_CACHE_BYTE_SIZE } from "../../domain/limits";
import { HOUR_MS, SECOND_MS } from "../../domain/time";
import type { Wallpaper } from "../../domain/wallpaper";
import { ImageDecodeError } from "../../render/errors";
import { renderWallpaper } from "../../render/renderWallpaper";
import { TimeoutError } from "../../services/clock";
import type { FileInfo } from "../../services/files";
import { logFailure } from "../../services/logger";
import { getAppDirectories } from "../../storage/paths";
import {
  deleteRenderEntry,
  findExcessRenderEntry,
  saveRenderEntry,
  touchRenderEntry,
} from "../../storage/renderCacheEntries";
import { awaitService, type EngineContext } from "../context";

const RENDER_TIMEOUT_MS = 30 * SECOND_MS;
/** A decode can fail for lack of memory, so a failed file is tried again after this time. */
const DECODE_RETRY_DELAY_MS = HOUR_MS;

export interface RenderedImage {
  uri: string;
  /** Changes with the source file, the screen size and the global effects. */
  renderKey: string;
}

interface RenderJob {
  renderKey: string;
  wallpaper: Wallpaper;
  screenSize: Size;
  effects: EffectSet | null;
}

async function evictExcessRenders({ services, storage }: EngineContext): Promise<void> {
  for (;;) {
    const entry = findExcessRenderEntry(storage.database, MAX_RENDER_CACHE_BYTE_SIZE);
    if (!entry) return;
    await services.files.remove(getAppDirectories(services.files).renderCache + entry.fileName);
    deleteRenderEntry(storage.database, entry.renderKey);
  }
}

async function loadOrRender(context: EngineContext, job: RenderJob): Promise<string> {
  const { files } = context.services;
  const { database } = context.storage;
  const directories = getAppDirectories(files);
  const knownFileName = touchRenderEntry(database, job.renderKey);
  const fileName = knownFileName ?? `${createId()}.jpg`;
  const uri = directories.renderCache + fileName;
  if (knownFileName && (await files.getInfo(uri))) return uri;

  const bytes = await renderWallpaper(context.services, job.wallpaper, job.screenSize, job.effects);
  // The row precedes the file and the file arrives by a move, so a crash leaves no partial file.
  saveRenderEntry(database, job.renderKey, fileName, bytes.length);
  await evictExcessRenders(context);
  const temporaryUri = directories.temporary + fileName;
  try {
    await files.write(temporaryUri, bytes);
    await files.move(temporaryUri, uri);
  } catch (cause) {
    await files.remove(temporaryUri);
    throw cause;
  }
  return uri;
}

function startRender(context: EngineContext, job: RenderJob): Promise<string> {
  const { activeRenders, decodeFailureTimesMs } = context.memory;
  const render = loadOrRender(context, job).then((uri) => {
    // A render that outlasts its timeout, as in a frozen process, still proves the file readable.
    decodeFailureTimesMs.delete(job.renderKey);
    return uri;
  });
  activeRenders.set(job.renderKey, render);
  return render;
}

/** Returns the screen-sized file of a still image, or null if the image cannot be decoded. */
export async function getRenderedImage(
  context: EngineContext,
  wallpaper: Wallpaper,
  fileInfo: FileInfo,
): Promise<RenderedImage | null> {
  const { clock, systemWallpaper } = context.services;
  const { activeRenders, decodeFailureTimesMs } = context.memory;
  const screenSize = await awaitService(context, "getScreenSize", systemWallpaper.getScreenSize());
  const { globalEffects, globalEffectsOn } = context.storage.settings.get();
  const effects = globalEffectsOn ? globalEffects : null;
  const renderKey = JSON.stringify([
    [wallpaper.uri, fileInfo.byteSize, fileInfo.modifiedAtMs],
    [screenSize.width, screenSize.height],
    effects,
  ]);

  const failedAtMs = decodeFailureTimesMs.get(renderKey);
  if (failedAtMs !== undefined && clock.now() - failedAtMs < DECODE_RETRY_DELAY_MS) return null;

  const render =
    activeRenders.get(renderKey) ??
    startRender(context, { renderKey, wallpaper, screenSize, effects });
  try {
    return { uri: await awaitService(context, "render", render, RENDER_TIMEOUT_MS), renderKey };
  } catch (cause) {
    const isUndecodable = cause instanceof ImageDecodeError;
    if (isUndecodable || cause instanceof TimeoutError) {
      decodeFailureTimesMs.set(renderKey, clock.now());
    }
    // A timeout fails this change, which bounds the check; its retry then skips the file.
    if (!isUndecodable) throw cause;
    logFailure(`Skipping the undecodable wallpaper ${wallpaper.id}`, cause);
    return null;
  } finally {
    activeRenders.delete(renderKey);
  }
}
