import NativeSlider from "@react-native-community/slider";
import { type ReactElement, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Card } from "./Card";
import { playHaptic } from "./haptics";
import { Icon, type IconName } from "./Icon";
import { usePalette } from "./palette";
import { Text } from "./Text";
import { radius, sizes, spacing } from "./tokens";

export interface SliderProps {
  label: string;
  value: number;
  minimumValue: number;
  maximumValue: number;
  step: number;
  /** Called for each step. The value label follows the drag even if `value` does not. */
  onValueChange?: (value: number) => void;
  onSlidingComplete?: (value: number) => void;
  formatValue?: (value: number) => string;
  /** "row" goes inside a card, with the label above. "capsule" stands alone, on one line. */
  variant?: "row" | "capsule";
  icon?: IconName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Slider({
  label,
  value,
  minimumValue,
  maximumValue,
  onValueChange,
  onSlidingComplete,
  formatValue = String,
  variant = "row",
  icon,
  isDisabled,
  style,
  ...sliderProps
}: SliderProps): ReactElement {
  const palette = usePalette();
  const [shownValue, setShownValue] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setShownValue(value);
  }
  const valueText = formatValue(shownValue);

  // The library treats a value of 0 as absent and shows the minimum, so 0 must not lie above it.
  const offset = Math.max(0, -minimumValue);
  const track = (
    <NativeSlider
      aria-label={label}
      accessibilityLabel={label}
      aria-valuetext={valueText}
      value={value + offset}
      minimumValue={minimumValue + offset}
      maximumValue={maximumValue + offset}
      disabled={isDisabled}
      minimumTrackTintColor={palette.accent}
      maximumTrackTintColor={`${palette.secondary}66`}
      thumbSize={20}
      thumbTintColor={palette.accent}
      onValueChange={(position) => {
        const nextValue = position - offset;
        playHaptic("tick");
        setShownValue(nextValue);
        onValueChange?.(nextValue);
      }}
      onSlidingComplete={(position) => onSlidingComplete?.(position - offset)}
      style={styles.track}
      {...sliderProps}
    />
  );

  if (variant === "capsule") {
    return (
      <Card style={[styles.line, styles.capsule, style]}>
        {icon && <Icon name={icon} />}
        {track}
        <Text variant="label" align="right" style={styles.value}>
          {valueText}
        </Text>
      </Card>
    );
  }
  return (
    <View style={[styles.row, style]}>
      <View style={styles.line}>
        {icon && <Icon name={icon} color="accent" />}
        <Text style={styles.label}>{label}</Text>
        <Text variant="label" color="accent" align="right" style={styles.value}>
          {valueText}
        </Text>
      </View>
      <View style={styles.line}>{track}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xs },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  capsule: { minHeight: sizes.button, paddingHorizontal: 20, borderRadius: radius.full },
  track: { flex: 1, height: sizes.touchTarget },
  label: { flex: 1 },
  value: { minWidth: 36, fontVariant: ["tabular-nums"] },
});
