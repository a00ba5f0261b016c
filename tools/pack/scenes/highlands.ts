import { lerp, linspace, smoothstep } from "../core/math";
import { type Stage } from "../core/stage";
import { drawCliffs, drawRimShrubs, getGranite, getMesaTopY } from "../land/cliffs";
import { drawBackdrop, drawFramingTrees, drawMassif, drawRidgeSequence } from "../land/composition";
import {
  createProfile,
  drawForeground,
  drawRock,
  drawTreeLine,
  drawWoodedRidge,
  type Profile,
} from "../land/hills";
import { drawDistantRange, drawMountains } from "../land/mountains";
import { drawDeer } from "../props/animals";
import { drawCamp, drawHiker } from "../props/camp";
import { drawCastle, drawLookoutTower } from "../props/landmarks";
import { drawHotAirBalloon } from "../props/vehicles";
import { drawCumulus } from "../sky/clouds";
import { drawSky } from "../sky/sky";
import { drawMist } from "../sky/weather";

/** A high peak above forested ridges, with a camp, a deer or a hiker in front. */
export function drawPeaks(stage: Stage): void {
  const { random } = stage;
  const baseY = random.float(1430, 1520);
  drawSky(stage, baseY - 400);
  drawDistantRange(stage, baseY - 40, 360);
  drawMassif(stage, baseY, random.float(620, 760), 0.42);
  drawRidgeSequence(stage, baseY - 90, 1700, 3);
  drawMist(stage, 1700, 190, 0.6);
  const ground = createProfile(stage, random.float(1740, 1860), random.float(1700, 1780), 50);
  drawForeground(stage, ground);
  drawFramingTrees(stage, ground);
  const subject = random.pick(["camp", "camp", "deer", "hiker"]);
  const x = random.float(540, 620);
  if (stage.occasion) return;
  if (subject === "camp") drawCamp(stage, { x, y: ground(x) + 60, size: 125, depth: 0.04 });
  if (subject === "deer") drawDeer(stage, { x, y: ground(x) + 16, size: 220, depth: 0.02 });
  if (subject === "hiker") drawHiker(stage, { x, y: ground(x) + 14, size: 170, depth: 0.02 });
}

/** A fire lookout on a knoll above receding ridges. */
export function drawLookout(stage: Stage): void {
  const { random } = stage;
  const baseY = random.float(1230, 1320);
  drawSky(stage, baseY - 180);
  drawBackdrop(stage, baseY);
  drawRidgeSequence(stage, baseY - 50, 1620, 4);
  drawMist(stage, 1520, 150, 0.2);
  const x = random.float(480, 680);
  const summitY = random.float(1560, 1640);
  const knoll: Profile = (sampleX) => summitY + smoothstep(30, 620, Math.abs(sampleX - x)) * 300;
  drawTreeLine(stage, knoll, { size: 210, depth: 0.12, right: x - 170 });
  drawTreeLine(stage, knoll, { size: 210, depth: 0.12, left: x + 170 });
  drawLookoutTower(stage, { x, y: summitY, size: random.float(400, 500), depth: 0.08 });
  drawForeground(stage, knoll);
  for (const offset of [-95, 100, 30]) {
    drawRock(stage, { x: x + offset, y: summitY + 44, size: random.float(34, 62), depth: 0.06 });
  }
  drawFramingTrees(stage, () => 1980);
}

/** A castle on a crag that rises from the forest. */
export function drawCastleCrag(stage: Stage): void {
  const { random } = stage;
  drawSky(stage, 1170);
  drawBackdrop(stage, 1400);
  drawRidgeSequence(stage, 1360, 1500, 2);
  const crag = { x: random.float(470, 620), height: random.float(300, 400), radius: 200 };
  const baseY = 1720;
  const spur = { x: crag.x - 240, height: crag.height * 0.55, radius: 70 };
  const castle = {
    x: crag.x,
    y: getMesaTopY(baseY, crag),
    size: random.float(400, 450),
    depth: 0.2,
  };
  drawCastle(stage, castle);
  drawCliffs(stage, {
    baseY,
    depth: 0.26,
    mesas: [crag, spur],
    material: getGranite(stage),
    screeShare: 0.4,
    baseMist: 0.6,
  });
  drawRimShrubs(stage, crag, baseY, 42);
  drawMist(stage, 1620, 130, 0.3);
  drawWoodedRidge(stage, createProfile(stage, 1660, 1710, 70), 0.24, 120);
  const ground = createProfile(stage, 1850, 1940, 60);
  drawForeground(stage, ground);
  drawFramingTrees(stage, (x) => ground(x) + 40);
}

/** Hot-air balloons above a sea of clouds. */
export function drawBalloonFlight(stage: Stage): void {
  const { random } = stage;
  drawSky(stage, 1270);
  drawDistantRange(stage, 1500, 260);
  drawCumulus(stage, { x: 400, baseY: 1620, width: 1300, height: 200 });
  const summits = [{ x: random.float(150, 750), height: random.float(480, 580) }];
  drawMountains(stage, { baseY: 1720, depth: 0.5, summits, snowLine: 0.3 });
  drawMist(stage, 1690, 260, 1.3);
  drawMist(stage, 1900, 420, 1.6);
  linspace(0, 1, 3).forEach((nearness, row) => {
    const height = lerp(240, 440, nearness);
    for (const x of row === 1 ? [130, 780] : [row === 0 ? 640 : 300]) {
      drawCumulus(stage, {
        x,
        baseY: lerp(1730, 2200, nearness),
        width: row === 1 ? 760 : 1300,
        height,
      });
    }
  });
  const x = random.float(480, 620);
  drawHotAirBalloon(stage, { x: random.float(740, 830), y: 1340, size: 80, depth: 0.55 });
  drawHotAirBalloon(stage, {
    x: random.float(90, 200),
    y: random.float(900, 1000),
    size: 100,
    depth: 0.5,
  });
  drawHotAirBalloon(stage, {
    x: random.float(160, 280),
    y: random.float(1420, 1560),
    size: 200,
    depth: 0.25,
  });
  drawHotAirBalloon(stage, {
    x,
    y: random.float(1130, 1260),
    size: random.float(380, 470),
    depth: 0.04,
  });
}
