import type { Rule, Source } from "../domain/theme";
import type { Database } from "./database";
import { listThemes } from "./themes";
import { listWallpaperIds } from "./wallpaperPages";
import { deleteOrHideWallpapers, type ReleasedResources } from "./wallpaperSelection";

export interface DependentRule {
  themeName: string;
  rule: Rule;
}

/** The rules that read `source`, and that deleting it would delete. */
export function listDependentRules(database: Database, source: Source): DependentRule[] {
  return listThemes(database).flatMap(({ name, rules }) =>
    rules
      .filter((rule) => rule.sourceType === source.sourceType && rule.sourceId === source.sourceId)
      .map((rule) => ({ themeName: name, rule })),
  );
}

function deactivateThemeWithoutRules(database: Database): void {
  database.run(
    `UPDATE themes SET active = 0
     WHERE active = 1 AND NOT EXISTS (SELECT 1 FROM rules WHERE theme_id = themes.id)`,
  );
}

export function deleteList(database: Database, listId: string): void {
  database.transact(["lists", "themes"], () => {
    database.run("DELETE FROM lists WHERE id = ?", [listId]);
    deactivateThemeWithoutRules(database);
  });
}

/** Wallpapers that were moved to another category still need their directory's grant. */
function reassignSharedDirectories(database: Database, categoryId: string): void {
  database.run(
    `UPDATE watched_directories SET monitored = 0, category_id = moved.category_id
     FROM (SELECT watched_directory_id, min(category_id) AS category_id FROM wallpapers
           WHERE watched_directory_id IS NOT NULL AND category_id <> ?1
           GROUP BY watched_directory_id) AS moved
     WHERE moved.watched_directory_id = id AND watched_directories.category_id = ?1`,
    [categoryId],
  );
}

/** Deletes a user category with its wallpapers, watched directories and rules. */
export function deleteCategoryRows(database: Database, categoryId: string): ReleasedResources {
  return database.transact(["categories", "themes", "directories"], () => {
    reassignSharedDirectories(database, categoryId);
    const wallpaperIds = listWallpaperIds(database, { categoryId, isHidden: false });
    const { fileUris, treeUris } = deleteOrHideWallpapers(database, wallpaperIds);
    const directories = database.getAll<{ path: string }>(
      "SELECT path FROM watched_directories WHERE category_id = ?",
      [categoryId],
    );
    database.run("DELETE FROM categories WHERE id = ?", [categoryId]);
    deactivateThemeWithoutRules(database);
    return { fileUris, treeUris: [...treeUris, ...directories.map(({ path }) => path)] };
  });
}
