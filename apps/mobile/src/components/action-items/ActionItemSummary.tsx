import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { formatTimestampDate } from '@/domain/dates';
import { useAppSelector } from '@/store/hooks';
import { selectReportById } from '@/store/selectors/entities';
import { spacing } from '@/theme/layout';
import type { ActionItem } from '@/types/api';

import { DueBadge } from './DueBadge';
import { StatusStepper } from './StatusStepper';

export function ActionItemSummary({ item }: { item: ActionItem }): ReactElement {
  const navigation = useNavigation();
  const { title, description, status, dueDate, completedAt, reportId } = item;
  const report = useAppSelector((state) =>
    reportId === null ? undefined : selectReportById(state, reportId),
  );
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="heading" selectable>
        {title}
      </Text>
      <StatusStepper status={status} />
      {description !== '' && (
        <Text variant="bodySmall" color="textSecondary" selectable>
          {description}
        </Text>
      )}
      <View style={styles.badges}>
        {status === 'todo' && item.acknowledged && (
          <Badge tone="success" icon="checkmark" label="Acknowledged" />
        )}
        {completedAt !== null && (
          <Badge
            tone="success"
            icon="checkmark-done"
            label={`Completed ${formatTimestampDate(completedAt)}`}
          />
        )}
        {dueDate === null ? (
          <Badge icon="calendar-clear-outline" label="No due date" />
        ) : (
          <DueBadge dueDate={dueDate} isDone={status === 'done'} />
        )}
        {report && (
          <Badge
            tone="primary"
            icon="bulb-outline"
            label={report.title}
            aria-label={`Open report ${report.title}`}
            onPress={() => navigation.navigate('ReportView', { reportId: report.id })}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
