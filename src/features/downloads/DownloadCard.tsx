import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Category } from "../../domain/category";
import { strings } from "../../i18n";
import { Card } from "../../ui/Card";
import { Surface } from "../../ui/palette";
import { Text } from "../../ui/Text";
import { Thumbnail } from "../../ui/Thumbnail";
import { getScrimColor, radius, SCRIM_OPACITY, spacing } from "../../ui/tokens";
import { useFormat } from "../format/useFormat";
import { DownloadControls } from "./DownloadControls";
import { getCategoryCover, getDownloadByteSize } from "./packCatalog";

const COVER_SIZE = { width: 104, height: 188 };

/** Stands for a bundled category that is not downloaded: its cover, count, size and controls. */
export function DownloadCard({ category }: { category: Category }): ReactElement {
  const { formatByteSize } = useFormat();
  const cover = getCategoryCover(category.id);
  const size = formatByteSize(getDownloadByteSize([category.id]));
  return (
    <Card>
      <View style={styles.hero}>
        <Image source={cover} blurRadius={24} accessibilityLabel="" style={styles.backdrop} />
        <View style={styles.scrim} />
        <View style={COVER_SIZE}>
          <View style={[styles.stackedCard, styles.backCard]} />
          <View style={[styles.stackedCard, styles.middleCard]} />
          <Thumbnail
            source={cover}
            {...COVER_SIZE}
            borderRadius={radius.tile}
            style={styles.cover}
          />
        </View>
        <Surface kind="wallpaper">
          <View style={styles.texts}>
            <Text variant="headline">{category.name}</Text>
            <Text variant="bodySmall" color="secondary">
              {strings.downloads.summary(category.assetCount, size)}
            </Text>
          </View>
        </Surface>
      </View>
      <View style={styles.controls}>
        <DownloadControls category={category} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xxl + spacing.sm,
    padding: spacing.lg,
    overflow: "hidden",
  },
  // Extends past the bounds, because a blur fades at the image's edges.
  backdrop: { position: "absolute", inset: -spacing.xxl },
  scrim: { position: "absolute", inset: 0, backgroundColor: getScrimColor(SCRIM_OPACITY) },
  cover: { borderRadius: radius.tile, boxShadow: "0 4px 16px rgba(0, 0, 0, 0.4)" },
  stackedCard: {
    position: "absolute",
    inset: 0,
    borderRadius: radius.tile,
    backgroundColor: "rgba(255, 255, 255, 0.16)",
  },
  middleCard: { transform: [{ translateX: 15 }, { scale: 0.9 }] },
  backCard: { transform: [{ translateX: 30 }, { scale: 0.8 }] },
  texts: { flex: 1, gap: spacing.xs },
  controls: { padding: spacing.lg },
});
