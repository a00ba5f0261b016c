import { addBatteryLevelListener, addBatteryStateListener } from "expo-battery";
import { Accelerometer, LightSensor } from "expo-sensors";

import { logFailure } from "../services/logger";
import type { Sensors } from "../services/phone";
import { phone } from "./phone";

export const sensors: Sensors = {
  async getAvailability() {
    return {
      light: await LightSensor.isAvailableAsync(),
      accelerometer: await Accelerometer.isAvailableAsync(),
    };
  },

  onLight(listener) {
    const subscription = LightSensor.addListener(({ illuminance }) => listener(illuminance));
    return () => subscription.remove();
  },

  onAcceleration(listener) {
    const subscription = Accelerometer.addListener(({ x, y, z }) => listener(Math.hypot(x, y, z)));
    return () => subscription.remove();
  },

  onPower(listener) {
    let isSubscribed = true;

    // expo-battery reports a plugged-in phone whose charging is paused as not charging.
    function reportPower(): void {
      phone
        .getState()
        .then(({ isCharging, batteryPercent }) => {
          if (isSubscribed) listener({ isCharging, batteryPercent });
        })
        .catch((cause: unknown) => logFailure("Cannot read the power state", cause));
    }

    const subscriptions = [
      addBatteryStateListener(reportPower),
      addBatteryLevelListener(reportPower),
    ];
    reportPower();
    return () => {
      isSubscribed = false;
      subscriptions.forEach((subscription) => subscription.remove());
    };
  },
};
