import type { JSHandle, Page } from "playwright-core";

import type { PageApi, PageContext } from "../../dev/preview/types";
import type { Driver } from "./types";

async function getPageApi(page: Page): Promise<JSHandle<PageApi>> {
  const handle = await page.waitForFunction(() => window.pageApi);
  return handle as JSHandle<PageApi>;
}

export function createDriver(page: Page): Driver {
  async function waitUntilStable(): Promise<void> {
    await (await getPageApi(page)).evaluate((api) => api.waitUntilStable());
  }

  return {
    page,
    async open(url) {
      await (await getPageApi(page)).evaluate((api, href) => api.navigate(href), url);
      await waitUntilStable();
    },
    async evaluate<Result, Argument>(
      run: (context: PageContext, argument: Argument) => Result | Promise<Result>,
      argument?: Argument,
    ) {
      const context = await (await getPageApi(page)).evaluateHandle((api) => api.getContext());
      // Playwright's types cannot tell that a generic argument holds no handles.
      const pageFunction = run as (context: PageContext, argument: unknown) => Result;
      const result = await context.evaluate(pageFunction, argument as unknown);
      await waitUntilStable();
      return result;
    },
    async restartApp(whileStopped) {
      await page.evaluate(`window.pageApi.restartApp(${whileStopped?.toString() ?? ""})`);
      await waitUntilStable();
    },
    async reload() {
      await waitUntilStable();
      await page.reload();
      await waitUntilStable();
    },
    waitUntilStable,
  };
}
