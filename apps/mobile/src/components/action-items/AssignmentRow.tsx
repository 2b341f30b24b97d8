import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Badge } from '@/components/common/Badge';
import { Text } from '@/components/common/Text';
import { formatTimestamp } from '@/domain/dates';
import { getAssigneeName } from '@/domain/text';
import { useEnqueueMutation } from '@/hooks/useEnqueueMutation';
import { useAppSelector } from '@/store/hooks';
import { selectIsOffline } from '@/store/selectors/sync';
import { spacing } from '@/theme/layout';
import type { Assignment } from '@/types/api';

function describeEmailStatus(assignment: Assignment, isOffline: boolean): string {
  const { lastEmailStatus, lastEmailAt, isEmailDelayed } = assignment;
  if (lastEmailStatus === 'sent') {
    return lastEmailAt === null ? 'Email sent' : `Email sent · ${formatTimestamp(lastEmailAt)}`;
  }
  if (isEmailDelayed) return 'Daily email limit reached. It will go out within a day.';
  return isOffline ? 'Email goes out when you’re back online' : 'Sending email…';
}

export function AssignmentRow({ assignment }: { assignment: Assignment }): ReactElement {
  const enqueueMutation = useEnqueueMutation();
  const isOffline = useAppSelector(selectIsOffline);
  const { actionItemId, email, name, failedEmailJobId } = assignment;
  const hasFinishedWork = assignment.workFinishedAt !== null;
  return (
    <View style={styles.row}>
      <Avatar name={getAssigneeName(assignment)} size={32} />
      <View style={styles.details}>
        <View style={styles.heading}>
          <Text variant="bodySmall" weight="semibold" style={styles.name}>
            {name ?? email}
          </Text>
          {hasFinishedWork && <Badge tone="success" label="Work finished" />}
          {!hasFinishedWork && assignment.receiptConfirmedAt !== null && (
            <Badge tone="primary" label="Got it" />
          )}
        </View>
        {name !== null && (
          <Text variant="caption" color="textSecondary" selectable>
            {email}
          </Text>
        )}
        {failedEmailJobId === null ? (
          <Text variant="caption" color="textSecondary">
            {describeEmailStatus(assignment, isOffline)}
          </Text>
        ) : (
          <View style={styles.failure}>
            <Badge
              tone="danger"
              icon="alert-circle"
              label="Email not delivered – resend"
              aria-label={`Email not delivered – resend to ${email}`}
              onPress={() =>
                enqueueMutation({
                  type: 'actionItem/resendEmail',
                  actionItemId,
                  emailJobId: failedEmailJobId,
                })
              }
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  details: { flex: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
  failure: { alignItems: 'flex-start', paddingTop: spacing.xs },
});
