import { addTheme } from "../../../dev/sampleData";
import { addSharedPhotos, reinstallApp, takeBackup } from "../../../test/support/mediaFixtures";
import { createTestRuntime, type TestRuntime } from "../../../test/support/testRuntime";
import { LIVE_CATEGORY_ID } from "../../domain/category";
import { MAX_WALLPAPER_COUNT } from "../../domain/limits";
import { strings } from "../../i18n";
import { getActiveTheme, getTheme, setActiveTheme } from "../../storage/themes";
import { getDownloadQueue } from "../downloads/downloadQueue";
import type { Backup } from "./backupSchema";
import { parseBackup } from "./readBackup";
import { restoreBackup, type RestoreResult } from "./restoreBackup";

let app: TestRuntime;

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

async function reinstallAndRestore(prepare?: () => unknown): Promise<RestoreResult> {
  const backup = takeBackup(app.runtime);
  app = await reinstallApp(app);
  await prepare?.();
  return restoreBackup(app.runtime, backup);
}

describe("Pro", () => {
  beforeEach(() => {
    app.assetSource.state.fault = { type: "fail", afterRequestCount: 0 };
    setActiveTheme(app.runtime.storage.database, "weekdays");
  });

  test("is not granted by a file that claims it, and its theme stays inactive", async () => {
    const editedJson = JSON.stringify(takeBackup(app.runtime))
      .replace('"settings":{', '"settings":{"proUnlocked":true,')
      .replaceAll('"pro":true', '"pro":false');

    const result = await restoreBackup(app.runtime, parseBackup(editedJson));

    expect(app.runtime.storage.settings.get().proUnlocked).toBe(false);
    expect(getActiveTheme(app.runtime.storage.database)).toBeNull();
    expect(result.lockedThemeName).toBe("Weekdays");
  });

  test("that the phone has is kept, with its theme active", async () => {
    await reinstallAndRestore(() => app.runtime.storage.settings.update({ proUnlocked: true }));

    expect(getActiveTheme(app.runtime.storage.database)?.id).toBe("weekdays");
  });
});

test("themes are replaced, and a template that the backup lacks is seeded", async () => {
  const backup: Backup = { ...takeBackup(app.runtime), themes: [] };
  const { id } = addTheme(app.runtime, [{ sourceId: "starter" }]);

  await restoreBackup(app.runtime, backup);

  expect(getTheme(app.runtime.storage.database, id)).toBeNull();
  expect(getTheme(app.runtime.storage.database, "weather")).not.toBeNull();
});

test("a backup that would exceed the library limit changes nothing", async () => {
  const expectedBackup = takeBackup(app.runtime);
  const wallpapers = Array.from({ length: MAX_WALLPAPER_COUNT }, (_, index) => ({
    type: "live" as const,
    id: `live-${index}`,
    categoryId: LIVE_CATEGORY_ID,
    createdAt: expectedBackup.createdAt,
    title: "Live",
    component: `com.example/.Service${index}`,
  }));
  const settings = { ...expectedBackup.settings, masterOn: false };

  await expect(
    restoreBackup(app.runtime, { ...expectedBackup, settings, wallpapers, lists: [] }),
  ).rejects.toThrow(strings.backup.errors.libraryFull);

  expect(takeBackup(app.runtime)).toEqual(expectedBackup);
});
