import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { DragContext, DragStateContext } from './DragContext';
import { DragOverlay } from './DragOverlay';
import { playLiftHaptic } from './haptics';
import { measureDrag } from './measureDrag';
import type { ActiveDrag, DragRegistry, Drop, RowMove } from './types';
import { useDragGesture } from './useDragGesture';

interface DragProviderProps {
  /** Whether another list accepts the item. It must keep its identity between renders. */
  canDrop?: (itemId: string, toListId: string) => boolean;
  /**
   * Called for a refused list too, so that the caller can say why. The row waits in its gap until
   * the promise resolves, and returns to its source on false.
   */
  onDrop: (drop: Drop) => Promise<boolean>;
  children: ReactNode;
}

function allowEveryDrop(): boolean {
  return true;
}

export function DragProvider({
  canDrop = allowEveryDrop,
  onDrop,
  children,
}: DragProviderProps): ReactElement {
  const containerRef = useRef<View>(null);
  const [registry] = useState<DragRegistry>(() => ({
    lists: new Map(),
    targets: new Map(),
    pagers: new Set(),
  }));
  const [activeDrag, setActiveDrag] = useState<ActiveDrag | null>(null);
  const [lastMoves, setLastMoves] = useState<Record<string, RowMove>>({});

  const finishDrag = useCallback((move: RowMove | null) => {
    setActiveDrag(null);
    setLastMoves((moves) => ({
      ...moves,
      ...(move && { [move.source.listId]: move, [move.gap.listId]: move }),
    }));
  }, []);

  const startDrag = useCallback(
    (listId: string, itemId: string) => {
      playLiftHaptic();
      void measureDrag({ containerRef, registry, listId, itemId, canDrop }).then((drag) =>
        drag ? setActiveDrag(drag) : finishDrag(null),
      );
    },
    [canDrop, finishDrag, registry],
  );

  const { values, panGesture, liftRow, isMouseDrag } = useDragGesture(startDrag);

  // Every drag ends with a new `lastMoves`. Resetting before that commit, which shows the new
  // order, would move the rows back for a frame.
  useEffect(() => {
    values.gap.set(null);
    values.hoveredTargetId.set(null);
    values.phase.set('idle');
  }, [lastMoves, values]);

  const context = useMemo(
    () => ({ values, registry, panGesture, liftRow, isMouseDrag }),
    [isMouseDrag, liftRow, panGesture, registry, values],
  );
  const state = useMemo(() => ({ activeDrag, lastMoves }), [activeDrag, lastMoves]);

  return (
    <DragContext value={context}>
      <DragStateContext value={state}>
        <GestureDetector gesture={panGesture}>
          <View ref={containerRef} collapsable={false} style={styles.container}>
            {children}
            {activeDrag && (
              <DragOverlay
                drag={activeDrag}
                values={values}
                onDrop={onDrop}
                onFinish={finishDrag}
              />
            )}
          </View>
        </GestureDetector>
      </DragStateContext>
    </DragContext>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
