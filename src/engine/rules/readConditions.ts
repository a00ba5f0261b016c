import type { Coordinates } from "../../domain/fields";
import type { ConditionSnapshot } from "../../domain/weather";
import type { PhoneState } from "../../services/phone";
import type { Storage } from "../../storage/storage";
import { getLocation } from "../../storage/storedValues";
import { awaitService, type EngineContext } from "../context";
import type { Readings } from "../types";
import { getRecentPeaks } from "./sensors";

/** About 50 km. A snapshot from farther away describes other weather. */
const MAX_SNAPSHOT_DISTANCE_DEGREES = 0.5;

export function isWithinDegrees(a: Coordinates, b: Coordinates, maxDegrees: number): boolean {
  return Math.abs(a.lat - b.lat) <= maxDegrees && Math.abs(a.lon - b.lon) <= maxDegrees;
}

/** The stored snapshot, if it belongs to the present location. */
export function getLocalSnapshot(storage: Storage): ConditionSnapshot | null {
  const snapshot = storage.snapshot.get();
  const location = getLocation(storage);
  return snapshot && location && isWithinDegrees(snapshot, location, MAX_SNAPSHOT_DISTANCE_DEGREES)
    ? snapshot
    : null;
}

export function getPhoneState(context: EngineContext): Promise<PhoneState> {
  return awaitService(context, "phone.getState", context.services.phone.getState());
}

export function readConditions(
  { services, storage, state }: EngineContext,
  { isCharging, batteryPercent, isDarkMode }: PhoneState,
): Readings {
  const nowMs = services.clock.now();
  const snapshot = getLocalSnapshot(storage);
  return {
    nowMs,
    location: getLocation(storage),
    weather: snapshot && {
      state: snapshot.weatherState,
      tempC: snapshot.tempC,
      fetchedAtMs: Date.parse(snapshot.fetchedAt),
    },
    lux: state.lux,
    peakG: getRecentPeaks(state.accelerationPeaks, nowMs)[0]?.g ?? null,
    isCharging,
    batteryPercent,
    isDarkMode,
  };
}
