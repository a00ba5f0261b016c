import { addPhotos } from "../../../dev/node/samplePhotos";
import {
  createEngineTest,
  createIntervalRule,
  type EngineTest,
} from "../../../test/support/engineTest";
import { NEUTRAL_EFFECTS } from "../../domain/effects";
import { MAX_CHANGE_LOG_LENGTH, MAX_RENDER_CACHE_BYTE_SIZE } from "../../domain/limits";
import { MINUTE_MS } from "../../domain/time";
import { appendChangeLogEntry } from "../../storage/changeLog";
import { appendListItems } from "../../storage/lists";
import { getAppDirectories } from "../../storage/paths";
import { saveRenderEntry } from "../../storage/renderCacheEntries";
import { getWallpaper, setWallpapersHidden } from "../../storage/wallpapers";

async function changeRepeatedly(test: EngineTest, changeCount: number): Promise<void> {
  for (let count = 0; count < changeCount; count += 1) await test.runtime.engine.changeNow();
  await test.phone.settle();
}

function getUri(test: EngineTest, wallpaperId: string): string {
  return getWallpaper(test.runtime.storage.database, wallpaperId)?.uri ?? "";
}

describe("picking", () => {
  it("shows all 20 items in 20 random changes", async () => {
    const test = await createEngineTest({ a: 20 });
    await test.activate([{ sourceId: "a", order: "random" }]);
    await changeRepeatedly(test, 19);
    expect(new Set(await test.getShownIds()).size).toBe(20);
  });

  it("shows an item added mid-cycle once, and continues the cycle", async () => {
    const test = await createEngineTest({ a: 5 });
    await test.activate([{ sourceId: "a", order: "random" }]);
    await changeRepeatedly(test, 2);
    await addPhotos(test.runtime, "new", 1);
    appendListItems(test.runtime.storage.database, "a", ["new-0"]);
    await changeRepeatedly(test, 3);
    expect(new Set(await test.getShownIds())).toEqual(
      new Set(["a-0", "a-1", "a-2", "a-3", "a-4", "new-0"]),
    );
  });

  it("skips hidden, missing and undecodable files", async () => {
    const test = await createEngineTest({ a: 4 });
    setWallpapersHidden(test.runtime.storage.database, ["a-0"], true);
    test.phone.disk.remove(getUri(test, "a-1"));
    await test.runtime.services.files.write(getUri(test, "a-2"), "not an image");
    await test.activate([{ sourceId: "a" }]);
    expect(await test.getShownIds()).toEqual(["a-3"]);
  });

  it("skips a prerendered item whose source file has been deleted", async () => {
    const test = await createEngineTest({ a: 3 });
    await test.activate([{ sourceId: "a" }]);
    test.phone.disk.remove(getUri(test, "a-1"));
    await changeRepeatedly(test, 1);
    expect(await test.getShownIds()).toEqual(["a-0", "a-2"]);
  });

  it("skips a file whose decode never returns, on the retry", async () => {
    const test = await createEngineTest({ a: 2 });
    const { imageDecoder } = test.phone.services;
    jest.spyOn(imageDecoder, "decode").mockReturnValueOnce(new Promise(() => {}));
    const activation = test.activate([{ sourceId: "a" }]);
    await test.phone.advanceBy(2 * MINUTE_MS);
    await activation;
    expect(await test.getShownIds()).toEqual(["a-1"]);
  });

  it("logs an empty source and writes nothing", async () => {
    const test = await createEngineTest({ a: 0 });
    await test.activate([{ sourceId: "a" }]);
    await test.phone.advanceBy(30 * MINUTE_MS);
    expect(await test.getLog()).toMatchObject([{ result: "failed", error: "Source empty" }]);
    expect(test.phone.wallpaper.writes).toHaveLength(0);
  });

  it("changes as soon as an empty source gets an item", async () => {
    const test = await createEngineTest({ a: 0 });
    await test.activate([{ sourceId: "a" }]);
    await addPhotos(test.runtime, "new", 1);
    appendListItems(test.runtime.storage.database, "a", ["new-0"]);
    await test.phone.advanceBy(MINUTE_MS);
    expect(await test.getShownIds()).toEqual(["new-0"]);
  });
});

