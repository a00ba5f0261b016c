import type { PermissionName, Permissions, PermissionStatus } from "../../src/services/phone";

export interface FakePermissions {
  service: Permissions;
  state: {
    statuses: Record<PermissionName, PermissionStatus>;
    /** The user's answer to each system dialog, unless a prompt asks for it. */
    answer: PermissionStatus;
    requestedNames: PermissionName[];
    openedSettingsPages: (PermissionName | "appInfo")[];
  };
  isGranted(name: PermissionName): boolean;
  /** Revokes everything, as an install does. */
  reset(): void;
}

const INSTALL_STATUSES: Record<PermissionName, PermissionStatus> = {
  location: "denied",
  media: "denied",
  accessibility: "denied",
  notifications: "denied",
  battery: "denied",
};

export type PermissionPrompt = (name: PermissionName) => Promise<PermissionStatus>;

export function createFakePermissions(promptPermission?: PermissionPrompt): FakePermissions {
  const state: FakePermissions["state"] = {
    statuses: { ...INSTALL_STATUSES },
    answer: "granted",
    requestedNames: [],
    openedSettingsPages: [],
  };

  return {
    service: {
      getStatus: async (name) => state.statuses[name],
      async request(name) {
        state.requestedNames.push(name);
        if (state.statuses[name] === "denied") {
          state.statuses[name] = (await promptPermission?.(name)) ?? state.answer;
        }
        return state.statuses[name];
      },
      async openSettings(page) {
        state.openedSettingsPages.push(page);
      },
    },
    state,
    isGranted: (name) => state.statuses[name] === "granted",
    reset() {
      state.statuses = { ...INSTALL_STATUSES };
    },
  };
}
