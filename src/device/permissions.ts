import type { PermissionResponse } from "expo";
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from "expo-location";
import { getPermissionsAsync, requestPermissionsAsync } from "expo-media-library";

import { nativePhoneState } from "../../modules/phone-state";
import { nativePickerConfirmation } from "../../modules/picker-confirmation";
import type { Permissions, PermissionStatus } from "../services/phone";

function toStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return "granted";
  return canAskAgain ? "denied" : "blocked";
}

/** Before Android 13 the permission does not exist, and only the app's switch decides. */
async function toNotificationStatus(response: PermissionResponse): Promise<PermissionStatus> {
  if (await nativePhoneState.areNotificationsEnabled()) return "granted";
  return toStatus(response) === "denied" ? "denied" : "blocked";
}

export const permissions: Permissions = {
  async getStatus(name) {
    switch (name) {
      case "location":
        return toStatus(await getForegroundPermissionsAsync());
      case "media":
        return toStatus(await getPermissionsAsync(false, ["photo", "video"]));
      case "notifications":
        return toNotificationStatus(await nativePhoneState.getNotificationPermission());
      case "accessibility":
        return (await nativePickerConfirmation.isEnabled()) ? "granted" : "denied";
      case "battery":
        return (await nativePhoneState.isIgnoringBatteryOptimizations()) ? "granted" : "denied";
    }
  },

  async request(name) {
    switch (name) {
      case "location":
        return toStatus(await requestForegroundPermissionsAsync());
      case "media":
        return toStatus(await requestPermissionsAsync(false, ["photo", "video"]));
      case "notifications":
        return toNotificationStatus(await nativePhoneState.requestNotificationPermission());
    }
  },

  openSettings: (page) => nativePhoneState.openSettings(page),
};
