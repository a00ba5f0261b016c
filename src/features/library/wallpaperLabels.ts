import type { Wallpaper, WallpaperKind } from "../../domain/wallpaper";
import type { EngineStatus } from "../../engine/types";
import { strings } from "../../i18n";
import type { IconName } from "../../ui/Icon";

export const KIND_ICONS: Record<WallpaperKind, IconName> = {
  static: "image",
  live: "motion_photos_on",
  video: "play_arrow",
};

/** Says why a wallpaper has no picture; null if its file is present. */
export function getAbsence({
  missing,
  origin,
}: Wallpaper): { icon: IconName; label: string } | null {
  if (!missing) return null;
  return origin === "bundled"
    ? { icon: "cloud_download", label: strings.library.notDownloaded }
    : { icon: "broken_image", label: strings.library.fileMissing };
}

/** Names the screens that show a wallpaper; undefined if none does. */
export function getCurrentLabel(
  wallpaperId: string,
  status: EngineStatus | undefined,
): string | undefined {
  const isOnHome = status?.shownWallpaperIds.home === wallpaperId;
  const isOnLock = status?.shownWallpaperIds.lock === wallpaperId;
  if (isOnHome && isOnLock) return strings.library.current;
  if (isOnHome) return strings.library.currentOnHome;
  return isOnLock ? strings.library.currentOnLock : undefined;
}
