import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

interface PagerProps {
  pages: ReactNode[];
  index: number;
  onChange: (index: number) => void;
}

/** Pages to swipe between. Only the neighbours of the one in view are drawn. */
export function Pager({ pages, index, onChange }: PagerProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const swipedTo = useRef(0);
  const [box, setBox] = useState({ width: 0, height: 0 });
  const [contentWidth, setContentWidth] = useState(0);

  useEffect(() => {
    if (index !== swipedTo.current)
      scroller.current?.scrollTo({ x: index * box.width, animated: false });
  }, [index, box.width, contentWidth]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      pagingEnabled
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={32}
      style={{ flex: 1 }}
      // A browser reports no size while the screen is behind another.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setBox({ width: layout.width, height: layout.height })
      }
      onContentSizeChange={setContentWidth}
      onScroll={({ nativeEvent }) => {
        const nearest = Math.min(
          pages.length - 1,
          Math.max(0, Math.round(nativeEvent.contentOffset.x / box.width) || 0),
        );
        if (nearest === swipedTo.current) return;
        swipedTo.current = nearest;
        onChange(nearest);
      }}
    >
      {pages.map((page, at) => (
        <View key={at} style={box}>
          {Math.abs(at - index) <= 1 && page}
        </View>
      ))}
    </ScrollView>
  );
}
