import { useFocusEffect, useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, type RefObject } from 'react';

import { useAppStore } from '@/store/hooks';
import { selectActionItems } from '@/store/selectors/entities';
import type { ActionItem } from '@/types/api';

import type { ColumnPager } from './useColumnPager';

interface AddItemFlow {
  todoListRef: RefObject<FlashListRef<ActionItem> | null>;
  addItem: () => void;
}

/** Opens the form, and scrolls to the end of To Do when the user returns with a new item. */
export function useAddItem(reportId: string | null, pager: ColumnPager): AddItemFlow {
  const navigation = useNavigation();
  const store = useAppStore();
  const todoListRef = useRef<FlashListRef<ActionItem>>(null);
  const countBeforeFormRef = useRef<number>(null);

  const addItem = useCallback(() => {
    countBeforeFormRef.current = selectActionItems(store.getState()).length;
    navigation.navigate('ActionItemForm', { reportId: reportId ?? undefined });
  }, [navigation, reportId, store]);

  useFocusEffect(
    useCallback(() => {
      const countBeforeForm = countBeforeFormRef.current ?? Infinity;
      countBeforeFormRef.current = null;
      if (selectActionItems(store.getState()).length > countBeforeForm) {
        pager.showColumn('todo');
        todoListRef.current?.scrollToEnd({ animated: false });
      }
    }, [pager, store]),
  );

  return { todoListRef, addItem };
}
