import { REQUEST_TIMEOUT_MS } from "../../../src/services/httpAssetSource";
import type { Driver, Scene } from "../../driver/types";

async function press({ page }: Driver, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await page.getByRole("button", { name, exact: true }).last().click();
}

async function check({ page }: Driver, ...indexes: number[]): Promise<void> {
  for (const index of indexes) await page.getByRole("checkbox").nth(index).click();
}

async function openPhotos({ evaluate, open }: Driver): Promise<void> {
  await evaluate(async ({ runtime, samples }) => {
    await samples.addPhotos("photo", 14);
    await runtime.engine.setWallpaper("photo-12", "both");
  });
  await open("/library");
}

/** Leaves every request for a pack image unanswered, after the first `answeredCount`. */
async function stallDownloads({ page }: Driver, answeredCount: number): Promise<void> {
  let requestCount = 0;
  await page.route("**/v1/*/*.webp", async (route) => {
    requestCount += 1;
    if (requestCount <= answeredCount) await route.continue();
  });
}

async function startDownload(driver: Driver, categoryId: string): Promise<void> {
  await driver.open(`/library?categoryId=${categoryId}`);
  await press(driver, "Download category");
}

async function downloadDusk(driver: Driver): Promise<void> {
  await startDownload(driver, "dusk");
  await driver.page.getByTestId("wallpaper-cell").nth(5).waitFor();
}

async function startStalledDownload(driver: Driver): Promise<void> {
  await stallDownloads(driver, 32);
  await startDownload(driver, "dusk");
  await driver.page.getByText(/^16 of/).waitFor();
}

async function addLists({ evaluate }: Driver): Promise<void> {
  await evaluate(async ({ runtime, samples }) => {
    const photos = await samples.addPhotos("photo", 4);
    await samples.addPhotos("lost", 1, {
      missing: true,
      title: "Grandma's garden in the spring of 2019",
    });
    const ids = [...photos.map(({ id }) => id), "starter-fog", "lost-0"];
    samples.addList("holidays", ids, { name: "Holidays" });
    samples.addList("empty", [], {
      name: "Everything I want to see on a rainy day",
      mode: "random",
    });
    await runtime.engine.setWallpaper("photo-1", "both");
  });
}

const libraryScenes: Scene[] = [
  { name: "library-downloaded", arrange: downloadDusk },
  { name: "library-photos", arrange: openPhotos },
  { name: "library-empty", arrange: ({ open }) => open("/library") },
  {
    name: "library-all-categories",
    async arrange(driver) {
      await openPhotos(driver);
      await press(driver, "All categories");
    },
  },
  {
    name: "library-selection",
    async arrange(driver) {
      await openPhotos(driver);
      await press(driver, "Select");
      await check(driver, 1, 3);
    },
  },
  {
    name: "library-kinds-and-missing",
    async arrange({ evaluate, open }) {
      await evaluate(async ({ samples }) => {
        await samples.addPhotos("photo", 2);
        await samples.addPhotos("video", 1, { kind: "video" });
        await samples.addPhotos("live", 1, { kind: "live" });
        await samples.addPhotos("lost", 1, { missing: true, title: "IMG_20190412_174501" });
      });
      await open("/library");
    },
  },
  {
    name: "library-add-to-list",
    async arrange(driver) {
      await addLists(driver);
      await driver.open("/library");
      await press(driver, "Select", "Select all", "Add to list");
    },
  },
  {
    name: "library-category-menu",
    async arrange(driver) {
      await downloadDusk(driver);
      await press(driver, "Category options");
    },
  },
  {
    name: "library-remove-all",
    async arrange(driver) {
      await openPhotos(driver);
      await press(driver, "Remove all from category");
    },
  },
  {
    name: "library-name-taken",
    async arrange(driver) {
      await driver.open("/library");
      await press(driver, "New category");
      await driver.page.getByRole("textbox", { name: "Name" }).fill("dusk");
      await press(driver, "Create");
    },
  },
  {
    name: "library-all-hidden",
    async arrange(driver) {
      await downloadDusk(driver);
      await press(driver, "Remove all from category", "Remove all");
    },
  },
  {
    name: "library-hidden",
    async arrange(driver) {
      await downloadDusk(driver);
      await press(driver, "Select");
      await check(driver, 0, 1, 2, 4);
      await press(driver, "Hide", "4 hidden");
      await check(driver, 1);
    },
  },
];

