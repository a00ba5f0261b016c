import type { ConditionSnapshot } from "../domain/weather";

export const WEATHER_TIMEOUT_MS = 10_000;

export interface ConditionSource {
  /** `previous` is the stored snapshot of the same coordinates, for a conditional request. */
  getSnapshot(lat: number, lon: number, previous?: ConditionSnapshot): Promise<ConditionSnapshot>;
}

/** The provider refused the request (403 or 429), so the caller backs off. */
export class WeatherRefusedError extends Error {
  override name = "WeatherRefusedError";
}
