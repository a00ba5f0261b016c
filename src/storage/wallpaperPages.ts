import type { Wallpaper } from "../domain/wallpaper";
import { getCategory } from "./categories";
import type { Database } from "./database";
import { toWallpaper, WALLPAPER_COLUMNS, type WallpaperRow } from "./wallpaperRows";

/** The visible or the hidden wallpapers of a category, or the visible wallpapers of a list. */
export type WallpaperScope = { categoryId: string; isHidden: boolean } | { listId: string };

export interface WallpaperPage {
  wallpapers: Wallpaper[];
  /** The `afterPosition` of the next page; null on the last page. */
  nextPosition: number | null;
}

export interface WallpaperNeighbors {
  previous: Wallpaper | null;
  next: Wallpaper | null;
}

interface ScopeSql {
  /** The FROM and WHERE clauses. */
  clauses: string;
  params: (string | number)[];
  positionColumn: string;
  isDescending: boolean;
}

/** A user category shows its newest wallpaper first. */
function getScopeSql(database: Database, scope: WallpaperScope): ScopeSql {
  if ("listId" in scope) {
    return {
      clauses: `FROM list_items CROSS JOIN wallpapers ON wallpapers.id = wallpaper_id
                WHERE list_id = ? AND hidden = 0`,
      params: [scope.listId],
      positionColumn: "list_items.position",
      isDescending: false,
    };
  }
  return {
    clauses: "FROM wallpapers WHERE category_id = ? AND hidden = ?",
    params: [scope.categoryId, Number(scope.isHidden)],
    positionColumn: "wallpapers.position",
    isDescending: getCategory(database, scope.categoryId)?.bundled === false,
  };
}

/** Seeks in the position index, so the cost depends on `limit` and not on the scope's size. */
function readPage(
  database: Database,
  { clauses, params, positionColumn, isDescending }: ScopeSql,
  afterPosition: number | null,
  limit: number,
): WallpaperPage {
  const rows = database.getAll<WallpaperRow & { position: number }>(
    `SELECT ${WALLPAPER_COLUMNS}, ${positionColumn} AS position ${clauses}
     AND ${positionColumn} ${isDescending ? "<" : ">"} ?
     ORDER BY ${positionColumn} ${isDescending ? "DESC" : "ASC"} LIMIT ?`,
    [...params, afterPosition ?? (isDescending ? Number.MAX_SAFE_INTEGER : 0), limit],
  );
  return {
    wallpapers: rows.map(({ position: _position, ...row }) => toWallpaper(row)),
    nextPosition: rows[limit - 1]?.position ?? null,
  };
}

export function getWallpaperPage(
  database: Database,
  scope: WallpaperScope,
  afterPosition: number | null,
  limit: number,
): WallpaperPage {
  return readPage(database, getScopeSql(database, scope), afterPosition, limit);
}

/** In the order in which an "In order" rule shows them. */
export function listWallpaperIds(database: Database, scope: WallpaperScope): string[] {
  const { clauses, params, positionColumn } = getScopeSql(database, scope);
  return database
    .getAll<{ id: string }>(`SELECT wallpapers.id ${clauses} ORDER BY ${positionColumn}`, params)
    .map(({ id }) => id);
}

/** The visible wallpapers beside this one, in the list `listId` or else in its own category. */
export function getWallpaperNeighbors(
  database: Database,
  wallpaperId: string,
  listId: string | null,
): WallpaperNeighbors {
  const row = database.getFirst<{
    categoryId: string;
    position: number;
    listPosition: number | null;
  }>(
    `SELECT category_id AS categoryId, wallpapers.position, list_items.position AS listPosition
     FROM wallpapers LEFT JOIN list_items ON wallpaper_id = wallpapers.id AND list_id = ?
     WHERE wallpapers.id = ?`,
    [listId, wallpaperId],
  );
  if (!row) return { previous: null, next: null };

  const isInList = listId !== null && row.listPosition !== null;
  const scope = isInList ? { listId } : { categoryId: row.categoryId, isHidden: false };
  const forwardSql = getScopeSql(database, scope);
  const backwardSql = { ...forwardSql, isDescending: !forwardSql.isDescending };
  const position = row.listPosition ?? row.position;
  return {
    previous: readPage(database, backwardSql, position, 1).wallpapers[0] ?? null,
    next: readPage(database, forwardSql, position, 1).wallpapers[0] ?? null,
  };
}

/** The thumbnail URIs of the first `limit` wallpapers whose files exist. */
export function listThumbnailUris(
  database: Database,
  scope: WallpaperScope,
  limit: number,
): string[] {
  const scopeSql = getScopeSql(database, scope);
  const presentSql = { ...scopeSql, clauses: `${scopeSql.clauses} AND missing = 0` };
  return readPage(database, presentSql, null, limit).wallpapers.map(({ thumbUri }) => thumbUri);
}
