import { coverAssets, proPreviewAssets } from "../../../assets/covers";
import { PRO_CATEGORY_IDS } from "../../domain/category";
import { strings } from "../../i18n";
import type { ThumbnailSource } from "../../ui/Thumbnail";

export interface ProArt {
  categoryId: string;
  name: string;
  cover: ThumbnailSource;
  preview: ThumbnailSource;
}

/** One bundled picture for each Pro category. */
export const PRO_ART: readonly ProArt[] = PRO_CATEGORY_IDS.map((categoryId) => ({
  categoryId,
  name: strings.builtIns.packCategoryNames[categoryId] ?? categoryId,
  cover: coverAssets[categoryId] ?? null,
  preview: proPreviewAssets[categoryId] ?? null,
}));

export const PRO_COVERS: readonly ThumbnailSource[] = PRO_ART.map(({ cover }) => cover);
