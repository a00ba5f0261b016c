import { REQUEST_TIMEOUT_MS } from "../../../src/services/httpAssetSource";
import { downloadDusk, pressButtons, startDownload } from "../../driver/librarySteps";
import type { Driver, Scene } from "../../driver/types";

/** Leaves every request for a pack image unanswered, after the first `answeredCount`. */
async function stallDownloads({ page }: Driver, answeredCount: number): Promise<void> {
  let requestCount = 0;
  await page.route("**/v1/*/*.webp", async (route) => {
    requestCount += 1;
    if (requestCount <= answeredCount) await route.continue();
  });
}

async function startStalledDownload(driver: Driver): Promise<void> {
  await stallDownloads(driver, 32);
  await startDownload(driver, "dusk");
  await driver.page.getByText(/^16 of/).waitFor();
}

export const scenes: Scene[] = [
  { name: "download-available", arrange: ({ open }) => open("/library?categoryId=dusk") },
  { name: "download-pro", arrange: ({ open }) => open("/library?categoryId=space") },
  { name: "download-running", arrange: startStalledDownload },
  {
    name: "download-queued",
    async arrange(driver) {
      await startStalledDownload(driver);
      await driver.page.getByRole("tab", { name: "Night" }).click();
      await pressButtons(driver, "Download category");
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
      await pressButtons(driver, "Category options", "Remove download");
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
  {
    name: "download-not-configured",
    async arrange(driver) {
      await driver.page.addInitScript(() => {
        if (window.scriptedOptions) window.scriptedOptions.packUrl = "";
      });
      await driver.reload();
      await startDownload(driver, "dusk");
      await driver.page.getByText(/without a download address/).waitFor();
    },
  },
  {
    name: "download-failed-elsewhere",
    async arrange(driver) {
      await startStalledDownload(driver);
      await driver.open("/lists");
      await driver.evaluate(({ phone }, delayMs) => phone.advanceBy(delayMs), REQUEST_TIMEOUT_MS);
      await driver.page.getByRole("button", { name: "View", exact: true }).waitFor();
    },
  },
];
