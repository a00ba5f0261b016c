import { MAX_CLIP_DURATION_MS, MIN_CLIP_DURATION_MS } from "../../domain/limits";
import type { VideoClip } from "../../domain/wallpaper";

export type ClipRange = Pick<VideoClip, "startMs" | "endMs">;
export type ClipSettings = ClipRange & Pick<VideoClip, "muted" | "scale">;

/** The part of a range that a drag moves. */
export type RangePart = "start" | "end" | "whole";

const DEFAULT_CLIP_DURATION_MS = 15_000;
const TIME_STEP_MS = 100;

export function createDefaultClipSettings(videoDurationMs: number): ClipSettings {
  const endMs = Math.min(Math.floor(videoDurationMs), DEFAULT_CLIP_DURATION_MS);
  return { startMs: 0, endMs, muted: true, scale: "fill" };
}

function clampTime(timeMs: number, minMs: number, maxMs: number): number {
  return Math.min(maxMs, Math.max(minMs, timeMs));
}

/**
 * Moves `part` by `offsetMs`. The result is inside the video and of an allowed duration: a handle
 * that would break a duration limit moves the other handle with it.
 */
export function moveRange(
  range: ClipRange,
  part: RangePart,
  offsetMs: number,
  videoDurationMs: number,
): ClipRange {
  const lastMs = Math.floor(videoDurationMs);
  const stepMs = Math.round(offsetMs / TIME_STEP_MS) * TIME_STEP_MS;
  switch (part) {
    case "start": {
      const startMs = clampTime(range.startMs + stepMs, 0, lastMs - MIN_CLIP_DURATION_MS);
      const endMs = clampTime(
        range.endMs,
        startMs + MIN_CLIP_DURATION_MS,
        startMs + MAX_CLIP_DURATION_MS,
      );
      return { startMs, endMs };
    }
    case "end": {
      const endMs = clampTime(range.endMs + stepMs, MIN_CLIP_DURATION_MS, lastMs);
      const startMs = clampTime(
        range.startMs,
        endMs - MAX_CLIP_DURATION_MS,
        endMs - MIN_CLIP_DURATION_MS,
      );
      return { startMs, endMs };
    }
    case "whole": {
      const shiftMs = clampTime(stepMs, -range.startMs, lastMs - range.endMs);
      return { startMs: range.startMs + shiftMs, endMs: range.endMs + shiftMs };
    }
  }
}
