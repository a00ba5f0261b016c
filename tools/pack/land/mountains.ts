import { mixColors } from "../core/color";
import { getLength, smoothstep } from "../core/math";
import { Noise } from "../core/noise";
import type { Season, Stage } from "../core/stage";
import { VEGETATION } from "./materials";
import { drawTerrain } from "./terrain";

export interface Summit {
  x: number;
  height: number;
  /** Base radius divided by height. */
  spread?: number;
}

export interface MountainRange {
  baseY: number;
  depth: number;
  summits: readonly Summit[];
  /** 1 is alpine rock; 0.3 is a smooth volcanic cone. */
  roughness?: number;
  /** Overrides the season's snow line. */
  snowLine?: number;
  /** Share of the height that is cut off the top, as on a volcano. */
  craterShare?: number;
}

const ROCK = "#ad9f9f";
const SNOW_LINES: Record<Season, number> = {
  spring: 0.38,
  summer: 0.47,
  autumn: 0.44,
  winter: 0.05,
};

export function drawMountains(stage: Stage, range: MountainRange): void {
  const random = stage.random.fork();
  const noise = new Noise(random);
  const { baseY, depth, roughness = 1, craterShare = 0 } = range;
  const maxHeight = Math.max(...range.summits.map((summit) => summit.height));
  const length = maxHeight * 1.25;
  const cones = range.summits.map(({ x, height, spread = 1.15 }) => ({
    x,
    z: height * random.float(0.95, 1.1),
    height,
    radius: height * spread,
    phase: random.float(0, 50),
  }));
  const featureSize = 70 + maxHeight * 0.2;

  function getHeight(x: number, z: number): number {
    const u = x / featureSize;
    const v = z / featureSize;
    const warpedX = x + noise.sampleFractal(u + 31, v * 1.4, 2) * featureSize * 0.2 * roughness;
    let height = 0;
    for (const cone of cones) {
      const dx = warpedX - cone.x;
      const dz = (z - cone.z) * 1.15;
      const distance = getLength(dx, dz) + 0.01;
      if (cone.height * (1 - (distance * 0.75) / cone.radius) < height) continue;
      // Noise around the summit makes spurs that run down from it.
      const spur = noise.sampleRidged((dx / distance) * 1.3 + cone.phase, (dz / distance) * 1.3, 2);
      const rise = Math.max(
        0,
        1 - (distance / cone.radius) * (1 + (0.66 - spur) * 1.2 * roughness),
      );
      height = Math.max(height, cone.height * rise * (0.72 + 0.28 * rise));
    }
    height = Math.min(height, maxHeight * (1 - craterShare));
    const crags = (noise.sampleRidged(u * 0.8, v * 0.8, 4) - 0.75) * featureSize * 0.7 * roughness;
    return Math.max(1, height + crags * smoothstep(-40, 110, height)) * smoothstep(-1, 24, z);
  }

  const { needles } = VEGETATION[stage.season];
  drawTerrain(stage, {
    baseY,
    length,
    tilt: 0.04,
    maxHeight,
    getHeight,
    strata: [needles, mixColors(needles, ROCK, 0.6), ROCK, ROCK, ROCK],
    snowLine: range.snowLine ?? SNOW_LINES[stage.season],
    depth,
    baseMist: 0.85,
  });
}

/** Draws a hazy range across the whole stage, as a backdrop. */
export function drawDistantRange(stage: Stage, baseY: number, height: number): void {
  const { random } = stage;
  const summits = [0, 230, 450, 680, 900].map((x) => ({
    x: x + random.jitter(110),
    height: height * random.float(0.6, 1),
    spread: 1.1 + 110 / height,
  }));
  const snowLine = stage.season === "winter" ? 0.3 : 2;
  drawMountains(stage, { baseY, depth: 0.86, summits, roughness: 0.8, snowLine });
}
