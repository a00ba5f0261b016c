import type { TextStyle } from "react-native";

export interface Palette {
  scheme: "light" | "dark";
  background: string;
  sheet: string;
  card: string;
  /** Fill of chips, tonal buttons and tracks. */
  control: string;
  /** Hairline around cards and controls; visible only over a wallpaper. */
  border: string;
  divider: string;
  pressed: string;
  text: string;
  secondary: string;
  accent: string;
  onAccent: string;
  /** Seed of the Material color scheme that native controls use. */
  nativeSeed: string;
  error: string;
  onError: string;
  errorContainer: string;
  warning: string;
  warningContainer: string;
  success: string;
}

export const lightPalette: Palette = {
  scheme: "light",
  background: "#F7F4FA",
  sheet: "#F7F4FA",
  card: "#ECE8F1",
  control: "#DDD7E6",
  border: "transparent",
  divider: "#F7F4FA",
  pressed: "rgba(28, 26, 34, 0.08)",
  text: "#1C1A22",
  secondary: "#5D5868",
  accent: "#5443B8",
  onAccent: "#FFFFFF",
  nativeSeed: "#5443B8",
  error: "#A8231B",
  onError: "#FFFFFF",
  errorContainer: "#FBE2DF",
  warning: "#7A4A00",
  warningContainer: "#FCE9CC",
  success: "#1B6638",
};

export const darkPalette: Palette = {
  scheme: "dark",
  background: "#121118",
  sheet: "#17151E",
  card: "#211F29",
  control: "#353241",
  border: "transparent",
  divider: "#121118",
  pressed: "rgba(242, 239, 247, 0.08)",
  text: "#F2EFF7",
  secondary: "#AAA5B6",
  accent: "#FFB872",
  onAccent: "#3A1F00",
  nativeSeed: "#FFB872",
  error: "#FFB4AB",
  onError: "#561410",
  errorContainer: "#3A1D1F",
  warning: "#FFCF8F",
  warningContainer: "#362816",
  success: "#8FD9A8",
};

export const wallpaperPalette: Palette = {
  ...darkPalette,
  card: "rgba(12, 10, 24, 0.4)",
  control: "rgba(12, 10, 24, 0.48)",
  border: "rgba(255, 255, 255, 0.18)",
  divider: "rgba(255, 255, 255, 0.14)",
  pressed: "rgba(255, 255, 255, 0.12)",
  text: "#FFFFFF",
  secondary: "#F0EEF5",
  accent: "#FFFFFF",
  onAccent: "#17133A",
  errorContainer: "rgba(58, 20, 24, 0.88)",
  warningContainer: "rgba(48, 32, 12, 0.88)",
};

/** The lowest scrim opacity at which wallpaper text keeps 4.5:1 contrast on a white image. */
export const SCRIM_OPACITY = 0.6;

/** The same for text on a card, which adds its own tone. */
export const CARD_SCRIM_OPACITY = 0.35;

export function getScrimColor(opacity: number): string {
  return `rgba(8, 6, 20, ${opacity})`;
}

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { thumbnail: 10, tile: 14, card: 20, sheet: 28, full: 999 } as const;

export const sizes = { touchTarget: 48, button: 54, chip: 38, row: 60, icon: 24 } as const;

export const typography = {
  title: { fontSize: 32, lineHeight: 40, fontWeight: "500", letterSpacing: -0.3 },
  headline: { fontSize: 22, lineHeight: 28, fontWeight: "500" },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: "500" },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: "500" },
  bodySmall: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 13, lineHeight: 18 },
  captionSmall: { fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;
