import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { common } from "../i18n/common";
import { Icon } from "./Icon";
import { usePalette } from "./palette";
import { getIndexAfterMove } from "./reorder";
import { radius, sizes, spacing } from "./tokens";
import type { ReorderDrag } from "./useReorderDrag";

export const ROW_GAP = 2;
const SHIFT_DURATION_MS = 160;

interface ReorderRowProps {
  index: number;
  itemCount: number;
  label: string;
  rowHeight: number;
  drag: ReorderDrag;
  onReorder: (fromIndex: number, toIndex: number) => void;
  onContentHeight: (height: number) => void;
  children: ReactNode;
}

export function ReorderRow({
  index,
  itemCount,
  label,
  rowHeight,
  drag,
  onReorder,
  onContentHeight,
  children,
}: ReorderRowProps): ReactElement {
  const palette = usePalette();
  const { move, draggedRowY } = drag;
  const isDragged = move?.fromIndex === index;
  const restingY = (move ? getIndexAfterMove(index, move) : index) * rowHeight;
  const positionStyle = useAnimatedStyle(() => {
    const y = isDragged ? draggedRowY.get() : withTiming(restingY, { duration: SHIFT_DURATION_MS });
    return { transform: [{ translateY: y }] };
  }, [isDragged, restingY]);

  const pan = Gesture.Pan()
    .withTestId(`reorder-${index}`)
    .runOnJS(true)
    .minDistance(0)
    .onStart(() => drag.startDrag(index))
    .onUpdate(({ translationY }) => drag.updateDrag(translationY))
    .onEnd((_event, isDropped) => drag.endDrag(isDropped));

  const moveActions = [
    { name: "moveUp", label: common.moveUp, toIndex: index - 1 },
    { name: "moveDown", label: common.moveDown, toIndex: index + 1 },
  ].filter(({ toIndex }) => toIndex >= 0 && toIndex < itemCount);

  return (
    <Animated.View
      style={[
        styles.row,
        {
          height: rowHeight - ROW_GAP,
          backgroundColor: isDragged ? palette.control : palette.card,
        },
        isDragged && styles.dragged,
        positionStyle,
      ]}
    >
      <View
        onLayout={({ nativeEvent }) => onContentHeight(nativeEvent.layout.height)}
        style={styles.content}
      >
        {children}
      </View>
      <GestureDetector gesture={pan}>
        <View
          accessible
          role="button"
          aria-label={common.reorderItem(label)}
          aria-valuetext={common.itemPosition(index + 1, itemCount)}
          accessibilityActions={moveActions.map(({ name, label }) => ({ name, label }))}
          onAccessibilityAction={({ nativeEvent }) => {
            const action = moveActions.find(({ name }) => name === nativeEvent.actionName);
            if (action) onReorder(index, action.toIndex);
          }}
          style={styles.handle}
        >
          <Icon name="drag_handle" color="secondary" />
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { position: "absolute", left: 0, right: 0, flexDirection: "row", alignItems: "center" },
  dragged: { zIndex: 1, borderRadius: radius.tile, boxShadow: "0 4px 16px rgba(0, 0, 0, 0.3)" },
  // Lets the row's own end padding overlap the handle's.
  content: { flex: 1, marginRight: -spacing.md },
  handle: {
    width: sizes.touchTarget + spacing.sm,
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
  },
});
