import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { acknowledgeMutations, rejectMutation, storePull } from './data';
import { endSession } from './session';

interface ConnectionState {
  /** Whether the API failed to serve the latest request. */
  isOffline: boolean;
  /** How often the first mutation of the queue has failed while pulls succeeded. */
  writeFailureCount: number;
}

const initialState: ConnectionState = { isOffline: false, writeFailureCount: 0 };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    recordConnectionFailure(state) {
      state.isOffline = true;
    },
    recordWriteFailure(state) {
      state.writeFailureCount += 1;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(storePull, (state) => {
        state.isOffline = false;
      })
      .addMatcher(isAnyOf(acknowledgeMutations, rejectMutation, endSession), () => initialState);
  },
});

export const { recordConnectionFailure, recordWriteFailure } = connectionSlice.actions;
