import {
  applyAlpha,
  BLACK,
  type Color,
  createRampLookup,
  mixColors,
  parseColor,
  sampleRamp,
  WHITE,
} from "../core/color";
import { clamp, getCyclic, getLength, lerp, linspace, smoothstep } from "../core/math";
import { Noise } from "../core/noise";
import { drawShader } from "../core/raster";
import {
  createRadialGradient,
  createVerticalGradient,
  drawAt,
  drawGlow,
  fillEllipse,
  fillPath,
  fillPolygon,
  fillRect,
  strokePolyline,
  type Vertex,
} from "../core/shapes";
import { getBand, getHazeColor, HEIGHT, type Stage, WIDTH } from "../core/stage";

/** Returns the light's colors, from darkest to lightest. */
export function getPalette(stage: Stage): Color[] {
  return [getHazeColor(stage, 0), ...stage.light.sky, stage.light.glow];
}

export function drawBackground(stage: Stage, from: number, to: number): void {
  const stops = linspace(from, to, 12).map((position) => sampleRamp(getPalette(stage), position));
  fillRect(stage, createVerticalGradient(stage, 0, HEIGHT, stops), getBand(0, HEIGHT));
}

/** Overlapping waves that cast soft shadows on each other. */
export function drawWaves(stage: Stage): void {
  const { random } = stage;
  const noise = new Noise(random);
  const getColor = createRampLookup(getPalette(stage));
  const shadow = parseColor(getHazeColor(stage, 0));
  const highlight = parseColor(WHITE);
  const slope = random.float(0.3, 0.8);
  const wavelength = random.float(130, 210);
  const isDescending = random.chance(0.5);
  const columns = linspace(0, WIDTH, WIDTH * 2 + 1);
  const layers = linspace(0, 1, random.integer(7, 10)).map((position) => ({
    tone: isDescending ? lerp(0.92, 0.12, position) : lerp(0.3, 0.92, position),
    edges: columns.map(
      (x) =>
        lerp(800, 1950, position) +
        (x - 450) * slope * (1 - position * 0.5) +
        Math.sin(x / wavelength + position * 4) * 85 +
        noise.sample(x / 520, position * 2.2) * 130,
    ),
  }));
  drawShader(stage, getBand(0, HEIGHT), 1.6, (x, y, pixel) => {
    const column = Math.round(x * 2);
    pixel.set(getColor(0.12 + (y / HEIGHT) * (isDescending ? 0.7 : 0.25)));
    for (const { tone, edges } of layers) {
      const offset = y - getCyclic(edges, column);
      if (offset < -110) continue;
      if (offset < 1) pixel.mix(shadow, (1 + offset / 110) ** 3 * 0.36);
      if (offset < -0.7) continue;
      pixel.mix(
        getColor(tone + (x / WIDTH - 0.5) * 0.16 - offset / 2200),
        smoothstep(-0.7, 0.7, offset),
      );
      if (offset < 6) pixel.mix(highlight, smoothstep(6, 0, offset) * 0.2);
    }
  });
}

/** Glossy folds of fabric. */
export function drawSilk(stage: Stage): void {
  const { random } = stage;
  const noise = new Noise(random);
  const getColor = createRampLookup(getPalette(stage));
  const sheen = parseColor(mixColors(stage.light.glow, WHITE, 0.4));
  const slope = random.float(0.5, 1.3);
  const foldWidth = random.float(210, 300);
  drawShader(stage, getBand(0, HEIGHT), 1.2, (x, y, pixel) => {
    const flow = noise.sample(x / 760, y / 900) * 520 + noise.sample(x / 380 + 9, y / 520) * 130;
    const phase = (y + x * slope + flow) / foldWidth + 20;
    const fold = phase - Math.floor(phase);
    // Each fold rises slowly and drops quickly, so that it seems to lie over the next.
    const relief = fold ** 1.7 * smoothstep(1, 0.965, fold);
    const strength = smoothstep(250, 1150, y);
    const tone = lerp(0.1, 0.42, strength) + noise.sample(x / 700 + 30, y / 700) * 0.26 * strength;
    pixel.set(getColor(tone + (relief - 0.25) * 0.55 * strength));
    pixel.mix(sheen, relief ** 7 * strength * 0.5);
  });
}

/** Layers of cut paper that descend along contour lines. */
export function drawContours(stage: Stage): void {
  const { random } = stage;
  const noise = new Noise(random);
  const getColor = createRampLookup(getPalette(stage));
  const shadow = parseColor(getHazeColor(stage, 0));
  const center = { x: random.float(300, 600), y: random.float(1300, 1500) };
  const layerCount = random.integer(8, 11);
  const getLevel = (x: number, y: number): number =>
    (1 -
      getLength((x - center.x) * 1.1, y - center.y) / 900 +
      noise.sample(x / 340, y / 340) * 0.19) *
    layerCount;
  drawShader(stage, getBand(0, HEIGHT), 1.6, (x, y, pixel) => {
    const level = clamp(getLevel(x, y), 0.5, layerCount - 0.01);
    const layer = Math.floor(level);
    const entry = smoothstep(0, 0.025, level - layer);
    const getTone = (index: number): number =>
      0.14 + (index / layerCount) * 0.88 + (y / HEIGHT - 0.5) * 0.1;
    pixel.set(getColor(getTone(layer)));
    if (layer > 0)
      pixel.mix(shadow, smoothstep(0.55, -0.45, getLevel(x - 12, y - 18) - layer) * 0.55);
    pixel.mix(getColor(getTone(layer - 1) + 0.03), 1 - entry);
  });
}

