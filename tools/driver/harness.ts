import type { Browser, BrowserContextOptions } from "playwright-core";

import type { ScriptedOptions } from "../../dev/preview/types";
import { servePack } from "../servePack";
import { startStaticServer } from "../staticServer";
import { launchChromium } from "./chromium";
import { createDriver } from "./driver";
import { BUILD_DIRECTORY, buildPreview } from "./previewBuild";
import type { Driver } from "./types";

export const PHONE_VIEWPORT = { width: 390, height: 844 };

const TIME_ZONE = "Europe/Paris";
/** A Monday evening. */
const START_AT = "2027-05-03T18:10:00+02:00";
const ACTION_TIMEOUT_MS = 60_000;

export interface PageOptions extends BrowserContextOptions {
  hasPanel?: boolean;
  fontScale?: number;
}

export interface Harness {
  /** Runs `runSteps` on a fresh install. Rejects if it does, or if the page throws an error. */
  withPage(options: PageOptions, runSteps: (driver: Driver) => Promise<void>): Promise<void>;
}

async function withPage(
  browser: Browser,
  scriptedOptions: ScriptedOptions,
  { hasPanel = false, fontScale, ...contextOptions }: PageOptions,
  runSteps: (driver: Driver) => Promise<void>,
): Promise<void> {
  const context = await browser.newContext({
    viewport: PHONE_VIEWPORT,
    locale: "en-GB",
    timezoneId: TIME_ZONE,
    reducedMotion: "reduce",
    ...contextOptions,
  });
  // Steps inject faults on purpose, so the app's failure log is printed only if they fail.
  const appLogEntries: string[] = [];
  try {
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    // tsx wraps named functions in this helper, also in those that are sent to the page.
    await context.addInitScript("globalThis.__name = (target) => target;");
    if (!hasPanel) {
      const optionsJson = JSON.stringify({ ...scriptedOptions, fontScale });
      await context.addInitScript(`window.scriptedOptions = ${optionsJson};`);
    }
    const page = await context.newPage();
    page.on("console", (message) => {
      if (message.text().startsWith("[Wallvane]")) appLogEntries.push(message.text());
    });
    const pageError = new Promise<never>((_resolve, reject) => page.on("pageerror", reject));

    const openAndRun = async (): Promise<void> => {
      const driver = createDriver(page);
      await page.goto("/");
      if (!hasPanel) await driver.waitUntilStable();
      await runSteps(driver);
    };
    await Promise.race([openAndRun(), pageError]);
  } catch (cause) {
    for (const entry of appLogEntries) console.warn(entry);
    throw cause;
  } finally {
    await context.close();
  }
}

/** Builds and serves the preview and starts Chromium, for as long as `run` takes. */
export async function runWithHarness(run: (harness: Harness) => Promise<void>): Promise<void> {
  await buildPreview();
  const browser = await launchChromium();
  const packServer = await servePack();
  const appServer = await startStaticServer({
    public: BUILD_DIRECTORY,
    rewrites: [{ source: "**", destination: "/index.html" }],
  });
  const scriptedOptions = { startAtMs: Date.parse(START_AT), packUrl: packServer.url };
  try {
    await run({
      withPage: (options, runSteps) =>
        withPage(browser, scriptedOptions, { baseURL: appServer.url, ...options }, runSteps),
    });
  } finally {
    await browser.close();
    appServer.close();
    packServer.close();
  }
}
