import type { Database, SqlJsStatic, Statement } from "sql.js";

import type { SqlConnection, SqlDriver, SqlValue } from "../../src/services/persistence";
import { createRandomGenerator } from "./random";

export interface FakeSql {
  service: SqlDriver;
  state: {
    /** Every `run` fails. */
    isDiskFull: boolean;
    /** The number of `run` and `getAll` calls. */
    statementCount: number;
    /** The number of rows that `getAll` has returned. */
    rowCount: number;
    /** The number of rows that `run` has changed. */
    changedRowCount: number;
  };
  listDatabaseNames(): string[];
  /** Returns the database file. It drops temporary tables and any open transaction. */
  exportDatabase(databaseName: string): Uint8Array;
  /** Replaces the file of a closed database; `bytes` may be corrupt. */
  importDatabase(databaseName: string, bytes: Uint8Array): void;
  deleteDatabases(): void;
}

export function createFakeSql(sqlJs: SqlJsStatic, randomSeed: number): FakeSql {
  const state = { isDiskFull: false, statementCount: 0, rowCount: 0, changedRowCount: 0 };
  // Makes `ORDER BY random()` repeatable.
  const generateRandom = createRandomGenerator(randomSeed);
  const closedFiles = new Map<string, Uint8Array>();
  const exportFunctions = new Map<string, () => Uint8Array>();

  function open(databaseName: string): SqlConnection {
    if (exportFunctions.has(databaseName)) throw new Error(`${databaseName} is already open`);
    const database: Database = new sqlJs.Database(closedFiles.get(databaseName));
    const statements = new Map<string, Statement>();
    let isOpen = true;
    database.create_function("random", generateRandom);

    function runStatement<Row>(sql: string, params: SqlValue[]): Row[] {
      if (!isOpen) throw new Error(`Access to the closed database ${databaseName}`);
      state.statementCount += 1;
      const statement = statements.get(sql) ?? database.prepare(sql);
      statements.set(sql, statement);
      const rows: Row[] = [];
      try {
        statement.bind(params);
        while (statement.step()) rows.push(statement.getAsObject() as Row);
      } finally {
        statement.reset();
      }
      return rows;
    }

    // sql.js reopens the database to export it, which resets pragmas, functions and statements.
    exportFunctions.set(databaseName, () => {
      const [pragma] = runStatement<{ foreign_keys: number }>("PRAGMA foreign_keys", []);
      const bytes = database.export();
      statements.clear();
      database.create_function("random", generateRandom);
      database.exec(`PRAGMA foreign_keys = ${pragma?.foreign_keys ?? 0}`);
      return bytes;
    });

    return {
      execute(sql) {
        database.run(sql);
      },
      run(sql, params) {
        if (state.isDiskFull) throw new Error("database or disk is full");
        runStatement(sql, params);
        state.changedRowCount += database.getRowsModified();
        return database.getRowsModified();
      },
      getAll<Row>(sql: string, params: SqlValue[]) {
        const rows = runStatement<Row>(sql, params);
        state.rowCount += rows.length;
        return rows;
      },
      close() {
        if (!isOpen) return;
        isOpen = false;
        exportFunctions.delete(databaseName);
        try {
          closedFiles.set(databaseName, database.export());
          database.close();
        } catch (cause) {
          // sql.js cannot export a corrupt file, whose bytes `closedFiles` still holds.
          if (!closedFiles.has(databaseName)) throw cause;
        }
      },
    };
  }

  function exportDatabase(databaseName: string): Uint8Array {
    const bytes = exportFunctions.get(databaseName)?.() ?? closedFiles.get(databaseName);
    if (!bytes) throw new Error(`The database ${databaseName} does not exist`);
    return bytes;
  }

  return {
    service: {
      open,
      async rename(databaseName, newName) {
        if (exportFunctions.has(databaseName)) throw new Error(`${databaseName} is still open`);
        closedFiles.set(newName, exportDatabase(databaseName));
        closedFiles.delete(databaseName);
      },
    },
    state,
    listDatabaseNames: () => [...new Set([...closedFiles.keys(), ...exportFunctions.keys()])],
    exportDatabase,
    importDatabase(databaseName, bytes) {
      closedFiles.set(databaseName, bytes);
    },
    deleteDatabases: () => closedFiles.clear(),
  };
}