/** Floating spheres. */
export function drawOrbs(stage: Stage): void {
  const { random } = stage;
  const palette = getPalette(stage);
  drawBackground(stage, 0.1, 0.5);
  drawGlow(stage, sampleRamp(palette, 0.7), { x: 200, y: 1300 }, 900, 0.55);
  const orbs: { x: number; y: number; size: number }[] = [];
  for (const size of linspace(1, 0, 90).map((rank) => 16 + rank ** 9 * 270)) {
    const orb = { x: random.float(40, 860), y: random.float(680 + size, 1980), size };
    if (
      orbs.every(
        (other) => getLength(other.x - orb.x, other.y - orb.y) > (other.size + size) * 0.85 + 36,
      ) &&
      orbs.length < 15
    )
      orbs.push(orb);
  }
  for (const orb of orbs) {
    const tone = random.float(0.78, 1);
    const stops = [0, 0.14, 0.32, 0.52, 0.62].map((drop) => sampleRamp(palette, tone - drop));
    drawAt(stage, orb, () => {
      drawGlow(stage, getHazeColor(stage, 0), { x: 26, y: 42 }, 190, 0.9);
      fillEllipse(
        stage,
        createRadialGradient(stage, { x: -38, y: -44 }, 175, stops),
        { x: 0, y: 0 },
        100,
      );
      const rim = [...Array.from({ length: 6 }, () => 0), 0.12, 0.6].map((alpha) =>
        applyAlpha(sampleRamp(palette, 0.7), alpha),
      );
      fillEllipse(
        stage,
        createRadialGradient(stage, { x: -14, y: -16 }, 124, rim),
        { x: 0, y: 0 },
        100,
      );
      drawGlow(stage, WHITE, { x: -40, y: -46 }, 44, 0.6);
    });
  }
}

const TILE_MOTIFS = [
  "M-50-50A100 100 0 0 1 50 50H-50Z",
  "M-50 50A100 100 0 0 1 50-50A100 100 0 0 1-50 50",
  "M-50 50A50 50 0 0 1 50 50ZM-50 0A50 50 0 0 1 50 0Z",
  "M0-40A40 40 0 1 0 .01-40Z",
  "M-50-50A100 100 0 0 1 50 50H25A75 75 0 0 0-50-25ZM-50 0A50 50 0 0 1 0 50H-25A25 25 0 0 0-50 25Z",
];

/** A stack of geometric tiles. */
export function drawTiles(stage: Stage): void {
  const { random, context } = stage;
  const palette = getPalette(stage);
  const columnCount = random.integer(4, 5);
  const size = WIDTH / columnCount;
  drawBackground(stage, 0.08, 0.26);
  for (let column = 0; column < columnCount; column++) {
    const top = 1150 - (column / columnCount) * 480 + random.jitter(160);
    for (let y = HEIGHT - size / 2; y > top; y -= size) {
      const isTop = y - size <= top;
      const [backTone, motifTone] = [random.float(0.15, 0.45), random.float(0.55, 1)];
      drawAt(stage, { x: (column + 0.5) * size, y, size }, () => {
        context.rotate((random.integer(0, isTop ? 0 : 3) * Math.PI) / 2);
        if (!isTop) fillPath(stage, sampleRamp(palette, backTone), "M-50.2-50.2H50.2V50.2H-50.2Z");
        const stops = [motifTone, motifTone - 0.16].map((tone) => sampleRamp(palette, tone));
        fillPath(stage, createVerticalGradient(stage, -50, 50, stops), random.pick(TILE_MOTIFS));
      });
    }
  }
}

/** A crystalline surface of triangles. */
export function drawFacets(stage: Stage): void {
  const { random } = stage;
  const noise = new Noise(random);
  const palette = getPalette(stage);
  const cellSize = random.float(130, 190);
  const focus = { x: random.float(200, 700), y: random.float(1300, 1700) };
  const getVertex = (column: number, row: number): Vertex => [
    (column + (row % 2) * 0.5 + noise.sample(column * 3.7 + 0.3, row * 3.7 + 0.3) * 0.5 - 2) *
      cellSize,
    (row + noise.sample(column * 3.7 + 20.3, row * 3.7 + 0.3) * 0.5 - 1) * cellSize,
  ];
  fillRect(stage, BLACK, getBand(0, HEIGHT));
  for (let row = 0; row < HEIGHT / cellSize + 2; row++) {
    const shift = row % 2;
    for (let column = 0; column < WIDTH / cellSize + 4; column++) {
      const [corner, below] = [getVertex(column + 1, row), getVertex(column + shift, row + 1)];
      for (const apex of [getVertex(column, row), getVertex(column + shift + 1, row + 1)]) {
        const [x, y] = [(corner[0] + below[0] + apex[0]) / 3, (corner[1] + below[1] + apex[1]) / 3];
        const warmth = clamp(1 - getLength(x - focus.x, y - focus.y) / 1350) ** 1.3;
        const tone = 0.12 + warmth * 0.8 + random.float(-1, 1) * (0.012 + warmth * 0.13);
        const stops = [0.05, -0.05].map((offset) =>
          sampleRamp(palette, tone + offset * (0.2 + warmth)),
        );
        const paint = createVerticalGradient(stage, y - cellSize / 2, y + cellSize / 2, stops);
        fillPolygon(stage, paint, [corner, below, apex]);
        strokePolyline(stage, paint, 2, [corner, below, apex, corner]);
      }
    }
  }
}
