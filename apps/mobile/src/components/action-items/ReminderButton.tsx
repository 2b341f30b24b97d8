import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { getNextReminderTime } from '@/domain/reminders';
import { useEnqueueMutation } from '@/hooks/useEnqueueMutation';
import { useToast } from '@/hooks/useToast';
import { spacing } from '@/theme/layout';
import type { ActionItem } from '@/types/api';

export function ReminderButton({ item }: { item: ActionItem }): ReactElement {
  const enqueueMutation = useEnqueueMutation();
  const showToast = useToast();
  const nextReminderTime = getNextReminderTime(item);

  async function sendReminder(): Promise<void> {
    if (await enqueueMutation({ type: 'actionItem/remind', actionItemId: item.id })) {
      showToast({ tone: 'success', message: 'Reminder on its way.' });
    }
  }

  if (nextReminderTime === null) {
    return (
      <Button
        variant="text"
        icon="notifications-outline"
        label="Send reminder"
        onPress={sendReminder}
      />
    );
  }
  const day = isToday(nextReminderTime) ? 'today' : 'tomorrow';
  return (
    <Text variant="caption" color="textSecondary" align="center" style={styles.note}>
      You can send another reminder {day} after {format(nextReminderTime, 'HH:mm')}.
    </Text>
  );
}

const styles = StyleSheet.create({
  note: { padding: spacing.md },
});
