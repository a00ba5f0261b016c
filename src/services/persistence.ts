export type SqlValue = string | number | null;

/** A synchronous SQLite connection with positional parameters. */
export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  execute(sql: string): void;
  /** Returns the number of changed rows. */
  run(sql: string, params: SqlValue[]): number;
  getAll<Row>(sql: string, params: SqlValue[]): Row[];
  close(): void;
}

export interface SqlDriver {
  /** Creates the database if it does not exist. */
  open(databaseName: string): SqlConnection;
  /** Renames a closed database together with its journal files. */
  rename(databaseName: string, newName: string): Promise<void>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
