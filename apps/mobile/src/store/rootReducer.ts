import { combineReducers } from '@reduxjs/toolkit';

import { clockSlice } from './slices/clock';
import { connectionSlice } from './slices/connection';
import { reduceData } from './slices/data';
import { draftsSlice } from './slices/drafts';
import { preferencesSlice } from './slices/preferences';
import { sessionSlice } from './slices/session';
import { toastSlice } from './slices/toast';
import { unsavedChangesSlice } from './slices/unsavedChanges';

export const rootReducer = combineReducers({
  clock: clockSlice.reducer,
  connection: connectionSlice.reducer,
  data: reduceData,
  drafts: draftsSlice.reducer,
  preferences: preferencesSlice.reducer,
  session: sessionSlice.reducer,
  toast: toastSlice.reducer,
  unsavedChanges: unsavedChangesSlice.reducer,
});
