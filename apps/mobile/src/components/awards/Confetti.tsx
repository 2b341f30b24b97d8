import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { ACCENT_COLOR, statusColors } from '@/theme/colors';

const PARTICLE_COUNT = 14;
const PARTICLE_COLORS = [ACCENT_COLOR, statusColors.in_progress, statusColors.in_review];

function Particle({
  index,
  progress,
}: {
  index: number;
  progress: SharedValue<number>;
}): ReactElement {
  const angle = (2 * Math.PI * index) / PARTICLE_COUNT;
  const distance = index % 2 === 0 ? 62 : 44;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.1, 0.85, 1], [0, 1, 1, 0]),
    transform: [
      { translateX: Math.cos(angle) * distance * progress.get() },
      { translateY: Math.sin(angle) * distance * progress.get() },
      { rotate: `${angle + 2 * progress.get()}rad` },
    ],
  }));
  const backgroundColor = PARTICLE_COLORS[index % PARTICLE_COLORS.length];
  return <Animated.View style={[styles.particle, { backgroundColor }, animatedStyle]} />;
}

/**
 * Plays once from the center of a parent that centers its children. Under reduced motion
 * Reanimated jumps to the last frame, in which every particle is transparent.
 */
export function Confetti(): ReactElement[] {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withDelay(200, withTiming(1, { duration: 1200, easing: Easing.out(Easing.quad) })),
    );
  }, [progress]);
  return Array.from({ length: PARTICLE_COUNT }, (_, index) => (
    <Particle key={index} index={index} progress={progress} />
  ));
}

const styles = StyleSheet.create({
  particle: { position: 'absolute', width: 9, height: 5, borderRadius: 2 },
});
