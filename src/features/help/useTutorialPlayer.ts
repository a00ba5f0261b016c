import { useEvent, useEventListener } from "expo";
import type { VideoPlayer } from "expo-video";
import { useEffect, useState } from "react";

import { useLoopingPlayer } from "../video/useLoopingPlayer";

const TIME_UPDATE_INTERVAL_S = 0.1;

export interface TutorialPlayer {
  player: VideoPlayer;
  positionMs: number;
  hasFailed: boolean;
}

function enableTimeUpdates(player: VideoPlayer): void {
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_S;
}

/** Loops a bundled video while `isPlaying`, and reports its position. */
export function useTutorialPlayer(video: number, isPlaying: boolean): TutorialPlayer {
  const player = useLoopingPlayer(video, isPlaying);
  const [positionMs, setPositionMs] = useState(0);
  const { status } = useEvent(player, "statusChange", { status: player.status });

  useEffect(() => enableTimeUpdates(player), [player]);
  useEventListener(player, "timeUpdate", ({ currentTime }) => setPositionMs(currentTime * 1000));

  return { player, positionMs, hasFailed: status === "error" };
}
