import Constants from "expo-constants";
import { manufacturer } from "expo-device";
import { getCalendars, getLocales, Weekday } from "expo-localization";
import { AppState, Linking } from "react-native";

import { nativePhoneState } from "../../modules/phone-state";
import type { Phone } from "../services/phone";

export const phone: Phone = {
  appVersion: Constants.expoConfig?.version ?? "unknown",
  manufacturer,
  getState: () => nativePhoneState.getState(),

  getLocale() {
    const [locale] = getLocales();
    const [calendar] = getCalendars();
    return {
      languageTag: locale.languageTag,
      regionCode: locale.regionCode,
      is24Hour: calendar.uses24hourClock ?? true,
      firstWeekday: (calendar.firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
      temperatureUnit: locale.temperatureUnit === "fahrenheit" ? "F" : "C",
    };
  },

  onForeground(listener) {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") listener();
    });
    return () => subscription.remove();
  },

  async openUrl(url) {
    await Linking.openURL(url);
  },
};
