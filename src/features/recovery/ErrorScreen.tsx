import type { ReactElement } from "react";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { strings } from "../../i18n";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { ErrorDetails, FailurePage } from "./FailurePage";

interface ErrorScreenProps {
  error: unknown;
  onRetry: () => void;
  onBack?: () => void;
}

/** Shown after a render error. It depends on no provider, since any of them may have failed. */
export function ErrorScreen({ error, onRetry, onBack }: ErrorScreenProps): ReactElement {
  const footer = (
    <>
      {onBack && <Button variant="tonal" label={strings.detail.goBack} onPress={onBack} />}
      <Button label={strings.recovery.tryAgain} icon="refresh" onPress={onRetry} />
    </>
  );
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <FailurePage footer={footer}>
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
