import { drawAt, drawEmissive, drawGlow, fillPath, strokePath } from "../core/shapes";
import { type Placement, shadeColor, type Stage } from "../core/stage";
import { BARK } from "../land/materials";
import { areLampsLit, drawLampGlow, drawSmoke } from "./houses";

/** Draws a tent, and a campfire beside it when it is dark and dry. */
export function drawCamp(stage: Stage, camp: Placement): void {
  const { depth } = camp;
  const canvas = stage.random.pick(["#f58a2c", "#e8503c", "#f5c23c"]);
  const isLit = areLampsLit(stage);
  drawAt(stage, camp, () => {
    fillPath(
      stage,
      isLit ? "#c8582c" : shadeColor(stage, canvas, depth, 0.35),
      "M-20-100L72-88Q92-40 132-8L48 4Z",
    );
    fillPath(
      stage,
      isLit ? "#f59a3c" : shadeColor(stage, canvas, depth, 1),
      "M-88 0Q-44-44-20-100Q4-44 48 4Z",
    );
    fillPath(
      stage,
      isLit ? "#ffeaa8" : shadeColor(stage, BARK, depth, 0),
      "M-50 1Q-28-30-20-78Q-12-30 10 3Z",
    );
    strokePath(stage, shadeColor(stage, BARK, depth, 0.2), 1.6, "M-20-108V-98L-120 6M72-88L156-2");
    drawLampGlow(stage, { x: -20, y: -24 }, 190);
    if (!isLit || stage.weather === "rain" || stage.weather === "storm") return;
    drawSmoke(stage, { x: -170, y: -20 }, 190, 40);
    drawEmissive(stage, () => drawGlow(stage, "#ff8a2c", { x: -170, y: 4 }, 150, 0.8));
    strokePath(stage, "#3a1e18", 7, "M-192 26L-150 16M-190 16L-148 26");
    fillPath(
      stage,
      "#ff7a24",
      "M-184 16Q-194 0-181-14L-178-5Q-178-24-166-36Q-167-20-159-10L-155-17Q-146 4-156 16Z",
    );
    fillPath(stage, "#ffe08a", "M-177 16Q-181 2-169-12Q-157 4-163 16Z");
  });
}

export function drawHiker(stage: Stage, hiker: Placement): void {
  const { depth } = hiker;
  const dark = shadeColor(stage, "#2a2c44", depth, 0.1);
  drawAt(stage, hiker, () => {
    fillPath(
      stage,
      dark,
      "M-8-50L-20-28L-18-4L-24 0H-11L-11-26L0-38L6-22L9 0H19L16-24L9-50ZM-9-90a7 7.5 0 1 0 0-.1M-14-93L-8-95Q-2-104 5-95L10-93Z",
    );
    fillPath(
      stage,
      shadeColor(stage, "#e0a030", depth, 0.6),
      "M5-82Q22-86 21-70L20-52Q12-47 5-52Z",
    );
    fillPath(
      stage,
      shadeColor(stage, "#dc4434", depth, 0.7),
      "M-7-82H6L10-47H-9L-9-62L-24-56L-26-61L-12-70Z",
    );
    strokePath(stage, dark, 1.6, "M-25-66L-31 0");
  });
}
