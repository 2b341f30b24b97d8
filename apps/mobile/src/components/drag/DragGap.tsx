import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { useTheme } from '@/theme/useTheme';

import { useDragContext } from './DragContext';
import type { LiftedRow } from './types';

const GAP_OPACITY = 0.45;

interface DragGapProps {
  listId: string;
  row: LiftedRow;
  scrollOffset: SharedValue<number>;
}

/** Outlines the drop position, behind the rows of its list. */
export function DragGap({ listId, row, scrollOffset }: DragGapProps): ReactElement {
  const { colors } = useTheme();
  const { gap } = useDragContext().values;
  const { width, height, radius } = row;

  const positionStyle = useAnimatedStyle(() => {
    const currentGap = gap.get();
    const isVisible = currentGap?.listId === listId && Number.isFinite(currentGap.index);
    return {
      opacity: isVisible ? GAP_OPACITY : 0,
      transform: [{ translateY: (currentGap?.top ?? 0) - scrollOffset.get() }],
    };
  });

  return (
    <Animated.View
      style={[
        styles.gap,
        { width, height, borderRadius: radius, borderColor: colors.textSecondary },
        positionStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  gap: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
  },
});
