import type { Coordinates } from "../domain/fields";
import type { TemperatureUnit } from "../domain/settings";

export type Unsubscribe = () => void;

export interface PhoneState {
  isScreenOn: boolean;
  isLocked: boolean;
  /** Plugged in; a full battery counts. */
  isCharging: boolean;
  batteryPercent: number;
  isDarkMode: boolean;
}

export interface LocalePreferences {
  languageTag: string;
  regionCode: string | null;
  is24Hour: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
  temperatureUnit: TemperatureUnit;
}

export interface Phone {
  readonly appVersion: string;
  readonly manufacturer: string | null;
  /** Works without an Activity. */
  getState(): Promise<PhoneState>;
  getLocale(): LocalePreferences;
  /** Reports each return of the app to the foreground. */
  onForeground(listener: () => void): Unsubscribe;
  openUrl(url: string): Promise<void>;
}

/** Live readings for an open screen. The engine gets its samples from the trigger service. */
export interface Sensors {
  getAvailability(): Promise<{ light: boolean; accelerometer: boolean }>;
  onLight(listener: (lux: number) => void): Unsubscribe;
  onAcceleration(listener: (g: number) => void): Unsubscribe;
  onPower(
    listener: (power: Pick<PhoneState, "isCharging" | "batteryPercent">) => void,
  ): Unsubscribe;
}

export interface Locator {
  /** Needs the foreground and the location permission. Returns null if no fix is available. */
  getCoarseFix(): Promise<Coordinates | null>;
}

/** "battery" is the exemption from battery optimization. */
export type PermissionName = "location" | "media" | "accessibility" | "notifications" | "battery";

/** "blocked" means that the system no longer asks, so only its settings can grant it. */
export type PermissionStatus = "granted" | "denied" | "blocked";

export interface Permissions {
  /** Works without an Activity. */
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system dialog. "accessibility" and "battery" have none: use `openSettings`. */
  request(name: Exclude<PermissionName, "accessibility" | "battery">): Promise<PermissionStatus>;
  /** Opens the system settings page for a permission, or the app's own info page. */
  openSettings(page: PermissionName | "appInfo"): Promise<void>;
}
