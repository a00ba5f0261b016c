import { router } from "expo-router";
import { type ReactElement, type ReactNode, useState } from "react";

import type { Wallpaper } from "../../domain/wallpaper";
import { strings } from "../../i18n";
import { common } from "../../i18n/common";
import { type ListItem, moveListItem, removeListItem, restoreListItem } from "../../storage/lists";
import { useCategoriesQuery, useEngineStatusQuery } from "../../store/queries";
import { useRuntime } from "../../store/StoreProvider";
import { ErrorState } from "../../ui/ErrorState";
import { IconButton } from "../../ui/IconButton";
import { LoadingState } from "../../ui/LoadingState";
import { moveItem } from "../../ui/reorder";
import { ReorderList } from "../../ui/ReorderList";
import { Row } from "../../ui/Row";
import { Thumbnail } from "../../ui/Thumbnail";
import { useAction } from "../../ui/useAction";
import { useSnackbar } from "../../ui/useSnackbar";
import { useWallpaperPages } from "../library/useWallpaperPages";
import { getAbsence, getCurrentLabel, KIND_ICONS } from "../library/wallpaperLabels";

/** A list's rows, with drag to reorder and Remove. */
export function ListItems({ listId, header }: { listId: string; header: ReactNode }): ReactElement {
  const { database } = useRuntime().storage;
  const { showSnackbar } = useSnackbar();
  const { data: categories } = useCategoriesQuery();
  const { data: engineStatus } = useEngineStatusQuery();
  const { wallpapers, isError, loadNextPage, retry } = useWallpaperPages({ listId });
  // Keeps a dropped row in its new slot until the pages have reloaded.
  const [reordered, setReordered] = useState<{ from: Wallpaper[]; to: Wallpaper[] }>();
  const items = reordered && reordered.from === wallpapers ? reordered.to : wallpapers;
  const { saveFailed } = strings.library;

  const reorder = useAction(async (fromIndex: number, toIndex: number) => {
    const [item, target] = [items?.[fromIndex], items?.[toIndex]];
    if (!wallpapers || !items || !item || !target) return;
    moveListItem(database, listId, item.id, target.id);
    setReordered({ from: wallpapers, to: moveItem(items, fromIndex, toIndex) });
  }, saveFailed);
  const restore = useAction(async (item: ListItem) => restoreListItem(database, item), saveFailed);
  const remove = useAction(async ({ id, title }: Wallpaper) => {
    const item = removeListItem(database, listId, id);
    if (!item) return;
    showSnackbar({
      message: strings.lists.removed(title),
      action: { label: common.undo, onPress: () => restore.run(item) },
    });
  }, saveFailed);

  function renderRow(wallpaper: Wallpaper): ReactElement {
    const absence = getAbsence(wallpaper);
    const currentLabel = getCurrentLabel(wallpaper.id, engineStatus);
    const categoryName = categories?.find(({ id }) => id === wallpaper.categoryId)?.name;
    const subtitleColor = currentLabel === undefined ? "secondary" : "accent";
    return (
      <Row
        title={wallpaper.title}
        subtitle={absence?.label ?? [currentLabel, categoryName].filter(Boolean).join(" · ")}
        subtitleColor={absence ? "warning" : subtitleColor}
        numberOfLines={2}
        leading={
          <Thumbnail
            source={absence ? null : wallpaper.thumbUri}
            placeholderIcon={absence?.icon}
            badge={wallpaper.kind === "static" ? undefined : KIND_ICONS[wallpaper.kind]}
            width={48}
            height={76}
          />
        }
        onPress={() => router.push(`/wallpaper/${wallpaper.id}?listId=${listId}`)}
        action={
          <IconButton
            icon="do_not_disturb_on"
            label={strings.lists.removeItem(wallpaper.title)}
            color="secondary"
            onPress={() => remove.run(wallpaper)}
          />
        }
      />
    );
  }

  if (isError) return <ErrorState onRetry={retry} />;
  if (!items) return <LoadingState />;
  return (
    <ReorderList
      items={items}
      getKey={({ id }) => id}
      getLabel={({ title }) => title}
      renderItem={renderRow}
      onReorder={reorder.run}
      onRangeChange={(_startIndex, endIndex) => {
        if (endIndex >= items.length) loadNextPage();
      }}
      header={header}
    />
  );
}
