import type { Category, DownloadState } from "../domain/category";
import type { Database } from "./database";

export interface CategorySummary extends Category {
  visibleCount: number;
  hiddenCount: number;
}

type CategoryRow = Omit<CategorySummary, "bundled" | "pro"> & { bundled: number; pro: number };

const SELECT_CATEGORIES = `
  SELECT id, name, bundled, pro, download_state AS downloadState, asset_count AS assetCount,
    visible_count AS visibleCount, hidden_count AS hiddenCount
  FROM categories`;

function toCategory(row: CategoryRow): CategorySummary {
  return { ...row, bundled: row.bundled === 1, pro: row.pro === 1 };
}

/** User categories come first; each group is in creation order. */
export function listCategories(database: Database): CategorySummary[] {
  return database
    .getAll<CategoryRow>(`${SELECT_CATEGORIES} ORDER BY bundled, rowid`)
    .map(toCategory);
}

export function getCategory(database: Database, categoryId: string): CategorySummary | null {
  const row = database.getFirst<CategoryRow>(`${SELECT_CATEGORIES} WHERE id = ?`, [categoryId]);
  return row && toCategory(row);
}

/** Does nothing if the ID exists. */
export function insertCategory(database: Database, category: Category): void {
  const { id, name, bundled, pro, downloadState, assetCount } = category;
  database.transact(["categories"], () =>
    database.run(
      `INSERT INTO categories (id, name, bundled, pro, download_state, asset_count)
       VALUES (?, ?, ?, ?, ?, ?) ON CONFLICT (id) DO NOTHING`,
      [id, name, Number(bundled), Number(pro), downloadState, assetCount],
    ),
  );
}

export function setDownloadState(
  database: Database,
  categoryId: string,
  state: DownloadState,
): void {
  database.transact(["categories"], () =>
    database.run("UPDATE categories SET download_state = ? WHERE id = ?", [state, categoryId]),
  );
}

export function setCategoryName(database: Database, categoryId: string, name: string): void {
  database.transact(["categories"], () =>
    database.run("UPDATE categories SET name = ? WHERE id = ?", [name, categoryId]),
  );
}
