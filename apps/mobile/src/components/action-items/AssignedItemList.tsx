import { useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { SyncRefreshControl } from '@/components/common/SyncRefreshControl';
import { sortAssignedItems } from '@/domain/assignedItems';
import { useAppSelector } from '@/store/hooks';
import { selectAssignedItems } from '@/store/selectors/entities';
import { SCREEN_PADDING, spacing } from '@/theme/layout';

import { AssignedItemCard } from './AssignedItemCard';

export function AssignedItemList({ email }: { email: string }): ReactElement {
  const items = useAppSelector(selectAssignedItems);
  const sortedItems = useMemo(() => sortAssignedItems(items), [items]);
  return (
    <FlatList
      data={sortedItems}
      renderItem={({ item }) => <AssignedItemCard item={item} />}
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
