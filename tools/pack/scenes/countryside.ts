import { applyAlpha, type Color, mixColors } from "../core/color";
import { getCyclic, lerp, linspace, smoothstep } from "../core/math";
import {
  createVerticalGradient,
  drawAt,
  fillEllipse,
  fillPath,
  fillPolygon,
  strokePath,
  type Vertex,
  type Paint,
} from "../core/shapes";
import { getHazeColor, HEIGHT, type Season, shadeColor, type Stage, WIDTH } from "../core/stage";
import { drawBackdrop, drawFramingTrees } from "../land/composition";
import {
  createProfile,
  drawForeground,
  drawHill,
  drawTreeLine,
  drawWoodedRidge,
  type Profile,
} from "../land/hills";
import { BARK, SNOW, VEGETATION } from "../land/materials";
import { drawBroadleaf, drawSeasonalTree } from "../land/trees";
import { drawDeer } from "../props/animals";
import { drawHouse } from "../props/houses";
import { drawSteeple, drawWindmill } from "../props/landmarks";
import { drawSky } from "../sky/sky";
import { drawMist } from "../sky/weather";

const WALL_COLORS = ["#fbf0dc", "#f5d08a", "#f0b8a0", "#fbf0dc", "#d8604a", "#b4d0dc"];

const CROPS: Record<Season, readonly (readonly Color[])[]> = {
  spring: [
    ["#f5384c", "#ffd23c", "#ff8fc0", "#fff4ec"],
    ["#ff7ab0", "#ffc0dc", "#b46ce8"],
    ["#ffdc3c"],
  ],
  summer: [["#9a6cf0", "#8458e0"], ["#ffc82c"], ["#f5443c", "#ff6a4a"]],
  autumn: [
    ["#f5b83c", "#e89a2c"],
    ["#e8602c", "#f5a52c", "#c83c2c"],
  ],
  winter: [[SNOW]],
};

/** Draws a track that winds from `startX` on `topY` and widens toward the viewer. */
function drawTrack(stage: Stage, startX: number, topY: number): void {
  const phase = stage.random.float(5, 7.5);
  const getEdge = (side: number): Vertex[] =>
    linspace(0, 1, 40).map((nearness) => [
      lerp(startX, 500, nearness) +
        Math.sin(nearness * phase) * 150 * nearness +
        side * (7 + nearness ** 2 * 130),
      lerp(topY, HEIGHT, nearness ** 1.5),
    ]);
  const albedo = stage.season === "winter" ? "#b4c4e4" : "#e8cc9c";
  const stops = [shadeColor(stage, albedo, 0.25, 0.95), shadeColor(stage, albedo, 0.03, 0.4)];
  fillPolygon(stage, createVerticalGradient(stage, topY, HEIGHT, stops), [
    ...getEdge(-1),
    ...getEdge(1).reverse(),
  ]);
}

function drawFence(stage: Stage, ground: Profile, left: number, right: number): void {
  const posts = linspace(left, right, 6).map((x) => ({
    x,
    y: ground(x) + 30 + stage.random.jitter(6),
  }));
  const getRail = (rise: number): string =>
    `M${posts.map(({ x, y }) => `${x} ${y - rise}`).join("L")}`;
  strokePath(stage, shadeColor(stage, "#8a6448", 0.04, 0.5), 6, getRail(28) + getRail(58));
  strokePath(
    stage,
    shadeColor(stage, BARK, 0.04, 0.3),
    10,
    posts.map(({ x, y }) => `M${x} ${y}v-76`).join(""),
  );
}

/** A village around its steeple, on terraced hills. */
export function drawVillage(stage: Stage): void {
  const { random } = stage;
  const top = random.float(1270, 1350);
  const tiles = random.pick(["#c8543a", "#55587a", "#a8443c"]);
  drawSky(stage, top - 190);
  drawBackdrop(stage, top + 10);
  drawWoodedRidge(stage, createProfile(stage, top - 20, top - 50, 60), 0.6, 42);
  const centerX = random.float(420, 580);
  [0, 1, 2].forEach((row) => {
    const depth = 0.4 - row * 0.12;
    const size = 62 + row * 25;
    const terrace: Profile = (x) =>
      top + 50 + row * 105 + smoothstep(0, 650, Math.abs(x - centerX)) * 80;
    drawHill(stage, terrace, depth);
    if (row === 1)
      drawSteeple(stage, { x: centerX, y: terrace(centerX) + 24, size: 380, depth }, tiles);
    for (let x = random.float(20, 120); x < WIDTH; x += size * random.float(1.25, 1.7)) {
      const y = terrace(x) + random.float(20, 44);
      drawSeasonalTree(stage, {
        x: x - size * 0.7,
        y: y - 12,
        size: size * random.float(1.1, 1.7),
        depth: depth + 0.03,
      });
      if (random.chance(0.82))
        drawHouse(
          stage,
          { x, y, size: size * random.float(0.8, 1.05), depth },
          random.pick(WALL_COLORS),
          tiles,
        );
    }
    drawMist(stage, terrace(centerX) + 90, 80, 0);
  });
  const ground = createProfile(stage, top + 410, top + 420, 30);
  drawForeground(stage, ground);
  drawTrack(stage, centerX, ground(centerX) + 1);
  drawFramingTrees(stage, () => 1900);
}

