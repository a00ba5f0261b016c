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

/** Black that fades in from 30% of the way to a corner, and is 90% opaque there at strength 1. */
const VIGNETTE_SHADER = `
  uniform float2 size;
  uniform float strength;

  half4 main(float2 position) {
    float cornerShare = length(position / size - 0.5) * sqrt(2.0);
    return half4(0, 0, 0, 0.9 * strength * smoothstep(0.3, 1.0, cornerShare));
  }`;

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
    // The native saveLayer reads freed memory if its bounds are a plain object.
    const bounds = Skia.XYWHRect(0, 0, size.width, size.height);
    canvas.saveLayer(paint, bounds);
  });
}

function drawVignette({ Skia }: Graphics, canvas: SkCanvas, size: Size, strength: number): void {
  const effect = Skia.RuntimeEffect.Make(VIGNETTE_SHADER);
  if (!effect) throw new Error("Cannot compile VIGNETTE_SHADER");
  runWithDisposal((track) => {
    const paint = track(Skia.Paint());
    paint.setShader(track(track(effect).makeShader([size.width, size.height, strength])));
    canvas.drawRect({ x: 0, y: 0, ...size }, paint);
  });
}
