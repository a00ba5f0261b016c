import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import type { Wallpaper } from "../../domain/wallpaper";
import { MATTE_COLOR } from "../../render/drawWallpaper";
import { SkyGradient } from "../live/SkyGradient";
import { VideoPreview } from "../video/VideoPreview";

/** Live wallpapers offer only a small thumbnail, whose pixels would show at full size. */
const LIVE_THUMBNAIL_BLUR_RADIUS = 16;

interface WallpaperPictureProps {
  wallpaper: Wallpaper;
  /** Applies to a video. */
  isPlaying?: boolean;
  /** Called if a still image cannot be loaded. */
  onError?: () => void;
}

/** Fills its parent with a wallpaper of any kind, in the crop that the screen gets. */
export function WallpaperPicture({
  wallpaper,
  isPlaying,
  onError,
}: WallpaperPictureProps): ReactElement {
  // The matte waits for the picture, so that the screen does not flash white.
  const [isLoaded, setIsLoaded] = useState(false);
  if (wallpaper.kind === "video") {
    return <VideoPreview wallpaper={wallpaper} isPlaying={isPlaying} />;
  }

  const isLive = wallpaper.kind === "live";
  if (isLive && !wallpaper.thumbUri) return <SkyGradient style={styles.picture} />;
  return (
    <Image
      source={isLive ? wallpaper.thumbUri : wallpaper.uri}
      blurRadius={isLive ? LIVE_THUMBNAIL_BLUR_RADIUS : 0}
      accessibilityLabel=""
      contentFit="cover"
      onError={isLive ? undefined : onError}
      onLoad={() => setIsLoaded(true)}
      style={[styles.picture, isLoaded && !isLive && { backgroundColor: MATTE_COLOR }]}
    />
  );
}

const styles = StyleSheet.create({
  picture: { position: "absolute", inset: 0, pointerEvents: "none" },
});
