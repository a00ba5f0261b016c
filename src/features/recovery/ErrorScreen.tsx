import type { ReactElement } from "react";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { strings } from "../../i18n";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { ErrorDetails, FailurePage } from "./FailurePage";

interface ErrorScreenProps {
  error: unknown;
  onRetry: () => void;
}

/** Shown after a render error. It depends on no provider, since any of them may have failed. */
export function ErrorScreen({ error, onRetry }: ErrorScreenProps): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <FailurePage
        footer={<Button label={strings.recovery.tryAgain} icon="refresh" onPress={onRetry} />}
      >
        <EmptyState
          icon="thunderstorm"
          title={strings.recovery.errorTitle}
          message={strings.recovery.errorMessage}
        />
        <ErrorDetails error={error} />
      </FailurePage>
    </SafeAreaProvider>
  );
}
