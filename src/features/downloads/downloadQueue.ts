import type { DownloadProgress } from "../../services/assetSource";
import { logFailure } from "../../services/logger";
import type { Unsubscribe } from "../../services/phone";
import { getCategory, setDownloadState } from "../../storage/categories";
import { hasMissingPackWallpapers } from "../../storage/packWallpapers";
import type { Runtime } from "../../store/runtime";
import { classifyDownloadFailure, type DownloadFailure } from "./downloadFailure";
import { discardDownload, installCategory } from "./installation";

export type DownloadStatus =
  | { phase: "queued" }
  /** `progress` is null until the manifest has arrived. */
  | { phase: "running"; progress: DownloadProgress | null }
  | { phase: "failed"; failure: DownloadFailure };

type StatusListener = (categoryId: string, status: DownloadStatus | null) => void;

/** Runs one category's download at a time, independently of any screen. */
export interface DownloadQueue {
  add(categoryId: string): void;
  cancel(categoryId: string): void;
  /** Null unless this process has queued the category and not finished or cancelled it. */
  getStatus(categoryId: string): DownloadStatus | null;
  subscribe: (listener: StatusListener) => Unsubscribe;
  waitUntilIdle(): Promise<void>;
}

function createDownloadQueue(runtime: Runtime): DownloadQueue {
  const { database } = runtime.storage;
  const statuses = new Map<string, DownloadStatus | null>();
  const abortControllers = new Map<string, AbortController>();
  const listeners = new Set<StatusListener>();
  let lastJob = Promise.resolve();

  function setStatus(categoryId: string, status: DownloadStatus | null): void {
    statuses.set(categoryId, status);
    listeners.forEach((listener) => listener(categoryId, status));
  }

  /** Resolves with the failure, or with null after a success. */
  async function runInstallation(
    categoryId: string,
    signal: AbortSignal,
  ): Promise<DownloadFailure | null> {
    const reportProgress = (progress: DownloadProgress | null): void => {
      if (!signal.aborted) setStatus(categoryId, { phase: "running", progress });
    };
    try {
      setDownloadState(database, categoryId, "downloading");
      reportProgress(null);
      await installCategory(runtime, categoryId, reportProgress, signal);
      return null;
    } catch (cause) {
      if (!signal.aborted) logFailure(`Download of category "${categoryId}" failed`, cause);
      await discardDownload(runtime, categoryId, signal.aborted ? "none" : "failed");
      return classifyDownloadFailure(cause);
    }
  }

  async function runJob(categoryId: string, signal: AbortSignal): Promise<void> {
    if (signal.aborted) return;
    const failure = await runInstallation(categoryId, signal);
    // After a cancellation the status may belong to a newer job of the same category.
    if (signal.aborted) return;
    abortControllers.delete(categoryId);
    setStatus(categoryId, failure && { phase: "failed", failure });
  }

  return {
    add(categoryId) {
      if (abortControllers.has(categoryId)) return;
      setDownloadState(database, categoryId, "downloading");
      const abortController = new AbortController();
      abortControllers.set(categoryId, abortController);
      setStatus(categoryId, { phase: "queued" });
      lastJob = lastJob.then(() => runJob(categoryId, abortController.signal));
    },
    cancel(categoryId) {
      const abortController = abortControllers.get(categoryId);
      if (!abortController) return;
      abortController.abort();
      abortControllers.delete(categoryId);
      setStatus(categoryId, null);
      setDownloadState(database, categoryId, "none");
    },
    getStatus: (categoryId) => statuses.get(categoryId) ?? null,
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    waitUntilIdle: () => lastJob,
  };
}

const queuesByRuntime = new WeakMap<Runtime, DownloadQueue>();

export function getDownloadQueue(runtime: Runtime): DownloadQueue {
  const queue = queuesByRuntime.get(runtime) ?? createDownloadQueue(runtime);
  queuesByRuntime.set(runtime, queue);
  return queue;
}

/** Ignores user categories, and those that are already queued or completely downloaded. */
export function queueDownloads(runtime: Runtime, categoryIds: readonly string[]): void {
  const { database } = runtime.storage;
  for (const categoryId of categoryIds) {
    const category = getCategory(database, categoryId);
    const isComplete =
      category?.downloadState === "ready" && !hasMissingPackWallpapers(database, categoryId);
    if (category?.bundled && !isComplete) getDownloadQueue(runtime).add(categoryId);
  }
}
