import { applyAlpha, type Color, mixColors } from "../core/color";
import { lerp, linspace } from "../core/math";
import { Noise } from "../core/noise";
import {
  createVerticalGradient,
  drawAt,
  drawClipped,
  fillEllipse,
  fillPath,
  fillPolygon,
  type Vertex,
} from "../core/shapes";
import { getHazeColor, HEIGHT, type Placement, shadeColor, type Stage, WIDTH } from "../core/stage";
import { SNOW, VEGETATION } from "./materials";
import { drawSeasonalTree } from "./trees";

/** Returns the y of a ground line at `x`. */
export type Profile = (x: number) => number;

/** Returns an undulating ground line from `leftY` to `rightY`. */
export function createProfile(
  stage: Stage,
  leftY: number,
  rightY: number,
  relief: number,
): Profile {
  const noise = new Noise(stage.random);
  return (x) => lerp(leftY, rightY, x / WIDTH) + noise.sampleFractal(x / 480, 0.5, 2) * relief;
}

/** Returns SVG path data for the area from `profile` down to `bottom`. */
export function getProfilePath(profile: Profile, bottom = HEIGHT): string {
  const line = linspace(0, WIDTH, 151).map((x) => `${x} ${Math.min(bottom, profile(x))}`);
  return `M0 ${bottom}L${line.join("L")}L${WIDTH} ${bottom}Z`;
}

function getCrestY(profile: Profile): number {
  return Math.min(...linspace(0, WIDTH, 20).map(profile));
}

/** Draws open ground: lit along the crest, with soft streaks that follow the slope. */
export function drawHill(stage: Stage, profile: Profile, depth: number, albedo?: Color): void {
  const random = stage.random.fork();
  const ground = albedo ?? VEGETATION[stage.season].grass;
  const top = getCrestY(profile);
  const lit = shadeColor(stage, ground, depth, 0.95);
  const shadow = shadeColor(stage, ground, depth * 0.85, 0.05);
  const path = getProfilePath(profile);
  fillPath(stage, createVerticalGradient(stage, top, top + 380, [lit, shadow]), path);
  drawClipped(stage, path, () => {
    for (let index = 0; index < 46; index++) {
      const centerX = random.float(0, WIDTH);
      const offset = random.float(8, 420);
      const halfLength = random.float(40, 170);
      const getEdge = (thickness: number): Vertex[] =>
        linspace(-1, 1, 12).map((position) => {
          const x = centerX + position * halfLength;
          return [x, profile(x) + offset + (1 - position ** 2) * thickness];
        });
      const outline = [...getEdge(-2), ...getEdge(2 + offset * 0.03).reverse()];
      fillPolygon(stage, applyAlpha(random.pick([lit, shadow]), 0.22), outline);
    }
  });
}

/** Draws trees along `profile`, from x = `left` to `right`. */
export function drawTreeLine(
  parentStage: Stage,
  profile: Profile,
  trees: { size: number; depth: number; left?: number; right?: number },
): void {
  const stage = { ...parentStage, random: parentStage.random.fork() };
  const { random } = stage;
  const { size, depth, left = -20, right = WIDTH + 20 } = trees;
  for (let x = left; x < right; x += size * random.float(0.1, 0.3)) {
    const y = profile(x) + size * random.float(0.02, 0.16);
    drawSeasonalTree(stage, { x, y, size: size * random.float(0.6, 1.2), depth });
  }
}

/** Draws a wooded slope whose foot dissolves into haze. */
export function drawWoodedRidge(
  stage: Stage,
  profile: Profile,
  depth: number,
  treeSize: number,
): void {
  const top = getCrestY(profile);
  const ground = shadeColor(stage, VEGETATION[stage.season].needles, depth, 0.05);
  fillPath(stage, ground, getProfilePath(profile));
  for (const row of [0, 1, 2]) {
    const rowProfile: Profile = (x) => profile(x) + row * treeSize * 0.55;
    drawTreeLine(stage, rowProfile, { size: treeSize, depth });
  }
  const haze = getHazeColor(stage, Math.min(1, depth + 0.3));
  const stops = [0, 0.55, 0.9].map((alpha) => applyAlpha(haze, alpha));
  const veil = createVerticalGradient(stage, top, top + 130 + treeSize * 2.2, stops);
  fillPath(
    stage,
    veil,
    getProfilePath(() => top),
  );
}

