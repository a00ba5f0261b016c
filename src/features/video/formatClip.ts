import { strings } from "../../i18n";
import type { ClipRange, ClipSettings } from "./clipSettings";

/** Formats a position in a video as "m:ss.t". */
export function formatTimestamp(timeMs: number): string {
  const tenths = Math.round(timeMs / 100);
  const seconds = ((tenths % 600) / 10).toFixed(1).padStart(4, "0");
  return `${Math.floor(tenths / 600)}:${seconds}`;
}

export function formatClipDuration({ startMs, endMs }: ClipRange): string {
  return strings.video.duration(Math.round((endMs - startMs) / 100) / 10);
}

export function describeClip(settings: ClipSettings): string {
  const sound = settings.muted ? strings.video.muted : strings.video.soundOn;
  return [formatClipDuration(settings), sound, strings.video.scaleSummaries[settings.scale]].join(
    " · ",
  );
}
