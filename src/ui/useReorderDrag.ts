import { type RefObject, useEffect, useRef, useState } from "react";
import { clamp, type SharedValue, useSharedValue } from "react-native-reanimated";
import { playHaptic } from "./haptics";
import type { Move } from "./reorder";

export interface Viewport {
  scrollY: number;
  height: number;
  /** Offset of the first row in the scroll content. */
  rowsTop: number;
}

interface ReorderDragOptions {
  itemCount: number;
  rowHeight: number;
  viewportRef: RefObject<Viewport>;
  scrollTo: (y: number) => void;
  onReorder: (fromIndex: number, toIndex: number) => void;
}

export interface ReorderDrag {
  /** The move that a drop would make, or `null` when no row is dragged. */
  move: Move | null;
  /** Offset of the dragged row from the first row. */
  draggedRowY: SharedValue<number>;
  startDrag: (index: number) => void;
  updateDrag: (translationY: number) => void;
  endDrag: (isDropped: boolean) => void;
}

const AUTO_SCROLL_EDGE = 56;
const AUTO_SCROLL_MAX_STEP = 28;
const AUTO_SCROLL_INTERVAL_MS = 16;

/** Grows with the row's depth into the viewport's edge zones; negative scrolls up. */
function getAutoScrollStep(rowY: number, rowHeight: number, viewport: Viewport): number {
  const top = viewport.rowsTop + rowY - viewport.scrollY;
  const topDepth = Math.max(0, AUTO_SCROLL_EDGE - top);
  const bottomDepth = Math.max(0, top + rowHeight + AUTO_SCROLL_EDGE - viewport.height);
  return clamp((bottomDepth - topDepth) / 4, -AUTO_SCROLL_MAX_STEP, AUTO_SCROLL_MAX_STEP);
}

export function useReorderDrag({
  itemCount,
  rowHeight,
  viewportRef,
  scrollTo,
  onReorder,
}: ReorderDragOptions): ReorderDrag {
  const [move, setMove] = useState<Move | null>(null);
  const draggedRowY = useSharedValue(0);
  const dragRef = useRef<(Move & { startScrollY: number; translationY: number }) | null>(null);
  const maxRowY = (itemCount - 1) * rowHeight;

  /** Positions the dragged row under the pointer, and returns its offset. */
  function positionDraggedRow(): number {
    const drag = dragRef.current;
    if (!drag) return 0;
    const scrollDistance = viewportRef.current.scrollY - drag.startScrollY;
    const rowY = clamp(drag.fromIndex * rowHeight + drag.translationY + scrollDistance, 0, maxRowY);
    draggedRowY.set(rowY);
    const toIndex = Math.round(rowY / rowHeight);
    if (toIndex !== drag.toIndex) {
      drag.toIndex = toIndex;
      setMove({ fromIndex: drag.fromIndex, toIndex });
      playHaptic("tick");
    }
    return rowY;
  }

  useEffect(() => {
    if (!move) return undefined;
    const timer = setInterval(() => {
      const rowY = positionDraggedRow();
      const step = getAutoScrollStep(rowY, rowHeight, viewportRef.current);
      const canScroll = (step < 0 && rowY > 0) || (step > 0 && rowY < maxRowY);
      if (canScroll) scrollTo(viewportRef.current.scrollY + step);
    }, AUTO_SCROLL_INTERVAL_MS);
    return () => clearInterval(timer);
  });

  return {
    move,
    draggedRowY,
    startDrag: (index) => {
      const initialMove = { fromIndex: index, toIndex: index };
      const startScrollY = viewportRef.current.scrollY;
      dragRef.current = { ...initialMove, startScrollY, translationY: 0 };
      draggedRowY.set(index * rowHeight);
      setMove(initialMove);
      playHaptic("longPress");
    },
    updateDrag: (translationY) => {
      if (dragRef.current) dragRef.current.translationY = translationY;
      positionDraggedRow();
    },
    endDrag: (isDropped) => {
      const drag = dragRef.current;
      dragRef.current = null;
      setMove(null);
      if (isDropped && drag && drag.toIndex !== drag.fromIndex) {
        onReorder(drag.fromIndex, drag.toIndex);
      }
    },
  };
}
