import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { buildCommentTimeline } from '@/domain/timeline';
import { isWithAssignees } from '@/domain/transitions';
import { spacing } from '@/theme/layout';
import type { AssignedItem } from '@/types/api';

import { DueBadge } from './DueBadge';
import { StatusBadge } from './StatusBadge';
import { Timeline } from './Timeline';

interface AssignedItemCardProps {
  item: AssignedItem;
  onFinishWork: (actionItemId: string) => void;
}

export const AssignedItemCard = memo(function AssignedItemCard({
  item,
  onFinishWork,
}: AssignedItemCardProps): ReactElement {
  const { title, description, status, dueDate, comments, assignorName } = item;
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="subheading">
        {title}
      </Text>
      <View style={styles.badges}>
        <StatusBadge status={status} />
        {dueDate !== null && <DueBadge dueDate={dueDate} isDone={status === 'done'} />}
      </View>
      {description !== '' && (
        <Text variant="bodySmall" color="textSecondary" selectable>
          {description}
        </Text>
      )}
      <View style={styles.assignor}>
        <Avatar name={assignorName} size={28} />
        <View style={styles.assignorTexts}>
          <Text variant="label">From {assignorName}</Text>
          <Text variant="caption" color="textSecondary" selectable>
            {item.assignorEmail}
          </Text>
        </View>
      </View>
      {comments.length > 0 && (
        <>
          <Divider />
          <Timeline events={buildCommentTimeline(comments, assignorName)} collapsedCount={2} />
        </>
      )}
      {isWithAssignees(status) &&
        (item.workFinishedAt === null ? (
          <Button
            icon="flag-outline"
            label="Work finished"
            aria-label={`Work finished: ${title}`}
            onPress={() => onFinishWork(item.id)}
          />
        ) : (
          <Notice
            tone="success"
            icon="checkmark-circle"
            message={`You marked this finished. ${assignorName} will review it.`}
          />
        ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: -spacing.xs },
  assignor: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  assignorTexts: { flex: 1 },
});
