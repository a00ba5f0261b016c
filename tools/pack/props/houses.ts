import { applyAlpha, type Color, mixColors } from "../core/color";
import { linspace, type Point, type Rect } from "../core/math";
import {
  drawAt,
  drawClipped,
  drawEmissive,
  drawGlow,
  fillPath,
  fillRect,
  strokePath,
} from "../core/shapes";
import { getHazeColor, type Placement, shadeColor, type Stage } from "../core/stage";
import { LAMP, SNOW } from "../land/materials";

export function areLampsLit(stage: Stage): boolean {
  return stage.light.source !== "high" && stage.weather !== "cloudy";
}

export function drawLampGlow(stage: Stage, center: Point, radius: number): void {
  if (areLampsLit(stage))
    drawEmissive(stage, () => drawGlow(stage, "#ff9a3c", center, radius, 0.6));
}

export function drawWindow(stage: Stage, pane: Rect, depth: number): void {
  const { x, y, width, height } = pane;
  fillRect(stage, areLampsLit(stage) ? LAMP : shadeColor(stage, "#33506e", depth, 0.3), pane);
  const bars = `M${x + width / 2} ${y}v${height}M${x} ${y + height / 2}h${width}`;
  strokePath(stage, shadeColor(stage, "#8a6a52", depth, 0.5), width * 0.09, bars);
  drawLampGlow(stage, { x: x + width / 2, y: y + height / 2 }, height * 2.4);
}

/** Returns the roof albedo: `tiles`, or snow in winter. */
export function getRoofColor(stage: Stage, tiles: Color): Color {
  return stage.season === "winter" ? SNOW : tiles;
}

/** Draws a plume that rises from `origin` and drifts by `drift` units along x. */
export function drawSmoke(stage: Stage, origin: Point, height: number, drift: number): void {
  const color = mixColors(getHazeColor(stage, 1), stage.light.key, 0.6);
  for (const rise of linspace(0, 1, 26)) {
    const x = origin.x + rise ** 1.6 * drift + Math.sin(rise * 9) * height * 0.05 * rise;
    drawGlow(
      stage,
      color,
      { x, y: origin.y - rise * height },
      height * (0.06 + rise * 0.2),
      0.5 * (1 - rise),
    );
  }
}

const GABLE_WALL = "M-62 0V-48L-27-90L8-48V2Z";
const SIDE_WALL = "M8 2V-48L78-46V-2Z";

export function drawHouse(stage: Stage, house: Placement, walls: Color, tiles: Color): void {
  const { depth } = house;
  const roof = getRoofColor(stage, tiles);
  const shade = (albedo: Color, exposure: number): Color =>
    shadeColor(stage, albedo, depth, exposure);
  drawAt(stage, house, () => {
    fillPath(stage, applyAlpha(getHazeColor(stage, 0.1), 0.25), "M-62 0L8 7L122 5L78-6Z");
    fillPath(stage, shade(walls, 0.9), GABLE_WALL);
    fillPath(stage, shade(walls, 0.1), SIDE_WALL);
    drawClipped(stage, GABLE_WALL + SIDE_WALL, () => {
      const boards = linspace(-84, -6, 13).map((y) => `M-62 ${y}H78`);
      strokePath(stage, applyAlpha(shade(tiles, 0), 0.2), 0.8, boards.join(""));
      strokePath(stage, applyAlpha(shade(tiles, 0), 0.4), 12, "M-66-43L-27-89L10-46H80");
    });
    fillPath(stage, shade(roof, 0.45), "M-27-95L50-90L88-43L14-43Z");
    const courses = linspace(0.2, 0.8, 4).map(
      (step) => `M${-27 + step * 41} ${-95 + step * 52}l75 ${5 - step * 5}`,
    );
    strokePath(stage, applyAlpha(shade(roof, 0), 0.35), 0.9, courses.join(""));
    strokePath(stage, shade(mixColors(roof, SNOW, 0.35), 1), 4.5, "M-69-43L-27-93L14-44");
    fillPath(stage, shade("#8a7670", 0.2), "M24-80V-106H37V-74Z");
    fillPath(stage, shade(roof, 0.8), "M22-105V-110H39V-105Z");
    fillPath(stage, shade("#4a2c24", 0.4), "M-20 1V-32H-4V1.5Z");
    drawWindow(stage, { x: -51, y: -34, width: 19, height: 18 }, depth);
    drawWindow(stage, { x: -33, y: -66, width: 12, height: 13 }, depth);
    for (const x of [21, 51]) drawWindow(stage, { x, y: -33, width: 16, height: 17 }, depth);
    if (areLampsLit(stage) || stage.season === "winter")
      drawSmoke(stage, { x: 31, y: -112 }, 110, 46);
  });
}
