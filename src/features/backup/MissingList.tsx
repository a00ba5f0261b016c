import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { strings } from "../../i18n";
import { countMissingWallpapers, type MissingWallpaper } from "../../storage/missingWallpapers";
import { useRuntime } from "../../store/StoreProvider";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import type { IconName } from "../../ui/Icon";
import { IconButton } from "../../ui/IconButton";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/tokens";
import { useAction } from "../../ui/useAction";
import { useDialogs } from "../../ui/useDialogs";
import { useSnackbar } from "../../ui/useSnackbar";
import { deleteWallpapers } from "../library/deleteWallpapers";
import { FileList } from "../media/FileList";
import { grantPermission } from "../permissions/requestPermission";
import { relinkWallpapers } from "./relinkWallpapers";

const text = strings.backup;

const TYPE_ICONS: Record<MissingWallpaper["type"], IconName> = {
  photo: "image",
  file: "folder",
  edited: "tune",
  copyOfOriginal: "tune",
  parentless: "tune",
  video: "movie",
  live: "motion_photos_on",
};

interface MissingListProps {
  wallpapers: readonly MissingWallpaper[];
  header?: ReactNode;
  hasFooter: boolean;
}

/** Names each missing wallpaper, under the actions that can bring them back. */
export function MissingList({ wallpapers, header, hasFooter }: MissingListProps): ReactElement {
  const runtime = useRuntime();
  const { confirm } = useDialogs();
  const { showSnackbar } = useSnackbar();
  const hasType = (...types: MissingWallpaper["type"][]): boolean =>
    wallpapers.some(({ type }) => types.includes(type));

  const searchGallery = useAction(async () => {
    await grantPermission(runtime, "media");
    if ((await runtime.services.permissions.getStatus("media")) !== "granted") {
      showSnackbar({ message: text.searchNeedsPermission });
      return;
    }
    await relinkWallpapers(runtime);
    const foundCount = wallpapers.length - countMissingWallpapers(runtime.storage.database);
    showSnackbar({ message: text.searchResult(foundCount) });
  }, text.searchFailed);

  const removeAll = useAction(async () => {
    const isConfirmed = await confirm({
      title: text.removeMissingTitle(wallpapers.length),
      message: text.removeMissingMessage,
      confirmLabel: strings.common.remove,
      isDestructive: true,
    });
    if (isConfirmed)
      await deleteWallpapers(
        runtime,
        wallpapers.map(({ id }) => id),
      );
  }, strings.library.saveFailed);

  const remedies = (
    <Card isPadded style={styles.card}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="bodyStrong" style={styles.title}>
          {text.missingCount(wallpapers.length)}
        </Text>
        <IconButton
          icon="delete_sweep"
          color="secondary"
          label={text.removeMissing}
          onPress={removeAll.run}
        />
      </View>
      <Text variant="bodySmall" color="secondary">
        {text.missingMessage}
      </Text>
      <View style={styles.buttons}>
        {hasType("photo", "copyOfOriginal", "video") && (
          <Button
            isCompact
            variant="tonal"
            icon="image_search"
            label={text.searchGallery}
            isLoading={searchGallery.isRunning}
            onPress={searchGallery.run}
          />
        )}
        {hasType("file") && (
          <Button
            isCompact
            variant="tonal"
            icon="folder_open"
            label={text.openDirectories}
            onPress={() => router.push("/directories")}
          />
        )}
      </View>
    </Card>
  );

  return (
    <FileList
      items={wallpapers}
      hasFooter={hasFooter}
      header={
        <>
          {header}
          {remedies}
        </>
      }
      getRowProps={({ name, type }) => ({
        icon: TYPE_ICONS[type],
        title: name,
        subtitle: text.remedies[type],
      })}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.md },
  titleRow: {
    flexDirection: "row",
    alignItems: "center",
    marginVertical: -spacing.md,
    marginRight: -spacing.md,
  },
  title: { flex: 1, paddingVertical: spacing.md },
  buttons: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm, rowGap: spacing.xs },
});
