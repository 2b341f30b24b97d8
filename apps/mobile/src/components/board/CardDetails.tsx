import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Icon, type IconName } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { formatAssigneeNames } from '@/domain/cardSummary';
import { type DueLabel, formatTimestampDate } from '@/domain/dates';
import { getAssigneeName } from '@/domain/text';
import type { ColorName } from '@/theme/colors';
import { spacing } from '@/theme/layout';
import type { ActionItem } from '@/types/api';

const MAX_AVATAR_COUNT = 2;

const DUE_COLORS: Record<DueLabel['urgency'], ColorName> = {
  overdue: 'danger',
  today: 'warning',
  upcoming: 'textSecondary',
};

function Detail({
  icon,
  text,
  color = 'textSecondary',
}: {
  icon: IconName;
  text: string;
  color?: ColorName;
}): ReactElement {
  return (
    <View style={styles.detail}>
      <Icon name={icon} size={14} color={color} />
      <Text
        variant="caption"
        weight={color === 'textSecondary' ? 'regular' : 'semibold'}
        color={color}
      >
        {text}
      </Text>
    </View>
  );
}

/** A card's last row: its assignees, comment count and date. */
export function CardDetails({
  item,
  dueLabel,
}: {
  item: ActionItem;
  dueLabel: DueLabel | null;
}): ReactElement {
  const { assignments, comments, completedAt } = item;
  const shownAssignments = assignments.slice(0, MAX_AVATAR_COUNT);
  const hiddenCount = assignments.length - shownAssignments.length;
  return (
    <View style={styles.row}>
      <View style={styles.assignees}>
        {shownAssignments.map((assignment, index) => (
          // An index key lets a recycled card reuse the view.
          <Avatar key={index} name={getAssigneeName(assignment)} />
        ))}
        <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.names}>
          {formatAssigneeNames(shownAssignments)}
        </Text>
        {hiddenCount > 0 && (
          <Text variant="caption" weight="medium" color="textSecondary" style={styles.hiddenCount}>
            +{hiddenCount}
          </Text>
        )}
      </View>
      {comments.length > 0 && <Detail icon="chatbubble-outline" text={String(comments.length)} />}
      {dueLabel && (
        <Detail
          icon="calendar-clear-outline"
          text={dueLabel.text}
          color={DUE_COLORS[dueLabel.urgency]}
        />
      )}
      {completedAt && (
        <Detail icon="checkmark-done" text={formatTimestampDate(completedAt)} color="success" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  assignees: {
    flexGrow: 1,
    flexBasis: 80,
    minWidth: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  names: { flexShrink: 1, marginLeft: 6 },
  hiddenCount: { flexShrink: 0 },
  detail: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
