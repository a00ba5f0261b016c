import { applyAlpha, type Color, mixColors, WHITE } from "../core/color";
import { getCyclic, linspace, type Point } from "../core/math";
import {
  createHorizontalGradient,
  drawAt,
  drawGlow,
  fillEllipse,
  fillPath,
  strokePath,
  type Paint,
} from "../core/shapes";
import { type Position, type Stage, WIDTH } from "../core/stage";
import { createProfile, drawForeground } from "../land/hills";
import {
  createGloss,
  darkenColor,
  drawConfetti,
  drawGift,
  getCordPoints,
  GOLD,
  strokeCord,
} from "./party";

const PARTY_PALETTES = [
  ["#ff4f7b", "#ffc93c", "#2ec9c0", "#8a6bff", "#ff8a3d"],
  ["#ff8fb8", "#ffe08a", "#8fdcf5", "#c4a0ff", "#8fe6b8"],
  ["#f5455c", "#ffd24a", "#3c8cf5", "#3cc878", "#fff4ec"],
  ["#ff6fa0", "#ffcf5c", "#fff0e6", "#d65cd6", "#ff9a7a"],
];

function drawBalloon(stage: Stage, balloon: Position, color: Color, anchor: Point): void {
  const { x, y, size } = balloon;
  const string = `M${x} ${y}C${x} ${y + size * 1.6} ${anchor.x + size * 0.15} ${anchor.y - size * 0.7} ${anchor.x} ${anchor.y}`;
  stage.context.globalAlpha = 0.7;
  strokePath(stage, WHITE, 1.5, string);
  stage.context.globalAlpha = 1;
  drawAt(stage, balloon, () => {
    fillPath(
      stage,
      createGloss(stage, color),
      "M0-56C62-56 62 30 3 62L8 71H-8L-3 62C-62 30-62-56 0-56",
    );
    fillEllipse(stage, applyAlpha(WHITE, 0.6), { x: -23, y: -28 }, 6, 15, 0.6);
  });
}

function drawBalloonBunch(
  stage: Stage,
  bunch: Position,
  anchor: Point,
  colors: readonly Color[],
): void {
  const count = stage.random.integer(8, 13);
  for (let index = count - 1; index >= 0; index--) {
    // The golden angle packs the balloons evenly.
    const distance = Math.sqrt(index) * bunch.size * 0.56;
    const x = bunch.x + Math.cos(index * 2.4) * distance * 0.85;
    const y = bunch.y + Math.sin(index * 2.4) * distance * 1.15;
    drawBalloon(stage, { x, y, size: bunch.size }, getCyclic(colors, index), anchor);
  }
}

function drawCakeTier(
  stage: Stage,
  y: number,
  radius: number,
  sponge: Color,
  colors: readonly Color[],
): void {
  const top = y - 23;
  const shadeSide = (color: Color): Paint =>
    createHorizontalGradient(stage, -radius, radius, [
      color,
      mixColors(color, WHITE, 0.2),
      color,
      darkenColor(color, 0.25),
    ]);
  const getSag = (x: number): number => Math.sqrt(Math.max(0, 1 - (x / radius) ** 2)) * 5;
  fillPath(
    stage,
    shadeSide(sponge),
    `M${-radius} ${top}V${y}A${radius} 5 0 0 0 ${radius} ${y}V${top}Z`,
  );
  for (const x of linspace(-radius + 2.2, radius - 2.2, Math.round(radius / 2.2))) {
    strokePath(
      stage,
      shadeSide("#fff4e6"),
      4.4,
      `M${x} ${top + 1}v${getSag(x) + stage.random.float(0, 8)}`,
    );
    drawAt(stage, { x, y: y + getSag(x) - 1, size: 4.4 }, () =>
      fillEllipse(stage, createGloss(stage, stage.random.pick(colors)), { x: 0, y: 0 }, 50),
    );
  }
  fillEllipse(stage, "#fffaf2", { x: 0, y: top }, radius, 5);
}

function drawCake(stage: Stage, cake: Position, colors: readonly Color[]): void {
  const radii = stage.random.pick([
    [42, 32, 22],
    [44, 31],
  ]);
  const sponge = stage.random.pick(["#ff8fb0", "#8a4f3a", "#6fd0d0", "#b896f5"]);
  drawAt(stage, cake, () => {
    fillPath(stage, "#d9d2ec", "M-20 2Q-5-2-5-12H5Q5-2 20 2Q0 7-20 2");
    fillEllipse(stage, "#f6f2ff", { x: 0, y: -12 }, 52, 7);
    radii.forEach((radius, index) => drawCakeTier(stage, -14 - index * 23, radius, sponge, colors));
    const top = -14 - radii.length * 23;
    linspace(-15, 15, 5).forEach((x, index) => {
      const y = top + (index % 2) * 2;
      strokePath(stage, getCyclic(colors, index), 2.6, `M${x} ${y}v-14`);
      drawGlow(stage, "#ffc04a", { x, y: y - 20 }, 18, 0.8);
      fillPath(stage, "#ffa52c", `M${x} ${y - 26}q5 9 0 10q-5-1 0-10`);
      fillEllipse(stage, "#fff6c8", { x, y: y - 18.5 }, 1.1, 2.2);
    });
  });
}

function drawBunting(stage: Stage, leftY: number, rightY: number, colors: readonly Color[]): void {
  const cord = getCordPoints({ x: -40, y: leftY }, { x: WIDTH + 40, y: rightY }, 90, 13);
  strokeCord(stage, "#fff4ec", 2.5, cord);
  cord.slice(1).forEach((end, index) => {
    const start = getCyclic(cord, index);
    const tip = `${(start.x + end.x) / 2 - (end.y - start.y)} ${(start.y + end.y) / 2 + 88}`;
    fillPath(
      stage,
      getCyclic(colors, index),
      `M${start.x + 5} ${start.y}L${end.x - 5} ${end.y}L${tip}Z`,
    );
  });
}

export function drawBirthdayForeground(stage: Stage): void {
  const { random } = stage;
  const colors = random.pick(PARTY_PALETTES);
  const layout = random.pick(["cake", "cake", "bunch", "release"]);
  drawForeground(stage, createProfile(stage, 1780, 1810, 40));
  if (layout !== "bunch")
    drawBunting(stage, random.float(560, 700), random.float(560, 700), colors);
  if (layout === "cake") {
    drawBalloonBunch(
      stage,
      { x: 170, y: random.float(1050, 1200), size: 130 },
      { x: 150, y: 1800 },
      colors,
    );
    drawCake(stage, { x: 540, y: 1900, size: random.float(500, 580) }, colors);
  } else if (layout === "bunch") {
    drawBalloonBunch(
      stage,
      { x: random.float(380, 520), y: 1050, size: 195 },
      { x: 460, y: 1720 },
      colors,
    );
    drawGift(stage, { x: 460, y: 1910, size: 250 }, getCyclic(colors, 0), GOLD);
  } else {
    linspace(50, 210, 17).forEach((size, index) => {
      const x = 70 + ((index * 0.618) % 1) * 760;
      const y = 800 + size * random.float(1, 3.9);
      drawBalloon(stage, { x, y, size }, getCyclic(colors, index), { x: x - 12, y: y + size * 2 });
    });
    drawCake(stage, { x: 560, y: 1930, size: 300 }, colors);
  }
  drawGift(stage, { x: 150, y: 1920, size: 150 }, getCyclic(colors, 3), WHITE);
  drawGift(stage, { x: 810, y: 1960, size: 110 }, getCyclic(colors, 2), GOLD);
  drawConfetti(stage, colors, 150);
}
