// `npm run test:browser [-- filter...]`
import path from "node:path";

import { discoverEntries } from "../../tools/driver/discovery";
import { type Harness, runWithHarness } from "../../tools/driver/harness";
import type { Flow } from "../../tools/driver/types";
import { runMain } from "../../tools/runMain";

const DESKTOP_VIEWPORT = { width: 1280, height: 900 };
const FAILURE_DIRECTORY = path.resolve(__dirname, "../../screenshots/failures");

/** Returns whether the flow passed. */
async function runFlow(harness: Harness, title: string, flow: Flow): Promise<boolean> {
  const pageOptions = flow.hasPanel ? { hasPanel: true, viewport: DESKTOP_VIEWPORT } : {};
  const startMs = performance.now();
  try {
    await harness.withPage(pageOptions, (driver) =>
      flow.run(driver).catch(async (cause: unknown) => {
        const screenshotPath = path.join(FAILURE_DIRECTORY, `${title.replace(/\W+/g, "-")}.png`);
        await driver.page.screenshot({ path: screenshotPath });
        console.error(`Screenshot: ${screenshotPath}`);
        throw cause;
      }),
    );
    console.log(`PASS ${title} (${Math.round(performance.now() - startMs)} ms)`);
    return true;
  } catch (cause) {
    console.error(`FAIL ${title}\n`, cause);
    return false;
  }
}

runMain(async () => {
  const modules = discoverEntries<Flow>(
    path.join(__dirname, "flows"),
    "flows",
    process.argv.slice(2),
  );
  const results: boolean[] = [];
  await runWithHarness(async (harness) => {
    for (const { moduleName, entries } of modules) {
      for (const flow of entries)
        results.push(await runFlow(harness, `${moduleName}/${flow.name}`, flow));
    }
  });
  const failedCount = results.filter((hasPassed) => !hasPassed).length;
  console.log(`${results.length - failedCount} passed, ${failedCount} failed`);
  process.exitCode = failedCount > 0 ? 1 : 0;
});
