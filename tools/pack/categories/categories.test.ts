import { readFileSync } from "node:fs";
import { categories, getCategory } from ".";
import { packManifestSchema } from "../../../src/domain/pack";
import { MANIFEST_PATH } from "../output/layout";
import { scenes } from "../scenes";
import { listWallpapers } from "./category";

const wallpapers = categories.flatMap(listWallpapers);

test("gives every wallpaper its own title", () => {
  expect(new Set(wallpapers.map(({ title }) => title)).size).toBe(wallpapers.length);
});

test("gives every wallpaper its own seed", () => {
  expect(new Set(wallpapers.map(({ recipe }) => recipe.seed)).size).toBe(wallpapers.length);
});

test("uses every scene", () => {
  expect(new Set(wallpapers.map(({ recipe }) => recipe.scene))).toEqual(
    new Set(Object.keys(scenes)),
  );
});

test("lists the same wallpapers as the committed manifest", () => {
  const manifest = packManifestSchema.parse(JSON.parse(readFileSync(MANIFEST_PATH, "utf8")));
  const names = manifest.categories.flatMap(({ files }) => files.map(({ name }) => name));
  expect(wallpapers.map(({ slug }) => `${slug}.webp`)).toEqual(names);
});

test("names the valid IDs when a category ID is unknown", () => {
  expect(() => getCategory("sunset")).toThrow(/"sunset".*clear, cloudy/);
});
