import { getErrorMessage } from "../domain/errors";

/** The database or the settings could not be read. The stored data has not been changed. */
export class StorageUnreadableError extends Error {
  override name = "StorageUnreadableError";
  readonly part: "database" | "settings";

  constructor(part: "database" | "settings", cause: unknown) {
    super(`Cannot read the ${part}: ${getErrorMessage(cause)}`);
    this.part = part;
  }
}
