import { SAMPLE_LIVE_WALLPAPERS } from "../../../dev/fakes/liveWallpapers";
import { addList } from "../../../dev/sampleData";
import {
  addSharedPhotos,
  grantAndImportDirectory,
  listOwnTitles,
  listOwnWallpapers,
  pickAndImportPhotos,
  reinstallApp,
  takeBackup,
} from "../../../test/support/mediaFixtures";
import { startPackServer } from "../../../test/support/packServer";
import { createTestRuntime, type TestRuntime } from "../../../test/support/testRuntime";
import { LIVE_CATEGORY_ID } from "../../domain/category";
import { NEUTRAL_EFFECTS } from "../../domain/effects";
import type { Wallpaper } from "../../domain/wallpaper";
import { createHttpAssetSource } from "../../services/httpAssetSource";
import { listAllItemIds } from "../../storage/backupRows";
import { listMissingWallpapers } from "../../storage/missingWallpapers";
import { getWallpaper, setWallpapersHidden } from "../../storage/wallpapers";
import { listDirectories } from "../../storage/watchedDirectories";
import { saveSelection } from "../addWizard/selection";
import { scanDirectories } from "../directories/scanDirectories";
import { getDownloadQueue, queueDownloads } from "../downloads/downloadQueue";
import { saveEditedCopy } from "../effects/saveEditedCopy";
import { deleteWallpapers } from "../library/deleteWallpapers";
import { saveLiveWallpaper } from "../live/saveLiveWallpaper";
import { restoreBackup, type RestoreResult } from "./restoreBackup";

const GRAYSCALE = { ...NEUTRAL_EFFECTS, grayscale: true };

let app: TestRuntime;
let closeServer: (() => Promise<void>) | undefined;

beforeEach(async () => {
  app = await createTestRuntime();
  await addSharedPhotos(app.phone, [
    "Pictures/a.jpg",
    "Pictures/b.jpg",
    "DCIM/c.jpg",
    "DCIM/d.jpg",
  ]);
});

afterEach(() => getDownloadQueue(app.runtime).waitUntilIdle());
afterAll(() => closeServer?.());

function readWallpaper(id: string | undefined): Wallpaper {
  const wallpaper = getWallpaper(app.runtime.storage.database, id ?? "");
  if (!wallpaper) throw new Error(`No wallpaper ${id}`);
  return wallpaper;
}

const listMissingNames = (): string[] =>
  listMissingWallpapers(app.runtime.storage.database).map(({ name }) => name);
const listItemTitles = (listId: string): string[] =>
  listAllItemIds(app.runtime.storage.database, listId).map((id) => readWallpaper(id).title);

async function reinstallAndRestore(prepare?: () => unknown): Promise<RestoreResult> {
  const backup = takeBackup(app.runtime);
  app = await reinstallApp(app);
  await prepare?.();
  return restoreBackup(app.runtime, backup);
}

const grantMedia = (): unknown => (app.phone.permissions.state.statuses.media = "granted");

