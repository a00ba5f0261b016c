import type { Category } from "../../domain/category";
import { getDownloadByteSize } from "./packCatalog";

export interface DownloadOffer {
  categoryIds: string[];
  categoryNames: string[];
  assetCount: number;
  byteSize: number;
}

/** The bundled categories among `categoryIds` that are neither downloaded nor queued, if any. */
export function getDownloadOffer(
  categories: readonly Category[],
  categoryIds: readonly string[],
): DownloadOffer | null {
  const offered = categories.filter(
    ({ id, bundled, downloadState }) =>
      bundled &&
      categoryIds.includes(id) &&
      (downloadState === "none" || downloadState === "failed"),
  );
  if (offered.length === 0) return null;
  const offeredIds = offered.map(({ id }) => id);
  return {
    categoryIds: offeredIds,
    categoryNames: offered.map(({ name }) => name),
    assetCount: offered.reduce((sum, { assetCount }) => sum + assetCount, 0),
    byteSize: getDownloadByteSize(offeredIds),
  };
}
