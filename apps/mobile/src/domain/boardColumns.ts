import type { ActionItem, ActionItemStatus } from '@/types/api';

import { createSearchIndex } from './search';

export interface BoardFilter {
  reportId: string | null;
  isOverdueOnly: boolean;
  query: string;
}

export type BoardColumns = Record<ActionItemStatus, ActionItem[]>;

/** `today` is the viewer's local day as YYYY-MM-DD. A Done item is never overdue. */
export function isItemOverdue(item: ActionItem, today: string): boolean {
  return item.status !== 'done' && item.dueDate !== null && item.dueDate < today;
}

function getSearchableText(item: ActionItem): string {
  const assignees = item.assignments.map(({ name, email }) => `${name ?? ''} ${email}`);
  return [item.title, item.description, ...assignees].join(' ');
}

const itemIndex = createSearchIndex(getSearchableText);

/** Groups the items that match `filter` by status, keeping their order. */
export function buildBoardColumns(
  items: readonly ActionItem[],
  filter: BoardFilter,
  today: string,
): BoardColumns {
  const matchesQuery = itemIndex.createMatcher(filter.query);
  const columns: BoardColumns = { todo: [], in_progress: [], in_review: [], done: [] };
  for (const item of items) {
    const isMatch =
      (filter.reportId === null || item.reportId === filter.reportId) &&
      (!filter.isOverdueOnly || isItemOverdue(item, today)) &&
      (filter.query === '' || matchesQuery(item));
    if (isMatch) columns[item.status].push(item);
  }
  return columns;
}
