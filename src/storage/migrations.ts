import type { SqlConnection } from "../services/persistence";
import { ENGINE_TABLES } from "./schema/engine";
import { LIBRARY_TABLES } from "./schema/library";
import { THEME_TABLES } from "./schema/themes";

/** Entry N upgrades `user_version` N to N + 1. A released entry never changes. */
const MIGRATIONS: readonly string[] = [LIBRARY_TABLES + THEME_TABLES + ENGINE_TABLES];

export function migrateDatabase(connection: SqlConnection): void {
  const [row] = connection.getAll<{ user_version: number }>("PRAGMA user_version", []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    throw new Error(
      `Database version ${storedVersion} is newer than the supported version ${MIGRATIONS.length}`,
    );
  }
  MIGRATIONS.slice(storedVersion).forEach((sql, index) => {
    connection.execute(`BEGIN; ${sql} PRAGMA user_version = ${storedVersion + index + 1}; COMMIT;`);
  });
}
