import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { endSession, startSession } from './session';

const initialState: Record<string, string> = {};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    setDraft(state, { payload: { key, text } }: PayloadAction<{ key: string; text: string }>) {
      if (text === '') delete state[key];
      else state[key] = text;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(startSession, (_state, action) => action.payload.drafts)
      .addCase(endSession, () => initialState);
  },
});

export const { setDraft } = draftsSlice.actions;
