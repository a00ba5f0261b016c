import { formatQuantity } from "./quantity";

export const directories = {
  title: "Folders",
  subtitle: "Watched folders are checked when you take a photo, and every 30 minutes.",
  emptyTitle: "No folders yet",
  emptyMessage: "Watch a folder such as Camera, and its new photos join your wallpapers.",
  add: "Add a folder",
  content: (count: number, categoryName: string): string =>
    `${formatQuantity(count, "picture")} in ${categoryName}`,
  lastScan: (time: string): string => `Last scan: ${time}`,
  neverScanned: "Not scanned yet",
  watching: "Watching",
  notWatching: "Not watched",
  accessLost: "Access lost",
  accessLostMessage:
    "Wallvane can't open this folder. Choose it again to get its pictures back, in the same places in your lists.",
  unreadable: "Wallvane can't open this folder. Choose it again.",
  scanNow: "Scan now",
  stopWatching: "Stop watching",
  watch: "Watch",
  grantAgain: "Grant access",
  actionLabel: (action: string, name: string): string => `${action}: ${name}`,
  stoppedWatching: (name: string): string => `No longer watching ${name}. Its pictures stay.`,
  scanResult: (addedCount: number, removedCount: number, skippedCount: number): string =>
    [
      addedCount > 0 ? `${formatQuantity(addedCount, "picture")} added` : "No new pictures",
      removedCount > 0 && `${removedCount} no longer in the folder`,
      skippedCount > 0 && `${formatQuantity(skippedCount, "file")} skipped`,
    ]
      .filter(Boolean)
      .join(", "),
  scanFailed: "Couldn't scan this folder. Nothing was removed.",
  changeFailed: "Couldn't change this folder. Try again.",
  accessRestored: (name: string): string => `Wallvane can open ${name} again`,
  otherDirectoryTitle: (name: string): string => `Use “${name}” instead?`,
  otherDirectoryMessage: (previousName: string): string =>
    `This isn't the “${previousName}” folder that you added. Pictures with the same name and size will take their old places.`,
  otherDirectoryConfirm: "Use this folder",
  alreadyAdded: (name: string): string => `${name} is already one of your folders.`,
  removeTitle: (name: string): string => `Remove “${name}”?`,
  removeMessage: (count: number): string =>
    `${formatQuantity(count, "picture")} will leave your library and lists. The files on your phone aren't touched.`,
};
