import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { type ColorName, usePalette } from "./palette";
import { typography } from "./tokens";

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: "left" | "center" | "right";
}

const TITLE_MAX_FONT_SCALE = 1.4;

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
      maxFontSizeMultiplier={variant === "title" ? TITLE_MAX_FONT_SCALE : undefined}
      style={[typography[variant], { color: palette[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
