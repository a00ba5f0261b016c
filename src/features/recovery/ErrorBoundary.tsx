import type { ErrorBoundaryProps } from "expo-router";
import { Component, type ReactElement, type ReactNode, useEffect } from "react";

import { logFailure } from "../../services/logger";
import { navigateBack } from "../../ui/navigateBack";
import { ErrorScreen } from "./ErrorScreen";

interface BoundaryState {
  failure: { error: unknown } | null;
}

/** Catches a render error above the router. */
export class ErrorBoundary extends Component<{ children: ReactNode }, BoundaryState> {
  override state: BoundaryState = { failure: null };

  static getDerivedStateFromError(error: unknown): BoundaryState {
    return { failure: { error } };
  }

  override componentDidCatch(error: unknown): void {
    logFailure("Render error", error);
  }

  override render(): ReactNode {
    const { failure } = this.state;
    if (!failure) return this.props.children;
    return <ErrorScreen error={failure.error} onRetry={() => this.setState({ failure: null })} />;
  }
}

/** Replaces one screen that failed to render. The navigator stays mounted, so Back still works. */
export function ScreenErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => logFailure("Render error", error), [error]);
  function handleRetry(): void {
    retry().catch((cause: unknown) => logFailure("Cannot render the route again", cause));
  }
  return <ErrorScreen error={error} onRetry={handleRetry} onBack={navigateBack} />;
}
