import { useMemo } from 'react';
import {
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { type Gap, getEndGap, getRevealingPageOffset, getSourceGap, type Point } from './geometry';
import type { ActiveDrag, Destination, DragValues } from './types';

const DROP_SPRING = { duration: 220, dampingRatio: 0.85 };
const DROP_TIMING = { duration: 180 };

interface OverlayMotion {
  x: SharedValue<number>;
  y: SharedValue<number>;
  /** 1 while the row is tilted and casts a shadow, 0 once it lies flat. */
  elevation: SharedValue<number>;
  /** 1 once the row has shrunk into a drop target. */
  collapse: SharedValue<number>;
}

interface DropAnimation {
  motion: OverlayMotion;
  animateToDestination: (destination: Destination) => Promise<void>;
  returnToSource: () => Promise<void>;
}

function springTo(value: SharedValue<number>, toValue: number): Promise<void> {
  return new Promise((resolve) => {
    const resolveSpring = (): void => resolve();
    value.set(
      withSpring(toValue, DROP_SPRING, () => {
        'worklet';
        scheduleOnRN(resolveSpring);
      }),
    );
  });
}

/** Animates the released row. Each promise resolves when its animation ends. */
export function useDropAnimation({ layout, row }: ActiveDrag, values: DragValues): DropAnimation {
  const isReducedMotion = useReducedMotion();
  const x = useSharedValue(layout.origin.x);
  const y = useSharedValue(layout.origin.y);
  const elevation = useSharedValue(0);
  const collapse = useSharedValue(0);

  return useMemo(() => {
    const { lists, targets, pager, source } = layout;
    const animated = !isReducedMotion;

    async function animateTo(point: Point, toCollapse: number): Promise<void> {
      collapse.set(withTiming(toCollapse, DROP_TIMING));
      elevation.set(withTiming(0, DROP_TIMING));
      await Promise.all([springTo(x, point.x), springTo(y, point.y)]);
    }

    async function animateToGap(gap: Gap, toScrollOffset?: number): Promise<void> {
      const list = lists.find(({ listId }) => listId === gap.listId);
      if (!list) {
        return;
      }
      const scrollOffset = toScrollOffset ?? list.scrollOffset.get();
      list.scrollRef.current?.scrollTo({ y: scrollOffset, animated });
      const pageOffset = pager
        ? getRevealingPageOffset(pager.pageOffsets, pager.rect, pager.scrollOffset.get(), list.rect)
        : 0;
      pager?.scrollRef.current?.scrollTo({ x: pageOffset, animated });
      values.gap.set(gap);
      await animateTo(
        {
          x: list.rect.x - pageOffset + (list.rect.width - row.width) / 2,
          y: list.rect.y + gap.top - scrollOffset,
        },
        0,
      );
    }

    async function animateToTarget(targetId: string): Promise<void> {
      const rect = targets.find(({ listId }) => listId === targetId)?.rect;
      if (!rect) {
        return;
      }
      values.gap.set(getEndGap(targetId));
      await animateTo(
        { x: rect.x + (rect.width - row.width) / 2, y: rect.y + (rect.height - row.height) / 2 },
        1,
      );
    }

    return {
      motion: { x, y, elevation, collapse },
      animateToDestination: ({ listId, gap }) =>
        gap ? animateToGap(gap) : animateToTarget(listId),
      returnToSource: () => {
        values.hoveredTargetId.set(null);
        const sourceList = lists.find(({ listId }) => listId === source.listId);
        return animateToGap(getSourceGap(source), sourceList?.liftScrollOffset);
      },
    };
  }, [collapse, elevation, isReducedMotion, layout, row, values, x, y]);
}
