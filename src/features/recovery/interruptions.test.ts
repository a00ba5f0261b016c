import { addList, addTheme } from "../../../dev/sampleData";
import {
  addSharedPhotos,
  grantAndImportDirectory,
  listOwnTitles,
  listOwnWallpapers,
  listStrayFiles,
  pickAndImportPhotos,
  reinstallApp,
  restartApp,
  takeBackup,
} from "../../../test/support/mediaFixtures";
import { startPackServer } from "../../../test/support/packServer";
import { createTestRuntime, type TestRuntime } from "../../../test/support/testRuntime";
import { LIVE_CATEGORY_ID } from "../../domain/category";
import { NEUTRAL_EFFECTS } from "../../domain/effects";
import { createHttpAssetSource, getDownloadDirectory } from "../../services/httpAssetSource";
import { getCategory } from "../../storage/categories";
import { getAppDirectories } from "../../storage/paths";
import { pickSelection, saveSelection } from "../addWizard/selection";
import { relinkWallpapers } from "../backup/relinkWallpapers";
import { restoreBackup } from "../backup/restoreBackup";
import { scanDirectories } from "../directories/scanDirectories";
import { getDownloadQueue, queueDownloads } from "../downloads/downloadQueue";
import { saveEditedCopy } from "../effects/saveEditedCopy";

const PATHS = ["DCIM/a.jpg", "DCIM/b.jpg"];

type Method = (...args: unknown[]) => Promise<unknown>;

let installation: TestRuntime;

beforeEach(async () => {
  installation = await createTestRuntime();
  await addSharedPhotos(installation.phone, PATHS);
});

/** Kills the process just after its `callNumber`th call. Returns false if `operation` ends first. */
async function killAfterCall(
  { phone }: TestRuntime,
  callNumber: number,
  operation: () => Promise<unknown>,
): Promise<boolean> {
  const { files, keyValueStore, imageDecoder, directories } = phone.services;
  const methods = [
    [files, "write"],
    [files, "download"],
    [files, "copy"],
    [files, "move"],
    [files, "remove"],
    [keyValueStore, "setItem"],
    [imageDecoder, "readHeaders"],
    [directories, "listChildren"],
  ] as unknown as [Record<string, Method>, string][];
  const spies: jest.SpyInstance[] = [];
  let callCount = 0;

  const death = new Promise<boolean>((resolve) => {
    for (const [service, name] of methods) {
      const method = service[name];
      const spy = jest.spyOn(service, name).mockImplementation(async (...args) => {
        const result = await method?.(...args);
        callCount += 1;
        if (callCount === callNumber) {
          phone.killProcess();
          resolve(true);
        }
        return result;
      });
      spies.push(spy);
    }
  });
  const wasKilled = await Promise.race([death, operation().then(() => false)]);
  spies.forEach((spy) => spy.mockRestore());
  return wasKilled;
}

/** Runs `operation` on a fresh install once for each of its steps, and returns the step count. */
async function interruptAtEachStep(
  operation: (app: TestRuntime) => Promise<unknown>,
  verify: (restartedApp: TestRuntime) => Promise<void>,
): Promise<number> {
  for (let callNumber = 1; ; callNumber += 1) {
    const app = await reinstallApp(installation);
    app.phone.permissions.state.statuses.media = "granted";
    if (!(await killAfterCall(app, callNumber, () => operation(app)))) return callNumber - 1;
    const restartedApp = await restartApp(app);
    expect(listStrayFiles(restartedApp)).toEqual([]);
    await verify(restartedApp);
  }
}

function expectEveryFileToExist({ phone, runtime }: TestRuntime): void {
  expect(listOwnWallpapers(runtime).filter(({ uri }) => !phone.disk.get(uri))).toEqual([]);
}

test("an interrupted photo import leaves whole photos only, and can be repeated", async () => {
  const stepCount = await interruptAtEachStep(
    (app) => pickAndImportPhotos(app, PATHS),
    async (app) => {
      expectEveryFileToExist(app);
      await pickAndImportPhotos(app, PATHS);
      expect(listOwnTitles(app.runtime)).toEqual(["a", "b"]);
    },
  );

  expect(stepCount).toBeGreaterThan(6);
});

