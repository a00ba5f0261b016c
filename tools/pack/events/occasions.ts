import type { Occasion, Stage } from "../core/stage";
import { drawBirthdayForeground } from "./birthday";
import { drawChristmasForeground, drawChristmasSky } from "./christmas";
import { drawHalloweenForeground, drawHalloweenSky } from "./halloween";
import { drawNewYearForeground, drawNewYearSky } from "./newYear";

interface Decorations {
  drawSky?: (stage: Stage, skylineY: number) => void;
  drawForeground: (stage: Stage) => void;
}

const DECORATIONS: Record<Occasion, Decorations> = {
  christmas: { drawSky: drawChristmasSky, drawForeground: drawChristmasForeground },
  birthday: { drawForeground: drawBirthdayForeground },
  "new-year": { drawSky: drawNewYearSky, drawForeground: drawNewYearForeground },
  halloween: { drawSky: drawHalloweenSky, drawForeground: drawHalloweenForeground },
};

/** Draws the occasion's elements that lie behind the land, and so reflect in water. */
export function drawSkyDecorations(stage: Stage, skylineY: number): void {
  if (stage.occasion) DECORATIONS[stage.occasion].drawSky?.(stage, skylineY);
}

export function drawForegroundDecorations(stage: Stage): void {
  if (stage.occasion) DECORATIONS[stage.occasion].drawForeground(stage);
}
