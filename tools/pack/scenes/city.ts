import { applyAlpha } from "../core/color";
import { lerp, linspace } from "../core/math";
import {
  createVerticalGradient,
  drawAt,
  drawGlow,
  fillEllipse,
  fillPath,
  fillRect,
  strokePath,
} from "../core/shapes";
import {
  getBand,
  getHazeColor,
  type Placement,
  shadeColor,
  type Stage,
  WIDTH,
} from "../core/stage";
import { drawOverhangingBranch } from "../land/composition";
import { drawTreeLine } from "../land/hills";
import { LAMP, SNOW } from "../land/materials";
import { drawWater } from "../land/water";
import { drawSailboat } from "../props/boats";
import { areLampsLit, drawLampGlow } from "../props/houses";
import { drawSky } from "../sky/sky";
import { drawMist } from "../sky/weather";

const FACADE_COLORS = ["#8fb4d8", "#e8d8c4", "#6a8cb8", "#d8a488", "#b8c8d8", "#5a9ab0"];

function drawSkyscraper(stage: Stage, building: Placement, width: number): void {
  const random = stage.random.fork();
  const { x, y, size, depth } = building;
  const facade = random.pick(FACADE_COLORS);
  const top = y - size;
  const front = width * 0.68;
  const lit = shadeColor(stage, facade, depth, 0.85);
  const shadow = shadeColor(stage, facade, depth, 0);
  const crown = random.pick(["flat", "stepped", "spire", "slanted"]);
  const rise = crown === "slanted" ? width * 0.5 : 0;
  if (crown === "stepped" || crown === "spire") {
    fillRect(stage, lit, {
      x: x + width * 0.16,
      y: top - width * 0.3,
      width: width * 0.5,
      height: width,
    });
    fillRect(stage, shadow, {
      x: x + width * 0.62,
      y: top - width * 0.3,
      width: width * 0.22,
      height: width,
    });
    strokePath(stage, shadow, 2, `M${x + width / 2} ${top}v${-width * 1.05}`);
  }
  if (crown === "spire") {
    fillPath(
      stage,
      lit,
      `M${x + width * 0.24} ${top - width * 0.29}l${width * 0.26} ${-width * 0.6}l${width * 0.26} ${width * 0.6}Z`,
    );
  }
  fillPath(stage, shadow, `M${x + front - 1} ${y}V${top - rise}L${x + width} ${top + 3}V${y}Z`);
  const frontPaint = createVerticalGradient(stage, top, y, [
    lit,
    shadeColor(stage, facade, depth, 0.25),
  ]);
  fillPath(stage, frontPaint, `M${x} ${y}V${top}L${x + front} ${top - rise}V${y}Z`);
  if (depth > 0.7) return;

  const columnCount = random.pick([1, 3, 4]);
  const pitch = (front - 8) / columnCount;
  const glass = applyAlpha(shadow, 0.4);
  const lamp = applyAlpha(random.pick([LAMP, LAMP, "#ffe9c0", "#bfe6ff"]), 1 - depth * 0.8);
  const litShare = areLampsLit(stage) ? (stage.light.source === "moon" ? 0.42 : 0.16) : 0;
  for (let floorY = top + 12; floorY < y - 12; floorY += 16) {
    for (let column = 0; column < columnCount; column++) {
      const pane = {
        x: x + 6 + column * pitch,
        y: floorY,
        width: pitch - 4,
        height: columnCount === 1 ? 4 : 8,
      };
      fillRect(stage, random.chance(litShare) ? lamp : glass, pane);
    }
  }
}

function drawBroadcastTower(stage: Stage, tower: Placement): void {
  drawAt(stage, tower, () => {
    fillPath(
      stage,
      shadeColor(stage, "#e8e4e8", tower.depth, 0.1),
      "M-3.4 0L-1-70L0-100L1-70L3.4 0Z",
    );
    fillPath(stage, shadeColor(stage, "#e8e4e8", tower.depth, 0.9), "M-3.4 0L-1-70L0-100V0Z");
    fillPath(
      stage,
      shadeColor(stage, "#8a9ab8", tower.depth, 0.4),
      "M-1.5-64L-6.5-69V-71L-3-74H3L6.5-71V-69L1.5-64ZM-2-81h4v2h-4Z",
    );
    strokePath(stage, areLampsLit(stage) ? LAMP : getHazeColor(stage, 1), 0.9, "M-5.5-70H5.5");
    if (areLampsLit(stage)) drawGlow(stage, "#ff4a4a", { x: 0, y: -100 }, 3, 1);
  });
}

