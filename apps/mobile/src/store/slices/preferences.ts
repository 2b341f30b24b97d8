import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type ThemePreference = 'light' | 'dark' | 'system';

export interface Preferences {
  theme: ThemePreference;
  readArticleIds: string[];
  celebratedAwardCodes: string[] | null;
}

const initialState: Preferences = {
  theme: 'system',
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
