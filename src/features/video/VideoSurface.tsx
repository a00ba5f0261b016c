import { type VideoPlayer, VideoView } from "expo-video";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { VideoScale } from "../../domain/wallpaper";

export const CONTENT_FIT_BY_SCALE = { fill: "cover", fit: "contain" } as const;

interface VideoSurfaceProps {
  player: VideoPlayer;
  scale: VideoScale;
}

/** Fills its parent with the player's picture, and takes no touches. */
export function VideoSurface({ player, scale }: VideoSurfaceProps): ReactElement {
  return (
    <View style={styles.frame}>
      <VideoView
        player={player}
        nativeControls={false}
        contentFit={CONTENT_FIT_BY_SCALE[scale]}
        // A SurfaceView is not clipped by its parent, and lags behind a swipe.
        surfaceType="textureView"
        style={styles.video}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "none" },
  video: { width: "100%", height: "100%" },
});
