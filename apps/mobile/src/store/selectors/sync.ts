import { createSelector } from '@reduxjs/toolkit';

import type { Mutation } from '@/sync/mutations';
import { createUnsavedChange, type UnsavedChange } from '@/sync/unsavedChange';

import type { RootState } from '../types';

const MAX_WRITE_FAILURE_COUNT = 10;

export type LoadStatus = 'loading' | 'failed' | 'loaded';

export function selectIsOffline(state: RootState): boolean {
  return state.connection.isOffline;
}

export function selectPendingCount(state: RootState): number {
  return state.data.mutations.length;
}

function getTargetId(mutation: Mutation): string | null {
  if ('ideaId' in mutation) return mutation.ideaId;
  if ('participantId' in mutation) return mutation.participantId;
  if ('actionItemId' in mutation) return mutation.actionItemId;
  return 'reportId' in mutation ? mutation.reportId : null;
}

const selectPendingEntityIds = createSelector(
  [(state: RootState) => state.data.mutations],
  (mutations) => new Set(mutations.map(getTargetId)),
);

/** Whether a queued mutation targets the report, participant, idea or action item `entityId`. */
export function selectIsPending(state: RootState, entityId: string): boolean {
  return selectPendingEntityIds(state).has(entityId);
}

/** The state of the first pull on this device. */
export function selectLoadStatus(state: RootState): LoadStatus {
  if (state.data.cursors !== null) return 'loaded';
  return state.connection.isOffline ? 'failed' : 'loading';
}

export function selectIsQueueBlocked(state: RootState): boolean {
  return state.connection.writeFailureCount >= MAX_WRITE_FAILURE_COUNT;
}

/** The first mutation of the queue, once the server has failed on it often enough to offer a skip. */
export const selectBlockedChange = createSelector(
  [selectIsQueueBlocked, (state: RootState) => state.data],
  (isQueueBlocked, { view, mutations: [mutation] }) =>
    isQueueBlocked && mutation ? createUnsavedChange(view, mutation, 'internal_error') : null,
);

export function selectUnsavedChanges(state: RootState): UnsavedChange[] {
  return state.unsavedChanges;
}

export function selectUnsavedChangeCount(state: RootState): number {
  return state.unsavedChanges.length + (selectIsQueueBlocked(state) ? 1 : 0);
}
