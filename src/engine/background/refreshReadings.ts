import { getThemeNeeds } from "../../domain/themeNeeds";
import { SECOND_MS } from "../../domain/time";
import { logFailure } from "../../services/logger";
import type { Unsubscribe } from "../../services/phone";
import { getCachedActiveTheme } from "../activeTheme";
import { type CheckRequest, isTap } from "../checkRequest";
import { awaitService, type EngineContext } from "../context";
import { getPhoneState } from "../rules/readConditions";
import { isWeatherDue, refreshWeatherIfDue } from "./refreshWeather";

const LIGHT_SAMPLE_TIMEOUT_MS = SECOND_MS;

/** Stores one sample, which serves until the trigger service reports its first 3 s mean. */
async function sampleLight(context: EngineContext): Promise<void> {
  const { sensors } = context.services;
  let unsubscribe: Unsubscribe | undefined;
  try {
    if (!(await awaitService(context, "getAvailability", sensors.getAvailability())).light) return;
    const sample = new Promise<number>((resolve) => {
      unsubscribe = sensors.onLight(resolve);
    });
    context.state.lux = await awaitService(context, "onLight", sample, LIGHT_SAMPLE_TIMEOUT_MS);
  } catch (cause) {
    logFailure("Cannot read the light sensor", cause);
  } finally {
    unsubscribe?.();
  }
}

/** Fetches the weather and samples the light, where the active theme needs a newer reading. */
export async function refreshReadings(
  context: EngineContext,
  { trigger, isUserWaiting }: CheckRequest,
): Promise<void> {
  const { state, storage } = context;
  if (!storage.settings.get().masterOn && !isTap(trigger)) return;
  const needs = getThemeNeeds(getCachedActiveTheme(context)?.rules ?? []);

  const isLightDue = isUserWaiting && (state.lux === null || trigger === "activation");
  if (needs.lightSensor && isLightDue && (await getPhoneState(context)).isScreenOn) {
    await sampleLight(context);
  }
  if (needs.weather && isWeatherDue(context, isUserWaiting)) {
    const isAwake = isTap(trigger) || (await getPhoneState(context)).isScreenOn;
    if (isAwake) await refreshWeatherIfDue(context, isUserWaiting);
  }
}
