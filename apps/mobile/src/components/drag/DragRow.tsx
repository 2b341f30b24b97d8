import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useDragContext } from './DragContext';
import { DragShift, type DragShiftProps } from './DragShift';

const LIFT_DELAY_MS = 300;

interface DragRowProps extends DragShiftProps {
  itemId: string;
  isLifted: boolean;
  rowGap: number;
}

export function DragRow({ itemId, isLifted, rowGap, ...shiftProps }: DragRowProps): ReactElement {
  const { listId, source } = shiftProps;
  const { panGesture, liftRow, isMouseDrag } = useDragContext();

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

  if (isLifted && source) {
    return <View style={{ height: source.height }} />;
  }
  return (
    <GestureDetector gesture={liftGesture}>
      <View collapsable={false} style={{ paddingBottom: rowGap }}>
        <DragShift {...shiftProps} />
      </View>
    </GestureDetector>
  );
}
