export interface ScheduledTask {
  dueAtMs: number;
  /** While this returns false the task is deferred, even past its due time. */
  canRun?: () => boolean;
  run: () => void;
}

/** The fake phone's time, and everything that waits for it. */
export interface Scheduler {
  getTime(): number;
  /** Moves the time without running any task. */
  setTime(timeMs: number): void;
  /** Returns a cancel function. */
  schedule(task: ScheduledTask): () => void;
  /** Runs each task that is due up to `timeMs`, inclusive, and awaits the work that it causes. */
  advanceTo(timeMs: number): Promise<void>;
}

export function createScheduler(startAtMs: number, waitUntilIdle: () => Promise<void>): Scheduler {
  let nowMs = startAtMs;
  const tasks = new Set<ScheduledTask>();

  function findNextTask(untilMs: number): ScheduledTask | undefined {
    return [...tasks]
      .filter((task) => task.dueAtMs <= untilMs && (task.canRun?.() ?? true))
      .sort((first, second) => first.dueAtMs - second.dueAtMs)[0];
  }

  return {
    getTime: () => nowMs,
    setTime(timeMs) {
      nowMs = timeMs;
    },
    schedule(task) {
      tasks.add(task);
      return () => {
        tasks.delete(task);
      };
    },
    async advanceTo(timeMs) {
      await waitUntilIdle();
      for (let task = findNextTask(timeMs); task; task = findNextTask(timeMs)) {
        tasks.delete(task);
        nowMs = Math.max(nowMs, task.dueAtMs);
        task.run();
        await waitUntilIdle();
      }
      nowMs = Math.max(nowMs, timeMs);
    },
  };
}
