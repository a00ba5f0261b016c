import { createSerialQueue, type SerialQueue } from "../../engine/serialQueue";
import type { Clock } from "../../services/clock";
import type { Storage } from "../../storage/storage";
import type { Runtime } from "../../store/runtime";

export type MediaContext = Pick<Runtime, "services" | "storage">;

const queuesByStorage = new WeakMap<Storage, SerialQueue>();

/** Serializes scans, imports and restores, each of which assumes that no other is adding rows. */
export function runExclusively<Result>(
  { storage }: MediaContext,
  task: () => Promise<Result>,
): Promise<Result> {
  const queue = queuesByStorage.get(storage) ?? createSerialQueue();
  queuesByStorage.set(storage, queue);
  return queue.enqueue(task);
}

/** Lets the UI render and handle touches between two batches. */
export function yieldToEventLoop(clock: Clock): Promise<void> {
  return new Promise((resolve) => clock.setTimeout(resolve, 0));
}

export function splitIntoBatches<Item>(items: readonly Item[], batchSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}
