import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { STATUS_LABELS, STATUSES } from '@/domain/transitions';
import { statusColors } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';
import { COMPACT_FONT_SCALE } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';
import type { ActionItemStatus } from '@/types/api';

export function StatusStepper({ status }: { status: ActionItemStatus }): ReactElement {
  const { colors } = useTheme();
  const currentIndex = STATUSES.indexOf(status);
  return (
    <View accessible role="img" aria-label={`Status: ${STATUS_LABELS[status]}`} style={styles.row}>
      {STATUSES.map((step, index) => (
        <View key={step} style={styles.step}>
          <View
            style={[
              styles.bar,
              { backgroundColor: index <= currentIndex ? statusColors[status] : colors.muted },
            ]}
          />
          <Text
            variant="caption"
            weight={step === status ? 'semibold' : 'regular'}
            color={step === status ? 'text' : 'textSecondary'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.label}
          >
            {STATUS_LABELS[step]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  step: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
  bar: { height: 5, borderRadius: radii.pill },
  label: { fontSize: 11 },
});
