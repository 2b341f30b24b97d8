import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { findById, indexById } from '@/sync/collections';
import type { ActionItem, AssignedItem, Award, Report, User } from '@/types/api';

import type { RootState } from '../types';

interface SoftDeletable {
  deletedAt: string | null;
}

function compareTimesDescending(a: string, b: string): number {
  return Date.parse(b) - Date.parse(a);
}

function compareReports(a: Report, b: Report): number {
  if (a.sessionDate !== b.sessionDate) return a.sessionDate < b.sessionDate ? 1 : -1;
  return compareTimesDescending(a.createdAt, b.createdAt);
}

function filterActive<Entity extends SoftDeletable>(entities: Entity[]): Entity[] {
  return entities.filter((entity) => entity.deletedAt === null);
}

function filterDeleted<Entity extends SoftDeletable>(entities: Entity[]): Entity[] {
  return entities.filter((entity) => entity.deletedAt !== null);
}

const selectAllReports = (state: RootState): Report[] => state.data.view.reports;
const selectAllActionItems = (state: RootState): ActionItem[] => state.data.view.actionItems;

export const selectReports = createSelector([selectAllReports], (reports) =>
  filterActive(reports).sort(compareReports),
);
export const selectDeletedReports = createSelector([selectAllReports], (reports) =>
  filterDeleted(reports),
);

/** In board order: filtering by status gives a column. */
export const selectActionItems = createSelector([selectAllActionItems], (actionItems) =>
  filterActive(actionItems),
);
export const selectDeletedActionItems = createSelector([selectAllActionItems], (actionItems) =>
  filterDeleted(actionItems),
);

const indexActionItems = lruMemoize(indexById<ActionItem>);

export function selectActionItemById(state: RootState, id: string): ActionItem | undefined {
  return indexActionItems(selectActionItems(state)).get(id);
}

export function selectReportById(state: RootState, id: string): Report | undefined {
  return findById(selectReports(state), id);
}

export function selectAssignedItems(state: RootState): AssignedItem[] {
  return state.data.view.assignedItems;
}

export function selectAwards(state: RootState): Award[] {
  return state.data.view.awards;
}

/** Newest first. */
export const selectQuizAttempts = createSelector(
  [(state: RootState) => state.data.view.quizAttempts],
  (attempts) => [...attempts].sort((a, b) => compareTimesDescending(a.takenAt, b.takenAt)),
);

export function selectCurrentUser(state: RootState): User | null {
  return state.data.view.user;
}
