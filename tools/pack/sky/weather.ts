import { applyAlpha, mixColors, parseColor, WHITE } from "../core/color";
import { lerp, type Point, smoothstep } from "../core/math";
import { Noise } from "../core/noise";
import type { Random } from "../core/random";
import { drawShader } from "../core/raster";
import { drawEmissive, drawGlow, fillEllipse, strokePolyline, type Vertex } from "../core/shapes";
import { getBand, getHazeColor, HEIGHT, type Stage, WIDTH } from "../core/stage";

/** Draws a drifting band of mist centered on `y`. Fog and rain make it denser. */
export function drawMist(stage: Stage, y: number, height: number, strength: number): void {
  const noise = new Noise(stage.random);
  const boost = stage.weather === "fog" ? 0.5 : stage.weather === "rain" ? 0.15 : 0;
  const color = parseColor(mixColors(getHazeColor(stage, 1), stage.light.glow, 0.12));
  drawShader(stage, getBand(y - height, y + height), 0.3, (x, sampleY, pixel) => {
    const envelope = smoothstep(height, 0, Math.abs(sampleY - y));
    const wisps = 0.7 + noise.sampleFractal(x / 330, sampleY / 60, 4) * 0.9;
    pixel.set(color, envelope * wisps * (strength + boost));
  });
}

function drawBolt(stage: Stage, random: Random, start: Point, length: number, width: number): void {
  const drift = width > 3 ? random.jitter(0.25) : random.pick([-0.9, 0.9]);
  const vertices: Vertex[] = [];
  let heading = 0;
  for (let { x, y } = start; y < start.y + length; y += random.float(5, 16)) {
    vertices.push([x, y]);
    if (width > 1 && random.chance(0.085)) {
      drawBolt(stage, random, { x, y }, length * random.float(0.2, 0.42), width * 0.45);
    }
    if (random.chance(0.35)) heading = random.float(-11, 11);
    x += heading + drift * 8 + random.jitter(6);
  }
  for (const spread of [12, 7, 4, 2.2]) {
    strokePolyline(stage, applyAlpha(stage.light.glow, 0.3 / spread), width * spread, vertices);
  }
  strokePolyline(stage, applyAlpha(WHITE, 0.5 + width / 4), width, vertices);
}

export function drawLightning(stage: Stage, horizonY: number): void {
  const random = stage.random.fork();
  const start = { x: random.float(170, 400), y: random.float(480, 600) };
  drawEmissive(stage, () => {
    drawGlow(stage, stage.light.key, { x: start.x, y: start.y + 120 }, 620, 0.5);
    drawBolt(stage, random, start, horizonY - start.y, 4.4);
  });
  // A lit cloud hides the start of the bolt.
  for (const offset of [-130, 120, -50, 50, 0]) {
    const center = { x: start.x + offset, y: start.y - random.float(0, 30) };
    drawGlow(stage, mixColors(stage.light.key, stage.light.glow, 0.5), center, 210, 0.42);
  }
}

function drawRain(stage: Stage, random: Random, slant: number): void {
  for (let index = 0; index < 560; index++) {
    const nearness = random.next() ** 3;
    const x = random.float(-60, WIDTH + 60);
    const y = random.float(-60, HEIGHT);
    const length = lerp(36, 150, nearness);
    const alpha = lerp(0.2, 0.6, nearness) * lerp(0.45, 1, smoothstep(300, 900, y));
    strokePolyline(stage, applyAlpha(stage.light.glow, alpha), lerp(1.4, 3.2, nearness), [
      [x, y],
      [x + length * slant, y + length],
    ]);
  }
}

function drawSnowfall(stage: Stage, random: Random): void {
  for (let index = 0; index < 620; index++) {
    const center = { x: random.float(0, WIDTH), y: random.float(0, HEIGHT) };
    const radius = lerp(1.8, 7, random.next() ** 3) * lerp(0.6, 1, smoothstep(300, 900, center.y));
    if (index % 22 === 0) drawGlow(stage, WHITE, center, radius * 3 + 12, 0.8);
    else fillEllipse(stage, applyAlpha(WHITE, random.float(0.45, 0.95)), center, radius);
  }
}

/** Draws the weather that lies between the viewer and the scene. */
export function drawNearWeather(stage: Stage): void {
  const random = stage.random.fork();
  if (stage.weather === "fog") {
    drawMist(stage, 1330, 440, 0);
    drawMist(stage, 1730, 170, 0);
  }
  if (stage.weather === "rain") drawRain(stage, random, 0.14);
  if (stage.weather === "storm") drawRain(stage, random, 0.32);
  if (stage.weather === "snow") drawSnowfall(stage, random);
}
