import { useWindowDimensions } from "react-native";

const LARGE_FONT_SCALE = 1.5;

/** True where texts side by side would break their words, so that a layout stacks them. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
