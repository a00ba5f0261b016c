import { applyAlpha, type Color } from "../core/color";
import { lerp, linspace } from "../core/math";
import {
  createHorizontalGradient,
  drawAt,
  drawClipped,
  drawEmissive,
  drawGlow,
  fillEllipse,
  fillPath,
  fillRect,
  strokePath,
  type Paint,
} from "../core/shapes";
import { type Placement, shadeColor, type Stage } from "../core/stage";
import { LAMP } from "../land/materials";
import { areLampsLit, drawLampGlow, drawWindow, getRoofColor } from "./houses";

/** Returns the paint of a round tower centered on x = 0. */
function shadeCylinder(stage: Stage, albedo: Color, depth: number, radius: number): Paint {
  const stops = [0.85, 1, 0.7, 0.1, 0].map((exposure) =>
    shadeColor(stage, albedo, depth, exposure),
  );
  return createHorizontalGradient(stage, -radius, radius, stops);
}

export function drawLighthouse(stage: Stage, lighthouse: Placement): void {
  const { depth } = lighthouse;
  const accent = stage.random.pick(["#e03a34", "#e03a34", "#24406a"]);
  const bandCount = stage.random.integer(1, 3);
  const tower = "M-12 1L-7-74H7L12 1Z";
  const iron = shadeColor(stage, "#303448", depth, 0.2);
  drawAt(stage, lighthouse, () => {
    fillPath(stage, shadeCylinder(stage, "#fffaf0", depth, 11), tower);
    drawClipped(stage, tower, () => {
      const bandHeight = 74 / (bandCount * 2 + 1);
      for (let band = 0; band < bandCount; band++) {
        const y = -74 + bandHeight * (band * 2 + 1);
        fillPath(
          stage,
          shadeCylinder(stage, accent, depth, 11),
          `M-13 ${y}q13-3 26 0v${bandHeight}q-13-3-26 0Z`,
        );
      }
    });
    fillPath(stage, iron, "M-7-72L-11-77H11L7-72ZM-4 1V-7a2.5 2.5 0 0 1 5 0V1Z");
    for (const y of [-36, -66]) drawWindow(stage, { x: -2.6, y, width: 3, height: 4.6 }, depth);
    const glass = areLampsLit(stage) ? "#fff2c0" : shadeColor(stage, "#a8d8f0", depth, 1);
    fillRect(stage, glass, { x: -5.5, y: -89, width: 11, height: 12 });
    strokePath(
      stage,
      iron,
      0.6,
      "M-10.5-77v-5h21v5M-5.5-77v-12M-2-77v-12M2-77v-12M5.5-77v-12M0-96v-6",
    );
    fillPath(stage, shadeCylinder(stage, accent, depth, 8), "M-8-89Q-6-96 0-97Q6-96 8-89Z");
    if (!areLampsLit(stage)) return;
    drawEmissive(stage, () => {
      const beam = createHorizontalGradient(stage, 0, -230, [
        applyAlpha("#ffe6a8", 0.2),
        applyAlpha("#ffe6a8", 0),
      ]);
      for (const spread of [10, 17, 24, 31])
        fillPath(stage, beam, `M0-85L-230 ${-98 - spread}v${spread * 2}L0-82Z`);
      drawGlow(stage, LAMP, { x: 0, y: -84 }, 42, 0.9);
    });
  });
}

export function drawWindmill(stage: Stage, windmill: Placement): void {
  const { depth } = windmill;
  const rotation = stage.random.float(0.3, 1.2);
  const timber = shadeColor(stage, "#4a3028", depth, 0.3);
  const walls = stage.random.pick(["#f5ead8", "#b8583c", "#7a6458"]);
  drawAt(stage, windmill, () => {
    fillPath(stage, shadeCylinder(stage, walls, depth, 16), "M-18 1L-9-58H9L18 1Z");
    fillPath(
      stage,
      shadeCylinder(stage, getRoofColor(stage, "#5a4450"), depth, 12),
      "M-12-57Q-9-71 0-73Q9-71 12-57Z",
    );
    strokePath(
      stage,
      timber,
      0.9,
      "M-23-17H23M-23-22H23M-23-22v5l7 8M23-22v5l-7 8M-12-22v5M0-22v5M12-22v5",
    );
    fillPath(stage, timber, "M-5 1V-8a3.5 3.5 0 0 1 7 0V1Z");
    drawWindow(stage, { x: -4, y: -38, width: 5, height: 7 }, depth);
    stage.context.translate(-2, -61);
    stage.context.rotate(rotation);
    for (let sail = 0; sail < 4; sail++) {
      stage.context.rotate(Math.PI / 2);
      fillPath(stage, applyAlpha(shadeColor(stage, "#fff6e4", depth, 0.9), 0.88), "M9 0H48V10H9Z");
      strokePath(
        stage,
        timber,
        0.45,
        `M9 5H48M9 10H48${linspace(9, 48, 9)
          .map((x) => `M${x} 0v10`)
          .join("")}`,
      );
      strokePath(stage, timber, 1.4, "M0 0H50");
    }
    fillEllipse(stage, timber, { x: 0, y: 0 }, 2.4);
  });
}

