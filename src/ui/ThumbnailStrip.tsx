import { type ReactElement, useRef } from "react";
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import type { IconName } from "./Icon";
import { Text } from "./Text";
import { Thumbnail, type ThumbnailSource } from "./Thumbnail";
import { spacing } from "./tokens";
import { Touchable } from "./Touchable";

export interface ThumbnailStripItem {
  key: string;
  source: ThumbnailSource | undefined;
  label: string;
  accessibilityLabel?: string;
  badge?: IconName;
}

interface ThumbnailStripProps {
  items: readonly ThumbnailStripItem[];
  selectedKey?: string | null;
  /** Makes the items radio buttons. */
  onSelect?: (key: string) => void;
  itemWidth?: number;
  itemHeight?: number;
  contentStyle?: StyleProp<ViewStyle>;
}

const ITEM_PADDING = 5;

/** A horizontally scrolling line of captioned thumbnails that opens at the selected one. */
export function ThumbnailStrip({
  items,
  selectedKey,
  onSelect,
  itemWidth = 56,
  itemHeight = 96,
  contentStyle,
}: ThumbnailStripProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const cellWidth = itemWidth + 2 * ITEM_PADDING;

  function scrollToSelectedItem(): void {
    const selectedIndex = items.findIndex((item) => item.key === selectedKey);
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedIndex - 2) * cellWidth, animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={scrollToSelectedItem}
      contentContainerStyle={[styles.content, contentStyle]}
    >
      {items.map(({ key, source, label, accessibilityLabel = label, badge }) => {
        const isSelected = key === selectedKey;
        const cellProps = {
          "aria-label": accessibilityLabel,
          style: [styles.cell, { width: cellWidth }],
        };
        const content = (
          <>
            <Thumbnail
              source={source}
              width={itemWidth}
              height={itemHeight}
              isSelected={isSelected}
              badge={badge}
            />
            <Text
              variant="captionSmall"
              color={isSelected ? "text" : "secondary"}
              align="center"
              numberOfLines={2}
              maxFontSizeMultiplier={1.1}
            >
              {label}
            </Text>
          </>
        );
        return onSelect ? (
          <Touchable
            key={key}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(key)}
            {...cellProps}
          >
            {content}
          </Touchable>
        ) : (
          <View key={key} accessible {...cellProps}>
            {content}
          </View>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg - ITEM_PADDING, paddingVertical: spacing.sm },
  cell: { alignItems: "center", gap: 7, paddingTop: ITEM_PADDING },
});
