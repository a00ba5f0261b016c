import { addList } from "../../../dev/sampleData";
import {
  FIXTURE_FILE_COUNT,
  type PackServer,
  type Responder,
  startPackServer,
} from "../../../test/support/packServer";
import { createTestRuntime, type TestRuntime } from "../../../test/support/testRuntime";
import { createWallpaper } from "../../domain/wallpaper";
import { createHttpAssetSource, REQUEST_TIMEOUT_MS } from "../../services/httpAssetSource";
import { getCategory, listCategories } from "../../storage/categories";
import { listWallpaperIds } from "../../storage/wallpaperPages";
import { getWallpaper, insertWallpapers, setWallpapersHidden } from "../../storage/wallpapers";
import type { Runtime } from "../../store/runtime";
import { getDownloadOffer } from "./downloadOffer";
import { getDownloadQueue, queueDownloads } from "./downloadQueue";
import { uninstallCategory } from "./installation";

const PACK_IDS = [1, 2, 3, 4].map((number) => `pack-dusk-lake-${number}`);
/** Requested halfway through the category. */
const MIDDLE_FILE = "dusk/lake-3.webp";

let server: PackServer;
let phone: TestRuntime["phone"];
let runtime: Runtime;
let getRuntime: TestRuntime["getRuntime"];

async function installApp(baseUrl: string | undefined): Promise<void> {
  ({ phone, runtime, getRuntime } = await createTestRuntime({
    createAssetSource: (services) => createHttpAssetSource({ ...services, baseUrl }),
  }));
}

beforeEach(async () => {
  server = await startPackServer();
  await installApp(server.baseUrl);
});

afterEach(() => server.close());

async function download(...categoryIds: string[]): Promise<void> {
  queueDownloads(runtime, categoryIds);
  await getDownloadQueue(runtime).waitUntilIdle();
}

function getState(categoryId = "dusk"): string | undefined {
  return getCategory(runtime.storage.database, categoryId)?.downloadState;
}

function listDownloadedFiles(): string[] {
  const { document, cache } = phone.disk.roots;
  return [`${document}pack/`, `${cache}downloads/`].flatMap((uri) => phone.disk.listUris(uri));
}

function listVisibleIds(): string[] {
  return listWallpaperIds(runtime.storage.database, { categoryId: "dusk", isHidden: false });
}

function expectCleanFailure(failure: string): void {
  expect(getState()).toBe("failed");
  expect(getDownloadQueue(runtime).getStatus("dusk")).toEqual({ phase: "failed", failure });
  expect(listDownloadedFiles()).toEqual([]);
  expect(listVisibleIds()).toEqual(["starter-dusk"]);
}

describe("a successful download", () => {
  it("adds the pack's wallpapers after the starter wallpaper", async () => {
    await download("dusk");

    expect(getState()).toBe("ready");
    expect(listVisibleIds()).toEqual(["starter-dusk", ...PACK_IDS]);
  });

  it("leaves exactly the files that the wallpapers refer to", async () => {
    await download("dusk");

    const expectedUris = PACK_IDS.flatMap((id) => {
      const wallpaper = getWallpaper(runtime.storage.database, id);
      return [wallpaper?.uri, wallpaper?.thumbUri];
    });
    expect(listDownloadedFiles()).toEqual(expectedUris);
  });

  it("reports progress after each wallpaper", async () => {
    const completedCounts: number[] = [];
    getDownloadQueue(runtime).subscribe((_categoryId, status) => {
      if (status?.phase === "running" && status.progress) {
        completedCounts.push(status.progress.completedCount);
      }
    });

    await download("dusk");

    expect(completedCounts).toEqual([0, 1, 2, 3, 4]);
  });

  it("is not repeated", async () => {
    await download("dusk", "dusk");
    await download("dusk");

    expect(server.requestedPaths).toHaveLength(1 + 2 * FIXTURE_FILE_COUNT);
  });

  it("accepts a base URL with a trailing slash", async () => {
    await installApp(`${server.baseUrl}/`);
    await download("dusk");

    expect(getState()).toBe("ready");
  });
});

