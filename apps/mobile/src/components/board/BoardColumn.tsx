import type { FlashListRef } from '@shopify/flash-list';
import { memo, type ReactElement, type Ref, useCallback, useEffect, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { SyncRefreshControl } from '@/components/common/SyncRefreshControl';
import { DragList } from '@/components/drag/DragList';
import { getBeforeIdForStep } from '@/components/drag/reorderStep';
import { useDropState } from '@/components/drag/useDropState';
import { isItemOverdue } from '@/domain/boardColumns';
import type { CardDrop } from '@/hooks/useBoardMoves';
import { radii, spacing } from '@/theme/layout';
import { useTheme } from '@/theme/useTheme';
import type { ActionItem, ActionItemStatus } from '@/types/api';

import { BoardCard } from './BoardCard';
import { ColumnFooter } from './ColumnFooter';
import { ColumnHeader } from './ColumnHeader';

interface BoardColumnProps {
  status: ActionItemStatus;
  items: ActionItem[];
  today: string;
  isOverdueOnly: boolean;
  isSearching: boolean;
  listRef?: Ref<FlashListRef<ActionItem> | null>;
  onToggleOverdue: () => void;
  onAddItem: () => void;
  onDrop: (drop: CardDrop) => Promise<boolean>;
}

/** Any change to the board builds four new arrays, of which most hold the same items as before. */
function arePropsEqual(
  { items: previousItems, ...previousProps }: BoardColumnProps,
  { items: nextItems, ...nextProps }: BoardColumnProps,
): boolean {
  return shallowEqual(previousProps, nextProps) && shallowEqual(previousItems, nextItems);
}

export const BoardColumn = memo(function BoardColumn({
  status,
  items,
  today,
  isOverdueOnly,
  isSearching,
  listRef,
  onToggleOverdue,
  onAddItem,
  onDrop,
}: BoardColumnProps): ReactElement {
  const { colors } = useTheme();
  const isRefused = useDropState(status) === 'refused';

  // A handler that depended on `items` would render every card again after each change.
  const itemsRef = useRef(items);
  useEffect(() => {
    itemsRef.current = items;
  }, [items]);

  const handleMoveAction = useCallback(
    ({ id: itemId }: ActionItem, actionName: string) => {
      if (actionName !== 'up' && actionName !== 'down') {
        void onDrop({ itemId, toListId: actionName, beforeId: null });
        return;
      }
      const beforeId = getBeforeIdForStep(itemsRef.current, itemId, actionName);
      if (beforeId === undefined) return;
      void onDrop({ itemId, toListId: status, beforeId }).then((isSaved) => {
        if (isSaved) AccessibilityInfo.announceForAccessibility(`Moved ${actionName}`);
      });
    },
    [onDrop, status],
  );

  const firstItemId = items[0]?.id;
  const lastItemId = items.at(-1)?.id;
  const renderCard = useCallback(
    (item: ActionItem) => (
      <BoardCard
        item={item}
        today={today}
        canMoveUp={item.id !== firstItemId}
        canMoveDown={item.id !== lastItemId}
        onMoveAction={handleMoveAction}
      />
    ),
    [firstItemId, handleMoveAction, lastItemId, today],
  );

  return (
    <View
      testID={`column-${status}`}
      style={[styles.column, { backgroundColor: colors.muted }, isRefused && styles.refusedColumn]}
    >
      <ColumnHeader
        status={status}
        itemCount={items.length}
        overdueCount={items.filter((item) => isItemOverdue(item, today)).length}
        isOverdueOnly={isOverdueOnly}
        onToggleOverdue={onToggleOverdue}
      />
      <DragList
        ref={listRef}
        listId={status}
        data={items}
        renderRow={renderCard}
        rowGap={spacing.sm}
        rowRadius={radii.control}
        footer={
          <ColumnFooter
            status={status}
            isEmpty={items.length === 0}
            isFiltered={isOverdueOnly || isSearching}
            onAddItem={onAddItem}
          />
        }
        refreshControl={<SyncRefreshControl />}
        nestedScrollEnabled
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.listContent}
      />
    </View>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  column: { flex: 1, borderRadius: radii.card, overflow: 'hidden' },
  refusedColumn: { opacity: 0.45 },
  listContent: { paddingHorizontal: 10, paddingBottom: 10 },
});
