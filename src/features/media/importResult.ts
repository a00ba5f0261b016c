export type SkipReason =
  | "empty"
  | "notImage"
  | "tooManyBytes"
  | "tooManyPixels"
  | "duplicate"
  | "libraryFull"
  | "storageFull"
  | "copyFailed"
  | "tooDeep"
  | "unlistable";

export interface SkippedFile {
  name: string;
  reason: SkipReason;
}

export interface ImportResult {
  addedIds: string[];
  /** Rows that were missing, or whose file had changed. */
  relinkedIds: string[];
  removedCount: number;
  skippedFiles: SkippedFile[];
  isCancelled: boolean;
}

export interface TaskProgress {
  completedCount: number;
  /** Null while the files are still being listed. */
  totalCount: number | null;
}

export interface TaskOptions {
  onProgress?: (progress: TaskProgress) => void;
  signal?: AbortSignal;
}

export function createImportResult(): ImportResult {
  return { addedIds: [], relinkedIds: [], removedCount: 0, skippedFiles: [], isCancelled: false };
}
