import type { ReactElement, ReactNode } from "react";
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Icon, type IconName } from "./Icon";
import { usePalette } from "./palette";
import { Text } from "./Text";
import { radius, sizes, spacing } from "./tokens";
import { Touchable, type TouchableProps } from "./Touchable";

export interface ChipProps extends Omit<TouchableProps, "children" | "disabled" | "role"> {
  label: string;
  icon?: IconName;
  /** Shows that the chip opens something. */
  hasChevron?: boolean;
  isSelected?: boolean;
  isDisabled?: boolean;
  role?: "button" | "checkbox" | "radio" | "tab";
}

export function Chip({
  label,
  icon,
  hasChevron,
  isSelected = false,
  isDisabled,
  role = "button",
  accessibilityLabel = label,
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  const palette = usePalette();
  const color = isSelected ? "onAccent" : "text";
  const isCheckable = role === "checkbox" || role === "radio";
  const backgroundColor = isSelected ? palette.accent : palette.control;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isCheckable ? isSelected : undefined}
      aria-selected={isCheckable ? undefined : isSelected}
      disabled={isDisabled}
      style={[styles.target, style]}
      {...touchableProps}
    >
      <View style={[styles.capsule, { backgroundColor, borderColor: palette.border }]}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {hasChevron && (
          <View style={styles.chevron}>
            <Icon name="chevron_right" size={18} color={color} />
          </View>
        )}
      </View>
    </Touchable>
  );
}

interface ChipGroupProps {
  children: ReactNode;
  /** One horizontally scrolling line with the screen margins, instead of wrapped lines. */
  isScrollable?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ChipGroup({ children, isScrollable, style }: ChipGroupProps): ReactElement {
  if (!isScrollable) return <View style={[styles.wrappedGroup, style]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scrollView, style]}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexShrink: 1,
    justifyContent: "center",
  },
  capsule: {
    minHeight: sizes.chip,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 13,
    borderRadius: radius.full,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  chevron: { marginHorizontal: -spacing.xs },
  wrappedGroup: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
  scrollView: { flexGrow: 0, flexShrink: 0 },
  scrollContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
