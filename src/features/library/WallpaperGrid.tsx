import { FlashList } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from "react-native";

import type { Wallpaper } from "../../domain/wallpaper";
import type { WallpaperScope } from "../../storage/wallpaperPages";
import { ErrorState } from "../../ui/ErrorState";
import { spacing } from "../../ui/tokens";
import { useWallpaperPages } from "./useWallpaperPages";
import { CELL_PADDING } from "./WallpaperCell";

interface WallpaperGridProps {
  scope: WallpaperScope;
  renderCell: (wallpaper: Wallpaper) => ReactElement;
  header?: ReactNode;
  emptyState?: ReactNode;
  /** A full-width row after the first few rows, so that it is reached in a grid of any length. */
  insert?: ReactElement | null;
  /** The result of `useListContentStyle`. */
  contentStyle: ViewStyle;
}

const MIN_COLUMN_COUNT = 3;
const MAX_CELL_WIDTH = 140;
const ROW_COUNT_BEFORE_INSERT = 3;
const INSERT = "insert";

type GridItem = Wallpaper | typeof INSERT;

/** A virtualized grid that loads its pages as it scrolls. */
export function WallpaperGrid({
  scope,
  renderCell,
  header,
  emptyState,
  insert,
  contentStyle,
}: WallpaperGridProps): ReactElement {
  const { wallpapers, isError, loadNextPage, retry } = useWallpaperPages(scope);
  const { width } = useWindowDimensions();
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(width / MAX_CELL_WIDTH));
  const insertIndex = columnCount * ROW_COUNT_BEFORE_INSERT;
  const isInsertBetweenRows = Boolean(insert) && (wallpapers?.length ?? 0) > insertIndex;
  const items = useMemo(() => {
    const gridItems: GridItem[] = [...(wallpapers ?? [])];
    if (isInsertBetweenRows) gridItems.splice(insertIndex, 0, INSERT);
    return gridItems;
  }, [wallpapers, isInsertBetweenRows, insertIndex]);

  if (isError) return <ErrorState onRetry={retry} />;
  const insertRow = insert ? <View style={styles.insert}>{insert}</View> : null;

  return (
    <FlashList
      // Another scope starts at the top.
      key={JSON.stringify(scope)}
      testID="wallpaper-grid"
      data={items}
      numColumns={columnCount}
      keyExtractor={(item) => (item === INSERT ? INSERT : item.id)}
      getItemType={(item) => typeof item}
      overrideItemLayout={(layout, item) => {
        layout.span = item === INSERT ? columnCount : 1;
      }}
      renderItem={({ item }) => (item === INSERT ? insertRow : renderCell(item))}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      // A wallpaper that is added at the top should come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={wallpapers && <View>{emptyState}</View>}
      ListFooterComponent={wallpapers && !isInsertBetweenRows ? insertRow : null}
      contentContainerStyle={{ ...contentStyle, paddingHorizontal: spacing.lg - CELL_PADDING }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: CELL_PADDING, paddingTop: spacing.xs },
  insert: { paddingHorizontal: CELL_PADDING, paddingVertical: spacing.sm },
});
