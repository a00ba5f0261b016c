import { applyAlpha, BLACK, type Color, mixColors, WHITE } from "../core/color";
import { FULL_TURN, lerp, linspace, type Point } from "../core/math";
import {
  createRadialGradient,
  createVerticalGradient,
  drawAt,
  drawGlow,
  fillEllipse,
  fillPath,
  strokePath,
  type Paint,
} from "../core/shapes";
import { HEIGHT, type Position, type Stage, WIDTH } from "../core/stage";

export const GOLD = "#ffcf5c";

export function darkenColor(color: Color, fraction: number): Color {
  return mixColors(color, "#24103c", fraction);
}

/** Returns a gradient that shades a sphere of radius 50 centered on the origin. */
export function createGloss(stage: Stage, color: Color): Paint {
  const stops = [
    mixColors(color, WHITE, 0.55),
    color,
    darkenColor(color, 0.2),
    darkenColor(color, 0.5),
  ];
  return createRadialGradient(stage, { x: -17, y: -20 }, 92, stops);
}

export function drawGift(stage: Stage, gift: Position, paper: Color, ribbon: Color): void {
  const shadedRibbon = darkenColor(ribbon, 0.25);
  drawAt(stage, gift, () => {
    fillEllipse(stage, applyAlpha(BLACK, 0.18), { x: 12, y: 0 }, 76, 11);
    fillPath(
      stage,
      createVerticalGradient(stage, -70, 0, [darkenColor(paper, 0.2), paper, paper]),
      "M-52-2V-66H22V4Z",
    );
    fillPath(stage, darkenColor(paper, 0.35), "M22 4V-66H54V-4Z");
    fillPath(stage, mixColors(paper, WHITE, 0.12), "M-56-62V-80L23-78V-59Z");
    fillPath(stage, darkenColor(paper, 0.25), "M23-59V-78L58-82V-64Z");
    fillPath(stage, mixColors(paper, WHITE, 0.35), "M-56-80L-18-86L58-82L23-78Z");
    fillPath(stage, ribbon, "M-23 0V-80H-9V2Z");
    fillPath(stage, shadedRibbon, "M35 1V-80L43-81V-1Z");
    fillPath(stage, ribbon, "M0-82C-50-84-42-128 0-86C42-128 50-84 0-82");
    fillPath(stage, shadedRibbon, "M0-83C-32-86-28-104 0-85C28-104 32-86 0-83");
    fillEllipse(stage, ribbon, { x: 0, y: -85 }, 7);
  });
}

export function drawConfetti(stage: Stage, colors: readonly Color[], count: number): void {
  const random = stage.random.fork();
  for (let index = 0; index < count; index++) {
    const center = { x: random.float(0, WIDTH), y: lerp(480, HEIGHT, random.next() ** 0.8) };
    const color = random.pick(colors);
    drawAt(stage, { ...center, size: random.float(7, 17) }, () => {
      stage.context.rotate(random.float(0, FULL_TURN));
      if (index % 12 === 0) strokePath(stage, color, 26, "M-180 0q45-90 90 0t90 0t90 0t90 0");
      else fillPath(stage, color, "M-60-25Q0-45 60-25L52 25Q0 5-52 25Z");
    });
  }
}

/** Returns `count` points along a cord that sags by `sag` between `start` and `end`. */
export function getCordPoints(start: Point, end: Point, sag: number, count: number): Point[] {
  return linspace(0, 1, count).map((position) => ({
    x: lerp(start.x, end.x, position),
    y: lerp(start.y, end.y, position) + sag * 4 * position * (1 - position),
  }));
}

export function strokeCord(
  stage: Stage,
  color: Color,
  width: number,
  points: readonly Point[],
): void {
  strokePath(stage, color, width, `M${points.map(({ x, y }) => `${x} ${y}`).join("L")}`);
}

export function drawBulb(stage: Stage, color: Color, center: Point, radius: number): void {
  drawGlow(stage, color, center, radius * 6, 0.75);
  fillEllipse(stage, mixColors(color, WHITE, 0.6), center, radius);
}
