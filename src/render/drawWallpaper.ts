import type { SkCanvas, SkImage } from "@shopify/react-native-skia";

import type { EffectSet } from "../domain/effects";
import type { Size } from "../domain/fields";
import type { Graphics } from "../services/images";
import { createColorMatrix } from "./colorMatrix";
import { getCoverScale } from "./crop";
import { runWithDisposal } from "./disposal";

/** Shows through the transparent pixels of a source. */
export const MATTE_COLOR = "#FFFFFF";

/** One step of `blur` is a sigma of 1 on a canvas of this width. */
const BLUR_REFERENCE_WIDTH = 400;
const MAX_VIGNETTE_OPACITY = 0.9;
/** Relative to the distance from the center to a corner. */
const VIGNETTE_INNER_RADIUS = 0.3;
const VIGNETTE_STOPS = [0, 0.25, 0.5, 0.75, 1];

export interface WallpaperDrawing {
  image: SkImage;
  size: Size;
  effects: EffectSet | null;
}

/**
 * Covers `size` with the centered `image` and applies `effects`. The live preview, a saved copy
 * and the applied wallpaper are all drawn by this function.
 */
export function drawWallpaper(
  graphics: Graphics,
  canvas: SkCanvas,
  drawing: WallpaperDrawing,
): void {
  const { image, size, effects } = drawing;
  if (!effects) {
    drawImage(graphics, canvas, image, size);
    return;
  }
  beginFilterLayer(graphics, canvas, size, effects);
  drawImage(graphics, canvas, image, size);
  canvas.restore();
  if (effects.vignette > 0) drawVignette(graphics, canvas, size, effects.vignette);
}

function drawImage(
  { Skia, FilterMode, MipmapMode }: Graphics,
  canvas: SkCanvas,
  image: SkImage,
  size: Size,
): void {
  const scale = getCoverScale({ width: image.width(), height: image.height() }, size);
  const width = size.width / scale;
  const height = size.height / scale;
  const crop = { x: (image.width() - width) / 2, y: (image.height() - height) / 2, width, height };
  canvas.drawColor(Skia.Color(MATTE_COLOR));
  canvas.drawImageRectOptions(
    image,
    crop,
    { x: 0, y: 0, ...size },
    FilterMode.Linear,
    MipmapMode.None,
  );
}

/** Starts a layer that gets the color effects and the blur when the canvas is restored. */
function beginFilterLayer(
  { Skia, TileMode }: Graphics,
  canvas: SkCanvas,
  size: Size,
  effects: EffectSet,
): void {
  const sigma = (effects.blur * size.width) / BLUR_REFERENCE_WIDTH;
  runWithDisposal((track) => {
    const paint = track(Skia.Paint());
    paint.setColorFilter(track(Skia.ColorFilter.MakeMatrix(createColorMatrix(effects))));
    // Clamping repeats the edge pixels, so that the blur does not fade at the edges.
    if (sigma > 0)
      paint.setImageFilter(track(Skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Clamp)));
    canvas.saveLayer(paint, { x: 0, y: 0, ...size });
  });
}

function drawVignette(
  { Skia, TileMode }: Graphics,
  canvas: SkCanvas,
  size: Size,
  strength: number,
): void {
  const colors = VIGNETTE_STOPS.map((stop) =>
    Float32Array.of(0, 0, 0, strength * MAX_VIGNETTE_OPACITY * stop * stop * (3 - 2 * stop)),
  );
  const positions = VIGNETTE_STOPS.map(
    (stop) => VIGNETTE_INNER_RADIUS + stop * (1 - VIGNETTE_INNER_RADIUS),
  );

  runWithDisposal((track) => {
    // The circle through the corners of the unit square, stretched to the canvas.
    const matrix = track(Skia.Matrix());
    matrix.scale(size.width, size.height);
    const center = { x: 0.5, y: 0.5 };
    const paint = track(Skia.Paint());
    paint.setShader(
      track(
        Skia.Shader.MakeRadialGradient(
          center,
          Math.SQRT1_2,
          colors,
          positions,
          TileMode.Clamp,
          matrix,
        ),
      ),
    );
    canvas.drawRect({ x: 0, y: 0, width: size.width, height: size.height }, paint);
  });
}
