import { writeFile } from "node:fs/promises";
import sharp, { type Sharp } from "sharp";
import { drawWallpaper, type Recipe } from "../drawWallpaper";
import { THUMBNAIL_SIZE } from "./layout";

export interface RenderJob {
  recipe: Recipe;
  width: number;
  /** The image gets the highest quality that fits in this many bytes. */
  targetByteSize: number;
  imagePath: string;
  thumbnailPath?: string;
}

/** WebP qualities, each giving a file about 20% smaller than the one before. */
const QUALITIES = [94, 91, 88, 84, 79, 72, 62];
const SIZE_RATIO_PER_STEP = 0.8;

async function encodeWithinSize(image: Sharp, targetByteSize: number): Promise<Buffer> {
  const lastIndex = QUALITIES.length - 1;
  let index = 0;
  for (;;) {
    const encoded = await image
      .clone()
      .webp({ quality: QUALITIES[index], preset: "photo" })
      .toBuffer();
    if (encoded.length <= targetByteSize || index === lastIndex) return encoded;
    const stepCount = Math.log(targetByteSize / encoded.length) / Math.log(SIZE_RATIO_PER_STEP);
    index = Math.min(lastIndex, index + Math.max(1, Math.round(stepCount)));
  }
}

/** Draws `job.recipe` and writes its image and thumbnail. */
export async function encodeWallpaper(job: RenderJob): Promise<void> {
  const canvas = drawWallpaper(job.recipe, job.width);
  const raw = { width: canvas.width, height: canvas.height, channels: 4 } as const;
  const image = sharp(canvas.data(), { raw }).removeAlpha();
  await writeFile(job.imagePath, await encodeWithinSize(image, job.targetByteSize));
  if (job.thumbnailPath) {
    await image.resize(THUMBNAIL_SIZE).webp({ quality: 72, effort: 6 }).toFile(job.thumbnailPath);
  }
}
