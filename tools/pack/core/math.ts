export const FULL_TURN = Math.PI * 2;

export interface Point {
  x: number;
  y: number;
}

export interface Rect extends Point {
  width: number;
  height: number;
}

export function clamp(value: number, min = 0, max = 1): number {
  return value < min ? min : value > max ? max : value;
}

export function lerp(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

/** Returns 0 at `start` and 1 at `end`, eased between them. `start` may exceed `end`. */
export function smoothstep(start: number, end: number, value: number): number {
  const fraction = clamp((value - start) / (end - start));
  return fraction * fraction * (3 - 2 * fraction);
}

/** Faster than `Math.hypot`, which matters in per-pixel loops. */
export function getLength(x: number, y: number): number {
  return Math.sqrt(x * x + y * y);
}

/** Returns `count` evenly spaced values from `from` to `to`, both included. */
export function linspace(from: number, to: number, count: number): number[] {
  return Array.from({ length: count }, (_, index) =>
    lerp(from, to, index / Math.max(1, count - 1)),
  );
}

/** Returns the item at `index`, wrapping past the end of `items`. */
export function getCyclic<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new RangeError(`No item at index ${index} of ${items.length}.`);
  return item;
}
