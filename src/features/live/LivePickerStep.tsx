import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { strings } from "../../i18n";
import { common } from "../../i18n/common";
import type { InstalledLiveWallpaper } from "../../services/wallpapers";
import { EmptyState } from "../../ui/EmptyState";
import { ErrorState } from "../../ui/ErrorState";
import { LoadingState } from "../../ui/LoadingState";
import { Section } from "../../ui/Section";
import { Text } from "../../ui/Text";
import { Thumbnail } from "../../ui/Thumbnail";
import { radius, spacing } from "../../ui/tokens";
import { Touchable } from "../../ui/Touchable";
import { useAction } from "../../ui/useAction";
import { KIND_ICONS } from "../library/wallpaperLabels";
import { type LiveWallpaperChoice, useLiveWallpaperChoicesQuery } from "./queries";

const text = strings.live.picker;

interface LivePickerStepProps {
  onSelect: (installed: InstalledLiveWallpaper) => void;
  /** Offered when no live wallpaper is installed. */
  onChooseVideo: () => void;
}

function ChoiceTile({
  choice,
  onPress,
}: {
  choice: LiveWallpaperChoice;
  onPress: () => void;
}): ReactElement {
  const { name, thumbnailUri, categoryName } = choice;
  const isAdded = categoryName !== null;
  return (
    <Touchable
      aria-label={name}
      aria-disabled={isAdded}
      onPress={isAdded ? undefined : onPress}
      style={styles.tile}
    >
      <Thumbnail
        source={thumbnailUri}
        borderRadius={radius.card}
        placeholderIcon={KIND_ICONS.live}
        badge={isAdded ? "check" : undefined}
        style={styles.thumbnail}
      />
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={2}>
          {name}
        </Text>
        {isAdded && (
          <Text variant="caption" color="secondary" numberOfLines={2}>
            {text.addedTo(categoryName)}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

/** The installed live wallpapers, as the body of a scrolling Screen. */
export function LivePickerStep({ onSelect, onChooseVideo }: LivePickerStepProps): ReactElement {
  const { data: choices, isError, refetch } = useLiveWallpaperChoicesQuery();
  const retry = useAction(refetch, common.loadFailedTitle);

  if (isError) return <ErrorState onRetry={retry.run} />;
  if (!choices) return <LoadingState message={text.loading} />;
  if (choices.length === 0) {
    return (
      <EmptyState
        icon="animation"
        title={text.emptyTitle}
        message={text.emptyMessage}
        action={{ label: text.makeFromVideo, icon: "movie", onPress: onChooseVideo }}
      />
    );
  }
  return (
    <Section note={text.note}>
      <View style={styles.grid}>
        {choices.map((choice) => (
          <ChoiceTile key={choice.component} choice={choice} onPress={() => onSelect(choice)} />
        ))}
      </View>
    </Section>
  );
}

const TILE_PADDING = 6;

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -TILE_PADDING },
  tile: {
    width: "50%",
    gap: spacing.sm,
    paddingHorizontal: TILE_PADDING,
    paddingBottom: spacing.lg,
  },
  thumbnail: { aspectRatio: 4 / 5 },
  texts: { paddingHorizontal: spacing.sm },
});
