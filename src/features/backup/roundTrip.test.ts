import fc from "fast-check";

import { addList, addTheme } from "../../../dev/sampleData";
import { clockConditionArbitrary } from "../../../test/support/clockArbitraries";
import { reinstallApp, takeBackup } from "../../../test/support/mediaFixtures";
import { createTestRuntime, type TestRuntime } from "../../../test/support/testRuntime";
import { type Condition, conditionSchema } from "../../domain/condition";
import { createWallpaper } from "../../domain/wallpaper";
import { listAllItemIds } from "../../storage/backupRows";
import { listCategories } from "../../storage/categories";
import { listLists } from "../../storage/lists";
import { listThemes, setActiveTheme } from "../../storage/themes";
import { getWallpaper, insertWallpapers, setWallpapersHidden } from "../../storage/wallpapers";
import type { Runtime } from "../../store/runtime";
import { createCategory } from "../library/categoryOperations";
import { restoreBackup } from "./restoreBackup";

const EVERY_CONDITION: Condition[] = [
  { type: "weather", params: { states: ["rain", "storm"] } },
  { type: "daylight", params: { isDay: false } },
  { type: "light", params: { below: true, lux: 12.5 } },
  { type: "temperature", params: { below: false, tempC: -3.5 } },
  { type: "time", params: { from: "22:00", to: "06:30" } },
  { type: "weekday", params: { days: [0, 6] } },
  { type: "event", params: { day: 29, month: 2 } },
  { type: "dateRange", params: { from: { day: 1, month: 12 }, to: { day: 6, month: 1 } } },
  { type: "charging", params: { charging: true } },
  { type: "battery", params: { belowPercent: 15 } },
  { type: "darkMode", params: { isDark: true } },
  { type: "motion", params: { g: 2.5 } },
  { type: "always", params: {} },
];

const nameArbitrary = fc.string({
  unit: fc.constantFrom(...Array.from("aZ7'\"\\%/é夜🌧")),
  minLength: 1,
  maxLength: 20,
});
const conditionArbitrary = fc.oneof(clockConditionArbitrary, fc.constantFrom(...EVERY_CONDITION));
const orderArbitrary = fc.constantFrom("ordered" as const, "random" as const);

const setupArbitrary = fc.record({
  categoryName: nameArbitrary,
  photoNames: fc.array(nameArbitrary, { maxLength: 6 }),
  hiddenIds: fc.subarray(["starter-rain", "starter-dawn"]),
  listName: nameArbitrary,
  mode: orderArbitrary,
  itemIndexes: fc.shuffledSubarray([0, 1, 2, 3, 4, 5]),
  themes: fc.array(
    fc.record({
      name: nameArbitrary,
      target: fc.constantFrom("home" as const, "lock" as const, "both" as const),
      rules: fc.array(
        fc.record({
          condition: conditionArbitrary,
          extraConditions: fc.array(conditionArbitrary, { maxLength: 2 }),
          order: orderArbitrary,
          triggers: fc.subarray(["unlock" as const, "shake" as const, "interval" as const]),
          intervalMin: fc.integer({ min: 15, max: 10_080 }),
          sourceType: fc.constantFrom("list" as const, "category" as const),
        }),
        { minLength: 1, maxLength: 4 },
      ),
    }),
    { maxLength: 3 },
  ),
  settings: fc.record({
    unit: fc.constantFrom("C" as const, "F" as const),
    weatherIntervalMin: fc.integer({ min: 30, max: 180 }),
    manualLat: fc.option(fc.integer({ min: -90, max: 90 })),
    manualLocationName: fc.option(nameArbitrary),
    globalEffectsOn: fc.boolean(),
  }),
});
type Setup = typeof setupArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function storeSetup(runtime: Runtime, setup: Setup): Promise<void> {
  const { database, settings } = runtime.storage;
  await settings.update({ ...setup.settings, masterOn: false });
  const category = createCategory(runtime, setup.categoryName);
  const photos = setup.photoNames.map((name, index) =>
    createWallpaper({
      id: `photo-${index}`,
      kind: "static",
      origin: "user",
      categoryId: category.id,
      title: name,
      uri: `content://photos/${index}`,
      thumbUri: "",
      width: 9,
      height: 16 + index,
      original: index % 2 === 0 ? null : { assetId: null, name: `${name}.jpg`, byteSize: index },
      createdAt: "2027-01-01T00:00:00.000Z",
    }),
  );
  insertWallpapers(database, photos);
  setWallpapersHidden(database, setup.hiddenIds, true);
  const itemIds = setup.itemIndexes.flatMap((index) => photos[index]?.id ?? []);
  addList(runtime, "list", [...itemIds, "starter-rain"], {
    name: setup.listName,
    mode: setup.mode,
  });
  setup.themes.forEach(({ rules, ...fields }, index) => {
    const sourcedRules = rules.map((rule) => ({
      ...rule,
      sourceId: rule.sourceType === "list" ? "list" : category.id,
    }));
    addTheme(runtime, sourcedRules, { ...fields, id: `theme-${index}` });
  });
  setActiveTheme(database, "theme-0");
}

/** Reads the repositories, so that a field that the backup omits shows as a difference. */
function readSetup({ storage: { database, settings } }: Runtime): unknown {
  const wallpaperIds = database.getAll<{ id: string }>(
    "SELECT id FROM wallpapers ORDER BY position",
  );
  return {
    settings: settings.get(),
    themes: listThemes(database),
    categories: listCategories(database),
    lists: listLists(database).map((list) => [list, listAllItemIds(database, list.id)]),
    wallpapers: wallpaperIds.map(({ id }) => ({
      ...getWallpaper(database, id),
      uri: "",
      missing: false,
    })),
  };
}

async function expectIdenticalAfterRestore(app: TestRuntime): Promise<void> {
  const expectedSetup = readSetup(app.runtime);
  const backup = takeBackup(app.runtime);
  const { runtime } = await reinstallApp(app);

  await restoreBackup(runtime, backup);

  expect(readSetup(runtime)).toEqual(expectedSetup);
}

// A reinstall closes the database under the previous process.

test("a random setup is identical after export, reinstall and restore", async () => {
  const installation = await createTestRuntime();
  await fc.assert(
    fc.asyncProperty(setupArbitrary, async (setup) => {
      const app = await reinstallApp(installation);
      await storeSetup(app.runtime, setup);
      await expectIdenticalAfterRestore(app);
    }),
    { seed: 20270503, numRuns: 25 },
  );
});

test("every condition type, null fields and emoji names are identical after a restore", async () => {
  const app = await createTestRuntime();
  addList(app.runtime, "list", ["starter-rain"], { name: "👨‍👩‍👧 Family" });
  const rules = EVERY_CONDITION.map((condition) => ({ condition, sourceId: "list" }));
  addTheme(app.runtime, rules, { name: "🌧️ Rain & ☀️" });

  expect(EVERY_CONDITION).toHaveLength(conditionSchema.options.length);
  await expectIdenticalAfterRestore(app);
});
