import { mkdir } from "node:fs/promises";
import path from "node:path";
import { categories, getCategory } from "./categories";
import { listWallpapers } from "./categories/category";
import { drawMosaic } from "./output/mosaic";

const OUTPUT_DIRECTORY = "screenshots/pack";

const categoryIds = process.argv.slice(2);
await mkdir(OUTPUT_DIRECTORY, { recursive: true });
for (const category of categoryIds.length > 0 ? categoryIds.map(getCategory) : categories) {
  const recipes = listWallpapers(category).map(({ recipe }) => recipe);
  const outputPath = path.join(OUTPUT_DIRECTORY, `${category.id}.jpg`);
  await drawMosaic(recipes, 9, 216).jpeg({ quality: 90 }).toFile(outputPath);
  console.log(outputPath);
}
