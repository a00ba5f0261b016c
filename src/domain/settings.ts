import { z } from "zod";

import { effectSetSchema, NEUTRAL_EFFECTS } from "./effects";
import { latitudeSchema, longitudeSchema } from "./fields";
import { MAX_WEATHER_INTERVAL_MIN, MIN_WEATHER_INTERVAL_MIN } from "./limits";

export const temperatureUnitSchema = z.enum(["C", "F"]);
export type TemperatureUnit = z.infer<typeof temperatureUnitSchema>;

export const settingsSchema = z.object({
  unit: temperatureUnitSchema,
  weatherIntervalMin: z.int().min(MIN_WEATHER_INTERVAL_MIN).max(MAX_WEATHER_INTERVAL_MIN),
  manualLat: latitudeSchema.nullable(),
  manualLon: longitudeSchema.nullable(),
  /** The city that the manual coordinates were chosen by, if any. */
  manualLocationName: z.string().nullable(),
  globalEffects: effectSetSchema,
  globalEffectsOn: z.boolean(),
  masterOn: z.boolean(),
  proUnlocked: z.boolean(),
  purchaseId: z.string().nullable(),
});
export type Settings = z.infer<typeof settingsSchema>;

export function createDefaultSettings(unit: TemperatureUnit): Settings {
  return {
    unit,
    weatherIntervalMin: 60,
    manualLat: null,
    manualLon: null,
    manualLocationName: null,
    globalEffects: NEUTRAL_EFFECTS,
    globalEffectsOn: false,
    masterOn: true,
    proUnlocked: false,
    purchaseId: null,
  };
}
