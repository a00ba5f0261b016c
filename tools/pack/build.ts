import { copyFile, mkdir, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { categories, getCategory } from "./categories";
import { type Category, listWallpapers, type Wallpaper } from "./categories/category";
import { getCyclic } from "./core/math";
import {
  CATALOG_PATH,
  COVER_DIRECTORY,
  IMAGE_SIZE,
  MANIFEST_PATH,
  PACK_DIRECTORY,
  STARTER_DIRECTORY,
  STARTER_SIZE,
  STRIP_PATH,
} from "./output/layout";
import { createCatalog, createManifest } from "./output/manifest";
import { drawMosaic } from "./output/mosaic";
import { runRenderJobs } from "./output/runRenderJobs";
import { writeSampleStrip } from "./output/sampleStrip";
import { starters } from "./starters";

/** These keep the pack under 80 MB and the starters near 2 MB. */
const IMAGE_TARGET_BYTE_SIZE = 138_000;
const STARTER_TARGET_BYTE_SIZE = 112_000;

const STARTER_ARGUMENT = "starter";
/** The Pro categories without a starter, which the purchase screen still shows at full size. */
const PREVIEW_CATEGORY_IDS = ["space", "abstract"];
const STRIP_CATEGORY_IDS = ["dawn", "clear", "spring", "autumn", "dusk", "storm", "cold", "space"];

function getCover(category: Category): Wallpaper {
  return getCyclic(listWallpapers(category), category.coverIndex);
}

async function buildCategory(category: Category): Promise<void> {
  const directory = path.join(PACK_DIRECTORY, category.id);
  await rm(directory, { recursive: true, force: true });
  await mkdir(directory, { recursive: true });
  await runRenderJobs(
    listWallpapers(category).map(({ slug, recipe }) => ({
      recipe,
      width: IMAGE_SIZE.width,
      targetByteSize: IMAGE_TARGET_BYTE_SIZE,
      imagePath: path.join(directory, `${slug}.webp`),
      thumbnailPath: path.join(directory, `${slug}.thumb.webp`),
    })),
  );
  console.log(`Built ${directory}`);
}

/** Builds the full-screen pictures that ship in the app. */
async function buildStarters(): Promise<void> {
  const size = { width: STARTER_SIZE.width, targetByteSize: STARTER_TARGET_BYTE_SIZE };
  await runRenderJobs([
    ...starters.map(({ categoryId, recipe }) => ({
      ...size,
      recipe,
      imagePath: path.join(STARTER_DIRECTORY, `${categoryId}.webp`),
      thumbnailPath: path.join(STARTER_DIRECTORY, `${categoryId}.thumb.webp`),
    })),
    ...PREVIEW_CATEGORY_IDS.map((categoryId) => ({
      ...size,
      recipe: getCover(getCategory(categoryId)).recipe,
      imagePath: path.join(COVER_DIRECTORY, `${categoryId}.preview.webp`),
    })),
  ]);
  console.log(`Built ${STARTER_DIRECTORY}`);
}

/** Writes the files that summarize the whole pack: manifest, catalog, covers and README strip. */
async function writeSummaries(): Promise<void> {
  const manifest = await createManifest();
  await writeFile(MANIFEST_PATH, `${JSON.stringify(manifest)}\n`);
  await writeFile(CATALOG_PATH, `${JSON.stringify(createCatalog(manifest), null, 2)}\n`);
  for (const category of categories) {
    const thumbnailPath = path.join(
      PACK_DIRECTORY,
      category.id,
      `${getCover(category).slug}.thumb.webp`,
    );
    await copyFile(thumbnailPath, path.join(COVER_DIRECTORY, `${category.id}.webp`));
    await writeSampleStrip(category);
  }
  const recipes = STRIP_CATEGORY_IDS.map((id) => getCover(getCategory(id)).recipe);
  await drawMosaic(recipes, recipes.length, 270).webp({ quality: 84 }).toFile(STRIP_PATH);
}

const targets = process.argv.slice(2);
const isFullBuild = targets.length === 0;
const selectedCategories = isFullBuild
  ? categories
  : targets.filter((target) => target !== STARTER_ARGUMENT).map(getCategory);

if (isFullBuild || targets.includes(STARTER_ARGUMENT)) await buildStarters();
for (const category of selectedCategories) await buildCategory(category);
await writeSummaries();
