export interface Clock {
  /** Milliseconds since the epoch. */
  now(): number;
  /** Runs `callback` while the process lives, also in the background. Returns a cancel function. */
  setTimeout(callback: () => void, delayMs: number): () => void;
}

export class TimeoutError extends Error {
  override name = "TimeoutError";
}

/** Rejects with a TimeoutError that names `operationName` unless `promise` settles in time. */
export function withTimeout<Result>(
  clock: Clock,
  operationName: string,
  timeoutMs: number,
  promise: Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.setTimeout(
      () => reject(new TimeoutError(`${operationName} timed out after ${timeoutMs} ms`)),
      timeoutMs,
    );
    promise.finally(cancelTimer).then(resolve, reject);
  });
}
