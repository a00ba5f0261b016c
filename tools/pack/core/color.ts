import { clamp, getCyclic, lerp } from "./math";

/** A color as `#rrggbb`. */
export type Color = string;

/** Channels from 0 to 255. */
export interface Rgb {
  red: number;
  green: number;
  blue: number;
}

export const WHITE = "#ffffff";
export const BLACK = "#000000";

export function parseColor(color: Color): Rgb {
  const bits = Number.parseInt(color.slice(1), 16);
  return { red: bits >> 16, green: (bits >> 8) & 255, blue: bits & 255 };
}

function combineColors(a: Color, b: Color, combine: (a: number, b: number) => number): Color {
  const first = parseColor(a);
  const second = parseColor(b);
  const bits =
    (Math.round(combine(first.red, second.red)) << 16) |
    (Math.round(combine(first.green, second.green)) << 8) |
    Math.round(combine(first.blue, second.blue));
  return `#${bits.toString(16).padStart(6, "0")}`;
}

export function mixColors(from: Color, to: Color, fraction: number): Color {
  return combineColors(from, to, (a, b) => lerp(a, b, clamp(fraction)));
}

/** Returns the approximate luminance, from 0 to 1. */
export function getLuminance(color: Color): number {
  const { red, green, blue } = parseColor(color);
  return (red * 0.3 + green * 0.55 + blue * 0.15) / 255;
}

export function multiplyColors(first: Color, second: Color): Color {
  return combineColors(first, second, (a, b) => (a * b) / 255);
}

/** Returns the color at `fraction` (0 to 1) of evenly spaced `stops`. */
export function sampleRamp(stops: readonly Color[], fraction: number): Color {
  const position = clamp(fraction) * (stops.length - 1);
  const index = Math.floor(position);
  return mixColors(getCyclic(stops, index), getCyclic(stops, index + 1), position - index);
}

/** Returns `sampleRamp` as a lookup table, for per-pixel loops. */
export function createRampLookup(stops: readonly Color[]): (fraction: number) => Rgb {
  const table = Array.from({ length: 512 }, (_, index) =>
    parseColor(sampleRamp(stops, index / 511)),
  );
  return (fraction) => getCyclic(table, (clamp(fraction) * 511) | 0);
}

/** Returns a CSS color, which the other functions of this module do not accept. */
export function applyAlpha(color: Color, alpha: number): string {
  const { red, green, blue } = parseColor(color);
  return `rgba(${red},${green},${blue},${clamp(alpha).toFixed(3)})`;
}
