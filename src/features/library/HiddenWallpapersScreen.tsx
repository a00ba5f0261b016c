import type { ReactElement } from "react";

import { strings } from "../../i18n";
import { listWallpaperIds } from "../../storage/wallpaperPages";
import { setWallpapersHidden } from "../../storage/wallpapers";
import { useRuntime } from "../../store/StoreProvider";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { navigateBack } from "../../ui/navigateBack";
import { Screen, useListContentStyle } from "../../ui/Screen";
import { useAction } from "../../ui/useAction";
import { useSnackbar } from "../../ui/useSnackbar";
import { useSelection } from "./useSelection";
import { WallpaperCell } from "./WallpaperCell";
import { WallpaperGrid } from "./WallpaperGrid";

export function HiddenWallpapersScreen({ categoryId }: { categoryId: string }): ReactElement {
  const { database } = useRuntime().storage;
  const { showSnackbar } = useSnackbar();
  const selection = useSelection();
  const contentStyle = useListContentStyle({ hasFooter: true });
  const scope = { categoryId, isHidden: true };
  const text = strings.library;
  const hasSelection = selection.ids.size > 0;

  const showAgain = useAction(async () => {
    const wallpaperIds = hasSelection ? [...selection.ids] : listWallpaperIds(database, scope);
    setWallpapersHidden(database, wallpaperIds, false);
    showSnackbar({ message: text.shownAgain(wallpaperIds.length) });
    navigateBack();
  }, text.saveFailed);

  return (
    <Screen
      title={text.hiddenTitle}
      subtitle={text.hiddenNote}
      body="list"
      footer={
        <Button
          icon="visibility"
          label={hasSelection ? text.showAgain(selection.ids.size) : text.showAllAgain}
          onPress={showAgain.run}
        />
      }
    >
      <WallpaperGrid
        scope={scope}
        contentStyle={contentStyle}
        emptyState={<EmptyState icon="visibility" title={text.nothingHidden} />}
        renderCell={(wallpaper) => (
          <WallpaperCell
            wallpaper={wallpaper}
            isSelected={selection.ids.has(wallpaper.id)}
            onPress={() => selection.toggle(wallpaper.id)}
          />
        )}
      />
    </Screen>
  );
}
