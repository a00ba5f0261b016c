import { defaultDatabaseDirectory, openDatabaseSync } from "expo-sqlite";

import type { SqlDriver, SqlValue } from "../services/persistence";
import { files } from "./files";

/** The journals come first, so that an interrupted rename never pairs one with a new database. */
const FILE_SUFFIXES = ["-wal", "-shm", "-journal", ""];

export const sql: SqlDriver = {
  open(databaseName) {
    const database = openDatabaseSync(databaseName);
    return {
      execute: (source) => database.execSync(source),
      run: (source, params) => database.runSync(source, params).changes,
      getAll: <Row>(source: string, params: SqlValue[]) => database.getAllSync<Row>(source, params),
      close: () => database.closeSync(),
    };
  },

  async rename(databaseName, newName) {
    const directoryUri = `file://${defaultDatabaseDirectory}/`;
    for (const suffix of FILE_SUFFIXES) {
      const uri = `${directoryUri}${databaseName}${suffix}`;
      if (await files.getInfo(uri)) await files.move(uri, `${directoryUri}${newName}${suffix}`);
    }
  },
};
