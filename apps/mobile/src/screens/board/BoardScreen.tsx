import { type ReactElement, useCallback, useMemo, useState } from 'react';

import { BoardPages } from '@/components/board/BoardPages';
import { BoardPlaceholder } from '@/components/board/BoardPlaceholder';
import { FilterBar } from '@/components/board/FilterBar';
import { MoveDialogs } from '@/components/board/MoveDialogs';
import { StatusTiles } from '@/components/board/StatusTiles';
import { useAddItem } from '@/components/board/useAddItem';
import { useColumnPager } from '@/components/board/useColumnPager';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SearchField } from '@/components/common/SearchField';
import { DragProvider } from '@/components/drag/DragProvider';
import { buildBoardColumns } from '@/domain/boardColumns';
import { normalizeLine } from '@/domain/text';
import { STATUSES } from '@/domain/transitions';
import { useBoardMoves } from '@/hooks/useBoardMoves';
import { useToday } from '@/hooks/useToday';
import type { TabScreenProps } from '@/navigation/routes';
import { useAppSelector } from '@/store/hooks';
import { selectActionItems, selectReportById } from '@/store/selectors/entities';

export function BoardScreen({ navigation, route }: TabScreenProps<'Board'>): ReactElement {
  const items = useAppSelector(selectActionItems);
  const today = useToday();
  const pager = useColumnPager();
  const { canDropCard, dropCard, dialogProps } = useBoardMoves();

  // The filter falls back to all reports when its report is deleted.
  const reportId = useAppSelector(
    (state) => selectReportById(state, route.params?.reportId ?? '')?.id ?? null,
  );
  const [isOverdueOnly, setIsOverdueOnly] = useState(false);
  const [searchText, setSearchText] = useState<string | null>(null);
  // Not deferred: FlashList mutates its layout while rendering, so an interrupted render crashes it.
  const query = normalizeLine(searchText ?? '');
  const filter = useMemo(
    () => ({ reportId, isOverdueOnly, query }),
    [isOverdueOnly, query, reportId],
  );
  const columns = useMemo(() => buildBoardColumns(items, filter, today), [filter, items, today]);
  const hasCards = STATUSES.some((status) => columns[status].length > 0);

  const toggleOverdue = useCallback(() => setIsOverdueOnly((isOn) => !isOn), []);
  const { todoListRef, addItem } = useAddItem(reportId, pager);

  function selectReport(selectedId: string | null): void {
    navigation.setParams({ reportId: selectedId ?? undefined });
  }

  function clearFilters(): void {
    selectReport(null);
    setIsOverdueOnly(false);
    setSearchText(null);
  }

  const isSearchOpen = searchText !== null;
  const header = (
    <ScreenHeader
      title="Board"
      isFullWidth
      actions={
        <>
          {(items.length > 0 || isSearchOpen) && (
            <IconButton
              icon={isSearchOpen ? 'close' : 'search-outline'}
              label={isSearchOpen ? 'Close search' : 'Search'}
              onPress={() => setSearchText(isSearchOpen ? null : '')}
            />
          )}
          <IconButton icon="add-circle" label="New action item" size={30} onPress={addItem} />
        </>
      }
    >
      <FilterBar filter={filter} onSelectReport={selectReport} onToggleOverdue={toggleOverdue} />
      {isSearchOpen && (
        <SearchField label="Search action items" onSearch={setSearchText} autoFocus />
      )}
      {hasCards && <StatusTiles columns={columns} pager={pager} />}
    </ScreenHeader>
  );

  return (
    <>
      <DragProvider canDrop={canDropCard} onDrop={dropCard}>
        <Screen header={header} isFullWidth>
          {hasCards ? (
            <BoardPages
              columns={columns}
              filter={filter}
              today={today}
              pager={pager}
              todoListRef={todoListRef}
              onToggleOverdue={toggleOverdue}
              onAddItem={addItem}
              onDrop={dropCard}
            />
          ) : (
            <BoardPlaceholder
              filter={filter}
              hasItems={items.length > 0}
              onAddItem={addItem}
              onClearFilters={clearFilters}
            />
          )}
        </Screen>
      </DragProvider>
      <MoveDialogs {...dialogProps} />
    </>
  );
}
