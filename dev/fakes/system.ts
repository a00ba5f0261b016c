import type { Coordinates } from "../../src/domain/fields";
import type { LocalePreferences, Locator, Phone } from "../../src/services/phone";
import type { FakeContext } from "./context";
import { createListeners } from "./listeners";
import type { FakePermissions } from "./permissions";

const PARIS: Coordinates = { lat: 48.8566, lon: 2.3522 };

export interface FakeSystem {
  phone: Phone;
  locator: Locator;
  state: {
    locale: LocalePreferences;
    /** Null while location services have no fix. */
    fix: Coordinates | null;
    openedUrls: string[];
  };
  /** Returns the app to the foreground. */
  resumeApp(): Promise<void>;
}

export function createFakeSystem(
  context: FakeContext,
  permissions: FakePermissions,
  manufacturer: string,
): FakeSystem {
  const foregroundListeners = createListeners();
  const state: FakeSystem["state"] = {
    locale: {
      languageTag: "en-GB",
      regionCode: "GB",
      is24Hour: true,
      firstWeekday: 1,
      temperatureUnit: "C",
    },
    fix: PARIS,
    openedUrls: [],
  };

  return {
    phone: {
      appVersion: "1.0.0",
      manufacturer,
      async getState() {
        const { isScreenOn, isLocked, isCharging, batteryPercent, isDarkMode } = context.device;
        return { isScreenOn, isLocked, isCharging, batteryPercent, isDarkMode };
      },
      getLocale: () => state.locale,
      onForeground: foregroundListeners.add,
      async openUrl(url) {
        state.openedUrls.push(url);
      },
    },
    locator: {
      async getCoarseFix() {
        if (!permissions.isGranted("location")) {
          throw new Error("Not authorized to use location services");
        }
        return state.fix;
      },
    },
    state,
    resumeApp() {
      foregroundListeners.emit();
      return context.settle();
    },
  };
}
