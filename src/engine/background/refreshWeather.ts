import type { EngineState } from "../../domain/engineState";
import { HOUR_MS, MINUTE_MS } from "../../domain/time";
import type { ConditionSnapshot } from "../../domain/weather";
import { WEATHER_TIMEOUT_MS, WeatherRefusedError } from "../../services/conditionSource";
import { logFailure } from "../../services/logger";
import type { Storage } from "../../storage/storage";
import { getLocation } from "../../storage/storedValues";
import { awaitService, type EngineContext } from "../context";
import { isWithinDegrees } from "../rules/readConditions";

/** Requests carry coordinates rounded to 2 decimals. */
const SAME_LOCATION_DEGREES = 0.006;
const FAILURE_DELAY_MS = 15 * MINUTE_MS;
const FOREGROUND_FAILURE_DELAY_MS = MINUTE_MS;
const REFUSAL_DELAY_MS = HOUR_MS;
const MAX_REFUSAL_DELAY_MS = 12 * HOUR_MS;
const REFUSAL_JITTER_MS = 10 * MINUTE_MS;

function getSameLocationSnapshot(storage: Storage): ConditionSnapshot | undefined {
  const snapshot = storage.snapshot.get();
  const location = getLocation(storage);
  return snapshot && location && isWithinDegrees(snapshot, location, SAME_LOCATION_DEGREES)
    ? snapshot
    : undefined;
}

/**
 * The earliest time for the next request; null without a location. A stored time in the future
 * comes from a clock that has been set back, and is ignored.
 */
export function getWeatherDueTime(context: EngineContext, isUserWaiting: boolean): number | null {
  const { storage, state, services } = context;
  if (!getLocation(storage)) return null;
  const nowMs = services.clock.now();
  const lowerBoundsMs = [0];

  const snapshot = getSameLocationSnapshot(storage);
  if (snapshot && Date.parse(snapshot.fetchedAt) <= nowMs) {
    const intervalMs = storage.settings.get().weatherIntervalMin * MINUTE_MS;
    lowerBoundsMs.push(Date.parse(snapshot.fetchedAt) + intervalMs);
    if (snapshot.expiresAt) lowerBoundsMs.push(Date.parse(snapshot.expiresAt));
  }
  const failure = state.weatherFailure;
  if (failure && failure.atMs <= nowMs) {
    const canRetryEarly = isUserWaiting && !failure.isRefusal;
    lowerBoundsMs.push(
      failure.atMs + (canRetryEarly ? FOREGROUND_FAILURE_DELAY_MS : failure.delayMs),
    );
  }
  return Math.max(...lowerBoundsMs);
}

export function isWeatherDue(context: EngineContext, isUserWaiting: boolean): boolean {
  const dueAtMs = getWeatherDueTime(context, isUserWaiting);
  return dueAtMs !== null && dueAtMs <= context.services.clock.now();
}

/** The delay doubles with each consecutive failure. */
function createBackoff(context: EngineContext, cause: unknown): EngineState["weatherFailure"] {
  const previousCount = context.state.weatherFailure?.count ?? 0;
  const factor = 2 ** previousCount;
  const isRefusal = cause instanceof WeatherRefusedError;
  const intervalMs = context.storage.settings.get().weatherIntervalMin * MINUTE_MS;
  const delayMs = isRefusal
    ? Math.min(REFUSAL_DELAY_MS * factor, MAX_REFUSAL_DELAY_MS) +
      Math.round(Math.random() * REFUSAL_JITTER_MS)
    : Math.min(FAILURE_DELAY_MS * factor, intervalMs);
  return { count: previousCount + 1, atMs: context.services.clock.now(), delayMs, isRefusal };
}

/** Never rejects: after a failure the stored snapshot stays in use. */
export async function refreshWeatherIfDue(
  context: EngineContext,
  isUserWaiting: boolean,
): Promise<void> {
  const { storage, state, services } = context;
  const location = getLocation(storage);
  if (!location || !isWeatherDue(context, isUserWaiting)) return;
  try {
    const previous = getSameLocationSnapshot(storage);
    const request = services.conditionSource.getSnapshot(location.lat, location.lon, previous);
    const snapshot = await awaitService(context, "getSnapshot", request, WEATHER_TIMEOUT_MS);
    await awaitService(context, "snapshot.set", storage.snapshot.set(snapshot));
    state.weatherFailure = null;
  } catch (cause) {
    logFailure("Cannot refresh the weather", cause);
    state.weatherFailure = createBackoff(context, cause);
  }
}
