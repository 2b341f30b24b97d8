import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useRef } from 'react';

import { useAppSelector } from '@/store/hooks';
import { selectActionItems } from '@/store/selectors/entities';
import type { ActionItem } from '@/types/api';

import type { ColumnPager } from './useColumnPager';

/** The board regains focus before the form has closed, and cannot scroll while it is detached. */
const SCREEN_TRANSITION_MS = 300;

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
    const isAdded = isFocused && !seen.current.isFocused && itemCount > seen.current.itemCount;
    seen.current = { isFocused, itemCount: isFocused ? itemCount : seen.current.itemCount };
    if (!isAdded) return undefined;
    const timer = setTimeout(() => {
      pager.showColumn('todo');
      todoListRef.current?.scrollToEnd({ animated: false });
    }, SCREEN_TRANSITION_MS);
    return () => clearTimeout(timer);
  }, [isFocused, itemCount, pager]);

  return todoListRef;
}