describe("writing", () => {
  it("makes one write for each change to both screens", async () => {
    const test = await createEngineTest({ a: 3 });
    await test.activate([createIntervalRule("a", 15)]);
    await test.phone.advanceBy(20 * 15 * MINUTE_MS);
    expect(test.phone.wallpaper.writes.map(({ target }) => target)).toEqual(Array(20).fill("both"));
  });

  it("writes a single item once", async () => {
    const test = await createEngineTest({ a: 1 });
    await test.activate([createIntervalRule("a", 15)]);
    await test.phone.advanceBy(5 * 15 * MINUTE_MS);
    expect(test.phone.wallpaper.writes).toHaveLength(1);
    expect(await test.getLog()).toHaveLength(1);
  });

  it.each(["home", "lock"] as const)(
    "writes the same item after another app set the %s screen",
    async (screen) => {
      const test = await createEngineTest({ a: 1 });
      await test.activate([{ sourceId: "a" }]);
      test.phone.wallpaper.show({ kind: "factory" }, screen);
      await changeRepeatedly(test, 1);
      expect(test.phone.wallpaper.writes).toHaveLength(2);
    },
  );

  it("writes the shown image again with new global effects", async () => {
    const test = await createEngineTest({ a: 2 });
    await test.activate([{ sourceId: "a" }]);
    const globalEffects = { ...NEUTRAL_EFFECTS, grayscale: true };
    await test.runtime.storage.settings.update({ globalEffects, globalEffectsOn: true });
    await test.runtime.engine.refreshEffects();
    const [first, second] = test.phone.wallpaper.writes;
    expect(await test.getShownIds()).toEqual(["a-0", "a-0"]);
    expect(second?.bytes).not.toEqual(first?.bytes);
  });

  it("steps back through earlier wallpapers", async () => {
    const test = await createEngineTest({ a: 3 });
    await test.activate([{ sourceId: "a" }]);
    await changeRepeatedly(test, 2);
    await test.runtime.engine.showPrevious();
    await test.runtime.engine.showPrevious();
    expect((await test.getShownIds()).slice(3)).toEqual(["a-1", "a-0"]);
    expect((await test.getStatus()).hasPrevious).toBe(false);
  });

  it("writes nothing that the database has no room to record", async () => {
    const test = await createEngineTest({ a: 2 });
    await test.activate([createIntervalRule("a", 15)]);
    test.phone.sql.state.isDiskFull = true;
    await test.phone.advanceBy(15 * MINUTE_MS);
    expect(test.phone.wallpaper.writes).toHaveLength(0);
    expect((await test.getStatus()).failure?.failureCode).toBe("storageFull");
  });

  it("reports a full disk as such", async () => {
    const test = await createEngineTest({ a: 1 });
    test.phone.disk.state.isFull = true;
    const result = await test.runtime.engine.setWallpaper("a-0", "home");
    expect(result).toEqual({ status: "failed", failureCode: "storageFull" });
  });
});

describe("storage limits", () => {
  it("renders again after the system clears the cache", async () => {
    const test = await createEngineTest({ a: 2 });
    await test.activate([{ sourceId: "a" }]);
    test.phone.disk.clearCache();
    await changeRepeatedly(test, 1);
    expect(await test.getShownIds()).toEqual(["a-0", "a-1"]);
  });

  it("evicts the least recently used render at the cache limit", async () => {
    const test = await createEngineTest({ a: 1 });
    const { services, storage } = test.runtime;
    const directoryUri = getAppDirectories(services.files).renderCache;
    for (const fileName of ["older.jpg", "newer.jpg"]) {
      await services.files.write(directoryUri + fileName, "render");
      saveRenderEntry(storage.database, fileName, fileName, MAX_RENDER_CACHE_BYTE_SIZE / 2);
    }
    await test.activate([{ sourceId: "a" }]);
    const fileNames = await services.files.listNames(directoryUri);
    expect(fileNames).toContain("newer.jpg");
    expect(fileNames).not.toContain("older.jpg");
  });

  it("keeps the newest 1,000 log entries", async () => {
    const test = await createEngineTest({ a: 2 });
    await test.activate([{ sourceId: "a" }]);
    const [entry] = await test.getLog();
    for (let count = 0; entry && count < MAX_CHANGE_LOG_LENGTH; count += 1) {
      appendChangeLogEntry(test.runtime.storage.database, entry);
    }
    await changeRepeatedly(test, 1);
    const log = await test.getLog();
    expect(log).toHaveLength(MAX_CHANGE_LOG_LENGTH);
    expect(log.at(-1)?.wallpaperId).toBe("a-1");
  });
});
