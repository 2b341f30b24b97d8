import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '@/store/types';

import { selectActionItems, selectDeletedActionItems, selectDeletedReports } from './entities';

export function selectHasDeletedEntities(state: RootState): boolean {
  return selectDeletedReports(state).length + selectDeletedActionItems(state).length > 0;
}

export const selectActionItemsByReportId = createSelector(
  [selectActionItems, (_state: RootState, reportId: string) => reportId],
  (actionItems, reportId) => actionItems.filter((item) => item.reportId === reportId),
);
