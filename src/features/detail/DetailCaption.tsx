import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Wallpaper } from "../../domain/wallpaper";
import type { EngineStatus } from "../../engine/types";
import { strings } from "../../i18n";
import { useEngineStatusQuery } from "../../store/queries";
import { Tag } from "../../ui/Tag";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/tokens";
import { describeClip } from "../video/formatClip";
import type { WallpaperDetail } from "./queries";

const text = strings.detail;

/** Names the screens that show the wallpaper; null if none does. */
function describeUse({ id, kind }: Wallpaper, { shownWallpaperIds }: EngineStatus): string | null {
  const isOnHome = shownWallpaperIds.home === id;
  const isOnLock = shownWallpaperIds.lock === id;
  if (!isOnHome && !isOnLock) return null;
  // The system picker does not report which screens it chose.
  if (kind !== "static" || (isOnHome && isOnLock)) return text.inUse;
  return isOnHome ? text.onHomeScreen : text.onLockScreen;
}

/** The title, type and source of a wallpaper, under tags for its status. */
export function DetailCaption({ detail }: { detail: WallpaperDetail }): ReactElement {
  const { wallpaper, categoryName, clip, isLocked } = detail;
  const { data: status } = useEngineStatusQuery();
  const currentLabel = status && describeUse(wallpaper, status);
  const origin = wallpaper.watchedDirectoryId ? text.fromDirectory : text.origins[wallpaper.origin];

  return (
    <View aria-live="polite" style={styles.caption}>
      {(currentLabel || isLocked || wallpaper.hidden) && (
        <View style={styles.tags}>
          {currentLabel && <Tag icon="check" label={currentLabel} />}
          {isLocked && <Tag icon="lock" label={text.pro} />}
          {wallpaper.hidden && <Tag icon="visibility_off" label={text.hidden} />}
        </View>
      )}
      <Text role="heading" variant="headline" numberOfLines={2}>
        {wallpaper.title}
      </Text>
      <Text variant="bodySmall" color="secondary">
        {[strings.library.kinds[wallpaper.kind], origin, categoryName].join(" · ")}
      </Text>
      {clip && (
        <Text variant="bodySmall" color="secondary">
          {describeClip(clip)}
        </Text>
      )}
      {wallpaper.kind !== "static" && (
        <Text variant="caption" color="secondary">
          {text.pickerNote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { gap: 2, paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
  tags: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, paddingBottom: spacing.xs },
});
