import { countOwnWallpapers } from "../../storage/backupRows";
import { listCategories } from "../../storage/categories";
import type { Database } from "../../storage/database";
import { listLists } from "../../storage/lists";
import { listThemes } from "../../storage/themes";
import { listDirectories } from "../../storage/watchedDirectories";
import type { Backup } from "./backupSchema";

/** Wallpapers and categories are the user's own; themes and lists include the built-in ones. */
export interface ContentCounts {
  themeCount: number;
  listCount: number;
  wallpaperCount: number;
  categoryCount: number;
  directoryCount: number;
}

export function countBackupContent(backup: Backup): ContentCounts {
  return {
    themeCount: backup.themes.length,
    listCount: backup.lists.length,
    wallpaperCount: backup.wallpapers.filter(({ type }) => type !== "bundled").length,
    categoryCount: backup.categories.length,
    directoryCount: backup.directories.length,
  };
}

export function countStoredContent(database: Database): ContentCounts {
  return {
    themeCount: listThemes(database).length,
    listCount: listLists(database).length,
    wallpaperCount: countOwnWallpapers(database),
    categoryCount: listCategories(database).filter(({ bundled }) => !bundled).length,
    directoryCount: listDirectories(database).length,
  };
}
