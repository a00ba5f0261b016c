import { createHash } from "node:crypto";
import { readFile } from "node:fs/promises";
import path from "node:path";
import {
  PACK_VERSION,
  type PackBlob,
  type PackFile,
  type PackManifest,
} from "../../../src/domain/pack";
import { categories } from "../categories";
import { listWallpapers } from "../categories/category";
import { starters } from "../starters";
import { IMAGE_SIZE, PACK_DIRECTORY, STARTER_SIZE } from "./layout";

export interface PackCatalog {
  version: number;
  categories: { categoryId: string; assetCount: number; byteSize: number }[];
  starters: { categoryId: string; title: string; width: number; height: number }[];
}

export async function describeBlob(directory: string, name: string): Promise<PackBlob> {
  const bytes = await readFile(path.join(directory, name));
  return { name, byteSize: bytes.length, md5: createHash("md5").update(bytes).digest("hex") };
}

/** Describes the files of every category, which must all be on disk. */
export async function createManifest(): Promise<PackManifest> {
  const manifest: PackManifest = { version: PACK_VERSION, categories: [] };
  for (const category of categories) {
    const directory = path.join(PACK_DIRECTORY, category.id);
    const files = listWallpapers(category).map(async ({ slug, title }) => ({
      ...(await describeBlob(directory, `${slug}.webp`)),
      ...IMAGE_SIZE,
      title,
      thumbnail: await describeBlob(directory, `${slug}.thumb.webp`),
    }));
    manifest.categories.push({ categoryId: category.id, files: await Promise.all(files) });
  }
  return manifest;
}

/** Returns the total size of `files` and their thumbnails. */
export function sumByteSizes(files: readonly PackFile[]): number {
  return files.reduce((sum, file) => sum + file.byteSize + file.thumbnail.byteSize, 0);
}

/** Returns the summary that ships in the app. */
export function createCatalog(manifest: PackManifest): PackCatalog {
  return {
    version: manifest.version,
    categories: manifest.categories.map(({ categoryId, files }) => ({
      categoryId,
      assetCount: files.length,
      byteSize: sumByteSizes(files),
    })),
    starters: starters.map(({ categoryId, title }) => ({ categoryId, title, ...STARTER_SIZE })),
  };
}
