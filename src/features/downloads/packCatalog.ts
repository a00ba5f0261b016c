import { coverAssets, sampleStripAssets } from "../../../assets/covers";
import packCatalog from "../../../assets/packCatalog.json";

/** Returns the asset module of a bundled category's cover. */
export function getCategoryCover(categoryId: string): number | null {
  return coverAssets[categoryId] ?? null;
}

/** Returns the asset module of four equally wide pictures of a bundled category, side by side. */
export function getCategorySampleStrip(categoryId: string): number | null {
  return sampleStripAssets[categoryId] ?? null;
}

/** The size of the categories' downloads when this version of the app was built. */
export function getDownloadByteSize(categoryIds: readonly string[]): number {
  return packCatalog.categories
    .filter(({ categoryId }) => categoryIds.includes(categoryId))
    .reduce((sum, { byteSize }) => sum + byteSize, 0);
}
