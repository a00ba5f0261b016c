import assert from "node:assert/strict";

import { createSampleImage } from "../../../dev/node/sampleImage";
import { exportAndQueueBackup, press } from "../../../tools/driver/mediaSteps";
import type { Flow } from "../../../tools/driver/types";

export const flows: Flow[] = [
  {
    name: "adds photos from real files, names the bad one, and keeps them after a reload",
    async run(driver) {
      const { page, open, reload } = driver;
      const rotatedImage = await createSampleImage({ width: 160, height: 90, orientation: 6 });
      const contentByName = {
        "rotated.jpg": rotatedImage,
        "plain.png": await createSampleImage({ format: "png" }),
        "notes.jpg": new TextEncoder().encode("Not a picture"),
      };
      await open("/add");
      await press(driver, "Photos");
      await page.locator("input[type=file]").setInputFiles(
        Object.entries(contentByName).map(([name, bytes]) => ({
          name,
          mimeType: "image/jpeg",
          buffer: Buffer.from(bytes),
        })),
      );
      await press(driver, "Next");
      await press(driver, "Save");
      await page.getByText("2 wallpapers added").waitFor();
      await page.getByText("notes.jpg").waitFor();
      await press(driver, "Done");

      await reload();
      await open("/library?categoryId=my-photos");
      const image = page.getByRole("button", { name: /^rotated/ }).locator("img");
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
      await press(driver, "Restore");
      await page.getByRole("heading", { name: "Backup restored" }).waitFor();

      await open("/themes");
      await page.getByRole("button", { name: "Activate Slideshow" }).waitFor();
    },
  },
];
