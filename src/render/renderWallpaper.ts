import type { SkImage } from "@shopify/react-native-skia";

import type { EffectSet } from "../domain/effects";
import type { Size } from "../domain/fields";
import type { Graphics } from "../services/images";
import { decodeImage, type ImageSource, type RenderServices } from "./decodeImage";
import { runWithDisposal } from "./disposal";
import { drawWallpaper, type WallpaperDrawing } from "./drawWallpaper";

const JPEG_QUALITY = 95;

/** Uses a CPU surface, which needs no Activity. The caller disposes the image. */
function rasterizeDrawing(graphics: Graphics, drawing: WallpaperDrawing): SkImage {
  const { width, height } = drawing.size;
  const surface = graphics.Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Cannot allocate a surface of ${width}x${height}`);
  return runWithDisposal((track) => {
    drawWallpaper(graphics, track(surface).getCanvas(), drawing);
    return surface.makeImageSnapshot();
  });
}

/**
 * Returns an opaque JPEG of exactly `outputSize`.
 * Rejects with an ImageDecodeError if `source` cannot be decoded.
 */
export async function renderWallpaper(
  services: RenderServices,
  source: ImageSource,
  outputSize: Size,
  effects: EffectSet | null,
): Promise<Uint8Array> {
  const { graphics } = services;
  const image = await decodeImage(services, source, outputSize);
  return runWithDisposal((track) => {
    const output = rasterizeDrawing(graphics, { image: track(image), size: outputSize, effects });
    return track(output).encodeToBytes(graphics.ImageFormat.JPEG, JPEG_QUALITY);
  });
}

/** Decodes `source` once, and returns a `data:` URI for each entry of `effectSets`. */
export async function renderThumbnails(
  services: RenderServices,
  source: ImageSource,
  size: Size,
  effectSets: readonly EffectSet[],
): Promise<string[]> {
  const { graphics } = services;
  const image = await decodeImage(services, source, size);
  return runWithDisposal((track) => {
    track(image);
    return effectSets.map((effects) => {
      const output = track(rasterizeDrawing(graphics, { image, size, effects }));
      return `data:image/jpeg;base64,${output.encodeToBase64(graphics.ImageFormat.JPEG, JPEG_QUALITY)}`;
    });
  });
}
