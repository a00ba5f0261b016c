import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { FAVOURITES_LIST_ID } from "../../domain/list";
import type { Wallpaper } from "../../domain/wallpaper";
import { strings } from "../../i18n";
import { removeListItem } from "../../storage/lists";
import { setWallpapersHidden } from "../../storage/wallpapers";
import { useRuntime } from "../../store/StoreProvider";
import { playHaptic } from "../../ui/haptics";
import { IconButton } from "../../ui/IconButton";
import { Text } from "../../ui/Text";
import { sizes, spacing } from "../../ui/tokens";
import { Touchable } from "../../ui/Touchable";
import { useAction } from "../../ui/useAction";
import { useSnackbar } from "../../ui/useSnackbar";
import { addToFavourites } from "../lists/listOperations";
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
  const { currentData: isFavourite = false } = useIsFavouriteQuery(wallpaper.id);

  const toggleFavourite = useAction(async () => {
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

  const buttonProps = { variant: "round", size: sizes.touchTarget } as const;
  return (
    <View style={styles.row}>
      <Touchable
        onPress={() =>
          router.push({
            pathname: "/wallpaper/[wallpaperId]",
            params: { wallpaperId: wallpaper.id },
          })
        }
        style={styles.title}
      >
        <Text variant="bodyStrong" numberOfLines={2}>
          {wallpaper.title}
        </Text>
      </Touchable>
      <IconButton
        {...buttonProps}
        icon="skip_previous"
        label={text.previous}
        isDisabled={!hasPrevious}
        onPress={onPrevious}
      />
      <IconButton
        {...buttonProps}
        icon="favorite"
        label={isFavourite ? text.removeFromFavourites : text.addToFavourites}
        isSelected={isFavourite}
        onPress={toggleFavourite.run}
      />
      <IconButton
        {...buttonProps}
        icon="visibility_off"
        label={text.dontShowAgain}
        isDisabled={wallpaper.hidden}
        onPress={hide.run}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  title: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    paddingLeft: spacing.xs,
  },
});
