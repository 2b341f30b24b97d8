import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { SCREEN_PADDING, spacing } from '@/theme/layout';
import { useTheme } from '@/theme/useTheme';

import { Card } from './Card';

const CARD_COUNT = 4;
const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  height: number;
  width: DimensionValue;
}

export function Skeleton({ height, width }: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.4, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      style={[styles.block, { height, width, backgroundColor: colors.border }, pulseStyle]}
    />
  );
}

export function SkeletonList(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} style={styles.card}>
          <Skeleton height={16} width="65%" />
          <Skeleton height={12} width="90%" />
          <Skeleton height={24} width="35%" />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: 6 },
  list: { flexShrink: 1, gap: spacing.md, padding: SCREEN_PADDING, overflow: 'hidden' },
  card: { gap: spacing.md },
});
