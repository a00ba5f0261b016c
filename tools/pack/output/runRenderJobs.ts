import { once } from "node:events";
import { availableParallelism } from "node:os";
import { Worker } from "node:worker_threads";
import type { RenderJob } from "./encodeWallpaper";

/** Runs `jobs` on one worker thread per core, and rejects with the first worker error. */
export async function runRenderJobs(jobs: readonly RenderJob[]): Promise<void> {
  const queue = [...jobs];
  async function drainQueue(): Promise<void> {
    const worker = new Worker(new URL("./renderWorker.mjs", import.meta.url));
    try {
      for (let job = queue.shift(); job; job = queue.shift()) {
        worker.postMessage(job);
        await once(worker, "message");
      }
    } finally {
      await worker.terminate();
    }
  }
  await Promise.all(Array.from({ length: availableParallelism() }, drainQueue));
}
