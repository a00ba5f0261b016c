import { MAX_WALLPAPER_COUNT } from "../domain/limits";
import type { WallpaperKind } from "../domain/wallpaper";
import { formatQuantity } from "./quantity";

function formatWallpaperCount(count: number): string {
  return formatQuantity(count, "wallpaper");
}

const kinds: Record<WallpaperKind, string> = {
  static: "Still image",
  live: "Live wallpaper",
  video: "Video",
};

export const library = {
  title: "Library",
  wallpaperCount: formatWallpaperCount,
  countWithoutDownload: (count: number): string =>
    `${count.toLocaleString("en")} already in your Library`,
  kinds,
  addWallpapers: "Add wallpapers",
  directories: "Watched folders",
  saveFailed: "Couldn't save that change. Try again.",
  storageFull: "Your phone is out of space. Free some up, then try again.",
  libraryFull: `Your library is full: it holds ${formatWallpaperCount(MAX_WALLPAPER_COUNT)}. Delete some first.`,

  allCategories: "All categories",
  ownCategories: "Yours",
  bundledCategories: "Wallvane collection",
  proNote: "Free to browse. Setting them needs Pro.",
  unlockPro: "See Pro",

  current: "Current",
  currentOnHome: "Home",
  currentOnLock: "Lock",
  fileMissing: "File missing",
  notDownloaded: "Not downloaded",

  emptyTitle: "No wallpapers here yet",
  emptyMessage: "Add a few photos, or a whole folder that keeps itself up to date.",
  emptyLiveMessage: "Add a live wallpaper from your phone, or make one from a video.",
  browseCollection: "Browse the collection",
  allHiddenTitle: "Everything here is hidden",
  allHiddenMessage: "Hidden wallpapers are skipped until you show them again.",

  select: "Select",
  selectAll: "Select all",
  deselectAll: "Deselect all",
  selectionTitle: (count: number): string =>
    count === 0 ? "Select wallpapers" : `${count.toLocaleString("en")} selected`,
  move: "Move",
  moveTitle: "Move to",
  moved: (count: number, categoryName: string): string =>
    `${formatWallpaperCount(count)} moved to ${categoryName}`,

  hide: "Hide",
  hidden: (count: number): string => `${formatWallpaperCount(count)} hidden`,
  hiddenCount: (count: number): string => `${count.toLocaleString("en")} hidden`,
  hiddenTitle: "Hidden",
  hiddenNote: "Themes and lists skip these. Tap the ones you want back.",
  viewHidden: "View hidden",
  nothingHidden: "Nothing is hidden",
  showAgain: (count: number): string => `Show ${formatWallpaperCount(count)} again`,
  showAllAgain: "Show all again",
  shownAgain: (count: number): string => `${formatWallpaperCount(count)} shown again`,

  deleteTitle: (count: number): string =>
    count === 1 ? "Delete this wallpaper?" : `Delete ${formatWallpaperCount(count)}?`,
  deletionEffects: (ownCount: number, bundledCount: number): string =>
    [
      ownCount > 0 &&
        `${formatWallpaperCount(ownCount)} will leave Wallvane and your lists. The originals on your phone are not touched.`,
      bundledCount > 0 &&
        `${formatWallpaperCount(bundledCount)} from the collection will be hidden. You can show hidden wallpapers again at any time.`,
    ]
      .filter(Boolean)
      .join(" "),
  deleted: (count: number): string => `${formatWallpaperCount(count)} deleted`,

  categoryOptions: "Category options",
  newCategory: "New category",
  renameCategory: "Rename category",
  nameTaken: "This name is already in use.",
  removeAllFromCategory: "Remove all from category",
  removeAllTitle: (categoryName: string): string => `Remove all from ${categoryName}?`,
  removeAll: "Remove all",
  deleteCategory: "Delete category",
  deleteSourceTitle: (name: string): string => `Delete ${name}?`,
  emptyCategoryDeletion: "This category is empty.",
  directoriesUnwatched: (directoryNames: readonly string[]): string =>
    `Wallvane will stop watching ${directoryNames.join(", ")}.`,
  noDependentRules: "No rule uses it.",
  dependentRules: (ruleCount: number): string =>
    ruleCount === 1
      ? "This rule uses it and will be deleted too:"
      : `These ${ruleCount} rules use it and will be deleted too:`,
  dependentRule: (themeName: string, description: string): string =>
    `•  ${themeName}: ${description}`,
  sourceDeleted: (name: string): string => `${name} deleted`,
};
