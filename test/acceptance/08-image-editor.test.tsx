import { screen } from "@testing-library/react-native";

import { addPhotos } from "../../dev/node/samplePhotos";
import { PHOTOS_CATEGORY_ID } from "../../src/domain/category";
import { getWallpaperPage } from "../../src/storage/wallpaperPages";
import { getWallpaper } from "../../src/storage/wallpapers";
import { getMaxDifference, readPixels } from "../support/pixels";
import { renderApp } from "../support/renderApp";
import { createTestRuntime } from "../support/testRuntime";

test("grayscale and Save as copy add an edited wallpaper and leave the original", async () => {
  const testRuntime = await createTestRuntime();
  const { services, storage } = testRuntime.runtime;
  const [photo] = await addPhotos(testRuntime.runtime, "photo", 1);
  const originalMd5 = await services.files.getMd5(photo.uri);
  const { press } = await renderApp(`/wallpaper/${photo.id}`, testRuntime);

  await press("Edit");
  await press(screen.getByRole("tab", { name: "Grayscale" }));
  await press(screen.getByRole("switch", { name: "Grayscale" }));
  await press("Save as copy");

  const scope = { categoryId: PHOTOS_CATEGORY_ID, isHidden: false };
  const [copy] = getWallpaperPage(storage.database, scope, null, 1).wallpapers;
  expect(copy).toMatchObject({
    origin: "edited",
    parentId: photo.id,
    effects: { grayscale: true },
  });
  const pixel = (await readPixels(await services.files.readBytes(copy.uri))).getPixel(20, 40);
  expect(getMaxDifference(pixel, [pixel[0], pixel[0], pixel[0]])).toBeLessThanOrEqual(1);
  expect(screen.getByRole("heading", { name: "Photo 1 (edited)" })).toBeOnTheScreen();
  expect(getWallpaper(storage.database, photo.id)).toEqual(photo);
  expect(await services.files.getMd5(photo.uri)).toBe(originalMd5);
});
