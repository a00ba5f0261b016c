import assert from "node:assert/strict";

import { clickControl } from "../../../tools/driver/editorSteps";
import type { Flow } from "../../../tools/driver/types";

export const flows: Flow[] = [
  {
    name: "pages through the cards, and keeps an edited form without a discard question",
    async run(driver) {
      const { page } = driver;
      const nameField = page.getByRole("textbox", { name: "Name" });
      await driver.open("/themes/edit");
      await nameField.fill("My sky");

      await clickControl(driver, "button", "Help");
      await page.getByText("Combine conditions").scrollIntoViewIfNeeded();
      await page.getByLabel("Step 3 of 3").waitFor();
      await clickControl(driver, "button", "Done");

      assert.equal(await nameField.inputValue(), "My sky");
      assert.equal(await page.getByText("Discard your changes?").count(), 0);
    },
  },
  {
    name: "opens the video on a hold, and its caption follows the playback",
    async run(driver) {
      const { page } = driver;
      await page.getByRole("button", { name: "Help" }).hover();
      await page.mouse.down();
      await page.getByLabel("Video: Home").waitFor();
      await page.mouse.up();

      await clickControl(driver, "button", "Play");
      await page.getByText("Skip it or keep it").waitFor();
    },
  },
];
