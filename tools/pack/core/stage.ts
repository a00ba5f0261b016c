import type { SKRSContext2D } from "@napi-rs/canvas";
import type { Light } from "../lights/light";
import { type Color, getLuminance, mixColors, multiplyColors, sampleRamp } from "./color";
import { lerp, type Rect } from "./math";
import type { Random } from "./random";

/** Size of the drawing in stage units, whatever the output resolution. */
export const WIDTH = 900;
export const HEIGHT = 2000;

export type Weather = "clear" | "fair" | "cloudy" | "rain" | "storm" | "snow" | "fog" | "aurora";
export type Season = "spring" | "summer" | "autumn" | "winter";
export type Occasion = "christmas" | "birthday" | "new-year" | "halloween";

/** The state that every drawing function receives. */
export interface Stage {
  context: SKRSContext2D;
  /** Output pixels per stage unit. */
  scale: number;
  /** Layout generator. It depends on the seed only. */
  random: Random;
  light: Light;
  weather: Weather;
  season: Season;
  occasion?: Occasion;
}

/** Where an object stands. Its light source is on the left; mirroring the stage varies that. */
export interface Placement {
  x: number;
  /** The ground line under the object. */
  y: number;
  /** Approximate height in stage units. */
  size: number;
  /** 0 at the viewer, 1 at the horizon. */
  depth: number;
}

/** A placement for an object that the haze does not affect. */
export type Position = Omit<Placement, "depth">;

/** Returns the full-width rectangle from `top` to `bottom`. */
export function getBand(top: number, bottom: number): Rect {
  return { x: 0, y: top, width: WIDTH, height: bottom - top };
}

export function getHazeColor(stage: Stage, depth: number): Color {
  return sampleRamp(stage.light.haze, depth);
}

/** Returns how `albedo` appears at `depth`, from shadow (`exposure` 0) to direct light (1). */
export function shadeColor(stage: Stage, albedo: Color, depth: number, exposure: number): Color {
  const { ambient, key, tint } = stage.light;
  const surface = multiplyColors(albedo, mixColors(ambient, key, exposure));
  // Dark surfaces take the color of the haze, and only bright ones that of the key light:
  // multiplying green by a red light alone would give brown.
  const brightness = getLuminance(albedo) * exposure;
  const haze = getHazeColor(stage, depth + brightness * tint * 1.1);
  const hazeAtViewer = tint * (1 + tint * 0.9);
  const hazeFraction = lerp(hazeAtViewer, 1, depth ** (stage.weather === "fog" ? 0.7 : 1.3));
  const hazeReduction = (0.12 * exposure + 0.55 * brightness ** 3) * (1 - depth ** 4);
  return mixColors(surface, haze, hazeFraction * (1 - hazeReduction));
}
