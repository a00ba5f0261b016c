import { applyAlpha } from "../core/color";
import { linspace } from "../core/math";
import {
  createRadialGradient,
  createVerticalGradient,
  drawAt,
  drawEmissive,
  drawGlow,
  fillEllipse,
  fillPath,
  strokePath,
} from "../core/shapes";
import { getHazeColor, shadeColor, type Position, type Stage } from "../core/stage";
import { createProfile, drawForeground } from "../land/hills";
import { drawBranches } from "../land/trees";

const BAT =
  "M0-8L7-22L11-6Q45-50 100-28Q72-18 70 10Q48-4 38 20Q18 6 0 36Q-18 6-38 20Q-48-4-70 10Q-72-18-100-28Q-45-50-11-6L-7-22Z";
const WITCH =
  "M-70 14L72-6L73-3L-68 19L-112 40L-104 28L-120 27L-106 19L-118 10ZM-22 10Q-12-14-2-30Q-34-14-62-26Q-36-24-4-40L0-47L-16-46L-2-54L-22-84L14-58L30-58L18-51L22-44L16-42L14-34L40-4L34-1L14-16L24 6L6 26L14 32L-4 31L6 12Z";
const CAT =
  "M-22 0Q-34-34-10-62Q-20-72-17-84L-18-100L-6-91H6L18-100L17-84Q20-72 12-62Q26-36 22-8Q46-8 40-34Q36-52 50-54Q44-46 48-32Q54 2 18 0Z";
const PUMPKIN_FACES = [
  "M-40-52L-26-74L-12-52ZM40-52L26-74L12-52ZM-6-40L0-50L6-40ZM-46-38L-28-30L-22-36L-14-28H14L22-36L28-30L46-38Q34-10 10-10L6-17H-6L-10-10Q-34-10-46-38",
  "M-44-72L-10-54Q-36-42-44-72M44-72L10-54Q36-42 44-72M-50-42L-32-30L-22-39L-11-28L0-38L11-28L22-39L32-30L50-42L36-16L24-22L12-10L0-19L-12-10L-24-22L-36-16Z",
  "M-34-60a10 12 0 1 0 0-.1M14-60a10 12 0 1 0 0-.1M-38-36Q-14-30-10-31V-24H0V-31Q20-31 38-36Q28-10 0-10Q-28-10-38-36",
];

function drawPumpkin(stage: Stage, pumpkin: Position): void {
  const face = stage.random.pick(PUMPKIN_FACES);
  drawAt(stage, pumpkin, () => {
    drawEmissive(stage, () => drawGlow(stage, "#ff7a1c", { x: 0, y: -36 }, 170, 0.55));
    fillPath(stage, "#3c4420", "M-9-84Q-6-104 8-114L16-108Q6-100 9-84Z");
    for (const x of [-40, 40, -21, 21, 0]) {
      const skin = createRadialGradient(stage, { x: x * 1.1 - 4, y: -56 }, 58, [
        "#ff9526",
        "#ea6414",
        "#8a2810",
      ]);
      fillEllipse(stage, skin, { x, y: -45 }, 27, 46 - Math.abs(x) * 0.12);
    }
    strokePath(stage, "#7a220c", 3.5, face);
    fillPath(
      stage,
      createRadialGradient(stage, { x: 0, y: -34 }, 62, ["#fffbd0", "#ffdc4a", "#ffab24"]),
      face,
    );
  });
}

function drawGhost(stage: Stage, ghost: Position): void {
  drawAt(stage, ghost, () => {
    stage.context.rotate(stage.random.jitter(0.3));
    drawGlow(stage, "#dcf0ff", { x: 0, y: -55 }, 110, 0.4);
    const sheet = createVerticalGradient(stage, -100, 10, [
      "#ffffff",
      "#e4ecff",
      applyAlpha("#b8c4ff", 0.25),
    ]);
    fillPath(
      stage,
      sheet,
      "M0-100C22-100 27-80 28-64Q40-66 46-58Q38-46 29-44Q30-16 46 2Q30 6 22-4Q14 10 2-2Q-10 8-16-6Q-26 0-32-6Q-27-24-28-44Q-40-48-46-62Q-38-68-27-64C-27-80-22-100 0-100",
    );
    for (const [x, y] of [
      [-10, -76],
      [9, -76],
      [0, -60],
    ] as const)
      fillEllipse(stage, "#1c1030", { x, y }, 4, 6);
  });
}

function drawGravestone(stage: Stage, stone: Position): void {
  const outline = stage.random.pick([
    "M-32 0V-66A32 32 0 0 1 32-66V0Z",
    "M-9 0V-62H-32V-80H-9V-104H9V-80H32V-62H9V0Z",
  ]);
  drawAt(stage, stone, () => {
    stage.context.rotate(stage.random.jitter(0.25));
    fillPath(stage, shadeColor(stage, "#c8c4d8", 0.1, 1), outline);
    stage.context.translate(4, 1);
    fillPath(stage, shadeColor(stage, "#8a86a0", 0.08, 0.35), outline);
  });
}

