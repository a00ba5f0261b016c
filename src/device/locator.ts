import { Accuracy, getCurrentPositionAsync, getLastKnownPositionAsync } from "expo-location";

import { HOUR_MS } from "../domain/time";
import { logFailure } from "../services/logger";
import type { Locator } from "../services/phone";

export const locator: Locator = {
  async getCoarseFix() {
    try {
      const { coords } =
        (await getLastKnownPositionAsync({ maxAge: HOUR_MS })) ??
        (await getCurrentPositionAsync({
          accuracy: Accuracy.Low,
          mayShowUserSettingsDialog: false,
        }));
      return { lat: coords.latitude, lon: coords.longitude };
    } catch (cause) {
      // Location is switched off, or the phone has no Google Play services.
      logFailure("No location fix is available", cause);
      return null;
    }
  },
};
