import { useIsFocused } from "expo-router";
import { useVideoPlayer, type VideoPlayer, type VideoSource } from "expo-video";
import { useEffect } from "react";

import { useRuntime } from "../../store/StoreProvider";

/** Returns a player that starts muted, and loops while `shouldPlay` and its screen has focus. */
export function useLoopingPlayer(source: VideoSource, shouldPlay: boolean): VideoPlayer {
  const { phone } = useRuntime().services;
  const isPlaying = useIsFocused() && shouldPlay;
  const player = useVideoPlayer(source, (newPlayer) => {
    newPlayer.loop = true;
    newPlayer.muted = true;
    newPlayer.audioMixingMode = "mixWithOthers";
    newPlayer.keepScreenOnWhilePlaying = false;
  });

  useEffect(() => {
    if (!isPlaying) {
      player.pause();
      return undefined;
    }
    player.play();
    // expo-video pauses in the background and does not resume.
    return phone.onForeground(() => player.play());
  }, [player, phone, isPlaying]);

  return player;
}
