import { createSampleImage } from "../../../dev/node/sampleImage";
import {
  addSharedPhotos,
  grantAndImportDirectory,
  listOwnTitles,
  listOwnWallpapers,
} from "../../../test/support/mediaFixtures";
import { createTestRuntime, type TestRuntime } from "../../../test/support/testRuntime";
import { MAX_WALLPAPER_COUNT } from "../../domain/limits";
import { countWallpapers } from "../../storage/wallpapers";
import { deleteWallpapers } from "../library/deleteWallpapers";
import { scanDirectories } from "./scanDirectories";

let app: TestRuntime;

beforeEach(async () => {
  app = await createTestRuntime();
  await addSharedPhotos(app.phone, ["DCIM/Camera/a.jpg", "DCIM/Camera/b.jpg"]);
});

const rescan = (): Promise<void> => scanDirectories(app.runtime);
const listTitles = (): string[] => listOwnTitles(app.runtime);

function deleteFirstWallpaper(): Promise<void> {
  return deleteWallpapers(app.runtime, [listOwnWallpapers(app.runtime)[0]?.id ?? ""]);
}

describe("importing a directory", () => {
  test("references its files in place and decodes none", async () => {
    await grantAndImportDirectory(app, "DCIM/Camera");

    expect(listOwnWallpapers(app.runtime).map(({ uri }) => uri)).toEqual(
      ["DCIM/Camera/a.jpg", "DCIM/Camera/b.jpg"].map((path) =>
        app.phone.sharedStorage.getFileUri(path),
      ),
    );
    expect(app.phone.decoder.state.decodeCount).toBe(0);
  });

  test("takes equal names in two subdirectories, and any extension or none", async () => {
    const paths = ["x/same.jpg", "y/same.jpg", "upper.JPG", "phone.heic", "bare"];
    await addSharedPhotos(
      app.phone,
      paths.map((path) => `Mixed/${path}`),
    );
    for (const format of ["webp", "avif"] as const) {
      app.phone.sharedStorage.addFile(
        `Mixed/${format}.${format}`,
        await createSampleImage({ format }),
      );
    }

    await grantAndImportDirectory(app, "Mixed");

    expect(listTitles()).toEqual(["avif", "bare", "phone", "upper", "webp", "same", "same"]);
  });

  test("names an empty file and a text file, and sets the photo beside them", async () => {
    await addSharedPhotos(app.phone, ["Bad/photo.jpg"]);
    app.phone.sharedStorage.addFile("Bad/empty.jpg", "");
    app.phone.sharedStorage.addFile("Bad/notes.jpg", "Not a picture");

    const { skippedFiles, addedIds } = await grantAndImportDirectory(app, "Bad");

    expect(skippedFiles).toEqual([
      { name: "empty.jpg", reason: "empty" },
      { name: "notes.jpg", reason: "notImage" },
    ]);
    expect(await app.runtime.engine.setWallpaper(addedIds[0] ?? "", "both")).toMatchObject({
      status: "changed",
      wallpaper: { title: "photo" },
    });
  });

  test("leaves out thumbnails and trashed photos", async () => {
    await addSharedPhotos(app.phone, ["DCIM/.thumbnails/1.jpg", "DCIM/Camera/.trashed-1-c.jpg"]);

    await grantAndImportDirectory(app, "DCIM");

    expect(listTitles()).toEqual(["a", "b"]);
  });

  test("goes 20 directories deep and names the 21st", async () => {
    const path = `Deep/${"d/".repeat(20)}`;
    await addSharedPhotos(app.phone, [`${path}in.jpg`, `${path}beyond/out.jpg`]);

    const { skippedFiles } = await grantAndImportDirectory(app, "Deep");

    expect(listTitles()).toEqual(["in"]);
    expect(skippedFiles).toEqual([{ name: "beyond", reason: "tooDeep" }]);
  });

  test("stops at the library limit and names the rest", async () => {
    const { database } = app.runtime.storage;
    // The library's size is read from the categories' counters.
    database.run("UPDATE categories SET hidden_count = ? WHERE id = 'live'", [
      MAX_WALLPAPER_COUNT - countWallpapers(database) - 1,
    ]);

    const { skippedFiles } = await grantAndImportDirectory(app, "DCIM/Camera");

    expect(countWallpapers(database)).toBe(MAX_WALLPAPER_COUNT);
    expect(skippedFiles).toEqual([{ name: "b.jpg", reason: "libraryFull" }]);
  });

  test("keeps the finished batches of a cancelled import, and does not monitor it", async () => {
    const image = await createSampleImage();
    for (let index = 0; index < 600; index += 1) {
      app.phone.sharedStorage.addFile(`Large/${index}.jpg`, image);
    }
    const controller = new AbortController();

    const result = await grantAndImportDirectory(app, "Large", {
      signal: controller.signal,
      onProgress: ({ completedCount, totalCount }) => {
        if (totalCount !== null && completedCount > 0) controller.abort();
      },
    });
    await rescan();

    expect(result.isCancelled).toBe(true);
    expect(listTitles()).toHaveLength(250);
  });

  test("releases the grant if nothing was added and nothing is monitored", async () => {
    await grantAndImportDirectory(app, "Empty", { monitored: false });

    expect(app.phone.sharedStorage.state.grantedTreeUris).toEqual([]);
  });

  test("a second time brings back only what the user removed", async () => {
    await grantAndImportDirectory(app, "DCIM/Camera");
    await deleteFirstWallpaper();

    const { skippedFiles } = await grantAndImportDirectory(app, "DCIM/Camera");

    expect(listTitles()).toEqual(["b", "a"]);
    expect(skippedFiles).toEqual([{ name: "b.jpg", reason: "duplicate" }]);
  });
});

describe("overlapping directories", () => {
  /** As on Android, each file's URI names the tree that it was listed under. */
  beforeEach(() => {
    const { directories, imageDecoder } = app.phone.services;
    const listChildren = directories.listChildren.bind(directories);
    jest.spyOn(directories, "listChildren").mockImplementation(async (treeUri, directoryUri) =>
      (await listChildren(treeUri, directoryUri)).map((entry) => {
        const [treeId, documentId] = [treeUri, entry.uri].map(encodeURIComponent);
        const uri = `content://provider/tree/${treeId}/document/${documentId}`;
        return entry.isDirectory ? entry : { ...entry, uri };
      }),
    );
    jest
      .spyOn(imageDecoder, "readHeaders")
      .mockImplementation(async (uris) =>
        uris.map(() => ({ width: 9, height: 16, mimeType: "image/jpeg" })),
      );
  });

  test.each([
    ["DCIM/Camera", "DCIM"],
    ["DCIM", "DCIM/Camera"],
  ])("%s and then %s add each photo once", async (firstPath, secondPath) => {
    await grantAndImportDirectory(app, firstPath);
    await grantAndImportDirectory(app, secondPath);
    await addSharedPhotos(app.phone, ["DCIM/Camera/c.jpg"]);

    await rescan();

    expect(listTitles()).toEqual(["a", "b", "c"]);
  });

  test("do not bring back a photo that the user removed", async () => {
    await grantAndImportDirectory(app, "DCIM/Camera");
    await grantAndImportDirectory(app, "DCIM");
    await deleteFirstWallpaper();

    await rescan();

    expect(listTitles()).toEqual(["b"]);
  });
});
