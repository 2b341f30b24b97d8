import { useMemo, useState } from 'react';
import { type ScrollView, useWindowDimensions } from 'react-native';
import {
  useAnimatedReaction,
  useAnimatedRef,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { findNearestIndex } from '@/components/drag/geometry';
import type { PagerScroller } from '@/components/drag/types';
import { STATUSES } from '@/domain/transitions';
import type { ActionItemStatus } from '@/types/api';

import { getPagerLayout } from './pagerLayout';

export interface ColumnPager {
  scroller: PagerScroller;
  pageWidth: number;
  showColumn: (status: ActionItemStatus) => void;
  visibleColumnCount: number;
}

export function useColumnPager(): ColumnPager {
  const insets = useSafeAreaInsets();
  const viewportWidth = useWindowDimensions().width - insets.left - insets.right;
  const isReducedMotion = useReducedMotion();
  const scrollRef = useAnimatedRef<ScrollView>();
  const scrollOffset = useSharedValue(0);

  return useMemo(() => {
    const { pageWidth, visibleColumnCount, pageOffsets } = getPagerLayout(viewportWidth);
    return {
      scroller: { scrollRef, scrollOffset, pageOffsets },
      pageWidth,
      visibleColumnCount,
      showColumn: (status) => {
        const x = pageOffsets[STATUSES.indexOf(status)] ?? pageOffsets.at(-1);
        scrollRef.current?.scrollTo({ x, animated: !isReducedMotion });
      },
    };
  }, [isReducedMotion, scrollOffset, scrollRef, viewportWidth]);
}

/** Returns the statuses whose columns fill the screen. It renders once per page, not per frame. */
export function useVisibleStatuses({
  scroller,
  visibleColumnCount,
}: ColumnPager): ActionItemStatus[] {
  const { pageOffsets, scrollOffset } = scroller;
  const [pageIndex, setPageIndex] = useState(0);
  useAnimatedReaction(
    () => findNearestIndex(pageOffsets, scrollOffset.get()),
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(setPageIndex, index);
    },
  );
  return STATUSES.slice(pageIndex, pageIndex + visibleColumnCount);
}
