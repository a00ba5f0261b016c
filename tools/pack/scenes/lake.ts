import { smoothstep } from "../core/math";
import { fillPath } from "../core/shapes";
import { shadeColor, type Stage } from "../core/stage";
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
import { drawFramingTrees } from "../land/composition";
import { drawSeasonalTree } from "../land/trees";
import { drawWater } from "../land/water";
import { drawCanoe } from "../props/boats";
import { drawHouse } from "../props/houses";
import { drawSky } from "../sky/sky";
import { drawMist } from "../sky/weather";

/** A cabin on a point of land in a mountain lake. */
export function drawLake(stage: Stage): void {
  const { random } = stage;
  const shoreY = random.float(1350, 1430);
  const summitX = random.float(500, 640);
  drawSky(stage, shoreY - 320);
  drawDistantRange(stage, shoreY - 50, 270);
  drawMountains(stage, {
    baseY: shoreY - 30,
    depth: 0.52,
    summits: [
      { x: summitX, height: random.float(480, 560), spread: random.float(1, 1.25) },
      { x: summitX + random.float(220, 300), height: random.float(380, 470) },
      { x: summitX - random.float(210, 280), height: random.float(300, 360) },
    ],
  });
  drawWoodedRidge(stage, createProfile(stage, shoreY - 140, shoreY - 40, 40), 0.55, 36);
  drawMist(stage, shoreY - 40, 70, 0.3);
  drawTreeLine(stage, () => shoreY - 6, { size: 58, depth: 0.42 });

  const getPointY: Profile = (x) =>
    shoreY + 2 - smoothstep(330, 560, x) * 30 - smoothstep(600, 900, x) * 26;
  drawTreeLine(stage, getPointY, { size: 190, depth: 0.24, left: 600 });
  const grass = shadeColor(stage, VEGETATION[stage.season].grass, 0.2, 0.6);
  fillPath(stage, grass, getProfilePath(getPointY, shoreY + 2));
  drawHouse(
    stage,
    { x: 590, y: shoreY - 20, size: 108, depth: 0.12 },
    random.pick(["#d8503a", "#d8503a", "#b87a44", "#f0c04c"]),
    "#4a4450",
  );
  drawSeasonalTree(stage, { x: 470, y: shoreY - 16, size: 130, depth: 0.18 });
  for (const x of [385, 430, 720, 770, 860]) {
    drawRock(stage, { x, y: shoreY, size: random.float(12, 26), depth: 0.2 });
  }
  drawWater(stage, shoreY, 0.28);
  drawMist(stage, shoreY + 30, 110, 0.05);
  const canoe = { x: random.float(380, 520), y: shoreY + 250, size: 52, depth: 0.15 };
  if (stage.season !== "winter" && stage.weather !== "storm" && !stage.occasion)
    drawCanoe(stage, canoe);

  const bank = createProfile(stage, 1790, 1940, 50);
  drawForeground(stage, bank);
  drawFramingTrees(stage, bank);
}
