import type { PackFile } from "../domain/pack";

export interface DownloadProgress {
  completedCount: number;
  totalCount: number;
  completedByteSize: number;
  totalByteSize: number;
}

export interface AssetSource {
  listCategory(categoryId: string): Promise<PackFile[]>;
  /**
   * Downloads a category into a temporary directory and returns its URI, for the caller to verify
   * and move. On failure or abort it rejects and removes that directory.
   */
  download(
    categoryId: string,
    onProgress: (progress: DownloadProgress) => void,
    signal: AbortSignal,
  ): Promise<string>;
}
