import path from "node:path";
import sharp from "sharp";
import { type Category, listWallpapers } from "../categories/category";
import { getCyclic } from "../core/math";
import { COVER_DIRECTORY, PACK_DIRECTORY } from "./layout";

const SAMPLE_SIZE = { width: 160, height: 288 };
/** Indexes relative to the cover's, spread out so that the scenes differ. */
const SAMPLE_OFFSETS = [5, 10, 15, 20];

/** Writes four of a built category's thumbnails side by side, for its download card. */
export async function writeSampleStrip(category: Category): Promise<void> {
  const wallpapers = listWallpapers(category);
  const samples = SAMPLE_OFFSETS.map((offset) => {
    const { slug } = getCyclic(wallpapers, category.coverIndex + offset);
    const thumbnailPath = path.join(PACK_DIRECTORY, category.id, `${slug}.thumb.webp`);
    return sharp(thumbnailPath)
      .resize({ ...SAMPLE_SIZE, position: "bottom" })
      .png()
      .toBuffer();
  });
  await sharp(await Promise.all(samples), { join: { across: samples.length } })
    .webp({ quality: 72 })
    .toFile(path.join(COVER_DIRECTORY, `${category.id}.samples.webp`));
}
