import type { AssignedItem } from '@/types/api';

import { isWithAssignees } from './transitions';

const LAST_DATE = '9999-12-31';

export function isAwaitingWork({ status, workFinishedAt }: AssignedItem): boolean {
  return isWithAssignees(status) && workFinishedAt === null;
}

/** Open work first, by due date. `pinnedIds` count as open, so that they keep their index. */
export function sortAssignedItems(
  items: AssignedItem[],
  pinnedIds: ReadonlySet<string>,
): AssignedItem[] {
  function getRank(item: AssignedItem): number {
    if (item.status === 'done') return 2;
    return isAwaitingWork(item) || pinnedIds.has(item.id) ? 0 : 1;
  }
  return [...items].sort(
    (first, second) =>
      getRank(first) - getRank(second) ||
      (first.dueDate ?? LAST_DATE).localeCompare(second.dueDate ?? LAST_DATE),
  );
}
