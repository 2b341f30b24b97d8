import type { AssignedItem } from '@/types/api';

import { isWithAssignees } from './reminders';

const LAST_DATE = '9999-12-31';

function getStatusRank({ status }: AssignedItem): number {
  if (isWithAssignees(status)) return 0;
  return status === 'in_review' ? 1 : 2;
}

/** Open work first, by due date. Finishing an item keeps its index, so it stays in view. */
export function sortAssignedItems(items: AssignedItem[]): AssignedItem[] {
  return [...items].sort(
    (first, second) =>
      getStatusRank(first) - getStatusRank(second) ||
      (first.dueDate ?? LAST_DATE).localeCompare(second.dueDate ?? LAST_DATE),
  );
}
