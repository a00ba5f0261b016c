import type { ReactElement } from "react";
import { common } from "../i18n/common";
import { EmptyState } from "./EmptyState";

interface ErrorStateProps {
  title?: string;
  message?: string;
  /** Its result is ignored, so a query's `refetch` fits. */
  onRetry?: () => unknown;
}

export function ErrorState({
  title = common.loadFailedTitle,
  message = common.loadFailedMessage,
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon="error"
      iconColor="error"
      title={title}
      message={message}
      action={onRetry && { label: common.retry, icon: "refresh", onPress: onRetry }}
    />
  );
}
