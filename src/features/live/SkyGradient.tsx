import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import type { ViewProps } from "react-native";

const SKY_COLORS = ["#1B1650", "#5443B8", "#E2709A", "#FFB872"] as const;

/** Stands for a live wallpaper, whose own picture only the system can draw. */
export function SkyGradient(props: ViewProps): ReactElement {
  return (
    <LinearGradient
      colors={SKY_COLORS}
      start={{ x: 0.1, y: 0 }}
      end={{ x: 0.9, y: 1 }}
      {...props}
    />
  );
}
