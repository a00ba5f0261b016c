import { applyAlpha, WHITE } from "../core/color";
import { lerp, linspace, smoothstep } from "../core/math";
import {
  createVerticalGradient,
  drawClipped,
  drawGlow,
  fillEllipse,
  fillPath,
  fillRect,
  strokePath,
} from "../core/shapes";
import { getBand, HEIGHT, shadeColor, type Stage, WIDTH } from "../core/stage";
import { drawCliffs, drawRimShrubs, getGranite } from "../land/cliffs";
import {
  drawBackdrop,
  drawFramingTrees,
  drawMassif,
  drawOverhangingBranch,
  drawRidgeSequence,
} from "../land/composition";
import {
  createProfile,
  drawForeground,
  drawRock,
  drawTreeLine,
  drawWoodedRidge,
  getProfilePath,
  type Profile,
} from "../land/hills";
import { VEGETATION } from "../land/materials";
import { drawDistantRange, drawMountains } from "../land/mountains";
import { drawBroadleaf } from "../land/trees";
import { drawWater } from "../land/water";
import { drawDeer } from "../props/animals";
import { drawCanoe } from "../props/boats";
import { getRoofColor } from "../props/houses";
import { drawPagoda, drawTorii } from "../props/landmarks";
import { drawTrain } from "../props/vehicles";
import { drawSky } from "../sky/sky";
import { drawMist } from "../sky/weather";

/** Draws a wooded spit that reaches from one edge of the stage to `tipX`. */
function drawRiverBank(
  stage: Stage,
  y: number,
  tipX: number,
  isLeft: boolean,
  nearness: number,
): void {
  const depth = lerp(0.48, 0.03, nearness);
  const thickness = lerp(14, 120, nearness);
  const edgeX = isLeft ? -10 : WIDTH + 10;
  const getOutline = (drop: number): string =>
    `M${edgeX} ${y - thickness * 0.7}C${lerp(edgeX, tipX, 0.5)} ${y - thickness * 0.6} ${tipX} ${y - thickness * 0.25} ${tipX} ${y + drop}S${lerp(edgeX, tipX, 0.5)} ${y + thickness * 0.5 + drop} ${edgeX} ${y + thickness + drop}Z`;
  const { grass } = VEGETATION[stage.season];
  fillPath(
    stage,
    applyAlpha(shadeColor(stage, "#1c3040", depth, 0), 0.35),
    getOutline(thickness * 0.35),
  );
  fillPath(stage, shadeColor(stage, "#b8a488", depth, 0.3), getOutline(thickness * 0.1));
  const turf = [0.9, 0.3].map((exposure) => shadeColor(stage, grass, depth, exposure));
  fillPath(
    stage,
    createVerticalGradient(stage, y - thickness * 0.5, y + thickness, turf),
    getOutline(0),
  );
  const treeLimit = lerp(edgeX, tipX, lerp(0.85, 0.4, nearness));
  const extent = isLeft ? { right: treeLimit } : { left: treeLimit };
  drawTreeLine(stage, () => y - thickness * 0.25, {
    size: lerp(76, 400, nearness ** 1.4),
    depth,
    ...extent,
  });
  for (const share of [0.75, 0.95, 1.06]) {
    const size = thickness * stage.random.float(0.14, 0.34);
    drawRock(stage, {
      x: lerp(edgeX, tipX, share),
      y: y + thickness * (1.12 - share),
      size,
      depth,
    });
  }
}

/** A river that winds toward the mountains. */
export function drawRiver(stage: Stage): void {
  const { random } = stage;
  const shoreY = random.float(1300, 1380);
  drawSky(stage, shoreY - 280);
  drawDistantRange(stage, shoreY - 10, 260);
  drawMassif(stage, shoreY, random.float(420, 540), 0.55);
  drawTreeLine(stage, () => shoreY - 4, { size: 50, depth: 0.56 });
  drawWater(stage, shoreY, 0.4);
  linspace(0, 1, 5).forEach((progress, index) => {
    const nearness = progress ** 1.5;
    const isLeft = index % 2 === 0;
    const reach = random.float(400, 520) - nearness * 70;
    drawRiverBank(
      stage,
      lerp(shoreY + 18, 1920, nearness),
      isLeft ? reach : WIDTH - reach,
      isLeft,
      nearness,
    );
    if (index === 1) drawMist(stage, shoreY + 30, 110, 0.15);
  });
  if (stage.occasion || stage.weather === "storm") return;
  if (stage.season === "winter" || random.chance(0.4))
    drawDeer(stage, { x: 300, y: 1915, size: 170, depth: 0.02 });
  else drawCanoe(stage, { x: 610, y: 1880, size: 76, depth: 0.05 });
}

