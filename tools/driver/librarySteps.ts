import type { Driver } from "./types";

export async function pressButtons({ page }: Driver, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await page.getByRole("button", { name, exact: true }).last().click();
}

export async function checkCells({ page }: Driver, ...indexes: number[]): Promise<void> {
  for (const index of indexes) await page.getByRole("checkbox").nth(index).click();
}

export async function startDownload(driver: Driver, categoryId: string): Promise<void> {
  await driver.open(`/library?categoryId=${categoryId}`);
  await pressButtons(driver, "Download category");
}

export async function downloadDusk(driver: Driver): Promise<void> {
  await startDownload(driver, "dusk");
  await driver.page.getByTestId("wallpaper-cell").nth(5).waitFor();
}

export async function addLists({ evaluate }: Driver): Promise<void> {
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

/** Makes every later query whose SQL contains `sqlFragment` fail. */
export async function failQueries({ evaluate }: Driver, sqlFragment: string): Promise<void> {
  await evaluate(({ runtime: { storage } }, fragment) => {
    const getAll = storage.database.getAll.bind(storage.database);
    storage.database.getAll = (sql, params) => {
      if (sql.includes(fragment)) throw new Error("disk I/O error");
      return getAll(sql, params);
    };
  }, sqlFragment);
}
