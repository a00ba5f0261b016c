import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import type { ThumbnailSource } from "./Thumbnail";

const CROSS_FADE_DURATION_MS = 350;

interface FadingPictureProps {
  source: ThumbnailSource | undefined;
  /** The accessibility label. Without one the picture is decorative. */
  label?: string;
  testID?: string;
}

/** Fills its parent, and cross-fades when `source` changes. */
export function FadingPicture({
  source,
  label = "",
  testID,
}: FadingPictureProps): ReactElement | null {
  const isMotionReduced = useReducedMotion();
  // An Image without a source would keep showing the previous picture.
  if (!source) return null;
  return (
    <Image
      source={source}
      accessibilityLabel={label}
      contentFit="cover"
      transition={isMotionReduced ? 0 : CROSS_FADE_DURATION_MS}
      style={styles.picture}
      testID={testID}
    />
  );
}

const styles = StyleSheet.create({
  picture: { position: "absolute", inset: 0, pointerEvents: "none" },
});
