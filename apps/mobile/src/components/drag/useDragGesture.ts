import { useCallback, useMemo } from 'react';
import {
  Gesture,
  PointerType,
  State,
  type GestureTouchEvent,
  type PanGesture,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Gap } from './geometry';
import type { DragValues, TouchPhase } from './types';

const MOUSE_POINTER_TYPE = PointerType.MOUSE;
const MOUSE_LIFT_DISTANCE = 6;

interface DragGesture {
  values: DragValues;
  panGesture: PanGesture;
  liftRow: (listId: string, itemId: string) => void;
  /** A worklet. A mouse scrolls by wheel, so its drags need no long press. */
  isMouseDrag: (event: GestureTouchEvent) => boolean;
}

/**
 * A row's long press only lifts it. The pan belongs to the container, so the drag survives when
 * the virtualized list recycles or unmounts that row. `onLift` must keep its identity.
 */
export function useDragGesture(onLift: (listId: string, itemId: string) => void): DragGesture {
  const phase = useSharedValue<TouchPhase>('idle');
  const pointer = useSharedValue({ x: 0, y: 0 });
  const liftPointer = useSharedValue({ x: 0, y: 0 });
  const pressPoint = useSharedValue({ x: 0, y: 0 });
  const gap = useSharedValue<Gap | null>(null);
  const hoveredTargetId = useSharedValue<string | null>(null);
  const isPanTracking = useSharedValue(false);

  const liftRow = useCallback(
    (listId: string, itemId: string) => {
      'worklet';
      // A second finger fails the pan, which could then never report the release.
      if (phase.get() === 'idle' && isPanTracking.get()) {
        phase.set('held');
        liftPointer.set(pointer.get());
        scheduleOnRN(onLift, listId, itemId);
      }
    },
    [isPanTracking, liftPointer, onLift, phase, pointer],
  );

  const isMouseDrag = useCallback(
    ({ pointerType, allTouches: [touch] }: GestureTouchEvent) => {
      'worklet';
      if (pointerType !== MOUSE_POINTER_TYPE || !touch) {
        return false;
      }
      const { x, y } = pressPoint.get();
      return Math.hypot(touch.absoluteX - x, touch.absoluteY - y) > MOUSE_LIFT_DISTANCE;
    },
    [pressPoint],
  );

  const panGesture = useMemo(() => {
    function trackPointer({ allTouches: [touch] }: GestureTouchEvent): void {
      'worklet';
      if (touch) {
        pointer.set({ x: touch.x, y: touch.y });
      }
    }

    return Gesture.Pan()
      .manualActivation(true)
      .maxPointers(1)
      .onBegin(({ absoluteX, absoluteY }) => {
        'worklet';
        pressPoint.set({ x: absoluteX, y: absoluteY });
        isPanTracking.set(true);
      })
      .onTouchesDown(trackPointer)
      .onTouchesMove((event, stateManager) => {
        'worklet';
        trackPointer(event);
        if (phase.get() === 'held' && event.state !== State.ACTIVE) {
          stateManager.activate();
        }
      })
      .onFinalize((_event, isSuccess) => {
        'worklet';
        isPanTracking.set(false);
        if (phase.get() === 'held') {
          phase.set(isSuccess ? 'released' : 'cancelled');
        }
      });
  }, [isPanTracking, phase, pointer, pressPoint]);

  const values = useMemo(
    () => ({ phase, pointer, liftPointer, gap, hoveredTargetId }),
    [gap, hoveredTargetId, liftPointer, phase, pointer],
  );

  return { values, panGesture, liftRow, isMouseDrag };
}