export function drawRock(stage: Stage, rock: Placement): void {
  const random = stage.random.fork();
  const { depth } = rock;
  const albedo = stage.season === "winter" ? "#b4b8cc" : "#9d98a0";
  const left = `${random.float(-70, -45)} ${random.float(-75, -50)}`;
  const peak = `${random.float(-20, 10)} -100`;
  const right = `${random.float(45, 70)} ${random.float(-85, -55)}`;
  const center = `${random.float(-10, 20)} ${random.float(-60, -45)}`;
  const cap = stage.season === "winter" ? SNOW : mixColors(albedo, SNOW, 0.15);
  drawAt(stage, rock, () => {
    fillPath(
      stage,
      shadeColor(stage, albedo, depth, 0),
      `M-95 0L${left} ${peak} ${right} 100 0Q0 22-95 0`,
    );
    fillPath(
      stage,
      shadeColor(stage, albedo, depth, 0.4),
      `M-95 0L${left} ${center} -14 11Q-60 9-95 0`,
    );
    fillPath(stage, shadeColor(stage, cap, depth, 0.85), `M${left}L${peak} ${right} ${center}Z`);
  });
}

/** Draws tufts of grass and the season's flowers on the ground below `profile`. */
export function drawMeadow(stage: Stage, profile: Profile): void {
  const random = stage.random.fork();
  if (stage.season === "winter") return;
  const { grass, flowers } = VEGETATION[stage.season];
  const flowerShare = stage.season === "spring" ? 0.7 : 0.1;
  for (const nearness of linspace(0, 1, 170)) {
    const x = random.float(0, WIDTH);
    const y = lerp(profile(x) + 6, HEIGHT + 30, nearness ** 1.7);
    const size = lerp(16, 62, nearness) * random.float(0.6, 1.3);
    const color = shadeColor(
      stage,
      grass,
      0.08 * (1 - nearness),
      random.float(0, 0.85 - nearness * 0.55),
    );
    const blades = linspace(-1, 1, 5).map((spread) => {
      const tipX = spread * 42 + random.jitter(24);
      return `M${spread * 12 - 4} 0Q${spread * 12} -55 ${tipX} ${-random.float(55, 100)}Q${spread * 12 + 5} -50 ${spread * 12 + 4} 0Z`;
    });
    drawAt(stage, { x, y, size }, () => {
      fillPath(stage, color, blades.join(""));
      if (!random.chance(flowerShare)) return;
      const petal = shadeColor(stage, random.pick(flowers), 0, 0.9);
      for (const angle of linspace(0, 5.03, 5)) {
        fillEllipse(stage, petal, { x: Math.cos(angle) * 9, y: Math.sin(angle) * 7 - 84 }, 7, 6);
      }
      fillEllipse(stage, shadeColor(stage, "#f5b32a", 0, 0.9), { x: 0, y: -84 }, 4.5);
    });
  }
}

/** Draws the nearest ground, with grass and a few rocks. */
export function drawForeground(stage: Stage, profile: Profile): void {
  const { random, season } = stage;
  const { grass } = VEGETATION[season];
  drawHill(stage, profile, 0.04, season === "winter" ? grass : mixColors(grass, "#17402f", 0.4));
  for (let index = 0; index < 4; index++) {
    const x = random.float(0, WIDTH);
    drawRock(stage, {
      x,
      y: profile(x) + random.float(20, 110),
      size: random.float(18, 52),
      depth: 0.05,
    });
  }
  drawMeadow(stage, profile);
}
