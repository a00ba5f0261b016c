import sharp from "sharp";

export interface SampleImageOptions {
  width?: number;
  height?: number;
  /** A CSS color. */
  color?: string;
  format?: "jpeg" | "png" | "webp" | "avif";
  /** The EXIF orientation, 1 to 8. `width` and `height` are those of the stored pixels. */
  orientation?: number;
}

/** Encodes an image of one color. */
export async function createSampleImage({
  width = 90,
  height = 160,
  color = "#3366cc",
  format = "jpeg",
  orientation,
}: SampleImageOptions = {}): Promise<Uint8Array> {
  const image = sharp({ create: { width, height, channels: 4, background: color } });
  if (orientation) image.withMetadata({ orientation });
  return new Uint8Array(await image.toFormat(format).toBuffer());
}

/** The period of `getSampleColor`. */
export const SAMPLE_COLOR_COUNT = 360;

/** Returns a CSS color that differs clearly from those of the neighboring indexes. */
export function getSampleColor(index: number): string {
  return `hsl(${(index * 137) % SAMPLE_COLOR_COUNT}, 80%, ${35 + (index % 3) * 15}%)`;
}
