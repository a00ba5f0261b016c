import type { Wallpaper } from "../../domain/wallpaper";
import { strings } from "../../i18n";
import { common } from "../../i18n/common";
import { useRuntime } from "../../store/StoreProvider";
import { useDialogs } from "../../ui/useDialogs";

const text = strings.live.confirmation;

/**
 * Returns a function that explains the system picker before a video change opens it. It resolves
 * true at once while our WallpaperService is applied, and false if the user cancels.
 */
export function useConfirmOwnService(): () => Promise<boolean> {
  const { liveWallpapers } = useRuntime().services;
  const { confirm } = useDialogs();
  return async () =>
    (await liveWallpapers.getAppliedComponent()) === liveWallpapers.ownComponent ||
    confirm({ title: text.videoTitle, message: text.videoMessage, confirmLabel: common.continue });
}

/** Returns a function that explains the system picker, if setting `wallpaper` will open it. */
export function useConfirmLiveChange(): (wallpaper: Wallpaper) => Promise<boolean> {
  const { liveWallpapers } = useRuntime().services;
  const { confirm } = useDialogs();
  const confirmOwnService = useConfirmOwnService();

  return async ({ kind, liveComponent, title }) => {
    if (kind === "static") return true;
    if (kind === "video") return confirmOwnService();
    if ((await liveWallpapers.getAppliedComponent()) === liveComponent) return true;
    return confirm({
      title: text.liveTitle,
      message: text.liveMessage(title),
      confirmLabel: common.continue,
    });
  };
}
