import assert from "node:assert/strict";

import type { Flow } from "../../../tools/driver/types";

export const flows: Flow[] = [
  {
    name: "finds a city without its accents and stores it as the manual location",
    async run({ page, open, evaluate }) {
      await open("/settings");
      await page.getByRole("button", { name: /^Location/ }).click();
      await page.getByLabel("City or coordinates").pressSequentially("sao pa");
      await page.getByRole("button", { name: "São Paulo, Brazil" }).click();
      await page.getByRole("button", { name: "Location São Paulo, Brazil" }).waitFor();

      const settings = await evaluate(async ({ runtime }) => runtime.storage.settings.get());
      assert.deepEqual([settings.manualLat, settings.manualLon], [-23.55, -46.64]);
    },
  },
  {
    name: "buys Pro from a locked theme, which then activates",
    async run({ page, open }) {
      await open("/themes");
      await page.getByRole("button", { name: "Activate Weekdays, needs Pro" }).click();
      await page.getByRole("button", { name: "Buy for €3.99" }).click();
      await page.getByRole("button", { name: "Continue" }).click();
      await page.getByText(/^Weekdays is on/).waitFor();
      await open("/themes");
      await page.getByRole("button", { name: "Weekdays is active. Turn off" }).waitFor();

      assert.equal(await page.getByTestId("ad-slot").count(), 0);
    },
  },
];
