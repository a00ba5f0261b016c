import { MAX_WALLPAPER_COUNT } from "../../domain/limits";
import { createTemplate, isTemplateId } from "../../domain/templates";
import type { Theme } from "../../domain/theme";
import { toIsoString } from "../../domain/time";
import { strings } from "../../i18n";
import {
  clearSetup,
  deferForeignKeys,
  listWallpaperIdentities,
  setWallpaperCategories,
} from "../../storage/backupRows";
import { insertCategory, setCategoryName } from "../../storage/categories";
import type { Database } from "../../storage/database";
import { appendListItems, insertList } from "../../storage/lists";
import { saveTheme, setActiveTheme } from "../../storage/themes";
import { insertVideoClip } from "../../storage/videoClips";
import { insertWallpapers, setWallpapersHidden } from "../../storage/wallpapers";
import {
  deleteIgnoredFiles,
  getDirectory,
  saveDirectory,
  saveIgnoredFiles,
} from "../../storage/watchedDirectories";
import { type MediaContext, splitIntoBatches } from "../media/mediaContext";
import { isProTheme } from "../pro/proAccess";
import { adoptStoredIds } from "./adoptStoredIds";
import type { Backup } from "./backupSchema";
import { BackupRefusedError } from "./readBackup";
import { getEntryUri, toMissingWallpaper } from "./wallpaperEntries";

const BATCH_SIZE = 2_000;

function mergeCategories(database: Database, { categories }: Backup): void {
  for (const { id, name } of categories) {
    const downloadState = "none";
    insertCategory(database, {
      id,
      name,
      bundled: false,
      pro: false,
      downloadState,
      assetCount: 0,
    });
    setCategoryName(database, id, name);
  }
}

/** A directory that is new to this phone has lost its access until a scan shows otherwise. */
function mergeDirectories(database: Database, { directories, wallpapers }: Backup): void {
  const paths = new Map(directories.map(({ id, path }) => [id, path]));
  const urisByDirectoryId = new Map<string, string[]>(directories.map(({ id }) => [id, []]));
  for (const entry of wallpapers) {
    const uri = getEntryUri(entry, paths);
    if (entry.type === "file" && uri !== null) urisByDirectoryId.get(entry.directoryId)?.push(uri);
  }

  for (const { ignoredUriSuffixes, ...directory } of directories) {
    const { id, path, categoryId, monitored } = directory;
    const stored = getDirectory(database, id) ?? { ...directory, lastScan: null, accessLost: true };
    saveDirectory(database, { ...stored, categoryId, monitored });
    deleteIgnoredFiles(database, id, urisByDirectoryId.get(id) ?? []);
    const ignoredFiles = ignoredUriSuffixes.map((suffix) => ({
      uri: path + suffix,
      byteSize: null,
    }));
    saveIgnoredFiles(database, id, ignoredFiles);
  }
}

function mergeWallpapers(
  database: Database,
  { directories, wallpapers }: Backup,
  storedIds: ReadonlySet<string>,
  restoredAt: string,
): void {
  const paths = new Map(directories.map(({ id, path }) => [id, path]));
  const newEntries = wallpapers.filter(({ id }) => !storedIds.has(id));
  if (storedIds.size + newEntries.length > MAX_WALLPAPER_COUNT) {
    throw new BackupRefusedError(strings.backup.errors.libraryFull);
  }
  for (const batch of splitIntoBatches(newEntries, BATCH_SIZE)) {
    const rows = batch.map((entry) => toMissingWallpaper(entry, paths, restoredAt));
    insertWallpapers(database, rows);
  }
  for (const entry of newEntries) {
    if (entry.type === "video" && entry.clip) {
      insertVideoClip(database, { ...entry.clip, wallpaperId: entry.id, sourceUri: "" });
    }
  }
  const storedEntries = wallpapers.filter(({ id }) => storedIds.has(id));
  setWallpaperCategories(database, storedEntries);
  const hiddenIds = wallpapers.flatMap((entry) =>
    "hidden" in entry && entry.hidden ? entry.id : [],
  );
  setWallpapersHidden(database, hiddenIds, true);
}

/** Whether a theme is a template, and whether that template is Pro, is not the file's to say. */
function applyTemplateFlags(theme: Theme): Theme {
  return isTemplateId(theme.id)
    ? { ...theme, builtIn: true, pro: createTemplate(theme.id, theme.name).pro }
    : { ...theme, builtIn: false };
}

/**
 * Replaces the themes and lists and merges the library. Call it inside a transaction. Returns the
 * name of the backup's active theme if it stays inactive for lack of Pro.
 */
export function writeBackupRows(
  { services, storage }: MediaContext,
  source: Backup,
): string | null {
  const { database } = storage;
  const storedWallpapers = listWallpaperIdentities(database);
  const storedIds = new Set(storedWallpapers.map(({ id }) => id));
  const backup = adoptStoredIds(database, source, storedWallpapers);

  deferForeignKeys(database);
  clearSetup(database);
  mergeCategories(database, backup);
  mergeDirectories(database, backup);
  mergeWallpapers(database, backup, storedIds, toIsoString(services.clock.now()));
  for (const list of backup.lists) {
    insertList(database, list);
    appendListItems(database, list.id, list.itemIds);
  }
  const themes = backup.themes.map(applyTemplateFlags);
  themes.forEach((theme) => saveTheme(database, theme));

  const activeTheme = themes.find(({ active, rules }) => active && rules.length > 0);
  if (!activeTheme) return null;
  if (isProTheme(database, activeTheme) && !storage.settings.get().proUnlocked) {
    return activeTheme.name;
  }
  setActiveTheme(database, activeTheme.id);
  return null;
}
