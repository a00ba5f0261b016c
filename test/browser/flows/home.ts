import assert from "node:assert/strict";

import type { Flow } from "../../../tools/driver/types";

export const flows: Flow[] = [
  {
    name: "shows the change that Up next announced, and says why",
    async run({ page, evaluate }) {
      await evaluate(async ({ runtime }) => {
        await runtime.engine.activateTheme("time-of-day");
      });
      const announcement = await page
        .getByLabel(/^21:00: /)
        .first()
        .getAttribute("aria-label");
      const title = announcement?.replace("21:00: ", "");

      await evaluate(({ phone }) => phone.advanceBy(3 * 3_600_000));
      await page.getByLabel(`Current wallpaper: ${title}`).waitFor();

      await page.getByTestId("rule-chip").click();
      await page.getByText("Yes, it is 21:10").waitFor();
    },
  },
  {
    name: "skips with a swipe, and lists the changes in History",
    async run({ page, evaluate }) {
      await evaluate(async ({ runtime, samples }) => {
        await samples.addPhotoList("holiday", 3);
        await runtime.engine.activateTheme(samples.addTheme([{ sourceId: "holiday" }]).id);
      });
      await page.getByTestId("rule-chip").waitFor();
      await page.mouse.move(320, 350);
      await page.mouse.down();
      await page.mouse.move(100, 350, { steps: 8 });
      await page.mouse.up();
      await page.getByLabel("Current wallpaper: Photo 2").waitFor();

      await page.getByRole("button", { name: "History" }).click();
      await page.getByText("Always · Changed by you").waitFor();
      assert.equal(await evaluate(({ phone }) => phone.wallpaper.writes.length), 2);
    },
  },
];
