import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useRef } from 'react';

import { useAppSelector } from '@/store/hooks';
import { selectActionItems } from '@/store/selectors/entities';
import type { ActionItem } from '@/types/api';

import type { ColumnPager } from './useColumnPager';

/**
 * Scrolls to the end of To Do when the user comes back from adding an item. Returns the ref for
 * that column's list.
 */
export function useRevealAddedItem(pager: ColumnPager): RefObject<FlashListRef<ActionItem> | null> {
  const todoListRef = useRef<FlashListRef<ActionItem>>(null);
  const isFocused = useIsFocused();
  const itemCount = useAppSelector((state) => selectActionItems(state).length);
  const seen = useRef({ itemCount, isFocused });

  useEffect(() => {
    if (isFocused && !seen.current.isFocused && itemCount > seen.current.itemCount) {
      pager.showColumn('todo');
      todoListRef.current?.scrollToEnd({ animated: false });
    }
    seen.current = { isFocused, itemCount: isFocused ? itemCount : seen.current.itemCount };
  }, [isFocused, itemCount, pager]);

  return todoListRef;
}
