import fc from "fast-check";

import { createSampleImage } from "../dev/node/sampleImage";
import { addTheme, type RuleFields } from "../dev/sampleData";
import { PHOTOS_CATEGORY_ID } from "../src/domain/category";
import { MAX_CHANGE_LOG_LENGTH, MAX_RENDER_CACHE_BYTE_SIZE } from "../src/domain/limits";
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "../src/domain/time";
import { getAppDirectories } from "../src/storage/paths";
import { saveDirectory } from "../src/storage/watchedDirectories";
import { setTimeZone } from "./setup/timeZone";
import { createEngineTest, createTimeWindow, type EngineTest } from "./support/engineTest";

const SEED = 20_270_503;
const DURATION_MS = 30 * DAY_MS;
/** A weather request and a write that both time out. */
const MAX_CHECK_DURATION_MS = 40 * SECOND_MS;
const CAMERA_PATH = "DCIM/Camera";
const PARIS = { lat: 48.86, lon: 2.35 };

const FALLBACK_RULE: RuleFields = {
  sourceType: "category",
  sourceId: PHOTOS_CATEGORY_ID,
  order: "random",
  triggers: ["unlock", "shake", "interval"],
  intervalMin: 180,
};
const OPTIONAL_RULES: RuleFields[] = [
  { sourceId: "a", condition: { type: "charging", params: { charging: true } } },
  { sourceId: "b", condition: { type: "weather", params: { states: ["rain"] } } },
  { sourceId: "a", condition: createTimeWindow("22:00", "06:30"), triggers: ["unlock"] },
  { sourceId: "b", condition: { type: "daylight", params: { isDay: false } } },
  { sourceId: "b", condition: { type: "light", params: { below: true, lux: 50 } } },
];

/** `choice` is a random natural number that selects the variant. */
type Action = (test: EngineTest, choice: number) => unknown;

const isEven = (choice: number): boolean => choice % 2 === 0;
const isRare = (choice: number): boolean => choice % 4 === 0;

const ACTIONS: Action[] = [
  ({ phone }) => phone.unlock(),
  ({ phone }) => phone.turnScreenOff(),
  ({ phone }) => phone.turnScreenOn(),
  ({ phone }) => phone.shake(),
  ({ phone }, choice) => phone.setCharging(isRare(choice)),
  ({ phone }, choice) => phone.setLight(isRare(choice) ? 5 : 300),
  ({ phone }, choice) => (phone.device.isOnline = !isRare(choice)),
  ({ phone }, choice) => (phone.conditions.state.weatherState = isRare(choice) ? "rain" : "clear"),
  ({ phone }, choice) => (phone.conditions.state.outcome = isRare(choice) ? "timeout" : "succeed"),
  ({ phone }) => phone.killProcess(),
  ({ phone }) => phone.reboot(),
  ({ phone }) => phone.disk.clearCache(),
  ({ phone }, choice) => phone.wallpaper.state.faults.push(isRare(choice) ? "hang" : "throw"),
  ({ phone }, choice) => (phone.triggerService.state.isStartRefused = isRare(choice)),
  ({ phone }, choice) => {
    phone.disk.state.isFull = isRare(choice);
    phone.sql.state.isDiskFull = isRare(choice);
  },
  ({ phone: { sharedStorage } }, choice) =>
    isRare(choice)
      ? sharedStorage.revokeAccess(sharedStorage.getDirectoryUri(CAMERA_PATH))
      : sharedStorage.grantAccess(CAMERA_PATH),
  ({ phone }, choice) => {
    phone.setTime(phone.getTime() + (isEven(choice) ? 1 : -1) * (1 + (choice % 30)) * HOUR_MS);
    return phone.sendEvent({ type: "clockChanged" });
  },
  ({ phone }, choice) => {
    setTimeZone(isEven(choice) ? "Asia/Tokyo" : "America/Los_Angeles");
    return phone.sendEvent({ type: "clockChanged" });
  },
  async ({ phone, getRuntime }, choice) => {
    if (phone.disk.state.isFull) return;
    await (await getRuntime()).storage.locationFix.set(isRare(choice) ? null : PARIS);
  },
  async ({ phone, getRuntime }, choice) => {
    if (phone.sql.state.isDiskFull) return;
    const rules = OPTIONAL_RULES.filter((_rule, index) => (choice >> index) % 2 === 1);
    addTheme(await getRuntime(), [...rules, FALLBACK_RULE]);
  },
];

const stepArbitrary = fc.record({
  action: fc.constantFrom(...ACTIONS),
  choice: fc.nat(1_000),
  delayMs: fc.constantFrom(0, SECOND_MS, 4 * SECOND_MS, MINUTE_MS, 20 * MINUTE_MS, 3 * HOUR_MS),
});

