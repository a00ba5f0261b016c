import { applyAlpha, type Color, createRampLookup, mixColors, WHITE } from "../core/color";
import { getLength, type Point, smoothstep } from "../core/math";
import { Noise } from "../core/noise";
import { drawShader } from "../core/raster";
import {
  createHorizontalGradient,
  drawAt,
  drawEmissive,
  drawGlow,
  fillEllipse,
  fillPath,
} from "../core/shapes";
import { getBand, type Stage, WIDTH } from "../core/stage";

const STAR_COLORS = [WHITE, "#cfe0ff", "#ffe9cf"];

export function drawSparkle(stage: Stage, color: Color, center: Point, radius: number): void {
  drawGlow(stage, color, center, radius * 1.6, 0.55);
  drawAt(stage, { ...center, size: radius }, () =>
    fillPath(stage, color, "M0-100C2-4 4-2 100 0C4 2 2 4 0 100C-2 4-4 2-100 0C-4-2-2-4 0-100"),
  );
}

/** Draws `count` stars that fade out toward `bottom`. */
export function drawStars(stage: Stage, bottom: number, count: number): void {
  const random = stage.random.fork();
  for (let index = 0; index < count; index++) {
    const center = { x: random.float(0, WIDTH), y: random.float(0, bottom) };
    const magnitude = random.next() ** 5;
    const color = random.pick(STAR_COLORS);
    const alpha = smoothstep(bottom, bottom * 0.55, center.y) * random.float(0.3, 0.95);
    if (magnitude > 0.93 && alpha > 0.5) drawSparkle(stage, color, center, random.float(6, 11));
    else fillEllipse(stage, applyAlpha(color, alpha), center, 0.7 + magnitude * 1.4);
  }
}

export function drawMeteor(stage: Stage, head: Point): void {
  drawAt(stage, { ...head, size: 100 }, () => {
    stage.context.rotate(-0.5);
    const trail = createHorizontalGradient(stage, 0, 220, [WHITE, applyAlpha(WHITE, 0)]);
    fillPath(stage, trail, "M0-2L220 0L0 2A2 2 0 0 1 0-2");
  });
  drawGlow(stage, WHITE, head, 14, 0.7);
}

export function drawSun(stage: Stage, center: Point, radius: number): void {
  const { glow } = stage.light;
  drawGlow(stage, glow, center, 820, 0.55);
  drawGlow(stage, mixColors(glow, WHITE, 0.4), center, radius * 3.6, 0.95);
  fillEllipse(stage, mixColors(glow, WHITE, 0.72), center, radius);
}

export function drawFullMoon(stage: Stage, center: Point, radius: number): void {
  const noise = new Noise(stage.random);
  const { glow, key } = stage.light;
  const getColor = createRampLookup([
    mixColors(glow, key, 0.75),
    glow,
    mixColors(glow, WHITE, 0.8),
  ]);
  drawGlow(stage, glow, center, radius * 2 + 420, 0.32);
  drawGlow(stage, glow, center, radius * 2.2, 0.7);
  const extent = radius + 2;
  const bounds = {
    x: center.x - extent,
    y: center.y - extent,
    width: extent * 2,
    height: extent * 2,
  };
  drawShader(stage, bounds, 2, (x, y, pixel) => {
    const u = (x - center.x) / radius;
    const v = (y - center.y) / radius;
    const distance = getLength(u, v);
    const maria = smoothstep(-0.05, 0.3, noise.sampleFractal(u * 1.5 + 9, v * 1.5 + 9, 5));
    const tone =
      0.85 - maria * 0.5 + noise.sampleFractal(u * 9, v * 9, 2) * 0.12 + distance ** 8 * 0.25;
    pixel.set(getColor(tone), smoothstep(radius + 0.6, radius - 0.6, distance * radius));
  });
}

export function drawCrescent(stage: Stage, center: Point, radius: number): void {
  const { glow } = stage.light;
  drawGlow(stage, glow, center, radius * 7, 0.3);
  fillEllipse(stage, applyAlpha(glow, 0.08), center, radius);
  drawAt(stage, { ...center, size: radius }, () => {
    stage.context.rotate(-0.5);
    fillPath(stage, mixColors(glow, WHITE, 0.7), "M0-100A100 100 0 0 0 0 100A58 100 0 0 1 0-100");
  });
}

export function drawMilkyWay(stage: Stage, horizonY: number): void {
  const random = stage.random.fork();
  const noise = new Noise(random);
  const slope = random.float(0.15, 0.8);
  const getCenterX = (y: number): number => 260 + (horizonY - y) * slope;
  const getColor = createRampLookup(["#4a58d0", "#a878d8", "#ffd9c8"]);
  drawEmissive(stage, () =>
    drawShader(stage, getBand(0, horizonY), 0.5, (x, y, pixel) => {
      const offset = (x - getCenterX(y)) / 260;
      const band = smoothstep(1.3, 0, Math.abs(offset));
      if (band === 0) return;
      const dust = noise.sampleFractal(x / 130, y / 150, 5);
      const lane = smoothstep(0.3, 0, Math.abs(offset + dust * 0.5));
      const density =
        band * (0.75 + dust * 0.6) * (1 - lane * 0.7) * (0.15 + (y / horizonY) * 1.05);
      pixel.set(getColor(density), density * 0.62);
    }),
  );
  for (let index = 0; index < 900; index++) {
    const y = random.float(0, horizonY);
    const center = { x: getCenterX(y) + random.jitter(260), y };
    fillEllipse(stage, applyAlpha(WHITE, random.float(0.2, 0.7)), center, random.float(0.5, 1));
  }
}

const AURORA_RAMPS = [
  ["#c8ffd8", "#2df0a0", "#18b8b8", "#6a5cf0"],
  ["#d8fff0", "#3cf0c8", "#5a7cf8", "#e058d0"],
  ["#f0ffc8", "#68f088", "#30b8a0", "#d04c98"],
];

export function drawAurora(stage: Stage, bottom: number): void {
  const random = stage.random.fork();
  const noise = new Noise(random);
  const getColor = createRampLookup(random.pick(AURORA_RAMPS));
  for (const offset of [300, 130, 0]) {
    const slope = random.float(-0.42, 0.42);
    const getEdgeY = (x: number): number =>
      bottom - 60 - offset + (x - WIDTH / 2) * slope + noise.sample(x / 480, offset + 0.5) * 150;
    drawEmissive(stage, () =>
      drawShader(stage, getBand(0, bottom + 300), 0.45, (x, y, pixel) => {
        const altitude = getEdgeY(x) - y;
        if (altitude < -150 || altitude > 700) return;
        const rays = noise.sampleFractal((x + altitude * (x - 450) * 0.0004) / 34, offset + 0.4, 3);
        const rise = altitude / (400 + rays * 170);
        const strength = 0.62 + noise.sample(x / 260, offset + 7.5) * 0.85 + rays * 0.25;
        const alpha =
          (smoothstep(-30, 30, altitude + rays * 26) * 0.75 +
            smoothstep(-150, 20, altitude) * 0.25) *
          smoothstep(1.25, -0.3, rise) *
          strength;
        pixel.set(getColor(rise + 0.18), alpha * 0.85);
      }),
    );
  }
}
