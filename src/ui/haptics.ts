import { AndroidHaptics, performAndroidHapticsAsync } from "expo-haptics";

const HAPTICS = {
  tick: AndroidHaptics.Clock_Tick,
  toggle: AndroidHaptics.Context_Click,
  longPress: AndroidHaptics.Long_Press,
  confirm: AndroidHaptics.Virtual_Key,
};

/** Uses only constants that exist on every supported Android version. */
export function playHaptic(kind: keyof typeof HAPTICS): void {
  performAndroidHapticsAsync(HAPTICS[kind]).catch((cause: unknown) => {
    console.warn(`Haptic "${kind}" failed`, cause);
  });
}