function readOriginals({ phone: { disk } }: EngineTest): unknown[] {
  return disk.listUris(disk.roots.shared).map((uri) => [uri, disk.get(uri)]);
}

let test: EngineTest;
let originalFiles: unknown[];
const unscheduledTimesMs: number[] = [];

beforeAll(async () => {
  test = await createEngineTest({ a: 3, b: 2 });
  const { phone, runtime } = test;
  for (const color of ["red", "green", "blue"]) {
    phone.sharedStorage.addFile(`${CAMERA_PATH}/${color}.jpg`, await createSampleImage({ color }));
  }
  originalFiles = readOriginals(test);
  saveDirectory(runtime.storage.database, {
    id: "camera",
    path: phone.sharedStorage.grantAccess(CAMERA_PATH),
    name: "Camera",
    categoryId: PHOTOS_CATEGORY_ID,
    lastScan: null,
    monitored: true,
    accessLost: false,
  });
  await phone.sendEvent({ type: "mediaChanged" });
  await runtime.storage.locationFix.set(PARIS);
  await test.activate([...OPTIONAL_RULES, FALLBACK_RULE]);

  let elapsedMs = 0;
  for (const { action, choice, delayMs } of fc.sample(stepArbitrary, {
    seed: SEED,
    numRuns: 3_000,
  })) {
    if (elapsedMs >= DURATION_MS) break;
    await action(test, choice);
    await phone.advanceBy(delayMs);
    elapsedMs += delayMs;
    // A check that waits for a timeout schedules its successor after it.
    if (phone.alarms.state.nonWakingAtMs === null) await phone.advanceBy(MAX_CHECK_DURATION_MS);
    if (phone.alarms.state.nonWakingAtMs === null) unscheduledTimesMs.push(phone.getTime());
  }
  if (elapsedMs < DURATION_MS) throw new Error(`The steps cover only ${elapsedMs} ms`);
});

describe("after 30 days of random events and faults", () => {
  it("has always had the next check scheduled", () => {
    expect(unscheduledTimesMs).toEqual([]);
  });

  it("has made no two changes within 5 s", () => {
    const timesMs = test.phone.wallpaper.writes.map(({ atMs }) => atMs);
    const gapsMs = timesMs
      .slice(1)
      .map((timeMs, index) => Math.abs(timeMs - (timesMs[index] ?? 0)));
    expect(gapsMs.length).toBeGreaterThan(100);
    expect(Math.min(...gapsMs)).toBeGreaterThanOrEqual(5 * SECOND_MS);
  });

  it("has a consistent database", async () => {
    const { database } = (await test.getRuntime()).storage;
    expect(database.getAll("PRAGMA integrity_check")).toEqual([{ integrity_check: "ok" }]);
    expect(database.getAll("PRAGMA foreign_key_check")).toEqual([]);
    expect(
      database.getAll(
        `SELECT id FROM categories WHERE visible_count + hidden_count <>
           (SELECT count(*) FROM wallpapers WHERE category_id = categories.id)`,
      ),
    ).toEqual([]);
    expect(
      database.getAll(
        "SELECT id FROM lists WHERE item_count <> (SELECT count(*) FROM list_items WHERE list_id = id)",
      ),
    ).toEqual([]);
  });

  it("has touched no original file", () => {
    expect(readOriginals(test)).toEqual(originalFiles);
  });

  it("is within its storage limits, with no temporary file", async () => {
    const { disk, services } = test.phone;
    const { renderCache, temporary } = getAppDirectories(services.files);
    const byteSizes = disk.listUris(renderCache).map((uri) => disk.get(uri)?.bytes.length ?? 0);
    expect(byteSizes.reduce((sum, size) => sum + size, 0)).toBeLessThanOrEqual(
      MAX_RENDER_CACHE_BYTE_SIZE,
    );
    expect((await test.getLog()).length).toBeLessThanOrEqual(MAX_CHANGE_LOG_LENGTH);
    expect(disk.listUris(temporary)).toEqual([]);
  });

  it("changes the wallpaper again once the faults end", async () => {
    const { phone } = test;
    phone.disk.state.isFull = false;
    phone.sql.state.isDiskFull = false;
    phone.wallpaper.state.faults.length = 0;
    phone.sharedStorage.grantAccess(CAMERA_PATH);
    await phone.turnScreenOn();
    await phone.advanceBy(DAY_MS);
    expect(await test.getStatus()).toMatchObject({ failure: null });
    expect(phone.getTime() - (phone.wallpaper.writes.at(-1)?.atMs ?? 0)).toBeLessThan(DAY_MS);
  });
});
