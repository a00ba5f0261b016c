import { logFailure } from "../services/logger";
import type { ChangeTopic } from "../storage/changes";
import { loadEngineState } from "../storage/engineState";
import { getTheme, setActiveTheme } from "../storage/themes";
import { isRescanPlanOutdated } from "./background/directoryRescans";
import { refreshWeatherIfDue } from "./background/refreshWeather";
import type { EngineContext, EngineDependencies } from "./context";
import { createCheckRunner } from "./createCheckRunner";
import { getStatus } from "./getStatus";
import { confirmPendingChange, refreshEffects, setWallpaper, showPrevious } from "./manualChanges";
import { predictChanges } from "./predictChanges";
import { getPhoneState, readConditions } from "./rules/readConditions";
import { readSelectionInput } from "./rules/readSelectionInput";
import { explainRules } from "./rules/selectRule";
import { resetThemeState } from "./runCheck";
import type { Engine } from "./types";

/** A change to any of these can alter the selected rule, the schedule or the next pick. */
const SETUP_TOPICS: readonly ChangeTopic[] = [
  "themes",
  "settings",
  "lists",
  "wallpapers",
  "location",
  "permissions",
];

async function startTheme(context: EngineContext, themeId: string): Promise<void> {
  const { database, settings } = context.storage;
  if (!getTheme(database, themeId)?.rules.length) {
    throw new Error(`Theme ${themeId} does not exist or has no rule`);
  }
  if (!settings.get().masterOn) await settings.update({ masterOn: true });
  setActiveTheme(database, themeId);
  await resetThemeState(context, themeId);
}

export function createEngine(dependencies: EngineDependencies): Engine {
  const context: EngineContext = {
    ...dependencies,
    state: loadEngineState(dependencies.storage.database),
    memory: {
      isChanging: false,
      recentAccelerationSamples: [],
      activeRenders: new Map(),
      decodeFailureTimesMs: new Map(),
    },
  };
  const runner = createCheckRunner(context);

  async function runCommand<Value>(command: () => Promise<Value>): Promise<Value> {
    return (await runner.enqueueCommand(null, command)).value;
  }

  context.storage.changes.subscribe((topics) => {
    if (topics.includes("themes")) context.memory.activeTheme = undefined;
    // Every rescan emits "directories" for its scan time, which calls for no check.
    const isSetupChanged =
      topics.some((topic) => SETUP_TOPICS.includes(topic)) ||
      (topics.includes("directories") && isRescanPlanOutdated(context));
    if (!isSetupChanged) return;
    context.memory.fullPrerenderAtMs = undefined;
    runner.enqueueEvent({ type: "setupChanged" });
  });

  return {
    handleEvent(event) {
      runner.enqueueEvent(event);
      return runner.waitUntilIdle();
    },
    async activateTheme(themeId) {
      return (await runner.enqueueCommand("activation", () => startTheme(context, themeId))).result;
    },
    async changeNow() {
      const { result } = await runner.enqueueCommand("manual", () => Promise.resolve());
      return result.status === "deferred" ? { status: "nothingToShow" } : result;
    },
    showPrevious: () => runCommand(() => showPrevious(context)),
    setWallpaper: (wallpaperId, target) =>
      runCommand(() => setWallpaper(context, wallpaperId, target)),
    refreshEffects: () => runCommand(() => refreshEffects(context)),
    confirmPendingChange: () => runCommand(() => confirmPendingChange(context)),
    refreshWeather: () =>
      runCommand(() => refreshWeatherIfDue(context, true)).catch((cause: unknown) =>
        logFailure("The check after a weather refresh failed", cause),
      ),
    waitUntilIdle: () => runner.waitUntilIdle(),

    getStatus: () => getStatus(context),
    readConditions: async () => readConditions(context, await getPhoneState(context)),
    async explainRules(rules, overrides) {
      const input = await readSelectionInput(context);
      return explainRules(rules, {
        ...input,
        readings: { ...input.readings, ...overrides },
        // Hysteresis belongs to the real sensor history, not to a supposed reading.
        currentRuleId: overrides?.lux === undefined ? input.currentRuleId : undefined,
      });
    },
    predictChanges: (maxCount) => predictChanges(context, maxCount),
  };
}
