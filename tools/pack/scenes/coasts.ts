import { applyAlpha, mixColors, WHITE } from "../core/color";
import { getLength, linspace, type Point, smoothstep } from "../core/math";
import { Noise } from "../core/noise";
import { createVerticalGradient, drawAt, fillEllipse, fillPath, strokePath } from "../core/shapes";
import { HEIGHT, shadeColor, type Stage } from "../core/stage";
import { drawCliffs, drawRimShrubs, getGranite, getMesaTopY } from "../land/cliffs";
import {
  createProfile,
  drawForeground,
  drawRock,
  getProfilePath,
  type Profile,
} from "../land/hills";
import { SNOW } from "../land/materials";
import { drawDistantRange } from "../land/mountains";
import { drawTerrain } from "../land/terrain";
import { drawPalm } from "../land/trees";
import { drawWater } from "../land/water";
import { drawPenguin, drawWhaleTail } from "../props/animals";
import { drawSailboat } from "../props/boats";
import { drawHouse } from "../props/houses";
import { drawLighthouse } from "../props/landmarks";
import { drawSky } from "../sky/sky";
import { drawMist } from "../sky/weather";

function drawFoam(stage: Stage, center: Point, halfWidth: number): void {
  const random = stage.random.fork();
  const color = shadeColor(stage, WHITE, 0.2, 0.9);
  for (let index = 0; index < halfWidth / 5; index++) {
    const streak = {
      x: center.x + random.float(-halfWidth, halfWidth),
      y: center.y + random.next() ** 2 * 26,
    };
    fillEllipse(
      stage,
      applyAlpha(color, random.float(0.3, 0.8)),
      streak,
      random.float(12, 48),
      random.float(1, 3.2),
    );
  }
}

/** Draws a beach below `waterline`, with shallows and lines of surf above it. */
function drawBeach(stage: Stage, waterline: Profile): void {
  const foam = shadeColor(stage, WHITE, 0.05, 0.9);
  const shallows = shadeColor(stage, "#5ce8d4", 0.08, 0.9);
  for (const offset of [190, 120, 56]) {
    const noise = new Noise(stage.random);
    const wave = getProfilePath(
      (x) => waterline(x) - offset + noise.sampleFractal(x / 150, 0.5, 3) * 26,
      HEIGHT + 20,
    );
    fillPath(stage, applyAlpha(shallows, 0.26), wave);
    strokePath(stage, applyAlpha(foam, 0.9 - offset / 280), 7 - offset / 40, wave);
  }
  const noise = new Noise(stage.random);
  fillPath(
    stage,
    foam,
    getProfilePath((x) => waterline(x) - 8 - Math.abs(noise.sampleFractal(x / 70, 0.5, 2)) * 34),
  );
  fillPath(stage, shadeColor(stage, "#d4b080", 0.08, 0.6), getProfilePath(waterline));
  const sand = [0.95, 0.35].map((exposure) => shadeColor(stage, "#fbe2b0", 0.02, exposure));
  fillPath(
    stage,
    createVerticalGradient(stage, 1780, 2050, sand),
    getProfilePath((x) => waterline(x) + 26),
  );
}

/** A lighthouse on a headland. */
export function drawHeadland(stage: Stage): void {
  const { random } = stage;
  const horizonY = random.float(1240, 1330);
  drawSky(stage, horizonY - 50);
  if (random.chance(0.5)) drawDistantRange(stage, horizonY + 6, 90);
  drawWater(stage, horizonY, stage.weather === "storm" ? 1.4 : 0.85);
  drawMist(stage, horizonY, 110, 0.1);
  const baseY = random.float(1560, 1660);
  const headland = { x: random.float(720, 800), height: random.float(220, 330), radius: 270 };
  const stack = {
    x: headland.x - random.float(440, 500),
    height: random.float(80, 150),
    radius: 14,
  };
  const topY = getMesaTopY(baseY, headland);
  drawCliffs(stage, {
    baseY,
    depth: 0.2,
    mesas: [headland, stack],
    material: getGranite(stage),
    screeShare: 0.12,
    baseMist: 0.1,
  });
  drawHouse(
    stage,
    { x: headland.x - 10, y: topY - 4, size: 92, depth: 0.16 },
    "#fbf2e4",
    "#c8483a",
  );
  drawLighthouse(stage, {
    x: headland.x - 130,
    y: topY - 4,
    size: random.float(370, 440),
    depth: 0.14,
  });
  drawRimShrubs(stage, headland, baseY, 36);
  for (const x of linspace(stack.x - 50, 900, 11)) {
    drawRock(stage, {
      x: x + random.jitter(30),
      y: baseY + random.float(-6, 8),
      size: random.float(18, 52),
      depth: 0.17,
    });
  }
  drawFoam(stage, { x: 620, y: baseY + 4 }, 400);
  const boat = { x: random.float(90, 200), y: horizonY + 110, size: 110, depth: 0.3 };
  if (stage.weather !== "storm") drawSailboat(stage, boat);
  if (random.chance(0.5) && stage.season !== "winter")
    drawBeach(stage, createProfile(stage, 1960, 1880, 50));
  else drawForeground(stage, createProfile(stage, 1760, 1990, 70));
}

