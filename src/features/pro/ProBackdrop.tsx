import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { wallpaperPalette } from "../../ui/tokens";
import type { ProArt } from "./proArt";

const CROSSFADE_MS = 300;
const FADE_COLORS = [`${wallpaperPalette.background}00`, wallpaperPalette.background] as const;

/** Raises the picture, whose subject would lie under the offer, and fades out its bottom edge. */
export function ProBackdrop({ art }: { art: ProArt }): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <View style={styles.frame}>
      <Image
        source={art.preview}
        accessibilityLabel={art.name}
        contentFit="cover"
        transition={isMotionReduced ? 0 : CROSSFADE_MS}
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient colors={FADE_COLORS} style={styles.fade} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: "absolute", top: "-24%", width: "100%", height: "100%" },
  fade: { position: "absolute", bottom: -1, width: "100%", height: "20%" },
});
