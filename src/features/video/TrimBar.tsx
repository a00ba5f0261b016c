import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, type PanGesture } from "react-native-gesture-handler";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";

import { strings } from "../../i18n";
import { playHaptic } from "../../ui/haptics";
import { getScrimColor, radius, sizes, wallpaperPalette } from "../../ui/tokens";
import { type ClipRange, moveRange, type RangePart } from "./clipSettings";
import { formatTimestamp } from "./formatClip";

const BAR_HEIGHT = 64;
const BORDER_WIDTH = 3;
const HANDLE_WIDTH = 18;
/** Keeps the handles out of the screen edges, where a drag is Android's Back gesture. */
const TRACK_MARGIN = 32;
const ACCESSIBILITY_STEP_MS = 1000;

interface TrimBarProps {
  /** The part of the video that the bar spans. */
  section: ClipRange;
  range: ClipRange;
  positionMs: SharedValue<number>;
  onRangeChange: (range: ClipRange, movedPart: RangePart) => void;
  onDraggingChange: (isDragging: boolean) => void;
  /** Fills the track. */
  children: ReactNode;
}

interface TrimHandleProps {
  part: "start" | "end";
  timeMs: number;
  /** Where the handle meets the selection. */
  edgeX: number;
  gesture: PanGesture;
  onStep: (offsetMs: number) => void;
}

function TrimHandle({ part, timeMs, edgeX, gesture, onStep }: TrimHandleProps): ReactElement {
  const isStart = part === "start";
  // The target extends outwards, so that the two never overlap on a short selection.
  const left = isStart ? edgeX - sizes.touchTarget : edgeX;
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={isStart ? strings.video.startHandle : strings.video.endHandle}
        aria-valuetext={formatTimestamp(timeMs)}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onStep(
            nativeEvent.actionName === "increment" ? ACCESSIBILITY_STEP_MS : -ACCESSIBILITY_STEP_MS,
          )
        }
        style={[styles.handleTarget, { left, alignItems: isStart ? "flex-end" : "flex-start" }]}
      >
        <View style={[styles.handle, isStart ? styles.startHandle : styles.endHandle]}>
          <View style={styles.grip} />
        </View>
      </View>
    </GestureDetector>
  );
}

/** A track with two handles. Dragging between them moves the whole selection. */
export function TrimBar({
  section,
  range,
  positionMs,
  onRangeChange,
  onDraggingChange,
  children,
}: TrimBarProps): ReactElement {
  const [barWidth, setBarWidth] = useState(0);
  const [rangeAtDragStart, setRangeAtDragStart] = useState<ClipRange | null>(null);
  const pixelsPerMs = Math.max(1, barWidth - 2 * TRACK_MARGIN) / (section.endMs - section.startMs);
  const startX = TRACK_MARGIN + (range.startMs - section.startMs) * pixelsPerMs;
  const endX = TRACK_MARGIN + (range.endMs - section.startMs) * pixelsPerMs;
  const playheadStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: TRACK_MARGIN + (positionMs.get() - section.startMs) * pixelsPerMs }],
  }));

  function movePart(part: RangePart, initialRange: ClipRange, offsetMs: number): void {
    const nextRange = moveRange(initialRange, part, offsetMs, section);
    const hasCrossedSecond = (["startMs", "endMs"] as const).some(
      (edge) => Math.floor(nextRange[edge] / 1000) !== Math.floor(range[edge] / 1000),
    );
    if (hasCrossedSecond) playHaptic("tick");
    onRangeChange(nextRange, part);
  }

  function createDrag(part: RangePart): PanGesture {
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onBegin(() => {
        playHaptic("toggle");
        setRangeAtDragStart(range);
        onDraggingChange(true);
      })
      .onUpdate(({ translationX }) =>
        movePart(part, rangeAtDragStart ?? range, translationX / pixelsPerMs),
      )
      .onFinalize(() => {
        setRangeAtDragStart(null);
        onDraggingChange(false);
      });
  }

  return (
    <View onLayout={({ nativeEvent }) => setBarWidth(nativeEvent.layout.width)} style={styles.bar}>
      <View style={styles.track}>
        {children}
        <View style={[styles.excluded, { left: 0, width: startX - TRACK_MARGIN }]} />
        <View style={[styles.excluded, { left: endX - TRACK_MARGIN, right: 0 }]} />
      </View>
      <GestureDetector gesture={createDrag("whole")}>
        <View
          collapsable={false}
          style={[styles.selection, { left: startX, width: endX - startX }]}
        />
      </GestureDetector>
      <Animated.View style={[styles.playhead, playheadStyle]} />
      {(["start", "end"] as const).map((part) => (
        <TrimHandle
          key={part}
          part={part}
          timeMs={part === "start" ? range.startMs : range.endMs}
          edgeX={part === "start" ? startX : endX}
          gesture={createDrag(part)}
          onStep={(offsetMs) => movePart(part, range, offsetMs)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: BAR_HEIGHT },
  track: {
    flex: 1,
    marginHorizontal: TRACK_MARGIN,
    marginVertical: BORDER_WIDTH,
    borderRadius: BORDER_WIDTH,
    overflow: "hidden",
  },
  excluded: { position: "absolute", top: 0, bottom: 0, backgroundColor: getScrimColor(0.6) },
  selection: {
    position: "absolute",
    height: BAR_HEIGHT,
    borderTopWidth: BORDER_WIDTH,
    borderBottomWidth: BORDER_WIDTH,
    borderColor: wallpaperPalette.accent,
  },
  playhead: {
    position: "absolute",
    left: -1,
    width: 2,
    height: BAR_HEIGHT,
    backgroundColor: wallpaperPalette.accent,
    pointerEvents: "none",
  },
  handleTarget: { position: "absolute", width: sizes.touchTarget, height: BAR_HEIGHT },
  handle: {
    flex: 1,
    width: HANDLE_WIDTH,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: wallpaperPalette.accent,
  },
  startHandle: { borderTopLeftRadius: radius.thumbnail, borderBottomLeftRadius: radius.thumbnail },
  endHandle: { borderTopRightRadius: radius.thumbnail, borderBottomRightRadius: radius.thumbnail },
  grip: {
    width: 3,
    height: 20,
    borderRadius: radius.full,
    backgroundColor: wallpaperPalette.onAccent,
  },
});
