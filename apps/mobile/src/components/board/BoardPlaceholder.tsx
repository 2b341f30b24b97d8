import type { ReactElement } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { SkeletonList } from '@/components/common/Skeleton';
import type { BoardFilter } from '@/domain/boardColumns';
import { useRefresh } from '@/hooks/useRefresh';
import { useAppSelector } from '@/store/hooks';
import { selectLoadStatus } from '@/store/selectors/sync';

interface BoardPlaceholderProps {
  filter: BoardFilter;
  hasItems: boolean;
  onAddItem: () => void;
  onClearFilters: () => void;
}

/** Takes the place of the columns when there is no card to show. */
export function BoardPlaceholder({
  filter,
  hasItems,
  onAddItem,
  onClearFilters,
}: BoardPlaceholderProps): ReactElement {
  const loadStatus = useAppSelector(selectLoadStatus);
  const { refresh } = useRefresh();
  const clearAction = { label: 'Show all items', onPress: onClearFilters };

  if (!hasItems && loadStatus === 'loading') return <SkeletonList />;
  if (!hasItems && loadStatus === 'failed') {
    return (
      <ErrorState
        title="Couldn’t load your board"
        message="Check your connection and try again."
        onRetry={refresh}
      />
    );
  }
  if (hasItems && filter.query !== '') {
    return (
      <EmptyState
        illustration="search"
        title="No action items match"
        message="Try other words from a title or description, or an assignee’s name."
        action={clearAction}
      />
    );
  }
  if (hasItems && filter.isOverdueOnly) {
    return (
      <EmptyState
        illustration="done"
        title="Nothing is overdue"
        message="Every action item here is on time."
        action={clearAction}
      />
    );
  }
  return (
    <EmptyState
      illustration="board"
      title="No action items yet"
      message={
        filter.reportId
          ? 'Turn an idea from this report into work with an owner and a date.'
          : 'Turn an idea into work with an owner and a date, then follow it to Done.'
      }
      action={{ label: 'Add action item', icon: 'add', onPress: onAddItem }}
    />
  );
}
