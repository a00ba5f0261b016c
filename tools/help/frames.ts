import { VIDEO_SIZE } from "../../src/features/help/media";
import { PHONE_VIEWPORT } from "../driver/harness";
import type { Keyframe, Marker } from "./types";

export const FRAMES_PER_SECOND = 30;

const CHANNEL_COUNT = 3;
const PIXELS_PER_CSS_PIXEL = VIDEO_SIZE.width / PHONE_VIEWPORT.width;
const MARKER_RADIUS = { hovering: 30, touching: 22 };
const MARKER_FILL_OPACITY = { hovering: 0.35, touching: 0.8 };
const MARKER_RIM_WIDTH = 3;
const MARKER_SHADOW_WIDTH = 8;

function interpolate(from: number, to: number, progress: number): number {
  return from + (to - from) * progress;
}

function clampToUnit(value: number): number {
  return Math.min(1, Math.max(0, value));
}

function easeInOut(progress: number): number {
  return progress * progress * (3 - 2 * progress);
}

function blendPixels(from: Buffer, to: Buffer, progress: number): Buffer {
  const pixels = Buffer.from(from);
  if (from === to) return pixels;
  for (let index = 0; index < pixels.length; index += 1) {
    pixels[index] = interpolate(from[index] ?? 0, to[index] ?? 0, progress);
  }
  return pixels;
}

function blendMarkers(from: Marker, to: Marker, progress: number): Marker {
  const blend = (key: keyof Marker): number => interpolate(from[key], to[key], progress);
  return { x: blend("x"), y: blend("y"), opacity: blend("opacity"), pressure: blend("pressure") };
}

/** Draws a white disc with a rim. Its shadow keeps it visible on a white control. */
function drawMarker(pixels: Buffer, marker: Marker): void {
  const centerX = marker.x * PIXELS_PER_CSS_PIXEL;
  const centerY = marker.y * PIXELS_PER_CSS_PIXEL;
  const radius = interpolate(MARKER_RADIUS.hovering, MARKER_RADIUS.touching, marker.pressure);
  const { hovering, touching } = MARKER_FILL_OPACITY;
  const fillOpacity = interpolate(hovering, touching, marker.pressure);
  const extent = radius + MARKER_SHADOW_WIDTH;
  const bottom = Math.min(VIDEO_SIZE.height, centerY + extent);
  const right = Math.min(VIDEO_SIZE.width, centerX + extent);

  for (let y = Math.max(0, Math.floor(centerY - extent)); y < bottom; y += 1) {
    for (let x = Math.max(0, Math.floor(centerX - extent)); x < right; x += 1) {
      const edgeDistance = Math.hypot(x - centerX, y - centerY) - radius;
      const coverage = clampToUnit(-edgeDistance);
      const white = coverage * Math.max(fillOpacity, clampToUnit(edgeDistance + MARKER_RIM_WIDTH));
      const black = (1 - coverage) * 0.45 * clampToUnit(1 - edgeDistance / MARKER_SHADOW_WIDTH);
      const offset = (y * VIDEO_SIZE.width + x) * CHANNEL_COUNT;
      for (let index = offset; index < offset + CHANNEL_COUNT; index += 1) {
        const shaded = interpolate(pixels[index] ?? 0, 0, black * marker.opacity);
        pixels[index] = interpolate(shaded, 255, white * marker.opacity);
      }
    }
  }
}

export function getDurationMs(keyframes: readonly Keyframe[]): number {
  return keyframes.reduce((totalMs, { durationMs }) => totalMs + durationMs, 0);
}

/** Yields RGB frames of VIDEO_SIZE, which cross-fade and move the marker between keyframes. */
export function* generateFrames(keyframes: readonly Keyframe[]): Generator<Buffer> {
  let frameIndex = 0;
  let startMs = 0;
  for (const [index, to] of keyframes.entries()) {
    const from = keyframes[index - 1] ?? to;
    const getProgress = (): number =>
      ((frameIndex * 1000) / FRAMES_PER_SECOND - startMs) / to.durationMs;
    for (; getProgress() < 1; frameIndex += 1) {
      const progress = to.isLinear ? getProgress() : easeInOut(getProgress());
      const pixels = blendPixels(from.pixels, to.pixels, progress);
      drawMarker(pixels, blendMarkers(from.marker, to.marker, progress));
      yield pixels;
    }
    startMs += to.durationMs;
  }
}
