import type { TriggerServiceConfig } from "../services/background";
import type { NotificationText } from "../services/wallpapers";

export const notifications = {
  triggerService: (themeName: string): TriggerServiceConfig["notification"] => ({
    channelName: "Automatic changes",
    title: themeName,
    body: "Wallvane is ready to change your wallpaper",
    nextLabel: "Next",
    pauseLabel: "Pause",
  }),
  picker: (wallpaperTitle: string): NotificationText => ({
    channelName: "Wallpapers to confirm",
    title: `${wallpaperTitle} is ready`,
    body: "Tap to set it as your wallpaper",
  }),
};
