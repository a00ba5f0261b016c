import { applyAlpha, mixColors, parseColor } from "../core/color";
import { clamp, lerp, smoothstep } from "../core/math";
import { Noise } from "../core/noise";
import { Pixel } from "../core/raster";
import { fillEllipse, strokePath } from "../core/shapes";
import { getHazeColor, HEIGHT, type Stage, WIDTH } from "../core/stage";

function drawSurfaceMarks(stage: Stage, shoreY: number, choppiness: number): void {
  const random = stage.random.fork();
  const isRaining = stage.weather === "rain" || stage.weather === "storm";
  const color = mixColors(stage.light.glow, getHazeColor(stage, 1), 0.4);
  for (let index = 0; index < 50 + choppiness * 70; index++) {
    const nearness = random.next() ** 1.8;
    const center = { x: random.float(0, WIDTH), y: lerp(shoreY + 4, HEIGHT, nearness) };
    const radius = lerp(14, 60, nearness) * random.float(0.4, 1.5);
    const paint = applyAlpha(color, random.float(0.12, 0.42));
    if (isRaining) {
      const ring = `a${radius / 2} ${radius / 9} 0 1 0 .1 0`;
      strokePath(stage, paint, 1.2, `M${center.x} ${center.y}${ring}`);
    } else fillEllipse(stage, paint, center, radius * 1.3, lerp(0.7, 2, nearness));
  }
}

/**
 * Replaces everything below `shoreY` with water that mirrors what is above it. `choppiness` is
 * about 0.3 for a lake and 1 for the sea.
 */
export function drawWater(stage: Stage, shoreY: number, choppiness: number): void {
  const { context, scale, light } = stage;
  const noise = new Noise(stage.random);
  const { width, height } = context.canvas;
  const shoreRow = Math.round(shoreY * scale);
  const source = context.getImageData(0, 0, width, shoreRow).data;
  const water = context.createImageData(width, height - shoreRow);
  const target = water.data;
  const deepColor = parseColor(
    mixColors(getHazeColor(stage, 0.22), light.sky[1] ?? light.ambient, 0.35),
  );
  const sheenColor = parseColor(getHazeColor(stage, 0.95));
  const reflection = new Pixel();
  const pixel = new Pixel();

  for (let row = 0; row < height - shoreRow; row++) {
    const distance = row / scale;
    const waveSize = 0.35 + distance / 330;
    const waveRow = Math.log(waveSize) * 44;
    const opacity = lerp(0.16, 0.62, smoothstep(0, 800, distance)) + choppiness * 0.14;
    const amplitude = choppiness * scale * waveSize * smoothstep(-10, 50, distance);
    for (let column = 0; column < width; column++) {
      const waveColumn = (column / scale - WIDTH / 2) / (waveSize * 84);
      const wave = noise.sample(waveColumn, waveRow);
      const sourceColumn = clamp(Math.round(column + wave * amplitude * 26), 0, width - 1);
      const sourceRow = clamp(
        Math.round(shoreRow - 1 - row * (1 + distance / 900) + wave * amplitude * 52),
        0,
        shoreRow - 1,
      );
      const offset = (sourceRow * width + sourceColumn) * 4;
      // A running average along the row blurs the reflection, more with distance from the shore.
      const weight = column === 0 ? 1 : 1 / (1 + distance * scale * 0.035);
      reflection.red = lerp(reflection.red, source[offset] ?? 0, weight);
      reflection.green = lerp(reflection.green, source[offset + 1] ?? 0, weight);
      reflection.blue = lerp(reflection.blue, source[offset + 2] ?? 0, weight);
      pixel.set(reflection);
      // Highlights keep their brightness, or the sun's reflection would turn gray.
      const highlight = smoothstep(400, 500, reflection.red + reflection.green);
      pixel.mix(deepColor, (opacity - wave * choppiness * 0.14) * (1 - highlight * 0.6));
      pixel.mix(sheenColor, smoothstep(0.36, 0.5, wave) * choppiness * 0.16);
      pixel.write(target, (row * width + column) * 4);
    }
  }
  context.putImageData(water, 0, shoreRow);
  drawSurfaceMarks(stage, shoreY, choppiness);
}
