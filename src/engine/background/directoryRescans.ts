import { MINUTE_MS } from "../../domain/time";
import { hasMonitoredDirectories } from "../../storage/monitoredDirectories";
import { awaitService, type EngineContext } from "../context";
import type { EngineEvent } from "../types";

const RESCAN_INTERVAL_MS = 30 * MINUTE_MS;

/** Updates the time of the next rescan, and returns whether one should run now. */
export function planRescan(context: EngineContext, eventType: EngineEvent["type"] | null): boolean {
  const { state, storage, services } = context;
  if (!hasMonitoredDirectories(storage.database)) {
    state.rescanDueAtMs = null;
    return false;
  }
  const nowMs = services.clock.now();
  const nextDueAtMs = nowMs + RESCAN_INTERVAL_MS;
  const dueAtMs = Math.min(state.rescanDueAtMs ?? nextDueAtMs, nextDueAtMs);
  const isDue = dueAtMs <= nowMs || eventType === "mediaChanged" || eventType === "foreground";
  state.rescanDueAtMs = isDue ? nextDueAtMs : dueAtMs;
  return isDue;
}

/** True if monitoring has started or ended since the last `planRescan`. */
export function isRescanPlanOutdated({ state, storage }: EngineContext): boolean {
  return hasMonitoredDirectories(storage.database) !== (state.rescanDueAtMs !== null);
}

export async function syncMediaWatch(context: EngineContext): Promise<void> {
  const isEnabled = context.state.rescanDueAtMs !== null;
  if (isEnabled === context.memory.isMediaWatchEnabled) return;
  const update = context.services.directories.setMediaWatchEnabled(isEnabled);
  await awaitService(context, "setMediaWatchEnabled", update);
  context.memory.isMediaWatchEnabled = isEnabled;
}
