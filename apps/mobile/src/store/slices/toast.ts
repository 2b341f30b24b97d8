import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';

import { endSession } from './session';

type ToastTone = 'info' | 'success' | 'error';

export interface ToastInput {
  message: string;
  tone?: ToastTone;
  action?: { label: string; onPress: () => void };
}

export interface Toast extends ToastInput {
  id: string;
  tone: ToastTone;
}

interface ToastState {
  current: Toast | null;
}

const initialState: ToastState = { current: null };

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    showToast: {
      prepare: (input: ToastInput) => ({
        payload: { ...input, id: nanoid(), tone: input.tone ?? 'info' },
      }),
      reducer(state, action: PayloadAction<Toast>) {
        state.current = action.payload;
      },
    },
    dismissToast(state, action: PayloadAction<string>) {
      if (state.current?.id === action.payload) state.current = null;
    },
  },
  extraReducers: (builder) => {
    // A toast can name the user's data, and its action would write as the next user.
    builder.addCase(endSession, () => initialState);
  },
  selectors: {
    selectCurrentToast: (state) => state.current,
  },
});

export const { showToast, dismissToast } = toastSlice.actions;
export const { selectCurrentToast } = toastSlice.selectors;
