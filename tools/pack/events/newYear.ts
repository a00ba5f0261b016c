import { applyAlpha, type Color, mixColors, WHITE } from "../core/color";
import { FULL_TURN, getCyclic, linspace } from "../core/math";
import {
  createRadialGradient,
  createVerticalGradient,
  drawAt,
  drawEmissive,
  drawGlow,
  fillEllipse,
  fillPath,
  fillPolygon,
  strokePath,
  type Vertex,
} from "../core/shapes";
import type { Position, Stage } from "../core/stage";
import { drawSparkle } from "../sky/celestial";
import { drawConfetti, GOLD } from "./party";

const FIREWORK_PALETTES = [
  [GOLD, "#ff5c8a", "#5cd0ff", "#ffa03c"],
  [GOLD, "#ffe6b0", "#ffab4a", "#fff4dc"],
  ["#ff5ca8", "#9a7cff", GOLD, "#5cf0e0"],
  ["#6cc8ff", GOLD, "#ff6a5c", "#9cf58c"],
];

/** Draws one burst. `droop` is how far gravity bends its trails, as a fraction of its size. */
function drawFirework(
  stage: Stage,
  burst: Position,
  colors: readonly Color[],
  droop: number,
): void {
  const random = stage.random.fork();
  drawGlow(stage, getCyclic(colors, 0), burst, burst.size * 1.7, 0.55);
  [1, 0.74, 0.42].forEach((reach, shell) => {
    const color = getCyclic(colors, shell === 2 ? 1 : 0);
    const trailPaint = createRadialGradient(stage, burst, burst.size * reach, [
      applyAlpha(color, 0.3),
      color,
      mixColors(color, WHITE, 0.25),
    ]);
    const rayCount = Math.round((15 + burst.size * 0.09) * reach);
    for (let ray = 0; ray < rayCount; ray++) {
      const angle = ((ray + random.jitter(0.4)) / rayCount) * FULL_TURN + shell;
      const length = burst.size * reach * random.float(0.85, 1.08);
      const getVertex = (age: number): Vertex => [
        burst.x + Math.cos(angle) * length * age,
        burst.y + Math.sin(angle) * length * age + age ** 2.5 * droop * length,
      ];
      const getEdge = (side: number): Vertex[] =>
        linspace(0.08, 1.04, 12).map((age) => {
          const [x, y] = getVertex(age);
          const halfWidth =
            side * Math.sin((age / 1.04) ** 3 * Math.PI) * (1.2 + burst.size / 150) + side * 0.3;
          return [x - Math.sin(angle) * halfWidth, y + Math.cos(angle) * halfWidth];
        });
      fillPolygon(stage, trailPaint, [...getEdge(1), ...getEdge(-1).reverse()]);
      const [x, y] = getVertex(1.05);
      drawSparkle(stage, mixColors(color, WHITE, 0.5), { x, y }, random.float(6, 12));
    }
  });
  drawGlow(stage, WHITE, burst, burst.size * 0.18, 0.9);
}

export function drawNewYearSky(stage: Stage, skylineY: number): void {
  const { random } = stage;
  const colors = random.pick(FIREWORK_PALETTES);
  const droop = random.float(0.08, 0.3);
  const bursts = [
    {
      x: random.float(300, 440),
      y: skylineY - random.float(380, 440),
      size: random.float(240, 290),
    },
    {
      x: random.float(680, 780),
      y: skylineY - random.float(280, 520),
      size: random.float(140, 190),
    },
    { x: random.float(90, 170), y: skylineY - random.float(90, 170), size: random.float(100, 140) },
    { x: random.float(500, 800), y: skylineY - random.float(90, 150), size: random.float(80, 120) },
  ];
  drawEmissive(stage, () =>
    bursts.forEach((burst, index) => {
      const trail = createVerticalGradient(stage, burst.y, skylineY + 300, [
        applyAlpha(GOLD, 0),
        applyAlpha(GOLD, 0.6),
      ]);
      strokePath(
        stage,
        trail,
        2,
        `M${burst.x} ${burst.y}Q${burst.x + 10} ${skylineY} ${burst.x + 30} ${skylineY + 300}`,
      );
      drawFirework(stage, burst, [getCyclic(colors, index), getCyclic(colors, index + 1)], droop);
    }),
  );
}

function drawChampagneFlute(stage: Stage, flute: Position, rotation: number): void {
  const bowl = "M-9-100H9Q13-58 1.2-44V-4L13 0H-13L-1.2-4V-44Q-13-58-9-100Z";
  drawAt(stage, flute, () => {
    stage.context.rotate(rotation);
    drawGlow(stage, GOLD, { x: 0, y: -70 }, 50, 0.4);
    fillPath(stage, applyAlpha(WHITE, 0.2), bowl);
    const wine = createVerticalGradient(stage, -90, -46, ["#ffe9a8", "#f5a52c"]);
    fillPath(
      stage,
      wine,
      `M-8.8 ${-87 + rotation * 9}L8.8 ${-87 - rotation * 9}Q10-58 0-47Q-10-58-8.8-87Z`,
    );
    for (const y of linspace(-104, -54, 26)) {
      fillEllipse(
        stage,
        applyAlpha(WHITE, 0.8),
        { x: stage.random.jitter(6.5), y },
        stage.random.float(0.25, 0.7),
      );
    }
    strokePath(stage, applyAlpha(WHITE, 0.75), 0.5, bowl);
    strokePath(stage, applyAlpha(WHITE, 0.6), 1.3, "M-6.5-95Q-8-72-4.5-60");
  });
}

export function drawNewYearForeground(stage: Stage): void {
  const { random } = stage;
  if (random.chance(0.75)) return;
  const x = random.float(400, 500);
  drawChampagneFlute(stage, { x: x - 185, y: 2040, size: 600 }, 0.22);
  drawChampagneFlute(stage, { x: x + 185, y: 2040, size: 600 }, -0.22);
  drawSparkle(stage, "#fff4dc", { x, y: 1465 }, 56);
  drawConfetti(stage, [GOLD, "#fff0c8", "#f5a52c"], 70);
}
