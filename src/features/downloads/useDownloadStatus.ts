import { useSyncExternalStore } from "react";

import type { Category } from "../../domain/category";
import { useRuntime } from "../../store/StoreProvider";
import { type DownloadStatus, getDownloadQueue } from "./downloadQueue";

const INTERRUPTED: DownloadStatus = { phase: "failed", failure: "interrupted" };

/** Null while no download of the category is queued, running or failed. */
export function useDownloadStatus({ id, downloadState }: Category): DownloadStatus | null {
  const queue = getDownloadQueue(useRuntime());
  const status = useSyncExternalStore(queue.subscribe, () => queue.getStatus(id));
  return status ?? (downloadState === "failed" ? INTERRUPTED : null);
}