describe("picked photos", () => {
  beforeEach(async () => {
    const { addedIds } = await pickAndImportPhotos(app, ["Pictures/a.jpg", "Pictures/b.jpg"]);
    addList(app.runtime, "holiday", [...addedIds].reverse());
  });

  test("are copied again from the gallery, and the rest are named", async () => {
    app.phone.sharedStorage.removeFile("Pictures/b.jpg");

    await reinstallAndRestore(grantMedia);

    expect(listMissingNames()).toEqual(["b.jpg"]);
    expect(app.phone.disk.get(listOwnWallpapers(app.runtime)[0]?.uri ?? "")).toBeDefined();
  });

  test("keep their index in a list and relink when they are added again", async () => {
    await reinstallAndRestore();

    await pickAndImportPhotos(app, ["Pictures/b.jpg"]);

    expect(listMissingNames()).toEqual(["a.jpg"]);
    expect(listItemTitles("holiday")).toEqual(["b", "a"]);
  });

  test("that were added again before the restore are not duplicated", async () => {
    await reinstallAndRestore(() => pickAndImportPhotos(app, ["Pictures/b.jpg"]));

    expect(listOwnTitles(app.runtime)).toEqual(["b", "a"]);
    expect(listItemTitles("holiday")).toEqual(["b", "a"]);
  });

  test("that are on this phone all stay, in the backup or not", async () => {
    const backup = takeBackup(app.runtime);
    await pickAndImportPhotos(app, ["DCIM/c.jpg"]);
    const expectedWallpapers = listOwnWallpapers(app.runtime);

    await restoreBackup(app.runtime, backup);

    expect(listOwnWallpapers(app.runtime)).toEqual(expectedWallpapers);
  });

  test("whose copies outlived the database need no gallery", async () => {
    const backup = takeBackup(app.runtime);
    app.phone.killProcess();
    app.phone.sql.deleteDatabases();
    app = { ...app, runtime: await app.getRuntime() };

    await restoreBackup(app.runtime, backup);

    expect(listOwnWallpapers(app.runtime)).toMatchObject([{ missing: false }, { missing: false }]);
  });

  test("have their edited copies redrawn, and copies of those", async () => {
    const parent = readWallpaper(listOwnWallpapers(app.runtime)[0]?.id);
    const copy = await saveEditedCopy(app.runtime, parent, GRAYSCALE);
    const { id, uri } = await saveEditedCopy(app.runtime, copy, { ...NEUTRAL_EFFECTS, blur: 5 });
    const expectedBytes = app.phone.disk.get(uri)?.bytes;

    await reinstallAndRestore(grantMedia);

    expect(app.phone.disk.get(readWallpaper(id).uri)?.bytes).toEqual(expectedBytes);
  });

  test("that were deleted have their edited copies redrawn from the gallery", async () => {
    const parent = readWallpaper(listOwnWallpapers(app.runtime)[0]?.id);
    const { id, uri } = await saveEditedCopy(app.runtime, parent, GRAYSCALE);
    const expectedBytes = app.phone.disk.get(uri)?.bytes;
    await deleteWallpapers(app.runtime, [parent.id]);

    await reinstallAndRestore(grantMedia);

    expect(app.phone.disk.get(readWallpaper(id).uri)?.bytes).toEqual(expectedBytes);
  });

  test("are not mistaken for an edited copy of the same original", async () => {
    const backup = takeBackup(app.runtime);
    const parent = readWallpaper(listOwnWallpapers(app.runtime)[0]?.id);
    await saveEditedCopy(app.runtime, parent, GRAYSCALE);
    await deleteWallpapers(app.runtime, [parent.id]);

    await restoreBackup(app.runtime, backup);

    expect(listItemTitles("holiday")).toEqual(["b", "a"]);
  });
});

describe("a directory", () => {
  test("has lost its access after a reinstall, and relinks when it is added again", async () => {
    const { addedIds } = await grantAndImportDirectory(app, "DCIM");
    await reinstallAndRestore();
    expect(listDirectories(app.runtime.storage.database)).toMatchObject([{ accessLost: true }]);

    const { relinkedIds } = await grantAndImportDirectory(app, "DCIM");

    expect(relinkedIds).toEqual(addedIds);
  });

  test("that is not monitored relinks without taking in new files", async () => {
    await grantAndImportDirectory(app, "DCIM", { monitored: false });
    await addSharedPhotos(app.phone, ["DCIM/e.jpg"]);

    await reinstallAndRestore(() => app.phone.sharedStorage.grantAccess("DCIM"));

    expect(listOwnWallpapers(app.runtime)).toMatchObject([{ missing: false }, { missing: false }]);
  });

  test("that was added again before the restore is not duplicated", async () => {
    addList(app.runtime, "camera", (await grantAndImportDirectory(app, "DCIM")).addedIds);

    await reinstallAndRestore(() => grantAndImportDirectory(app, "DCIM"));

    expect(listOwnTitles(app.runtime)).toEqual(["c", "d"]);
    expect(listItemTitles("camera")).toEqual(["c", "d"]);
  });

  test("remembers the photos that the user removed", async () => {
    const { addedIds } = await grantAndImportDirectory(app, "DCIM");
    await deleteWallpapers(app.runtime, addedIds.slice(0, 1));
    await reinstallAndRestore(() => app.phone.sharedStorage.grantAccess("DCIM"));

    await scanDirectories(app.runtime);

    expect(listOwnTitles(app.runtime)).toEqual(["d"]);
  });
});

