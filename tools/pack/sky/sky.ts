import { sampleRamp } from "../core/color";
import { linspace, type Point } from "../core/math";
import { createVerticalGradient, drawGlow, fillRect } from "../core/shapes";
import { getBand, HEIGHT, type Stage, type Weather } from "../core/stage";
import { drawSkyDecorations } from "../events/occasions";
import { drawBirds } from "../props/animals";
import {
  drawAurora,
  drawCrescent,
  drawFullMoon,
  drawMeteor,
  drawMilkyWay,
  drawStars,
  drawSun,
} from "./celestial";
import { drawCloudSheet, drawCumulus } from "./clouds";
import { drawLightning } from "./weather";

const CLOUD_SHEETS: Record<Weather, { top: number; coverage: number; brightness: number }> = {
  clear: { top: 520, coverage: 0.1, brightness: 0.8 },
  fair: { top: 330, coverage: 0.26, brightness: 0.62 },
  cloudy: { top: -300, coverage: 0.62, brightness: 0.5 },
  rain: { top: -500, coverage: 0.95, brightness: 0.48 },
  storm: { top: -500, coverage: 1, brightness: 0.42 },
  snow: { top: 200, coverage: 0.4, brightness: 0.45 },
  fog: { top: 500, coverage: 0.15, brightness: 0.6 },
  aurora: { top: 900, coverage: 0, brightness: 0.4 },
};

/** Blends neighboring samples of the sky ramp, since a corner in a gradient shows as a line. */
function drawSkyGradient(stage: Stage, bottom: number): void {
  const stops = linspace(0, 1, 32).map((position) => {
    const neighbors = [-0.09, 0.09].map((offset) =>
      sampleRamp(stage.light.sky, position ** 1.25 + offset),
    );
    return sampleRamp(neighbors, 0.5);
  });
  fillRect(stage, createVerticalGradient(stage, 0, bottom, stops), getBand(0, HEIGHT));
}

function drawNightSky(stage: Stage, skylineY: number, moon: Point): void {
  const { random, weather, occasion } = stage;

  if (weather === "aurora") drawAurora(stage, skylineY - 60);
  else if (occasion === "halloween") {
    drawFullMoon(stage, { x: random.float(330, 560), y: skylineY - 210 }, random.float(190, 260));
  } else if (occasion === "new-year") return;
  else if (weather === "clear" && !occasion) {
    drawMilkyWay(stage, skylineY + 120);
    drawMeteor(stage, { x: random.float(120, 400), y: random.float(560, 720) });
  } else if (random.chance(0.6)) drawFullMoon(stage, moon, random.float(62, 110));
  else drawCrescent(stage, moon, random.float(50, 72));
}

function drawLightSource(stage: Stage, skylineY: number): void {
  const { random, light } = stage;
  const x = random.float(170, 340);
  const high = { x, y: Math.min(skylineY - 260, random.float(640, 780)) };
  if (light.source === "moon") drawNightSky(stage, skylineY, high);
  if (light.source === "high") drawSun(stage, high, random.float(44, 62));
  if (light.source === "low") {
    drawSun(stage, { x, y: skylineY - random.float(60, 150) }, random.float(62, 115));
  }
  if (light.source === "diffuse") drawGlow(stage, light.glow, { x, y: skylineY - 150 }, 700, 0.4);
}

function drawCumulusField(stage: Stage, skylineY: number): void {
  const { random, weather, light } = stage;
  const isTowering = weather === "cloudy" || weather === "storm";
  if (!isTowering && (weather !== "fair" || stage.occasion === "halloween")) return;
  if (!isTowering && random.chance(0.3)) return;
  const height = isTowering ? random.float(520, 720) : random.float(320, 600);
  drawCumulus(stage, { x: random.float(640, 900), baseY: skylineY + 110, width: 820, height });
  const isSunCovered = light.source !== "low";
  drawCumulus(stage, {
    x: random.float(0, 140),
    baseY: skylineY + 130,
    width: 640,
    height: height * (isSunCovered ? 0.68 : 0.4),
  });
}

/** Fills the stage with the sky. `skylineY` is about where the land will start to cover it. */
export function drawSky(parentStage: Stage, skylineY: number): void {
  const stage = { ...parentStage, random: parentStage.random.fork() };
  const { random, weather, light, occasion } = stage;
  drawSkyGradient(stage, skylineY + 60);
  if (light.source === "moon") drawStars(stage, skylineY + 100, 520);
  // Clouds cross a low sun, but would only smudge the smaller high sun and moon.
  if (light.source === "low") drawLightSource(stage, skylineY);
  if (light.source !== "moon" || weather !== "clear") {
    drawCloudSheet(stage, { ...CLOUD_SHEETS[weather], horizonY: skylineY + 140 });
  }
  if (light.source !== "low") drawLightSource(stage, skylineY);
  drawCumulusField(stage, skylineY);
  if (weather === "storm") drawLightning(stage, skylineY + 240);
  const isFlyingWeather = ["clear", "fair", "cloudy", "fog"].includes(weather);
  if (isFlyingWeather && light.source !== "moon" && !occasion && random.chance(0.6)) {
    drawBirds(stage, { x: random.float(330, 620), y: skylineY - random.float(300, 420) });
  }
  drawSkyDecorations(stage, skylineY);
}
