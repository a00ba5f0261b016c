import type { EngineState } from "../../domain/engineState";
import { SECOND_MS } from "../../domain/time";

export const DEBOUNCE_MS = 5 * SECOND_MS;

/**
 * The time until which no automatic change starts, or null if one can start now. An open picker
 * extends it, because its late confirmation would overwrite a newer change.
 */
export function getDebounceEndTime(state: EngineState, nowMs: number): number | null {
  const { lastAttemptAtMs, pendingChange } = state;
  const endAtMs = Math.max(
    lastAttemptAtMs !== null && lastAttemptAtMs <= nowMs ? lastAttemptAtMs + DEBOUNCE_MS : 0,
    pendingChange?.confirmDeadlineMs ?? 0,
  );
  return endAtMs > nowMs ? endAtMs : null;
}
