import type { EngineState } from "../../domain/engineState";
import { getRuleConditions, type Rule } from "../../domain/theme";
import { SECOND_MS } from "../../domain/time";
import type { AccelerationSample, LightSample } from "../../services/background";

const LIGHT_WINDOW_MS = 3 * SECOND_MS;
export const LIGHT_HYSTERESIS = 0.2;

export const SHAKE_THRESHOLD_G = 2.5;
export const SHAKE_WINDOW_MS = SECOND_MS;
const SHAKE_DURATION_MS = 200;
/** A longer gap lies between two batches of samples, and does not count as shaking. */
const MAX_SAMPLE_DURATION_MS = 200;

const MOTION_WINDOW_MS = 60 * SECOND_MS;

/** The time-weighted mean of the last 3 s; null if the sensor was covered or gave no sample. */
export function getMeanLux(samples: readonly LightSample[], endAtMs: number): number | null {
  const windowStartMs = endAtMs - LIGHT_WINDOW_MS;
  let weightedLux = 0;
  let totalMs = 0;
  for (const [index, sample] of samples.entries()) {
    const sampleEndMs = samples[index + 1]?.atMs ?? endAtMs;
    const durationMs = sampleEndMs - Math.max(sample.atMs, windowStartMs);
    if (durationMs <= 0) continue;
    if (sample.isCovered) return null;
    weightedLux += sample.lux * durationMs;
    totalMs += durationMs;
  }
  return totalMs === 0 ? null : weightedLux / totalMs;
}

/** Keeps `lux` on the current rule's side of its threshold until it is 20% past it. */
export function applyLightHysteresis(lux: number, currentRule: Rule): number {
  for (const { type, params } of getRuleConditions(currentRule)) {
    if (type !== "light" || Math.abs(lux - params.lux) >= params.lux * LIGHT_HYSTERESIS) continue;
    return params.below ? Math.min(lux, params.lux * 0.999) : Math.max(lux, params.lux);
  }
  return lux;
}

/** True if the samples are above 2.5 g for 200 ms in total within any one second. */
export function containsShake(samples: readonly AccelerationSample[]): boolean {
  const spans = samples.flatMap(({ atMs, g }, index) => {
    const durationMs = (samples[index + 1]?.atMs ?? atMs) - atMs;
    const isCounted = g > SHAKE_THRESHOLD_G && durationMs <= MAX_SAMPLE_DURATION_MS;
    return isCounted ? [{ atMs, durationMs }] : [];
  });
  return spans.some((firstSpan, index) => {
    const windowEndMs = firstSpan.atMs + SHAKE_WINDOW_MS;
    const totalMs = spans
      .slice(index)
      .filter((span) => span.atMs + span.durationMs <= windowEndMs)
      .reduce((sumMs, span) => sumMs + span.durationMs, 0);
    return totalMs >= SHAKE_DURATION_MS;
  });
}

type AccelerationPeaks = EngineState["accelerationPeaks"];

export function getRecentPeaks(peaks: AccelerationPeaks, nowMs: number): AccelerationPeaks {
  return peaks.filter(({ atMs }) => Math.abs(nowMs - atMs) < MOTION_WINDOW_MS);
}

/** Each sample drops the earlier peaks that are no higher, so the first peak is the maximum. */
export function addAccelerationPeaks(
  peaks: AccelerationPeaks,
  samples: readonly AccelerationSample[],
): AccelerationPeaks {
  return samples.reduce<AccelerationPeaks>(
    (earlierPeaks, sample) => [
      ...getRecentPeaks(earlierPeaks, sample.atMs).filter(({ g }) => g > sample.g),
      sample,
    ],
    peaks,
  );
}

/** The time at which a motion condition with `thresholdG` stops holding; null if it does not hold. */
export function getMotionEndTime(
  peaks: AccelerationPeaks,
  thresholdG: number,
  nowMs: number,
): number | null {
  const lastPeak = getRecentPeaks(peaks, nowMs)
    .filter(({ g }) => g > thresholdG)
    .pop();
  return lastPeak ? lastPeak.atMs + MOTION_WINDOW_MS : null;
}
