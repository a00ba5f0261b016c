import { formatQuantity } from "./quantity";

export const recovery = {
  titles: {
    database: "Wallvane can't read your library",
    settings: "Wallvane can't read your settings",
    storageFull: "Your phone is out of space",
    unknown: "Wallvane couldn't start",
  },
  messages: {
    database:
      "Nothing has been deleted, and your photos are safe. If trying again doesn't help, restore a backup or start fresh.",
    settings:
      "Your themes, lists and photos are safe. If trying again doesn't help, restore a backup or start fresh.",
    storageFull: "Nothing has been deleted. Free up some space, then try again.",
    unknown: "Nothing has been deleted. Try again, and restart your phone if that doesn't help.",
  },
  tryAgain: "Try again",
  stillFailing: "That didn't work. Nothing was changed.",
  startFresh: "Start fresh",
  startFreshTitle: "Start fresh?",
  startFreshMessages: {
    database:
      "You'll begin with an empty library. The unreadable one stays on this phone, and you can still restore a backup later.",
    settings: "Your settings go back to the standard ones. The unreadable ones stay on this phone.",
  },
  restoreMessage: (themeCount: number, listCount: number, wallpaperCount: number): string =>
    `It holds ${formatQuantity(themeCount, "theme")}, ${formatQuantity(listCount, "list")} and ${formatQuantity(wallpaperCount, "wallpaper")} of yours, and replaces the themes, lists and settings on this phone. The unreadable data is kept aside.`,
  recoveryFailed: "That didn't work. Your data is still on this phone.",
  missingMessage: (count: number): string =>
    `${formatQuantity(count, "wallpaper")} couldn't be found. See which in Settings, under Backup.`,

  errorTitle: "Something went wrong",
  errorMessage: "This screen couldn't be shown. Your themes and photos are safe.",
  details: "Details",
};
