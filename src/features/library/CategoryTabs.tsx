import { type ReactElement, useEffect, useRef, useState } from "react";
import { type LayoutRectangle, ScrollView, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import type { Category } from "../../domain/category";
import { strings } from "../../i18n";
import type { CategorySummary } from "../../storage/categories";
import { Chip } from "../../ui/Chip";
import type { IconName } from "../../ui/Icon";
import { IconButton } from "../../ui/IconButton";
import { sizes, spacing } from "../../ui/tokens";
import { useSettings } from "../settings/useSettings";

interface CategoryTabsProps {
  categories: readonly CategorySummary[];
  selectedId: string;
  onSelect: (categoryId: string) => void;
  onLongPress?: (category: CategorySummary) => void;
  onBrowse: () => void;
}

/** Leaves part of the previous tab in view. */
const SCROLL_MARGIN = 96;

export function getCategoryIcon(category: Category, isProUnlocked: boolean): IconName | undefined {
  if (category.downloadState === "downloading") return "downloading";
  if (category.downloadState === "failed") return "error";
  return category.pro && !isProUnlocked ? "lock" : undefined;
}

export function CategoryTabs({
  categories,
  selectedId,
  onSelect,
  onLongPress,
  onBrowse,
}: CategoryTabsProps): ReactElement {
  const { proUnlocked } = useSettings();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Record<string, number>>({});
  const selectedOffset = offsets[selectedId] ?? 0;

  useEffect(() => {
    const x = Math.max(0, selectedOffset - SCROLL_MARGIN);
    scrollRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [selectedOffset, isMotionReduced]);

  function recordOffset(categoryId: string, { x }: LayoutRectangle): void {
    setOffsets((current) => ({ ...current, [categoryId]: x }));
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon="grid_view"
        variant="round"
        size={sizes.chip}
        label={strings.library.allCategories}
        onPress={onBrowse}
        style={styles.browseButton}
      />
      <ScrollView
        ref={scrollRef}
        role="tablist"
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {categories.map((category) => (
          <Chip
            key={category.id}
            role="tab"
            label={category.name}
            icon={getCategoryIcon(category, proUnlocked)}
            isSelected={category.id === selectedId}
            onPress={() => onSelect(category.id)}
            onLongPress={onLongPress && (() => onLongPress(category))}
            longPressLabel={strings.library.categoryOptions}
            onLayout={({ nativeEvent }) => recordOffset(category.id, nativeEvent.layout)}
            style={styles.tab}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 3, paddingBottom: spacing.xs },
  browseButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    justifyContent: "center",
    marginLeft: spacing.lg - (sizes.touchTarget - sizes.chip) / 2,
  },
  tabs: { gap: spacing.sm, paddingRight: spacing.lg },
  tab: { flexShrink: 0, maxWidth: 240 },
});
