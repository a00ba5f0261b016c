import { createRampLookup } from "../core/color";
import { clamp, lerp, linspace, smoothstep } from "../core/math";
import { Noise } from "../core/noise";
import type { Random } from "../core/random";
import { drawShader, Grid } from "../core/raster";
import { getBand, type Stage, WIDTH } from "../core/stage";

export interface Cumulus {
  x: number;
  baseY: number;
  width: number;
  height: number;
}

interface Sphere {
  x: number;
  y: number;
  z: number;
  radius: number;
}

const MARGIN = 90;
const COVERAGE_OFFSETS = [
  [-2, -0.7],
  [0.7, -2],
  [2, 0.7],
  [-0.7, 2],
] as const;
const SHADOW_DISTANCES = [5, 14, 34, 70];

/** Returns `parent` and `levelCount` generations of smaller spheres on its upper surface. */
function growSpheres(random: Random, parent: Sphere, levelCount: number): Sphere[] {
  if (levelCount === 0) return [parent];
  const children = linspace(-Math.PI - 0.3, 0.3, 9).map((baseAzimuth) => {
    const azimuth = baseAzimuth + random.jitter(0.5);
    const elevation = random.next() ** 2 * 1.2;
    const distance = parent.radius * 0.86;
    return {
      x: parent.x + Math.cos(azimuth) * Math.cos(elevation) * distance * 1.1,
      y: parent.y + Math.sin(azimuth) * Math.cos(elevation) * distance,
      z: parent.z + Math.sin(elevation) * distance,
      radius: parent.radius * random.float(0.28, 0.5),
    };
  });
  return [parent, ...children.flatMap((child) => growSpheres(random, child, levelCount - 1))];
}

/** Returns the cloud's thickness toward the viewer, one cell per stage unit. */
function createThicknessGrid(random: Random, width: number, height: number): Grid {
  const grid = new Grid(Math.ceil(width + MARGIN * 2), Math.ceil(height + MARGIN));
  const summit = random.float(0.35, 0.65);
  const spheres = linspace(0.08, 0.92, 6 + Math.ceil((width / height) * 2)).flatMap((position) => {
    const envelope = smoothstep(0.62, 0, Math.abs(position - summit)) * random.float(0.7, 1);
    const columnHeight = height * (0.12 + envelope * 0.88);
    const radius = Math.min(columnHeight * 0.45, width * 0.13);
    const topY = height - columnHeight + radius * 1.3;
    return linspace(0, 1, Math.ceil(columnHeight / radius / 1.2)).flatMap((descent) => {
      const x = MARGIN + position * width + random.jitter(radius * 0.6);
      const y = MARGIN + lerp(topY, height, descent);
      const z = descent * radius * random.float(0.3, 1.1);
      return growSpheres(random, { x, y, z, radius: radius * random.float(0.7, 1) }, 2);
    });
  });
  for (const { x, y, z, radius } of spheres) {
    const lastRow = Math.min(grid.rowCount - 1, y + radius);
    const lastColumn = Math.min(grid.columnCount - 1, x + radius);
    for (let row = Math.max(0, Math.ceil(y - radius)); row <= lastRow; row++) {
      for (let column = Math.max(0, Math.ceil(x - radius)); column <= lastColumn; column++) {
        const squared = radius * radius - (column - x) * (column - x) - (row - y) * (row - y);
        if (squared <= 0) continue;
        grid.set(column, row, Math.max(grid.get(column, row), z + Math.sqrt(squared)));
      }
    }
  }
  return grid;
}

/** Returns the share of the cells around a position that hold cloud, which softens its outline. */
function getCoverage(grid: Grid, column: number, row: number): number {
  let coveredCount = 0;
  for (const [dx, dy] of COVERAGE_OFFSETS) {
    if (grid.get((column + dx) | 0, (row + dy) | 0) > 0) coveredCount++;
  }
  return (coveredCount / COVERAGE_OFFSETS.length) ** 2;
}