export function drawLookoutTower(stage: Stage, tower: Placement): void {
  const { depth } = tower;
  const timber = shadeColor(stage, "#5a3a2c", depth, 0.1);
  drawAt(stage, tower, () => {
    const braces = [0, 1, 2].map((level) => {
      const [lower, upper] = [20 - level * 3, 17 - level * 3];
      const y = -level * 21;
      return `M${-lower} ${y}L${upper} ${y - 21}H${-upper}L${lower} ${y}`;
    });
    strokePath(stage, timber, 1, braces.join(""));
    strokePath(stage, timber, 2.2, "M-21 6L-11-63M21 6L11-63M-24-64H24");
    fillPath(stage, shadeColor(stage, "#c89a68", depth, 0.7), "M-16-64V-85H16V-64Z");
    for (const x of [-14, -4.2, 5.6])
      drawWindow(stage, { x, y: -82, width: 8.4, height: 9 }, depth);
    strokePath(
      stage,
      timber,
      0.7,
      `M-24-71H24M0-97v-9${linspace(-24, 24, 9)
        .map((x) => `M${x}-64v-7`)
        .join("")}`,
    );
    const roof = getRoofColor(stage, "#8a4034");
    fillPath(stage, shadeColor(stage, roof, depth, 0.1), "M-25-84L0-98L25-84Z");
    fillPath(stage, shadeColor(stage, roof, depth, 0.9), "M-25-84L0-98L-6-84Z");
  });
}

export function drawPagoda(stage: Stage, pagoda: Placement): void {
  const { depth } = pagoda;
  const storeyCount = stage.random.integer(3, 5);
  const tiles = shadeColor(stage, getRoofColor(stage, "#3c5560"), depth, 0.5);
  drawAt(stage, pagoda, () => {
    fillPath(stage, shadeColor(stage, "#a09a98", depth, 0.5), "M-24 6L-21-2H21L24 6Z");
    for (let storey = 0; storey < storeyCount; storey++) {
      const y = -2 - storey * 16;
      const half = 15 - storey * 1.7;
      const eave = half + 13;
      fillRect(stage, shadeColor(stage, "#e2432e", depth, 0.9), {
        x: -half,
        y: y - 12,
        width: half * 2,
        height: 12,
      });
      fillRect(stage, shadeColor(stage, "#c0342a", depth, 0), {
        x: half * 0.45,
        y: y - 12,
        width: half * 0.55,
        height: 12,
      });
      for (const x of [-half * 0.75, -half * 0.15])
        drawWindow(stage, { x, y: y - 7.5, width: half * 0.4, height: 5.5 }, depth);
      strokePath(
        stage,
        shadeColor(stage, "#8a2420", depth, 0.3),
        0.6,
        `M${-half - 3} ${y}v-2.5H${half + 3}v2.5Z`,
      );
      fillPath(
        stage,
        shadeColor(stage, "#4a1c1c", depth, 0),
        `M${-eave} ${y - 13}Q${-half} ${y - 8} 0 ${y - 8.5}Q${half} ${y - 8} ${eave} ${y - 13}Z`,
      );
      const ridgeHalf = storey === storeyCount - 1 ? 0 : half - 3;
      const ridgeY = y - (storey === storeyCount - 1 ? 22 : 17);
      fillPath(
        stage,
        tiles,
        `M${-eave - 1} ${y - 14}Q${-half} ${y - 13} ${-ridgeHalf} ${ridgeY}H${ridgeHalf}Q${half} ${y - 13} ${eave + 1} ${y - 14}Q0 ${y - 8.5} ${-eave - 1} ${y - 14}`,
      );
    }
    const top = -7 - storeyCount * 16;
    const rings = linspace(4, 12, 5).map((rise) => `M-1.4 ${top - rise}h2.8`);
    strokePath(
      stage,
      shadeColor(stage, "#d9a441", depth, 0.7),
      0.9,
      `M0 ${top}v-18${rings.join("")}`,
    );
  });
}

