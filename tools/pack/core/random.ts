import { getCyclic, lerp } from "./math";

/** Seeded pseudorandom generator (mulberry32). */
export class Random {
  private state: number;

  constructor(seed: number) {
    this.state = seed;
  }

  next(): number {
    this.state = (this.state + 0x6d2b79f5) | 0;
    let bits = Math.imul(this.state ^ (this.state >>> 15), this.state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  float(min: number, max: number): number {
    return lerp(min, max, this.next());
  }

  /** Both bounds are inclusive. */
  integer(min: number, max: number): number {
    return Math.floor(this.float(min, max + 1));
  }

  /** Returns a value within `extent` of 0, more often near 0. */
  jitter(extent: number): number {
    return (this.next() - this.next()) * extent;
  }

  chance(probability: number): boolean {
    return this.next() < probability;
  }

  pick<Item>(items: readonly Item[]): Item {
    return getCyclic(items, this.integer(0, items.length - 1));
  }

  /**
   * Returns an independent generator and advances this one by one step. An element that draws from
   * a fork cannot shift the layout of later elements, whatever the season or weather.
   */
  fork(): Random {
    return new Random(this.integer(0, 2 ** 31));
  }
}

/** FNV-1a hash of `text`, for use as a seed. */
export function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (const byte of Buffer.from(text)) hash = Math.imul(hash ^ byte, 0x01000193);
  return hash >>> 0;
}
