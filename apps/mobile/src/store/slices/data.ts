import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import { applyMutation } from '@/sync/applyMutation';
import { removeById } from '@/sync/collections';
import { mergePull, type Pull } from '@/sync/mergePull';
import type { Mutation } from '@/sync/mutations';
import { mergeServerResult, type ServerResult } from '@/sync/serverResult';
import { shareStructure } from '@/sync/shareStructure';
import { EMPTY_CACHE, type Cache } from '@/sync/storage/cache';
import type { UnsavedChange } from '@/sync/unsavedChange';
import { EMPTY_USER_DATA, type UserData } from '@/sync/userData';

import { endSession, startSession } from './session';

export interface DataState extends Cache {
  mutations: Mutation[];
  /** `snapshot` with `mutations` applied. It is kept so that a new mutation costs one application. */
  view: UserData;
}

/** A mutation that the server accepted, with the entity that it returned. */
export interface Acknowledgement {
  mutation: Mutation;
  result: ServerResult;
}

export const appendMutations = createAction<Mutation[]>('data/appendMutations');
export const acknowledgeMutations = createAction<Acknowledgement[]>('data/acknowledgeMutations');
export const rejectMutation = createAction<UnsavedChange>('data/rejectMutation');
export const storeServerResult = createAction<ServerResult>('data/storeServerResult');
export const storePull = createAction<Pull>('data/storePull');

const initialState: DataState = { ...EMPTY_CACHE, mutations: [], view: EMPTY_USER_DATA };

function rebaseState(state: DataState, nextSnapshot: UserData, mutations: Mutation[]): DataState {
  const snapshot = shareStructure(state.snapshot, nextSnapshot);
  if (snapshot === state.snapshot && mutations === state.mutations) return state;
  const view = shareStructure(state.view, mutations.reduce(applyMutation, snapshot));
  return { ...state, snapshot, mutations, view };
}

function applyAcknowledgement(snapshot: UserData, { mutation, result }: Acknowledgement): UserData {
  return mergeServerResult(applyMutation(snapshot, mutation), result);
}

// A plain reducer: createSlice would make Immer traverse and freeze thousands of cached entities.
export function reduceData(state = initialState, action: UnknownAction): DataState {
  if (appendMutations.match(action)) {
    const mutations = [...state.mutations, ...action.payload];
    return { ...state, mutations, view: action.payload.reduce(applyMutation, state.view) };
  }
  if (acknowledgeMutations.match(action)) {
    const snapshot = action.payload.reduce(applyAcknowledgement, state.snapshot);
    const acknowledgedIds = new Set(action.payload.map(({ mutation }) => mutation.id));
    const mutations = state.mutations.filter(({ id }) => !acknowledgedIds.has(id));
    return rebaseState(state, snapshot, mutations);
  }
  if (rejectMutation.match(action)) {
    return rebaseState(state, state.snapshot, removeById(state.mutations, action.payload.id));
  }
  if (storeServerResult.match(action)) {
    return rebaseState(state, mergeServerResult(state.snapshot, action.payload), state.mutations);
  }
  if (storePull.match(action)) {
    const snapshot = mergePull(state.snapshot, action.payload);
    const cursors = shareStructure(state.cursors, action.payload.cursors);
    return { ...rebaseState(state, snapshot, state.mutations), cursors };
  }
  if (startSession.match(action)) {
    const { user, cache, mutations } = action.payload;
    const snapshot = { ...cache.snapshot, user: cache.snapshot.user ?? user };
    const view = mutations.reduce(applyMutation, snapshot);
    return { snapshot, cursors: cache.cursors, mutations, view };
  }
  return endSession.match(action) ? initialState : state;
}
