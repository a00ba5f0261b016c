import { z } from "zod";

import { dateTimeSchema, latitudeSchema, longitudeSchema } from "./fields";
import { HOUR_MS } from "./time";

/** A snapshot of this age or older matches no weather or temperature rule. */
export const SNAPSHOT_MAX_AGE_MS = 6 * HOUR_MS;

export const weatherStateSchema = z.enum(["clear", "cloudy", "rain", "storm", "snow", "fog"]);
export type WeatherState = z.infer<typeof weatherStateSchema>;

const forecastEntrySchema = z.object({
  at: dateTimeSchema,
  weatherState: weatherStateSchema,
  tempC: z.number(),
});
export type ForecastEntry = z.infer<typeof forecastEntrySchema>;

export const conditionSnapshotSchema = z.object({
  weatherState: weatherStateSchema,
  tempC: z.number(),
  isDay: z.boolean(),
  /** Null on a polar day or night. */
  sunrise: dateTimeSchema.nullable(),
  sunset: dateTimeSchema.nullable(),
  fetchedAt: dateTimeSchema,
  lat: latitudeSchema,
  lon: longitudeSchema,
  /** Ascending; each entry holds until the next one. */
  forecast: z.array(forecastEntrySchema),
  /** The provider forbids another request before this time. */
  expiresAt: dateTimeSchema.nullable(),
  /** The response's Last-Modified header, for the next conditional request. */
  lastModified: z.string().nullable(),
});
export type ConditionSnapshot = z.infer<typeof conditionSnapshotSchema>;

/** Returns the entry that covers `timeMs`, if the forecast has started by then. */
export function findForecastEntry(
  forecast: readonly ForecastEntry[],
  timeMs: number,
): ForecastEntry | undefined {
  return forecast.filter((entry) => Date.parse(entry.at) <= timeMs).pop();
}
