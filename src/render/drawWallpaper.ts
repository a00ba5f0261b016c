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
/** A Gaussian blur reads no pixel that is further away than this many sigmas. */
const BLUR_RADIUS_IN_SIGMAS = 3;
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
  drawImage(graphics, canvas, drawing);
  if (drawing.effects && drawing.effects.vignette > 0) {
    drawVignette(graphics, canvas, drawing.size, drawing.effects.vignette);
  }
}

function drawImage(
  { Skia, BlendMode, FilterMode, MipmapMode, TileMode }: Graphics,
  canvas: SkCanvas,
  { image, size, effects }: WallpaperDrawing,
): void {
  const imageSize = { width: image.width(), height: image.height() };
  const scale = getCoverScale(imageSize, size);
  const sigma = ((effects?.blur ?? 0) * size.width) / BLUR_REFERENCE_WIDTH;
  // The mirrored image continues into this margin, so that the blur does not fade at the edges.
  const margin = Math.ceil(sigma * BLUR_RADIUS_IN_SIGMAS);

  runWithDisposal((track) => {
    const matrix = track(Skia.Matrix());
    matrix.translate(
      (size.width - imageSize.width * scale) / 2,
      (size.height - imageSize.height * scale) / 2,
    );
    matrix.scale(scale, scale);
    const imageShader = track(
      image.makeShaderOptions(
        TileMode.Mirror,
        TileMode.Mirror,
        FilterMode.Linear,
        MipmapMode.None,
        matrix,
      ),
    );
    const matteShader = track(Skia.Shader.MakeColor(Skia.Color(MATTE_COLOR)));

    const paint = track(Skia.Paint());
    paint.setShader(track(Skia.Shader.MakeBlend(BlendMode.SrcOver, matteShader, imageShader)));
    if (effects)
      paint.setColorFilter(track(Skia.ColorFilter.MakeMatrix(createColorMatrix(effects))));
    if (sigma > 0)
      paint.setImageFilter(track(Skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Decal)));
    canvas.drawRect(
      { x: -margin, y: -margin, width: size.width + 2 * margin, height: size.height + 2 * margin },
      paint,
    );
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
