import { MAX_CLIP_DURATION_MS, MIN_CLIP_DURATION_MS } from "../../domain/limits";
import type { VideoClip } from "../../domain/wallpaper";

export type ClipRange = Pick<VideoClip, "startMs" | "endMs">;
export type ClipSettings = ClipRange & Pick<VideoClip, "muted" | "scale">;

/** The part of a range that a drag moves. */
export type RangePart = "start" | "end" | "whole";

/** The longest part of a video that the trim bar spans. */
export const MAX_SECTION_DURATION_MS = 90_000;

const DEFAULT_CLIP_DURATION_MS = 15_000;
const TIME_STEP_MS = 100;

export function createDefaultClipSettings(videoDurationMs: number): ClipSettings {
  const endMs = Math.min(Math.floor(videoDurationMs), DEFAULT_CLIP_DURATION_MS);
  return { startMs: 0, endMs, muted: true, scale: "fill" };
}

function clampTime(timeMs: number, minMs: number, maxMs: number): number {
  return Math.min(maxMs, Math.max(minMs, timeMs));
}

export function shiftRange({ startMs, endMs }: ClipRange, offsetMs: number): ClipRange {
  return { startMs: startMs + offsetMs, endMs: endMs + offsetMs };
}

/** Returns the longest section that starts at `startMs`, or earlier near the end of the video. */
export function getSection(startMs: number, videoDurationMs: number): ClipRange {
  const endMs = Math.min(startMs + MAX_SECTION_DURATION_MS, Math.floor(videoDurationMs));
  return { startMs: Math.max(0, endMs - MAX_SECTION_DURATION_MS), endMs };
}

/**
 * Moves `part` by `offsetMs`. The result is inside `section` and of an allowed duration: a handle
 * that would break a duration limit moves the other handle with it.
 */
export function moveRange(
  range: ClipRange,
  part: RangePart,
  offsetMs: number,
  section: ClipRange,
): ClipRange {
  const stepMs = Math.round(offsetMs / TIME_STEP_MS) * TIME_STEP_MS;
  switch (part) {
    case "start": {
      const startMs = clampTime(
        range.startMs + stepMs,
        section.startMs,
        section.endMs - MIN_CLIP_DURATION_MS,
      );
      const endMs = clampTime(
        range.endMs,
        startMs + MIN_CLIP_DURATION_MS,
        startMs + MAX_CLIP_DURATION_MS,
      );
      return { startMs, endMs };
    }
    case "end": {
      const endMs = clampTime(
        range.endMs + stepMs,
        section.startMs + MIN_CLIP_DURATION_MS,
        section.endMs,
      );
      const startMs = clampTime(
        range.startMs,
        endMs - MAX_CLIP_DURATION_MS,
        endMs - MIN_CLIP_DURATION_MS,
      );
      return { startMs, endMs };
    }
    case "whole":
      return shiftRange(
        range,
        clampTime(stepMs, section.startMs - range.startMs, section.endMs - range.endMs),
      );
  }
}
