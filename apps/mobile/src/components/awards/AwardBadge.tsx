import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon } from 'react-native-svg';

import { Icon, type IconName } from '@/components/common/Icon';
import { lightColors } from '@/theme/colors';
import { useTheme } from '@/theme/useTheme';
import type { Award } from '@/types/api';

/** An earned badge keeps its colors in both themes. */
const BADGE_DESIGNS: Record<Award['code'], { color: string; icon: IconName }> = {
  first_report: { color: lightColors.primary, icon: 'bulb' },
  five_reports: { color: '#0E7490', icon: 'library' },
  first_done: { color: '#15803D', icon: 'checkmark-done' },
  ten_done: { color: '#C2410C', icon: 'trophy' },
  quiz_pass: { color: '#7C3AED', icon: 'school' },
  quiz_perfect: { color: '#BE185D', icon: 'star' },
};

interface AwardBadgeProps {
  award: Award;
  size: number;
}

export function AwardBadge({ award, size }: AwardBadgeProps): ReactElement {
  const { colors } = useTheme();
  const isEarned = award.earnedAt !== null;
  const { color, icon } = BADGE_DESIGNS[award.code];
  const fill = isEarned ? color : colors.muted;
  return (
    <View aria-hidden style={[styles.badge, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="0 0 68 68" style={styles.drawing}>
        <Polygon
          points="34,4 60,19 60,49 34,64 8,49 8,19"
          fill={fill}
          stroke={fill}
          strokeWidth={7}
          strokeLinejoin="round"
        />
        {isEarned && <Circle cx={34} cy={34} r={21} fill={lightColors.onPrimary} opacity={0.2} />}
      </Svg>
      {/* The wrapper stacks the icon above the absolutely positioned drawing. */}
      <View>
        <Icon
          name={isEarned ? icon : 'lock-closed'}
          size={size * 0.38}
          tint={isEarned ? lightColors.onPrimary : colors.textSecondary}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute' },
});
