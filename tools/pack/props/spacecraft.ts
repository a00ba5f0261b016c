import { applyAlpha, WHITE } from "../core/color";
import {
  createHorizontalGradient,
  createVerticalGradient,
  drawAt,
  drawGlow,
  fillEllipse,
  fillPath,
  strokePath,
} from "../core/shapes";
import type { Position, Stage } from "../core/stage";

export function drawRocket(stage: Stage, rocket: Position, rotation: number): void {
  drawAt(stage, rocket, () => {
    stage.context.rotate(rotation);
    const exhaust = [
      "#fff4c8",
      applyAlpha("#ff9a4a", 0.6),
      applyAlpha(WHITE, 0.2),
      applyAlpha(WHITE, 0),
    ];
    fillPath(
      stage,
      createVerticalGradient(stage, 0, 300, exhaust),
      "M-6-4Q-12 60-22 300H22Q12 60 6-4Z",
    );
    drawGlow(stage, "#ffb45c", { x: 0, y: 10 }, 60, 0.9);
    fillPath(stage, "#d8383c", "M-12-38Q-30-22-26 4L-9-10H9L26 4Q30-22 12-38Z");
    const hull = createHorizontalGradient(stage, -16, 16, [WHITE, "#e8ecf8", "#7a84b0"]);
    fillPath(stage, hull, "M0-100Q26-62 10-6H-10Q-26-62 0-100");
    fillPath(stage, "#e8484a", "M0-100Q8-89 11.5-77Q0-74-11.5-77Q-8-89 0-100");
    fillEllipse(stage, "#8a94b8", { x: 0, y: -56 }, 8);
    fillEllipse(stage, "#1c3a78", { x: 0, y: -56 }, 5.6);
    strokePath(stage, "#d8383c", 3, "M0-30V0");
  });
}

export function drawAstronaut(stage: Stage, astronaut: Position): void {
  const suit = createHorizontalGradient(stage, -22, 22, [WHITE, "#dce2f4", "#7a84b0"]);
  drawAt(stage, astronaut, () => {
    fillPath(stage, applyAlpha("#05030f", 0.45), "M-16 2H16L120 20L80 26Z");
    strokePath(stage, "#8a94b8", 16, "M13-70V-48");
    strokePath(stage, suit, 13, "M-7-38L-9-6M7-38L10-6");
    strokePath(stage, suit, 27, "M0-62V-46");
    strokePath(stage, suit, 9.5, "M-12-66L-24-56L-33-64M13-66L21-52L20-42");
    fillPath(stage, "#5a648c", "M-20 1Q-20-6-15-6H-3V1ZM3 1V-6H15Q20-6 20 1ZM-8-62H5V-52H-8Z");
    fillEllipse(stage, suit, { x: 0, y: -85 }, 15);
    fillEllipse(
      stage,
      createVerticalGradient(stage, -94, -76, ["#1c1c48", "#e8963c"]),
      { x: -3.5, y: -85 },
      10,
      8.5,
    );
    fillEllipse(stage, applyAlpha(WHITE, 0.7), { x: -7, y: -89 }, 3, 1.4, -0.5);
  });
}
