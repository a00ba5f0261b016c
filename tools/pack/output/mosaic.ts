import sharp, { type Sharp } from "sharp";
import type { Recipe } from "../drawWallpaper";
import { drawWallpaper } from "../drawWallpaper";
import { HEIGHT, WIDTH } from "../core/stage";

const GAP = 6;

/** Draws `recipes` side by side, `tileWidth` pixels each, in rows of `columnCount`. */
export function drawMosaic(
  recipes: readonly Recipe[],
  columnCount: number,
  tileWidth: number,
): Sharp {
  const tileHeight = Math.round((tileWidth * HEIGHT) / WIDTH);
  const tiles = recipes.map((recipe, index) => ({
    input: Buffer.from(drawWallpaper(recipe, tileWidth).data()),
    raw: { width: tileWidth, height: tileHeight, channels: 4 as const },
    left: (index % columnCount) * (tileWidth + GAP),
    top: Math.floor(index / columnCount) * (tileHeight + GAP),
  }));
  const width = columnCount * (tileWidth + GAP) - GAP;
  const height = Math.ceil(recipes.length / columnCount) * (tileHeight + GAP) - GAP;
  return sharp({ create: { width, height, channels: 3, background: "#211f29" } }).composite(tiles);
}
