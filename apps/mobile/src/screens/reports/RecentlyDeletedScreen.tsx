import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Text } from '@/components/common/Text';
import { listDeletedEntries, RETENTION_DAYS, type DeletedEntry } from '@/domain/deletedEntries';
import { formatCount } from '@/domain/text';
import { useEnqueueMutation } from '@/hooks/useEnqueueMutation';
import { useToast } from '@/hooks/useToast';
import { useAppSelector } from '@/store/hooks';
import { selectDeletedActionItems, selectDeletedReports } from '@/store/selectors/entities';
import { SCREEN_PADDING, spacing } from '@/theme/layout';

const RETENTION_MESSAGE = `Deleted reports and action items stay here for ${RETENTION_DAYS} days. After that they are gone for good.`;

const ENTRY_KINDS = {
  report: { label: 'Report', icon: 'bulb-outline' },
  actionItem: { label: 'Action item', icon: 'albums-outline' },
} as const;

function DeletedEntryRow({ entry }: { entry: DeletedEntry }): ReactElement {
  const enqueueMutation = useEnqueueMutation();
  const showToast = useToast();
  const { label, icon } = ENTRY_KINDS[entry.kind];

  async function restoreEntry(): Promise<void> {
    const isSaved = await enqueueMutation(
      entry.kind === 'report'
        ? { type: 'report/restore', reportId: entry.id }
        : { type: 'actionItem/restore', actionItemId: entry.id },
    );
    if (isSaved) showToast({ tone: 'success', message: `${label} restored` });
  }

  return (
    <Card isPadded={false} style={styles.row}>
      <ListRow
        icon={icon}
        tone="neutral"
        title={entry.title}
        subtitle={`${label} · ${formatCount(entry.remainingDayCount, 'day')} left`}
        trailing={
          <Button
            label="Restore"
            aria-label={`Restore ${entry.title}`}
            variant="text"
            onPress={() => void restoreEntry()}
          />
        }
      />
    </Card>
  );
}

export function RecentlyDeletedScreen(): ReactElement {
  const entries = listDeletedEntries(
    useAppSelector(selectDeletedReports),
    useAppSelector(selectDeletedActionItems),
  );
  return (
    <Screen header={<ScreenHeader title="Recently deleted" hasBackButton />}>
      {entries.length === 0 ? (
        <EmptyState illustration="trash" title="Nothing to restore" message={RETENTION_MESSAGE} />
      ) : (
        <FlashList
          data={entries}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <DeletedEntryRow entry={item} />}
          ListHeaderComponent={
            <Text variant="bodySmall" color="textSecondary">
              {RETENTION_MESSAGE}
            </Text>
          }
          contentContainerStyle={styles.content}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: SCREEN_PADDING },
  row: { marginTop: spacing.md },
});
