import { createTestRuntime } from "../../../test/support/testRuntime";
import { LIVE_CATEGORY_ID, PHOTOS_CATEGORY_ID } from "../../domain/category";
import { saveLiveWallpaper } from "./saveLiveWallpaper";

const AURORA = { component: "com.example.aurora/.Service", name: "Aurora", thumbnailUri: null };

test("the thumbnail survives the clearing of the cache", async () => {
  const { phone, runtime } = await createTestRuntime();
  const { files } = runtime.services;
  const thumbnailUri = `${files.cacheDirectory}aurora.png`;
  await files.write(thumbnailUri, "thumbnail");

  const { thumbUri } = await saveLiveWallpaper(
    runtime,
    { ...AURORA, thumbnailUri },
    LIVE_CATEGORY_ID,
  );
  phone.disk.clearCache();

  expect(await files.readText(thumbUri)).toBe("thumbnail");
});

test("adding a live wallpaper twice names the category that holds it", async () => {
  const { runtime } = await createTestRuntime();
  await saveLiveWallpaper(runtime, AURORA, PHOTOS_CATEGORY_ID);

  await expect(saveLiveWallpaper(runtime, AURORA, LIVE_CATEGORY_ID)).rejects.toThrow(
    "Aurora is already in My photos.",
  );
});
