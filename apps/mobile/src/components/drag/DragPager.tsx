import { type ReactElement, type ReactNode, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useScrollOffset } from 'react-native-reanimated';

import { useDragContext } from './DragContext';
import type { PagerScroller } from './types';

interface DragPagerProps {
  scroller: PagerScroller;
  children: ReactNode;
}

/** Pages sideways through DragLists, by swipe and when a lifted row is held at an edge. */
export function DragPager({ scroller, children }: DragPagerProps): ReactElement {
  const { registry } = useDragContext();
  const viewRef = useRef<View>(null);
  const { scrollRef, scrollOffset, pageOffsets } = scroller;
  useScrollOffset(scrollRef, scrollOffset);

  // The owner's offset outlives this scroll view, and the next one starts at 0.
  useLayoutEffect(() => () => scrollOffset.set(0), [scrollOffset]);

  useLayoutEffect(() => {
    const pager = { viewRef, scroller };
    registry.pagers.add(pager);
    return () => {
      registry.pagers.delete(pager);
    };
  }, [registry, scroller]);

  return (
    <View ref={viewRef} collapsable={false} style={styles.viewport}>
      <Animated.ScrollView
        ref={scrollRef}
        horizontal
        pagingEnabled
        snapToOffsets={pageOffsets}
        decelerationRate="fast"
        disableIntervalMomentum
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </Animated.ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
});