describe("video and live wallpapers", () => {
  async function addVideo(): Promise<string[]> {
    app.phone.sharedStorage.addFile("Movies/lake.mp4", "A video");
    app.phone.pickers.queueAnswer("video", {
      path: "Movies/lake.mp4",
      width: 9,
      height: 16,
      durationMs: 20_000,
    });
    const video = await app.runtime.services.pickers.pickVideo();
    if (!video) throw new Error("No video was picked");
    const settings = { startMs: 2_000, endMs: 9_000, muted: true, scale: "fit" } as const;
    const { addedIds } = await saveSelection(
      app.runtime,
      { type: "video", video, settings },
      { categoryId: LIVE_CATEGORY_ID, monitored: false },
      { onProgress: jest.fn(), signal: new AbortController().signal },
    );
    return addedIds;
  }

  test("a clip is cut again from its original", async () => {
    await addVideo();

    await reinstallAndRestore(grantMedia);

    expect(listMissingNames()).toEqual([]);
    expect(app.phone.videoEditor.state.trimRequests[1]).toMatchObject({
      startMs: 2_000,
      endMs: 9_000,
      muted: true,
    });
  });

  test("a video that is added again takes the missing clip's index in a list", async () => {
    addList(app.runtime, "clips", await addVideo());
    await reinstallAndRestore();

    const addedIds = await addVideo();

    expect(listAllItemIds(app.runtime.storage.database, "clips")).toEqual(addedIds);
  });

  test("a live wallpaper is missing only if it is not installed", async () => {
    const [aurora, lava] = SAMPLE_LIVE_WALLPAPERS;
    await saveLiveWallpaper(app.runtime, aurora, LIVE_CATEGORY_ID);
    await saveLiveWallpaper(app.runtime, lava, LIVE_CATEGORY_ID);

    await reinstallAndRestore(() => (app.phone.live.state.installed = [aurora]));

    expect(listMissingNames()).toEqual(["Lava Lamp"]);
  });
});

test("pack wallpapers return with the download: hidden, in lists and as parents", async () => {
  const server = await startPackServer();
  closeServer = () => server.close();
  app = await createTestRuntime({
    createAssetSource: (services) =>
      createHttpAssetSource({ ...services, baseUrl: server.baseUrl }),
  });
  queueDownloads(app.runtime, ["dusk"]);
  await getDownloadQueue(app.runtime).waitUntilIdle();
  const [hidden, listed, parent] = app.runtime.storage.database
    .getAll<{ id: string }>("SELECT id FROM wallpapers WHERE id GLOB 'pack-*'")
    .map(({ id }) => readWallpaper(id));
  setWallpapersHidden(app.runtime.storage.database, [hidden?.id ?? ""], true);
  addList(app.runtime, "dark", [listed?.id ?? ""]);
  const copy = await saveEditedCopy(app.runtime, readWallpaper(parent?.id), GRAYSCALE);

  await reinstallAndRestore();
  await getDownloadQueue(app.runtime).waitUntilIdle();
  await app.phone.settle();

  expect(readWallpaper(hidden?.id)).toMatchObject({ hidden: true, missing: false });
  expect(listItemTitles("dark")).toEqual([listed?.title]);
  expect(readWallpaper(copy.id).missing).toBe(false);
});
