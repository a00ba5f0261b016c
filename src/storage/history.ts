import type { ChangeLogEntry } from "../domain/changeLog";
import type { Database } from "./database";

export interface HistoryEntry extends Omit<ChangeLogEntry, "error"> {
  /** Both are null if the entry has no wallpaper. */
  title: string | null;
  thumbUri: string | null;
}

/** The change log with each entry's wallpaper, newest first. */
export function listHistory(database: Database): HistoryEntry[] {
  return database.getAll(
    `SELECT change_log.id, at, wallpaper_id AS wallpaperId, target, rule_id AS ruleId, cause, result,
       failure_code AS failureCode, title, thumb_uri AS thumbUri
     FROM change_log LEFT JOIN wallpapers ON wallpapers.id = wallpaper_id
     ORDER BY change_log.id DESC`,
  );
}
