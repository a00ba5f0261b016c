import { addPhotos } from "../../../dev/node/samplePhotos";
import { createTestRuntime } from "../../../test/support/testRuntime";
import { LIVE_CATEGORY_ID } from "../../domain/category";
import { createTemplate, type TemplateId } from "../../domain/templates";
import { DAY_MS, HOUR_MS } from "../../domain/time";
import { weatherStateSchema } from "../../domain/weather";
import { saveTheme } from "../../storage/themes";
import { addBirthday } from "./templateSetup";

/** A location whose solar noon is near 12:00 in the time zone of the test process. */
function getLocalMeridian(): { lat: number; lon: number } {
  return { lat: 45, lon: -new Date(2027, 4, 3).getTimezoneOffset() / 4 };
}

async function startPhone(start: Date) {
  const { phone, runtime } = await createTestRuntime({ startAtMs: start.getTime() });
  await runtime.storage.locationFix.set(getLocalMeridian());
  const getShownCategoryId = async () =>
    (await runtime.engine.getStatus()).currentWallpaper?.categoryId;

  /** Activates the template and returns the category shown then, and at each later time. */
  async function listShownCategoryIds(templateId: TemplateId, laterTimes: readonly Date[]) {
    await runtime.engine.activateTheme(templateId);
    const categoryIds = [await getShownCategoryId()];
    for (const time of laterTimes) {
      // Skipping the checks in between keeps a simulated year short.
      phone.setTime(time.getTime());
      await phone.sendEvent({ type: "alarm" });
      categoryIds.push(await getShownCategoryId());
    }
    return categoryIds;
  }
  return { phone, runtime, getShownCategoryId, listShownCategoryIds };
}

const MONDAY_NOON = new Date(2027, 4, 3, 12);

test("Time of Day shows a picture for each part of the day", async () => {
  const { listShownCategoryIds } = await startPhone(new Date(2027, 4, 3, 6));
  const times = [12, 17, 21, 30].map((hour) => new Date(2027, 4, 3, hour));
  expect(await listShownCategoryIds("time-of-day", times)).toEqual([
    "dawn",
    "clear",
    "dusk",
    "night",
    "dawn",
  ]);
});

test("Weather shows the category of each weather state", async () => {
  const { phone, runtime, getShownCategoryId } = await startPhone(new Date(2027, 4, 3, 7));
  await runtime.engine.activateTheme("weather");
  for (const weatherState of weatherStateSchema.options) {
    phone.conditions.state.weatherState = weatherState;
    await phone.advanceBy(1.5 * HOUR_MS);
    expect(await getShownCategoryId()).toBe(weatherState);
  }
});

test("Day/Night follows the sun", async () => {
  const { listShownCategoryIds } = await startPhone(MONDAY_NOON);
  const times = [new Date(2027, 4, 3, 22), new Date(2027, 4, 4, 8)];
  expect(await listShownCategoryIds("day-night", times)).toEqual(["clear", "night", "clear"]);
});

test("Interval List shows the starter list in order, from the first hour on", async () => {
  const { listShownCategoryIds } = await startPhone(MONDAY_NOON);
  const times = [13, 14].map((hour) => new Date(2027, 4, 3, hour));
  expect(await listShownCategoryIds("interval-list", times)).toEqual([undefined, "dawn", "spring"]);
});

test.each([
  ["north", ["spring", "warm", "autumn", "cold", "cold"]],
  ["south", ["autumn", "cold", "spring", "warm", "warm"]],
] as const)("Seasons follows the year in the %s", async (hemisphere, expected) => {
  const { runtime, listShownCategoryIds } = await startPhone(MONDAY_NOON);
  saveTheme(runtime.storage.database, createTemplate("seasons", "Seasons", hemisphere));
  const times = [5, 8, 11].map((monthIndex) => new Date(2027, monthIndex, 1));
  expect(await listShownCategoryIds("seasons", [...times, new Date(2028, 1, 29)])).toEqual(
    expected,
  );
});

test("Charging switches on plug and unplug", async () => {
  const { phone, runtime, getShownCategoryId } = await startPhone(MONDAY_NOON);
  await addPhotos(runtime, "charging", 1, { categoryId: LIVE_CATEGORY_ID });
  await runtime.engine.activateTheme("charging");
  for (const [isCharging, categoryId] of [
    [true, LIVE_CATEGORY_ID],
    [false, "clear"],
  ] as const) {
    await phone.advanceBy(HOUR_MS);
    await phone.setCharging(isCharging);
    expect(await getShownCategoryId()).toBe(categoryId);
  }
});

test("Weekdays shows seven different categories in a week", async () => {
  const { runtime, listShownCategoryIds } = await startPhone(MONDAY_NOON);
  await runtime.storage.settings.update({ proUnlocked: true });
  const times = [1, 2, 3, 4, 5, 6].map((days) => new Date(MONDAY_NOON.getTime() + days * DAY_MS));
  expect(new Set(await listShownCategoryIds("weekdays", times)).size).toBe(7);
});

test("Events shows the birthday and each holiday", async () => {
  const { runtime, listShownCategoryIds } = await startPhone(MONDAY_NOON);
  await runtime.storage.settings.update({ proUnlocked: true });
  const events = addBirthday(createTemplate("events", "Events"), { day: 14, month: 7 });
  saveTheme(runtime.storage.database, events);
  const times = [
    new Date(2027, 6, 14),
    new Date(2027, 9, 31),
    new Date(2027, 11, 25),
    new Date(2028, 0, 1),
  ];
  expect(await listShownCategoryIds("events", times)).toEqual([
    "clear",
    "birthday",
    "halloween",
    "christmas",
    "new-year",
  ]);
});
