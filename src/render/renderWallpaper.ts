import type { EffectSet } from "../domain/effects";
import type { Size } from "../domain/fields";
import { decodeImage, type ImageSource, type RenderServices } from "./decodeImage";
import { runWithDisposal } from "./disposal";
import { drawWallpaper } from "./drawWallpaper";

const JPEG_QUALITY = 95;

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
    track(image);
    // A CPU surface needs no Activity, so this also runs in the headless task.
    const surface = graphics.Skia.Surface.Make(outputSize.width, outputSize.height);
    if (!surface) {
      throw new Error(`Cannot allocate a surface of ${outputSize.width}x${outputSize.height}`);
    }
    drawWallpaper(graphics, track(surface).getCanvas(), { image, size: outputSize, effects });
    return track(surface.makeImageSnapshot()).encodeToBytes(
      graphics.ImageFormat.JPEG,
      JPEG_QUALITY,
    );
  });
}
