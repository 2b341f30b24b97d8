import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type RefObject } from 'react';

/**
 * Returns an `onContentSizeChange` handler that scrolls added items into view, unless the user
 * has scrolled away from the end of the list.
 */
export function useFollowListEnd<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  itemCount: number,
): () => void {
  const previousCountRef = useRef(itemCount);
  return () => {
    const previousCount = previousCountRef.current;
    previousCountRef.current = itemCount;
    const list = listRef.current;
    if (list === null || itemCount <= previousCount) return;
    if (list.computeVisibleIndices().endIndex >= previousCount - 1) list.scrollToEnd();
  };
}
