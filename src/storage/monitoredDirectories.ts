import type { Database } from "./database";

export function hasMonitoredDirectories(database: Database): boolean {
  return (
    database.getFirst("SELECT 1 FROM watched_directories WHERE monitored = 1 LIMIT 1") !== null
  );
}
