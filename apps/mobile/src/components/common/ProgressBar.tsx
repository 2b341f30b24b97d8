import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii } from '@/theme/layout';
import { useTheme } from '@/theme/useTheme';

interface ProgressBarProps {
  value: number;
  max: number;
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ value, max, label, style }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percentage = max > 0 ? Math.min(value / max, 1) * 100 : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={[styles.bar, { backgroundColor: colors.border }, style]}
    >
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radii.pill },
});
