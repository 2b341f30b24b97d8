import type { ReactElement, ReactNode } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useDragContext } from './DragContext';
import { getRowShift } from './geometry';

const SHIFT_TIMING = { duration: 160 };

interface DragShiftProps {
  listId: string;
  index: number;
  children: ReactNode;
}

function AnimatedShift({ listId, index, children }: DragShiftProps): ReactElement {
  const { values, activeDrag } = useDragContext();
  const { gap } = values;
  const source = activeDrag?.layout.source;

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

/**
 * Moves its children aside for the gap. It remounts after each drop: a shared value resets on the
 * UI thread, in a different frame from the commit that shows the new order, and a new key does not.
 */
export function DragShift(props: DragShiftProps): ReactElement {
  const { dropCounts } = useDragContext();
  return <AnimatedShift key={dropCounts[props.listId] ?? 0} {...props} />;
}
