import type { PermissionName } from "../../../src/services/phone";

export const PERMISSION_LABELS: Record<PermissionName, string> = {
  location: "Location",
  media: "Photos and videos",
  notifications: "Notifications",
  accessibility: "Accessibility",
  battery: "Unrestricted battery",
};

export const PERMISSION_NAMES = Object.keys(PERMISSION_LABELS) as PermissionName[];
