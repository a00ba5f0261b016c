import { type Color, mixColors, WHITE } from "../core/color";
import { getCyclic, linspace } from "../core/math";
import {
  createHorizontalGradient,
  drawAt,
  fillEllipse,
  fillPath,
  fillRect,
  strokePath,
} from "../core/shapes";
import { type Placement, shadeColor, type Stage } from "../core/stage";
import { LAMP } from "../land/materials";
import { areLampsLit, drawLampGlow, drawSmoke, drawWindow, getRoofColor } from "./houses";

const ENVELOPE_PALETTES = [
  ["#f0483c", "#fff2dc"],
  ["#ffc23c", "#f5702c", "#e0384c"],
  ["#24a8b8", "#fff2dc", "#ffc23c"],
  ["#7a5ce0", "#ff8fb0", "#fff2dc"],
  ["#2c6ad0", "#ffd24a"],
];

export function drawHotAirBalloon(stage: Stage, balloon: Placement): void {
  const { depth } = balloon;
  const colors = stage.random.pick(ENVELOPE_PALETTES);
  // The burner lights the envelope, so it keeps its colors under any sky.
  const shadeEnvelope = (color: Color, exposure: number): Color =>
    mixColors(shadeColor(stage, color, depth, exposure), color, 0.45 * exposure * (1 - depth));
  drawAt(stage, balloon, () => {
    [1, 0.88, 0.68, 0.43, 0.15].forEach((share, index) => {
      const stops = [0.9, 1, 0.6, 0].map((exposure) =>
        shadeEnvelope(getCyclic(colors, index), exposure),
      );
      const [wide, narrow] = [share * 55, share * 8];
      const gore = `M0-100C${wide}-100 ${wide * 0.9}-52 ${narrow}-18H${-narrow}C${-wide * 0.9}-52 ${-wide}-100 0-100`;
      fillPath(stage, createHorizontalGradient(stage, -40, 40, stops), gore);
    });
    strokePath(
      stage,
      shadeColor(stage, "#4a3028", depth, 0),
      0.6,
      "M-7-18L-4-6M7-18L4-6M-2-18V-6M2-18V-6",
    );
    fillPath(stage, shadeColor(stage, "#8a5a34", depth, 0.5), "M-5.5-7H5.5L4.5 1H-4.5Z");
    fillEllipse(stage, LAMP, { x: 0, y: -15 }, 1.4, 3);
    drawLampGlow(stage, { x: 0, y: -24 }, 34);
  });
}

/** Draws a steam train that heads left from the placement. */
export function drawTrain(stage: Stage, train: Placement): void {
  const { depth } = train;
  const livery = shadeColor(
    stage,
    stage.random.pick(["#d0382e", "#1f7a5c", "#2c54a0"]),
    depth,
    0.8,
  );
  const iron = shadeColor(stage, "#262838", depth, 0.2);
  drawAt(stage, train, () => {
    for (const x of [230, 450, 670, 890]) {
      fillRect(stage, livery, { x, y: -80, width: 205, height: 62 });
      fillPath(
        stage,
        shadeColor(stage, getRoofColor(stage, "#4a4858"), depth, 0.6),
        `M${x - 5}-79q4-13 20-13h175q16 0 20 13Z`,
      );
      for (const offset of linspace(14, 167, 5))
        drawWindow(stage, { x: x + offset, y: -69, width: 24, height: 24 }, depth);
      for (const offset of [26, 54, 152, 180])
        fillEllipse(stage, iron, { x: x + offset, y: -11 }, 11);
    }
    strokePath(stage, iron, 7, "M10-20H1090");
    fillPath(
      stage,
      iron,
      "M-16-2L14-26V-62Q14-72 30-72L26-108H54L50-72H78Q88-96 100-72H140V-22H14V-2ZM126-96V-104H216V-96Z",
    );
    fillRect(stage, livery, { x: 136, y: -96, width: 72, height: 74 });
    drawWindow(stage, { x: 152, y: -86, width: 34, height: 26 }, depth);
    for (const x of [44, 92, 138, 184]) fillEllipse(stage, iron, { x, y: -19 }, 19);
    fillEllipse(stage, areLampsLit(stage) ? LAMP : WHITE, { x: 11, y: -58 }, 7);
    drawLampGlow(stage, { x: 4, y: -58 }, 110);
    for (const drift of [520, 600, 700]) drawSmoke(stage, { x: 40, y: -116 }, 260, drift);
  });
}