describe("a failed download", () => {
  const respondWithHalf: Responder = (response, bytes) => {
    response.writeHead(200, { "Content-Length": bytes.length });
    response.write(bytes.subarray(0, bytes.length / 2), () => response.destroy());
  };

  it.each<[string, string, Responder, string]>([
    ["status 403", MIDDLE_FILE, (response) => response.writeHead(403).end(), "unreachable"],
    ["a connection that drops at 50%", MIDDLE_FILE, respondWithHalf, "unreachable"],
    ["a wrong size", MIDDLE_FILE, (response, bytes) => response.end(bytes.subarray(1)), "corrupt"],
    [
      "a wrong checksum",
      MIDDLE_FILE,
      (response, bytes) => response.end(bytes.reverse()),
      "corrupt",
    ],
    ["an HTML manifest", "manifest.json", (response) => response.end("<html>"), "corrupt"],
  ])("leaves no file after %s, and Retry succeeds", async (_name, path, responder, failure) => {
    server.interceptOnce(path, responder);

    await download("dusk");
    expectCleanFailure(failure);

    await download("dusk");
    expect(listVisibleIds()).toEqual(["starter-dusk", ...PACK_IDS]);
  });

  it("times out when a request stalls", async () => {
    const stall = server.stallOnce(MIDDLE_FILE);
    const result = download("dusk");
    await stall;

    await phone.advanceBy(REQUEST_TIMEOUT_MS);
    await result;

    expectCleanFailure("stalled");
  });

  it("names a disk that fills up midway", async () => {
    server.interceptOnce(MIDDLE_FILE, (response, bytes) => {
      phone.disk.state.isFull = true;
      response.end(bytes);
    });

    await download("dusk");

    expectCleanFailure("storageFull");
  });

  it("is failed without partial files after process death", async () => {
    const stall = server.stallOnce(MIDDLE_FILE);
    queueDownloads(runtime, ["dusk", "rain"]);
    await stall;

    phone.killProcess();
    runtime = await getRuntime();

    expect([getState("dusk"), getState("rain")]).toEqual(["failed", "failed"]);
    expect(listDownloadedFiles()).toEqual([]);
  });

  it("names a build without a base URL", async () => {
    await installApp(undefined);
    await download("dusk");

    expectCleanFailure("notConfigured");
  });

  it("requests no file of a manifest with a name outside the category", async () => {
    server.interceptOnce("manifest.json", (response, bytes) =>
      response.end(bytes.toString().replace("lake-2.webp", "../lake-2.webp")),
    );

    await download("dusk");

    expectCleanFailure("corrupt");
    expect(server.requestedPaths).toEqual(["manifest.json"]);
  });

  it("does not stop the categories queued behind it", async () => {
    server.interceptOnce(MIDDLE_FILE, (response) => response.writeHead(500).end());

    await download("dusk", "rain");

    expect([getState("dusk"), getState("rain")]).toEqual(["failed", "ready"]);
  });
});

describe("cancellation", () => {
  async function startStalledDownload(...categoryIds: string[]): Promise<void> {
    const stall = server.stallOnce(MIDDLE_FILE);
    queueDownloads(runtime, categoryIds);
    await stall;
  }

  it("removes the partial files of a running download", async () => {
    await startStalledDownload("dusk");

    getDownloadQueue(runtime).cancel("dusk");
    await getDownloadQueue(runtime).waitUntilIdle();

    expect(getState()).toBe("none");
    expect(listDownloadedFiles()).toEqual([]);
  });

  it("skips a queued category", async () => {
    await startStalledDownload("dusk", "rain");

    getDownloadQueue(runtime).cancel("rain");
    getDownloadQueue(runtime).cancel("dusk");
    await getDownloadQueue(runtime).waitUntilIdle();

    expect(getState("rain")).toBe("none");
    expect(server.requestedPaths).not.toContain("rain/lake-1.webp");
  });

  it("allows an immediate new download", async () => {
    await startStalledDownload("dusk");

    getDownloadQueue(runtime).cancel("dusk");
    await download("dusk");

    expect(getState()).toBe("ready");
    expect(listDownloadedFiles()).toHaveLength(2 * FIXTURE_FILE_COUNT);
  });
});

describe("relinking", () => {
  it("frees the files of a removed download and keeps the starter wallpaper", async () => {
    await download("dusk");

    await uninstallCategory(runtime, "dusk", "none");

    expect(listDownloadedFiles()).toEqual([]);
    expect(listVisibleIds()).toEqual(["starter-dusk"]);
  });

  it("keeps list entries and hidden flags across a removal and a new download", async () => {
    const { database } = runtime.storage;
    await download("dusk");
    addList(runtime, "evenings", ["pack-dusk-lake-3", "pack-dusk-lake-1"]);
    setWallpapersHidden(database, ["pack-dusk-lake-2"], true);

    await uninstallCategory(runtime, "dusk", "none");
    await download("dusk");

    expect(listWallpaperIds(database, { listId: "evenings" })).toEqual([
      "pack-dusk-lake-3",
      "pack-dusk-lake-1",
    ]);
    const hiddenWallpaper = getWallpaper(database, "pack-dusk-lake-2");
    expect(hiddenWallpaper).toMatchObject({ hidden: true, missing: false });
  });

  it("gives a restored row its file", async () => {
    const { database } = runtime.storage;
    const restoredRow = createWallpaper({
      id: "pack-dusk-lake-2",
      kind: "static",
      origin: "bundled",
      categoryId: "dusk",
      title: "",
      uri: "missing:pack-dusk-lake-2",
      thumbUri: "",
      width: 0,
      height: 0,
      missing: true,
      createdAt: "2027-01-01T00:00:00.000Z",
    });
    insertWallpapers(database, [restoredRow]);

    await download("dusk");

    const wallpaper = getWallpaper(database, restoredRow.id);
    expect(wallpaper).toMatchObject({ missing: false, title: "Lake 2", width: 288 });
    expect(listDownloadedFiles()).toContain(wallpaper?.uri);
  });
});

it("offers only the bundled categories that are not downloaded", async () => {
  await download("dusk");

  const categories = listCategories(runtime.storage.database);
  const offer = getDownloadOffer(categories, ["dusk", "rain", "rain", "my-photos"]);

  expect(offer?.categoryIds).toEqual(["rain"]);
});
