import { Children, type ReactNode, useEffect, useRef } from "react";
import { View } from "react-native";

import type { PagerProps } from "../../src/services/components";

export function WebPager({ pageIndex, onPageChange, style, children }: PagerProps): ReactNode {
  const scrollerRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    const scroller = scrollerRef.current;
    scroller?.scrollTo({ left: pageIndex * scroller.clientWidth, behavior: "smooth" });
  }, [pageIndex]);

  return (
    <View style={style}>
      <div
        ref={scrollerRef}
        className="pager"
        onScrollEnd={({ currentTarget }) =>
          onPageChange(Math.round(currentTarget.scrollLeft / currentTarget.clientWidth))
        }
      >
        {Children.map(children, (page) => (
          <div className="pager-page">{page}</div>
        ))}
      </div>
    </View>
  );
}
