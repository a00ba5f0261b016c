import { z } from "zod";

import { toIsoString } from "../domain/time";
import type { ForecastEntry, WeatherState } from "../domain/weather";

/** The first match wins. Substrings also cover the two misspelled `lightss...` symbols. */
const STATE_PATTERNS: readonly [RegExp, WeatherState][] = [
  [/thunder/, "storm"],
  [/snow|sleet/, "snow"],
  [/rain/, "rain"],
  [/fog/, "fog"],
  [/cloudy/, "cloudy"],
  [/clearsky|fair/, "clear"],
];

const periodSchema = z.object({ summary: z.object({ symbol_code: z.string() }) }).optional();

const responseSchema = z.object({
  properties: z.object({
    timeseries: z.array(
      z.object({
        time: z.iso.datetime(),
        data: z.object({
          instant: z.object({ details: z.object({ air_temperature: z.number().optional() }) }),
          next_1_hours: periodSchema,
          next_6_hours: periodSchema,
        }),
      }),
    ),
  }),
});

export function getWeatherState(symbolCode: string): WeatherState | null {
  return STATE_PATTERNS.find(([pattern]) => pattern.test(symbolCode))?.[1] ?? null;
}

function parseResponse(body: string): z.infer<typeof responseSchema> {
  try {
    return responseSchema.parse(JSON.parse(body));
  } catch (cause) {
    const detail = cause instanceof z.ZodError ? z.prettifyError(cause) : "the body is not JSON";
    throw new Error(`Invalid MET Norway response: ${detail}`);
  }
}

/** Parses a Locationforecast body, omitting entries that lack a temperature or a known symbol. */
export function parseForecast(body: string): ForecastEntry[] {
  return parseResponse(body).properties.timeseries.flatMap(({ time, data }) => {
    const period = data.next_1_hours ?? data.next_6_hours;
    const weatherState = period ? getWeatherState(period.summary.symbol_code) : null;
    const tempC = data.instant.details.air_temperature;
    if (weatherState === null || tempC === undefined) return [];
    return [{ at: toIsoString(Date.parse(time)), weatherState, tempC }];
  });
}
