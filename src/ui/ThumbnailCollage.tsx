import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Thumbnail, type ThumbnailSource } from "./Thumbnail";

interface ThumbnailCollageProps {
  sources: readonly ThumbnailSource[];
  height?: number;
  style?: StyleProp<ViewStyle>;
}

/** Equal columns with no gap, for the top of a card. */
export function ThumbnailCollage({
  sources,
  height = 124,
  style,
}: ThumbnailCollageProps): ReactElement {
  const columns = sources.length > 0 ? sources : [null];
  return (
    <View style={[styles.collage, { height }, style]}>
      {columns.map((source, index) => (
        <Thumbnail key={index} source={source} borderRadius={0} style={styles.column} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  collage: { flexDirection: "row", overflow: "hidden" },
  // The overlap hides seams between columns of fractional width.
  column: { flex: 1, marginRight: -1 },
});
