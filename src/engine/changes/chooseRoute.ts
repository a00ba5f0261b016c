import type { Target } from "../../domain/fields";
import type { WallpaperKind } from "../../domain/wallpaper";

export type Route = "systemStill" | "ownService" | "systemPicker";

export interface RouteInput {
  kind: WallpaperKind;
  target: Target;
  isOwnServiceApplied: boolean;
  themeHasVideo: boolean;
}

export function chooseRoute({
  kind,
  target,
  isOwnServiceApplied,
  themeHasVideo,
}: RouteInput): Route {
  switch (kind) {
    case "live":
      return "systemPicker";
    case "video":
      return isOwnServiceApplied ? "ownService" : "systemPicker";
    case "static":
      // A system still on the home screen would displace our service, which the next video needs.
      return isOwnServiceApplied && themeHasVideo && target !== "lock"
        ? "ownService"
        : "systemStill";
  }
}
