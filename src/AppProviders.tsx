import type { ReactElement, ReactNode } from "react";

import type { AppComponents } from "./services/components";
import type { Runtime } from "./store/runtime";
import { StoreProvider } from "./store/StoreProvider";
import { UiProvider } from "./ui/UiProvider";

interface AppProvidersProps {
  runtime: Runtime;
  components: AppComponents;
  children: ReactNode;
}

export function AppProviders({ runtime, components, children }: AppProvidersProps): ReactElement {
  return (
    <StoreProvider runtime={runtime} components={components}>
      <UiProvider components={components}>{children}</UiProvider>
    </StoreProvider>
  );
}
