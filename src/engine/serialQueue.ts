export interface SerialQueue {
  /** Runs `task` after all earlier tasks have settled. */
  enqueue<Result>(task: () => Promise<Result>): Promise<Result>;
  isIdle(): boolean;
  /** Resolves when the tasks enqueued so far have settled. */
  waitForTasks(): Promise<void>;
}

export function createSerialQueue(): SerialQueue {
  let tail = Promise.resolve();
  let taskCount = 0;
  const countSettledTask = (): void => {
    taskCount -= 1;
  };
  return {
    enqueue(task) {
      taskCount += 1;
      const result = tail.then(task);
      tail = result.then(countSettledTask, countSettledTask);
      return result;
    },
    isIdle: () => taskCount === 0,
    waitForTasks: () => tail,
  };
}
