import { BLACK, type Color, createRampLookup, parseColor } from "../core/color";
import { getLength, type Point, smoothstep } from "../core/math";
import { Noise } from "../core/noise";
import { drawShader } from "../core/raster";
import { drawGlow } from "../core/shapes";
import { HEIGHT, type Stage, WIDTH } from "../core/stage";

export interface Planet extends Point {
  radius: number;
  surface: "banded" | "ocean" | "rocky";
  /** From dark to light. */
  colors: readonly Color[];
  atmosphere: Color;
  /** Rotation of the axis, in radians. */
  tilt: number;
  /** 1 lights the whole disc, 0 half of it and -0.7 a thin crescent. */
  phase: number;
}

export const OCEAN_COLORS = [
  "#0c3a8a",
  "#1458b0",
  "#1c78c8",
  "#3cb4d8",
  "#7ab85c",
  "#4a9450",
  "#d8c088",
];
export const ROCK_COLORS = ["#5a5c70", "#9a9aa8", "#d8d6dc", "#f6f2ec"];

interface Crater extends Point {
  radius: number;
}

/** Returns how much the craters brighten or darken the point (`u`, `v`) of the unit disc. */
function getCraterShading(craters: readonly Crater[], u: number, v: number): number {
  let shading = 0;
  for (const { x, y, radius } of craters) {
    if (Math.abs(u - x) > radius * 1.3 || Math.abs(v - y) > radius * 1.3) continue;
    const distance = getLength(u - x, v - y) / radius;
    const slope =
      distance * (smoothstep(1, 0.85, distance) * 1.5 - smoothstep(1.3, 1, distance) * 0.5);
    shading += ((u - x + v - y) / radius) * slope * 0.2;
  }
  return shading;
}

export function drawPlanet(stage: Stage, planet: Planet): void {
  const random = stage.random.fork();
  const noise = new Noise(random);
  const craters = Array.from({ length: planet.surface === "rocky" ? 60 : 0 }, () => ({
    x: random.float(-1.3, 1.3),
    y: random.float(-1.3, 1.3),
    radius: 0.02 + random.next() ** 3 * 0.13,
  }));
  const { radius, surface, tilt, phase } = planet;
  const getColor = createRampLookup(planet.colors);
  const atmosphere = parseColor(planet.atmosphere);
  const night = parseColor(BLACK);
  const cloud = parseColor("#f6faff");
  const sideLight = Math.sqrt(1 - phase * phase);
  const [cosine, sine] = [Math.cos(tilt), Math.sin(tilt)];
  const detail = 1.6 + radius / 380;
  const left = Math.max(0, planet.x - radius - 2);
  const top = planet.y - radius - 2;
  const width = Math.min(WIDTH, planet.x + radius + 2) - left;
  const bounds = { x: left, y: top, width, height: Math.min(HEIGHT - top, radius * 2 + 4) };

  drawShader(stage, bounds, 1.6, (x, y, pixel) => {
    const u = (x - planet.x) / radius;
    const v = (y - planet.y) / radius;
    const distance = getLength(u, v);
    const alpha = smoothstep(radius + 0.7, radius - 0.7, distance * radius);
    if (alpha === 0) return;
    const z = Math.sqrt(Math.max(0, 1 - distance * distance));
    const longitude = ((u * cosine + v * sine) / (0.6 + z)) * detail + 9;
    const latitude = ((v * cosine - u * sine) / (0.6 + z)) * detail + 9;
    const relief = noise.sampleFractal(longitude, latitude, 5);
    const craterShading = getCraterShading(craters, u / (0.6 + z * 0.4), v / (0.6 + z * 0.4));
    if (surface === "banded") {
      const band = (v * cosine - u * sine - z * 0.25) * 4.5 + relief * 0.2;
      pixel.set(getColor(0.55 + noise.sampleFractal(0.5, band + 20, 3) * 0.8), alpha);
    } else pixel.set(getColor(0.5 + relief * 0.85 + craterShading), alpha);
    if (surface === "ocean") {
      const cover = noise.sampleFractal(longitude * 1.2 + relief + 20, latitude * 2.4 + relief, 5);
      pixel.mix(cloud, smoothstep(0.02, 0.4, cover) * 0.92);
    }
    const incidence = (-u * 0.75 - v * 0.66) * sideLight + z * phase + craterShading * 0.6;
    pixel.mix(atmosphere, (1 - z) ** 2.5 * 0.9);
    pixel.mix(night, smoothstep(0.6, -0.2, incidence) * 0.96);
  });
}

/** Draws a planet inside the glow of its atmosphere. */
export function drawPlanetWithHalo(stage: Stage, planet: Planet): void {
  const { x, y, radius } = planet;
  const center = { x: x - radius * 0.1, y: y - radius * 0.1 };
  drawGlow(stage, planet.atmosphere, center, radius * 1.7, 1);
  drawPlanet(stage, planet);
}

/** Draws the half of a ring system that lies behind or in front of `planet`. */
export function drawRings(stage: Stage, planet: Planet, noise: Noise, half: "far" | "near"): void {
  const { radius, tilt } = planet;
  const getColor = createRampLookup(planet.colors);
  const shadow = parseColor(BLACK);
  const [cosine, sine] = [Math.cos(tilt), Math.sin(tilt)];
  const bounds = { x: 0, y: planet.y - radius * 1.6, width: WIDTH, height: radius * 3.2 };
  drawShader(stage, bounds, 1.6, (x, y, pixel) => {
    const u = ((x - planet.x) * cosine + (y - planet.y) * sine) / radius;
    const v = ((y - planet.y) * cosine - (x - planet.x) * sine) / radius / 0.26;
    const distance = getLength(u, v);
    if (distance < 1.28 || distance > 2.14 || (half === "near" && v < 0)) return;
    const density = noise.sampleFractal(distance * 7, 0.5, 3);
    const edges = smoothstep(1.28, 1.4, distance) * smoothstep(2.14, 2.11, distance);
    const gap = smoothstep(0.015, 0.035, Math.abs(distance - 1.82));
    pixel.set(getColor(0.8 + density * 0.6), edges * gap * (0.78 + density * 0.5));
    if (v < 0 && u > 0)
      pixel.mix(shadow, smoothstep(1.05, 0.9, Math.abs(u * 0.8 + v * 0.45)) * 0.8);
  });
}
