import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { tones, type Tone } from '@/theme/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/layout';
import { COMPACT_FONT_SCALE } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const BADGE_HEIGHT = 22;

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  onPress?: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
  onPress,
  'aria-label': ariaLabel = label,
  style,
}: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  const pill = (
    <View style={[styles.pill, { backgroundColor: colors[background] }, !onPress && style]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text
        variant="caption"
        weight="medium"
        color={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
  if (!onPress) return pill;
  return (
    <Touchable aria-label={ariaLabel} onPress={() => onPress()} style={[styles.target, style]}>
      {pill}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: BADGE_HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
  // The negative margin keeps a full touch target from making the row taller than the pill.
  target: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    marginVertical: (BADGE_HEIGHT - MIN_TOUCH_SIZE) / 2,
    justifyContent: 'center',
  },
});
