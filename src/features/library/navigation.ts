import { router } from "expo-router";

import type { Category } from "../../domain/category";

/** Preselects a user category; for a bundled one the wizard uses its default. */
export function openAddWizard({ id, bundled }: Category): void {
  router.push({ pathname: "/add", params: bundled ? {} : { categoryId: id } });
}

export function openHiddenWallpapers({ id }: Category): void {
  router.push({ pathname: "/library/hidden", params: { categoryId: id } });
}

export function openLibrary(categoryId: string): void {
  router.push({ pathname: "/library", params: { categoryId } });
}
