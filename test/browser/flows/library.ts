import assert from "node:assert/strict";

import type { Locator, Page } from "playwright-core";

import type { Driver, Flow } from "../../../tools/driver/types";
import { INSERT_BULK_WALLPAPERS } from "../../support/largeCategory";
import { FIXTURE_FILE_COUNT, startPackServer } from "../../support/packServer";

function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole("button", { name, exact: true });
}

async function getCenter(locator: Locator): Promise<{ x: number; y: number }> {
  const box = await locator.boundingBox();
  assert.ok(box, "The element has no bounding box");
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

async function dragTo(page: Page, source: Locator, target: Locator): Promise<void> {
  const [start, end] = [await getCenter(source), await getCenter(target)];
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 8 });
  await page.mouse.up();
}

async function addBulkWallpapers({ evaluate }: Driver): Promise<void> {
  await evaluate(({ runtime }, sql) => {
    const { database } = runtime.storage;
    database.transact(["wallpapers", "categories"], () => database.run(sql, [200]));
  }, INSERT_BULK_WALLPAPERS);
}

async function scrollUntilMounted(
  { page, waitUntilStable }: Driver,
  target: Locator,
): Promise<void> {
  await page.mouse.move(200, 400);
  for (let scrollCount = 0; scrollCount < 6 && !(await target.count()); scrollCount += 1) {
    await page.mouse.wheel(0, 10_000);
    await waitUntilStable();
  }
  await target.waitFor();
}

export const flows: Flow[] = [
  {
    name: "downloads a category over HTTP after a failure and a retry",
    async run({ page, open }) {
      const server = await startPackServer();
      try {
        await page.route("**/v1/**", (route) =>
          route.continue({ url: server.baseUrl + new URL(route.request().url()).pathname }),
        );
        server.interceptOnce("dusk/lake-3.webp", (response) => response.writeHead(403).end());
        await open("/library?categoryId=dusk");

        await getButton(page, "Download category").click();
        await page.getByText("Couldn't download Dusk").waitFor();
        await getButton(page, "Retry").click();

        await getButton(page, /^Lake 4/).waitFor();
        assert.equal(await page.getByTestId("wallpaper-cell").count(), 1 + FIXTURE_FILE_COUNT);
      } finally {
        await server.close();
      }
    },
  },
  {
    name: "creates a list from the Library and reorders it by dragging",
    async run({ page, open, evaluate, waitUntilStable }) {
      await evaluate(({ samples }) => samples.addPhotos("photo", 3));
      await open("/lists");

      await getButton(page, "New list").click();
      await page.getByRole("textbox", { name: "Name" }).fill("Holidays");
      await getButton(page, "Create").click();
      await getButton(page, "Add from Library").click();
      for (const name of ["Photo 1", "Photo 2", "Photo 3"]) {
        await page.getByRole("checkbox", { name }).click();
      }
      await getButton(page, "Add 3 wallpapers").click();
      await getButton(page, "Reorder Photo 3").waitFor();
      await waitUntilStable();
      await dragTo(page, getButton(page, "Reorder Photo 1"), getButton(page, "Reorder Photo 3"));
      await waitUntilStable();

      const rows = await evaluate(({ runtime }) =>
        runtime.storage.database.getAll<{ id: string }>(
          "SELECT wallpaper_id AS id FROM list_items WHERE list_id <> 'starter' ORDER BY position",
        ),
      );
      assert.deepEqual(
        rows.map(({ id }) => id),
        ["photo-1", "photo-2", "photo-0"],
      );
    },
  },
  {
    name: "loads further pages while a category scrolls",
    async run(driver) {
      const { page, open } = driver;
      await addBulkWallpapers(driver);
      await open("/library");

      await scrollUntilMounted(driver, getButton(page, /^Photo 1,/));

      assert.ok((await page.getByTestId("wallpaper-cell").count()) < 100);
    },
  },
  {
    name: "loads further pages while a list scrolls",
    async run(driver) {
      const { page, open, evaluate } = driver;
      await addBulkWallpapers(driver);
      await evaluate(({ samples }) =>
        samples.addList(
          "long",
          Array.from({ length: 200 }, (_, index) => `bulk-${index + 1}`),
        ),
      );
      await open("/lists/long");

      await scrollUntilMounted(driver, getButton(page, "Reorder Photo 200"));

      assert.ok((await getButton(page, /^Reorder /).count()) < 50);
    },
  },
];
