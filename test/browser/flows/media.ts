import assert from "node:assert/strict";

import { createSampleImage } from "../../../dev/node/sampleImage";
import { exportAndQueueBackup, press } from "../../../tools/driver/mediaSteps";
import type { Flow } from "../../../tools/driver/types";

export const flows: Flow[] = [
  {
    name: "adds photos from real files, upright, and names the bad one",
    hasPanel: true,
    async run({ page }) {
      const app = page.frameLocator("iframe");
      const getButton = (name: string) => app.getByRole("button", { name, exact: true });
      const contentByName = {
        "rotated.jpg": await createSampleImage({ width: 160, height: 90, orientation: 6 }),
        "plain.png": await createSampleImage({ format: "png" }),
        "notes.jpg": new TextEncoder().encode("Not a picture"),
      };
      for (const name of ["Library", "Add wallpapers", "Photos"]) await getButton(name).click();
      await app.locator("input[type=file]").setInputFiles(
        Object.entries(contentByName).map(([name, bytes]) => ({
          name,
          mimeType: "image/jpeg",
          buffer: Buffer.from(bytes),
        })),
      );
      for (const name of ["Next", "Save"]) await getButton(name).click();
      await app.getByText("2 wallpapers added").waitFor();
      await app.getByText("notes.jpg").waitFor();
      await getButton("Done").click();

      const image = app.getByRole("button", { name: /^rotated/ }).locator("img");
      const size = await image.evaluate(async (element: HTMLImageElement) => {
        await element.decode();
        return [element.naturalWidth, element.naturalHeight];
      });
      assert.deepEqual(size, [90, 160]);
    },
  },
  {
    name: "restores a theme from a backup after a reinstall",
    async run(driver) {
      const { page, open, evaluate, restartApp } = driver;
      await evaluate(({ samples }) => {
        samples.addTheme([{ sourceId: "starter" }], { name: "Slideshow" });
      });
      await exportAndQueueBackup(driver);

      await restartApp((phone) => phone.reinstallApp());
      await open("/backup");
      await press(driver, "Restore from a backup");
      // A large restore blocks the JavaScript thread, so its screen must be up before it writes.
      await evaluate(({ runtime }) => {
        runtime.storage.changes.subscribe(() => {
          document.body.dataset.textAtFirstWrite ??= document.body.innerText;
        });
      });
      await press(driver, "Restore");
      await page.getByRole("heading", { name: "Backup restored" }).waitFor();
      const textAtFirstWrite = await page.evaluate(() => document.body.dataset.textAtFirstWrite);
      assert.match(textAtFirstWrite ?? "", /Restoring your setup/);

      await open("/themes");
      await page.getByRole("button", { name: "Activate Slideshow" }).waitFor();
    },
  },
];
