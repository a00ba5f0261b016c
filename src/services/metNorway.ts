import { roundCoordinates } from "../domain/coordinates";
import { getSunFields } from "../domain/sun";
import { HOUR_MS, MINUTE_MS, toIsoString } from "../domain/time";
import { type ConditionSnapshot, findForecastEntry, type ForecastEntry } from "../domain/weather";
import { type Clock, withTimeout } from "./clock";
import { type ConditionSource, WEATHER_TIMEOUT_MS, WeatherRefusedError } from "./conditionSource";
import { parseForecast } from "./metNorwayForecast";

const FORECAST_PATH = "/weatherapi/locationforecast/2.0/compact";
const FORECAST_DURATION_MS = 48 * HOUR_MS;
/** The longest period that one entry describes. */
const MAX_ENTRY_DURATION_MS = 6 * HOUR_MS;
/** Added to the expiry at random, so that phones in one area do not all ask at the same instant. */
const MAX_JITTER_MS = 2 * MINUTE_MS;

interface MetNorwayOptions {
  clock: Clock;
  /** The origin, such as "https://api.met.no". */
  baseUrl: string;
  /** Null if the build has no publisher contact, without which the terms allow no request. */
  userAgent: string | null;
}

type ForecastResponse = Pick<ConditionSnapshot, "forecast" | "expiresAt" | "lastModified">;

/** Falls back to the first entry, which is in the future while the phone's clock runs late. */
function findCurrentEntry(forecast: ForecastEntry[], nowMs: number): ForecastEntry | null {
  const entry = findForecastEntry(forecast, nowMs) ?? forecast[0];
  return entry && nowMs - Date.parse(entry.at) < MAX_ENTRY_DURATION_MS ? entry : null;
}

async function readResponse(
  response: Response,
  cached: ForecastResponse | null,
): Promise<ForecastResponse> {
  const { status, headers } = response;
  const expiresAtMs = Date.parse(headers.get("Expires") ?? "") + Math.random() * MAX_JITTER_MS;
  const expiresAt = Number.isNaN(expiresAtMs) ? null : toIsoString(expiresAtMs);

  if (status === 304 && cached) {
    return { forecast: cached.forecast, lastModified: cached.lastModified, expiresAt };
  }
  if (status === 403 || status === 429) {
    throw new WeatherRefusedError(`MET Norway refused the request with status ${status}`);
  }
  if (!response.ok) throw new Error(`MET Norway answered with status ${status}`);
  const forecast = parseForecast(await response.text());
  return { forecast, lastModified: headers.get("Last-Modified"), expiresAt };
}

/** MET Norway's Locationforecast 2.0. The caller decides when a request is due. */
export function createMetNorwaySource({
  clock,
  baseUrl,
  userAgent,
}: MetNorwayOptions): ConditionSource {
  async function fetchForecast(
    query: string,
    cached: ForecastResponse | null,
  ): Promise<ForecastResponse> {
    if (userAgent === null) {
      throw new Error("EXPO_PUBLIC_WEATHER_CONTACT is not set; MET Norway requires a contact");
    }
    const headers: Record<string, string> = { "User-Agent": userAgent };
    if (cached?.lastModified) headers["If-Modified-Since"] = cached.lastModified;

    const controller = new AbortController();
    const url = `${baseUrl.replace(/\/+$/, "")}${FORECAST_PATH}?${query}`;
    const request = fetch(url, { headers, signal: controller.signal }).then((response) =>
      readResponse(response, cached),
    );
    try {
      return await withTimeout(clock, "The weather request", WEATHER_TIMEOUT_MS, request);
    } catch (cause) {
      controller.abort();
      throw cause;
    }
  }

  return {
    async getSnapshot(lat, lon, previous) {
      const location = roundCoordinates({ lat, lon });
      // A 304 has no body, so it is useful only while the stored forecast covers the present.
      const cached = previous && findCurrentEntry(previous.forecast, clock.now()) ? previous : null;
      const response = await fetchForecast(`lat=${location.lat}&lon=${location.lon}`, cached);

      const nowMs = clock.now();
      const currentEntry = findCurrentEntry(response.forecast, nowMs);
      if (!currentEntry) {
        throw new Error(`The MET Norway forecast has no entry for ${toIsoString(nowMs)}`);
      }
      const startMs = Date.parse(currentEntry.at);
      return {
        ...location,
        ...getSunFields(nowMs, location),
        ...response,
        weatherState: currentEntry.weatherState,
        tempC: currentEntry.tempC,
        fetchedAt: toIsoString(nowMs),
        forecast: response.forecast.filter(({ at }) => {
          const offsetMs = Date.parse(at) - startMs;
          return offsetMs >= 0 && offsetMs <= FORECAST_DURATION_MS;
        }),
      };
    },
  };
}
