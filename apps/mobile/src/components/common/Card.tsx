import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, shadows, spacing } from '@/theme/layout';
import { useTheme } from '@/theme/useTheme';

import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  onPress?: () => void;
  isPadded?: boolean;
}

export function Card({ onPress, isPadded = true, style, ...viewProps }: CardProps): ReactElement {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    isPadded && styles.padded,
    { backgroundColor: colors.surface, borderColor: colors.border },
    style,
  ];
  return onPress ? (
    <Touchable onPress={() => onPress()} style={cardStyle} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radii.card, boxShadow: shadows.card },
  padded: { padding: spacing.lg },
});
