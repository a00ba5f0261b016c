import { type ReactElement, useMemo, useState } from "react";

import type { Wallpaper } from "../../domain/wallpaper";
import { strings } from "../../i18n";
import { common } from "../../i18n/common";
import { appendListItems } from "../../storage/lists";
import { listWallpaperIds } from "../../storage/wallpaperPages";
import { useRuntime } from "../../store/StoreProvider";
import { Button } from "../../ui/Button";
import { IconButton } from "../../ui/IconButton";
import { navigateBack } from "../../ui/navigateBack";
import { Screen, useListContentStyle } from "../../ui/Screen";
import { useAction } from "../../ui/useAction";
import { useDiscardGuard } from "../../ui/useDiscardGuard";
import { CategoryBrowser } from "../library/CategoryBrowser";
import { CategoryEmptyState } from "../library/CategoryEmptyState";
import { CategoryHeader } from "../library/CategoryHeader";
import { CategoryLoader, type LoadedCategories } from "../library/CategoryLoader";
import { CategoryTabs } from "../library/CategoryTabs";
import type { ListSource } from "../library/sources";
import { useSelection } from "../library/useSelection";
import { WallpaperCell } from "../library/WallpaperCell";
import { WallpaperGrid } from "../library/WallpaperGrid";
import { ListLoader } from "./ListLoader";
import { useListItemIdsQuery } from "./queries";
import { useRequireProFor } from "./useRequireProFor";

interface WallpaperPickerProps extends LoadedCategories {
  list: ListSource;
  onSelectCategory: (categoryId: string) => void;
}

/** Picks wallpapers from any number of categories, and appends them in the order of selection. */
export function AddToListScreen({ listId }: { listId: string }): ReactElement {
  const [categoryId, setCategoryId] = useState<string>();
  return (
    <ListLoader listId={listId}>
      {(list) => (
        <CategoryLoader title={strings.lists.addTo(list.name)} categoryId={categoryId}>
          {(loaded) => <WallpaperPicker {...loaded} list={list} onSelectCategory={setCategoryId} />}
        </CategoryLoader>
      )}
    </ListLoader>
  );
}

function WallpaperPicker({
  list,
  categories,
  category,
  onSelectCategory,
}: WallpaperPickerProps): ReactElement {
  const { database } = useRuntime().storage;
  const { data: itemIds } = useListItemIdsQuery(list.sourceId);
  const selection = useSelection();
  const [isBrowserOpen, setIsBrowserOpen] = useState(false);
  const requireProFor = useRequireProFor();
  const { allowLeave } = useDiscardGuard(selection.ids.size > 0);
  const contentStyle = useListContentStyle({ hasFooter: true });
  const listedIds = useMemo(() => new Set(itemIds), [itemIds]);
  const selectionNumbers = useMemo(
    () => new Map([...selection.ids].map((id, index) => [id, index + 1])),
    [selection.ids],
  );
  const scope = { categoryId: category.id, isHidden: false };
  const text = strings.lists;

  const selectAll = useAction(async () => {
    const newIds = listWallpaperIds(database, scope).filter((id) => !listedIds.has(id));
    selection.replace([...selection.ids, ...newIds]);
  }, common.loadFailedTitle);

  const save = useAction(async () => {
    const wallpaperIds = [...selection.ids];
    if (!(await requireProFor(wallpaperIds))) return;
    appendListItems(database, list.sourceId, wallpaperIds);
    allowLeave();
    navigateBack();
  }, strings.library.saveFailed);

  function renderCell(wallpaper: Wallpaper): ReactElement {
    const isListed = listedIds.has(wallpaper.id);
    return (
      <WallpaperCell
        wallpaper={wallpaper}
        tag={isListed ? text.alreadyInList : undefined}
        isDisabled={isListed}
        isSelected={isListed ? undefined : selection.ids.has(wallpaper.id)}
        selectionNumber={selectionNumbers.get(wallpaper.id)}
        onPress={() => selection.toggle(wallpaper.id)}
      />
    );
  }

  return (
    <Screen
      title={text.addTo(list.name)}
      body="list"
      backIcon="close"
      actions={
        <IconButton
          icon="grid_view"
          label={strings.library.allCategories}
          onPress={() => setIsBrowserOpen(true)}
        />
      }
      footer={
        <Button
          label={text.addSelected(selection.ids.size)}
          isDisabled={selection.ids.size === 0}
          onPress={save.run}
        />
      }
    >
      <CategoryTabs categories={categories} selectedId={category.id} onSelect={onSelectCategory} />
      <WallpaperGrid
        scope={scope}
        renderCell={renderCell}
        contentStyle={contentStyle}
        header={
          <CategoryHeader category={category}>
            {category.visibleCount > 0 && (
              <Button
                variant="text"
                isCompact
                label={strings.library.selectAll}
                onPress={selectAll.run}
              />
            )}
          </CategoryHeader>
        }
        emptyState={
          <CategoryEmptyState category={category} onBrowse={() => setIsBrowserOpen(true)} />
        }
      />
      {isBrowserOpen && (
        <CategoryBrowser
          categories={categories}
          selectedId={category.id}
          onSelect={onSelectCategory}
          onClose={() => setIsBrowserOpen(false)}
        />
      )}
    </Screen>
  );
}
