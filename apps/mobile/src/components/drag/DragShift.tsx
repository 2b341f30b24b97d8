import { type ReactElement, type ReactNode, useState } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useDragContext } from './DragContext';
import { getRowShift, type SourceRow } from './geometry';
import type { RowMove } from './types';

const SHIFT_TIMING = { duration: 160 };

export interface DragShiftProps {
  listId: string;
  index: number;
  /** The lifted row, while it can leave or enter this list. */
  source: SourceRow | undefined;
  lastMove: RowMove | undefined;
  children: ReactNode;
}

function AnimatedShift({ listId, index, source, children }: DragShiftProps): ReactElement {
  const { gap } = useDragContext().values;

  const shiftStyle = useAnimatedStyle(() => {
    const currentGap = source && gap.get();
    const translateY =
      source && currentGap
        ? withTiming(getRowShift(listId, index, source, currentGap), SHIFT_TIMING)
        : 0;
    return { transform: [{ translateY }] };
  });

  return <Animated.View style={shiftStyle}>{children}</Animated.View>;
}

/** Counts the drops that ended with this row moved aside, at the index that it had before each. */
function useShiftedDropCount({ listId, index, lastMove }: DragShiftProps): number {
  const [previous, setPrevious] = useState({ index, lastMove, count: 0 });
  if (previous.index !== index || previous.lastMove !== lastMove) {
    const newMove = lastMove === previous.lastMove ? undefined : lastMove;
    const shift = newMove ? getRowShift(listId, previous.index, newMove.source, newMove.gap) : 0;
    setPrevious({ index, lastMove, count: previous.count + (shift === 0 ? 0 : 1) });
  }
  return previous.count;
}

/**
 * Moves its children aside for the gap, and remounts them if a drop leaves them there: a shared
 * value resets on the UI thread, in a different frame from the commit that shows the new order, and
 * a new key does not.
 */
export function DragShift(props: DragShiftProps): ReactElement {
  return <AnimatedShift key={useShiftedDropCount(props)} {...props} />;
}
