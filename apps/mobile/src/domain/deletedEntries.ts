import { differenceInDays } from 'date-fns/differenceInDays';

import type { ActionItem, Report } from '@/types/api';

export const RETENTION_DAYS = 30;

export interface DeletedEntry {
  kind: 'report' | 'actionItem';
  id: string;
  title: string;
  deletedAt: string;
  remainingDayCount: number;
}

/** Returns how many more days a deleted entity can be restored; 0 or less once it cannot. */
export function countRemainingDays(deletedAt: string, now: Date | number): number {
  return RETENTION_DAYS - differenceInDays(now, deletedAt);
}

/** Returns the entities that can still be restored, most recently deleted first. */
export function listDeletedEntries(
  reports: readonly Report[],
  actionItems: readonly ActionItem[],
  now = new Date(),
): DeletedEntry[] {
  const buildEntries = (
    kind: DeletedEntry['kind'],
    entities: readonly (Report | ActionItem)[],
  ): DeletedEntry[] =>
    entities.flatMap(({ id, title, deletedAt }) => {
      if (deletedAt === null) return [];
      const remainingDayCount = countRemainingDays(deletedAt, now);
      return remainingDayCount > 0 ? { kind, id, title, deletedAt, remainingDayCount } : [];
    });
  return [...buildEntries('report', reports), ...buildEntries('actionItem', actionItems)].sort(
    (first, second) => Date.parse(second.deletedAt) - Date.parse(first.deletedAt),
  );
}
