import assert from "node:assert/strict";

import type { Page } from "playwright-core";

import { MINUTE_MS } from "../../../src/domain/time";
import { clickControl, dragSlider } from "../../../tools/driver/editorSteps";
import type { Flow } from "../../../tools/driver/types";
import { getMaxDifference, readPixels, type Rgb } from "../../support/pixels";

/** A point of the picture that no scrim covers. */
const SAMPLE_POINT = { x: 100, y: 250 };
/** The copy is a JPEG, and is scaled to the page by another filter than the preview. */
const COLOR_TOLERANCE = 8;

async function readSamplePixel(page: Page): Promise<Rgb> {
  const screenshot = await page.screenshot({ clip: { ...SAMPLE_POINT, width: 1, height: 1 } });
  return (await readPixels(screenshot)).getPixel(0, 0);
}

/** Stops the page's timers meanwhile, or a slow frame after the press would count as a hold. */
async function swipeLeft(page: Page): Promise<void> {
  await page.clock.pauseAt(Date.now() + MINUTE_MS);
  await page.mouse.move(320, 300);
  await page.mouse.down();
  await page.mouse.move(60, 300, { steps: 6 });
  await page.mouse.up();
  await page.clock.resume();
}

export const flows: Flow[] = [
  {
    name: "a saved copy looks like the editor's live preview",
    async run(driver) {
      const { page, open, waitUntilStable } = driver;
      await open("/edit/starter-clear");
      const original = await readSamplePixel(page);

      await clickControl(driver, "tab", "Brightness");
      await dragSlider(driver, "Brightness", -80);
      const preview = await readSamplePixel(page);
      await clickControl(driver, "button", "Save as copy");
      await page.getByText("Copy saved to My photos").waitFor();
      await waitUntilStable();
      const copy = await readSamplePixel(page);

      assert.ok(
        preview[2] < original[2] - 50,
        `preview ${preview.join()} is not darker than ${original.join()}`,
      );
      assert.ok(
        getMaxDifference(copy, preview) <= COLOR_TOLERANCE,
        `copy ${copy.join()} differs from preview ${preview.join()}`,
      );
    },
  },
  {
    name: "Wallpaper Detail swipes to a neighbor, and shows the mockup while held",
    async run({ page, open, evaluate, waitUntilStable }) {
      await evaluate(({ samples }) => samples.addPhotoList("trip", 3));
      await open("/wallpaper/trip-0?listId=trip");
      await page.getByRole("heading", { name: "Photo 1" }).waitFor();
      await waitUntilStable();

      await swipeLeft(page);
      await page.getByRole("heading", { name: "Photo 2" }).waitFor();
      await waitUntilStable();

      await page.mouse.down();
      await page.getByTestId("phone-mockup").waitFor();
      await page.mouse.up();
      await page.getByTestId("phone-mockup").waitFor({ state: "detached" });
    },
  },
];
