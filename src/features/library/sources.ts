import type { Order } from "../../domain/fields";
import type { Source } from "../../domain/theme";
import { type CategorySummary, listCategories } from "../../storage/categories";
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

export type ListSource = SourceSummary & { mode: Order };

function toCategorySources(database: Database, categories: CategorySummary[]): SourceSummary[] {
  return categories.map(({ id, name, pro, visibleCount }) => {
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

export function listCategorySources(database: Database): SourceSummary[] {
  return toCategorySources(database, listCategories(database));
}

/** The user categories other than `categoryId`. */
export function listMoveDestinations(database: Database, categoryId: string): SourceSummary[] {
  const categories = listCategories(database).filter(
    ({ id, bundled }) => !bundled && id !== categoryId,
  );
  return toCategorySources(database, categories);
}

export function listListSources(database: Database): ListSource[] {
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
