import { type Color, createRampLookup, mixColors, parseColor } from "../core/color";
import { clamp, linspace, smoothstep } from "../core/math";
import { Noise } from "../core/noise";
import { drawPixels, Grid, Pixel } from "../core/raster";
import { getBand, getHazeColor, shadeColor, type Stage, WIDTH } from "../core/stage";
import { SNOW } from "./materials";

/** A height field, drawn in oblique projection. */
export interface Terrain {
  /** Where the near edge (z = 0) meets the stage. */
  baseY: number;
  /** Extent along z, away from the viewer. */
  length: number;
  /** Stage units that the ground rises per unit of z. */
  tilt: number;
  maxHeight: number;
  /** Ground at or below height 0 is transparent. */
  getHeight: (x: number, z: number) => number;
  /** Albedo from height 0 to `maxHeight`. */
  strata: readonly Color[];
  /** Fraction of `maxHeight` where snow starts. */
  snowLine?: number;
  /** Albedo of what settles above `snowLine` on gentle slopes. The default is snow. */
  cover?: Color;
  depth: number;
  /** Opacity of the haze at height 0. */
  baseMist: number;
}

interface Surface {
  heights: Grid;
  exposures: Grid;
  snowDepths: Grid;
}

const SUN_SLOPE = 0.75;

/** Samples `terrain` every `step` units, and lights it from the left with cast shadows. */
function computeSurface(stage: Stage, terrain: Terrain, step: number): Surface {
  const noise = new Noise(stage.random);
  const columnCount = Math.ceil(WIDTH / step) + 1;
  const rowCount = Math.ceil(terrain.length / step);
  const heights = new Grid(columnCount, rowCount);
  const exposures = new Grid(columnCount, rowCount);
  const snowDepths = new Grid(columnCount, rowCount);
  const snowLine = terrain.snowLine ?? 9;
  for (let row = 0; row < rowCount; row++) {
    for (let column = 0; column < columnCount; column++) {
      heights.set(column, row, terrain.getHeight(column * step, row * step));
    }
  }
  for (let row = 0; row < rowCount; row++) {
    let shadowHeight = 0;
    for (let column = 0; column < columnCount; column++) {
      const height = heights.get(column, row);
      const slopeX = (heights.get(column + 1, row) - heights.get(column - 1, row)) / step / 2;
      const slopeZ = (heights.get(column, row + 1) - heights.get(column, row - 1)) / step / 2;
      const normalLength = Math.sqrt(slopeX * slopeX + slopeZ * slopeZ + 1);
      const diffuse = (slopeX * 0.88 + slopeZ * 0.1 + 0.3) / normalLength;
      shadowHeight = Math.max(shadowHeight - SUN_SLOPE * step, height);
      exposures.set(column, row, diffuse - smoothstep(0, 14, shadowHeight - height) * 0.3);
      const drift = noise.sample((column * step) / 26, (row * step) / 26) * 0.07;
      const altitude = Math.min(0.4, (height / terrain.maxHeight - snowLine) * 1.4);
      snowDepths.set(column, row, altitude + drift - Math.max(-0.3, normalLength - 1.75) * 0.24);
    }
  }
  return { heights, exposures, snowDepths };
}

type SurfaceShader = (pixel: Pixel, altitude: number, exposure: number, snowDepth: number) => void;

function createSurfaceShader(stage: Stage, terrain: Terrain): SurfaceShader {
  const { depth, strata, cover, baseMist } = terrain;
  const contrast = stage.light.source === "diffuse" ? 0.7 : 1;
  const getShadedRock = createRampLookup(strata.map((rock) => shadeColor(stage, rock, depth, 0)));
  const getLitRock = createRampLookup(
    strata.map((rock) => shadeColor(stage, rock, depth, contrast)),
  );
  const getSnow = createRampLookup(
    linspace(0.08, contrast, 3).map((exposure) =>
      shadeColor(stage, cover ?? SNOW, cover ? depth : depth * 0.55, exposure),
    ),
  );
  const mist = parseColor(mixColors(getHazeColor(stage, 1), getHazeColor(stage, depth), 0.25));
  const mistHeight = stage.weather === "fog" ? 1.5 : 0.62;
  return (pixel, altitude, exposure, snowDepth) => {
    const tone = smoothstep(0.1, 0.22, exposure) * 0.68 + clamp(exposure * 0.55 + 0.5) * 0.32;
    pixel.set(getShadedRock(altitude));
    pixel.mix(getLitRock(altitude), tone);
    pixel.mix(getSnow(tone * 1.12), smoothstep(-0.015, 0.015, snowDepth));
    pixel.mix(mist, smoothstep(mistHeight, -0.1, altitude) * baseMist);
  };
}

/** Draws each pixel column from near to far, so that every pixel is shaded once. */
export function drawTerrain(stage: Stage, terrain: Terrain): void {
  const { baseY, length, tilt, maxHeight } = terrain;
  const { scale } = stage;
  const step = Math.max(1.5, 1 / scale);
  const { heights, exposures, snowDepths } = computeSurface(stage, terrain, step);
  const shadeSurface = createSurfaceShader(stage, terrain);

  const columnCount = Math.round(WIDTH * scale);
  const rowCount = Math.ceil((maxHeight * 1.25 + length * tilt) * scale);
  const pixels = new Uint8ClampedArray(columnCount * rowCount * 4);
  const pixel = new Pixel();

  for (let column = 0; column < columnCount; column++) {
    const gridX = column / scale / step;
    let nextRow = rowCount - 1;
    let previousTop = rowCount;
    let skyline = rowCount;
    for (let gridZ = 0; gridZ < heights.rowCount; gridZ++) {
      const height = heights.sampleRow(gridX, gridZ);
      const top = rowCount - (Math.max(0, height) + gridZ * step * tilt) * scale;
      for (; nextRow >= top && nextRow >= 0; nextRow--) {
        if (height <= 0) continue;
        const z = gridZ - (nextRow - top) / Math.max(0.001, previousTop - top);
        const altitude = heights.sample(gridX, z) / maxHeight;
        shadeSurface(pixel, altitude, exposures.sample(gridX, z), snowDepths.sample(gridX, z));

        pixel.write(pixels, (nextRow * columnCount + column) * 4);
      }
      if (height > 0) skyline = Math.min(skyline, top);
      previousTop = top;
    }
    // The pixel above the skyline is partly covered: this antialiases the silhouette.
    if (skyline > 1 && skyline < rowCount - 1) {
      pixel.alpha = Math.ceil(skyline) - skyline;
      pixel.write(pixels, ((Math.ceil(skyline) - 1) * columnCount + column) * 4);
    }
  }
  drawPixels(stage, pixels, columnCount, getBand(baseY - rowCount / scale, baseY));
}