function drawSuspensionBridge(stage: Stage, shoreY: number): void {
  const steel = shadeColor(stage, "#e0482e", 0.12, 0.55);
  const deckY = shoreY - 62;
  const towerX = stage.random.float(170, 260);
  const span = 540;
  for (const x of [towerX - span, towerX, towerX + span]) {
    const cable = linspace(0, 1, 25).map((position) => ({
      x: x + position * span,
      y: deckY - 14 - (2 * position - 1) ** 2 * 205,
    }));
    strokePath(stage, steel, 3.5, `M${cable.map((point) => `${point.x} ${point.y}`).join("L")}`);
    strokePath(stage, steel, 1.2, cable.map((point) => `M${point.x} ${point.y}V${deckY}`).join(""));
    const struts = [20, 80, 140, 212].map((rise) => `M${x - 13} ${deckY - rise}h26`);
    strokePath(
      stage,
      steel,
      9,
      `M${x - 16} ${shoreY}L${x - 12} ${deckY - 224}M${x + 16} ${shoreY}L${x + 12} ${deckY - 224}${struts.join("")}`,
    );
    for (const point of cable) drawLampGlow(stage, point, 12);
  }
  fillRect(stage, steel, getBand(deckY, deckY + 13));
}

function drawPromenade(stage: Stage): void {
  const iron = getHazeColor(stage, 0.02);
  fillRect(
    stage,
    stage.season === "winter" ? shadeColor(stage, SNOW, 0, 0.3) : iron,
    getBand(1940, 2000),
  );
  const balusters = linspace(0, WIDTH, 28).map((x) => `M${x} 1940v-92`);
  strokePath(stage, iron, 4, `${balusters.join("")}M0 1868H900`);
  strokePath(stage, iron, 10, "M0 1846H900");
  drawAt(stage, { x: stage.random.float(720, 800), y: 1950, size: 430 }, () => {
    fillPath(
      stage,
      areLampsLit(stage) ? "#ffe6a8" : getHazeColor(stage, 0.9),
      "M-3-82L-5-93H5L3-82Z",
    );
    fillPath(
      stage,
      iron,
      "M-3.5 0V-6L-1.6-12L-.8-79L-3.5-82H3.5L.8-79L1.6-12L3.5-6V0ZM-6.5-93L0-99L6.5-93Z",
    );
    fillEllipse(stage, iron, { x: 0, y: -99.5 }, 1);
    drawLampGlow(stage, { x: 0, y: -87 }, 44);
  });
}

/** A skyline across a harbor. */
export function drawCity(stage: Stage): void {
  const { random } = stage;
  const shoreY = random.float(1440, 1540);
  const downtownX = random.float(480, 700);
  drawSky(stage, shoreY - 340);
  [0.8, 0.56, 0.3].forEach((depth, layer) => {
    if (layer === 1)
      drawBroadcastTower(stage, {
        x: downtownX + random.jitter(240),
        y: shoreY,
        size: random.float(680, 780),
        depth: 0.46,
      });
    for (let x = -30; x < WIDTH;) {
      const width = random.float(44, 76) + layer * 12;
      const envelope = lerp(0.36, 1, Math.exp(-(((x - downtownX) / 260) ** 2)));
      drawSkyscraper(
        stage,
        { x, y: shoreY, size: (560 - layer * 85) * envelope * random.float(0.5, 1), depth },
        width,
      );
      x += width + random.float(-6, 10 + layer * 12);
    }
    if (layer < 2) drawMist(stage, shoreY - 60, 230, 0.3);
  });
  drawTreeLine(stage, () => shoreY - 12, { size: 48, depth: 0.22 });
  fillRect(stage, getHazeColor(stage, 0.15), getBand(shoreY - 9, shoreY + 1));
  for (const x of linspace(20, 880, 16)) drawLampGlow(stage, { x, y: shoreY - 16 }, 24);
  if (random.chance(0.5)) drawSuspensionBridge(stage, shoreY);
  drawWater(stage, shoreY, 0.45);
  if (stage.weather !== "storm")
    drawSailboat(stage, { x: random.float(160, 480), y: shoreY + 190, size: 140, depth: 0.15 });
  if (random.chance(0.6) && !stage.occasion) drawPromenade(stage);
  if (stage.season === "spring" || stage.season === "autumn") drawOverhangingBranch(stage, 640);
}
