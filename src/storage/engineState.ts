import { type EngineState, engineStateSchema } from "../domain/engineState";
import { logFailure } from "../services/logger";
import type { Database } from "./database";

/** The state holds no user data, so an unreadable one is replaced by the initial state. */
export function loadEngineState(database: Database): EngineState {
  const row = database.getFirst<{ state: string }>("SELECT state FROM engine_state");
  try {
    return engineStateSchema.parse(JSON.parse(row?.state ?? "{}"));
  } catch (cause) {
    logFailure("Resetting the unreadable engine state", cause);
    return engineStateSchema.parse({});
  }
}

/** Writes nothing if the state is unchanged. The engine emits its topic when the check ends. */
export function saveEngineState(database: Database, state: EngineState): void {
  database.run(
    `INSERT INTO engine_state (id, state) VALUES (1, ?1)
     ON CONFLICT (id) DO UPDATE SET state = ?1 WHERE state <> ?1`,
    [JSON.stringify(state)],
  );
}

/** Saves this one field, so that a check that dies before its write is still repeated. */
export function saveLastAttemptTime(database: Database, timeMs: number): void {
  database.run("UPDATE engine_state SET state = json_set(state, '$.lastAttemptAtMs', ?)", [timeMs]);
}
