import type { Database } from "./database";

const NEXT_USE_SEQUENCE = "(SELECT coalesce(max(use_sequence), 0) + 1 FROM render_cache)";

/** Returns the entry's file name and marks it as the most recently used. */
export function touchRenderEntry(database: Database, renderKey: string): string | null {
  const row = database.getFirst<{ fileName: string }>(
    `UPDATE render_cache SET use_sequence = ${NEXT_USE_SEQUENCE} WHERE render_key = ?
     RETURNING file_name AS fileName`,
    [renderKey],
  );
  return row?.fileName ?? null;
}

export function saveRenderEntry(
  database: Database,
  renderKey: string,
  fileName: string,
  byteSize: number,
): void {
  database.run(
    `INSERT OR REPLACE INTO render_cache (render_key, file_name, byte_size, use_sequence)
     VALUES (?, ?, ?, ${NEXT_USE_SEQUENCE})`,
    [renderKey, fileName, byteSize],
  );
}

/** Returns the least recently used entry if the cache exceeds `maxByteSize`, else null. */
export function findExcessRenderEntry(
  database: Database,
  maxByteSize: number,
): { renderKey: string; fileName: string } | null {
  const row = database.getFirst<{ byteSize: number }>(
    "SELECT total(byte_size) AS byteSize FROM render_cache",
  );
  if (!row || row.byteSize <= maxByteSize) return null;
  return database.getFirst(
    `SELECT render_key AS renderKey, file_name AS fileName FROM render_cache
     ORDER BY use_sequence LIMIT 1`,
  );
}

export function deleteRenderEntry(database: Database, renderKey: string): void {
  database.run("DELETE FROM render_cache WHERE render_key = ?", [renderKey]);
}