/** Draws a heaped cloud, lit from the upper left, whose base fades into the sky. */
export function drawCumulus(stage: Stage, cloud: Cumulus): void {
  const random = stage.random.fork();
  const noise = new Noise(random);
  const grid = createThicknessGrid(random, cloud.width, cloud.height);
  const getColor = createRampLookup(stage.light.cloud);
  const left = cloud.x - cloud.width / 2 - MARGIN;
  const top = cloud.baseY - grid.rowCount;
  const visibleLeft = Math.max(0, left);
  const visibleWidth = Math.min(WIDTH, left + grid.columnCount) - visibleLeft;
  if (visibleWidth <= 0) return;
  const bounds = { x: visibleLeft, y: top, width: visibleWidth, height: grid.rowCount };
  const shadowScale = clamp(cloud.height / 300, 0.35, 1.2);

  drawShader(stage, bounds, 1, (x, y, pixel) => {
    const turbulence = noise.sampleFractal(x / 22, y / 18, 3);
    const column = x - left + turbulence * 5;
    const row = y - top + turbulence * 4;
    const thickness = grid.sample(column, row);
    if (thickness === 0) return;
    let exposure = 0;
    for (const baseDistance of SHADOW_DISTANCES) {
      const distance = baseDistance * shadowScale;
      const occluder = grid.get((column - distance * 0.7) | 0, (row - distance * 0.7) | 0);
      exposure += clamp((thickness - occluder) / distance, -0.8, 1) / SHADOW_DISTANCES.length;
    }
    const altitude = (cloud.baseY - y) / cloud.height;
    const brightness = 0.3 + exposure * 0.5 + altitude * 0.36;
    const baseFade = smoothstep(0.04, 0.3, altitude + noise.sample(x / 130, y / 14) * 0.05);
    const tone = lerp(brightness, smoothstep(0.3, 0.75, brightness), 0.45);
    pixel.set(getColor(tone), getCoverage(grid, column, row) * baseFade);
  });
}

/**
 * Draws a cloud layer in perspective from `top` to `horizonY`. `coverage` runs from 0 (a few
 * wisps) to 1 (overcast), and `brightness` selects the middle of the cloud color ramp.
 */
export function drawCloudSheet(
  stage: Stage,
  sheet: { top: number; horizonY: number; coverage: number; brightness: number },
): void {
  const random = stage.random.fork();
  const noise = new Noise(random);
  const { top, horizonY, coverage, brightness } = sheet;
  const getColor = createRampLookup(stage.light.cloud);
  const shear = random.float(-0.5, 0.5);
  const stretch = lerp(4.2, 2.2, coverage);
  const threshold = lerp(0.26, -0.5, coverage);

  drawShader(stage, getBand(Math.max(0, top), horizonY), 0.6, (x, y, pixel) => {
    const distance = 1500 / (horizonY + 380 - y);
    const u = ((x - WIDTH / 2) / 560) * distance;
    const v = distance * stretch * 1.5 + u * shear;
    const warp = noise.sample(u * 1.6 + 20, v * 1.2) * 0.18;
    const density = noise.sampleFractal(u + warp, v + warp, 5);
    const fade = smoothstep(top, top + 420, y);
    const alpha = smoothstep(0, 0.3, density - threshold - (1 - fade) * 0.3) * fade;
    if (alpha === 0) return;
    const relief = density - noise.sampleFractal(u + warp - 0.05, v + warp + 0.14, 3);
    const descent = y / horizonY;
    // Fainter clouds at the top keep the clock readable.
    const opacity =
      lerp(0.4, 0.92, smoothstep(150, 750, y)) *
      smoothstep(1, 0.7 + (1 - coverage) * 0.15, descent);
    const tone = brightness + relief * lerp(0.45, 1.05, descent) + (descent - 0.6) * 0.55;
    pixel.set(getColor(tone - density * 0.25), alpha * opacity);
  });
}