/** Draws steep-sided masses that stand in the water at `shoreY`. */
function drawSeaStacks(
  stage: Stage,
  shoreY: number,
  depth: number,
  maxHeight: number,
  kind: "island" | "iceberg",
): void {
  const random = stage.random.fork();
  const noise = new Noise(random);
  const positions =
    depth > 0.6 ? [60, 420, 620, 860] : [random.float(520, 640), random.float(720, 860)];
  const stacks = positions.map((x, index) => {
    const height = maxHeight * (index === 0 ? 1 : random.float(0.45, 0.85));
    return { x: x + random.jitter(60), height, radius: height * random.float(0.45, 0.7) + 30 };
  });
  const centerZ = maxHeight * 0.7 + 50;
  const isIceberg = kind === "iceberg";
  function getHeight(x: number, z: number): number {
    const erosion = (noise.sampleRidged(x / 110, z / 110, isIceberg ? 2 : 4) - 0.7) * 0.7;
    let height = 0;
    for (const stack of stacks) {
      const distance = getLength(x - stack.x, z - centerZ) / stack.radius - erosion;
      const profile = isIceberg ? 1 - distance * 0.75 : 1 - Math.abs(distance) ** 2 * 0.7;
      height = Math.max(height, stack.height * profile * smoothstep(1.15, 0.95, distance));
    }
    return height;
  }
  const strata = isIceberg
    ? ["#6ad8f0", "#c4f0ff", SNOW, SNOW]
    : ["#b8a488", "#6a9a58", "#4aa04e", "#58b04c", "#86c44e"];
  drawTerrain(stage, {
    baseY: shoreY + 3,
    length: centerZ + 30,
    tilt: 0.01,
    maxHeight,
    getHeight,
    strata,
    depth,
    baseMist: depth * 0.6,
  });
}

/** Tropical islands, seen from a beach with palms. */
export function drawIslands(stage: Stage): void {
  const { random } = stage;
  const horizonY = random.float(1260, 1360);
  drawSky(stage, horizonY - 90);
  drawSeaStacks(stage, horizonY, 0.78, random.float(110, 170), "island");
  drawSeaStacks(stage, horizonY, 0.44, random.float(230, 360), "island");
  drawWater(stage, horizonY, 0.6);
  const boat = {
    x: random.float(380, 640),
    y: horizonY + random.float(130, 200),
    size: 170,
    depth: 0.16,
  };
  if (stage.weather !== "storm") drawSailboat(stage, boat);
  drawBeach(stage, createProfile(stage, 1740, 1900, 70));
  drawPalm(
    stage,
    { x: random.float(10, 60), y: 2010, size: random.float(840, 1040), depth: 0.02 },
    random.float(0.08, 0.22),
  );
  drawPalm(
    stage,
    { x: random.float(90, 140), y: 2010, size: random.float(480, 620), depth: 0.02 },
    random.float(0.15, 0.4),
  );
  if (random.chance(0.4)) drawPalm(stage, { x: 900, y: 2010, size: 600, depth: 0 }, -0.14);
  drawRock(stage, { x: 90, y: 2010, size: 80, depth: 0.03 });
}

function drawIceFloe(stage: Stage, center: Point, size: number): void {
  const { random } = stage;
  const outline = `M-100 0L${random.float(-80, -40)}-15L${random.float(10, 60)}-18L100-3L${random.float(50, 85)} 13L${random.float(-55, 0)} 17Z`;
  const depth = 0.3 * smoothstep(HEIGHT, 1400, center.y);
  drawAt(stage, { ...center, y: center.y + size * 0.09, size }, () =>
    fillPath(stage, shadeColor(stage, "#7ad0ec", depth, 0.3), outline),
  );
  drawAt(stage, { ...center, size }, () =>
    fillPath(stage, shadeColor(stage, mixColors(SNOW, WHITE, 0.5), depth, 0.85), outline),
  );
}

/** Icebergs, with penguins on a floe or a diving whale. */
export function drawIcebergs(stage: Stage): void {
  const { random } = stage;
  const horizonY = random.float(1320, 1420);
  drawSky(stage, horizonY - 170);
  drawDistantRange(stage, horizonY + 4, 190);
  drawSeaStacks(stage, horizonY, 0.22, random.float(330, 460), "iceberg");
  drawWater(stage, horizonY, 0.3);
  for (const nearness of linspace(0.04, 1, 13)) {
    const center = { x: random.float(0, 900), y: horizonY + nearness ** 1.6 * (HEIGHT - horizonY) };
    drawIceFloe(stage, center, 24 + nearness * random.float(40, 110));
  }
  const x = random.float(300, 480);
  if (random.chance(0.4)) {
    drawWhaleTail(stage, { x, y: 1730, size: 190, depth: 0.05 });
    drawFoam(stage, { x, y: 1726 }, 70);
    return;
  }
  drawIceFloe(stage, { x, y: 1800 }, 300);
  for (const [offset, size] of [
    [-110, 150],
    [70, 170],
    [-20, 90],
  ] as const) {
    drawPenguin(stage, { x: x + offset, y: 1810, size, depth: 0.03 });
  }
}
