import type { ChangeRequest } from "../../domain/engineState";
import { MINUTE_MS } from "../../domain/time";
import type { Wallpaper } from "../../domain/wallpaper";
import { advancePicks, type PickQuery } from "../../storage/picks";
import type { EngineContext } from "../context";
import type { ChangeResult } from "../types";
import { applyWallpaper } from "./applyWallpaper";
import { MAX_SKIPPED_ITEM_COUNT, pickWallpaper, prepareWallpaper } from "./pickWallpaper";
import { ChangeError, persistState, recordFailure } from "./recordChange";

const RETRY_DELAYS_MS = [MINUTE_MS, 5 * MINUTE_MS, 15 * MINUTE_MS];

async function runAsChange(
  { memory, storage }: EngineContext,
  change: () => Promise<ChangeResult>,
): Promise<ChangeResult> {
  memory.isChanging = true;
  storage.changes.emit(["engine"]);
  try {
    return await change();
  } finally {
    memory.isChanging = false;
  }
}

/** Shows the source's next item. A failed write leaves that item next, for the retry. */
export function changeFromSource(
  context: EngineContext,
  query: PickQuery,
  request: ChangeRequest,
): Promise<ChangeResult> {
  const { state, services, storage } = context;
  const attemptCount = request.cause === "retry" ? (state.retry?.attemptCount ?? 0) : 0;
  state.retry = null;
  const advancePast = (wallpaperIds: string[]): void =>
    persistState(context, () => advancePicks(storage.database, query, wallpaperIds));

  return runAsChange(context, async () => {
    let wallpaperId: string | null = null;
    try {
      const { prepared, skippedIds } = await pickWallpaper(context, query);
      if (skippedIds.length === MAX_SKIPPED_ITEM_COUNT) {
        advancePast(skippedIds);
        throw new ChangeError(
          "fileUnreadable",
          `${skippedIds.length} files in a row are unreadable`,
        );
      }
      if (!prepared) {
        return recordFailure(
          context,
          request,
          null,
          new ChangeError("sourceEmpty", "Source empty"),
        );
      }
      wallpaperId = prepared.wallpaper.id;
      const result = await applyWallpaper(context, prepared, request);
      advancePast([...skippedIds, wallpaperId]);
      return result;
    } catch (cause) {
      const delayMs = RETRY_DELAYS_MS[attemptCount];
      if (delayMs !== undefined) {
        state.retry = { attemptCount: attemptCount + 1, atMs: services.clock.now() + delayMs };
      }
      return recordFailure(context, request, wallpaperId, cause);
    }
  });
}

/** Shows a wallpaper that the user chose. */
export function changeToWallpaper(
  context: EngineContext,
  wallpaper: Wallpaper,
  target: ChangeRequest["target"],
): Promise<ChangeResult> {
  const request: ChangeRequest = { target, ruleId: null, cause: "manual" };
  return runAsChange(context, async () => {
    try {
      const prepared = await prepareWallpaper(context, wallpaper);
      if (!prepared) throw new ChangeError("fileUnreadable", `Cannot read ${wallpaper.uri}`);
      return await applyWallpaper(context, prepared, request);
    } catch (cause) {
      return recordFailure(context, request, wallpaper.id, cause);
    }
  });
}
