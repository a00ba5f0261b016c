import { ExpoRoot } from "expo-router";
import { type ReactElement, useEffect, useState } from "react";

import { AppProviders } from "./AppProviders";
import type { AppComponents } from "./services/components";
import { logFailure } from "./services/logger";
import type { Services } from "./services/services";
import type { Runtime } from "./store/runtime";

interface AppRootProps {
  services: Services;
  components: AppComponents;
  getRuntime: () => Promise<Runtime>;
}

const routeContext = require.context("./app");

export function AppRoot({ components, getRuntime }: AppRootProps): ReactElement | null {
  const [runtime, setRuntime] = useState<Runtime>();
  useEffect(() => {
    getRuntime().then(setRuntime, (cause: unknown) => logFailure("Cannot start", cause));
  }, [getRuntime]);

  if (!runtime) return null;
  return (
    <AppProviders runtime={runtime} components={components}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
