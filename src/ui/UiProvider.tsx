import type { ReactElement, ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import type { UiComponents } from "../services/components";
import { DialogProvider } from "./DialogProvider";
import { SnackbarProvider } from "./SnackbarProvider";
import { UiComponentsContext } from "./useUiComponents";

interface UiProviderProps {
  components: UiComponents;
  children: ReactNode;
}

/** Wraps the navigator, so that dialogs and the snackbar outlive a screen. */
export function UiProvider({ components, children }: UiProviderProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <UiComponentsContext value={components}>
          <SnackbarProvider>
            <DialogProvider>{children}</DialogProvider>
          </SnackbarProvider>
        </UiComponentsContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
