import { UserError } from "../../domain/errors";
import { strings } from "../../i18n";
import { isStorageFullError } from "../../services/files";

/** Rethrows `cause`, as a UserError that names the remedy if the disk is full. */
export function rethrowWriteError(cause: unknown): never {
  throw isStorageFullError(cause) ? new UserError(strings.library.storageFull, { cause }) : cause;
}
