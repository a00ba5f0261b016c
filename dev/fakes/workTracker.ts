/** Knows when the app has done all that it can do without the fake clock moving. */
export interface WorkTracker {
  /** Registers work that takes real time, such as a decode. It must settle by itself. */
  track<Result>(work: Promise<Result>): Promise<Result>;
  /** Resolves once no tracked work and no microtask remains. */
  waitUntilIdle(): Promise<void>;
}

export function createWorkTracker(waitForMacrotask: () => Promise<void>): WorkTracker {
  const pendingWork = new Set<Promise<unknown>>();
  return {
    track(work) {
      const completion: Promise<unknown> = Promise.allSettled([work]).then(() =>
        pendingWork.delete(completion),
      );
      pendingWork.add(completion);
      return work;
    },
    async waitUntilIdle() {
      do {
        await Promise.all(pendingWork);
        await waitForMacrotask();
      } while (pendingWork.size > 0);
    },
  };
}

/** The result of a call that never returns. */
export function createPendingPromise(): Promise<never> {
  return new Promise(() => {});
}
