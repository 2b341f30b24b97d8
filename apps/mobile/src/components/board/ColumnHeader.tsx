import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { STATUS_LABELS } from '@/domain/transitions';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/layout';
import { COMPACT_FONT_SCALE } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';
import type { ActionItemStatus } from '@/types/api';

import { StatusDot } from './StatusDot';

interface ColumnHeaderProps {
  status: ActionItemStatus;
  itemCount: number;
  overdueCount: number;
  isOverdueOnly: boolean;
  onToggleOverdue: () => void;
}

export function ColumnHeader({
  status,
  itemCount,
  overdueCount,
  isOverdueOnly,
  onToggleOverdue,
}: ColumnHeaderProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.header}>
      <StatusDot status={status} />
      <Text
        role="heading"
        weight="semibold"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {STATUS_LABELS[status]}
      </Text>
      <Text
        variant="caption"
        weight="medium"
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={[styles.count, { backgroundColor: colors.surface }]}
      >
        {itemCount}
      </Text>
      {overdueCount > 0 && (
        <Touchable
          role="checkbox"
          aria-checked={isOverdueOnly}
          aria-label={`${overdueCount} overdue, show only overdue items`}
          onPress={onToggleOverdue}
          style={styles.overdue}
        >
          <Text
            variant="caption"
            weight="medium"
            color="danger"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {overdueCount} overdue
          </Text>
          {isOverdueOnly && <Icon name="close-circle" size={16} color="danger" />}
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  title: { flexShrink: 1 },
  count: {
    minWidth: 24,
    paddingHorizontal: 6,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  overdue: {
    minHeight: MIN_TOUCH_SIZE,
    marginLeft: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