export function drawTorii(stage: Stage, gate: Placement): void {
  drawAt(stage, gate, () => {
    const frame =
      "M-40 0L-34-86H-26L-30 0ZM40 0L34-86H26L30 0ZM-50-68H50V-61H-50ZM-3-86H3V-66H-3ZM-55-93Q0-84 55-93L52-85Q0-78-52-85Z";
    fillPath(stage, shadeColor(stage, "#f0482c", gate.depth, 0.8), frame);
    const trim = "M-63-102Q0-88 63-102L58-92Q0-84-58-92ZM-42 1V-10H-28V1ZM42 1V-10H28V1Z";
    fillPath(stage, shadeColor(stage, "#2c2838", gate.depth, 0.2), trim);
  });
}

export function drawSteeple(stage: Stage, steeple: Placement, tiles: Color): void {
  const { depth } = steeple;
  const roof = getRoofColor(stage, tiles);
  drawAt(stage, steeple, () => {
    fillPath(stage, shadeColor(stage, "#fbf0dc", depth, 0.95), "M-11 0V-60H4V0Z");
    fillPath(stage, shadeColor(stage, "#fbf0dc", depth, 0.1), "M4 0V-60H12V0Z");
    fillPath(stage, shadeColor(stage, roof, depth, 0.9), "M-14-59Q-5-68 0-102L5-59Z");
    fillPath(stage, shadeColor(stage, roof, depth, 0.05), "M5-59L0-102Q6-68 15-59Z");
    const face = { x: -3.5, y: -51 };
    fillEllipse(
      stage,
      areLampsLit(stage) ? LAMP : shadeColor(stage, "#e8c878", depth, 1),
      face,
      4.2,
    );
    strokePath(stage, shadeColor(stage, "#302830", depth, 0), 0.6, "M-3.5-54v3l2 1");
    drawLampGlow(stage, face, 16);
    drawWindow(stage, { x: -6, y: -38, width: 5, height: 10 }, depth);
  });
}

function drawTurret(
  stage: Stage,
  height: number,
  radius: number,
  roof: Color,
  depth: number,
): void {
  const stone = shadeCylinder(stage, "#eadfd0", depth, radius);
  fillPath(stage, stone, `M${-radius} 2V${4 - height}l-1.2-2v-3h${radius * 2 + 2.4}v3l-1.2 2V2Z`);
  const cone = `M${-radius - 2.2} ${-height}Q${-radius * 0.3} ${-height - radius * 1.5} 0 ${-height - radius * 3.8}Q${radius * 0.3} ${-height - radius * 1.5} ${radius + 2.2} ${-height}Z`;
  fillPath(stage, shadeCylinder(stage, roof, depth, radius), cone);
  fillPath(
    stage,
    shadeColor(stage, "#e03a34", depth, 0.8),
    `M-.2 ${1 - height - radius * 3.8}v-7l6 1.6l-5.6 1.6v3.8Z`,
  );
  for (let y = 8 - height; y < -14; y += 17)
    drawWindow(stage, { x: -1.6, y, width: 2.4, height: 4.4 }, depth);
}

export function drawCastle(stage: Stage, castle: Placement): void {
  const random = stage.random.fork();
  const { depth } = castle;
  const roof = getRoofColor(stage, random.pick(["#3c5a9a", "#b8483a", "#3a7a7c"]));
  const drawTurrets = (positions: number[], maxHeight: number): void => {
    for (const x of positions) {
      const height = lerp(maxHeight, maxHeight * 0.62, Math.abs(x) / 40) * random.float(0.82, 1.08);
      drawAt(stage, { x, y: 0, size: 100 }, () =>
        drawTurret(stage, height, random.float(4, 6.4), roof, depth),
      );
    }
  };
  drawAt(stage, castle, () => {
    drawTurrets([-21, 23, random.jitter(9)], 76);
    fillPath(stage, shadeColor(stage, "#eadfd0", depth, 0.65), "M-22 0V-38H20V0Z");
    fillPath(stage, shadeColor(stage, roof, depth, 0.4), "M-24-38L-17-49H15L22-38Z");
    for (const x of linspace(-17, 12, 5))
      drawWindow(stage, { x, y: -33, width: 3, height: 6 }, depth);
    const battlements = linspace(-38, 34, 13).map((x) => `M${x}-16v-3h3.5v3Z`);
    fillPath(
      stage,
      shadeColor(stage, "#d8ccbe", depth, 0.35),
      `M-40 3V-16H40V3Z${battlements.join("")}`,
    );
    fillPath(
      stage,
      areLampsLit(stage) ? LAMP : shadeColor(stage, "#4a3028", depth, 0),
      "M-7 3V-7a4 4 0 0 1 8 0V3Z",
    );
    drawTurrets([-39, 39, 12], 40);
  });
}
