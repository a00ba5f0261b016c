import { MAX_WALLPAPER_COUNT } from "../domain/limits";
import { formatQuantity } from "./quantity";

export const backup = {
  title: "Backup",
  subtitle: "Your setup in one file, to keep on this phone or in your cloud storage.",
  contentHeading: "In a backup",
  contentNote:
    "A backup remembers which photos you added, but doesn't hold the photos themselves, your purchase or your phone's location.",
  themes: "Themes",
  lists: "Lists",
  wallpapers: "Your wallpapers",
  categories: "Your categories",
  directories: "Folders",
  settings: "Settings",
  included: "Included",
  export: "Export a backup",
  exportFailed: "Couldn't export the backup. Try again.",
  exportTooLarge: "This backup would be over the limit of 64 MB. Remove a folder and try again.",
  restore: "Restore from a backup",
  openFailed: "Couldn't open that file. Nothing was changed.",

  refusedTitle: "Can't restore this",
  unchanged: "Nothing was changed.",
  errors: {
    empty: "The file is empty.",
    notBackup: "This file isn't a Wallvane backup.",
    damaged: "The file is incomplete or damaged. Copy or download it again.",
    tooLarge: "The file is over the limit of 64 MB for a backup.",
    newerVersion:
      "This backup comes from a newer version of Wallvane. Update the app, then try again.",
    invalid: (location: string): string =>
      `The backup has a missing or invalid value at ${location}.`,
    libraryFull: `This backup would take your library past its limit of ${formatQuantity(MAX_WALLPAPER_COUNT, "wallpaper")}.`,
  },

  previewTitle: "Restore this backup?",
  createdAt: (date: string, time: string): string => `Made on ${date} at ${time}`,
  downloads: (size: string): string => `Downloaded afterwards · ${size}`,
  replaceTitle: "What it replaces",
  replaceMessage: (themeCount: number, listCount: number): string =>
    `Your ${formatQuantity(themeCount, "theme")}, ${formatQuantity(listCount, "list")} and settings on this phone. The photos, categories and folders that are already here stay.`,
  confirmRestore: "Restore",
  restoreFailed: "Couldn't restore the backup. Nothing was changed.",

  restoringTitle: "Restoring",
  restoring: "Restoring your setup",
  relinking: "Finding your pictures",

  restoredTitle: "Backup restored",
  restoredMessage: "Your themes, lists and settings are back.",
  downloading: (count: number): string =>
    `${formatQuantity(count, "category", "categories")} queued for download. Follow the progress in the Library.`,
  proThemeInactive: (name: string): string =>
    `${name} needs Pro, so it isn't active. Restore your purchase in Settings, then activate it.`,

  missingTitle: "Missing wallpapers",
  missingCount: (count: number): string => `${formatQuantity(count, "wallpaper")} not found`,
  missingMessage: "They keep their places in your lists, and return once Wallvane finds them.",
  noneMissing: "Nothing is missing",
  showMissing: "See which",
  remedies: {
    photo: "Allow access to photos, or add it again",
    file: "Grant access to its folder",
    edited: "Returns with the picture it was made from",
    copyOfOriginal: "Allow access to photos, to make it again from its original",
    parentless: "The picture it was made from had been deleted",
    video: "Allow access to photos, or add the video again",
    live: "Install it on this phone",
  },
  searchGallery: "Look in my gallery",
  openDirectories: "Open Folders",
  removeMissing: "Remove all",
  removeMissingTitle: (count: number): string =>
    `Remove ${formatQuantity(count, "missing wallpaper")}?`,
  removeMissingMessage:
    "Wallvane stops looking for them, and they leave your library and lists. Restoring the backup again brings them back.",
  searchResult: (count: number): string =>
    count === 0 ? "Nothing more was found" : `${formatQuantity(count, "wallpaper")} found`,
  searchNeedsPermission: "Allow access to photos, then try again. Or add them again yourself.",
  searchFailed: "Couldn't look for them. Try again.",
};