const downloadScenes: Scene[] = [
  { name: "download-available", arrange: ({ open }) => open("/library?categoryId=dusk") },
  { name: "download-pro", arrange: ({ open }) => open("/library?categoryId=space") },
  { name: "download-running", arrange: startStalledDownload },
  {
    name: "download-queued",
    async arrange(driver) {
      await startStalledDownload(driver);
      await driver.page.getByRole("tab", { name: "Night" }).click();
      await press(driver, "Download category");
    },
  },
  {
    name: "download-offline",
    async arrange(driver) {
      await driver.evaluate(({ phone }) => {
        phone.device.isOnline = false;
      });
      await startDownload(driver, "rain");
    },
  },
  {
    name: "download-stalled",
    async arrange(driver) {
      await startStalledDownload(driver);
      await driver.evaluate(({ phone }, delayMs) => phone.advanceBy(delayMs), REQUEST_TIMEOUT_MS);
    },
  },
  {
    name: "download-corrupt",
    async arrange(driver) {
      await driver.page.route("**/manifest.json", (route) => route.fulfill({ body: "<html>" }));
      await startDownload(driver, "night");
      await driver.page.getByText(/damaged/).waitFor();
    },
  },
  {
    name: "download-storage-full",
    async arrange(driver) {
      await driver.evaluate(({ phone }) => {
        phone.disk.state.isFull = true;
      });
      await startDownload(driver, "night");
      await driver.page.getByText(/out of space/).waitFor();
    },
  },
  {
    name: "download-removal",
    async arrange(driver) {
      await downloadDusk(driver);
      await press(driver, "Category options", "Remove download");
    },
  },
  {
    name: "download-interrupted",
    async arrange(driver) {
      await startStalledDownload(driver);
      await driver.restartApp();
      await driver.open("/library?categoryId=dusk");
    },
  },
];

const listScenes: Scene[] = [
  { name: "lists-first-visit", arrange: ({ open }) => open("/lists") },
  {
    name: "lists",
    async arrange(driver) {
      await addLists(driver);
      await driver.open("/lists");
    },
  },
  {
    name: "list",
    async arrange(driver) {
      await addLists(driver);
      await driver.open("/lists/holidays");
    },
  },
  {
    name: "list-undo",
    async arrange(driver) {
      await driver.open("/lists/starter");
      await driver.page
        .getByRole("button", { name: /^Remove / })
        .first()
        .click();
    },
  },
  {
    name: "list-empty",
    async arrange(driver) {
      await addLists(driver);
      await driver.open("/lists/empty");
    },
  },
  {
    name: "list-add-from-library",
    async arrange(driver) {
      await driver.evaluate(async ({ samples }) => {
        await samples.addPhotos("photo", 9);
        samples.addList("holidays", ["photo-6"], { name: "Holidays" });
      });
      await driver.open("/lists/add?listId=holidays");
      await check(driver, 3, 0);
    },
  },
  {
    name: "list-delete",
    async arrange(driver) {
      await addLists(driver);
      await driver.evaluate(({ samples }) => {
        const evening = { type: "time", params: { from: "17:00", to: "21:00" } } as const;
        const rules = [{ sourceId: "holidays", condition: evening }, { sourceId: "holidays" }];
        samples.addTheme(rules, { name: "My sky" });
      });
      await driver.open("/lists/holidays");
      await press(driver, "Options for Holidays", "Delete list");
    },
  },
  { name: "list-not-found", arrange: ({ open }) => open("/lists/deleted") },
];

export const scenes: Scene[] = [...libraryScenes, ...downloadScenes, ...listScenes];
