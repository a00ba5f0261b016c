import type { PermissionName, PermissionStatus } from "../../services/phone";
import { api } from "../../store/api";
import type { Runtime } from "../../store/runtime";
import { listMissingNeeds, type MissingNeed } from "./missingNeeds";

export type PermissionStatuses = Record<PermissionName, PermissionStatus>;

async function getPermissionStatuses({ services }: Runtime): Promise<PermissionStatuses> {
  const [location, media, accessibility, notifications, battery] = await Promise.all([
    services.permissions.getStatus("location"),
    services.permissions.getStatus("media"),
    services.permissions.getStatus("accessibility"),
    services.permissions.getStatus("notifications"),
    services.permissions.getStatus("battery"),
  ]);
  return { location, media, accessibility, notifications, battery };
}

export const { useMissingNeedsQuery, usePermissionStatusesQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    missingNeeds: build.query<MissingNeed[], void>({
      query: () => listMissingNeeds,
      providesTags: [
        "engine",
        "location",
        "permissions",
        "settings",
        "themes",
        "wallpapers",
        "weather",
      ],
    }),
    permissionStatuses: build.query<PermissionStatuses, void>({
      query: () => getPermissionStatuses,
      providesTags: ["permissions"],
    }),
  }),
});
