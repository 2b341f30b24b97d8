import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '@/store/types';

import { selectActionItems } from './entities';

export const selectActionItemsByReportId = createSelector(
  [selectActionItems, (_state: RootState, reportId: string) => reportId],
  (actionItems, reportId) => actionItems.filter((item) => item.reportId === reportId),
);
