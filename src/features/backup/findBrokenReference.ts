import packCatalog from "../../../assets/packCatalog.json";
import { getStarterWallpaperId } from "../setup/seedBuiltIns";
import type { Backup, WallpaperEntry } from "./backupSchema";
import { getEntryUri } from "./wallpaperEntries";

const BUNDLED_CATEGORY_IDS = new Set(packCatalog.categories.map(({ categoryId }) => categoryId));

/** The index of the first key that occurred before, or -1. A null key never repeats. */
function findDuplicateIndex(keys: readonly (string | null)[]): number {
  const seenKeys = new Set<string>();
  return keys.findIndex((key) => key !== null && seenKeys.size === seenKeys.add(key).size);
}

function isValidBundledEntry({ id, categoryId }: WallpaperEntry): boolean {
  return (
    BUNDLED_CATEGORY_IDS.has(categoryId) &&
    (id === getStarterWallpaperId(categoryId) || id.startsWith(`pack-${categoryId}-`))
  );
}

/** Returns the location of the first repeated ID or dangling reference, such as "lists[2].id". */
export function findBrokenReference(backup: Backup): string | null {
  const { categories, directories, wallpapers, lists, themes } = backup;
  const getIds = (items: readonly { id: string }[]): string[] => items.map(({ id }) => id);
  const categoryIds = new Set([...BUNDLED_CATEGORY_IDS, ...getIds(categories)]);
  const wallpaperIds = new Set(getIds(wallpapers));
  const listIds = new Set(getIds(lists));
  const paths = new Map(directories.map(({ id, path }) => [id, path]));
  const ruleIds = new Set<string>();

  /** Each check is a location, with * for the index, and the index that fails or -1. */
  const checks: [string, number][] = [
    ["categories[*].id", findDuplicateIndex(getIds(categories))],
    ["categories[*].id", categories.findIndex(({ id }) => BUNDLED_CATEGORY_IDS.has(id))],
    ["directories[*].id", findDuplicateIndex(getIds(directories))],
    ["directories[*].path", findDuplicateIndex(directories.map(({ path }) => path))],
    [
      "directories[*].categoryId",
      directories.findIndex(({ categoryId }) => !categoryIds.has(categoryId)),
    ],
    ["wallpapers[*].id", findDuplicateIndex(getIds(wallpapers))],
    [
      "wallpapers[*].categoryId",
      wallpapers.findIndex(({ categoryId }) => !categoryIds.has(categoryId)),
    ],
    [
      "wallpapers[*].id",
      wallpapers.findIndex((entry) => entry.type === "bundled" && !isValidBundledEntry(entry)),
    ],
    [
      "wallpapers[*].directoryId",
      wallpapers.findIndex((entry) => entry.type === "file" && !paths.has(entry.directoryId)),
    ],
    [
      "wallpapers[*].parentId",
      wallpapers.findIndex(
        (entry) =>
          entry.type === "edited" && entry.parentId !== null && !wallpaperIds.has(entry.parentId),
      ),
    ],
    ["wallpapers[*]", findDuplicateIndex(wallpapers.map((entry) => getEntryUri(entry, paths)))],
    ["lists[*].id", findDuplicateIndex(getIds(lists))],
    [
      "lists[*].itemIds",
      lists.findIndex(({ itemIds }) => itemIds.some((id) => !wallpaperIds.has(id))),
    ],
    ["themes[*].id", findDuplicateIndex(getIds(themes))],
    ["themes[*].active", findDuplicateIndex(themes.map(({ active }) => (active ? "" : null)))],
    [
      "themes[*].rules",
      themes.findIndex(({ rules }) =>
        rules.some(
          ({ id, sourceType, sourceId }) =>
            ruleIds.size === ruleIds.add(id).size ||
            !(sourceType === "list" ? listIds : categoryIds).has(sourceId),
        ),
      ),
    ],
  ];
  const failedCheck = checks.find(([, index]) => index >= 0);
  return failedCheck ? failedCheck[0].replace("*", String(failedCheck[1])) : null;
}
