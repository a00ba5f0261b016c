import type { ChangeRequest } from "../../domain/engineState";
import type { Target } from "../../domain/fields";
import { SECOND_MS } from "../../domain/time";
import type { OwnWallpaperContent } from "../../services/wallpapers";
import { saveLastAttemptTime } from "../../storage/engineState";
import { hasThemeWallpaperKind } from "../../storage/picks";
import { getCachedActiveTheme } from "../activeTheme";
import { awaitService, type EngineContext } from "../context";
import type { ChangeResult } from "../types";
import { chooseRoute } from "./chooseRoute";
import {
  cancelPendingChange,
  getAppliedComponent,
  openPicker,
  startAutomaticPickerChange,
} from "./pendingChange";
import type { PreparedWallpaper } from "./pickWallpaper";
import { ChangeError, getSystemIds, getTargetScreens, recordSuccess } from "./recordChange";

const WRITE_TIMEOUT_MS = 30 * SECOND_MS;

function hasVideoInActiveTheme(context: EngineContext): boolean {
  const theme = getCachedActiveTheme(context);
  return theme !== null && hasThemeWallpaperKind(context.storage.database, theme.id, "video");
}

async function isAlreadyShown(
  context: EngineContext,
  contentKey: string,
  target: Target,
): Promise<boolean> {
  const { shown } = context.state;
  const screens = getTargetScreens(target);
  if (screens.some((screen) => shown[screen]?.contentKey !== contentKey)) return false;
  const systemIds = await getSystemIds(context);
  return screens.every((screen) => shown[screen]?.systemId === systemIds[screen]);
}

async function writeSystemStill(
  context: EngineContext,
  uri: string,
  target: Target,
): Promise<void> {
  const write = context.services.systemWallpaper.setImage(uri, target);
  if ((await awaitService(context, "setImage", write, WRITE_TIMEOUT_MS)) === 0) {
    throw new ChangeError("writeFailed", "setImage returned wallpaper ID 0");
  }
}

async function writeOwnContent(
  context: EngineContext,
  wallpaperId: string,
  content: OwnWallpaperContent,
): Promise<void> {
  const write = context.services.liveWallpapers.setOwnContent(content);
  await awaitService(context, "setOwnContent", write, WRITE_TIMEOUT_MS);
  context.state.ownVideoId = content.kind === "video" ? wallpaperId : null;
}

/** Leaves a pending change. The user confirms "Set now" and the first use of our service. */
export async function applyThroughPicker(
  context: EngineContext,
  { wallpaper, content, contentKey }: PreparedWallpaper,
  request: ChangeRequest,
): Promise<void> {
  if (content.kind !== "live") await writeOwnContent(context, wallpaper.id, content);
  const component =
    content.kind === "live" ? content.component : context.services.liveWallpapers.ownComponent;
  const change = { wallpaperId: wallpaper.id, contentKey, component, request };
  const isFirstUse = request.cause === "activation" && content.kind !== "live";
  if (request.ruleId === null || isFirstUse) await openPicker(context, change, null);
  else await startAutomaticPickerChange(context, change);
}

/** Shows a prepared wallpaper and records the success. Rejects if the write fails. */
export async function applyWallpaper(
  context: EngineContext,
  prepared: PreparedWallpaper,
  request: ChangeRequest,
): Promise<ChangeResult> {
  const { state, services } = context;
  const { wallpaper, content, contentKey } = prepared;
  await cancelPendingChange(context);
  if (await isAlreadyShown(context, contentKey, request.target)) {
    state.failure = null;
    return { status: "unchanged", wallpaper };
  }
  if (!(await awaitService(context, "isSetAllowed", services.systemWallpaper.isSetAllowed()))) {
    throw new ChangeError("notAllowed", "The device does not allow wallpaper changes");
  }
  // Throws on a full disk: a change that cannot be recorded would repeat in the next process.
  saveLastAttemptTime(context.storage.database, services.clock.now());

  const appliedComponent = await getAppliedComponent(context);
  const isOwnServiceApplied = appliedComponent === services.liveWallpapers.ownComponent;
  const isActivation = request.cause === "activation";
  const themeHasVideo =
    (isOwnServiceApplied || state.isOwnServiceExpected || isActivation) &&
    hasVideoInActiveTheme(context);
  const { target } = request;
  const route = chooseRoute({
    kind: content.kind,
    target,
    isOwnServiceApplied,
    themeHasVideo,
    isActivation,
  });

  if (content.kind === "live" && content.component === appliedComponent) {
    state.isOwnServiceExpected = false;
  } else if (content.kind === "live" || route === "systemPicker") {
    await applyThroughPicker(context, prepared, request);
    return { status: "pending", wallpaper };
  } else if (route === "ownService") {
    await writeOwnContent(context, wallpaper.id, content);
    state.isOwnServiceExpected = true;
  } else {
    await writeSystemStill(context, content.uri, target);
    if (target !== "lock" && !themeHasVideo) state.isOwnServiceExpected = false;
  }
  await recordSuccess(context, request, wallpaper.id, contentKey);
  return { status: "changed", wallpaper };
}
