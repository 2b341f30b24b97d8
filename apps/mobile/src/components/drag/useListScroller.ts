import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useCallback, useLayoutEffect, useMemo } from 'react';
import type { ScrollView } from 'react-native';
import { useAnimatedRef, useScrollOffset, useSharedValue } from 'react-native-reanimated';

import type { RowWindow } from './geometry';
import type { ListScroller } from './types';

/** Rows beyond each end of the viewport. It covers the scrolling between two layout commits. */
const ROW_WINDOW_MARGIN = 30;

function readRowWindow<Item>(list: FlashListRef<Item>): RowWindow {
  const firstItemOffset = list.getFirstItemOffset();
  const visible = list.props.data?.length
    ? list.computeVisibleIndices()
    : { startIndex: 0, endIndex: 0 };
  const startIndex = Math.max(visible.startIndex - ROW_WINDOW_MARGIN, 0);
  const endIndex = Math.min(visible.endIndex + ROW_WINDOW_MARGIN, list.props.data?.length ?? 0);
  const edges = [firstItemOffset + (list.getLayout(startIndex)?.y ?? 0)];
  for (let index = startIndex; index < endIndex; index += 1) {
    const layout = list.getLayout(index);
    if (layout) {
      edges.push(firstItemOffset + layout.y + layout.height);
    }
  }
  return { startIndex, edges };
}

/** Mirrors a FlashList's scroll position and row layout on the UI thread. */
export function useListScroller<Item>(listRef: RefObject<FlashListRef<Item> | null>): {
  scroller: ListScroller;
  publishRows: () => void;
} {
  const scrollRef = useAnimatedRef<ScrollView>();
  const scrollOffset = useScrollOffset(scrollRef);
  const contentHeight = useSharedValue(0);
  const rows = useSharedValue<RowWindow>({ startIndex: 0, edges: [0] });

  useLayoutEffect(() => {
    scrollRef(listRef.current?.getNativeScrollRef());
  }, [listRef, scrollRef]);

  const publishRows = useCallback(() => {
    if (listRef.current) {
      rows.set(readRowWindow(listRef.current));
    }
  }, [listRef, rows]);

  const scroller = useMemo(
    () => ({ scrollRef, scrollOffset, contentHeight, rows }),
    [contentHeight, rows, scrollOffset, scrollRef],
  );
  return { scroller, publishRows };
}
