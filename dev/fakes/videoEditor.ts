import type { FileSystem } from "../../src/services/files";
import type { TrimRequest, VideoEditor } from "../../src/services/video";
import type { FakeContext } from "./context";

export interface FakeVideoEditor {
  service: VideoEditor;
  state: {
    /** A stalled trim reports half its progress and ends only when it is aborted. */
    outcome: "succeed" | "fail" | "stall";
    trimRequests: TrimRequest[];
  };
}

function waitForAbort(signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => signal.addEventListener("abort", () => resolve()));
}

/** The output of a trim is the whole source file. */
export function createFakeVideoEditor(
  { platform, work }: FakeContext,
  files: FileSystem,
): FakeVideoEditor {
  const state: FakeVideoEditor["state"] = { outcome: "succeed", trimRequests: [] };

  return {
    service: {
      async trim(request, onProgress, signal) {
        state.trimRequests.push(request);
        onProgress(0.5);
        if (state.outcome === "stall" && !signal.aborted) await waitForAbort(signal);
        if (signal.aborted) throw new Error("The export was cancelled");
        if (state.outcome === "fail") throw new Error("ExportException: Video encoder failed");
        try {
          await files.copy(request.sourceUri, request.outputUri);
        } catch (cause) {
          await files.remove(request.outputUri);
          throw cause;
        }
        onProgress(1);
      },
      async saveFrame(videoUri, timeMs, maxHeight, outputUri) {
        if (!(await files.getInfo(videoUri))) throw new Error(`setDataSource failed: ${videoUri}`);
        const frame = await work.track(platform.readVideoFrame(videoUri, timeMs, maxHeight));
        await files.write(outputUri, frame);
      },
    },
    state,
  };
}
