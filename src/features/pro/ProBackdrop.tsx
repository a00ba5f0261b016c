import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { FadingPicture } from "../../ui/FadingPicture";

import { wallpaperPalette } from "../../ui/tokens";
import type { ProArt } from "./proArt";

const FADE_COLORS = [`${wallpaperPalette.background}00`, wallpaperPalette.background] as const;

/** Raises the picture, whose subject would lie under the offer, and fades out its bottom edge. */
export function ProBackdrop({ art }: { art: ProArt }): ReactElement {
  return (
    <View style={styles.frame}>
      <FadingPicture source={art.preview} label={art.name} />
      <LinearGradient colors={FADE_COLORS} style={styles.fade} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: "absolute", top: "-24%", width: "100%", height: "100%" },
  fade: { position: "absolute", bottom: -1, width: "100%", height: "20%" },
});
