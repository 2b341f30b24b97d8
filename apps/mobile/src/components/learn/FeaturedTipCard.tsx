import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { getFeaturedTip } from '@/content/tips';
import { useToday } from '@/hooks/useToday';
import { ACCENT_COLOR } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';
import { useTheme } from '@/theme/useTheme';

export function FeaturedTipCard({ onPress }: { onPress: () => void }): ReactElement {
  const { colors, isDark } = useTheme();
  const tip = getFeaturedTip(useToday());
  return (
    <Touchable onPress={onPress} style={[styles.card, { backgroundColor: colors.primary }]}>
      <View style={styles.row}>
        <Icon name="leaf" size={18} tint={isDark ? colors.onPrimary : ACCENT_COLOR} />
        <Text variant="caption" weight="semibold" color="onPrimary" style={styles.eyebrow}>
          Sensei tip of the day
        </Text>
      </View>
      <Text weight="medium" color="onPrimary" style={styles.tip}>
        {tip?.text}
      </Text>
      <View style={styles.row}>
        <Text variant="label" weight="semibold" color="onPrimary">
          All tips
        </Text>
        <Icon name="chevron-forward" size={14} color="onPrimary" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg, borderRadius: radii.dialog },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  eyebrow: { flex: 1, marginLeft: spacing.xs, letterSpacing: 0.5, textTransform: 'uppercase' },
  tip: { fontSize: 17, lineHeight: 25 },
});
