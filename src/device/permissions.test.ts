import { getForegroundPermissionsAsync } from "expo-location";

import { nativePhoneState } from "../../modules/phone-state";
import { permissions } from "./permissions";

jest.mock("expo-location", () => ({ getForegroundPermissionsAsync: jest.fn() }));
jest.mock("expo-media-library", () => ({}));
jest.mock("../../modules/picker-confirmation", () => ({}));
jest.mock("../../modules/phone-state", () => ({
  nativePhoneState: { areNotificationsEnabled: jest.fn(), getNotificationPermission: jest.fn() },
}));

test.each([
  { granted: true, canAskAgain: true, expected: "granted" },
  { granted: false, canAskAgain: true, expected: "denied" },
  { granted: false, canAskAgain: false, expected: "blocked" },
])("location is $expected with canAskAgain $canAskAgain", async ({ expected, ...response }) => {
  (getForegroundPermissionsAsync as jest.Mock).mockResolvedValue(response);

  expect(await permissions.getStatus("location")).toBe(expected);
});

test.each([
  { isEnabled: true, granted: false, canAskAgain: true, expected: "granted" },
  { isEnabled: false, granted: false, canAskAgain: true, expected: "denied" },
  { isEnabled: false, granted: false, canAskAgain: false, expected: "blocked" },
  { isEnabled: false, granted: true, canAskAgain: true, expected: "blocked" },
])(
  "notifications are $expected with switch $isEnabled and permission $granted",
  async ({ expected, isEnabled, ...response }) => {
    jest.mocked(nativePhoneState).areNotificationsEnabled.mockResolvedValue(isEnabled);
    (nativePhoneState.getNotificationPermission as jest.Mock).mockResolvedValue(response);

    expect(await permissions.getStatus("notifications")).toBe(expected);
  },
);
