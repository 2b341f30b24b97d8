import { useCallback, useEffect, useState } from 'react';
import {
  type FrameInfo,
  type SharedValue,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { findGap, findNearestZone, getSourceGap, getTargetArea, type Point } from './geometry';
import { playHoverHaptic } from './haptics';
import type { Destination, DragLayout, DragValues } from './types';
import { useEdgeScroll } from './useEdgeScroll';

/** A row lifted at an edge must not scroll its list until the pointer has travelled this far. */
const SCROLL_START_DISTANCE = 16;
/** Keeps a dropped frame from turning into a jump. */
const MAX_FRAME_MS = 50;
const TARGET_OVERLAP = 12;

interface TrackingOptions {
  layout: DragLayout;
  values: DragValues;
  position: { x: SharedValue<number>; y: SharedValue<number> };
  /** Called once. `destination` is null after a cancellation or a release over nothing. */
  onRelease: (destination: Destination | null) => void;
}

/** On every frame, moves the lifted row, scrolls at the edges and places the gap. */
export function useDragTracking({ layout, values, position, onRelease }: TrackingOptions): void {
  const { stepPager, stepList } = useEdgeScroll(layout.pager);
  const canScroll = useSharedValue(false);
  const isReleased = useSharedValue(false);
  const [isTracking, setIsTracking] = useState(true);

  const trackFrame = useCallback(
    (frame: FrameInfo) => {
      'worklet';
      if (isReleased.get()) {
        return;
      }
      const { source, origin, lists, targets } = layout;
      const targetArea = getTargetArea(targets.map((target) => target.rect));

      function findDestination(
        pointer: Point,
        rowTop: number,
        elapsedMs: number,
      ): Destination | null {
        if (pointer.y < targetArea.bottom) {
          const target = findNearestZone(targets, pointer.x);
          return target && pointer.y >= targetArea.top
            ? { listId: target.listId, isAllowed: target.isAllowed, gap: null }
            : null;
        }
        const list = findNearestZone(lists, stepPager(pointer.x, elapsedMs));
        if (!list) {
          return null;
        }
        if (list.isAllowed) {
          stepList(list, pointer.y, elapsedMs);
        }
        const contentTop = rowTop - list.rect.y + list.scrollOffset.get();
        const gap = findGap(list.listId, list.rows.get(), source, contentTop);
        return { listId: list.listId, isAllowed: list.isAllowed, gap };
      }

      function showDestination(destination: Destination | null): void {
        const gap = (destination?.isAllowed && destination.gap) || getSourceGap(source);
        const targetId = destination && !destination.gap ? destination.listId : null;
        const shownGap = values.gap.get();
        const hasGapMoved = shownGap?.listId !== gap.listId || shownGap.index !== gap.index;
        if (hasGapMoved || shownGap.top !== gap.top) {
          values.gap.set(gap);
        }
        if (shownGap && (hasGapMoved || targetId !== values.hoveredTargetId.get())) {
          scheduleOnRN(playHoverHaptic);
        }
        values.hoveredTargetId.set(targetId);
      }

      const pointer = values.pointer.get();
      const deltaX = pointer.x - values.liftPointer.get().x;
      const deltaY = pointer.y - values.liftPointer.get().y;
      if (Math.hypot(deltaX, deltaY) > SCROLL_START_DISTANCE) {
        canScroll.set(true);
      }
      position.x.set(origin.x + deltaX);
      // The row stops below the drop targets, so that it never hides the one under the pointer.
      position.y.set(
        Math.max(origin.y + deltaY, Math.min(targetArea.bottom - TARGET_OVERLAP, origin.y)),
      );

      const phase = values.phase.get();
      const frameMs = Math.min(frame.timeSincePreviousFrame ?? 0, MAX_FRAME_MS);
      const scrollMs = phase === 'held' && canScroll.get() ? frameMs : 0;
      const destination =
        phase === 'cancelled' ? null : findDestination(pointer, origin.y + deltaY, scrollMs);
      showDestination(destination);
      if (phase !== 'held') {
        isReleased.set(true);
        scheduleOnRN(setIsTracking, false);
        scheduleOnRN(onRelease, destination);
      }
    },
    [canScroll, isReleased, layout, onRelease, position, stepList, stepPager, values],
  );

  const frameCallback = useFrameCallback(trackFrame);

  // A released row stays mounted for as long as a sheet or dialog asks about its move.
  useEffect(() => {
    if (!isTracking) frameCallback.setActive(false);
  }, [frameCallback, isTracking]);
}
