import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "./Card";
import { playHaptic } from "./haptics";
import { Icon, type IconName } from "./Icon";
import { usePalette } from "./palette";
import { Text } from "./Text";
import { radius, sizes, spacing } from "./tokens";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value extends string> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onValueChange: (value: Value) => void;
  /** Uses a track color that stands out from a card. */
  isInCard?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onValueChange,
  isInCard,
}: SegmentedControlProps<Value>): ReactElement {
  const palette = usePalette();
  return (
    <Card
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isInCard && { backgroundColor: palette.control }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? "onAccent" : "text";
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => {
              playHaptic("tick");
              onValueChange(option.value);
            }}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: palette.accent }]}>
              {option.icon && <Icon name={option.icon} size={18} color={color} />}
              <Text
                variant="label"
                color={color}
                align="center"
                maxFontSizeMultiplier={1.5}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: sizes.touchTarget / 2 },
  target: { flex: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
  segment: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.card,
    overflow: "hidden",
  },
  label: { flexShrink: 1 },
});
