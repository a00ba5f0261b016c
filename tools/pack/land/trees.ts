import { mixColors } from "../core/color";
import { FULL_TURN, lerp, linspace, type Point } from "../core/math";
import type { Random } from "../core/random";
import {
  drawAt,
  fillEllipse,
  fillPath,
  fillPolygon,
  strokePath,
  type Vertex,
} from "../core/shapes";
import { type Placement, shadeColor, type Stage } from "../core/stage";
import { BARK, SNOW, VEGETATION } from "./materials";

/** Returns the outline of one tier of drooping branches below `apex`. */
function createTier(
  random: Random,
  apex: Point,
  halfWidth: number,
  drop: number,
  tipCount: number,
): Vertex[] {
  const fringe = linspace(1, -1, tipCount * 2 - 1).map((position, index): Vertex => {
    const reach = index % 2 === 0 ? random.float(0.92, 1.12) : random.float(0.68, 0.84);
    return [
      apex.x + position * halfWidth * reach,
      apex.y + drop * reach * (1.12 - position ** 2 * 0.2),
    ];
  });
  return [
    [apex.x, apex.y],
    [apex.x + halfWidth * 0.4, apex.y + drop * 0.58],
    ...fringe,
    [apex.x - halfWidth * 0.4, apex.y + drop * 0.58],
  ];
}

export function drawConifer(stage: Stage, tree: Placement, slenderness = 0.23): void {
  const random = stage.random.fork();
  const { x, y, size, depth } = tree;
  const { needles } = VEGETATION[stage.season];
  const isSnowy = stage.season === "winter";
  // Snow fills the gaps between the branches of distant trees.
  const inner = isSnowy
    ? mixColors(needles, SNOW, depth * 0.9)
    : mixColors(needles, "#0c2a2c", 0.4);
  const shadow = shadeColor(stage, inner, depth, 0);
  const highlight = shadeColor(stage, isSnowy ? SNOW : needles, depth, random.float(0.45, 0.8));
  const midtone = shadeColor(stage, isSnowy ? SNOW : needles, depth, 0.12);
  const tierCount = Math.round(3 + Math.sqrt(size) * 0.48);
  const tipCount = Math.round(2 + size / 75);
  const width = size * slenderness * random.float(0.85, 1.15);
  fillPolygon(stage, shadow, [
    [x - size * 0.018, y],
    [x, y - size * 0.9],
    [x + size * 0.018, y],
  ]);
  for (const descent of linspace(1, 0, tierCount)) {
    const halfWidth = width * lerp(0.14, 1, descent) * random.float(0.85, 1.12);
    const drop = (size / tierCount) * lerp(1.1, 2.1, descent);
    const apex = { x, y: y - size + descent * (size * 0.92 - (size / tierCount) * 2.1) };
    fillPolygon(stage, shadow, createTier(random, apex, halfWidth, drop, tipCount));
    if (size > 110) {
      fillPolygon(
        stage,
        midtone,
        createTier(random, apex, halfWidth * 0.86, drop * 0.84, tipCount),
      );
    }
    const litSide = createTier(random, apex, halfWidth * 0.92, drop * 0.86, tipCount);
    fillPolygon(
      stage,
      highlight,
      litSide.filter(([vertexX]) => vertexX <= x + halfWidth * 0.05),
    );
  }
}

/** Draws a rounded mass of leaves in three tones, lit from the upper left. */
export function drawFoliage(
  stage: Stage,
  clump: Placement,
  albedo: string,
  leafSize: number,
): void {
  const random = stage.random.fork();
  const radius = clump.size / 2;
  const leafCount = Math.min(150, Math.ceil((radius / leafSize) ** 2 * 1.5) + 3);
  [0, 0.5, 1].forEach((exposure, layer) => {
    const color = shadeColor(stage, albedo, clump.depth, exposure);
    const extent = radius * (1 - layer * 0.2);
    const x = clump.x - layer * radius * 0.14;
    const y = clump.y - layer * radius * 0.17;
    fillEllipse(
      stage,
      color,
      { x, y },
      extent * (0.8 - layer * 0.14),
      extent * (0.6 - layer * 0.12),
    );
    for (let index = 0; index < leafCount; index++) {
      const angle = random.float(0, FULL_TURN);
      const distance = extent * random.float(0.45, 1.02);
      const center = {
        x: x + Math.cos(angle) * distance,
        y: y + Math.sin(angle) * distance * 0.76,
      };
      const length = leafSize * random.float(0.7, 1.3);
      fillEllipse(stage, color, center, length, length * 0.62, random.jitter(1.4));
    }
  });
}

