import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Category } from "../../domain/category";
import { strings } from "../../i18n";
import { Card } from "../../ui/Card";
import { Text } from "../../ui/Text";
import { Thumbnail } from "../../ui/Thumbnail";
import { radius, spacing } from "../../ui/tokens";
import { useFormat } from "../format/useFormat";
import { DownloadControls } from "./DownloadControls";
import { getCategoryCover, getCategorySampleStrip, getDownloadByteSize } from "./packCatalog";

const COVER_SIZE = { width: 100, height: 180 };
/** One for each picture of the sample strip, on both sides of the cover. */
const SAMPLE_TRANSFORMS = [-1, 1].flatMap((side) => [
  [{ translateX: side * 100 }, { scale: 0.84 }],
  [{ translateX: side * 184 }, { scale: 0.68 }],
]);

/** Stands for a bundled category that is not downloaded: its cover, count, size and controls. */
export function DownloadCard({ category }: { category: Category }): ReactElement {
  const { formatByteSize } = useFormat();
  const cover = getCategoryCover(category.id);
  const size = formatByteSize(getDownloadByteSize([category.id]));
  return (
    <Card>
      <View style={styles.hero}>
        <Image source={cover} blurRadius={24} accessibilityLabel="" style={styles.backdrop} />
        {SAMPLE_TRANSFORMS.map((transform, index) => (
          <View key={index} style={[styles.sample, { transform }]}>
            <Image
              source={getCategorySampleStrip(category.id)}
              accessibilityLabel=""
              style={[styles.sampleStrip, { marginLeft: -index * COVER_SIZE.width }]}
            />
          </View>
        ))}
        <Thumbnail source={cover} {...COVER_SIZE} borderRadius={radius.tile} style={styles.cover} />
      </View>
      <View style={styles.body}>
        <View style={styles.texts}>
          <Text variant="headline">{category.name}</Text>
          <Text variant="bodySmall" color="secondary">
            {strings.downloads.summary(category.assetCount, size)}
          </Text>
        </View>
        <DownloadControls category={category} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: "center", justifyContent: "center", padding: spacing.lg, overflow: "hidden" },
  // Extends past the bounds, because a blur fades at the image's edges.
  backdrop: { position: "absolute", inset: -spacing.xxl },
  cover: { borderRadius: radius.tile, boxShadow: "0 4px 16px rgba(0, 0, 0, 0.4)" },
  sampleStrip: { ...COVER_SIZE, width: COVER_SIZE.width * SAMPLE_TRANSFORMS.length },
  sample: {
    ...COVER_SIZE,
    position: "absolute",
    borderRadius: radius.tile,
    overflow: "hidden",
    boxShadow: "0 2px 10px rgba(0, 0, 0, 0.35)",
  },
  body: { gap: spacing.md, padding: spacing.lg },
  texts: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
});
