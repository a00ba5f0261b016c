import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { getScrimColor, SCRIM_OPACITY } from "./tokens";

const FADE_HEIGHT = 140;

// A smoothstep curve, because a linear fade shows an edge at both ends.
const FADE_SHARES = [0.84, 0.68, 0.5, 0.32, 0.16, 0.04, 0];

interface ScrimProps {
  edge: "top" | "bottom";
  opacity?: number;
}

/** Darkens its parent, which touches the given screen edge, and fades out beyond it. */
export function Scrim({ edge, opacity = SCRIM_OPACITY }: ScrimProps): ReactElement {
  const isTop = edge === "top";
  const getColor = (share: number): string => getScrimColor(opacity * share);

  return (
    <View style={[styles.scrim, isTop ? styles.top : styles.bottom]}>
      <View style={[styles.solid, { backgroundColor: getColor(1) }]} />
      <LinearGradient
        colors={[getColor(1), getColor(0.96), ...FADE_SHARES.map(getColor)]}
        start={{ x: 0, y: isTop ? 0 : 1 }}
        end={{ x: 0, y: isTop ? 1 : 0 }}
        style={styles.fade}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: "absolute", left: 0, right: 0, pointerEvents: "none" },
  top: { top: 0, bottom: -FADE_HEIGHT },
  bottom: { top: -FADE_HEIGHT, bottom: 0, flexDirection: "column-reverse" },
  solid: { flex: 1 },
  fade: { height: FADE_HEIGHT },
});
