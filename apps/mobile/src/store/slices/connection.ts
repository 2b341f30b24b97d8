import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { acknowledgeMutation, rejectMutation, storePull } from './data';
import { endSession } from './session';

interface ConnectionState {
  /** Whether the API failed to serve the latest request. */
  isOffline: boolean;
  /** Consecutive 5xx responses to the first mutation of the queue. */
  serverErrorCount: number;
}

const initialState: ConnectionState = { isOffline: false, serverErrorCount: 0 };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    recordConnectionFailure(state) {
      state.isOffline = true;
    },
    recordServerError(state) {
      state.serverErrorCount += 1;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(storePull, (state) => {
        state.isOffline = false;
      })
      .addMatcher(isAnyOf(acknowledgeMutation, rejectMutation, endSession), () => initialState);
  },
});

export const { recordConnectionFailure, recordServerError } = connectionSlice.actions;
