import { applyAlpha } from "../core/color";
import type { Point } from "../core/math";
import { drawAt, fillPath, strokePath } from "../core/shapes";
import { getHazeColor, type Placement, shadeColor, type Stage } from "../core/stage";

export function drawBirds(stage: Stage, center: Point): void {
  const random = stage.random.fork();
  const color = applyAlpha(getHazeColor(stage, 0.25), 0.85);
  const count = random.integer(4, 8);
  for (let index = 0; index < count; index++) {
    const x = center.x + index * 30 + random.jitter(40);
    const y = center.y - index * 11 + random.jitter(60);
    const wingY = random.float(-60, 5);
    drawAt(stage, { x, y, size: random.float(9, 17) }, () => {
      stage.context.rotate(random.jitter(0.4));
      fillPath(stage, color, `M0 22Q-40-25-100 ${wingY}Q-35-55 0-2Q35-55 100 ${wingY}Q40-25 0 22`);
    });
  }
}

const DEER_BODY =
  "M-26-50Q-8-49 8-52Q16-55 19-66L19-72L12-78Q19-79 22-75L27-75Q31-73 37-68Q38-65 35-65L29-65Q28-54 23-42Q21-35 18-32L17-17L17 0H14L13-17L11-30L9-17L7 0H4L5-18L4-30Q-6-29-15-33Q-17-25-21-19L-19 0H-22L-26-19L-24-28L-30-18L-31 0H-34L-34-20Q-30-28-32-36Q-33-43-31-46L-36-45Q-33-51-26-50Z";
const DEER_ANTLERS =
  "M23-75Q12-84 12-98M15-85L6-89M13-91L18-99M18-80L20-89M25-75Q33-85 30-99M31-86L38-91M31-92L25-98";

export function drawDeer(stage: Stage, deer: Placement): void {
  const color = shadeColor(stage, "#6b4026", deer.depth, 0.1);
  drawAt(stage, deer, () => {
    fillPath(stage, color, DEER_BODY);
    strokePath(stage, color, 1.7, DEER_ANTLERS);
  });
}

const CAMEL_BODY =
  "M-34-52Q-30-64-18-68Q-8-82 2-68Q10-62 16-56Q26-52 28-66Q28-77 36-77L47-73Q48-69 44-69L37-68Q37-46 22-42L14-40L17-20L21 0H17L12-20L8-34L4-19L3 0H-1L0-20L0-38Q-10-37-18-42L-20-21L-15 0H-19L-25-21L-26-34L-32-20L-35 0H-39L-36-22Q-32-34-34-44L-38-36Z";

export function drawCamel(stage: Stage, camel: Placement, hasRider: boolean): void {
  drawAt(stage, camel, () => {
    fillPath(stage, applyAlpha(getHazeColor(stage, 0.1), 0.25), "M-39 0H21L120 13H50Z");
    fillPath(stage, shadeColor(stage, "#5a3320", camel.depth, 0), CAMEL_BODY);
    fillPath(stage, shadeColor(stage, "#c23b32", camel.depth, 0.5), "M-19-68Q-8-83 3-68L2-50H-18Z");
    if (!hasRider) return;
    const rider = "M-16-72L-12-93A5 5 0 1 1-6-93L1-80L2-58H-3L-5-70Z";
    fillPath(stage, shadeColor(stage, "#2c3560", camel.depth, 0.3), rider);
  });
}

export function drawPenguin(stage: Stage, penguin: Placement): void {
  const { depth } = penguin;
  const plumage = shadeColor(stage, "#1c2238", depth, 0.1);
  drawAt(stage, penguin, () => {
    fillPath(
      stage,
      plumage,
      "M-14 0Q-30-34-13-76L-14-86L-28-87L-13-94Q-6-103 4-98Q12-92 12-78Q28-44 20-10L28 0Z",
    );
    fillPath(
      stage,
      shadeColor(stage, "#ffffff", depth, 0.9),
      "M-13-2Q-29-34-12-77Q-2-84 2-76Q-2-44 10-26Q10-8 4-2Z",
    );
    fillPath(
      stage,
      shadeColor(stage, "#ffb43c", depth, 1),
      "M-12-77Q-4-80 1-90Q8-82 2-76Q-5-70-12-77M-22 2L-12-3L2 2Z",
    );
  });
}

export function drawWhaleTail(stage: Stage, whale: Placement): void {
  const flukes =
    "M-24 0Q-8-30-12-52Q-70-54-88-102Q-62-86-30-90Q-8-90 0-76Q10-92 32-94Q64-92 86-110Q74-58 14-52Q14-26 30 0Z";
  drawAt(stage, whale, () => {
    fillPath(stage, shadeColor(stage, "#22304c", whale.depth, 0.3), flukes);
    const drips = "M-60-64v22M-44-56v34M-30-50v18M38-54v30M54-62v20M68-76v34";
    strokePath(stage, applyAlpha(stage.light.glow, 0.5), 1, drips);
  });
}
