import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { starterAssets } from "../../../assets/starter";

const BLUR_RADIUS = 24;

/** Fills its parent, which must clip, with a category's starter wallpaper out of focus. */
export function Backdrop({ categoryId }: { categoryId: string }): ReactElement {
  return (
    <Image
      source={starterAssets[categoryId]?.thumbnail}
      accessibilityLabel=""
      blurRadius={BLUR_RADIUS}
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  // The blur fades at the image's edges, so they lie outside the parent.
  image: { position: "absolute", inset: -2 * BLUR_RADIUS },
});
