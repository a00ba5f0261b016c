import type { Page } from "playwright-core";

import type { FakePhone } from "../../dev/fakePhone";
import type { PageContext } from "../../dev/preview/types";

/** One fresh install in Chromium. Each function resolves once the page is stable again. */
export interface Driver {
  page: Page;
  /** Navigates inside the app, without a reload. */
  open: (url: string) => Promise<void>;
  /** `run` is sent to the page as text, so it can use only its own arguments. */
  evaluate: <Result, Argument = undefined>(
    run: (context: PageContext, argument: Argument) => Result | Promise<Result>,
    argument?: Argument,
  ) => Promise<Result>;
  /** Kills the process, runs `whileStopped` in the page, and opens the app on Home. */
  restartApp: (whileStopped?: (phone: FakePhone) => unknown) => Promise<void>;
  reload: () => Promise<void>;
  waitUntilStable: () => Promise<void>;
}

export interface Flow {
  name: string;
  /** Opens the page as `npm run dev` shows it. Only the driver's `page` is of use then. */
  hasPanel?: boolean;
  run(driver: Driver): Promise<void>;
}

export interface Scene {
  /** The start of the screenshots' file names. */
  name: string;
  arrange(driver: Driver): Promise<void>;
}
