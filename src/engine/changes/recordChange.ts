import type { FailureCode } from "../../domain/changeLog";
import type { ChangeRequest } from "../../domain/engineState";
import { getErrorMessage } from "../../domain/errors";
import type { Target } from "../../domain/fields";
import { toIsoString } from "../../domain/time";
import { TimeoutError } from "../../services/clock";
import { isStorageFullError } from "../../services/files";
import { logFailure } from "../../services/logger";
import { appendChangeLogEntry } from "../../storage/changeLog";
import { saveEngineState } from "../../storage/engineState";
import { awaitService, type EngineContext } from "../context";
import type { ChangeResult } from "../types";

const MAX_HISTORY_LENGTH = 20;

type Screen = Exclude<Target, "both">;

export function getTargetScreens(target: Target): Screen[] {
  return target === "both" ? ["home", "lock"] : [target];
}

/** A lock screen that mirrors the home screen gets the home screen's ID. */
export async function getSystemIds(context: EngineContext): Promise<Record<Screen, number>> {
  const ids = await awaitService(context, "getIds", context.services.systemWallpaper.getIds());
  return { home: ids.home, lock: ids.lock < 0 ? ids.home : ids.lock };
}

export class ChangeError extends Error {
  override name = "ChangeError";
  readonly failureCode: FailureCode;

  constructor(failureCode: FailureCode, message: string) {
    super(message);
    this.failureCode = failureCode;
  }
}

function getFailureCode(cause: unknown): FailureCode {
  if (cause instanceof ChangeError) return cause.failureCode;
  if (cause instanceof TimeoutError) return "timeout";
  return isStorageFullError(cause) ? "storageFull" : "writeFailed";
}

/** Runs `write` and saves the state with it. On a full disk the state in memory stays valid. */
export function persistState({ storage, state }: EngineContext, write?: () => void): void {
  try {
    storage.database.transact([], () => {
      write?.();
      saveEngineState(storage.database, state);
    });
  } catch (cause) {
    logFailure("Cannot save the engine state", cause);
  }
}

export async function recordSuccess(
  context: EngineContext,
  request: ChangeRequest,
  wallpaperId: string,
  contentKey: string,
): Promise<void> {
  const { state, services, storage } = context;
  const systemIds = await getSystemIds(context);
  const nowMs = services.clock.now();
  for (const screen of getTargetScreens(request.target)) {
    state.shown[screen] = { wallpaperId, contentKey, systemId: systemIds[screen] };
  }
  state.history = [
    ...state.history.filter((entry) => entry.wallpaperId !== wallpaperId),
    { wallpaperId, target: request.target },
  ].slice(-MAX_HISTORY_LENGTH);
  state.lastChangeAtMs = nowMs;
  state.lastAttemptAtMs = nowMs;
  state.failure = null;
  state.retry = null;
  persistState(context, () =>
    appendChangeLogEntry(storage.database, {
      ...request,
      at: toIsoString(nowMs),
      wallpaperId,
      result: "ok",
      failureCode: null,
      error: null,
    }),
  );
}

export function recordFailure(
  context: EngineContext,
  request: ChangeRequest,
  wallpaperId: string | null,
  cause: unknown,
): Extract<ChangeResult, { status: "failed" }> {
  const { state, services, storage } = context;
  const nowMs = services.clock.now();
  const at = toIsoString(nowMs);
  const failureCode = getFailureCode(cause);
  state.lastAttemptAtMs = nowMs;
  state.failure = { at, failureCode, ruleId: request.ruleId };
  persistState(context, () =>
    appendChangeLogEntry(storage.database, {
      ...request,
      at,
      wallpaperId,
      result: "failed",
      failureCode,
      error: getErrorMessage(cause),
    }),
  );
  return { status: "failed", failureCode };
}