function drawFalls(stage: Stage, x: number, top: number, bottom: number, halfWidth: number): void {
  const random = stage.random.fork();
  const spray = shadeColor(stage, WHITE, 0.15, 1);
  const outline = `M${x - halfWidth} ${top}H${x + halfWidth}Q${x + halfWidth * 1.2} ${top + 60} ${x + halfWidth * 1.35} ${bottom}H${x - halfWidth * 1.35}Q${x - halfWidth * 1.2} ${top + 60} ${x - halfWidth} ${top}`;
  fillPath(
    stage,
    createVerticalGradient(stage, top, bottom, [shadeColor(stage, "#8ad4f0", 0.2, 0.8), spray]),
    outline,
  );
  drawClipped(stage, outline, () => {
    for (let index = 0; index < halfWidth * 1.4; index++) {
      const color = random.chance(0.6) ? spray : shadeColor(stage, "#58a8d8", 0.2, 0.4);
      const center = { x: x + random.float(-1.3, 1.3) * halfWidth, y: random.float(top, bottom) };
      fillEllipse(
        stage,
        applyAlpha(color, 0.55),
        center,
        random.float(1, 4),
        random.float(30, 110),
      );
    }
  });
  for (let index = 0; index < 22; index++) {
    drawGlow(
      stage,
      spray,
      { x: x + random.jitter(halfWidth * 3), y: bottom - random.float(0, 40) },
      random.float(50, 120),
      0.6,
    );
  }
}

/** A waterfall that drops from wooded cliffs into a pool. */
export function drawWaterfall(stage: Stage): void {
  const { random } = stage;
  const shoreY = random.float(1580, 1650);
  const height = random.float(420, 520);
  const top = shoreY - height;
  const x = random.float(380, 540);
  const halfWidth = random.float(50, 90);
  drawSky(stage, top - 130);
  drawBackdrop(stage, top + 70);
  drawTreeLine(stage, () => top + 30, { size: 90, depth: 0.48 });
  const rock = { baseY: shoreY + 14, material: getGranite(stage), screeShare: 0.1 };
  drawCliffs(stage, {
    ...rock,
    depth: 0.4,
    mesas: [{ x, height: height - 6, radius: 420 }],
    baseMist: 0.5,
  });
  drawFalls(stage, x, top + 2, shoreY, halfWidth);
  const left = { x: x - halfWidth - 400, height: height + random.float(10, 70), radius: 300 };
  const right = { x: x + halfWidth + 400, height: height - random.float(20, 110), radius: 300 };
  drawTreeLine(stage, () => shoreY - left.height + 4, {
    size: 150,
    depth: 0.26,
    right: left.x + 250,
  });
  drawTreeLine(stage, () => shoreY - right.height + 4, {
    size: 150,
    depth: 0.26,
    left: right.x - 250,
  });
  drawCliffs(stage, { ...rock, depth: 0.22, mesas: [left, right], baseMist: 0.3 });
  for (const mesa of [left, right]) drawRimShrubs(stage, mesa, shoreY, 80);
  drawTreeLine(stage, () => shoreY - 10, { size: 150, depth: 0.16, right: x - halfWidth - 170 });
  drawTreeLine(stage, () => shoreY - 10, { size: 150, depth: 0.16, left: x + halfWidth + 170 });
  drawWater(stage, shoreY, 0.55);
  drawMist(stage, shoreY - 10, 70, 0.3);
  drawForeground(stage, createProfile(stage, 1850, 1960, 70));
}

