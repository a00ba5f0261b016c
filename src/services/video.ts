export interface TrimRequest {
  sourceUri: string;
  outputUri: string;
  startMs: number;
  endMs: number;
  muted: boolean;
}

export interface VideoEditor {
  /** Writes an MP4 file. On failure or abort it rejects and leaves no file at `outputUri`. */
  trim(
    request: TrimRequest,
    onProgress: (fraction: number) => void,
    signal: AbortSignal,
  ): Promise<void>;
  /** Writes the upright frame at `timeMs` as a JPEG that is at most `maxHeight` pixels tall. */
  saveFrame(videoUri: string, timeMs: number, maxHeight: number, outputUri: string): Promise<void>;
}
