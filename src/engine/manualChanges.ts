import type { Target } from "../domain/fields";
import { getWallpaper } from "../storage/wallpapers";
import { applyThroughPicker } from "./changes/applyWallpaper";
import { changeToWallpaper } from "./changes/changeWallpaper";
import { openPicker } from "./changes/pendingChange";
import { prepareWallpaper } from "./changes/pickWallpaper";
import { getSystemIds } from "./changes/recordChange";
import type { EngineContext } from "./context";
import type { ChangeResult } from "./types";

const NOTHING_TO_SHOW: ChangeResult = { status: "nothingToShow" };

export async function setWallpaper(
  context: EngineContext,
  wallpaperId: string,
  target: Target,
): Promise<ChangeResult> {
  const wallpaper = getWallpaper(context.storage.database, wallpaperId);
  return wallpaper ? changeToWallpaper(context, wallpaper, target) : NOTHING_TO_SHOW;
}

/** The newest earlier change whose wallpaper is still in the library and not hidden. */
export function findPreviousChange({
  state,
  storage,
}: EngineContext): { wallpaperId: string; target: Target } | undefined {
  return state.history
    .slice(0, -1)
    .reverse()
    .find(({ wallpaperId }) => getWallpaper(storage.database, wallpaperId)?.hidden === false);
}

export async function showPrevious(context: EngineContext): Promise<ChangeResult> {
  const { state } = context;
  const previous = findPreviousChange(context);
  if (!previous) return NOTHING_TO_SHOW;
  const earlierHistory = state.history.slice(0, state.history.indexOf(previous));
  const result = await setWallpaper(context, previous.wallpaperId, previous.target);
  if (result.status === "changed" || result.status === "unchanged") {
    state.history = [...earlierHistory, previous];
  } else if (result.status === "failed" && result.failureCode === "fileUnreadable") {
    state.history = state.history.filter((entry) => entry !== previous);
  }
  return result;
}

/** Skips a screen whose wallpaper was set by another app since. */
export async function refreshEffects(context: EngineContext): Promise<ChangeResult> {
  const systemIds = await getSystemIds(context);
  const getOwnStillId = (screen: "home" | "lock"): string | null => {
    const shown = context.state.shown[screen];
    if (shown?.systemId !== systemIds[screen]) return null;
    const wallpaper = getWallpaper(context.storage.database, shown.wallpaperId);
    return wallpaper?.kind === "static" ? wallpaper.id : null;
  };
  const homeId = getOwnStillId("home");
  const lockId = getOwnStillId("lock");
  if (homeId !== null && homeId === lockId) return setWallpaper(context, homeId, "both");

  const lockResult =
    lockId === null ? NOTHING_TO_SHOW : await setWallpaper(context, lockId, "lock");
  if (homeId === null || lockResult.status === "failed") return lockResult;
  return setWallpaper(context, homeId, "home");
}

export async function confirmPendingChange(context: EngineContext): Promise<void> {
  const { pendingChange, history } = context.state;
  if (pendingChange) {
    await openPicker(context, pendingChange, null);
    return;
  }
  // Our service has been replaced: it returns with the current wallpaper.
  const current = history.at(-1);
  const wallpaper = current && getWallpaper(context.storage.database, current.wallpaperId);
  const prepared = wallpaper && (await prepareWallpaper(context, wallpaper));
  if (!current || !prepared) {
    context.state.isOwnServiceExpected = false;
    return;
  }
  await applyThroughPicker(context, prepared, {
    target: current.target,
    ruleId: null,
    cause: "manual",
  });
}
