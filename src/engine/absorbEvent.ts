import { recordAlarmLateness } from "./background/alarmLateness";
import type { CheckRequest } from "./checkRequest";
import { awaitService, type EngineContext } from "./context";
import { addAccelerationPeaks, containsShake, getMeanLux, SHAKE_WINDOW_MS } from "./rules/sensors";
import type { EngineEvent } from "./types";

/** Stores what the event reports, and returns the trigger that it amounts to. */
export async function absorbEvent(
  context: EngineContext,
  event: EngineEvent,
): Promise<CheckRequest["trigger"]> {
  const { state, memory, storage, services } = context;
  recordAlarmLateness(state, event.type, services.clock.now());

  switch (event.type) {
    case "unlock":
      return "unlock";
    case "next":
      return "manual";
    case "light":
      state.lux = getMeanLux(event.samples, event.endAtMs) ?? state.lux;
      return null;
    case "acceleration": {
      state.accelerationPeaks = addAccelerationPeaks(state.accelerationPeaks, event.samples);
      // A shake can straddle two batches of samples.
      const batchStartMs = event.samples[0]?.atMs ?? 0;
      const earlierSamples = memory.recentAccelerationSamples.filter(
        ({ atMs }) => atMs < batchStartMs && batchStartMs - atMs < SHAKE_WINDOW_MS,
      );
      const isShake = containsShake([...earlierSamples, ...event.samples]);
      memory.recentAccelerationSamples = isShake ? [] : event.samples;
      return isShake ? "shake" : null;
    }
    case "pause":
      await awaitService(context, "settings.update", storage.settings.update({ masterOn: false }));
      return null;
    case "foreground":
    case "boot":
    case "appUpdated":
      // The system may have stopped either one, so both are requested again.
      memory.triggerServiceConfigJson = undefined;
      memory.isMediaWatchEnabled = undefined;
      return null;
    default:
      return null;
  }
}
