import { type ReactElement, type ReactNode, useLayoutEffect, useRef } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useDragContext } from './DragContext';
import { useDropState } from './useDropState';

const HOVER_SCALE = 1.1;
const HOVER_TIMING = { duration: 120 };

interface DropTargetProps {
  listId: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Appends a row dropped on it to the list `listId`. Targets form one row above the lists. */
export function DropTarget({ listId, style, children }: DropTargetProps): ReactElement {
  const { registry, values } = useDragContext();
  const { hoveredTargetId } = values;
  const isAllowed = useDropState(listId) === 'allowed';
  const viewRef = useRef<View>(null);

  useLayoutEffect(() => {
    registry.targets.set(listId, viewRef);
    return () => {
      registry.targets.delete(listId);
    };
  }, [listId, registry]);

  const hoverStyle = useAnimatedStyle(() => {
    const isHovered = isAllowed && hoveredTargetId.get() === listId;
    return { transform: [{ scale: withTiming(isHovered ? HOVER_SCALE : 1, HOVER_TIMING) }] };
  });

  return (
    <View ref={viewRef} collapsable={false} style={style}>
      <Animated.View style={hoverStyle}>{children}</Animated.View>
    </View>
  );
}