function drawCropRows(stage: Stage, horizonY: number, vanishingX: number): void {
  const random = stage.random.fork();
  const crops = random.pick(CROPS[stage.season]);
  const soil =
    stage.season === "winter"
      ? "#9ab0dc"
      : mixColors(VEGETATION[stage.season].grass, "#1c4030", 0.55);
  const fade = (albedo: Color, exposure: number): Paint =>
    createVerticalGradient(
      stage,
      horizonY,
      HEIGHT,
      [0.42, 0.16, 0.06, 0].map((depth) => shadeColor(stage, albedo, depth, exposure)),
    );
  fillPath(stage, fade(soil, 0.3), `M0 ${horizonY}H${WIDTH}V${HEIGHT}H0Z`);
  const bend = random.float(-260, 260);
  const project = (lateral: number, nearness: number): Vertex => [
    vanishingX + lateral * lerp(26, 300, nearness) + Math.sin(nearness * Math.PI) * bend * 0.4,
    lerp(horizonY, HEIGHT + 30, nearness),
  ];
  for (let row = -26; row <= 26; row++) {
    const crop = getCyclic(crops, row + 26);
    const getEdge = (offset: number): Vertex[] =>
      linspace(0, 1, 24).map((nearness) => project(row + offset, nearness));
    fillPolygon(stage, fade(crop, 0.3), [...getEdge(-0.34), ...getEdge(0.34).reverse()]);
    fillPolygon(stage, fade(crop, 0.8), [...getEdge(-0.34), ...getEdge(0.08).reverse()]);
    if (stage.season === "winter") continue;
    for (const progress of linspace(0.3, 1, 340)) {
      const nearness = progress ** 2;
      const offset = random.float(-0.38, 0.38);
      const [x, y] = project(row + offset, nearness);
      if (x < -20 || x > WIDTH + 20) continue;
      const color = shadeColor(
        stage,
        crop,
        0.3 * (1 - nearness) ** 2,
        0.8 - offset * 1.2 + random.jitter(0.5),
      );
      fillEllipse(stage, color, { x, y }, 2 + nearness * 10, 2 + nearness * 12, random.jitter(0.5));
    }
  }
}

/** A windmill behind rows of crops. */
export function drawFields(stage: Stage): void {
  const { random } = stage;
  const horizonY = random.float(1400, 1500);
  drawSky(stage, horizonY - 200);
  drawBackdrop(stage, horizonY - 20);
  drawHill(stage, createProfile(stage, horizonY - 70, horizonY - 50, 50), 0.55);
  drawTreeLine(stage, () => horizonY - 10, { size: 66, depth: 0.48 });
  drawMist(stage, horizonY - 10, 80, 0.1);
  const x = random.float(520, 680);
  drawCropRows(stage, horizonY, x - 80);
  drawBroadleaf(stage, { x: x + 190, y: horizonY + 4, size: 170, depth: 0.3 });
  drawWindmill(stage, { x, y: horizonY + 6, size: random.float(380, 460), depth: 0.2 });
  drawHouse(
    stage,
    { x: x - 210, y: horizonY + 4, size: 78, depth: 0.26 },
    random.pick(WALL_COLORS),
    "#b84a38",
  );
}

/** One old tree on a hill, with a swing or a deer. */
export function drawLoneTree(stage: Stage): void {
  const { random } = stage;
  drawSky(stage, 1260);
  drawBackdrop(stage, 1480);
  drawHill(stage, createProfile(stage, 1430, 1480, 90), 0.56);
  const middle = createProfile(stage, 1590, 1520, 90);
  drawTreeLine(stage, middle, { size: 62, depth: 0.44, right: random.float(200, 380) });
  drawHill(stage, middle, 0.38);
  drawMist(stage, 1600, 120, 0.12);
  const x = random.float(470, 600);
  const summitY = random.float(1630, 1700);
  const ground: Profile = (sampleX) => summitY + smoothstep(0, 800, Math.abs(sampleX - x)) * 190;
  const size = random.float(720, 840);
  if (random.chance(0.55)) {
    drawAt(stage, { x: x - 170, y: summitY - 50, size: 100 }, () => {
      const rope = shadeColor(stage, BARK, 0.05, 0.2);
      strokePath(stage, rope, 2.5, `M-26 0V${-size * 0.52}M26 0V${-size * 0.52}`);
      strokePath(stage, rope, 8, "M-32 0H32");
    });
  } else drawDeer(stage, { x: x - 240, y: ground(x - 240) + 6, size: 150, depth: 0.05 });
  drawBroadleaf(stage, { x, y: summitY + 20, size, depth: 0.05 });
  drawForeground(stage, ground);
  fillEllipse(
    stage,
    applyAlpha(getHazeColor(stage, 0), 0.2),
    { x: x + 70, y: summitY + 40 },
    210,
    20,
    0.08,
  );
  if (random.chance(0.6)) drawFence(stage, (fenceX) => 1860 + fenceX * 0.2, -20, 420);
}
