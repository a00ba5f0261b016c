import { FULL_TURN } from "./math";
import type { Random } from "./random";

const PERIOD = 64;
const MASK = PERIOD - 1;

/** Seeded 2D gradient noise. */
export class Noise {
  private readonly gradients = new Float32Array(PERIOD * PERIOD * 2);

  constructor(parentRandom: Random) {
    const random = parentRandom.fork();
    for (let index = 0; index < this.gradients.length; index += 2) {
      const angle = random.float(0, FULL_TURN);
      this.gradients[index] = Math.cos(angle) * 1.5;
      this.gradients[index + 1] = Math.sin(angle) * 1.5;
    }
  }

  /** Returns a value from about -1 to 1, with features about 1 unit wide. */
  sample(x: number, y: number): number {
    const column = Math.floor(x);
    const row = Math.floor(y);
    const dx = x - column;
    const dy = y - row;
    const easedX = dx * dx * dx * (dx * (dx * 6 - 15) + 10);
    const easedY = dy * dy * dy * (dy * (dy * 6 - 15) + 10);
    const topLeft = this.projectGradient(column, row, dx, dy);
    const bottomLeft = this.projectGradient(column, row + 1, dx, dy - 1);
    const top = topLeft + (this.projectGradient(column + 1, row, dx - 1, dy) - topLeft) * easedX;
    const bottom =
      bottomLeft +
      (this.projectGradient(column + 1, row + 1, dx - 1, dy - 1) - bottomLeft) * easedX;
    return top + (bottom - top) * easedY;
  }

  /** Fractal sum of `sample`, from about -1 to 1. */
  sampleFractal(x: number, y: number, octaveCount: number): number {
    let sum = 0;
    for (let octave = 0, scale = 1; octave < octaveCount; octave++, scale *= 2.03) {
      sum += this.sample(x * scale + octave * 7.3, y * scale + octave * 3.7) / scale;
    }
    return sum * 0.7;
  }

  /** Fractal sum with sharp crests, from 0 (valley) to about 1 (crest). */
  sampleRidged(x: number, y: number, octaveCount: number): number {
    let sum = 0;
    for (let octave = 0, scale = 1; octave < octaveCount; octave++, scale *= 2.13) {
      const value = this.sample(x * scale + octave * 7.3, y * scale + octave * 3.7);
      sum += (1 - Math.abs(value)) / scale;
    }
    return sum * 0.55;
  }

  private projectGradient(column: number, row: number, dx: number, dy: number): number {
    const index = ((row & MASK) * PERIOD + (column & MASK)) * 2;
    return (this.gradients[index] ?? 0) * dx + (this.gradients[index + 1] ?? 0) * dy;
  }
}
