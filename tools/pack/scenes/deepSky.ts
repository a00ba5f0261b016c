import { applyAlpha, BLACK, createRampLookup, parseColor, sampleRamp, WHITE } from "../core/color";
import { getCyclic, getLength, lerp, linspace, smoothstep } from "../core/math";
import { Noise } from "../core/noise";
import { drawShader } from "../core/raster";
import { drawEmissive, drawGlow, fillEllipse, strokePath } from "../core/shapes";
import { getBand, type Stage } from "../core/stage";
import { drawPlanet, OCEAN_COLORS, ROCK_COLORS } from "../props/planets";
import { drawSparkle } from "../sky/celestial";
import { drawDeepSpace, drawGasGiant, drawSmallMoon, getSpectrum } from "./space";

/** A black hole whose gravity bends the far side of its disk into a halo. */
export function drawBlackHole(stage: Stage): void {
  const { random } = stage;
  const noise = new Noise(random);
  const center = { x: random.float(420, 520), y: random.float(1180, 1300) };
  const radius = random.float(150, 210);
  const tilt = random.float(-0.6, -0.2);
  const [cosine, sine] = [Math.cos(tilt), Math.sin(tilt)];
  const getColor = createRampLookup([...getSpectrum(stage), WHITE]);
  const horizon = parseColor(BLACK);
  drawDeepSpace(stage, 0.3);
  drawShader(stage, getBand(center.y - 560, center.y + 560), 1.2, (x, y, pixel) => {
    const u = ((x - center.x) * cosine + (y - center.y) * sine) / radius;
    const v = ((y - center.y) * cosine - (x - center.x) * sine) / radius;
    const distance = getLength(u, v);
    const diskDistance = getLength(u, v / 0.17);
    const getStreaks = (orbit: number): number =>
      1 + noise.sampleFractal(orbit * 7, u * 0.5 + 9, 2) * 0.3;
    const outside = smoothstep(0.99, 1.01, distance);
    const halo =
      Math.exp((1 - distance) * (v < 0 ? 1.9 : 1.9 + v * 2)) * getStreaks(distance) * outside;
    const disk =
      smoothstep(1.1, 1.3, diskDistance) *
      smoothstep(4.4, 0.8, diskDistance) *
      getStreaks(diskDistance);
    const heat = Math.max(halo * smoothstep(2.6, 1.6, distance), disk * (v > 0 ? 1 : outside));
    const glow = smoothstep(0, 0.3, heat);
    pixel.set(getColor(heat), Math.max(glow, 1 - outside));
    pixel.mix(horizon, (1 - outside) * (1 - glow));
  });
}

/** Planets on their orbits around a sun at the bottom edge. */
export function drawPlanetarySystem(stage: Stage): void {
  const { random } = stage;
  const sun = { x: random.float(60, 260), y: 2120 };
  const giantIndex = random.integer(2, 3);
  const surfaces = [
    ROCK_COLORS,
    OCEAN_COLORS,
    ["#7a2c20", "#c8603a", "#f0a870"],
    getSpectrum(stage).slice(1),
  ];
  drawDeepSpace(stage, 0.4);
  drawEmissive(stage, () => drawGlow(stage, sampleRamp(stage.light.sky, 0.9), sun, 900, 1));
  fillEllipse(stage, stage.light.glow, sun, 330);
  drawEmissive(stage, () => drawGlow(stage, stage.light.glow, sun, 760, 1));
  linspace(480, 1420, 5).forEach((orbit, index) => {
    const angle = lerp(0.12, 0.42, index % 2) + random.jitter(0.12) + (index === 0 ? 0.5 : 0);
    const center = { x: sun.x + Math.sin(angle) * orbit, y: sun.y - Math.cos(angle) * orbit };
    strokePath(
      stage,
      applyAlpha(WHITE, 0.22),
      1.5,
      `M${sun.x - orbit} ${sun.y}a${orbit} ${orbit} 0 0 1 ${orbit * 2} 0`,
    );
    if (index === giantIndex) return drawGasGiant(stage, center, 115);
    const surface = index === 1 ? "ocean" : index > 2 ? "banded" : "rocky";
    const colors = getCyclic(surfaces, Math.min(index, 3));
    drawPlanet(stage, {
      ...center,
      radius: random.float(44, 76),
      surface,
      colors,
      atmosphere: stage.light.glow,
      tilt: 0.3,
      phase: 0.85,
    });
  });
}

/** A comet with a curved tail. */
export function drawComet(stage: Stage): void {
  const { random } = stage;
  const noise = new Noise(random);
  const head = { x: random.float(220, 320), y: random.float(1420, 1560) };
  const angle = random.float(-1.15, -0.85);
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  const getColor = createRampLookup([...getSpectrum(stage), WHITE]);
  drawDeepSpace(stage, 0.3);
  drawSmallMoon(
    stage,
    { x: random.float(640, 780), y: random.float(1700, 1800) },
    random.float(80, 150),
  );
  drawEmissive(stage, () =>
    drawShader(stage, getBand(200, head.y + 100), 0.8, (x, y, pixel) => {
      const along = (x - head.x) * cosine + (y - head.y) * sine + 44;
      if (along <= 0) return;
      const across =
        ((y - head.y) * cosine - (x - head.x) * sine - along ** 2 * 0.0001) /
        (Math.sqrt(along) * 5 + along * 0.06);
      const streaks =
        1 + noise.sampleFractal(across * 4 + 9, along / 700, 3) * 0.5 * smoothstep(0, 300, along);
      const density =
        Math.exp(-across * across * 1.6) *
        smoothstep(1500, -100, along) *
        streaks *
        smoothstep(0, 50, along);
      pixel.set(getColor(density), smoothstep(0, 0.4, density));
    }),
  );
  drawSparkle(stage, WHITE, head, 90);
}
