import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import type { Wallpaper } from "../../domain/wallpaper";
import { useVideoClipQuery } from "./queries";
import { useLoopingPlayer } from "./useLoopingPlayer";
import { CONTENT_FIT_BY_SCALE, VideoSurface } from "./VideoSurface";

interface VideoPreviewProps {
  wallpaper: Wallpaper;
  /** By default the video plays unless the system asks for reduced motion. */
  isPlaying?: boolean;
}

/** Fills its parent with a video wallpaper, looping and silent, in its saved scale. */
export function VideoPreview({ wallpaper, isPlaying }: VideoPreviewProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const player = useLoopingPlayer(wallpaper.uri, isPlaying ?? !isMotionReduced);
  const scale = useVideoClipQuery(wallpaper.id).currentData?.scale ?? "fill";
  return (
    <View style={styles.frame}>
      <Image
        source={wallpaper.thumbUri}
        accessibilityLabel=""
        contentFit={CONTENT_FIT_BY_SCALE[scale]}
        style={StyleSheet.absoluteFill}
      />
      <VideoSurface player={player} scale={scale} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: "absolute", inset: 0, backgroundColor: "black", pointerEvents: "none" },
});
