import { type ReactElement, type ReactNode, useRef, useState } from "react";
import {
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from "react-native";
import { ScrollView } from "react-native-gesture-handler";
import { usePalette } from "./palette";
import { ReorderRow, ROW_GAP } from "./ReorderRow";
import { radius, spacing } from "./tokens";
import { useReorderDrag, type Viewport } from "./useReorderDrag";

interface ReorderListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item, index: number) => string;
  /** Names the item's drag handle for screen readers. */
  getLabel: (item: Item, index: number) => string;
  /** Usually a `Row`. The list adds the card and the handle. */
  renderItem: (item: Item, index: number) => ReactNode;
  /** Must update `items`; `moveItem` computes the new order. */
  onReorder: (fromIndex: number, toIndex: number) => void;
  /** Reports the mounted index range (end exclusive) after a scroll, for paged loading. */
  onRangeChange?: (startIndex: number, endIndex: number) => void;
  header?: ReactNode;
  /** A fixed last row of the card, such as "Add rule". */
  lastRow?: ReactNode;
  footer?: ReactNode;
  contentContainerStyle?: StyleProp<ViewStyle>;
}

const MIN_ROW_HEIGHT = 76;
const OVERSCAN_ROW_COUNT = 10;

/**
 * A scrolling card of draggable rows, all as tall as the tallest. It does its own windowing,
 * because a recycling list would unmount the dragged row during auto-scroll and end the gesture.
 */
export function ReorderList<Item>({
  items,
  getKey,
  getLabel,
  renderItem,
  onReorder,
  onRangeChange,
  header,
  lastRow,
  footer,
  contentContainerStyle,
}: ReorderListProps<Item>): ReactElement {
  const palette = usePalette();
  const { height: windowHeight } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const viewportRef = useRef<Viewport>({ scrollY: 0, height: windowHeight, rowsTop: 0 });
  const [rowHeight, setRowHeight] = useState(MIN_ROW_HEIGHT);
  const [startIndex, setStartIndex] = useState(0);
  const drag = useReorderDrag({
    itemCount: items.length,
    rowHeight,
    viewportRef,
    scrollTo: (y) => scrollRef.current?.scrollTo({ y, animated: false }),
    onReorder,
  });

  const windowSize = Math.ceil(windowHeight / rowHeight) + 2 * OVERSCAN_ROW_COUNT;
  const mountedRows = items
    .slice(startIndex, startIndex + windowSize)
    .map((item, offset) => ({ item, index: startIndex + offset }));
  const draggedIndex = drag.move?.fromIndex ?? -1;
  const draggedItem = items[draggedIndex];
  if (draggedItem !== undefined && !mountedRows.some(({ index }) => index === draggedIndex)) {
    mountedRows.push({ item: draggedItem, index: draggedIndex });
    mountedRows.sort((first, second) => first.index - second.index);
  }

  function handleScroll(scrollY: number): void {
    viewportRef.current.scrollY = scrollY;
    const firstVisibleIndex = Math.floor((scrollY - viewportRef.current.rowsTop) / rowHeight);
    const nextStartIndex = Math.max(0, firstVisibleIndex - OVERSCAN_ROW_COUNT);
    if (nextStartIndex === startIndex) return;
    setStartIndex(nextStartIndex);
    onRangeChange?.(nextStartIndex, Math.min(items.length, nextStartIndex + windowSize));
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
      }}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    >
      <View
        onLayout={({ nativeEvent }) => {
          viewportRef.current.rowsTop = nativeEvent.layout.y + nativeEvent.layout.height;
        }}
        style={Boolean(header) && styles.header}
      >
        {header}
      </View>
      <View style={styles.card}>
        <View style={{ height: Math.max(0, items.length * rowHeight - (lastRow ? 0 : ROW_GAP)) }}>
          {mountedRows.map(({ item, index }) => (
            <ReorderRow
              key={getKey(item, index)}
              index={index}
              itemCount={items.length}
              label={getLabel(item, index)}
              rowHeight={rowHeight}
              drag={drag}
              onReorder={onReorder}
              onContentHeight={(height) =>
                setRowHeight((current) => Math.max(current, Math.round(height) + ROW_GAP))
              }
            >
              {renderItem(item, index)}
            </ReorderRow>
          ))}
        </View>
        <View style={{ backgroundColor: palette.card }}>{lastRow}</View>
      </View>
      {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { gap: spacing.lg, paddingBottom: spacing.sm },
  card: { borderRadius: radius.card, overflow: "hidden" },
  footer: { flexGrow: 1, gap: spacing.lg, paddingTop: spacing.lg },
});
