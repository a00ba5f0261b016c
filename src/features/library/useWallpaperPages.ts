import { useMemo } from "react";

import type { Wallpaper } from "../../domain/wallpaper";
import { common } from "../../i18n/common";
import type { WallpaperScope } from "../../storage/wallpaperPages";
import { useAction } from "../../ui/useAction";
import { useWallpaperPagesInfiniteQuery } from "./queries";

export interface WallpaperPages {
  /** The wallpapers of every loaded page; undefined until the first one has loaded. */
  wallpapers: Wallpaper[] | undefined;
  isError: boolean;
  loadNextPage: () => void;
  retry: () => void;
}

export function useWallpaperPages(scope: WallpaperScope): WallpaperPages {
  const { currentData, isError, hasNextPage, fetchNextPage, refetch } =
    useWallpaperPagesInfiniteQuery(scope);
  const wallpapers = useMemo(
    () => currentData?.pages.flatMap((page) => page.wallpapers),
    [currentData],
  );
  const nextPage = useAction(async () => hasNextPage && fetchNextPage(), common.loadFailedTitle);
  const reload = useAction(async () => refetch(), common.loadFailedTitle);
  return { wallpapers, isError, loadNextPage: nextPage.run, retry: reload.run };
}
