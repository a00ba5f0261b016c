// `npm run screenshots [-- filter...] [--small] [--large-text]`
import { mkdirSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";

import { getErrorMessage } from "../../src/domain/errors";
import { discoverEntries } from "../driver/discovery";
import { type Harness, PHONE_VIEWPORT, runWithHarness } from "../driver/harness";
import type { Scene } from "../driver/types";
import { runMain } from "../runMain";
import { MAX_SCREENSHOTS_PER_SHEET, type Screenshot, writeContactSheet } from "./contactSheet";
import { findControlProblems } from "./controlProblems";

const SMALL_VIEWPORT = { width: 360, height: 640 };
const LARGE_FONT_SCALE = 2;

const { values, positionals: filters } = parseArgs({
  options: { small: { type: "boolean" }, "large-text": { type: "boolean" } },
  allowPositionals: true,
});
const viewport = values.small ? SMALL_VIEWPORT : PHONE_VIEWPORT;
const fontScale = values["large-text"] ? LARGE_FONT_SCALE : undefined;
/** "small", "large-text", both, or empty. A variant tests the layout, so it has no dark picture. */
const variantName = Object.keys(values).sort().reverse().join("-");
const outputDirectory = path.resolve(__dirname, "../../screenshots", variantName);
const sheetDirectory = path.join(outputDirectory, "sheets");

/** A scene that fails is reported, and captured as it stands with the suffix "failed". */
async function captureScene(harness: Harness, scene: Scene): Promise<Screenshot[]> {
  const screenshots: Screenshot[] = [];
  try {
    await harness.withPage({ viewport, fontScale, colorScheme: "light" }, async (driver) => {
      async function capture(suffix: string): Promise<void> {
        await driver.waitUntilStable();
        const label = `${scene.name}-${suffix}`;
        const png = await driver.page.screenshot({
          path: path.join(outputDirectory, `${label}.png`),
        });
        screenshots.push({ label, png });
      }

      await scene.arrange(driver).catch(async (cause: unknown) => {
        await capture("failed");
        throw cause;
      });
      await capture("light");
      for (const problem of await findControlProblems(driver.page))
        console.warn(`warn  ${scene.name}: ${problem}`);
      if (variantName) return;
      await driver.page.emulateMedia({ colorScheme: "dark" });
      await capture("dark");
    });
    console.log(`ok    ${scene.name}`);
  } catch (cause) {
    console.error(`FAIL  ${scene.name}: ${getErrorMessage(cause)}`);
    process.exitCode = 1;
  }
  return screenshots;
}

async function writeSheets(moduleName: string, screenshots: Screenshot[]): Promise<void> {
  for (let index = 0; index * MAX_SCREENSHOTS_PER_SHEET < screenshots.length; index += 1) {
    const start = index * MAX_SCREENSHOTS_PER_SHEET;
    const sheetPath = path.join(sheetDirectory, `${moduleName}-${index + 1}.png`);
    await writeContactSheet(
      screenshots.slice(start, start + MAX_SCREENSHOTS_PER_SHEET),
      viewport,
      sheetPath,
    );
    console.log(`sheet ${sheetPath}`);
  }
}

runMain(async () => {
  const modules = discoverEntries<Scene>(path.join(__dirname, "scenes"), "scenes", filters);
  mkdirSync(sheetDirectory, { recursive: true });
  await runWithHarness(async (harness) => {
    for (const { moduleName, entries } of modules) {
      const screenshots: Screenshot[] = [];
      for (const scene of entries) screenshots.push(...(await captureScene(harness, scene)));
      await writeSheets(moduleName, screenshots);
    }
  });
});
