import { getRuleConditions, type Theme } from "../../domain/theme";
import { getThemeNeeds } from "../../domain/themeNeeds";
import type { TriggerServiceConfig } from "../../services/background";
import { awaitService, type EngineContext } from "../context";
import { LIGHT_HYSTERESIS, SHAKE_THRESHOLD_G } from "../rules/sensors";

function createConfig(context: EngineContext, { name, rules }: Theme): TriggerServiceConfig {
  const lightThresholdsLux: number[] = [];
  const batteryThresholdsPercent: number[] = [];
  const thresholdsG = rules.some((rule) => rule.triggers.includes("shake"))
    ? [SHAKE_THRESHOLD_G]
    : [];
  for (const { type, params } of rules.flatMap(getRuleConditions)) {
    if (type === "light") {
      const releaseFactor = params.below ? 1 + LIGHT_HYSTERESIS : 1 - LIGHT_HYSTERESIS;
      lightThresholdsLux.push(params.lux, params.lux * releaseFactor);
    }
    if (type === "battery") batteryThresholdsPercent.push(params.belowPercent);
    if (type === "motion") thresholdsG.push(params.g);
  }
  return {
    lightThresholdsLux,
    batteryThresholdsPercent,
    accelerationThresholdG: thresholdsG.length > 0 ? Math.min(...thresholdsG) : null,
    notification: context.notificationTexts.triggerService(name),
  };
}

/** Runs the foreground service exactly while `theme` or a pending change needs its events. */
export async function syncTriggerService(
  context: EngineContext,
  theme: Theme | null,
): Promise<void> {
  const { state, memory, services } = context;
  const isNeeded =
    theme !== null &&
    (getThemeNeeds(theme.rules).triggerService || state.pendingChange?.waitingFor === "unlock");
  const config = isNeeded ? createConfig(context, theme) : null;
  if (!config?.lightThresholdsLux.length) state.lux = null;

  const configJson = JSON.stringify(config);
  if (configJson === memory.triggerServiceConfigJson) return;
  memory.triggerServiceConfigJson = undefined;
  if (config) {
    const start = services.triggerService.start(config);
    state.isTriggerServiceRefused = !(await awaitService(context, "triggerService.start", start));
  } else {
    await awaitService(context, "triggerService.stop", services.triggerService.stop());
    state.isTriggerServiceRefused = false;
  }
  if (!state.isTriggerServiceRefused) memory.triggerServiceConfigJson = configJson;
}
