import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { StoredState } from '@/sync/storage/storedState';
import type { User } from '@/types/api';

interface SessionState {
  userId: string | null;
  /** The address of the user whose token expired while their data stayed on the device. */
  expiredEmail: string | null;
}

const initialState: SessionState = { userId: null, expiredEmail: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    startSession: (_state, action: PayloadAction<StoredState & { user: User }>) => ({
      userId: action.payload.user.id,
      expiredEmail: null,
    }),
    endSession: (_state, action: PayloadAction<{ expiredEmail: string | null }>) => ({
      userId: null,
      expiredEmail: action.payload.expiredEmail,
    }),
  },
});

export const { startSession, endSession } = sessionSlice.actions;
