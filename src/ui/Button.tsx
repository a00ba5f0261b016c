import type { ReactElement } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Icon, type IconName } from "./Icon";
import { type ColorName, usePalette } from "./palette";
import { Text } from "./Text";
import { type Palette, radius, sizes, spacing } from "./tokens";
import { Touchable } from "./Touchable";

type ButtonVariant = "primary" | "tonal" | "text" | "destructive";

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Chip height, for buttons inside cards and rows. */
  isCompact?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: "onAccent",
  tonal: "accent",
  text: "accent",
  destructive: "onError",
};

function getFillStyle(variant: ButtonVariant, palette: Palette): ViewStyle {
  return {
    primary: { backgroundColor: palette.accent },
    tonal: { backgroundColor: palette.control, borderColor: palette.border, borderWidth: 1 },
    text: {},
    destructive: { backgroundColor: palette.error },
  }[variant];
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isLoading = false,
  isDisabled = false,
  isCompact = false,
  accessibilityLabel = label,
  style,
  testID,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={() => {
        if (!isLoading) onPress();
      }}
      style={[styles.target, style]}
      testID={testID}
    >
      <View style={[styles.capsule, isCompact && styles.compact, getFillStyle(variant, palette)]}>
        {isLoading && <ActivityIndicator aria-hidden size="small" color={palette[color]} />}
        {icon && !isLoading && <Icon name={icon} size={isCompact ? 18 : 22} color={color} />}
        <Text
          variant={isCompact ? "label" : "bodyStrong"}
          color={color}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: "center" },
  capsule: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
  },
  compact: { minHeight: sizes.chip, gap: 6, paddingHorizontal: 14 },
  label: { flexShrink: 1 },
});
