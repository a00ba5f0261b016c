import { Children, type ReactElement, useEffect, useRef, useState } from "react";
import { View } from "react-native";
import PagerView from "react-native-pager-view";
import { useReducedMotion } from "react-native-reanimated";

import type { PagerProps } from "../services/components";

export function Pager({ pageIndex, onPageChange, style, children }: PagerProps): ReactElement {
  const pagerRef = useRef<PagerView>(null);
  const [initialPageIndex] = useState(pageIndex);
  const shownPageIndex = useRef(pageIndex);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (pageIndex === shownPageIndex.current) return;
    if (isMotionReduced) pagerRef.current?.setPageWithoutAnimation(pageIndex);
    else pagerRef.current?.setPage(pageIndex);
  }, [pageIndex, isMotionReduced]);

  return (
    <PagerView
      ref={pagerRef}
      style={style}
      initialPage={initialPageIndex}
      onPageSelected={({ nativeEvent: { position } }) => {
        shownPageIndex.current = position;
        if (position !== pageIndex) onPageChange(position);
      }}
    >
      {Children.map(children, (page) => (
        <View collapsable={false}>{page}</View>
      ))}
    </PagerView>
  );
}
