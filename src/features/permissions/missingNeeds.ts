import { getThemeNeeds, type ThemeNeeds } from "../../domain/themeNeeds";
import { SNAPSHOT_MAX_AGE_MS } from "../../domain/weather";
import type { Sensors } from "../../services/phone";
import type { Runtime } from "../../store/runtime";

export type MissingSensor = "lightSensor" | "accelerometer";

export type MissingNeed =
  | MissingSensor
  | "location"
  | "accessibility"
  | "triggerService"
  | "battery"
  | "weather"
  | "recentWeather"
  | "notifications";

export async function listMissingSensors(
  sensors: Sensors,
  needs: ThemeNeeds,
): Promise<MissingSensor[]> {
  const availability = await sensors.getAvailability();
  const missingSensors: MissingSensor[] = [];
  if (needs.lightSensor && !availability.light) missingSensors.push("lightSensor");
  if (needs.accelerometer && !availability.accelerometer) missingSensors.push("accelerometer");
  return missingSensors;
}

/** What the running theme lacks, most serious first. Empty while automatic changes are off. */
export async function listMissingNeeds(runtime: Runtime): Promise<MissingNeed[]> {
  const { engine, services, storage } = runtime;
  const status = await engine.getStatus();
  if (!status.activeTheme || !storage.settings.get().masterOn) return [];

  const needs = getThemeNeeds(status.activeTheme.rules);
  const { location, nowMs, weather } = await engine.readConditions();
  const missingNeeds: MissingNeed[] = [];

  if (needs.location && !location) missingNeeds.push("location");
  if (status.isAccessibilityMissing) missingNeeds.push("accessibility");
  if (status.isTriggerServiceRefused) missingNeeds.push("triggerService");
  if (status.isHeldBack) missingNeeds.push("battery");
  if (needs.weather && location) {
    if (!weather) missingNeeds.push("weather");
    else if (nowMs - weather.fetchedAtMs >= SNAPSHOT_MAX_AGE_MS) missingNeeds.push("recentWeather");
  }
  if (
    needs.triggerService &&
    (await services.permissions.getStatus("notifications")) !== "granted"
  ) {
    missingNeeds.push("notifications");
  }
  return [...missingNeeds, ...(await listMissingSensors(services.sensors, needs))];
}
