import { chooseRoute, type Route, type RouteInput } from "./chooseRoute";

const STILL: RouteInput = {
  kind: "static",
  target: "both",
  isOwnServiceApplied: false,
  themeHasVideo: false,
  isActivation: false,
};
const MIXED = { themeHasVideo: true, isOwnServiceApplied: true };

it.each<[string, Partial<RouteInput>, Route]>([
  ["a still image", {}, "systemStill"],
  [
    "a still image over our service, in a theme without video",
    { isOwnServiceApplied: true },
    "systemStill",
  ],
  ["a still image over our service, in a theme with video", MIXED, "ownService"],
  ["a lock screen image, in a theme with video", { ...MIXED, target: "lock" }, "systemStill"],
  ["a still image after our service was replaced", { themeHasVideo: true }, "systemStill"],
  [
    "the first still image of a theme with video",
    { themeHasVideo: true, isActivation: true },
    "systemPicker",
  ],
  ["a video while our service is applied", { ...MIXED, kind: "video" }, "ownService"],
  ["a video while our service is not applied", { kind: "video" }, "systemPicker"],
  ["another app's live wallpaper", { ...MIXED, kind: "live" }, "systemPicker"],
])("routes %s", (_description, input, expectedRoute) => {
  expect(chooseRoute({ ...STILL, ...input })).toBe(expectedRoute);
});
