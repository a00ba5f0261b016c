import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Wallpaper } from "../../domain/wallpaper";
import { strings } from "../../i18n";
import { Icon } from "../../ui/Icon";
import { usePalette } from "../../ui/palette";
import { Text } from "../../ui/Text";
import { Thumbnail } from "../../ui/Thumbnail";
import { getScrimColor, radius, spacing, wallpaperPalette } from "../../ui/tokens";
import { Touchable } from "../../ui/Touchable";
import { getAbsence, KIND_ICONS } from "./wallpaperLabels";

const CELL_ASPECT_RATIO = 0.54;
export const CELL_PADDING = spacing.xs;

interface WallpaperCellProps {
  wallpaper: Wallpaper;
  /** A short status over the picture, such as "Current". */
  tag?: string;
  /** Makes the cell a checkbox. */
  isSelected?: boolean;
  /** Replaces the check mark with the 1-based order of selection. */
  selectionNumber?: number;
  isDisabled?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
}

function SelectionMark({
  isSelected,
  selectionNumber,
}: Pick<WallpaperCellProps, "isSelected" | "selectionNumber">): ReactElement {
  const { accent } = usePalette();
  if (!isSelected) return <View style={styles.mark} />;
  return (
    <View style={[styles.mark, { backgroundColor: accent, borderColor: accent }]}>
      {selectionNumber === undefined ? (
        <Icon name="check" size={18} color="onAccent" />
      ) : (
        <Text variant="label" color="onAccent" maxFontSizeMultiplier={1}>
          {selectionNumber}
        </Text>
      )}
    </View>
  );
}

export function WallpaperCell({
  wallpaper,
  tag,
  isSelected,
  selectionNumber,
  isDisabled,
  onPress,
  onLongPress,
}: WallpaperCellProps): ReactElement {
  const palette = usePalette();
  const absence = getAbsence(wallpaper);
  const isCheckbox = isSelected !== undefined;
  const labelParts = [wallpaper.title, strings.library.kinds[wallpaper.kind], absence?.label, tag];
  return (
    <Touchable
      testID="wallpaper-cell"
      role={isCheckbox ? "checkbox" : "button"}
      aria-checked={isSelected}
      aria-label={labelParts.filter(Boolean).join(", ")}
      disabled={isDisabled}
      onPress={onPress}
      onLongPress={onLongPress}
      longPressLabel={strings.library.select}
      style={styles.cell}
    >
      <View style={styles.tile}>
        {absence ? (
          <View style={[styles.placeholder, { borderColor: palette.control }]}>
            <Icon name={absence.icon} size={28} color="secondary" />
            <Text variant="label" align="center" numberOfLines={2} maxFontSizeMultiplier={1.2}>
              {wallpaper.title}
            </Text>
            <Text
              variant="captionSmall"
              color="secondary"
              align="center"
              maxFontSizeMultiplier={1.2}
            >
              {absence.label}
            </Text>
          </View>
        ) : (
          <Thumbnail
            source={wallpaper.thumbUri}
            borderRadius={isSelected ? radius.thumbnail : radius.tile}
            badge={KIND_ICONS[wallpaper.kind]}
            placeholderIcon={wallpaper.kind === "live" ? KIND_ICONS.live : "broken_image"}
            style={[styles.picture, isSelected && styles.selectedPicture]}
          />
        )}
        {isSelected && <View style={[styles.ring, { borderColor: palette.accent }]} />}
        {isCheckbox && <SelectionMark isSelected={isSelected} selectionNumber={selectionNumber} />}
        {tag !== undefined && (
          <View style={[styles.tag, { backgroundColor: palette.accent }]}>
            <Text variant="captionSmall" color="onAccent" maxFontSizeMultiplier={1.2}>
              {tag}
            </Text>
          </View>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { padding: CELL_PADDING },
  tile: { aspectRatio: CELL_ASPECT_RATIO },
  picture: { flex: 1 },
  selectedPicture: { margin: 5 },
  ring: { position: "absolute", inset: 0, borderRadius: radius.tile, borderWidth: 3 },
  placeholder: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radius.tile,
    borderWidth: 2,
    borderStyle: "dashed",
  },
  mark: {
    position: "absolute",
    top: 10,
    right: 10,
    minWidth: 26,
    height: 26,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 2,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: wallpaperPalette.text,
    backgroundColor: getScrimColor(0.25),
  },
  tag: {
    position: "absolute",
    right: 9,
    bottom: 9,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.full,
  },
});
