import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "./Icon";
import { type ColorName, usePalette } from "./palette";
import { Text } from "./Text";
import { radius, sizes, spacing } from "./tokens";
import { Touchable, type TouchableProps } from "./Touchable";

export interface IconButtonProps extends Omit<TouchableProps, "children" | "disabled"> {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  /** "round" has a translucent disc. */
  variant?: "plain" | "round";
  /** Visible text below the icon. */
  caption?: string;
  /** Diameter: 54 for "round" and 48 for "plain" by default. */
  size?: number;
  color?: ColorName;
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = "plain",
  caption,
  size = variant === "round" ? sizes.button : sizes.touchTarget,
  color = "text",
  isSelected,
  isDisabled,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      style={[styles.target, style]}
      {...touchableProps}
    >
      <View
        style={[
          styles.disc,
          { width: size, height: size },
          variant === "round" && { backgroundColor: palette.control, borderColor: palette.border },
          isSelected && { backgroundColor: palette.accent },
        ]}
      >
        <Icon name={icon} color={isSelected ? "onAccent" : color} />
      </View>
      {caption !== undefined && (
        <Text variant="captionSmall" align="center" maxFontSizeMultiplier={1.5}>
          {caption}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: "center", gap: spacing.xs },
  disc: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: "transparent",
  },
});
