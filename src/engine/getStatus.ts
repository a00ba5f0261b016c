import { getEarliestTime } from "../domain/time";
import { hasThemeWallpaperKind } from "../storage/picks";
import { getCachedActiveTheme } from "./activeTheme";
import { getWallpaper } from "../storage/wallpapers";
import { isHeldBack } from "./background/alarmLateness";
import { getAppliedComponent } from "./changes/pendingChange";
import type { EngineContext } from "./context";
import { findPreviousChange } from "./manualChanges";
import { hasAccessibilityAccess } from "./rules/selectRule";
import type { EngineStatus } from "./types";

export async function getStatus(context: EngineContext): Promise<EngineStatus> {
  const { state, memory, storage, services } = context;
  const { database } = storage;
  const hasAccessibility = await hasAccessibilityAccess(context);
  const isOwnServiceReplaced =
    state.isOwnServiceExpected &&
    (await getAppliedComponent(context)) !== services.liveWallpapers.ownComponent;

  const activeTheme = getCachedActiveTheme(context);
  const rules = activeTheme?.rules ?? [];
  const { history, shown, alarms, pendingChange } = state;
  const currentChange = history.at(-1);
  const pendingWallpaper = pendingChange && getWallpaper(database, pendingChange.wallpaperId);
  return {
    activeTheme,
    currentRule: rules.find((rule) => rule.id === state.currentRule?.ruleId) ?? null,
    currentWallpaper: currentChange ? getWallpaper(database, currentChange.wallpaperId) : null,
    shownWallpaperIds: {
      home: shown.home?.wallpaperId ?? null,
      lock: shown.lock?.wallpaperId ?? null,
    },
    lastChangeAtMs: state.lastChangeAtMs,
    nextCheckAtMs: getEarliestTime([alarms.wakingAtMs, alarms.nonWakingAtMs]),
    failure: state.failure,
    pendingChange: pendingWallpaper && {
      wallpaper: pendingWallpaper,
      waitingFor: pendingChange.waitingFor,
    },
    hasPrevious: findPreviousChange(context) !== undefined,
    isChanging: memory.isChanging,
    isAccessibilityMissing:
      !hasAccessibility &&
      activeTheme !== null &&
      hasThemeWallpaperKind(database, activeTheme.id, "live"),
    isOwnServiceReplaced,
    isTriggerServiceRefused: state.isTriggerServiceRefused,
    isHeldBack: isHeldBack(state),
  };
}
