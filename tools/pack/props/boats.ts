import { applyAlpha } from "../core/color";
import { linspace } from "../core/math";
import { drawAt, fillEllipse, fillPath, strokePath } from "../core/shapes";
import { getHazeColor, type Placement, shadeColor, type Stage } from "../core/stage";
import { drawLampGlow } from "./houses";

/** Draws broken horizontal strokes below the origin, as a rippled reflection. */
function drawRippledReflection(
  stage: Stage,
  color: string,
  halfWidth: number,
  length: number,
): void {
  for (const descent of linspace(0, 1, 9)) {
    const center = { x: Math.sin(descent * 23) * 6, y: 2 + descent * length };
    fillEllipse(
      stage,
      applyAlpha(color, 0.5 - descent * 0.4),
      center,
      halfWidth * (1 - descent * 0.7),
      length / 22,
    );
  }
}

export function drawSailboat(stage: Stage, boat: Placement): void {
  const { depth } = boat;
  const sail = shadeColor(stage, "#fff8ec", depth, 1);
  const hull = shadeColor(stage, "#8a3028", depth, 0.3);
  drawAt(stage, boat, () => {
    drawRippledReflection(stage, sail, 30, 60);
    drawRippledReflection(stage, getHazeColor(stage, 0), 36, 12);
    fillPath(stage, sail, "M0-98Q-24-62-36-15Q-16-19 0-15Z");
    fillPath(
      stage,
      shadeColor(stage, "#fff8ec", depth, 0.45),
      "M4-88Q30-52 37-14Q20-19 5-15Q12-50 4-88",
    );
    strokePath(stage, hull, 1.4, "M2-102V-8");
    fillPath(stage, hull, "M-38-10L42-12Q36-1 27 2H-30Q-36-2-38-10M2-102l12 3l-12 3Z");
    drawLampGlow(stage, { x: -26, y: -13 }, 20);
  });
}

export function drawCanoe(stage: Stage, boat: Placement): void {
  const { depth } = boat;
  const figure = shadeColor(stage, "#2c3448", depth, 0.2);
  drawAt(stage, boat, () => {
    drawRippledReflection(stage, getHazeColor(stage, 0), 105, 46);
    fillPath(stage, shadeColor(stage, "#f2b63c", depth, 0.7), "M-44-18Q-44-58-28-60Q-12-58-10-18Z");
    fillEllipse(stage, figure, { x: -27, y: -69 }, 9);
    fillPath(stage, figure, "M-44-72L-27-85L-10-72Z");
    strokePath(stage, figure, 3.5, "M0-58L-58 12");
    fillPath(
      stage,
      shadeColor(stage, "#d6452f", depth, 0.7),
      "M-122-36Q-70-18 0-20Q70-18 122-36Q116 2 80 3H-80Q-116 2-122-36",
    );
    drawLampGlow(stage, { x: 92, y: -38 }, 80);
  });
}
