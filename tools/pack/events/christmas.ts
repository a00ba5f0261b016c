import { applyAlpha, type Color, WHITE } from "../core/color";
import { getCyclic, lerp, linspace, type Point } from "../core/math";
import {
  createVerticalGradient,
  drawAt,
  drawEmissive,
  drawGlow,
  fillEllipse,
  fillPath,
  strokePath,
} from "../core/shapes";
import { type Position, type Stage } from "../core/stage";
import { createProfile, drawHill } from "../land/hills";
import { drawConifer } from "../land/trees";
import { lights } from "../lights";
import { drawDeer } from "../props/animals";
import { drawSparkle } from "../sky/celestial";
import { createGloss, drawBulb, drawGift, getCordPoints, GOLD, strokeCord } from "./party";

const RED = "#e5303c";
const GREEN = "#27a06a";
const ORNAMENT_PALETTES = [
  [RED, GOLD, RED, "#4ab0f0", "#f5f0ff"],
  [RED, GOLD, GREEN],
  [GOLD, "#f5f0ff", "#e8963c"],
  ["#4a9cf0", "#f5f0ff", "#c86ce8"],
  [RED, "#f5f0ff"],
];

function drawBauble(stage: Stage, bauble: Position, color: Color): void {
  drawAt(stage, bauble, () => {
    fillPath(stage, GOLD, "M-10-60H10V-46H-10Z");
    fillEllipse(stage, createGloss(stage, color), { x: 0, y: 0 }, 50);
    strokePath(stage, applyAlpha(WHITE, 0.6), 2.5, "M-48-8Q0 12 48-8M-46 14Q0 36 46 14");
    for (const x of linspace(-36, 36, 7))
      fillEllipse(stage, WHITE, { x, y: 14 - x * x * 0.0048 }, 2.4);
  });
}

function drawChristmasTree(stage: Stage, { x, y, size }: Position, colors: readonly Color[]): void {
  const random = stage.random.fork();
  drawEmissive(stage, () => drawGlow(stage, "#ffab4a", { x, y: y - size * 0.35 }, size * 0.8, 0.5));
  // The tree stands in its own light, so it stays green under any sky.
  drawConifer({ ...stage, light: lights.meadow, season: "summer" }, { x, y, size, depth: 0 }, 0.33);
  const getEdge = (descent: number, side: number): Point => ({
    x: x + side * size * lerp(0.02, 0.33, descent),
    y: y - size * lerp(0.96, 0.13, descent),
  });
  linspace(0.1, 0.86, 7).forEach((descent, row) => {
    const bulbs = getCordPoints(
      getEdge(descent, -1),
      getEdge(descent + 0.07, 1),
      size * 0.035,
      4 + row * 2,
    );
    strokeCord(stage, "#e8b04a", size * 0.003, bulbs);
    bulbs.forEach((bulb, index) => {
      drawBulb(stage, "#ffc04a", bulb, size * 0.0055);
      if (index % 3 !== 1) return;
      const bauble = {
        x: bulb.x,
        y: bulb.y + size * random.float(0.035, 0.06),
        size: size * random.float(0.036, 0.052),
      };
      drawBauble(stage, bauble, random.pick(colors));
    });
  });
  drawGlow(stage, GOLD, { x, y: y - size }, size * 0.25, 0.9);
  drawAt(stage, { x, y: y - size, size: size * 0.065 }, () =>
    fillPath(stage, "#fff0a8", "M0-100L26-36L95-31L42 14L59 81L0 44L-59 81L-42 14L-95-31L-26-36Z"),
  );
}

function drawSnowman(stage: Stage, snowman: Position): void {
  const coal = "#1c1c30";
  drawAt(stage, snowman, () => {
    fillEllipse(stage, applyAlpha(coal, 0.2), { x: 6, y: 0 }, 34, 4);
    strokePath(
      stage,
      "#4a2c24",
      1.6,
      "M-15-54L-40-68M-33-64L-35-73M-33-64L-42-62M15-54L40-62M33-60L38-68",
    );
    for (const [y, size] of [
      [-21, 50],
      [-50, 38],
      [-74, 28],
    ] as const) {
      drawAt(stage, { x: 0, y, size }, () =>
        fillEllipse(stage, createGloss(stage, "#eaf2ff"), { x: 0, y: 0 }, 50),
      );
    }
    for (const [x, y] of [
      [-5, -77],
      [4, -77],
      [-1, -52],
      [-1, -44],
      [-1, -28],
    ] as const)
      fillEllipse(stage, coal, { x, y }, 1.5);
    strokePath(stage, coal, 0.9, "M-5-69Q0-65.5 5-69");
    fillPath(stage, "#ff8a2a", "M0-75L-13-71L0-71.5Z");
    fillPath(stage, RED, "M-13-66Q0-60 13-66L14-60L12-59L17-42L9-40L6-57Q-6-56-14-60Z");
    fillPath(stage, RED, "M-12-84Q-6-106 10-101Q19-97 21-87Q15-93 11-93L13-84Z");
    strokePath(stage, WHITE, 5, "M-12-84Q0-88 12-84M21-86v.1");
  });
}

