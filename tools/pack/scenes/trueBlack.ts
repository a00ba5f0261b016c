import {
  applyAlpha,
  BLACK,
  type Color,
  createRampLookup,
  mixColors,
  sampleRamp,
  WHITE,
} from "../core/color";
import { FULL_TURN, getLength, lerp, linspace, smoothstep } from "../core/math";
import { Noise } from "../core/noise";
import { drawShader } from "../core/raster";
import {
  createHorizontalGradient,
  createVerticalGradient,
  drawAt,
  drawGlow,
  fillEllipse,
  fillPath,
  fillPolygon,
  fillRect,
  strokePath,
  strokePolyline,
  type Vertex,
} from "../core/shapes";
import { getBand, HEIGHT, type Position, type Stage, WIDTH } from "../core/stage";
import { drawSparkle } from "../sky/celestial";
import { drawHeadland } from "./coasts";
import { drawLake } from "./lake";
import { drawDunes } from "./deserts";
import { drawTemple } from "./valleys";
import { drawCity } from "./city";

/** Returns the colors of the light that are bright enough to glow on black. */
export function getNeonPalette(stage: Stage): Color[] {
  return [...stage.light.sky.slice(1), stage.light.glow];
}

export function fillBlack(stage: Stage): void {
  fillRect(stage, BLACK, getBand(0, HEIGHT));
}

/** Mountains drawn as stacked contour lines, below a striped sun. */
export function drawRidgelines(stage: Stage): void {
  const { random } = stage;
  const noise = new Noise(random);
  const palette = getNeonPalette(stage);
  const summitX = random.float(480, 640);
  const sun = { x: summitX - random.float(170, 260), y: random.float(930, 1010) };
  fillBlack(stage);
  fillEllipse(
    stage,
    createVerticalGradient(stage, sun.y + 150, sun.y - 150, palette),
    sun,
    random.float(100, 150),
  );
  for (const nearness of linspace(0, 1, 32)) {
    const line = linspace(0, WIDTH, 226).map((x): Vertex => {
      const envelope = Math.exp(
        -(((x - summitX + nearness * 260) / 270) ** 2) - ((nearness - 0.2) / 0.36) ** 2,
      );
      const relief = noise.sampleRidged(x / 260, nearness * 2.6, 3) ** 2;
      return [x, lerp(1260, 1960, nearness ** 1.2) - relief * (46 + envelope * 430)];
    });
    fillPolygon(stage, BLACK, [...line, [WIDTH, HEIGHT], [0, HEIGHT]]);
    const color = sampleRamp(palette, 0.95 - nearness * 0.9);
    const fade = [0.15, 1, 1, 1, 0.15].map((alpha) => applyAlpha(color, alpha));
    strokePolyline(stage, createHorizontalGradient(stage, 0, WIDTH, fade), 3.2, line);
  }
}

/** A twisting ribbon of fine threads. */
export function drawRibbon(stage: Stage): void {
  const { random } = stage;
  const palette = getNeonPalette(stage);
  const phase = random.float(0, FULL_TURN);
  const twist = random.float(7, 11);
  const sway = random.float(8, 11);
  fillBlack(stage);
  stage.context.globalCompositeOperation = "screen";
  for (const thread of linspace(0, 1, 46)) {
    const line = linspace(0, 1, 140).map((position): Vertex => {
      const spread = Math.sin(position * twist + phase + thread * 1.7) * (thread - 0.5) * 700;
      const swing = Math.sin(position * sway + phase * 2 + thread) * 170;
      return [
        lerp(-260, 1160, position) + (spread + swing) * 0.55,
        lerp(2050, 720, position) + (spread + swing) * 0.75,
      ];
    });
    strokePolyline(stage, applyAlpha(sampleRamp(palette, 0.15 + thread * 0.85), 0.95), 3.6, line);
  }
}

/** A total eclipse with its corona. */
export function drawEclipse(stage: Stage): void {
  const { random } = stage;
  const noise = new Noise(random);
  const center = { x: WIDTH / 2, y: random.float(1120, 1260) };
  const radius = random.float(170, 260);
  const flareAngle = random.float(0, FULL_TURN);
  const getColor = createRampLookup([BLACK, ...stage.light.sky, stage.light.glow, WHITE]);
  fillBlack(stage);
  drawShader(stage, getBand(center.y - 560, center.y + 560), 0.8, (x, y, pixel) => {
    const distance = getLength(x - center.x, y - center.y) + 0.01;
    const [u, v] = [(x - center.x) / distance, (y - center.y) / distance];
    const facing = u * Math.cos(flareAngle) + v * Math.sin(flareAngle);
    const reach = 66 + noise.sampleFractal(u * 2.4 + 5, v * 2.4 + 5, 4) * 44 + facing * 24;
    pixel.set(
      getColor(
        Math.exp(-(distance - radius) / reach) *
          0.92 *
          smoothstep(radius + 290, radius + 60, distance),
      ),
    );
  });
  fillEllipse(stage, BLACK, center, radius);
  const flare = {
    x: center.x + Math.cos(flareAngle) * radius,
    y: center.y + Math.sin(flareAngle) * radius,
  };
  drawSparkle(stage, mixColors(stage.light.glow, WHITE, 0.7), flare, 74);
}

