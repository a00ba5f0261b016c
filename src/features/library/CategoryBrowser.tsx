import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { strings } from "../../i18n";
import type { CategorySummary } from "../../storage/categories";
import { Section } from "../../ui/Section";
import { Sheet } from "../../ui/Sheet";
import { Text } from "../../ui/Text";
import { Thumbnail, type ThumbnailProps } from "../../ui/Thumbnail";
import { radius, spacing } from "../../ui/tokens";
import { Touchable } from "../../ui/Touchable";
import { getCategoryCover } from "../downloads/packCatalog";
import { useSettings } from "../settings/useSettings";
import { getCategoryIcon } from "./CategoryTabs";
import { useSourcesQuery } from "./queries";

interface CategoryBrowserProps {
  categories: readonly CategorySummary[];
  selectedId: string;
  onSelect: (categoryId: string) => void;
  onCreate?: () => void;
  onClose: () => void;
}

interface TileProps extends ThumbnailProps {
  title: string;
  subtitle?: string;
  onPress: () => void;
}

function Tile({ title, subtitle, onPress, ...thumbnailProps }: TileProps): ReactElement {
  return (
    <Touchable aria-selected={thumbnailProps.isSelected} onPress={onPress} style={styles.tile}>
      <Thumbnail borderRadius={radius.tile} style={styles.picture} {...thumbnailProps} />
      <Text variant="label" numberOfLines={2} maxFontSizeMultiplier={1.4}>
        {title}
      </Text>
      {subtitle !== undefined && (
        <Text variant="captionSmall" color="secondary" maxFontSizeMultiplier={1.4}>
          {subtitle}
        </Text>
      )}
    </Touchable>
  );
}

/** A sheet with every category's picture, for those beyond the visible tabs. */
export function CategoryBrowser({
  categories,
  selectedId,
  onSelect,
  onCreate,
  onClose,
}: CategoryBrowserProps): ReactElement {
  const { proUnlocked } = useSettings();
  const { data: sources = [] } = useSourcesQuery();
  const text = strings.library;

  function renderTile(category: CategorySummary): ReactElement {
    const { id, name, bundled, downloadState, assetCount, visibleCount } = category;
    const isDownloadable = bundled && downloadState !== "ready";
    const source = sources.find((item) => item.sourceType === "category" && item.sourceId === id);
    return (
      <Tile
        key={id}
        title={name}
        subtitle={text.wallpaperCount(isDownloadable ? assetCount : visibleCount)}
        source={getCategoryCover(id) ?? source?.thumbnails[0]}
        badge={getCategoryIcon(category, proUnlocked) ?? (isDownloadable ? "download" : undefined)}
        isSelected={id === selectedId}
        onPress={() => {
          onClose();
          onSelect(id);
        }}
      />
    );
  }

  return (
    <Sheet title={text.allCategories} onClose={onClose}>
      <Section title={text.ownCategories}>
        <View style={styles.grid}>
          {categories.filter(({ bundled }) => !bundled).map(renderTile)}
          {onCreate && (
            <Tile
              title={text.newCategory}
              source={null}
              placeholderIcon="add"
              onPress={() => {
                onClose();
                onCreate();
              }}
            />
          )}
        </View>
      </Section>
      <Section title={text.bundledCategories}>
        <View style={styles.grid}>
          {categories.filter(({ bundled }) => bundled).map(renderTile)}
        </View>
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap" },
  tile: { width: "33.33%", padding: 6 },
  picture: { aspectRatio: 0.8, marginBottom: spacing.sm },
});
