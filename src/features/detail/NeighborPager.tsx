import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { Wallpaper } from "../../domain/wallpaper";
import { strings } from "../../i18n";
import type { WallpaperNeighbors } from "../../storage/wallpaperPages";
import { playHaptic } from "../../ui/haptics";
import { spacing } from "../../ui/tokens";

const ACTIVATION_DISTANCE = 12;
/** A swipe turns the page if it would travel this share of the width. */
const PAGE_TURN_SHARE = 0.3;
const VELOCITY_PROJECTION_S = 0.15;
/** The share of the finger's movement that the page follows where there is no neighbor. */
const EDGE_RESISTANCE = 0.15;
const SLIDE_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };

type Direction = keyof WallpaperNeighbors;

interface NeighborPagerProps extends WallpaperNeighbors {
  wallpaper: Wallpaper;
  onSelect: (wallpaperId: string) => void;
  renderPage: (wallpaper: Wallpaper) => ReactNode;
}

/** Counts the pages turned since mounting, so that each mounted page keeps its position. */
function usePageIndex(wallpaperId: string, previousId: string | undefined): number {
  const [page, setPage] = useState({ index: 0, wallpaperId, previousId });
  if (page.wallpaperId === wallpaperId && page.previousId === previousId) return page.index;

  const step = wallpaperId === page.previousId ? -1 : 1;
  const index = wallpaperId === page.wallpaperId ? page.index : page.index + step;
  setPage({ index, wallpaperId, previousId });
  return index;
}

/** Swipes through a source of any size while mounting three pages. */
export function NeighborPager({
  wallpaper,
  previous,
  next,
  onSelect,
  renderPage,
}: NeighborPagerProps): ReactElement {
  const { width } = useWindowDimensions();
  const pageStride = width + spacing.sm;
  const pageIndex = usePageIndex(wallpaper.id, previous?.id);
  const restingX = -pageIndex * pageStride;
  const translateX = useSharedValue(restingX);
  const trackStyle = useAnimatedStyle(() => ({ transform: [{ translateX: translateX.get() }] }));
  const hasPrevious = previous !== null;
  const hasNext = next !== null;

  useEffect(() => translateX.set(withTiming(restingX, SLIDE_TIMING)), [translateX, restingX]);

  function selectNeighbor(direction: Direction): void {
    const neighbor = direction === "previous" ? previous : next;
    if (!neighbor) return;
    playHaptic("tick");
    onSelect(neighbor.id);
  }

  const swipe = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      const hasNeighbor = translationX > 0 ? hasPrevious : hasNext;
      translateX.set(restingX + translationX * (hasNeighbor ? 1 : EDGE_RESISTANCE));
    })
    .onEnd(({ translationX, velocityX }) => {
      const travelX = translationX + velocityX * VELOCITY_PROJECTION_S;
      const shouldTurn =
        Math.abs(travelX) > width * PAGE_TURN_SHARE && (travelX > 0 ? hasPrevious : hasNext);
      const targetX = shouldTurn ? restingX + Math.sign(travelX) * pageStride : restingX;
      translateX.set(withTiming(targetX, SLIDE_TIMING));
      if (shouldTurn) scheduleOnRN(selectNeighbor, travelX > 0 ? "previous" : "next");
    });

  return (
    <GestureDetector gesture={swipe}>
      <View
        accessible
        role="img"
        aria-label={wallpaper.title}
        accessibilityActions={[
          ...(hasPrevious ? [{ name: "previous", label: strings.detail.previous }] : []),
          ...(hasNext ? [{ name: "next", label: strings.detail.next }] : []),
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          selectNeighbor(nativeEvent.actionName === "previous" ? "previous" : "next")
        }
        style={styles.viewport}
      >
        <Animated.View style={[styles.track, trackStyle]}>
          {[previous, wallpaper, next].map(
            (page, slotIndex) =>
              page && (
                <View
                  key={page.id}
                  style={[styles.page, { left: (pageIndex + slotIndex - 1) * pageStride }]}
                >
                  {renderPage(page)}
                </View>
              ),
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: "hidden" },
  track: { flex: 1, pointerEvents: "none" },
  page: { position: "absolute", width: "100%", height: "100%" },
});
