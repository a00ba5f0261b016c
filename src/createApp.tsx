import { type ComponentType, lazy, type ReactElement, Suspense } from "react";

import { createRuntime } from "./createRuntime";
import type { SystemEvent } from "./services/background";
import type { AppComponents } from "./services/components";
import { logFailure } from "./services/logger";
import type { Services } from "./services/services";
import type { Runtime } from "./store/runtime";

export interface WallvaneApp {
  App: ComponentType;
  /** The process's one runtime. After a failure, the next call tries again. */
  getRuntime: () => Promise<Runtime>;
  /** The body of the headless task. Never rejects. */
  handleSystemEvent: (event: SystemEvent) => Promise<void>;
}

/** The screens load on the first render, so a headless check does not evaluate them. */
export function createApp(
  services: Services,
  loadComponents: () => Promise<AppComponents>,
): WallvaneApp {
  let runtimePromise: Promise<Runtime> | undefined;

  function getRuntime(): Promise<Runtime> {
    runtimePromise ??= createRuntime(services).catch((cause: unknown) => {
      runtimePromise = undefined;
      throw cause;
    });
    return runtimePromise;
  }

  async function handleSystemEvent(event: SystemEvent): Promise<void> {
    try {
      const { engine } = await getRuntime();
      await engine.handleEvent(event);
    } catch (cause) {
      logFailure(`Cannot handle the ${event.type} event`, cause);
    }
  }

  const LazyRoot = lazy(async () => {
    const [{ AppRoot }, components] = await Promise.all([import("./AppRoot"), loadComponents()]);
    return {
      default: () => (
        <AppRoot services={services} components={components} getRuntime={getRuntime} />
      ),
    };
  });

  function App(): ReactElement {
    return (
      <Suspense>
        <LazyRoot />
      </Suspense>
    );
  }

  return { App, getRuntime, handleSystemEvent };
}