function drawMedusa(stage: Stage, medusa: Position, brightness: number): void {
  const { random, context } = stage;
  const palette = getNeonPalette(stage);
  const getPaint = (tone: number, alpha: number): string =>
    applyAlpha(sampleRamp(palette, tone), alpha * brightness);
  drawAt(stage, medusa, () => {
    context.rotate(random.float(-0.1, 0.4));
    drawGlow(stage, sampleRamp(palette, 0.3), { x: 0, y: -24 }, 130, 0.5 * brightness);
    for (const startX of linspace(-54, 54, 19)) {
      const isArm = Math.abs(startX) < 16;
      const length = isArm ? random.float(150, 210) : random.float(130, 300);
      const phase = random.float(0, 2.4);
      const line = linspace(0, 1, 70).map((position): Vertex => [
        startX * (1 - position * 0.45) +
          Math.sin(position * 7 + phase) * 16 * position +
          (isArm ? Math.sin(position * 44 + phase * 3) * 2 : 0),
        position * length,
      ]);
      const fade = createVerticalGradient(stage, 0, length, [
        getPaint(0.9, 0.8),
        getPaint(0.5, 0.65),
        getPaint(0.1, 0),
      ]);
      strokePolyline(stage, fade, isArm ? 3.4 : 0.7, line);
    }
    const bell = createVerticalGradient(stage, -66, 12, [
      getPaint(0.85, 0.9),
      getPaint(0.4, 0.6),
      getPaint(0.2, 0.4),
    ]);
    fillPath(stage, bell, "M-58 0C-62-88 62-88 58 0Q0 20-58 0");
    for (const x of linspace(-52, 52, 9))
      strokePath(stage, getPaint(1, 0.45), 0.7, `M0-65Q${x * 1.05}-58 ${x} ${9 - x * x * 0.0028}`);
    strokePath(stage, getPaint(1, 0.95), 1.6, "M-58 0Q0 20 58 0");
    drawGlow(stage, stage.light.glow, { x: 0, y: -30 }, 42, 0.8 * brightness);
  });
}

export function drawJellyfish(stage: Stage): void {
  const { random } = stage;
  fillBlack(stage);
  drawMedusa(stage, { x: random.float(130, 200), y: random.float(800, 950), size: 80 }, 0.5);
  drawMedusa(stage, { x: random.float(720, 790), y: random.float(1480, 1650), size: 110 }, 0.65);
  drawMedusa(
    stage,
    { x: random.float(460, 560), y: random.float(1020, 1140), size: random.float(250, 310) },
    1,
  );
  for (let index = 0; index < 50; index++) {
    const center = { x: random.float(0, WIDTH), y: random.float(700, HEIGHT) };
    fillEllipse(
      stage,
      applyAlpha(stage.light.glow, random.float(0.15, 0.6)),
      center,
      random.float(1, 2.6),
    );
  }
}

const WINDOW_OUTLINES = [
  "M140 1760V1040A310 310 0 0 1 760 1040V1760Z",
  "M170 1500V1020A280 280 0 0 1 730 1020V1500A280 280 0 0 1 170 1500Z",
  "M450 780L790 980V1540L450 1740L110 1540V980Z",
];

/** A landscape seen through a window in the black. */
export function drawWindowView(stage: Stage): void {
  const { random, context } = stage;
  const outline = random.pick(WINDOW_OUTLINES);
  random.pick([drawLake, drawHeadland, drawDunes, drawTemple, drawCity])(stage);
  context.drawImage(context.canvas, 99, 250, WIDTH * 0.78, HEIGHT * 0.78);
  // The frame runs counterclockwise, so the clockwise outline cuts a hole in it.
  fillPath(stage, BLACK, `M-9-9V${HEIGHT + 9}H${WIDTH + 9}V-9Z${outline}`);
  context.translate(450, 1260);
  context.scale(1.05, 1.035);
  context.translate(-450, -1260);
  strokePath(stage, createVerticalGradient(stage, 1800, 700, getNeonPalette(stage)), 2.4, outline);
}
