import type { ReactElement } from "react";

import { strings } from "../../i18n";
import { common } from "../../i18n/common";
import { ErrorState } from "../../ui/ErrorState";
import { LoadingState } from "../../ui/LoadingState";
import { Surface } from "../../ui/palette";
import { useAction } from "../../ui/useAction";
import { WallpaperScreen } from "../../ui/WallpaperScreen";
import { NoticeScreen } from "./NoticeScreen";

interface WallpaperFallbackProps {
  /** A query whose `data` is null for an unknown wallpaper. */
  query: { data?: unknown; isError: boolean; refetch: () => Promise<unknown> };
}

/** The screen while a wallpaper is loading, has failed to load, or does not exist. */
export function WallpaperFallback({ query }: WallpaperFallbackProps): ReactElement {
  const retry = useAction(query.refetch, common.loadFailedTitle);
  if (query.data === null) {
    return (
      <NoticeScreen
        icon="hide_image"
        title={strings.detail.goneTitle}
        message={strings.detail.goneMessage}
      />
    );
  }
  return (
    <WallpaperScreen background={null}>
      <Surface kind="dark">
        {query.isError ? <ErrorState onRetry={retry.run} /> : <LoadingState />}
      </Surface>
    </WallpaperScreen>
  );
}
