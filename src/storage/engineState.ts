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

export function saveEngineState(database: Database, state: EngineState): void {
  database.transact(["engine"], () =>
    database.run("INSERT OR REPLACE INTO engine_state (id, state) VALUES (1, ?)", [
      JSON.stringify(state),
    ]),
  );
}
