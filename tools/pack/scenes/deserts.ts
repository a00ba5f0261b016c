import { applyAlpha, mixColors } from "../core/color";
import { getCyclic, lerp, linspace } from "../core/math";
import {
  createVerticalGradient,
  drawAt,
  drawClipped,
  fillPath,
  strokePath,
  type Paint,
} from "../core/shapes";
import { HEIGHT, type Placement, shadeColor, type Stage } from "../core/stage";
import { drawCliffs } from "../land/cliffs";
import { createProfile, drawHill, drawRock, getProfilePath, type Profile } from "../land/hills";
import { drawDistantRange } from "../land/mountains";
import { drawFoliage, drawPalm } from "../land/trees";
import { drawCamel } from "../props/animals";
import { drawSky } from "../sky/sky";
import { drawMist } from "../sky/weather";

const SAND = "#f8b468";
const SANDSTONE_STRATA = [
  "#d98a52",
  "#c86a40",
  "#e09a60",
  "#b85636",
  "#dc7c48",
  "#c8603a",
  "#e8925a",
  "#d06c40",
  "#eba46a",
];

const DUST_HAZE = ["#4a1c2c", "#c8683c", "#fbd4a4"];

/** Returns `stage` with dusty air by day, since a blue haze turns sand green. */
function addDust(stage: Stage): Stage {
  const { light } = stage;
  if (light.source !== "high") return stage;
  const haze = light.haze.map((color, index) => mixColors(color, getCyclic(DUST_HAZE, index), 0.7));
  return { ...stage, light: { ...light, haze, ambient: mixColors(light.ambient, "#b06c84", 0.7) } };
}

/** Draws a dune whose winding crest parts its lit and shaded faces, and returns its profile. */
function drawDune(stage: Stage, dune: Placement): Profile {
  const { random } = stage;
  const { x, y, size, depth } = dune;
  const peakY = y - size;
  const profile: Profile = (sampleX) => {
    const distance = Math.hypot(sampleX - x, size * 0.12) - size * 0.12;
    return y - size * Math.exp(-distance / (size * (sampleX < x ? 3 : 2.2)));
  };
  const outline = getProfilePath(profile);
  const shadeFace = (exposures: number[]): Paint =>
    createVerticalGradient(
      stage,
      peakY,
      y + size * 1.4,
      exposures.map((exposure) => shadeColor(stage, SAND, depth, exposure)),
    );
  fillPath(stage, shadeFace([1, 0.55]), outline);
  const swing = size * random.float(0.5, 1.1);
  const crest = `M${x} ${peakY}C${x - swing} ${peakY + size * 0.5} ${x + swing * 1.3} ${peakY + size * 0.6} ${x + swing * 0.4} ${y + size * 0.15}S${x - swing * 1.6} ${y + size * 0.9} ${x - swing * 2.4} ${y + size * 2.2}`;
  drawClipped(stage, outline, () => {
    if (depth < 0.3) {
      for (const offset of linspace(30, 520, 22)) {
        const ripple = linspace(0, 900, 46).map(
          (rippleX) =>
            `${rippleX} ${profile(rippleX) * 0.4 + peakY * 0.6 + offset + rippleX * 0.1 + Math.sin(rippleX / 46 + offset * 0.03) * 5}`,
        );
        strokePath(
          stage,
          applyAlpha(shadeColor(stage, SAND, depth, 0), 0.12),
          1.5 + offset / 160,
          `M${ripple.join("L")}`,
        );
      }
    }
    fillPath(stage, shadeFace([0, 0.22]), `${crest}V${HEIGHT}H900V${peakY}Z`);
  });
  return profile;
}

function drawPyramid(stage: Stage, pyramid: Placement): void {
  drawAt(stage, pyramid, () => {
    fillPath(stage, shadeColor(stage, SAND, pyramid.depth, 0), "M0-100L120 20H-120Z");
    fillPath(stage, shadeColor(stage, "#ffd08a", pyramid.depth, 1), "M0-100L26 20H-120Z");
  });
}

/** A caravan among sand dunes. */
export function drawDunes(parentStage: Stage): void {
  const stage = addDust(parentStage);
  const { random } = stage;
  const horizonY = random.float(1200, 1290);
  drawSky(stage, horizonY - 70);
  if (random.chance(0.45)) {
    drawPyramid(stage, { x: 770, y: horizonY, size: 150, depth: 0.66 });
    drawPyramid(stage, { x: 560, y: horizonY, size: random.float(220, 290), depth: 0.56 });
  } else drawDistantRange(stage, horizonY + 20, 170);
  linspace(0, 1, 5).forEach((nearness, index) => {
    const x = index % 2 === 0 ? random.float(560, 800) : random.float(140, 380);
    const depth = lerp(0.68, 0.02, nearness ** 0.8);
    const profile = drawDune(stage, {
      x,
      y: lerp(horizonY + 20, 1980, nearness ** 1.45),
      size: lerp(60, 270, nearness),
      depth,
    });
    if (index === 1 && random.chance(0.5)) {
      for (const palmX of [690, 740, 800]) {
        drawPalm(
          stage,
          { x: palmX, y: profile(palmX) + 14, size: random.float(110, 180), depth: 0.36 },
          random.jitter(0.3),
        );
      }
    }
    if (index !== 3) return;
    [0, 1, 2].forEach((camel) => {
      const camelX = x + 70 + camel * 105;
      drawCamel(stage, { x: camelX, y: profile(camelX) + 9, size: 100, depth: 0.1 }, camel !== 1);
    });
  });
}