/** Draws a branch and its forks recursively, and returns the ends of the outer two levels. */
export function drawBranches(
  stage: Stage,
  color: string,
  branch: { start: Point; angle: number; length: number; width: number; levelCount: number },
): Point[] {
  const { random } = stage;
  const { start, angle, length, width, levelCount } = branch;
  const end = { x: start.x + Math.cos(angle) * length, y: start.y + Math.sin(angle) * length };
  const bendX = (start.x + end.x) / 2 + random.jitter(length * 0.25);
  const bendY = (start.y + end.y) / 2 + random.jitter(length * 0.25);
  strokePath(stage, color, width, `M${start.x} ${start.y}Q${bendX} ${bendY} ${end.x} ${end.y}`);
  if (levelCount === 0) return [end];
  const turns = random.chance(0.45) ? [-0.75, 0, 0.75] : [-0.45, 0.45];
  const ends = turns.flatMap((turn) =>
    drawBranches(stage, color, {
      start: end,
      angle: angle + turn + random.jitter(0.35),
      length: length * random.float(0.6, 0.8) * (turn === 0 ? 1.15 : 1),
      width: width * 0.64,
      levelCount: levelCount - 1,
    }),
  );
  return levelCount === 1 ? [end, ...ends] : ends;
}

/** Draws a deciduous tree, which is bare in winter and at Halloween. */
export function drawBroadleaf(parentStage: Stage, tree: Placement): void {
  const stage = { ...parentStage, random: parentStage.random.fork() };
  const { random, season } = stage;
  const { size, depth } = tree;
  const isBare = season === "winter" || stage.occasion === "halloween";
  const albedo = random.pick(VEGETATION[season].leaves);
  const tips = drawBranches(stage, shadeColor(stage, BARK, depth, 0.15), {
    start: tree,
    angle: -Math.PI / 2,
    length: size * 0.28,
    width: size * 0.062,
    levelCount: (size > 200 ? 3 : 2) + (isBare ? 3 : 0) - (size < 70 ? 1 : 0),
  });
  if (isBare) return;
  const leafSize = 2.8 + size * 0.009;
  drawFoliage(
    stage,
    { x: tree.x, y: tree.y - size * 0.68, size: size * 0.55, depth },
    albedo,
    leafSize,
  );
  for (const tip of tips.sort((a, b) => a.y - b.y)) {
    const clumpSize = size * random.float(0.26, 0.4) * (size > 200 ? 0.8 : 1.15);
    drawFoliage(stage, { ...tip, size: clumpSize, depth }, albedo, leafSize);
  }
}

/** Draws a conifer or a deciduous tree, in the proportion that shows the season best. */
export function drawSeasonalTree(stage: Stage, tree: Placement): void {
  const broadleafShare = { spring: 0.4, summer: 0.12, autumn: 0.55, winter: 0 }[stage.season];
  if (stage.random.chance(broadleafShare)) drawBroadleaf(stage, { ...tree, size: tree.size * 0.8 });
  else drawConifer(stage, tree);
}

export function drawPalm(stage: Stage, tree: Placement, lean: number): void {
  const random = stage.random.fork();
  const crown = { x: lean * 100, y: -88 };
  drawAt(stage, tree, () => {
    const trunk = `M-2.6 2Q${lean * 15 - 2}-50 ${crown.x - 1}-88h2Q${lean * 15 + 2}-50 2.6 2Z`;
    fillPath(stage, shadeColor(stage, "#8a6444", tree.depth, 0.25), trunk);
    for (const angle of linspace(-3.75, 0.6, 13)) {
      const color = shadeColor(stage, "#3f9a4a", tree.depth, random.float(0, 0.8));
      const length = random.float(28, 38);
      const getSpine = (position: number): Vertex => [
        crown.x + Math.cos(angle) * length * position,
        crown.y + Math.sin(angle) * length * position + position ** 2 * 14,
      ];
      for (const position of linspace(0.04, 0.96, 20)) {
        const [x, y] = getSpine(position);
        const leaflet = 1.5 + Math.sin(position * Math.PI) * 6.5;
        for (const side of [-0.9, 0.9]) {
          const tipX = x + Math.cos(angle + side) * leaflet;
          const tipY = y + Math.sin(angle + side) * leaflet * 0.7 + leaflet * 0.6;
          fillPolygon(stage, color, [[x, y], getSpine(position + 0.07), [tipX, tipY]]);
        }
      }
    }
    for (const [dx, dy] of [
      [-2, 1.5],
      [2, 2],
      [0, -0.5],
    ] as const) {
      fillEllipse(
        stage,
        shadeColor(stage, BARK, tree.depth, 0.5 - dx * 0.2),
        { x: crown.x + dx, y: crown.y + dy },
        2.4,
      );
    }
  });
}
