import { useWindowDimensions } from "react-native";

const MIN_HEIGHT = 720;

/** False on a short screen or with large text, where an illustration would push content out. */
export function useHasRoomForIllustration(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale >= MIN_HEIGHT;
}
