import { type ReactElement, useCallback, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion, withTiming } from 'react-native-reanimated';

import { shadows } from '@/theme/layout';
import { useTheme } from '@/theme/useTheme';

import { getEndGap, isSourceGap } from './geometry';
import { playDropHaptic, playRefusalHaptic } from './haptics';
import type { ActiveDrag, Destination, DragValues, Drop, RowMove } from './types';
import { useDragTracking } from './useDragTracking';
import { useDropAnimation } from './useDropAnimation';

const LIFT_DURATION_MS = 140;
const LIFT_SCALE = 0.04;
const LIFT_TILT_DEGREES = 2;
const COLLAPSE_SCALE = 0.8;

interface DragOverlayProps {
  drag: ActiveDrag;
  values: DragValues;
  onDrop: (drop: Drop) => Promise<boolean>;
  /** `move` is null if the row returned to its source. */
  onFinish: (move: RowMove | null) => void;
}

/** Returns null when `destination` leaves the row where it was. */
function buildDrop(
  { itemId, layout, itemsByList }: ActiveDrag,
  { listId, gap }: Destination,
): Drop | null {
  if (gap ? isSourceGap(gap, layout.source) : listId === layout.source.listId) {
    return null;
  }
  return {
    itemId,
    toListId: listId,
    beforeId: (gap && itemsByList[listId]?.[gap.index]?.id) ?? null,
  };
}

/** Draws the lifted row above every list, and blocks other touches until the drop ends. */
export function DragOverlay({ drag, values, onDrop, onFinish }: DragOverlayProps): ReactElement {
  const { colors } = useTheme();
  const isReducedMotion = useReducedMotion();
  const { motion, animateToDestination, returnToSource } = useDropAnimation(drag, values);
  const { element, width, height, radius } = drag.row;

  const handleRelease = useCallback(
    async (destination: Destination | null) => {
      const drop = destination && buildDrop(drag, destination);
      if (drop && destination.isAllowed) {
        playDropHaptic();
        const [, isAccepted] = await Promise.all([animateToDestination(destination), onDrop(drop)]);
        if (isAccepted) {
          onFinish({
            source: drag.layout.source,
            gap: destination.gap ?? getEndGap(drop.toListId),
          });
          return;
        }
      } else if (drop) {
        playRefusalHaptic();
        void onDrop(drop);
      }
      await returnToSource();
      onFinish(null);
    },
    [drag, animateToDestination, onDrop, onFinish, returnToSource],
  );

  useDragTracking({ layout: drag.layout, values, position: motion, onRelease: handleRelease });

  useEffect(() => {
    motion.elevation.set(withTiming(1, { duration: LIFT_DURATION_MS }));
  }, [motion]);

  const rowStyle = useAnimatedStyle(() => {
    const lift = isReducedMotion ? 0 : motion.elevation.get();
    return {
      opacity: 1 - motion.collapse.get(),
      transform: [
        { translateX: motion.x.get() },
        { translateY: motion.y.get() },
        { scale: 1 + lift * LIFT_SCALE - motion.collapse.get() * COLLAPSE_SCALE },
        { rotate: `${lift * LIFT_TILT_DEGREES}deg` },
      ],
    };
  });
  const outlineStyle = useAnimatedStyle(() => ({ opacity: motion.elevation.get() }));

  return (
    <View aria-hidden collapsable={false} style={styles.overlay}>
      <Animated.View
        testID="lifted-row"
        style={[
          styles.row,
          { width, height, borderRadius: radius, backgroundColor: colors.surface },
          rowStyle,
        ]}
      >
        {element}
        <Animated.View
          style={[
            styles.outline,
            { borderRadius: radius, borderColor: colors.primary },
            outlineStyle,
          ]}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden' },
  row: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  outline: { position: 'absolute', inset: 0, borderWidth: 2, boxShadow: shadows.floating },
});
