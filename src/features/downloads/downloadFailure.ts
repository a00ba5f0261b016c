import { TimeoutError } from "../../services/clock";
import { isStorageFullError } from "../../services/files";
import { InvalidPackError, PackUrlMissingError } from "../../services/packErrors";

/** "interrupted" stands for any failure of an earlier process. */
export type DownloadFailure =
  | "unreachable"
  | "stalled"
  | "corrupt"
  | "storageFull"
  | "notConfigured"
  | "interrupted";

export function classifyDownloadFailure(cause: unknown): DownloadFailure {
  if (cause instanceof PackUrlMissingError) return "notConfigured";
  if (cause instanceof InvalidPackError) return "corrupt";
  if (cause instanceof TimeoutError) return "stalled";
  return isStorageFullError(cause) ? "storageFull" : "unreachable";
}
