import { useCallback } from 'react';
import { scrollTo, useReducedMotion, useSharedValue } from 'react-native-reanimated';

import {
  clampValue,
  getAdjacentPageOffset,
  getHorizontalEdgeDirection,
  getScrollVelocity,
  getVerticalEdgeDepth,
} from './geometry';
import type { DragLayout } from './types';

const FIRST_PAGE_DELAY_MS = 350;
const NEXT_PAGE_DELAY_MS = 900;
/** Wider than the visible strip of the next page. */
const PAGED_POINTER_INSET = 72;

interface EdgeScroll {
  /** A worklet. Turns pages while `x` is at an edge, and returns `x` at a pager offset of 0. */
  stepPager: (x: number, elapsedMs: number) => number;
  /** A worklet. Scrolls `list` while `y` is at its top or bottom edge. */
  stepList: (list: DragLayout['lists'][number], y: number, elapsedMs: number) => void;
}

export function useEdgeScroll(pager: DragLayout['pager']): EdgeScroll {
  const isReducedMotion = useReducedMotion();
  const pageDelayMs = useSharedValue(FIRST_PAGE_DELAY_MS);
  const turnedPageOffset = useSharedValue<number | null>(null);
  const verticalHoldMs = useSharedValue(0);

  const stepPager = useCallback(
    (x: number, elapsedMs: number) => {
      'worklet';
      if (!pager) {
        return x;
      }
      const direction = getHorizontalEdgeDirection(pager.rect, x);
      if (direction === 0) {
        pageDelayMs.set(FIRST_PAGE_DELAY_MS);
        turnedPageOffset.set(null);
        return x + pager.scrollOffset.get();
      }
      pageDelayMs.set(pageDelayMs.get() - elapsedMs);
      if (pageDelayMs.get() <= 0) {
        const fromOffset = turnedPageOffset.get() ?? pager.scrollOffset.get();
        const toOffset = getAdjacentPageOffset(pager.pageOffsets, fromOffset, direction);
        scrollTo(pager.scrollRef, toOffset, 0, !isReducedMotion);
        turnedPageOffset.set(toOffset);
        pageDelayMs.set(NEXT_PAGE_DELAY_MS);
      }
      // After a turn the pointer rests on the strip of the following page, but the user means the
      // page that has just arrived.
      const pageOffset = turnedPageOffset.get();
      return pageOffset === null
        ? x + pager.scrollOffset.get()
        : x + pageOffset - direction * PAGED_POINTER_INSET;
    },
    [isReducedMotion, pageDelayMs, pager, turnedPageOffset],
  );

  const stepList = useCallback<EdgeScroll['stepList']>(
    (list, y, elapsedMs) => {
      'worklet';
      const edgeDepth = getVerticalEdgeDepth(list.rect, y);
      verticalHoldMs.set(edgeDepth === 0 ? 0 : verticalHoldMs.get() + elapsedMs);
      const fromOffset = list.scrollOffset.get();
      const toOffset = clampValue(
        fromOffset + getScrollVelocity(edgeDepth, verticalHoldMs.get()) * elapsedMs,
        0,
        Math.max(list.contentHeight.get() - list.rect.height, 0),
      );
      if (edgeDepth !== 0 && toOffset !== fromOffset) {
        scrollTo(list.scrollRef, 0, toOffset, false);
        // The scroll event can arrive after the next frame has read the offset.
        list.scrollOffset.set(toOffset);
      }
    },
    [verticalHoldMs],
  );

  return { stepPager, stepList };
}
