import { createTestRuntime } from "../../../test/support/testRuntime";
import { LIVE_CATEGORY_ID } from "../../domain/category";
import { MAX_WALLPAPER_COUNT } from "../../domain/limits";
import { getCategory } from "../../storage/categories";
import { getAppDirectories } from "../../storage/paths";
import { getVideoClip } from "../../storage/videoClips";
import { deleteWallpapers } from "../library/deleteWallpapers";
import { pickVideo } from "./pickVideo";
import { saveVideoWallpaper } from "./saveVideoWallpaper";

const VIDEO_PATH = "Movies/Waves at dusk.mp4";
const SETTINGS = { startMs: 2_000, endMs: 9_000, muted: false, scale: "fit" } as const;

async function createGalleryVideo(durationMs = 20_000) {
  const { phone, runtime } = await createTestRuntime();
  const { files } = runtime.services;
  const originalUri = phone.sharedStorage.addFile(VIDEO_PATH, "video bytes");
  phone.pickers.queueAnswer("video", { path: VIDEO_PATH, width: 720, height: 1280, durationMs });
  const abortController = new AbortController();

  async function saveClip(onProgress: (fraction: number) => void = () => {}) {
    const video = await pickVideo(runtime);
    if (!video) throw new Error("The video picker was cancelled");
    const newWallpaper = { video, settings: SETTINGS, categoryId: LIVE_CATEGORY_ID };
    return saveVideoWallpaper(runtime, newWallpaper, onProgress, abortController.signal);
  }

  async function expectNothingStored() {
    expect(await files.listNames(getAppDirectories(files).media)).toEqual([]);
    expect(getCategory(runtime.storage.database, LIVE_CATEGORY_ID)?.visibleCount).toBe(0);
  }

  return { phone, runtime, originalUri, abortController, saveClip, expectNothingStored };
}

test("saves the trim, sound and scale as a clip of a video wallpaper", async () => {
  const { phone, runtime, saveClip } = await createGalleryVideo();

  const wallpaper = await saveClip();

  expect(wallpaper).toMatchObject({ kind: "video", title: "Waves at dusk" });
  expect(getVideoClip(runtime.storage.database, wallpaper.id)).toMatchObject(SETTINGS);
  expect(phone.videoEditor.state.trimRequests).toMatchObject([
    { startMs: 2_000, endMs: 9_000, muted: false },
  ]);
});

test("stores only the cut and its thumbnail, and leaves the gallery's video", async () => {
  const { phone, runtime, originalUri, saveClip } = await createGalleryVideo();
  const { files } = runtime.services;

  const wallpaper = await saveClip();

  expect(phone.disk.listUris(getAppDirectories(files).media).sort()).toEqual([
    wallpaper.thumbUri,
    wallpaper.uri,
  ]);
  expect(phone.disk.listUris(files.cacheDirectory)).toEqual([]);
  expect(phone.disk.get(originalUri)).toBeDefined();
});

test("deleting the wallpaper deletes the cut and its thumbnail", async () => {
  const { runtime, saveClip, expectNothingStored } = await createGalleryVideo();
  const wallpaper = await saveClip();

  await deleteWallpapers(runtime, [wallpaper.id]);

  await expectNothingStored();
});

test("a cancel during the cut returns null and leaves no file", async () => {
  const { phone, abortController, saveClip, expectNothingStored } = await createGalleryVideo();
  phone.videoEditor.state.outcome = "stall";

  expect(await saveClip(() => abortController.abort())).toBeNull();
  await expectNothingStored();
});

test("a failed cut says so and leaves no file", async () => {
  const { phone, saveClip, expectNothingStored } = await createGalleryVideo();
  phone.videoEditor.state.outcome = "fail";

  await expect(saveClip()).rejects.toThrow("Couldn't cut this video");
  await expectNothingStored();
});

test("a disk that fills during the cut is named as the cause", async () => {
  const { phone, saveClip } = await createGalleryVideo();

  await expect(saveClip(() => (phone.disk.state.isFull = true))).rejects.toThrow("out of space");
});

test("a full library is refused before the cut", async () => {
  const { phone, runtime, saveClip } = await createGalleryVideo();
  runtime.storage.database.run("UPDATE categories SET visible_count = ? WHERE id = ?", [
    MAX_WALLPAPER_COUNT,
    LIVE_CATEGORY_ID,
  ]);

  await expect(saveClip()).rejects.toThrow("100,000 wallpapers");
  expect(phone.videoEditor.state.trimRequests).toEqual([]);
});

test("a video under 3 s is refused with the limit", async () => {
  const { runtime } = await createGalleryVideo(2_999);

  await expect(pickVideo(runtime)).rejects.toThrow("shorter than 3 seconds");
});

test("a video of exactly 3 s is accepted", async () => {
  const { runtime } = await createGalleryVideo(3_000);

  expect(await pickVideo(runtime)).toMatchObject({ durationMs: 3_000 });
});

test("deleting the video that is playing replaces it with a still image", async () => {
  const { phone, runtime, saveClip } = await createGalleryVideo();
  const wallpaper = await saveClip();
  await runtime.engine.setWallpaper(wallpaper.id, "both");
  await phone.live.closePicker(true);

  await deleteWallpapers(runtime, [wallpaper.id]);
  await phone.advanceBy(0);

  expect(phone.wallpaper.state.home).toMatchObject({ kind: "image" });
});
