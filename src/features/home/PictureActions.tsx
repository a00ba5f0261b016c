import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { FAVOURITES_LIST_ID } from "../../domain/list";
import type { Wallpaper } from "../../domain/wallpaper";
import { strings } from "../../i18n";
import { removeListItem } from "../../storage/lists";
import { setWallpapersHidden } from "../../storage/wallpapers";
import { useRuntime } from "../../store/StoreProvider";
import { Card } from "../../ui/Card";
import { playHaptic } from "../../ui/haptics";
import { IconButton } from "../../ui/IconButton";
import { Text } from "../../ui/Text";
import { radius, sizes, spacing } from "../../ui/tokens";
import { Touchable } from "../../ui/Touchable";
import { useAction } from "../../ui/useAction";
import { useSnackbar } from "../../ui/useSnackbar";
import { addToFavourites } from "../lists/listOperations";
import { useRequireProFor } from "../lists/useRequireProFor";
import { openWallpaper } from "./openWallpaper";
import { useIsFavouriteQuery } from "./queries";

const text = strings.home;

interface PictureActionsProps {
  wallpaper: Wallpaper;
  hasPrevious: boolean;
  onPrevious: () => void;
}

/** The current wallpaper's title, and what the user can say about it. */
export function PictureActions({
  wallpaper,
  hasPrevious,
  onPrevious,
}: PictureActionsProps): ReactElement {
  const runtime = useRuntime();
  const { database } = runtime.storage;
  const { showSnackbar } = useSnackbar();
  const requireProFor = useRequireProFor();
  const { currentData: isFavourite = false } = useIsFavouriteQuery(wallpaper.id);

  const toggleFavourite = useAction(async () => {
    if (!isFavourite && !(await requireProFor([wallpaper.id]))) return;
    playHaptic("toggle");
    if (isFavourite) removeListItem(database, FAVOURITES_LIST_ID, wallpaper.id);
    else addToFavourites(runtime, wallpaper.id);
    showSnackbar({ message: isFavourite ? text.removedFromFavourites : text.addedToFavourites });
  }, text.favouriteFailed);

  const unhide = useAction(
    async (wallpaperId: string) => setWallpapersHidden(database, [wallpaperId], false),
    text.hideFailed,
  );
  const hide = useAction(async () => {
    setWallpapersHidden(database, [wallpaper.id], true);
    showSnackbar({
      message: text.hidden(wallpaper.title),
      action: { label: strings.common.undo, onPress: () => unhide.run(wallpaper.id) },
    });
    await runtime.engine.changeNow();
  }, text.hideFailed);

  return (
    <Card style={styles.bar}>
      <Touchable onPress={() => openWallpaper(wallpaper.id)} style={styles.title}>
        <Text variant="label" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {wallpaper.title}
        </Text>
      </Touchable>
      <IconButton
        icon="skip_previous"
        label={text.previous}
        isDisabled={!hasPrevious}
        onPress={onPrevious}
      />
      <IconButton
        icon="favorite"
        label={isFavourite ? text.removeFromFavourites : text.addToFavourites}
        isSelected={isFavourite}
        onPress={toggleFavourite.run}
      />
      <IconButton
        icon="visibility_off"
        label={text.dontShowAgain}
        isDisabled={wallpaper.hidden}
        onPress={hide.run}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    padding: spacing.xs / 2,
    borderRadius: radius.sheet,
  },
  title: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    paddingLeft: spacing.lg - 2,
  },
});
