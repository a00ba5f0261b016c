import { createDefaultSettings } from "../domain/settings";
import type { SqlConnection, SqlDriver } from "../services/persistence";
import type { Services } from "../services/services";
import { type ChangeEmitter, createChangeEmitter } from "./changes";
import { createDatabase, type Database } from "./database";
import { StorageUnreadableError } from "./errors";
import { migrateDatabase } from "./migrations";
import { loadStoredValues, type StoredValues } from "./storedValues";

export const DATABASE_NAME = "wallvane.db";

/** Repositories are the modules beside this one; each function takes the `database`. */
export interface Storage extends StoredValues {
  database: Database;
  changes: ChangeEmitter;
}

function openConnection(driver: SqlDriver): SqlConnection {
  let connection: SqlConnection | undefined;
  try {
    connection = driver.open(DATABASE_NAME);
    connection.execute(
      "PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL; PRAGMA foreign_keys = ON;",
    );
    migrateDatabase(connection);
    return connection;
  } catch (cause) {
    connection?.close();
    throw new StorageUnreadableError("database", cause);
  }
}

export async function openStorage(
  services: Pick<Services, "keyValueStore" | "phone" | "sql">,
): Promise<Storage> {
  const changes = createChangeEmitter();
  const defaultSettings = createDefaultSettings(services.phone.getLocale().temperatureUnit);
  const storedValues = await loadStoredValues(services.keyValueStore, changes, defaultSettings);
  const database = createDatabase(openConnection(services.sql), changes);
  return { ...storedValues, database, changes };
}
