import { PHOTOS_CATEGORY_ID } from "../../src/domain/category";
import type { Runtime } from "../../src/store/runtime";

/** Inserts ?1 rows without files into My photos: `bulk-1` is titled "Photo 1", and so on. */
export const INSERT_BULK_WALLPAPERS = `
  WITH RECURSIVE numbers (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers WHERE n < ?1)
  INSERT INTO wallpapers (id, kind, origin, category_id, title, uri, thumb_uri, width, height,
    hidden, missing, created_at)
  SELECT 'bulk-' || n, 'static', 'user', '${PHOTOS_CATEGORY_ID}', 'Photo ' || n,
    'content://bulk/' || n, '', 1080, 2400, 0, 0, '2027-01-01T00:00:00.000Z'
  FROM numbers`;

export function addBulkWallpapers({ storage: { database } }: Runtime, count: number): void {
  database.transact(["wallpapers", "categories"], () =>
    database.run(INSERT_BULK_WALLPAPERS, [count]),
  );
}
