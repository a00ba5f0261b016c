import { ExpoRoot } from "expo-router";
import { type ReactElement, useEffect, useState } from "react";

import { AppProviders } from "./AppProviders";
import { resumeRelinking } from "./features/backup/relinkWallpapers";
import { rescanOnGalleryChange } from "./features/directories/rescanOnGalleryChange";
import { ErrorBoundary } from "./features/recovery/ErrorBoundary";
import { RecoveryScreen } from "./features/recovery/RecoveryScreen";
import type { AppComponents } from "./services/components";
import { logFailure } from "./services/logger";
import type { Services } from "./services/services";
import type { Runtime } from "./store/runtime";
import { UiProvider } from "./ui/UiProvider";

interface AppRootProps {
  services: Services;
  components: AppComponents;
  getRuntime: () => Promise<Runtime>;
}

const routeContext = require.context("./app");

function Startup({ services, components, getRuntime }: AppRootProps): ReactElement | null {
  const [runtime, setRuntime] = useState<Runtime>();
  const [failure, setFailure] = useState<{ error: unknown }>();
  useEffect(() => {
    getRuntime().then(setRuntime, (error: unknown) => {
      logFailure("Cannot start", error);
      setFailure({ error });
    });
  }, [getRuntime]);
  useEffect(() => {
    if (!runtime) return;
    resumeRelinking(runtime);
    return rescanOnGalleryChange(runtime);
  }, [runtime]);

  if (runtime) {
    return (
      <AppProviders runtime={runtime} components={components}>
        <ExpoRoot context={routeContext} />
      </AppProviders>
    );
  }
  if (!failure) return null;
  return (
    <UiProvider components={components}>
      <RecoveryScreen
        services={services}
        error={failure.error}
        openRuntime={getRuntime}
        onRecovered={setRuntime}
      />
    </UiProvider>
  );
}

export function AppRoot(props: AppRootProps): ReactElement {
  return (
    <ErrorBoundary>
      <Startup {...props} />
    </ErrorBoundary>
  );
}
