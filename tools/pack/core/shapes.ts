import { type CanvasGradient, Path2D } from "@napi-rs/canvas";
import { applyAlpha, type Color } from "./color";
import { FULL_TURN, linspace, type Point, type Rect } from "./math";
import type { Position, Stage } from "./stage";

export type Paint = string | CanvasGradient;
export type Vertex = readonly [x: number, y: number];

function tracePolyline({ context }: Stage, vertices: readonly Vertex[]): void {
  context.beginPath();
  for (const [x, y] of vertices) context.lineTo(x, y);
}

export function fillPolygon(stage: Stage, paint: Paint, vertices: readonly Vertex[]): void {
  tracePolyline(stage, vertices);
  stage.context.fillStyle = paint;
  stage.context.fill();
}

export function strokePolyline(
  stage: Stage,
  paint: Paint,
  lineWidth: number,
  vertices: readonly Vertex[],
): void {
  tracePolyline(stage, vertices);
  stage.context.strokeStyle = paint;
  stage.context.lineWidth = lineWidth;
  stage.context.stroke();
}

/** `pathData` is SVG path data. */
export function fillPath({ context }: Stage, paint: Paint, pathData: string): void {
  context.fillStyle = paint;
  context.fill(new Path2D(pathData));
}

export function strokePath(stage: Stage, paint: Paint, lineWidth: number, pathData: string): void {
  stage.context.strokeStyle = paint;
  stage.context.lineWidth = lineWidth;
  stage.context.stroke(new Path2D(pathData));
}

export function fillRect({ context }: Stage, paint: Paint, rect: Rect): void {
  context.fillStyle = paint;
  context.fillRect(rect.x, rect.y, rect.width, rect.height);
}

export function fillEllipse(
  { context }: Stage,
  paint: Paint,
  center: Point,
  radiusX: number,
  radiusY = radiusX,
  rotation = 0,
): void {
  context.beginPath();
  context.ellipse(center.x, center.y, radiusX, radiusY, rotation, 0, FULL_TURN);
  context.fillStyle = paint;
  context.fill();
}

function addStops(gradient: CanvasGradient, stops: readonly string[]): CanvasGradient {
  stops.forEach((stop, index) => gradient.addColorStop(index / (stops.length - 1), stop));
  return gradient;
}

export function createVerticalGradient(
  stage: Stage,
  top: number,
  bottom: number,
  stops: readonly string[],
): CanvasGradient {
  return addStops(stage.context.createLinearGradient(0, top, 0, bottom), stops);
}

export function createHorizontalGradient(
  stage: Stage,
  left: number,
  right: number,
  stops: readonly string[],
): CanvasGradient {
  return addStops(stage.context.createLinearGradient(left, 0, right, 0), stops);
}

export function createRadialGradient(
  stage: Stage,
  { x, y }: Point,
  radius: number,
  stops: readonly string[],
): CanvasGradient {
  return addStops(stage.context.createRadialGradient(x, y, 0, x, y, radius), stops);
}

/** Draws a halo that falls off smoothly to transparent at `radius`. */
export function drawGlow(
  stage: Stage,
  color: Color,
  center: Point,
  radius: number,
  alpha: number,
): void {
  const stops = linspace(1, 0, 10).map((fraction) => applyAlpha(color, alpha * fraction ** 2.4));
  fillEllipse(stage, createRadialGradient(stage, center, radius, stops), center, radius);
}

/** Runs `draw`, then restores the transform, clip and compositing state. */
export function runIsolated({ context }: Stage, draw: () => void): void {
  context.save();
  draw();
  context.restore();
}

/** Runs `draw` with the origin at `position`, and 100 units equal to its size. */
export function drawAt(stage: Stage, position: Position, draw: () => void): void {
  runIsolated(stage, () => {
    stage.context.translate(position.x, position.y);
    stage.context.scale(position.size / 100, position.size / 100);
    draw();
  });
}

export function drawClipped(stage: Stage, pathData: string, draw: () => void): void {
  runIsolated(stage, () => {
    stage.context.clip(new Path2D(pathData));
    draw();
  });
}

/** Runs `draw` in screen blend mode, for things that emit light. */
export function drawEmissive(stage: Stage, draw: () => void): void {
  runIsolated(stage, () => {
    stage.context.globalCompositeOperation = "screen";
    draw();
  });
}
