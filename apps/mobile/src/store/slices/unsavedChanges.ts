import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { upsertById } from '@/sync/collections';
import type { UnsavedChange } from '@/sync/unsavedChange';

import { rejectMutation } from './data';
import { endSession, startSession } from './session';

const initialState: UnsavedChange[] = [];

export const unsavedChangesSlice = createSlice({
  name: 'unsavedChanges',
  initialState,
  reducers: {
    removeUnsavedChanges: (state, { payload: ids }: PayloadAction<string[]>) =>
      state.filter((change) => !ids.includes(change.id)),
  },
  extraReducers: (builder) => {
    builder
      .addCase(rejectMutation, (state, { payload: change }) =>
        change.text === '' ? state : upsertById(state, change),
      )
      .addCase(startSession, (_state, action) => action.payload.unsavedChanges)
      .addCase(endSession, () => initialState);
  },
});

export const { removeUnsavedChanges } = unsavedChangesSlice.actions;
