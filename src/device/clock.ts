import BackgroundTimer from "react-native-background-timer";

import type { Clock } from "../services/clock";

export const clock: Clock = {
  now: () => Date.now(),
  // React Native's own timers stop in the background and while the screen is off.
  setTimeout(callback, delayMs) {
    const timerId = BackgroundTimer.setTimeout(callback, delayMs);
    return () => BackgroundTimer.clearTimeout(timerId);
  },
};
