import { type ReactElement, useEffect, useRef, useState } from "react";
import { type LayoutRectangle, ScrollView, StyleSheet } from "react-native";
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
  /** Adds a button after the user categories. */
  onCreate?: () => void;
}

/** Leaves part of the previous tab in view. */
const SCROLL_MARGIN = 128;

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
  onCreate,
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

  function renderTab(category: CategorySummary): ReactElement {
    return (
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
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.tabs}
    >
      {categories.filter(({ bundled }) => !bundled).map(renderTab)}
      {onCreate && (
        <IconButton
          icon="add"
          variant="round"
          size={sizes.chip}
          label={strings.library.newCategory}
          onPress={onCreate}
          style={styles.createButton}
        />
      )}
      {categories.filter(({ bundled }) => bundled).map(renderTab)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginBottom: spacing.xs },
  tabs: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  createButton: {
    width: sizes.touchTarget,
    justifyContent: "center",
    marginHorizontal: (sizes.chip - sizes.touchTarget) / 2,
  },
  tab: { flexShrink: 0, maxWidth: 216 },
});
