import type { Order } from "../domain/fields";
import type { Source } from "../domain/theme";
import type { Wallpaper, WallpaperKind } from "../domain/wallpaper";
import type { Database } from "./database";
import { toWallpaper, WALLPAPER_COLUMNS, type WallpaperRow } from "./wallpaperRows";

/** The SQL names that differ between the two source types. ?1 is always the source ID. */
const SOURCE_SQL = {
  category: {
    sourceTable: "categories",
    itemTable: "wallpapers",
    itemId: "wallpapers.id",
    itemFilter: "wallpapers.category_id = ?1",
    itemsWithWallpapers: "wallpapers",
    wallpapersWithItems: "wallpapers INDEXED BY wallpapers_by_kind",
  },
  list: {
    sourceTable: "lists",
    itemTable: "list_items",
    itemId: "list_items.wallpaper_id",
    itemFilter: "list_items.list_id = ?1",
    // CROSS JOIN fixes the join order: the left table drives the lookup.
    itemsWithWallpapers: "list_items CROSS JOIN wallpapers ON id = wallpaper_id",
    wallpapersWithItems:
      "wallpapers INDEXED BY wallpapers_by_kind CROSS JOIN list_items ON id = wallpaper_id",
  },
} as const;

const IS_PICKABLE = "hidden = 0 AND missing = 0";

export interface PickQuery extends Source {
  order: Order;
  includesLive: boolean;
}

/** Follows the last ordered pick to its present position; `cursor` serves once it is removed. */
function getCursorPosition(database: Database, { sourceType, sourceId }: Source): number {
  const { sourceTable, itemTable, itemId, itemFilter } = SOURCE_SQL[sourceType];
  const row = database.getFirst<{ position: number }>(
    `SELECT coalesce(
       (SELECT position FROM ${itemTable}
        WHERE ${itemId} = source.cursor_wallpaper_id AND ${itemFilter}),
       cursor) AS position
     FROM ${sourceTable} AS source WHERE id = ?1`,
    [sourceId],
  );
  return row?.position ?? 0;
}

function getLastWallpaperId(database: Database, { sourceType, sourceId }: Source): string {
  const row = database.getFirst<{ id: string | null }>(
    `SELECT last_wallpaper_id AS id FROM ${SOURCE_SQL[sourceType].sourceTable} WHERE id = ?`,
    [sourceId],
  );
  return row?.id ?? "";
}

/** Returns up to `maxCount` distinct items in the order of the coming picks. Changes nothing. */
export function listNextWallpapers(
  database: Database,
  query: PickQuery,
  maxCount: number,
): Wallpaper[] {
  const { itemTable, itemId, itemFilter, itemsWithWallpapers } = SOURCE_SQL[query.sourceType];
  const position = `${itemTable}.position`;
  const shuffleOrder = `${itemTable}.shuffle_cycle, ${itemTable}.shuffle_key`;
  // The second clause wraps an ordered source, and offers the previous random pick last.
  const { boundary, clauses } =
    query.order === "ordered"
      ? {
          boundary: getCursorPosition(database, query),
          clauses: [
            `${position} > ?2 ORDER BY ${position}`,
            `${position} <= ?2 ORDER BY ${position}`,
          ],
        }
      : {
          boundary: getLastWallpaperId(database, query),
          clauses: [`${itemId} <> ?2 ORDER BY ${shuffleOrder}`, `${itemId} = ?2`],
        };

  const rows: WallpaperRow[] = [];
  for (const clause of clauses) {
    if (rows.length === maxCount) break;
    rows.push(
      ...database.getAll<WallpaperRow>(
        `SELECT ${WALLPAPER_COLUMNS} FROM ${itemsWithWallpapers}
         WHERE ${itemFilter} AND ${IS_PICKABLE} AND (?3 OR kind <> 'live') AND ${clause} LIMIT ?4`,
        [query.sourceId, boundary, Number(query.includesLive), maxCount - rows.length],
      ),
    );
  }
  return rows.map(toWallpaper);
}

export function peekNextWallpaper(
  database: Database,
  { sourceType, sourceId }: Source,
  order: Order,
): Wallpaper | null {
  const query = { sourceType, sourceId, order, includesLive: true };
  return listNextWallpapers(database, query, 1)[0] ?? null;
}

/** Moves the source's pick state past `wallpaperIds`, a prefix of `listNextWallpapers`. */
export function advancePicks(
  database: Database,
  { sourceType, sourceId, order }: PickQuery,
  wallpaperIds: readonly string[],
): void {
  const lastId = wallpaperIds.at(-1);
  if (lastId === undefined) return;
  const { sourceTable, itemTable, itemId, itemFilter } = SOURCE_SQL[sourceType];
  const fromLastItem = `FROM ${itemTable} WHERE ${itemId} = ?2 AND ${itemFilter}`;
  const updateSource = (assignments: string): number =>
    database.run(`UPDATE ${sourceTable} SET last_wallpaper_id = ?2, ${assignments} WHERE id = ?1`, [
      sourceId,
      lastId,
    ]);

  database.transact([], () => {
    if (order === "ordered") {
      updateSource(
        `cursor_wallpaper_id = ?2, cursor = coalesce((SELECT position ${fromLastItem}), cursor)`,
      );
      return;
    }
    updateSource(
      `shuffle_cycle = max(shuffle_cycle, coalesce((SELECT shuffle_cycle ${fromLastItem}), 0))`,
    );
    for (const wallpaperId of wallpaperIds) {
      database.run(
        `UPDATE ${itemTable} SET shuffle_key = random(),
           shuffle_cycle = (SELECT shuffle_cycle + 1 FROM ${sourceTable} WHERE id = ?1)
         WHERE ${itemId} = ?2 AND ${itemFilter}`,
        [sourceId, wallpaperId],
      );
    }
  });
}

/** Reads the index of live and video wallpapers, so the cost is independent of the still images. */
export function hasWallpaperKind(
  database: Database,
  { sourceType, sourceId }: Source,
  kind: Exclude<WallpaperKind, "static">,
): boolean {
  const { itemFilter, wallpapersWithItems } = SOURCE_SQL[sourceType];
  const row = database.getFirst(
    `SELECT 1 FROM ${wallpapersWithItems}
     WHERE kind <> 'static' AND kind = ?2 AND ${itemFilter} AND ${IS_PICKABLE} LIMIT 1`,
    [sourceId, kind],
  );
  return row !== null;
}

/** As `hasWallpaperKind`, for all sources of a theme in one statement. */
export function hasThemeWallpaperKind(
  database: Database,
  themeId: string,
  kind: Exclude<WallpaperKind, "static">,
): boolean {
  const row = database.getFirst(
    `SELECT 1 FROM wallpapers INDEXED BY wallpapers_by_kind
     WHERE kind <> 'static' AND kind = ?2 AND ${IS_PICKABLE} AND (
       category_id IN (SELECT category_id FROM rules WHERE theme_id = ?1)
       OR EXISTS (
         SELECT 1 FROM list_items WHERE wallpaper_id = wallpapers.id
         AND list_id IN (SELECT list_id FROM rules WHERE theme_id = ?1)))
     LIMIT 1`,
    [themeId, kind],
  );
  return row !== null;
}
