import { applyAlpha, createRampLookup, parseColor, sampleRamp, WHITE } from "../core/color";
import { getLength, linspace, smoothstep } from "../core/math";
import { Noise } from "../core/noise";
import { drawShader } from "../core/raster";
import { createRadialGradient, createVerticalGradient, fillEllipse } from "../core/shapes";
import { getBand, getHazeColor, HEIGHT, type Stage, WIDTH } from "../core/stage";
import { drawBackground, getPalette } from "./abstract";

/** A glowing shape seen through fluted glass. */
export function drawFlutedGlass(stage: Stage): void {
  const { random } = stage;
  const noise = new Noise(random);
  const getColor = createRampLookup(getPalette(stage));
  const highlight = parseColor(WHITE);
  const fluteWidth = WIDTH / random.integer(8, 15);
  const center = { x: random.float(250, 650), y: random.float(1300, 1550) };
  drawShader(stage, getBand(0, HEIGHT), 1.6, (x, y, pixel) => {
    const position = (x / fluteWidth) % 1;
    const refractedX = x + (position - 0.5) * fluteWidth * 3;
    const distance =
      getLength(refractedX - center.x, (y - center.y) * 0.8) +
      noise.sample(refractedX / 520, y / 520) * 260;
    const glow = smoothstep(860, -60, distance) ** 1.4;
    pixel.set(getColor(0.12 + glow * 0.88 - position * 0.05));
    pixel.mix(highlight, smoothstep(0.08, 0, position) * glow * 0.3);
  });
}

/** Overlapping sets of concentric discs. */
export function drawDiscs(stage: Stage): void {
  const { random } = stage;
  const palette = getPalette(stage);
  const shadow = [0.9, 0.9, 0.9, 0.9, 0.9, 0.7, 0.18, 0].map((alpha) =>
    applyAlpha(getHazeColor(stage, 0), alpha * 0.5),
  );
  const ringCount = random.integer(5, 8);
  drawBackground(stage, 0.1, 0.36);
  for (const [x, y] of [
    [740, 1150],
    [110, 1560],
    [720, 2000],
  ] as const) {
    const center = { x: x + random.jitter(140), y: y + random.jitter(90) };
    const outerRadius = random.float(430, 560);
    for (const inwardness of linspace(0, 0.82, ringCount)) {
      const radius = outerRadius * (1 - inwardness);
      const shadowCenter = { x: center.x + 6, y: center.y + 12 };
      fillEllipse(
        stage,
        createRadialGradient(stage, shadowCenter, radius * 1.2, shadow),
        shadowCenter,
        radius * 1.2,
      );
      const stops = [0.42, 0.22].map((tone) => sampleRamp(palette, tone + inwardness * 0.72));
      fillEllipse(
        stage,
        createVerticalGradient(stage, center.y - radius, center.y + radius, stops),
        center,
        radius,
      );
    }
  }
}
