import { library } from "./library";
import { formatQuantity } from "./quantity";

export const downloads = {
  download: "Download category",
  summary: (count: number, size: string): string => `${library.wallpaperCount(count)} · ${size}`,
  downloading: (categoryName: string): string => `Downloading ${categoryName}`,
  waiting: "Waiting in line",
  connecting: "Connecting",
  progress: (completedCount: number, totalCount: number, size: string): string =>
    `${completedCount} of ${totalCount} · ${size}`,
  cancel: "Cancel download",
  view: "View",
  startFailed: "Couldn't start the download. Try again.",

  failedTitle: (categoryName: string): string => `Couldn't download ${categoryName}`,
  failures: {
    unreachable: "The wallpapers couldn't be reached. Check your connection and try again.",
    stalled: "The connection was too slow to finish. Try again, on Wi-Fi if you can.",
    corrupt: "Some files arrived damaged, so none were kept. Try again.",
    storageFull: library.storageFull,
    notConfigured:
      "This copy of Wallvane was built without a download address. Your own photos still work.",
    interrupted: "The download stopped before it finished. Try again.",
  },

  remove: "Remove download",
  removeSubtitle: (size: string): string => `Frees ${size}`,
  removeTitle: (categoryName: string): string => `Remove the ${categoryName} download?`,
  removeMessage: (size: string): string =>
    `This frees ${size}. Your lists keep these wallpapers and skip them until you download the category again.`,

  offerTitle: (count: number): string => `Get ${formatQuantity(count, "more wallpaper")}?`,
  offerMessage: (categoryNames: readonly string[]): string =>
    `Download ${categoryNames.join(", ")} for more variety. You can keep using Wallvane meanwhile.`,
  offerConfirm: (size: string): string => `Download ${size}`,
};
