import type { SqlConnection, SqlValue } from "../services/persistence";
import type { ChangeEmitter, ChangeTopic } from "./changes";

export interface Database {
  getAll<Row>(sql: string, params?: SqlValue[]): Row[];
  getFirst<Row>(sql: string, params?: SqlValue[]): Row | null;
  /** Returns the number of changed rows. */
  run(sql: string, params?: SqlValue[]): number;
  /**
   * Runs the synchronous `operation` atomically. Transactions nest; `topics` are emitted once,
   * after the outermost one commits.
   */
  transact<Result>(topics: readonly ChangeTopic[], operation: () => Result): Result;
  close(): void;
}

export function createDatabase(connection: SqlConnection, changes: ChangeEmitter): Database {
  let pendingTopics: Set<ChangeTopic> | null = null;

  function runInSavepoint<Result>(operation: () => Result): Result {
    connection.execute("SAVEPOINT operation");
    try {
      const result = operation();
      connection.execute("RELEASE operation");
      return result;
    } catch (cause) {
      try {
        connection.execute("ROLLBACK TO operation; RELEASE operation");
      } catch {
        // On a full disk SQLite has already rolled back, and `cause` is the error to report.
      }
      throw cause;
    }
  }

  return {
    getAll: (sql, params = []) => connection.getAll(sql, params),
    getFirst: <Row>(sql: string, params: SqlValue[] = []) =>
      connection.getAll<Row>(sql, params)[0] ?? null,
    run: (sql, params = []) => connection.run(sql, params),
    close: () => connection.close(),
    transact(topics, operation) {
      const outerTopics = pendingTopics;
      const collectedTopics = outerTopics ?? new Set<ChangeTopic>();
      topics.forEach((topic) => collectedTopics.add(topic));
      pendingTopics = collectedTopics;
      let result;
      try {
        result = runInSavepoint(operation);
      } finally {
        pendingTopics = outerTopics;
      }
      if (!outerTopics && collectedTopics.size > 0) changes.emit([...collectedTopics]);
      return result;
    },
  };
}
