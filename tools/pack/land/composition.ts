import { FULL_TURN, lerp, linspace, type Point } from "../core/math";
import { drawAt, fillEllipse, fillPath, fillRect, strokePath } from "../core/shapes";
import { getBand, getHazeColor, HEIGHT, shadeColor, type Stage, WIDTH } from "../core/stage";
import { createProfile, drawHill, drawWoodedRidge, type Profile } from "./hills";
import { BARK, VEGETATION } from "./materials";
import { drawDistantRange, drawMountains } from "./mountains";
import { drawConifer, drawSeasonalTree } from "./trees";

/** Draws a main summit of `height`, flanked by lower ones. */
export function drawMassif(stage: Stage, baseY: number, height: number, depth: number): void {
  const { random } = stage;
  const x = random.float(430, 700);
  const summits = [
    { x, height, spread: random.float(0.85, 1.3) },
    {
      x: x + random.float(130, 320),
      height: height * random.float(0.6, 0.92),
      spread: random.float(0.8, 1.2),
    },
    {
      x: x - random.float(130, 320),
      height: height * random.float(0.5, 0.78),
      spread: random.float(0.8, 1.3),
    },
  ];
  drawMountains(stage, { baseY, depth, summits });
}

/** Draws the far distance down to `baseY`: snowy peaks, a low range or rolling hills. */
export function drawBackdrop(stage: Stage, baseY: number): void {
  const { random } = stage;
  const kind = random.pick(["massif", "range", "hills"]);
  fillRect(stage, getHazeColor(stage, 0.9), getBand(baseY - 10, HEIGHT));
  if (kind !== "hills") drawDistantRange(stage, baseY, random.float(190, 270));
  if (kind === "massif") drawMassif(stage, baseY + 10, random.float(320, 420), 0.64);
  if (kind !== "hills") return;
  drawHill(stage, createProfile(stage, baseY - 150, baseY - 200, 130), 0.88);
  drawHill(stage, createProfile(stage, baseY - 130, baseY - 70, 110), 0.76);
}

/** Draws `count` overlapping wooded ridges from `top` to `bottom`, sloping in turn. */
export function drawRidgeSequence(stage: Stage, top: number, bottom: number, count: number): void {
  const { random } = stage;
  linspace(0, 1, count).forEach((nearness, index) => {
    const y = lerp(top, bottom, nearness ** 1.25);
    const slope = (index % 2 === 0 ? -1 : 1) * random.float(30, 100);
    const profile = createProfile(stage, y + slope, y - slope, 70);
    drawWoodedRidge(stage, profile, lerp(0.66, 0.26, nearness), lerp(38, 130, nearness ** 1.5));
  });
}

/** Draws tall trees that stand on `ground` at one or both edges of the stage. */
export function drawFramingTrees(stage: Stage, ground: Profile): void {
  const { random } = stage;
  const drawTree = (x: number, size: number, isConifer: boolean): void => {
    const tree = { x, y: ground(x) + size * 0.14, size, depth: 0.02 };
    if (isConifer) drawConifer(stage, tree);
    else drawSeasonalTree(stage, tree);
  };
  drawTree(random.float(120, 190), random.float(280, 430), false);
  drawTree(random.float(0, 50), random.float(560, 800), true);
  if (random.chance(0.5)) drawTree(random.float(850, 900), random.float(340, 560), true);
}

/** Draws a tapering twig with side shoots, and returns the points where leaves grow. */
function drawTwig(stage: Stage, start: Point, startAngle: number, segmentCount: number): Point[] {
  const { random } = stage;
  const color = shadeColor(stage, BARK, 0, 0.1);
  const nodes: Point[] = [];
  let angle = startAngle;
  let previous = start;
  for (let remaining = segmentCount; remaining > 0; remaining--) {
    angle = lerp(angle, startAngle, 0.5) + random.float(-0.3, 0.3);
    const node = { x: previous.x + Math.cos(angle) * 38, y: previous.y + Math.sin(angle) * 38 };
    strokePath(
      stage,
      color,
      1.5 + remaining * 1.2,
      `M${previous.x} ${previous.y}L${node.x} ${node.y}`,
    );
    nodes.push(node);
    if (remaining > 2 && remaining % 2 === 1) {
      const turn = (remaining % 4 === 1 ? 1 : -1) * random.float(0.5, 0.9);
      nodes.push(...drawTwig(stage, node, angle + turn, Math.ceil(remaining * 0.4)));
    }
    previous = node;
  }
  return nodes;
}

const BLOSSOM = "M0 0C-60-50-30-100 0-88C30-100 60-50 0 0";
const LEAF_LOBE = "M0 0Q-34-50 0-115Q34-50 0 0";

/** Draws a bough that reaches in from the right edge at `y`, with blossoms or maple leaves. */
export function drawOverhangingBranch(parentStage: Stage, y: number): void {
  const stage = { ...parentStage, random: parentStage.random.fork() };
  const { random, season, context } = stage;
  const nodes = drawTwig(stage, { x: WIDTH + 30, y }, Math.PI - random.float(0.05, 0.3), 12);
  if (season === "winter") return;
  const isBlossom = season === "spring";
  const albedos = VEGETATION[season].leaves.slice(0, 3);
  for (const exposure of [0.3, 0.75, 1]) {
    for (const node of nodes) {
      const position = {
        x: node.x + random.jitter(32),
        y: node.y + random.jitter(32),
        size: random.float(12, 20),
      };
      const color = shadeColor(stage, random.pick(albedos), 0, exposure);
      drawAt(stage, position, () => {
        context.rotate(random.float(0, FULL_TURN));
        for (let petal = 0; petal < 5; petal++) {
          context.rotate(isBlossom ? FULL_TURN / 5 : 0.8);
          fillPath(stage, color, isBlossom ? BLOSSOM : LEAF_LOBE);
        }
        if (isBlossom) fillEllipse(stage, shadeColor(stage, "#e0487c", 0, 1), { x: 0, y: 0 }, 16);
      });
    }
  }
}
