import { AppState } from "react-native";

import { nativeLiveWallpaper } from "../../modules/live-wallpaper";
import { nativePickerConfirmation } from "../../modules/picker-confirmation";
import type { LiveWallpapers } from "../services/wallpapers";

/**
 * The view IDs of the picker's confirm buttons, which are the same in every language. The choice
 * of screens comes first, since it opens over the "Set wallpaper" button.
 */
function getConfirmViewIds(pickerPackage: string): string[] {
  const names = [
    "set_both_wallpaper_button",
    "button_set",
    "apply_button",
    "next_button",
    "button_set_wallpaper",
    "action_apply",
    "preview_attribution_pane_set_wallpaper_button",
    "set_wallpaper",
  ];
  return ["android:id/text1", ...names.map((name) => `${pickerPackage}:id/${name}`)];
}

async function openAndConfirmPicker(component: string, timeoutMs: number): Promise<boolean> {
  const pickerPackage = await nativeLiveWallpaper.getPickerPackage();
  if (pickerPackage === null) return false;
  const viewIds = getConfirmViewIds(pickerPackage);
  await nativePickerConfirmation.startConfirmation(pickerPackage, viewIds, timeoutMs);
  let isOpen = false;
  try {
    isOpen = await nativeLiveWallpaper.openPicker(component);
    return isOpen;
  } finally {
    if (!isOpen) await nativePickerConfirmation.cancelConfirmation();
  }
}

export const liveWallpapers: LiveWallpapers = {
  ownComponent: nativeLiveWallpaper.ownComponent,
  isInstalled: (component) => nativeLiveWallpaper.isInstalled(component),
  getAppliedComponent: () => nativeLiveWallpaper.getAppliedComponent(),
  cancelPickerNotification: () => nativeLiveWallpaper.cancelPickerNotification(),
  showPickerNotification: (component, { channelName, title, body }) =>
    nativeLiveWallpaper.showPickerNotification(component, channelName, title, body),

  async listInstalled() {
    const wallpapers = await nativeLiveWallpaper.listInstalled();
    return wallpapers.filter(({ component }) => component !== nativeLiveWallpaper.ownComponent);
  },

  setOwnContent: (content) =>
    content.kind === "static"
      ? nativeLiveWallpaper.setOwnImage(content.uri)
      : nativeLiveWallpaper.setOwnVideo(content.uri, content.scale === "fit", content.muted),

  async openPicker(component, confirmTimeoutMs) {
    if (confirmTimeoutMs !== null) return openAndConfirmPicker(component, confirmTimeoutMs);
    // The user's own choice must not be confirmed by an earlier request.
    await nativePickerConfirmation.cancelConfirmation();
    // The system drops an Activity start from the background without an error.
    return AppState.currentState === "active" && nativeLiveWallpaper.openPicker(component);
  },
};
