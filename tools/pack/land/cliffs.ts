import { getLength, linspace, smoothstep } from "../core/math";
import { Noise } from "../core/noise";
import type { Stage } from "../core/stage";
import { VEGETATION } from "./materials";
import { drawTerrain, type Terrain } from "./terrain";
import { drawFoliage } from "./trees";

/** A flat-topped rock mass. `radius` is that of its top. */
export interface Mesa {
  x: number;
  height: number;
  radius: number;
}

export type CliffMaterial = Pick<Terrain, "strata" | "cover" | "snowLine">;

export interface Cliffs {
  baseY: number;
  depth: number;
  mesas: readonly Mesa[];
  material: CliffMaterial;
  /** Share of the height that is a scree slope rather than a wall. */
  screeShare: number;
  baseMist: number;
}

const TILT = 0.05;

/** Returns gray rock with the season's grass or snow on its ledges. */
export function getGranite(stage: Stage): CliffMaterial {
  const strata = ["#6a6470", "#a39488", "#c4b29c", "#ab9c8e", "#cdbba4", "#b8a594", "#d4c2aa"];
  return { strata, cover: VEGETATION[stage.season].grass, snowLine: 0.05 };
}

/** Returns the y at which an object stands on top of a mesa. */
export function getMesaTopY(baseY: number, mesa: Mesa): number {
  return baseY - mesa.height - 2;
}

export function drawCliffs(stage: Stage, cliffs: Cliffs): void {
  const noise = new Noise(stage.random);
  const { baseY, depth, mesas, material, screeShare, baseMist } = cliffs;
  const maxHeight = Math.max(...mesas.map((mesa) => mesa.height));
  const screeWidth = maxHeight * screeShare * 1.7;
  const centerZ = Math.max(...mesas.map((mesa) => mesa.radius)) * 0.6 + screeWidth * 0.6 + 70;

  function getHeight(x: number, z: number): number {
    const erosion = (noise.sampleRidged(x / 75, z / 75, 3) - 0.7) * 52;
    const ledgeOffset = noise.sampleFractal(x / 46 + 17, z / 46, 2) * 20;
    const ledgeRise = noise.sampleFractal(x / 120 + 40, z / 120, 3) * 0.34;
    let height = 0;
    for (const mesa of mesas) {
      const outside = getLength(x - mesa.x, (z - centerZ) / 0.6) - mesa.radius - erosion;
      const wall =
        smoothstep(10, -4, outside) * 0.3 +
        smoothstep(32, 16, outside + ledgeOffset) * (0.34 + ledgeRise) +
        smoothstep(58, 40, outside - ledgeOffset) * (0.36 - ledgeRise);
      const scree = Math.min(1, 1 - (outside - 40) / (mesa.height * screeShare * 1.7));
      height = Math.max(height, mesa.height * (wall * (1 - screeShare) + scree * screeShare));
    }
    return height;
  }

  drawTerrain(stage, {
    baseY,
    length: centerZ + 20,
    tilt: TILT,
    maxHeight,
    getHeight,
    ...material,
    depth,
    baseMist,
  });
}

/** Draws shrubs of about `size` that spill over the rim of `mesa`. */
export function drawRimShrubs(stage: Stage, mesa: Mesa, baseY: number, size: number): void {
  const random = stage.random.fork();
  const { grass, leaves } = VEGETATION[stage.season];
  for (const descent of linspace(0, 1, 44)) {
    const x = mesa.x + random.float(-1.02, 1.02) * mesa.radius;
    const y = baseY - mesa.height + descent ** 3 * size * 0.8;
    const shrub = { x, y, size: size * random.float(0.6, 1.4), depth: 0.2 };
    drawFoliage(stage, shrub, random.pick([grass, ...leaves]), 2 + size * 0.04);
  }
}
