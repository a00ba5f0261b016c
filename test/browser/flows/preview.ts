import assert from "node:assert/strict";

import type { Page } from "playwright-core";

import type { Flow } from "../../../tools/driver/types";

/** Returns the URI of the loaded picture on the panel's home screen, once it is not `previousUri`. */
async function waitForHomeWallpaper(page: Page, previousUri = ""): Promise<string | null> {
  const image = page
    .getByRole("group", { name: "Home screen" })
    .locator(`img.wallpaper:not([src="${previousUri}"])`);
  await image.evaluate((element: HTMLImageElement) => element.decode());
  return image.getAttribute("src");
}

export const flows: Flow[] = [
  {
    name: "changes the wallpaper from the panel, with the app killed and after a reload",
    hasPanel: true,
    async run({ page }) {
      const app = page.frameLocator("iframe");
      await page.getByLabel("Date and time").fill("2027-05-03T13:00");
      await app.getByRole("button", { name: "Choose a theme to start" }).click();
      await app.getByRole("button", { name: "Activate Time of Day" }).click();
      const afternoonUri = await waitForHomeWallpaper(page);

      await page.getByRole("button", { name: "Kill app" }).click();
      await page.getByRole("button", { name: "+6 h" }).click();
      const eveningUri = await waitForHomeWallpaper(page, afternoonUri ?? "");
      await page.getByRole("button", { name: "Skip to the next alarm, Mon 21:00" }).waitFor();

      await page.reload();
      await app.getByText("Time of Day").waitFor();
      assert.equal(await waitForHomeWallpaper(page), eveningUri);
    },
  },
];
