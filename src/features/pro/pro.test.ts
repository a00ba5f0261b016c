import { createPendingPromise } from "../../../dev/fakes/workTracker";
import { addPhotos } from "../../../dev/node/samplePhotos";
import { addList, buildTheme } from "../../../dev/sampleData";
import { createTestRuntime, type TestRuntime } from "../../../test/support/testRuntime";
import { MINUTE_MS } from "../../domain/time";
import { TimeoutError } from "../../services/clock";
import { getRevocationNotice, isPaymentPending } from "../../storage/purchaseState";
import { getActiveTheme, listThemes } from "../../storage/themes";
import type { Runtime } from "../../store/runtime";
import { getStarterWallpaperId } from "../setup/seedBuiltIns";
import { isProTheme, isProWallpaper } from "./proAccess";
import { buyPro, restorePro, revokePro } from "./purchases";

const PRO_WALLPAPER_ID = getStarterWallpaperId("christmas");

let testRuntime: TestRuntime;
let phone: TestRuntime["phone"];
let runtime: Runtime;

beforeEach(async () => {
  testRuntime = await createTestRuntime();
  ({ phone, runtime } = testRuntime);
});

describe("isProTheme", () => {
  test("holds for Weekdays and Events, and no other template", () => {
    const { database } = runtime.storage;

    const proThemes = listThemes(database).filter((theme) => isProTheme(database, theme));

    expect(proThemes.map(({ id }) => id)).toEqual(["weekdays", "events"]);
  });

  test("holds for a theme that reads a Pro category", () => {
    const theme = buildTheme([{ sourceType: "category", sourceId: "space" }]);

    expect(isProTheme(runtime.storage.database, theme)).toBe(true);
  });

  test("holds for a theme that reads a category with an edited copy of Pro art", async () => {
    await addPhotos(runtime, "copy", 1, {
      origin: "edited",
      parentId: PRO_WALLPAPER_ID,
      categoryId: "my-photos",
    });
    const theme = buildTheme([{ sourceType: "category", sourceId: "my-photos" }]);

    expect(isProTheme(runtime.storage.database, theme)).toBe(true);
  });

  test("holds for a theme that reads a list with Pro art", () => {
    addList(runtime, "mixed", [getStarterWallpaperId("rain"), PRO_WALLPAPER_ID]);

    expect(isProTheme(runtime.storage.database, buildTheme([{ sourceId: "mixed" }]))).toBe(true);
  });
});

describe("isProWallpaper", () => {
  test("holds for a copy of an edited copy of Pro art", async () => {
    await addPhotos(runtime, "copy", 1, { origin: "edited", parentId: PRO_WALLPAPER_ID });
    await addPhotos(runtime, "second", 1, { origin: "edited", parentId: "copy-0" });

    expect(isProWallpaper(runtime.storage.database, { id: "second-0" })).toBe(true);
  });

  test("does not hold for the user's photo in a Pro category", async () => {
    await addPhotos(runtime, "own", 1, { categoryId: "christmas" });

    expect(isProWallpaper(runtime.storage.database, { id: "own-0" })).toBe(false);
  });
});

describe("buyPro", () => {
  test("stores the purchase", async () => {
    await buyPro(runtime);

    expect(runtime.storage.settings.get()).toMatchObject({
      proUnlocked: true,
      purchaseId: expect.stringMatching(/^GPA/),
    });
  });

  test.each(["cancel", "pending"] as const)("leaves Pro locked on %s", async (outcome) => {
    phone.billing.state.outcome = outcome;

    await buyPro(runtime);

    expect(runtime.storage.settings.get().proUnlocked).toBe(false);
  });
});

describe("restorePro", () => {
  test("completes a pending payment", async () => {
    phone.billing.state.outcome = "pending";
    await buyPro(runtime);
    phone.billing.completePurchase();

    await restorePro(runtime);

    expect(runtime.storage.settings.get().proUnlocked).toBe(true);
    expect(await isPaymentPending(phone.services.keyValueStore)).toBe(false);
  });

  test("emits no change when the store confirms what is stored", async () => {
    await buyPro(runtime);
    const listener = jest.fn();
    runtime.storage.changes.subscribe(listener);

    await restorePro(runtime);

    expect(listener).not.toHaveBeenCalledWith(["settings"]);
  });

  test("times out when the store does not answer", async () => {
    jest.spyOn(phone.services.billing, "restore").mockReturnValue(createPendingPromise());

    const failure = restorePro(runtime).catch((cause: unknown) => cause);
    await phone.advanceBy(MINUTE_MS);

    expect(await failure).toBeInstanceOf(TimeoutError);
  });
});

describe("revokePro", () => {
  const getNotice = () => getRevocationNotice(phone.services.keyValueStore);

  test("deactivates a Pro theme, and names it after a restart", async () => {
    await buyPro(runtime);
    await runtime.engine.activateTheme("weekdays");

    await revokePro(runtime);
    await phone.settle();
    phone.killProcess();
    const { storage } = await testRuntime.getRuntime();

    expect(storage.settings.get()).toMatchObject({ proUnlocked: false, purchaseId: null });
    expect(getActiveTheme(storage.database)).toBeNull();
    expect(await getNotice()).toEqual({ themeName: "Weekdays" });
  });

  test("keeps a free theme active", async () => {
    await buyPro(runtime);
    await runtime.engine.activateTheme("time-of-day");

    await revokePro(runtime);

    expect(getActiveTheme(runtime.storage.database)?.id).toBe("time-of-day");
  });

  test("stores no notice for a user who never had Pro", async () => {
    await revokePro(runtime);

    expect(await getNotice()).toBeNull();
  });

  test("loses its notice on the next purchase", async () => {
    await buyPro(runtime);
    await revokePro(runtime);

    await buyPro(runtime);

    expect(await getNotice()).toBeNull();
  });
});
