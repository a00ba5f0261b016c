import path from "node:path";

import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import type { ReactNode } from "react";

import { AppProviders } from "../../src/AppProviders";
import { testComponents } from "./testComponents";
import { createTestRuntime, type TestRuntime } from "./testRuntime";

const ROUTE_DIRECTORY = path.resolve(__dirname, "../../src/app");
/** A render can start a query, whose result causes the next render. */
const SETTLE_ROUND_COUNT = 4;
const ROUND_DURATION_MS = 50;

type Element = Parameters<typeof fireEvent.press>[0];

export interface RenderedApp extends TestRuntime {
  getPathname: () => string;
  /** Runs `action`, such as a control of the phone, and waits until the screens show its result. */
  perform: (action?: () => unknown) => Promise<void>;
  /** Presses an element, or the last button with that accessible name, and waits likewise. */
  press: (target: Element | string | RegExp) => Promise<void>;
}

function findButton(name: string | RegExp): Element {
  // A sheet or a pushed screen comes last in the tree, as it lies on top.
  return screen.getAllByRole("button", { name }).reduce((_previous, button) => button);
}

/** Opens the app at `initialUrl`, on a fresh install unless `testRuntime` is given. */
export async function renderApp(initialUrl = "/", testRuntime?: TestRuntime): Promise<RenderedApp> {
  const installation = testRuntime ?? (await createTestRuntime());
  const runtime = await installation.getRuntime();

  async function perform(action?: () => unknown): Promise<void> {
    await act(async () => action?.());
    for (let round = 0; round < SETTLE_ROUND_COUNT; round += 1) {
      await act(async () => {
        await installation.phone.settle();
        jest.advanceTimersByTime(ROUND_DURATION_MS);
      });
    }
  }

  function press(target: Element | string | RegExp): Promise<void> {
    const isName = typeof target === "string" || target instanceof RegExp;
    fireEvent.press(isName ? findButton(target) : target);
    return perform();
  }

  const wrapper = ({ children }: { children: ReactNode }): ReactNode => (
    <AppProviders runtime={runtime} components={testComponents}>
      {children}
    </AppProviders>
  );
  const router = renderRouter(path.relative(process.cwd(), ROUTE_DIRECTORY), {
    initialUrl,
    wrapper,
  });
  await perform();
  return { ...installation, runtime, getPathname: () => router.getPathname(), perform, press };
}