export function drawChristmasSky(stage: Stage, skylineY: number): void {
  const { random } = stage;
  if (random.chance(0.35)) return;
  const start = { x: random.float(470, 560), y: skylineY - random.float(360, 430) };
  const silhouette = "#fff0c8";
  for (const lag of linspace(0, 1, 46)) {
    const center = {
      x: start.x - 40 - lag * 330,
      y: start.y + lag * 60 + lag ** 2 * 70 + random.jitter(8 + lag * 30),
    };
    drawSparkle(stage, GOLD, center, random.float(2, 8) * (1.1 - lag));
  }
  drawAt(stage, { ...start, size: 90 }, () => {
    stage.context.rotate(-0.22);
    fillPath(
      stage,
      RED,
      "M-46-40Q-30-42-26-24H14Q20-38 36-38Q30-6 10-6H-30Q-44-12-46-40M-18-24Q-20-48-8-50L-14-60L-2-64L4-50Q12-40 8-24Z",
    );
    fillPath(stage, silhouette, "M-40-38Q-44-60-26-56Q-16-46-22-28ZM-4-54Q8-54 4-40Q-6-42-4-54");
    strokePath(stage, GOLD, 2.5, "M-44 2H26Q42 0 40-12M-24-6V2M8-6V2");
    strokePath(stage, GOLD, 1, "M8-36Q50-16 98-30Q140-16 178-30Q220-16 258-30");
    for (const x of [84, 164, 244]) {
      drawAt(stage, { x, y: 0, size: 100 }, () => {
        fillPath(
          stage,
          silhouette,
          "M-20-26Q0-24 10-30L14-42L27-39L20-33Q19-20 14-17L30-14L34-4L27-10L6-12L-12-14L-24-4L-38-2L-26-8L-22-18L-27-29Z",
        );
        strokePath(stage, silhouette, 1.6, "M16-42L8-56M12-49L16-57M10-52L3-52");
      });
    }
    drawBulb(stage, RED, { x: 271, y: -39 }, 2.5);
  });
}

function drawHangingBaubles(stage: Stage, colors: readonly Color[]): void {
  linspace(90, 330, 3).forEach((x, index) => {
    const y = getCyclic([1180, 1440, 1020], index) + stage.random.float(0, 90);
    const thread = createVerticalGradient(stage, 200, y, [applyAlpha(GOLD, 0), GOLD]);
    strokePath(stage, thread, 2, `M${x} 200V${y}`);
    drawGlow(stage, GOLD, { x, y }, 220, 0.3);
    drawBauble(stage, { x, y, size: stage.random.float(140, 200) }, getCyclic(colors, index));
  });
}

function drawGiftPile(stage: Stage, centerX: number, colors: readonly Color[]): void {
  const { random } = stage;
  const offsets = [-130, 125, -10, 210].slice(0, random.integer(2, 4));
  offsets.forEach((offset, index) => {
    const gift = {
      x: centerX + offset,
      y: 1910 + index * 16,
      size: random.float(100, 150) - index * 14,
    };
    const paper = getCyclic([...colors, GREEN], index);
    drawGift(stage, gift, paper, paper === RED ? GOLD : RED);
  });
}

function drawCandyCane(stage: Stage, cane: Position): void {
  const outline = "M0 0V-82a15 15 0 0 1 30 0v5";
  drawAt(stage, cane, () => {
    stage.context.rotate(stage.random.jitter(0.2));
    strokePath(stage, "#fff6f0", 8, outline);
    stage.context.lineCap = "butt";
    stage.context.setLineDash([7, 7]);
    strokePath(stage, RED, 8, outline);
    fillPath(stage, GREEN, "M0-52C-24-70-24-38 0-50C24-38 24-70 0-52L-10-32L0-44L10-32Z");
  });
}

function drawReindeer(stage: Stage, reindeer: Position): void {
  const { x, y, size } = reindeer;
  drawDeer({ ...stage, light: lights.gold }, { ...reindeer, depth: 0.3 });
  drawBulb(stage, RED, { x: x + size * 0.365, y: y - size * 0.672 }, size * 0.024);
}

/** Each draws the main subjects, with the tallest around `x`. */
const LAYOUTS: readonly ((stage: Stage, x: number, colors: readonly Color[]) => void)[] = [
  (stage, x, colors) => {
    const cord = getCordPoints({ x: 60, y: 1560 }, { x: 760, y: 1680 }, 90, 13);
    strokeCord(stage, "#1c3a30", 3, cord);
    drawCandyCane(stage, { x: 60, y: 1900, size: 520 });
    drawCandyCane(stage, { x: 760, y: 1920, size: 380 });
    cord.forEach((bulb, index) => drawBulb(stage, getCyclic(colors, index), bulb, 9));
    drawReindeer(stage, { x: x + 200, y: 1880, size: 300 });
  },
  (stage, x, colors) => {
    drawChristmasTree(stage, { x, y: 1860, size: stage.random.float(580, 720) }, colors);
    drawReindeer(stage, { x: 700, y: 1890, size: 330 });
  },
  (stage, _x, colors) => {
    drawHangingBaubles(stage, colors);
    drawSnowman(stage, { x: 700, y: 1910, size: stage.random.float(340, 430) });
  },
  (stage, x) => {
    drawSnowman(stage, { x, y: 1880, size: stage.random.float(500, 580) });
    drawSnowman(stage, { x: 720, y: 1930, size: 280 });
  },
  (stage, x, colors) =>
    drawChristmasTree(stage, { x, y: 1860, size: stage.random.float(780, 920) }, colors),
  (stage, x, colors) => {
    drawChristmasTree(stage, { x, y: 1860, size: stage.random.float(620, 760) }, colors);
    drawSnowman(stage, { x: 700, y: 1910, size: stage.random.float(320, 400) });
  },
];

export function drawChristmasForeground(stage: Stage): void {
  const { random } = stage;
  const drawLayout = random.pick(LAYOUTS);
  const colors = random.pick(ORNAMENT_PALETTES);
  const x = random.float(210, 330);
  drawHill(stage, createProfile(stage, 1760, 1790, 50), 0.03);
  drawLayout(stage, x, colors);
  drawGiftPile(stage, x, colors);
}
