import type { Order } from "../../domain/fields";
import type { Source } from "../../domain/theme";
import { listCategories } from "../../storage/categories";
import type { Database } from "../../storage/database";
import { listLists } from "../../storage/lists";
import { listThumbnailUris } from "../../storage/wallpaperPages";
import { getCategoryCover } from "../downloads/packCatalog";

const THUMBNAIL_COUNT = 5;

export interface SourceSummary extends Source {
  name: string;
  pro: boolean;
  /** Excludes hidden wallpapers. */
  itemCount: number;
  /** Null for a category. */
  mode: Order | null;
  /** A few thumbnail URIs, or the cover's asset module for a bundled category without any. */
  thumbnails: (string | number)[];
}

export function listCategorySources(database: Database): SourceSummary[] {
  return listCategories(database).map(({ id, name, pro, visibleCount }) => {
    const uris = listThumbnailUris(database, { categoryId: id, isHidden: false }, THUMBNAIL_COUNT);
    const cover = getCategoryCover(id);
    return {
      sourceType: "category",
      sourceId: id,
      name,
      pro,
      itemCount: visibleCount,
      mode: null,
      thumbnails: uris.length === 0 && cover !== null ? [cover] : uris,
    };
  });
}

export function listListSources(database: Database): SourceSummary[] {
  return listLists(database).map(({ id, name, mode, itemCount }) => ({
    sourceType: "list",
    sourceId: id,
    name,
    pro: false,
    itemCount,
    mode,
    thumbnails: listThumbnailUris(database, { listId: id }, THUMBNAIL_COUNT),
  }));
}
