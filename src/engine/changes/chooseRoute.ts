import type { Target } from "../../domain/fields";
import type { WallpaperKind } from "../../domain/wallpaper";

export type Route = "systemStill" | "ownService" | "systemPicker";

export interface RouteInput {
  kind: WallpaperKind;
  target: Target;
  isOwnServiceApplied: boolean;
  themeHasVideo: boolean;
  /** The user is in the app, and has just been told about the picker. */
  isActivation: boolean;
}

export function chooseRoute(input: RouteInput): Route {
  const { kind, target, isOwnServiceApplied, themeHasVideo, isActivation } = input;
  switch (kind) {
    case "live":
      return "systemPicker";
    case "video":
      return isOwnServiceApplied ? "ownService" : "systemPicker";
    case "static":
      if (!themeHasVideo || target === "lock") return "systemStill";
      // A system still on the home screen would displace our service, which the next video needs.
      if (isOwnServiceApplied) return "ownService";
      return isActivation ? "systemPicker" : "systemStill";
  }
}
