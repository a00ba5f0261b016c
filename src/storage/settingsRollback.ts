import type { Settings } from "../domain/settings";
import type { Database } from "./database";

/** The settings to return to if the restore that is replacing them does not commit. */
export function getSettingsRollback(database: Database): Partial<Settings> | null {
  const row = database.getFirst<{ settings: string }>("SELECT settings FROM settings_rollback");
  return row && (JSON.parse(row.settings) as Partial<Settings>);
}

export function saveSettingsRollback(database: Database, settings: Partial<Settings>): void {
  database.run("INSERT OR REPLACE INTO settings_rollback (id, settings) VALUES (1, ?)", [
    JSON.stringify(settings),
  ]);
}

export function clearSettingsRollback(database: Database): void {
  database.run("DELETE FROM settings_rollback");
}
