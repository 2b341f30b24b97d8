import { createSelector } from '@reduxjs/toolkit';

import { isAwaitingWork } from '@/domain/assignedItems';

import { selectActionItems, selectAssignedItems, selectReports } from './entities';

export const ALL_REPORTS_TITLE = 'All reports';

interface ReportFilterOption {
  reportId: string | null;
  title: string;
  itemCount: number;
}

export const selectReportFilterOptions = createSelector(
  [selectReports, selectActionItems],
  (reports, items): ReportFilterOption[] => {
    const itemCounts = new Map<string | null, number>();
    for (const { reportId } of items) itemCounts.set(reportId, (itemCounts.get(reportId) ?? 0) + 1);
    return [
      { reportId: null, title: ALL_REPORTS_TITLE, itemCount: items.length },
      ...reports.map(({ id, title }) => ({
        reportId: id,
        title,
        itemCount: itemCounts.get(id) ?? 0,
      })),
    ];
  },
);

/** Counts the items assigned to the user that still wait for their work. */
export const selectOpenAssignedCount = createSelector(
  [selectAssignedItems],
  (items): number => items.filter(isAwaitingWork).length,
);
