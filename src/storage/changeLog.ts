import type { ChangeLogEntry } from "../domain/changeLog";
import { MAX_CHANGE_LOG_LENGTH } from "../domain/limits";
import type { Database } from "./database";

/** Appends an entry and drops those beyond the limit. */
export function appendChangeLogEntry(database: Database, entry: Omit<ChangeLogEntry, "id">): void {
  const { at, wallpaperId, target, ruleId, cause, result, failureCode, error } = entry;
  database.transact(["changeLog"], () => {
    // The subquery yields null if the wallpaper was deleted during the change.
    database.run(
      `INSERT INTO change_log (at, wallpaper_id, target, rule_id, cause, result, failure_code, error)
       VALUES (?, (SELECT id FROM wallpapers WHERE id = ?), ?, ?, ?, ?, ?, ?)`,
      [at, wallpaperId, target, ruleId, cause, result, failureCode, error],
    );
    database.run("DELETE FROM change_log WHERE id <= last_insert_rowid() - ?", [
      MAX_CHANGE_LOG_LENGTH,
    ]);
  });
}

/** Oldest first. */
export function listChangeLog(database: Database): ChangeLogEntry[] {
  return database.getAll(
    `SELECT id, at, wallpaper_id AS wallpaperId, target, rule_id AS ruleId, cause, result,
       failure_code AS failureCode, error
     FROM change_log ORDER BY id`,
  );
}
