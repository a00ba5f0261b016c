import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import {
  type DimensionValue,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";
import { Icon, type IconName } from "./Icon";
import { Surface, usePalette } from "./palette";
import { getScrimColor, radius, SCRIM_OPACITY } from "./tokens";

/** A URI, a bundled asset's module ID, or `null` when there is no image. */
export type ThumbnailSource = string | number | null;

export interface ThumbnailProps {
  source: ThumbnailSource | undefined;
  width?: DimensionValue;
  height?: DimensionValue;
  borderRadius?: number;
  /** Draws a ring 4 dp outside the bounds. */
  isSelected?: boolean;
  /** Icon in the bottom left corner. */
  badge?: IconName;
  /** Shown when `source` is absent or fails to load. */
  placeholderIcon?: IconName;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

const RING_OFFSET = 4;

export function Thumbnail({
  source,
  width,
  height,
  borderRadius = radius.thumbnail,
  isSelected,
  badge,
  placeholderIcon = "image",
  style,
  testID,
}: ThumbnailProps): ReactElement {
  const palette = usePalette();
  const [failedSource, setFailedSource] = useState<ThumbnailSource>(null);
  return (
    <View style={[{ width, height }, style]} testID={testID}>
      <View style={[styles.frame, { borderRadius, backgroundColor: palette.control }]}>
        {source && source !== failedSource ? (
          <Image
            source={source}
            recyclingKey={String(source)}
            accessibilityLabel=""
            contentFit="cover"
            onError={() => setFailedSource(source)}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <Icon name={placeholderIcon} size={20} color="secondary" />
        )}
      </View>
      {badge && (
        <View style={styles.badge}>
          <Surface kind="wallpaper">
            <Icon name={badge} size={15} />
          </Surface>
        </View>
      )}
      {isSelected && (
        <View
          style={[
            styles.ring,
            { borderRadius: borderRadius + RING_OFFSET, borderColor: palette.accent },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    pointerEvents: "none",
  },
  badge: {
    position: "absolute",
    left: 7,
    bottom: 7,
    padding: 4,
    borderRadius: radius.full,
    backgroundColor: getScrimColor(SCRIM_OPACITY),
  },
  ring: { position: "absolute", inset: -RING_OFFSET, borderWidth: 2 },
});