function drawSaguaro(stage: Stage, cactus: Placement): void {
  const [leftY, rightY] = [stage.random.float(-52, -30), stage.random.float(-58, -36)];
  const limbs = `M0 0V-94M0 ${leftY}H-10q-9 0-9-9v-20M0 ${rightY}H9q9 0 9-9v-17`;
  drawAt(stage, cactus, () => {
    [0, 0.4, 0.9].forEach((exposure, layer) => {
      strokePath(
        stage,
        shadeColor(stage, "#4c8c52", cactus.depth, exposure),
        11 - layer * 4.4,
        limbs,
      );
      stage.context.translate(-1.6, -0.4);
    });
  });
}

function drawHighway(stage: Stage, horizonY: number): void {
  const x = stage.random.float(430, 470);
  const bend = stage.random.float(-110, 110);
  const getEdge = (offset: number): string[] =>
    linspace(0, 1, 41).map(
      (nearness) =>
        `${x + Math.sin(nearness * 4) * bend * nearness + offset * (nearness ** 2 + 0.012)} ${lerp(horizonY, HEIGHT + 5, nearness ** 2)}`,
    );
  const getStrip = (left: number, right: number, from = 0, to = 41): string =>
    `M${[...getEdge(left).slice(from, to), ...getEdge(right).slice(from, to).reverse()].join("L")}Z`;
  const asphalt = [0.55, 0.02].map((depth) => shadeColor(stage, "#4c4858", depth, 0.4));
  fillPath(stage, createVerticalGradient(stage, horizonY, 1850, asphalt), getStrip(-270, 270));
  fillPath(
    stage,
    shadeColor(stage, "#fff4e0", 0.2, 0.7),
    getStrip(-250, -242) + getStrip(242, 250),
  );
  for (let dash = 2; dash < 40; dash += 4)
    fillPath(stage, shadeColor(stage, "#ffd24a", 0.05, 1), getStrip(-6, 6, dash, dash + 3));
}

/** Sandstone buttes above a desert road. */
export function drawCanyon(parentStage: Stage): void {
  const stage = addDust(parentStage);
  const { random } = stage;
  const horizonY = random.float(1380, 1460);
  drawSky(stage, horizonY - 190);
  const rock = { material: { strata: SANDSTONE_STRATA }, screeShare: 0.4 };
  const farMesas = [90, 420, 760].map((x) => ({
    x: x + random.jitter(90),
    height: random.float(110, 190),
    radius: random.float(20, 100),
  }));
  drawCliffs(stage, { ...rock, baseY: horizonY, depth: 0.72, mesas: farMesas, baseMist: 0.7 });
  drawHill(stage, () => horizonY - 12, 0.5, "#e39a5c");
  const butte = {
    x: random.float(650, 780),
    height: random.float(380, 500),
    radius: random.float(70, 130),
  };
  const spire = {
    x: butte.x - butte.radius - random.float(60, 90),
    height: butte.height * random.float(0.75, 0.95),
    radius: 6,
  };
  const flank = { x: random.float(-20, 70), height: random.float(220, 320), radius: 70 };
  drawCliffs(stage, {
    ...rock,
    baseY: horizonY + 40,
    depth: 0.3,
    mesas: [butte, spire, flank],
    baseMist: 0.3,
  });
  drawMist(stage, horizonY + 30, 70, 0.15);
  drawHill(stage, createProfile(stage, horizonY + 50, horizonY + 50, 14), 0.26, "#e8a060");
  drawHill(stage, createProfile(stage, 1720, 1680, 50), 0.06, "#d9824a");
  if (random.chance(0.75)) drawHighway(stage, horizonY + 50);
  for (const nearness of linspace(0.05, 1, 36)) {
    const x = 450 + random.pick([-1, 1]) * random.float(70 + nearness * 300, 470);
    const placement = {
      x,
      y: lerp(horizonY + 60, 1980, nearness ** 1.6),
      depth: 0.3 * (1 - nearness),
    };
    const size = 14 + nearness ** 1.6 * 60;
    if (random.chance(0.25)) drawSaguaro(stage, { ...placement, size: size * 3.4 });
    else if (random.chance(0.6))
      drawFoliage(stage, { ...placement, size: size * 1.3 }, "#8a9a54", 3 + nearness * 3);
    else drawRock(stage, { ...placement, size: size * 0.6 });
  }
  drawSaguaro(stage, { x: random.float(80, 140), y: 1970, size: random.float(400, 520), depth: 0 });
}
