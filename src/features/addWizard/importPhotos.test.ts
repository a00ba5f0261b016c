import { createSampleImage } from "../../../dev/node/sampleImage";
import {
  addSharedPhotos,
  listOwnTitles,
  listOwnWallpapers,
  listStrayFiles,
  pickAndImportPhotos,
  restartApp,
} from "../../../test/support/mediaFixtures";
import { createTestRuntime, type TestRuntime } from "../../../test/support/testRuntime";
import { PHOTOS_CATEGORY_ID } from "../../domain/category";
import { MAX_IMAGE_BYTE_SIZE } from "../../domain/limits";
import { importPhotos } from "./importPhotos";

const PATHS = ["DCIM/a.jpg", "DCIM/b.jpg", "DCIM/c.jpg"];

let app: TestRuntime;

beforeEach(async () => {
  app = await createTestRuntime();
  await addSharedPhotos(app.phone, PATHS);
});

test("picked photos still load after the cache is cleared and the app restarts", async () => {
  await pickAndImportPhotos(app, PATHS);
  app.phone.disk.clearCache();

  const { runtime } = await restartApp(app);

  const uris = listOwnWallpapers(runtime).map(({ uri }) => uri);
  expect(await runtime.services.imageDecoder.readHeaders(uris)).toMatchObject([
    { width: 90 },
    { width: 91 },
    { width: 92 },
  ]);
});

test("a copy refers to its original, and the picker's copy is removed", async () => {
  await pickAndImportPhotos(app, ["DCIM/a.jpg"]);

  expect(listOwnWallpapers(app.runtime)).toMatchObject([{ original: { name: "a.jpg" } }]);
  expect(app.phone.disk.listUris(app.phone.disk.roots.cache)).toEqual([]);
});

test("a photo that the system picker names by number gets a readable title", async () => {
  await addSharedPhotos(app.phone, ["DCIM/1000004217.jpg"]);

  await pickAndImportPhotos(app, ["DCIM/1000004217.jpg"]);

  expect(listOwnTitles(app.runtime)).toEqual(["Photo 4217"]);
});

test("a rotated photo has its upright dimensions", async () => {
  const image = await createSampleImage({ width: 160, height: 90, orientation: 6 });
  app.phone.sharedStorage.addFile("DCIM/rotated.jpg", image);

  await pickAndImportPhotos(app, ["DCIM/rotated.jpg"]);

  expect(listOwnWallpapers(app.runtime)).toMatchObject([{ width: 90, height: 160 }]);
});

test("a photo that is picked again, or twice at once, is reported and not duplicated", async () => {
  await pickAndImportPhotos(app, ["DCIM/a.jpg"]);

  const result = await pickAndImportPhotos(app, ["DCIM/a.jpg", "DCIM/b.jpg", "DCIM/b.jpg"]);

  expect(listOwnTitles(app.runtime)).toEqual(["a", "b"]);
  expect(result.skippedFiles).toEqual([
    { name: "a.jpg", reason: "duplicate" },
    { name: "b.jpg", reason: "duplicate" },
  ]);
});

test("two photos with one name and size but different content are both added", async () => {
  const image = await createSampleImage();
  app.phone.sharedStorage.addFile("One/x.jpg", new Uint8Array([...image, 1]));
  app.phone.sharedStorage.addFile("Two/x.jpg", new Uint8Array([...image, 2]));

  await pickAndImportPhotos(app, ["One/x.jpg", "Two/x.jpg"]);

  expect(listOwnTitles(app.runtime)).toEqual(["x", "x"]);
});

test.each([
  [25_000, 10_000, []],
  [25_000, 10_001, [{ name: "a.jpg", reason: "tooManyPixels" }]],
])(
  "a photo of %i by %i pixels meets the 250 megapixel limit or not",
  async (width, height, expected) => {
    jest
      .spyOn(app.phone.services.imageDecoder, "readHeaders")
      .mockResolvedValueOnce([{ width, height, mimeType: "image/jpeg" }]);

    const { skippedFiles } = await pickAndImportPhotos(app, ["DCIM/a.jpg"]);

    expect(skippedFiles).toEqual(expected);
  },
);

test("a file over 100 MB is skipped", async () => {
  app.phone.pickers.queueAnswer("photos", ["DCIM/a.jpg"]);
  const files = await app.runtime.services.pickers.pickPhotos();
  const largeFiles = files.map((file) => ({ ...file, byteSize: MAX_IMAGE_BYTE_SIZE + 1 }));

  const { skippedFiles } = await importPhotos(app.runtime, largeFiles, PHOTOS_CATEGORY_ID);

  expect(skippedFiles).toEqual([{ name: "a.jpg", reason: "tooManyBytes" }]);
});

test.each(["disk", "database"])("a full %s is reported and leaves no file", async (part) => {
  app.phone.disk.state.isFull = part === "disk";
  app.phone.sql.state.isDiskFull = part === "database";

  const { skippedFiles } = await pickAndImportPhotos(app, ["DCIM/a.jpg"]);

  expect(skippedFiles).toEqual([{ name: "a.jpg", reason: "storageFull" }]);
  expect(listStrayFiles(app)).toEqual([]);
});

test("a cancelled import keeps the photos that were already copied", async () => {
  const controller = new AbortController();

  const result = await pickAndImportPhotos(app, PATHS, {
    signal: controller.signal,
    onProgress: ({ completedCount }) => completedCount === 2 && controller.abort(),
  });

  expect(result.isCancelled).toBe(true);
  expect(listOwnTitles(app.runtime)).toEqual(["a", "b"]);
});
