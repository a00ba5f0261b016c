import { useEvent, useEventListener } from "expo";
import type { VideoPlayer } from "expo-video";
import { useEffect } from "react";
import { type SharedValue, useSharedValue } from "react-native-reanimated";

import type { ClipSettings } from "./clipSettings";
import { useLoopingPlayer } from "./useLoopingPlayer";

const TIME_UPDATE_INTERVAL_S = 0.05;
/** A seek can land slightly before its target. */
const SEEK_TOLERANCE_MS = 100;

export interface ClipPlayer {
  player: VideoPlayer;
  positionMs: SharedValue<number>;
  hasFailed: boolean;
  seekTo: (timeMs: number) => void;
}

function configurePlayer(player: VideoPlayer, muted: boolean): void {
  player.muted = muted;
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_S;
}

function seekPlayer(player: VideoPlayer, timeMs: number): void {
  player.currentTime = timeMs / 1000;
}

/** Loops the part of a video from `startMs` to `endMs`. */
export function useClipPlayer(
  uri: string,
  { startMs, endMs, muted }: ClipSettings,
  isPlaying: boolean,
): ClipPlayer {
  const player = useLoopingPlayer(uri, isPlaying);
  const positionMs = useSharedValue(startMs);
  const { status } = useEvent(player, "statusChange", { status: player.status });

  function seekTo(timeMs: number): void {
    seekPlayer(player, timeMs);
    positionMs.set(timeMs);
  }

  useEffect(() => configurePlayer(player, muted), [player, muted]);

  useEventListener(player, "timeUpdate", ({ currentTime }) => {
    if (!isPlaying) return;
    const timeMs = currentTime * 1000;
    if (timeMs >= endMs || timeMs < startMs - SEEK_TOLERANCE_MS) seekTo(startMs);
    else positionMs.set(timeMs);
  });

  return { player, positionMs, hasFailed: status === "error", seekTo };
}
