import { type Category, LIVE_CATEGORY_ID, PHOTOS_CATEGORY_ID } from "../../domain/category";
import { createId } from "../../domain/createId";
import { nameSchema } from "../../domain/fields";
import { insertCategory, setCategoryName } from "../../storage/categories";
import { deleteCategoryRows } from "../../storage/sourceDeletion";
import type { Runtime } from "../../store/runtime";
import { releaseResources } from "./deleteWallpapers";

export function createCategory({ storage }: Runtime, name: string): Category {
  const category: Category = {
    id: createId(),
    name: nameSchema.parse(name),
    bundled: false,
    pro: false,
    downloadState: "none",
    assetCount: 0,
  };
  insertCategory(storage.database, category);
  return category;
}

export function renameCategory({ storage }: Runtime, categoryId: string, name: string): void {
  setCategoryName(storage.database, categoryId, nameSchema.parse(name));
}

export function isCategoryDeletable({ id, bundled }: Category): boolean {
  return !bundled && id !== PHOTOS_CATEGORY_ID && id !== LIVE_CATEGORY_ID;
}

export async function deleteCategory(runtime: Runtime, category: Category): Promise<void> {
  if (!isCategoryDeletable(category)) throw new Error(`Category "${category.id}" is built in`);
  await releaseResources(runtime, deleteCategoryRows(runtime.storage.database, category.id));
}
