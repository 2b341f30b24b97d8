import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { SyncRefreshControl } from '@/components/common/SyncRefreshControl';
import { sortAssignedItems } from '@/domain/assignedItems';
import { useEnqueueMutation } from '@/hooks/useEnqueueMutation';
import { useAppSelector } from '@/store/hooks';
import { selectAssignedItems } from '@/store/selectors/entities';
import { SCREEN_PADDING, spacing } from '@/theme/layout';

import { AssignedItemCard } from './AssignedItemCard';

export function AssignedItemList({ email }: { email: string }): ReactElement {
  const items = useAppSelector(selectAssignedItems);
  // An item that moved away on "Work finished" would put the next one under a double tap.
  const [finishedIds, setFinishedIds] = useState<ReadonlySet<string>>(new Set());
  const sortedItems = useMemo(() => sortAssignedItems(items, finishedIds), [finishedIds, items]);
  const enqueueMutation = useEnqueueMutation();

  function finishWork(actionItemId: string): void {
    setFinishedIds(new Set(finishedIds).add(actionItemId));
    void enqueueMutation({ type: 'assignedItem/finishWork', actionItemId });
  }

  return (
    <FlatList
      data={sortedItems}
      renderItem={({ item }) => (
        <AssignedItemCard item={item} onFinishWork={() => finishWork(item.id)} />
      )}
      refreshControl={<SyncRefreshControl />}
      contentContainerStyle={styles.content}
      ListEmptyComponent={
        <EmptyState
          illustration="inbox"
          title="Nothing is assigned to you"
          message={`Action items sent to ${email} appear here.`}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: SCREEN_PADDING },
});
