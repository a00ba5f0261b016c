import { AndroidHaptics, performAndroidHapticsAsync } from "expo-haptics";
import { logFailure } from "../services/logger";

const HAPTICS = {
  tick: AndroidHaptics.Clock_Tick,
  toggle: AndroidHaptics.Context_Click,
  longPress: AndroidHaptics.Long_Press,
  confirm: AndroidHaptics.Virtual_Key,
};

/** Uses only constants that exist on every supported Android version. */
export function playHaptic(kind: keyof typeof HAPTICS): void {
  performAndroidHapticsAsync(HAPTICS[kind]).catch((cause: unknown) => {
    logFailure(`Haptic "${kind}" failed`, cause);
  });
}
