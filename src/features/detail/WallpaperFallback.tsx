import type { ReactElement } from "react";

import { strings } from "../../i18n";
import { common } from "../../i18n/common";
import { EmptyState } from "../../ui/EmptyState";
import { ErrorState } from "../../ui/ErrorState";
import { LoadingState } from "../../ui/LoadingState";
import { navigateBack } from "../../ui/navigateBack";
import { useAction } from "../../ui/useAction";
import { WallpaperScreen } from "../../ui/WallpaperScreen";

interface WallpaperFallbackProps {
  /** A query whose `data` is null for an unknown wallpaper. */
  query: { data?: unknown; isError: boolean; refetch: () => Promise<unknown> };
}

function FallbackBody({ query }: WallpaperFallbackProps): ReactElement {
  const retry = useAction(query.refetch, common.loadFailedTitle);
  if (query.isError) return <ErrorState onRetry={retry.run} />;
  if (query.data === undefined) return <LoadingState />;
  return (
    <EmptyState
      icon="hide_image"
      title={strings.detail.goneTitle}
      message={strings.detail.goneMessage}
      action={{ label: common.ok, onPress: navigateBack }}
    />
  );
}

/** The screen while a wallpaper is loading, has failed to load, or does not exist. */
export function WallpaperFallback({ query }: WallpaperFallbackProps): ReactElement {
  return (
    <WallpaperScreen background={null}>
      <FallbackBody query={query} />
    </WallpaperScreen>
  );
}
