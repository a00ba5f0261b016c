import { applyAlpha, BLACK, mixColors, sampleRamp } from "../core/color";
import { FULL_TURN, lerp, linspace } from "../core/math";
import {
  createVerticalGradient,
  drawAt,
  drawGlow,
  fillEllipse,
  fillPath,
  runIsolated,
  strokePath,
} from "../core/shapes";
import { HEIGHT, type Position, type Stage } from "../core/stage";
import { createProfile, drawTreeLine, getProfilePath } from "../land/hills";
import { drawPlanet, ROCK_COLORS } from "../props/planets";
import { fillBlack, getNeonPalette } from "./trueBlack";

/** A flower of translucent petals, seen from above. */
export function drawBloom(stage: Stage): void {
  const { random, context } = stage;
  const palette = getNeonPalette(stage);
  const petalCount = random.integer(7, 14);
  const width = random.float(230, 300) / petalCount;
  const tip = random.pick([-62, -100]);
  const petal = `M0 0C${-width} -35 ${-width * 1.2} ${tip} 0-100C${width * 1.2} ${tip} ${width} -35 0 0`;
  const center = { x: random.pick([450, 450, 680]), y: random.float(1220, 1420) };
  fillBlack(stage);
  linspace(0, 1, 6).forEach((inwardness, ring) => {
    const color = sampleRamp(palette, inwardness * 0.85);
    drawAt(stage, { ...center, size: center.x * lerp(0.9, 0.2, inwardness) }, () => {
      context.rotate((ring * Math.PI) / petalCount);
      for (let index = 0; index < petalCount; index++) {
        context.rotate(FULL_TURN / petalCount);
        fillPath(
          stage,
          createVerticalGradient(stage, -100, -25, [
            applyAlpha(color, 0.85),
            applyAlpha(mixColors(BLACK, sampleRamp(stage.light.sky, 0.15), 0.7), 0.9),
          ]),
          petal,
        );
        strokePath(
          stage,
          applyAlpha(sampleRamp(palette, inwardness + 0.3), 0.8),
          0.5,
          `${petal}V-86`,
        );
      }
    });
  });
  drawGlow(stage, stage.light.glow, center, 70, 1);
}

function drawFrond(stage: Stage, frond: Position, rotation: number, tone: number): void {
  const { context } = stage;
  const palette = getNeonPalette(stage);
  const curl = stage.random.float(-0.045, 0.045);
  drawAt(stage, frond, () => {
    context.rotate(rotation);
    for (const position of linspace(0, 1, 26)) {
      const length = 3 + Math.sin(lerp(0.7, Math.PI, position)) * 19;
      const color = sampleRamp(palette, tone + position * 0.4 - 0.2);
      strokePath(stage, color, 0.7 - position * 0.4, "M0 0V-4");
      context.translate(0, -3.9);
      context.rotate(curl);
      for (const side of [-1, 1]) {
        runIsolated(stage, () => {
          context.rotate(side * lerp(1.25, 0.55, position));
          const blade = `M0 0Q-3.4 ${-length / 2} ${-side} ${-length}Q3.4 ${-length / 2} 0 0`;
          fillPath(
            stage,
            createVerticalGradient(stage, length * 0.3, -length, [BLACK, color]),
            blade,
          );
        });
      }
    }
  });
}

/** Fern fronds that rise from the bottom edge. */
export function drawFerns(stage: Stage): void {
  const { random } = stage;
  const rootX = random.float(200, 700);
  fillBlack(stage);
  linspace(0, 1, 7).forEach((nearness, index) => {
    const lean = (index % 2 === 0 ? 1 : -1) * lerp(0.08, 0.8, nearness) + (450 - rootX) / 900;
    const frond = { x: rootX + lean * 130, y: HEIGHT + 40, size: lerp(1200, 620, nearness) };
    drawFrond(stage, frond, lean, random.float(0.05, 0.5));
  });
}

/** A long exposure of stars circling the pole, above a line of pines. */
export function drawStarTrails(stage: Stage): void {
  const { random } = stage;
  const palette = getNeonPalette(stage);
  const pole = { x: random.float(300, 600), y: random.float(1250, 1400) };
  fillBlack(stage);
  for (let index = 0; index < 300; index++) {
    const radius = 14 + random.next() ** 0.8 * 700;
    const start = random.float(0, FULL_TURN);
    const getPoint = (angle: number): string =>
      `${pole.x + Math.cos(angle) * radius} ${pole.y + Math.sin(angle) * radius}`;
    const paint = applyAlpha(
      sampleRamp(palette, 1 - radius / 640 + random.jitter(0.3)),
      1.6 - radius / 460,
    );
    strokePath(
      stage,
      paint,
      random.float(2, 5),
      `M${getPoint(start)}A${radius} ${radius} 0 0 1 ${getPoint(start + random.float(0.3, 0.9))}`,
    );
  }
  fillEllipse(stage, stage.light.glow, pole, 4);
  drawGlow(stage, sampleRamp(palette, 0.3), { x: 450, y: 1800 }, 760, 1);
  const ground = createProfile(stage, 1760, 1820, 60);
  const unlit = { ...stage.light, key: BLACK, ambient: BLACK, haze: [BLACK] };
  drawTreeLine({ ...stage, light: unlit, season: "winter" }, ground, { size: 300, depth: 0 });
  fillPath(stage, BLACK, getProfilePath(ground));
}

/** One large moon, or a column of its phases. */
export function drawMoonPhases(stage: Stage): void {
  const { random } = stage;
  const moon = {
    surface: "rocky",
    colors: ROCK_COLORS.map((color) => mixColors(color, sampleRamp(stage.light.sky, 0.6), 0.3)),
    atmosphere: sampleRamp(stage.light.sky, 0.6),
    tilt: 0,
  } as const;
  fillBlack(stage);
  if (random.chance(0.66)) {
    drawPlanet(stage, {
      ...moon,
      x: 450,
      y: 1250,
      radius: random.float(300, 390),
      phase: random.float(0.1, 0.6),
    });
    return;
  }
  linspace(-0.5, 0.98, 5).forEach((phase, index) => {
    drawPlanet(stage, {
      ...moon,
      x: 450,
      y: 740 + index * 170 + index ** 2 * 22,
      radius: 60 + index * 24,
      phase,
    });
  });
}
