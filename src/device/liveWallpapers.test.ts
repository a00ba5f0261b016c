import { AppState } from "react-native";

import { nativeLiveWallpaper } from "../../modules/live-wallpaper";
import { nativePickerConfirmation } from "../../modules/picker-confirmation";
import { liveWallpapers } from "./liveWallpapers";

jest.mock("react-native", () => ({ AppState: {} }));
jest.mock("../../modules/live-wallpaper", () => ({
  nativeLiveWallpaper: {
    ownComponent: "app.wallvane/Own",
    listInstalled: jest.fn(),
    setOwnVideo: jest.fn(),
    getPickerPackage: jest.fn(),
    openPicker: jest.fn(),
  },
}));
jest.mock("../../modules/picker-confirmation", () => ({
  nativePickerConfirmation: { startConfirmation: jest.fn(), cancelConfirmation: jest.fn() },
}));

const native = jest.mocked(nativeLiveWallpaper);
const confirmation = jest.mocked(nativePickerConfirmation);
const COMPONENT = "org.example/Waves";

beforeEach(() => {
  jest.resetAllMocks();
  AppState.currentState = "background";
  native.getPickerPackage.mockResolvedValue("system.picker");
  native.openPicker.mockResolvedValue(true);
});

test("the installed list excludes our own service", async () => {
  const waves = { component: COMPONENT, name: "Waves", thumbnailUri: null };
  native.listInstalled.mockResolvedValue([{ ...waves, component: "app.wallvane/Own" }, waves]);

  expect(await liveWallpapers.listInstalled()).toEqual([waves]);
});

test("a video keeps its scale and sound setting", async () => {
  await liveWallpapers.setOwnContent({ kind: "video", uri: "a.mp4", scale: "fit", muted: false });

  expect(native.setOwnVideo).toHaveBeenCalledWith("a.mp4", true, false);
});

test("a confirmation is limited to the picker's package and the timeout", async () => {
  expect(await liveWallpapers.openPicker(COMPONENT, 10_000)).toBe(true);

  expect(confirmation.startConfirmation).toHaveBeenCalledWith(
    "system.picker",
    expect.arrayContaining(["system.picker:id/button_set_wallpaper"]),
    10_000,
  );
  expect(confirmation.cancelConfirmation).not.toHaveBeenCalled();
});

test("a confirmation is cancelled if the picker does not open", async () => {
  native.openPicker.mockResolvedValue(false);

  expect(await liveWallpapers.openPicker(COMPONENT, 10_000)).toBe(false);
  expect(confirmation.cancelConfirmation).toHaveBeenCalled();
});

test("nothing is confirmed on a phone without a system picker", async () => {
  native.getPickerPackage.mockResolvedValue(null);

  expect(await liveWallpapers.openPicker(COMPONENT, 10_000)).toBe(false);
  expect(confirmation.startConfirmation).not.toHaveBeenCalled();
});

test.each([
  ["active", true],
  ["background", false],
] as const)("opening the picker for the user while %s returns %s", async (state, expected) => {
  AppState.currentState = state;

  expect(await liveWallpapers.openPicker(COMPONENT, null)).toBe(expected);
  expect(confirmation.startConfirmation).not.toHaveBeenCalled();
});