test("an interrupted import of a monitored directory is finished by the next scan", async () => {
  const stepCount = await interruptAtEachStep(
    (app) => grantAndImportDirectory(app, "DCIM"),
    async ({ runtime }) => {
      await scanDirectories(runtime);
      expect(listOwnTitles(runtime)).toEqual(["a", "b"]);
    },
  );

  expect(stepCount).toBeGreaterThan(1);
});

test("an interrupted trim leaves a whole clip or none, and the gallery's video", async () => {
  const path = "Movies/waves.mp4";
  const originalUri = installation.phone.sharedStorage.addFile(path, "video bytes");
  const clipCounts = new Set<number>();

  await interruptAtEachStep(
    async ({ phone, runtime }) => {
      phone.pickers.queueAnswer("video", { path, width: 720, height: 1280, durationMs: 9_000 });
      const selection = await pickSelection(runtime, "video");
      const destination = { categoryId: LIVE_CATEGORY_ID, monitored: false };
      const options = { onProgress: jest.fn(), signal: new AbortController().signal };
      return selection && saveSelection(runtime, selection, destination, options);
    },
    async (app) => {
      clipCounts.add(listOwnWallpapers(app.runtime).length);
      expectEveryFileToExist(app);
      expect(app.phone.disk.get(originalUri)).toBeDefined();
    },
  );

  expect([...clipCounts]).toEqual([0, 1]);
});

test("an interrupted download is failed, without a file or a row", async () => {
  const server = await startPackServer();
  server.manifest.categories.forEach(({ files }) => files.splice(1));
  installation = await createTestRuntime({
    createAssetSource: (services) =>
      createHttpAssetSource({ ...services, baseUrl: server.baseUrl }),
  });

  const stepCount = await interruptAtEachStep(
    ({ runtime }) => {
      queueDownloads(runtime, ["dusk"]);
      return getDownloadQueue(runtime).waitUntilIdle();
    },
    async ({ phone, runtime }) => {
      const { files } = runtime.services;
      const directoryUris = [getAppDirectories(files).pack, getDownloadDirectory(files)];
      expect(directoryUris.flatMap((uri) => phone.disk.listUris(uri))).toEqual([]);
      expect(getCategory(runtime.storage.database, "dusk")).toMatchObject({
        downloadState: "failed",
        visibleCount: 1,
      });
    },
  ).finally(() => server.close());

  expect(stepCount).toBeGreaterThan(3);
});

describe("a restore", () => {
  async function createBackups() {
    const { runtime } = installation;
    const oldSetup = takeBackup(runtime);
    const { addedIds } = await pickAndImportPhotos(installation, PATHS);
    for (const photo of listOwnWallpapers(runtime).slice(0, 1)) {
      await saveEditedCopy(runtime, photo, NEUTRAL_EFFECTS);
    }
    addList(runtime, "holiday", addedIds);
    addTheme(runtime, [{ sourceId: "holiday" }]);
    await runtime.storage.settings.update({ unit: "F" });
    return { oldSetup, newSetup: takeBackup(runtime) };
  }

  test("that is interrupted leaves the old setup or the new one, never a mixture", async () => {
    const { oldSetup, newSetup } = await createBackups();
    const outcomes = new Set<string>();

    await interruptAtEachStep(
      ({ runtime }) => restoreBackup(runtime, newSetup),
      async (app) => {
        const isRestored = app.runtime.storage.settings.get().unit === "F";
        outcomes.add(isRestored ? "new" : "old");
        await relinkWallpapers(app.runtime);
        expect(takeBackup(app.runtime)).toEqual(isRestored ? newSetup : oldSetup);
        expectEveryFileToExist(app);
      },
    );

    expect([...outcomes]).toEqual(["old", "new"]);
  });

  test.each(["settings", "database"])("that cannot write the %s changes nothing", async (part) => {
    const { oldSetup, newSetup } = await createBackups();
    const app = await reinstallApp(installation);
    const { keyValueStore, sql } = app.phone;
    keyValueStore.state.isDiskFull = part === "settings";
    const unsubscribe = app.runtime.storage.changes.subscribe((topics) => {
      if (topics.includes("settings")) sql.state.isDiskFull = true;
    });

    await expect(restoreBackup(app.runtime, newSetup)).rejects.toThrow("out of space");
    unsubscribe();

    expect(takeBackup(app.runtime)).toEqual(oldSetup);
  });
});
