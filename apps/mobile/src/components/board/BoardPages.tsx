import type { FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { DragPager } from '@/components/drag/DragPager';
import type { BoardColumns, BoardFilter } from '@/domain/boardColumns';
import { STATUSES } from '@/domain/transitions';
import type { CardDrop } from '@/hooks/useBoardMoves';
import { SCREEN_PADDING, spacing } from '@/theme/layout';
import type { ActionItem } from '@/types/api';

import { BoardColumn } from './BoardColumn';
import type { ColumnPager } from './useColumnPager';

interface BoardPagesProps {
  columns: BoardColumns;
  filter: BoardFilter;
  today: string;
  pager: ColumnPager;
  todoListRef: Ref<FlashListRef<ActionItem> | null>;
  onToggleOverdue: () => void;
  onAddItem: () => void;
  onDrop: (drop: CardDrop) => Promise<boolean>;
}

export function BoardPages({
  columns,
  filter,
  pager,
  todoListRef,
  ...columnProps
}: BoardPagesProps): ReactElement {
  return (
    <DragPager scroller={pager.scroller}>
      {STATUSES.map((status) => (
        <View key={status} style={[styles.page, status === 'done' && styles.lastPage]}>
          <View style={[styles.column, { width: pager.pageWidth - SCREEN_PADDING }]}>
            <BoardColumn
              {...columnProps}
              status={status}
              listRef={status === 'todo' ? todoListRef : undefined}
              items={columns[status]}
              isOverdueOnly={filter.isOverdueOnly}
              isSearching={filter.query !== ''}
            />
          </View>
        </View>
      ))}
    </DragPager>
  );
}

const styles = StyleSheet.create({
  page: { height: '100%', paddingLeft: SCREEN_PADDING, paddingVertical: spacing.md },
  lastPage: { paddingRight: SCREEN_PADDING },
  column: { flex: 1 },
});
