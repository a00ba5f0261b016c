import { PHOTOS_CATEGORY_ID } from "../../src/domain/category";
import type { Runtime } from "../../src/store/runtime";

/** Inserts rows without files into My photos, with the IDs `bulk-1` to `bulk-<count>`. */
export function addBulkWallpapers({ storage: { database } }: Runtime, count: number): void {
  database.transact(["wallpapers", "categories"], () =>
    database.run(
      `WITH RECURSIVE numbers (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers WHERE n < ?1)
       INSERT INTO wallpapers (id, kind, origin, category_id, title, uri, thumb_uri, width, height,
         hidden, missing, created_at)
       SELECT 'bulk-' || n, 'static', 'user', ?2, 'Photo ' || n, 'content://bulk/' || n,
         'content://bulk/' || n, 1080, 2400, 0, 0, '2027-01-01T00:00:00.000Z'
       FROM numbers`,
      [count, PHOTOS_CATEGORY_ID],
    ),
  );
}
