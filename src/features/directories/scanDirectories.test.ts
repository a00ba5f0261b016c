import { createSampleImage } from "../../../dev/node/sampleImage";
import {
  addSharedPhotos,
  grantAndImportDirectory,
  listOwnTitles,
  listOwnWallpapers,
} from "../../../test/support/mediaFixtures";
import { createTestRuntime, type TestRuntime } from "../../../test/support/testRuntime";
import { MINUTE_MS } from "../../domain/time";
import type { WatchedDirectory } from "../../domain/watchedDirectory";
import { listDirectories, updateDirectory } from "../../storage/watchedDirectories";
import { deleteWallpapers } from "../library/deleteWallpapers";
import { regrantDirectory, removeDirectory } from "./directoryOperations";
import { rescanOnGalleryChange } from "./rescanOnGalleryChange";
import { scanDirectories } from "./scanDirectories";

let app: TestRuntime;

beforeEach(async () => {
  app = await createTestRuntime();
  await addSharedPhotos(app.phone, ["DCIM/Camera/a.jpg", "DCIM/Camera/b.jpg"]);
});

const rescan = (): Promise<void> => scanDirectories(app.runtime);
const listTitles = (): string[] => listOwnTitles(app.runtime);

function getFirstDirectory(): WatchedDirectory {
  const [directory] = listDirectories(app.runtime.storage.database);
  if (!directory) throw new Error("No directory is stored");
  return directory;
}

function deleteFirstWallpaper(): Promise<void> {
  return deleteWallpapers(app.runtime, [listOwnWallpapers(app.runtime)[0]?.id ?? ""]);
}

describe("a rescan", () => {
  beforeEach(async () => {
    await grantAndImportDirectory(app, "DCIM");
    await app.phone.settle();
  });

  test("adds a new file with an old modification time once, also when two overlap", async () => {
    app.phone.sharedStorage.addFile("DCIM/Camera/old.jpg", await createSampleImage(), 0);

    await Promise.all([rescan(), rescan()]);

    expect(listTitles()).toEqual(["a", "b", "old"]);
  });

  test("follows a gallery change without the system's event", async () => {
    app.phone.permissions.state.statuses.media = "granted";
    app.phone.sharedStorage.state.isMediaWatchEnabled = false;
    rescanOnGalleryChange(app.runtime);

    await app.phone.sharedStorage.takePhoto("DCIM/c.jpg", await createSampleImage());

    expect(listTitles()).toEqual(["a", "b", "c"]);
  });

  test("removes the wallpaper of a deleted file", async () => {
    app.phone.sharedStorage.removeFile("DCIM/Camera/a.jpg");

    await rescan();

    expect(listTitles()).toEqual(["b"]);
  });

  test("keeps the wallpaper of a file that moved to a subdirectory", async () => {
    const { disk, sharedStorage } = app.phone;
    const expectedIds = listOwnWallpapers(app.runtime).map(({ id }) => id);
    const bytes = disk.get(sharedStorage.getFileUri("DCIM/Camera/a.jpg"))?.bytes ?? "";
    sharedStorage.removeFile("DCIM/Camera/a.jpg");
    const movedUri = sharedStorage.addFile("DCIM/Camera/2026/a.jpg", bytes);

    await rescan();

    expect(listOwnWallpapers(app.runtime)).toMatchObject([
      { id: expectedIds[0], uri: movedUri },
      { id: expectedIds[1] },
    ]);
  });

  test("does not bring back a wallpaper that the user removed", async () => {
    await deleteFirstWallpaper();

    await rescan();

    expect(listTitles()).toEqual(["b"]);
  });

  test("of an unchanged directory reads no header and writes only the scan time", async () => {
    app.phone.sharedStorage.addFile("DCIM/clip.mp4", "A video");
    await rescan();
    const { headerCount } = app.phone.decoder.state;
    const topics: string[] = [];
    app.runtime.storage.changes.subscribe((changedTopics) => topics.push(...changedTopics));

    await rescan();

    expect(app.phone.decoder.state.headerCount).toBe(headerCount);
    expect(topics).not.toContain("wallpapers");
  });

  test("adds a file that was still being written at the last scan", async () => {
    app.phone.sharedStorage.addFile("DCIM/c.jpg", "");
    await rescan();
    await addSharedPhotos(app.phone, ["DCIM/c.jpg"]);

    await rescan();

    expect(listTitles()).toEqual(["a", "b", "c"]);
  });

  test("takes the new dimensions of a file that was edited in place", async () => {
    const [{ id } = { id: "" }] = listOwnWallpapers(app.runtime);
    app.phone.sharedStorage.addFile("DCIM/Camera/a.jpg", await createSampleImage({ width: 400 }));

    await rescan();

    expect(listOwnWallpapers(app.runtime)[0]).toMatchObject({ id, width: 400 });
  });

  test("skips a directory that is no longer watched", async () => {
    updateDirectory(app.runtime.storage.database, getFirstDirectory().id, { monitored: false });
    await addSharedPhotos(app.phone, ["DCIM/c.jpg"]);

    await rescan();

    expect(listTitles()).toEqual(["a", "b"]);
  });

  test("without the grant marks the directory and removes nothing", async () => {
    app.phone.sharedStorage.revokeAccess(getFirstDirectory().path);

    await rescan();

    expect(getFirstDirectory().accessLost).toBe(true);
    expect(listTitles()).toEqual(["a", "b"]);
  });

  test("that fails halfway removes nothing", async () => {
    const { state } = app.phone.sharedStorage;
    state.unlistableUris.push(app.phone.sharedStorage.getDirectoryUri("DCIM/Camera"));

    await rescan();

    expect(listTitles()).toEqual(["a", "b"]);
  });

  test("that hangs times out, and the next one succeeds", async () => {
    jest
      .spyOn(app.phone.services.directories, "listChildren")
      .mockReturnValueOnce(new Promise(() => {}));
    await addSharedPhotos(app.phone, ["DCIM/c.jpg"]);
    const hangingScan = rescan();
    await app.phone.advanceBy(MINUTE_MS);
    await hangingScan;

    await rescan();

    expect(listTitles()).toEqual(["a", "b", "c"]);
  });
});

describe("a directory that has lost its access", () => {
  beforeEach(async () => {
    await grantAndImportDirectory(app, "DCIM/Camera");
    app.phone.sharedStorage.revokeAccess(getFirstDirectory().path);
    await rescan();
  });

  function regrant(path: string): Promise<unknown> {
    const treeUri = app.phone.sharedStorage.grantAccess(path);
    return regrantDirectory(app.runtime, getFirstDirectory(), { treeUri, name: path });
  }

  test("works again once it is granted", async () => {
    await regrant("DCIM/Camera");

    expect(getFirstDirectory().accessLost).toBe(false);
  });

  test("keeps its wallpapers when it is granted at a new location", async () => {
    const { disk, sharedStorage } = app.phone;
    const [first, second] = listOwnWallpapers(app.runtime);
    const uri = sharedStorage.addFile("Card/a.jpg", disk.get(first?.uri ?? "")?.bytes ?? "");

    await regrant("Card");

    expect(listOwnWallpapers(app.runtime)).toMatchObject([
      { id: first?.id, uri, missing: false },
      { id: second?.id, missing: true },
    ]);
  });

  test("can be removed without touching its files", async () => {
    await removeDirectory(app.runtime, getFirstDirectory());

    expect(listTitles()).toEqual([]);
    expect(app.phone.disk.listUris(app.phone.disk.roots.shared)).toHaveLength(2);
  });
});
