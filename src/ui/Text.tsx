import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { type ColorName, usePalette } from "./palette";
import { typography } from "./tokens";

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: "left" | "center" | "right";
}

/** Text that is large already grows less, as it does by itself from Android 14. */
const MAX_FONT_SCALES: Partial<Record<keyof typeof typography, number>> = {
  title: 1.25,
  headline: 1.5,
};

export function Text({
  variant = "body",
  color = "text",
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[typography[variant], { color: palette[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
