import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette } from "./palette";
import { Text } from "./Text";
import { radius, spacing } from "./tokens";

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** The accessibility label; also shown above the bar when `detail` is given. */
  label: string;
  detail?: string;
}

export function ProgressBar({ progress, label, detail }: ProgressBarProps): ReactElement {
  const palette = usePalette();
  const percent = Math.round(Math.min(1, Math.max(0, progress || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      {detail !== undefined && (
        <View style={styles.texts}>
          <Text style={styles.label}>{label}</Text>
          <Text variant="caption" color="secondary">
            {detail}
          </Text>
        </View>
      )}
      <View style={[styles.track, { backgroundColor: `${palette.secondary}40` }]}>
        <View style={[styles.track, { width: `${percent}%`, backgroundColor: palette.accent }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 10 },
  texts: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
  label: { flexShrink: 1 },
  track: { height: 4, borderRadius: radius.full },
});
