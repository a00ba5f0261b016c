import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { playHaptic } from "../../../ui/haptics";
import { usePalette } from "../../../ui/palette";
import { Text } from "../../../ui/Text";
import { radius, sizes, spacing } from "../../../ui/tokens";
import { Touchable } from "../../../ui/Touchable";

interface OptionGridProps {
  options: readonly number[];
  selection: readonly number[];
  /** Fewer where the cells would be narrower than a touch target. */
  maxColumnCount: number;
  role: "radio" | "checkbox";
  /** Gives unselected options a fill too. */
  isFilled?: boolean;
  getLabel: (option: number) => string;
  getAccessibilityLabel: (option: number) => string;
  onPress: (option: number) => void;
}

/** Evens out the rows of a narrow grid, so that seven options wrap as four and three. */
function getColumnCount(optionCount: number, maxColumnCount: number, width: number): number {
  const fittingCount = Math.max(1, Math.floor(width / sizes.touchTarget));
  if (fittingCount >= maxColumnCount) return maxColumnCount;
  return Math.ceil(optionCount / Math.ceil(optionCount / fittingCount));
}

/** Equal columns of short options, such as weekdays, months or the days of a month. */
export function OptionGrid({
  options,
  selection,
  maxColumnCount,
  role,
  isFilled = false,
  getLabel,
  getAccessibilityLabel,
  onPress,
}: OptionGridProps): ReactElement {
  const palette = usePalette();
  const unselectedStyle = isFilled && {
    backgroundColor: palette.control,
    borderColor: palette.border,
  };
  const [width, setWidth] = useState(Infinity);
  const columnCount = getColumnCount(options.length, maxColumnCount, width);
  const cellWidth = `${Math.floor(10_000 / columnCount) / 100}%` as const;
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.grid}>
      {options.map((option) => {
        const isSelected = selection.includes(option);
        return (
          <Touchable
            key={option}
            role={role}
            aria-label={getAccessibilityLabel(option)}
            aria-checked={isSelected}
            onPress={() => {
              playHaptic("tick");
              onPress(option);
            }}
            style={[styles.cell, { width: cellWidth }]}
          >
            <View
              style={[
                styles.capsule,
                isSelected ? { backgroundColor: palette.accent } : unselectedStyle,
              ]}
            >
              <Text
                variant="label"
                color={isSelected ? "onAccent" : "text"}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {getLabel(option)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -spacing.xs },
  cell: { height: sizes.touchTarget, padding: spacing.xs / 2 },
  capsule: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: "transparent",
  },
});
