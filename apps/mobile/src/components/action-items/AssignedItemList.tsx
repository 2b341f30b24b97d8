import { useCallback, useMemo, useState, type ReactElement } from 'react';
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

  const finishWork = useCallback(
    (actionItemId: string) => {
      setFinishedIds((ids) => new Set(ids).add(actionItemId));
      void enqueueMutation({ type: 'assignedItem/finishWork', actionItemId });
    },
    [enqueueMutation],
  );

  return (
    <FlatList
      data={sortedItems}
      renderItem={({ item }) => <AssignedItemCard item={item} onFinishWork={finishWork} />}
      // A screen holds about two cards. The defaults mount 10 at first and then 21 screens of them.
      initialNumToRender={4}
      windowSize={5}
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
