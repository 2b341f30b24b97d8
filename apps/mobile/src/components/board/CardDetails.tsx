import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { IconCaption } from '@/components/common/IconCaption';
import { Text } from '@/components/common/Text';
import { formatAssigneeNames } from '@/domain/cardSummary';
import { type DueLabel, formatTimestampDate } from '@/domain/dates';
import { getAssigneeName } from '@/domain/text';
import type { ColorName } from '@/theme/colors';
import { spacing } from '@/theme/layout';
import type { ActionItem } from '@/types/api';

const MAX_AVATAR_COUNT = 2;
const MIN_ASSIGNEES_WIDTH = 80;

const DUE_COLORS: Record<DueLabel['urgency'], ColorName> = {
  overdue: 'danger',
  today: 'warning',
  upcoming: 'textSecondary',
};

/** A card's last row: its assignees, comment count and date. */
export function CardDetails({
  item,
  dueLabel,
}: {
  item: ActionItem;
  dueLabel: DueLabel | null;
}): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { assignments, comments, completedAt } = item;
  const shownAssignments = assignments.slice(0, MAX_AVATAR_COUNT);
  const hiddenCount = assignments.length - shownAssignments.length;
  return (
    <View style={styles.row}>
      <View style={[styles.assignees, { flexBasis: MIN_ASSIGNEES_WIDTH * fontScale }]}>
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
      {comments.length > 0 && (
        <IconCaption icon="chatbubble-outline" text={String(comments.length)} />
      )}
      {dueLabel && (
        <IconCaption
          icon="calendar-clear-outline"
          text={dueLabel.text}
          color={DUE_COLORS[dueLabel.urgency]}
        />
      )}
      {completedAt && (
        <IconCaption
          icon="checkmark-done"
          text={formatTimestampDate(completedAt)}
          color="success"
        />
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
    minWidth: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  names: { flexShrink: 1, marginLeft: 6 },
  hiddenCount: { flexShrink: 0 },
});
