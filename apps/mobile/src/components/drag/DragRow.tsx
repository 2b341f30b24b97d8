import { type ReactElement, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useDragContext } from './DragContext';
import { DragShift } from './DragShift';

const LIFT_DELAY_MS = 300;

interface DragRowProps {
  listId: string;
  itemId: string;
  index: number;
  rowGap: number;
  children: ReactNode;
}

export function DragRow({ listId, itemId, index, rowGap, children }: DragRowProps): ReactElement {
  const { panGesture, liftRow, isMouseDrag, activeDrag } = useDragContext();

  const liftGesture = useMemo(
    () =>
      Gesture.LongPress()
        .minDuration(LIFT_DELAY_MS)
        .simultaneousWithExternalGesture(panGesture)
        .onTouchesMove((event) => {
          'worklet';
          if (isMouseDrag(event)) {
            liftRow(listId, itemId);
          }
        })
        .onStart(() => {
          'worklet';
          liftRow(listId, itemId);
        }),
    [isMouseDrag, itemId, liftRow, listId, panGesture],
  );

  if (activeDrag?.itemId === itemId) {
    return <View style={{ height: activeDrag.row.source.height }} />;
  }
  return (
    <GestureDetector gesture={liftGesture}>
      <View collapsable={false} style={{ paddingBottom: rowGap }}>
        <DragShift listId={listId} index={index}>
          {children}
        </DragShift>
      </View>
    </GestureDetector>
  );
}