/** A steam train on a stone viaduct. */
export function drawViaduct(stage: Stage): void {
  const { random } = stage;
  const deckY = random.float(1360, 1440);
  drawSky(stage, deckY - 300);
  drawDistantRange(stage, deckY - 30, 280);
  drawMassif(stage, deckY + 10, random.float(440, 600), 0.58);
  drawRidgeSequence(stage, deckY - 20, deckY + 190, 2);
  drawMist(stage, deckY + 200, 190, 0.5);
  const span = random.float(140, 200);
  const radius = span * 0.38;
  const stone = random.pick(["#d8c0a0", "#c8805c"]);
  const piers = linspace(-0.4, 7.6, 9).map((index) => index * span);
  const getWall = (shift: number): string =>
    `M-100 ${deckY}V${HEIGHT}${piers.map((x) => `H${x - radius + 8 + shift}L${x - radius + shift} ${deckY + 44 + radius}a${radius} ${radius} 0 0 1 ${radius * 2} 0L${x + radius - 8 + shift} ${HEIGHT}`).join("")}H1600V${deckY}Z`;
  fillPath(stage, shadeColor(stage, stone, 0.22, 0), getWall(14));
  const face = [shadeColor(stage, stone, 0.18, 0.9), shadeColor(stage, stone, 0.3, 0.3)];
  fillPath(stage, createVerticalGradient(stage, deckY, deckY + 420, face), getWall(0));
  drawClipped(stage, getWall(0), () => {
    const courses = linspace(deckY + 20, deckY + 420, 24).map((y) => `M0 ${y}H${WIDTH}`);
    strokePath(stage, applyAlpha(shadeColor(stage, stone, 0.1, 0), 0.22), 1.4, courses.join(""));
  });
  fillRect(
    stage,
    shadeColor(stage, getRoofColor(stage, stone), 0.15, 1),
    getBand(deckY - 2, deckY + 9),
  );
  drawTrain(stage, { x: random.float(130, 300), y: deckY - 2, size: 66, depth: 0.12 });
  drawWoodedRidge(stage, createProfile(stage, 1730, 1820, 80), 0.2, 150);
  const ground = createProfile(stage, 1920, 1870, 60);
  drawForeground(stage, ground);
  drawFramingTrees(stage, (x) => ground(x) + 60);
}

/** A pagoda on the shore of a lake, below a volcano. */
export function drawTemple(stage: Stage): void {
  const { random } = stage;
  const shoreY = random.float(1480, 1560);
  drawSky(stage, shoreY - 380);
  const volcano = { x: random.float(380, 480), height: random.float(520, 620), spread: 1.45 };
  drawMountains(stage, {
    baseY: shoreY - 40,
    depth: 0.56,
    summits: [volcano],
    roughness: 0.34,
    snowLine: 0.5,
    craterShare: 0.08,
  });
  drawWoodedRidge(stage, createProfile(stage, shoreY - 70, shoreY - 120, 50), 0.55, 40);
  drawMist(stage, shoreY - 50, 90, 0.3);
  const x = random.float(660, 730);
  const bank: Profile = (sampleX) => shoreY + 2 - smoothstep(x - 300, x - 40, sampleX) * 70;
  drawPagoda(stage, { x, y: shoreY - 80, size: random.float(420, 480), depth: 0.14 });
  fillPath(
    stage,
    shadeColor(stage, VEGETATION[stage.season].grass, 0.16, 0.4),
    getProfilePath(bank, shoreY + 2),
  );
  for (const treeX of [x - 170, x + 150, x + 210]) {
    drawBroadleaf(stage, {
      x: treeX,
      y: bank(treeX) + 16,
      size: random.float(150, 200),
      depth: 0.14,
    });
  }
  for (const rockX of linspace(x - 260, WIDTH, 6))
    drawRock(stage, { x: rockX, y: shoreY, size: random.float(14, 32), depth: 0.15 });
  if (random.chance(0.7))
    drawTorii(stage, { x: random.float(170, 260), y: shoreY, size: 150, depth: 0.14 });
  drawWater(stage, shoreY, 0.25);
  if (random.chance(0.6) && !stage.occasion) drawOverhangingBranch(stage, random.float(660, 740));
  else drawForeground(stage, createProfile(stage, 1880, 1970, 50));
}
