import { router } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { type ReactElement, useState } from "react";

import type { Wallpaper } from "../../domain/wallpaper";
import { strings } from "../../i18n";
import { common } from "../../i18n/common";
import { listWallpaperIds } from "../../storage/wallpaperPages";
import { useEngineStatusQuery } from "../../store/queries";
import { useRuntime } from "../../store/StoreProvider";
import { Button } from "../../ui/Button";
import { FloatingButton } from "../../ui/FloatingButton";
import { IconButton } from "../../ui/IconButton";
import { Screen, useListContentStyle } from "../../ui/Screen";
import { useAction } from "../../ui/useAction";
import { AdSlot } from "../ads/AdSlot";
import { HelpButton } from "../help/HelpButton";
import { useSettings } from "../settings/useSettings";
import { CategoryBrowser } from "./CategoryBrowser";
import { CategoryButtons } from "./CategoryButtons";
import { CategoryEmptyState } from "./CategoryEmptyState";
import { CategoryHeader } from "./CategoryHeader";
import { CategoryLoader, type LoadedCategories } from "./CategoryLoader";
import { CategoryTabs } from "./CategoryTabs";
import { openAddWizard } from "./navigation";
import { SelectionBar } from "./SelectionBar";
import { useCategoryActions } from "./useCategoryActions";
import { useSelection } from "./useSelection";
import { WallpaperCell } from "./WallpaperCell";
import { WallpaperGrid } from "./WallpaperGrid";
import { getCurrentLabel } from "./wallpaperLabels";

export function LibraryScreen({ categoryId }: { categoryId?: string }): ReactElement {
  return (
    <CategoryLoader title={strings.library.title} categoryId={categoryId}>
      {(loaded) => <LoadedLibraryScreen {...loaded} />}
    </CategoryLoader>
  );
}

function LoadedLibraryScreen({ categories, category }: LoadedCategories): ReactElement {
  const { database } = useRuntime().storage;
  const { proUnlocked } = useSettings();
  const { data: engineStatus } = useEngineStatusQuery();
  const selection = useSelection();
  const [isSelecting, setIsSelecting] = useState(false);
  const [isBrowserOpen, setIsBrowserOpen] = useState(false);
  const categoryActions = useCategoryActions(selectCategory);
  // Otherwise the main action is in the download card or in the empty state.
  const isPopulated = category.bundled
    ? category.downloadState === "ready"
    : category.visibleCount > 0;
  const hasFloatingButton = isPopulated && !isSelecting;
  const contentStyle = useListContentStyle({ hasFooter: isSelecting, hasFloatingButton });
  const scope = { categoryId: category.id, isHidden: false };
  const isAllSelected = selection.ids.size >= category.visibleCount;
  const text = strings.library;

  const toggleAll = useAction(
    async () => selection.replace(isAllSelected ? [] : listWallpaperIds(database, scope)),
    common.loadFailedTitle,
  );
  usePreventRemove(isSelecting, stopSelecting);

  function stopSelecting(): void {
    setIsSelecting(false);
    selection.replace([]);
  }

  function selectCategory(categoryId: string): void {
    stopSelecting();
    router.setParams({ categoryId });
  }

  function renderCell(wallpaper: Wallpaper): ReactElement {
    const toggleCell = (): void => {
      setIsSelecting(true);
      selection.toggle(wallpaper.id);
    };
    return (
      <WallpaperCell
        wallpaper={wallpaper}
        tag={getCurrentLabel(wallpaper.id, engineStatus)}
        isSelected={isSelecting ? selection.ids.has(wallpaper.id) : undefined}
        onPress={isSelecting ? toggleCell : () => router.push(`/wallpaper/${wallpaper.id}`)}
        onLongPress={toggleCell}
      />
    );
  }

  return (
    <Screen
      title={isSelecting ? text.selectionTitle(selection.ids.size) : text.title}
      body="list"
      backIcon={isSelecting ? "close" : "arrow_back"}
      onBack={isSelecting ? stopSelecting : undefined}
      actions={
        isSelecting ? (
          <Button
            variant="text"
            isCompact
            label={isAllSelected ? text.deselectAll : text.selectAll}
            onPress={toggleAll.run}
          />
        ) : (
          <>
            <IconButton
              icon="grid_view"
              label={text.allCategories}
              onPress={() => setIsBrowserOpen(true)}
            />
            <IconButton
              icon="folder"
              label={text.directories}
              onPress={() => router.push("/directories")}
            />
            <HelpButton topic="library" />
          </>
        )
      }
      footer={
        isSelecting && (
          <SelectionBar category={category} selectedIds={selection.ids} onDone={stopSelecting} />
        )
      }
      floatingButton={
        hasFloatingButton && (
          <FloatingButton
            label={common.add}
            accessibilityLabel={text.addWallpapers}
            onPress={() => openAddWizard(category)}
          />
        )
      }
    >
      <CategoryTabs
        categories={categories}
        selectedId={category.id}
        onSelect={selectCategory}
        onLongPress={isSelecting ? undefined : categoryActions.openMenu}
        onCreate={categoryActions.create}
      />
      <WallpaperGrid
        scope={scope}
        renderCell={renderCell}
        contentStyle={contentStyle}
        header={
          <CategoryHeader category={category}>
            {!isSelecting && (
              <CategoryButtons
                category={category}
                actions={categoryActions}
                onStartSelection={() => setIsSelecting(true)}
              />
            )}
          </CategoryHeader>
        }
        emptyState={
          <CategoryEmptyState category={category} onBrowse={() => setIsBrowserOpen(true)} />
        }
        insert={proUnlocked ? null : <AdSlot />}
      />
      {isBrowserOpen && (
        <CategoryBrowser
          categories={categories}
          selectedId={category.id}
          onSelect={selectCategory}
          onCreate={categoryActions.create}
          onClose={() => setIsBrowserOpen(false)}
        />
      )}
    </Screen>
  );
}
