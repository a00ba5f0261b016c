import { applyAlpha, mixColors } from "../core/color";
import { lerp, linspace } from "../core/math";
import {
  createHorizontalGradient,
  createVerticalGradient,
  drawEmissive,
  drawGlow,
  fillEllipse,
  fillPath,
  fillRect,
  strokePath,
} from "../core/shapes";
import {
  getBand,
  getHazeColor,
  HEIGHT,
  type Placement,
  shadeColor,
  type Stage,
  WIDTH,
} from "../core/stage";
import { createProfile, drawForeground, drawHill, drawTreeLine } from "../land/hills";
import { VEGETATION } from "../land/materials";
import { drawFoliage } from "../land/trees";
import { drawDeer } from "../props/animals";
import { drawHouse } from "../props/houses";
import { drawSky } from "../sky/sky";
import { drawMist } from "../sky/weather";

/** Draws a trunk `size` wide that leaves the top of the stage. */
function drawTrunk(stage: Stage, trunk: Placement, isBirch: boolean): void {
  const random = stage.random.fork();
  const { x, y, size, depth } = trunk;
  const bark = isBirch ? "#efe8dc" : "#8a5a40";
  const topX = x + random.jitter(70);
  const stops = [0.9, 0.25, 0, 0].map((exposure) => shadeColor(stage, bark, depth, exposure));
  const shadow = shadeColor(stage, bark, depth, 0.05);
  const getCenterX = (sampleY: number): number => lerp(topX, x, sampleY / y);
  for (let branch = 0; branch < 4; branch++) {
    const branchY = random.float(420, y - 420);
    const reach = random.pick([-1, 1]) * (40 + size * random.float(0.8, 1.8));
    const rise = Math.abs(reach) * 0.8;
    fillPath(
      stage,
      shadow,
      `M${getCenterX(branchY)} ${branchY}q${reach * 0.7} ${-rise * 0.3} ${reach} ${-rise}q${-reach * 0.2} ${rise * 0.8} ${-reach} ${rise + size * 0.25}Z`,
    );
    if (stage.season === "winter" || stage.occasion === "halloween" || branchY > 900) continue;
    const albedo = random.pick(VEGETATION[stage.season].leaves);
    for (const spread of [0, 1.6, 0.5, 1.1]) {
      const center = {
        x: getCenterX(branchY) + reach * spread,
        y: branchY - rise + random.jitter(46),
      };
      drawFoliage(
        stage,
        { ...center, size: (70 + size) * random.float(0.8, 1.3), depth },
        albedo,
        6 + size * 0.05,
      );
    }
  }
  stage.context.save();
  stage.context.transform(1, 0, (x - topX) / y, 1, topX, 0);
  const half = size / 2;
  fillPath(
    stage,
    createHorizontalGradient(stage, -half, half, stops),
    `M${-half * 0.7} 0L${-half} ${y - size * 1.5}Q${-half} ${y - half} ${-size} ${y}Q0 ${y + half * 0.4} ${size} ${y}Q${half} ${y - half} ${half} ${y - size * 1.5}L${half * 0.7} 0Z`,
  );
  const markColor = applyAlpha(shadeColor(stage, "#241c24", depth, 0), isBirch ? 0.75 : 0.25);
  for (let mark = 0; mark < size * 0.6; mark++) {
    const center = { x: random.float(-half, half) * 0.5, y: random.float(200, y - size) };
    if (isBirch)
      fillEllipse(stage, markColor, center, half * random.float(0.15, 0.4), 1 + size * 0.02);
    else
      strokePath(
        stage,
        markColor,
        size * 0.035,
        `M${center.x} ${center.y}v${-random.float(40, 150)}`,
      );
  }
  stage.context.restore();
}

function drawLightShafts(stage: Stage): void {
  const random = stage.random.fork();
  const { glow, source } = stage.light;
  const strength = source === "high" || source === "low" ? 0.1 : 0.04;
  const paint = createVerticalGradient(
    stage,
    300,
    1850,
    [0, strength, strength * 0.8, 0].map((alpha) => applyAlpha(glow, alpha)),
  );
  drawEmissive(stage, () => {
    for (const endX of linspace(350, 1500, 7)) {
      const x = endX + random.jitter(90);
      const width = random.float(30, 110);
      for (const spread of [0.6, 1])
        fillPath(stage, paint, `M-160 100L${x - width * spread} 1850h${width * spread * 2}Z`);
    }
  });
}

function drawFireflies(stage: Stage): void {
  const random = stage.random.fork();
  for (let index = 0; index < 46; index++) {
    const center = { x: random.float(0, WIDTH), y: random.float(1150, HEIGHT) };
    drawGlow(stage, "#e8ff8a", center, random.float(10, 28), 0.7);
    fillEllipse(stage, "#fbffd0", center, 2.2);
  }
}

/** A clearing among tall trunks, with a deer or a cabin. */
export function drawForest(stage: Stage): void {
  const { random } = stage;
  const isBirch = random.chance(0.4);
  const clearingX = random.float(400, 520);
  drawSky({ ...stage, weather: stage.weather === "fair" ? "clear" : stage.weather }, 1250);
  drawTreeLine(stage, () => 1450, { size: 300, depth: 0.9 });
  linspace(0, 1, 4).forEach((nearness, layer) => {
    const depth = lerp(0.8, 0.04, nearness);
    const y = lerp(1440, 1830, nearness ** 1.3);
    const ground = createProfile(stage, y, y, 60);
    if (layer === 3) drawForeground(stage, ground);
    else drawHill(stage, ground, depth);
    const clearingRadius = lerp(50, 330, nearness);
    for (
      let x = random.float(-20, 60);
      x < WIDTH + 30;
      x += lerp(80, 150, nearness) * random.float(0.7, 1.5)
    ) {
      if (Math.abs(x - clearingX) < clearingRadius) continue;
      const size = lerp(15, isBirch ? 56 : 92, nearness ** 1.5) * random.float(0.7, 1.25);
      drawTrunk(stage, { x, y: ground(x) + 16 + size * 0.5, size, depth }, isBirch);
    }
    if (layer === 2) {
      const subject = { x: clearingX, y: ground(clearingX) + 26, depth: 0.14 };
      if (random.chance(0.65) && !stage.occasion) drawDeer(stage, { ...subject, size: 270 });
      else drawHouse(stage, { ...subject, size: 180 }, "#a8683c", "#4a4450");
      drawLightShafts(stage);
    }
    if (layer < 2) drawMist(stage, y, 190, 0.25);
  });
  // The canopy dissolves into the sky, which keeps the clock readable.
  const canopy = mixColors(
    getHazeColor(stage, 0.3),
    stage.light.sky[0] ?? stage.light.ambient,
    0.5,
  );
  const veil = [0.96, 0.85, 0.5, 0.15, 0].map((alpha) => applyAlpha(canopy, alpha));
  fillRect(stage, createVerticalGradient(stage, 0, 950, veil), getBand(0, 950));
  if (stage.light.source === "moon" && stage.season !== "winter") drawFireflies(stage);
}
