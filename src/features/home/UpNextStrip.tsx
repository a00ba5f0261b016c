import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { isUnconditional } from "../../domain/theme";

import { DAY_MS } from "../../domain/time";
import type { Wallpaper } from "../../domain/wallpaper";
import type { UpcomingChange } from "../../engine/types";
import { strings } from "../../i18n";
import { useRuntime } from "../../store/StoreProvider";
import { Text } from "../../ui/Text";
import { ThumbnailStrip, type ThumbnailStripItem } from "../../ui/ThumbnailStrip";
import { spacing } from "../../ui/tokens";
import { useFormat } from "../format/useFormat";
import { useRuleDescriptions } from "../rules/useRuleDescriptions";
import { useUpcomingChangesQuery } from "./queries";

const text = strings.home;
const CURRENT_KEY = "current";
const ITEM_WIDTH = 50;
const CELL_WIDTH = ITEM_WIDTH + 10;
const STRIP_PADDING = 11;

function createItem(key: string, label: string, wallpaper: Wallpaper): ThumbnailStripItem {
  const accessibilityLabel = text.upcomingItem(label, wallpaper.title);
  return { key, label, accessibilityLabel, source: wallpaper.thumbUri };
}

export function UpNextStrip({
  currentWallpaper,
}: {
  currentWallpaper: Wallpaper | null;
}): ReactElement {
  const { clock } = useRuntime().services;
  const { formatTime, formatShortDay } = useFormat();
  const { describeRule } = useRuleDescriptions();
  const { data: changes = [] } = useUpcomingChangesQuery();
  const [visibleCount, setVisibleCount] = useState(4);

  function getLabel({ atMs, cause, rule }: UpcomingChange): string {
    if (atMs === null) {
      if (cause === "rule") return isUnconditional(rule) ? text.otherwise : describeRule(rule);
      return cause === "shake" ? text.onShake : text.onUnlock;
    }
    // A change at midnight belongs to a day, and a time more than a day ahead would be ambiguous.
    const startsDay = differenceInCalendarDays(atMs, atMs - 1) > 0 && cause === "rule";
    return startsDay || atMs - clock.now() >= DAY_MS ? formatShortDay(atMs) : formatTime(atMs);
  }

  const items = [
    ...(currentWallpaper ? [createItem(CURRENT_KEY, text.now, currentWallpaper)] : []),
    ...changes.map((change, index) =>
      createItem(String(index), getLabel(change), change.wallpaper),
    ),
  ];
  return (
    <View
      aria-label={text.upNext}
      onLayout={({ nativeEvent }) =>
        setVisibleCount(Math.floor((nativeEvent.layout.width - STRIP_PADDING) / CELL_WIDTH))
      }
      style={styles.strip}
    >
      {items.length === 0 ? (
        <Text variant="bodySmall" color="secondary" style={styles.emptyText}>
          {text.nothingUpNext}
        </Text>
      ) : (
        <ThumbnailStrip
          items={items.slice(0, visibleCount)}
          selectedKey={CURRENT_KEY}
          itemWidth={ITEM_WIDTH}
          itemHeight={70}
          contentStyle={styles.content}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1, alignSelf: "stretch", justifyContent: "center" },
  content: {
    paddingLeft: STRIP_PADDING,
    paddingRight: 0,
    paddingTop: 0,
    paddingBottom: spacing.md,
  },
  emptyText: { paddingHorizontal: spacing.lg },
});
