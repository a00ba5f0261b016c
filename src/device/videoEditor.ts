import { nativeVideoEditor } from "../../modules/video-editor";
import { logFailure } from "../services/logger";
import type { VideoEditor } from "../services/video";
import { createParentDirectory, files } from "./files";

const PROGRESS_INTERVAL_MS = 200;

function cancelTrim(): void {
  nativeVideoEditor
    .cancelTrim()
    .catch((cause: unknown) => logFailure("Cannot cancel the trim", cause));
}

/** Media3 reports progress only when asked. Returns a function that stops the polling. */
function pollProgress(onProgress: (fraction: number) => void): () => void {
  let isPolling = true;
  const timerId = setInterval(() => {
    nativeVideoEditor
      .getTrimPercent()
      .then((percent) => {
        if (isPolling && percent !== null) onProgress(percent / 100);
      })
      .catch((cause: unknown) => logFailure("Cannot read the progress of the trim", cause));
  }, PROGRESS_INTERVAL_MS);
  return () => {
    isPolling = false;
    clearInterval(timerId);
  };
}

function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error("The trim was aborted");
}

export const videoEditor: VideoEditor = {
  async trim(request, onProgress, signal) {
    assertNotAborted(signal);
    createParentDirectory(request.outputUri);
    const stopPolling = pollProgress(onProgress);
    signal.addEventListener("abort", cancelTrim);
    try {
      await nativeVideoEditor.trim(request);
      assertNotAborted(signal);
    } catch (cause) {
      await files.remove(request.outputUri);
      throw cause;
    } finally {
      stopPolling();
      signal.removeEventListener("abort", cancelTrim);
    }
  },

  async saveFrame(videoUri, timeMs, maxHeight, outputUri) {
    createParentDirectory(outputUri);
    await nativeVideoEditor.saveFrame(videoUri, timeMs, maxHeight, outputUri);
  },
};
