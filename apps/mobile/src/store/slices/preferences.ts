import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Countdown } from '@/domain/countdown';

type ThemePreference = 'light' | 'dark' | 'system';

export interface Preferences {
  theme: ThemePreference;
  countdownsByReportId: Record<string, Countdown | undefined>;
  readArticleIds: string[];
  celebratedAwardCodes: string[] | null;
}

const initialState: Preferences = {
  theme: 'system',
  countdownsByReportId: {},
  readArticleIds: [],
  celebratedAwardCodes: null,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    updatePreferences: (state, action: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...action.payload,
    }),
    /** The theme belongs to the device; every other preference belongs to the user. */
    resetUserPreferences: (state) => ({ ...initialState, theme: state.theme }),
  },
});

export const { updatePreferences, resetUserPreferences } = preferencesSlice.actions;
