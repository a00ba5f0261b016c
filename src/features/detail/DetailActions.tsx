import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { strings } from "../../i18n";
import { common } from "../../i18n/common";
import { setWallpapersHidden } from "../../storage/wallpapers";
import { useRuntime } from "../../store/StoreProvider";
import { Button } from "../../ui/Button";
import { IconButton, type IconButtonProps } from "../../ui/IconButton";
import { spacing } from "../../ui/tokens";
import { useAction } from "../../ui/useAction";
import { queueDownloads } from "../downloads/downloadQueue";
import { openLibrary } from "../library/navigation";
import { useDeleteWallpapers } from "../library/useDeleteWallpapers";
import { useRequireProFor } from "../lists/useRequireProFor";
import { useAddToList } from "../lists/useAddToList";
import type { WallpaperDetail } from "./queries";
import { useSetNow } from "./useSetNow";

const text = strings.detail;

/** The button keeps its line when its spinner appears, and takes its own at a large font scale. */
const PRIMARY_BUTTON_WIDTH = 130;

interface DetailActionsProps {
  detail: WallpaperDetail;
  isUsable: boolean;
  isPlaying: boolean;
  onPlayingChange: (isPlaying: boolean) => void;
  onDeleted: () => void;
}

function CaptionedButton(props: IconButtonProps): ReactElement {
  return (
    <IconButton variant="round" caption={props.label} style={styles.secondaryButton} {...props} />
  );
}

export function DetailActions({
  detail: { wallpaper, isLocked },
  isUsable,
  isPlaying,
  onPlayingChange,
  onDeleted,
}: DetailActionsProps): ReactElement {
  const runtime = useRuntime();
  const { database } = runtime.storage;
  const { fontScale } = useWindowDimensions();
  const requireProFor = useRequireProFor();
  const deleteWallpapers = useDeleteWallpapers();
  const setNow = useSetNow();
  const listAddition = useAction(useAddToList(), text.addToListFailed);
  const editing = useAction(async () => {
    if (await requireProFor([wallpaper.id])) router.push(`/edit/${wallpaper.id}`);
  }, text.editFailed);
  const deletion = useAction(async () => {
    if (await deleteWallpapers([wallpaper.id])) onDeleted();
  }, text.deleteFailed);
  const unhiding = useAction(
    async () => setWallpapersHidden(database, [wallpaper.id], false),
    text.unhideFailed,
  );
  const download = useAction(async () => {
    queueDownloads(runtime, [wallpaper.categoryId]);
    openLibrary(wallpaper.categoryId);
  }, strings.downloads.startFailed);
  const primaryStyle = [styles.primaryButton, { flexBasis: PRIMARY_BUTTON_WIDTH * fontScale }];

  return (
    <View style={styles.actions}>
      {wallpaper.kind === "static" && (
        <CaptionedButton
          icon="tune"
          label={common.edit}
          isDisabled={!isUsable}
          onPress={editing.run}
        />
      )}
      {wallpaper.kind === "video" && (
        <CaptionedButton
          icon={isPlaying ? "pause" : "play_arrow"}
          label={isPlaying ? strings.video.pause : strings.video.play}
          isDisabled={!isUsable}
          onPress={() => onPlayingChange(!isPlaying)}
        />
      )}
      <CaptionedButton
        icon="playlist_add"
        label={strings.lists.addToList}
        onPress={() => listAddition.run([wallpaper.id])}
      />
      {wallpaper.hidden ? (
        <CaptionedButton icon="visibility" label={text.unhide} onPress={unhiding.run} />
      ) : (
        <CaptionedButton icon="delete" label={common.delete} onPress={deletion.run} />
      )}
      {wallpaper.missing && wallpaper.origin === "bundled" ? (
        <Button label={text.download} onPress={download.run} style={primaryStyle} />
      ) : (
        <Button
          label={text.setNow}
          icon={isLocked ? "lock" : undefined}
          isDisabled={!isUsable}
          isLoading={setNow.isRunning}
          onPress={() => setNow.run(wallpaper)}
          style={primaryStyle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-start",
    justifyContent: "space-around",
    columnGap: spacing.xs,
    rowGap: spacing.md,
  },
  secondaryButton: { minWidth: 58 },
  primaryButton: { flexGrow: 1, marginLeft: spacing.xs },
});