export function drawHalloweenSky(stage: Stage, skylineY: number): void {
  const { random } = stage;
  const color = getHazeColor(stage, 0.05);
  if (random.chance(0.4)) {
    drawAt(stage, { x: 440, y: skylineY - 300, size: 115 }, () => fillPath(stage, color, WITCH));
  }
  for (const position of linspace(0, 1, random.integer(7, 12))) {
    const x = 130 + position * 680 + random.jitter(60);
    const y = skylineY - 300 - position * 190 + random.jitter(190);
    drawAt(stage, { x, y, size: random.float(18, 52) }, () => {
      stage.context.rotate(random.jitter(0.7));
      fillPath(stage, color, BAT);
    });
  }
}

function drawScarecrow(stage: Stage, scarecrow: Position): void {
  const color = getHazeColor(stage, 0);
  drawAt(stage, scarecrow, () => {
    strokePath(stage, color, 2.6, "M0 2V-78M-38-66L38-71");
    fillPath(
      stage,
      color,
      "M-32-70L0-76L32-75L30-60L25-64L20-55L12-62L15-30L8-37L4-25L-2-35L-9-27L-11-38L-16-33L-12-60L-20-52L-24-60L-31-55Z",
    );
    drawPumpkin(stage, { x: 0, y: -73, size: 20 });
    fillPath(stage, color, "M-21-86L-9-92Q-6-108 10-114Q5-104 9-93L22-91Q2-86-21-86");
  });
}

function drawCauldron(stage: Stage, cauldron: Position): void {
  const { random } = stage;
  drawAt(stage, cauldron, () => {
    drawEmissive(stage, () => drawGlow(stage, "#7cf04a", { x: 0, y: -100 }, 170, 0.7));
    const iron = createRadialGradient(stage, { x: -20, y: -70 }, 90, ["#3c3858", "#0c0a18"]);
    fillPath(
      stage,
      iron,
      "M-50-88C-86-40-54-14-40-10L-46 2H-32L-26-5Q0 2 26-5L32 2H46L40-10C54-14 86-40 50-88Z",
    );
    fillEllipse(stage, "#2c2844", { x: 0, y: -90 }, 60, 12);
    fillEllipse(stage, "#a8ff5c", { x: 0, y: -91 }, 51, 8);
    for (const rise of linspace(0, 1, 14)) {
      const bubble = { x: random.jitter(50), y: -94 - rise ** 1.5 * 110 };
      fillEllipse(stage, applyAlpha("#c8ff8a", 0.9 - rise * 0.6), bubble, random.float(2, 8));
    }
  });
}

function drawCat(stage: Stage, cat: Position): void {
  drawAt(stage, cat, () => {
    fillPath(stage, getHazeColor(stage, 0), CAT);
    for (const x of [-8, 7]) fillEllipse(stage, "#e8ff6a", { x, y: -79 }, 3.6, 2.4);
  });
}

/** Each draws the main subject around `x`. */
const SUBJECTS: readonly ((stage: Stage, x: number) => void)[] = [
  (stage, x) => drawPumpkin(stage, { x, y: 1920, size: 330 }),
  (stage, x) => drawScarecrow(stage, { x: x - 200, y: 1880, size: 620 }),
  (stage, x) => drawCauldron(stage, { x, y: 1920, size: 240 }),
  (stage, x) => {
    drawPumpkin(stage, { x, y: 1910, size: 230 });
    drawCat(stage, { x: x - 10, y: 1708, size: 240 });
  },
  (stage, x) => {
    for (const [y, size] of [
      [1920, 210],
      [1738, 160],
      [1600, 115],
    ] as const) {
      drawPumpkin(stage, { x: x - 180 + stage.random.jitter(16), y, size });
    }
  },
  (stage, x) => {
    for (const stoneX of [130, 350, 580, 800]) {
      drawGravestone(stage, { x: stoneX, y: 1830, size: stage.random.float(130, 200) });
    }
    drawGhost(stage, { x: x - 230, y: 1620, size: 290 });
    drawGhost(stage, { x: x + 260, y: 1660, size: 150 });
  },
];

export function drawHalloweenForeground(stage: Stage): void {
  const { random } = stage;
  const drawSubject = random.pick(SUBJECTS);
  if (random.chance(0.45)) {
    const trunk = {
      start: { x: random.float(0, 40), y: 1800 },
      angle: -1.52,
      length: random.float(200, 250),
    };
    drawBranches(stage, getHazeColor(stage, 0), { ...trunk, width: 46, levelCount: 5 });
  }
  drawForeground(stage, createProfile(stage, 1740, 1800, 60));
  drawSubject(stage, random.float(420, 500));
  drawPumpkin(stage, {
    x: random.float(740, 800),
    y: random.float(1900, 1960),
    size: random.float(110, 170),
  });
  if (random.chance(0.6))
    drawPumpkin(stage, { x: random.float(70, 130), y: 1965, size: random.float(80, 120) });
}
