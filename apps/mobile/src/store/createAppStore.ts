import { configureStore } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';

import { observeServerTime } from '@/services/httpClient';

import { rootReducer } from './rootReducer';
import { recordClockOffset } from './slices/clock';
import type { AppStore, RootState, StoreDependencies, ThunkContext } from './types';

export function createAppStore(dependencies: StoreDependencies): AppStore {
  const context: ThunkContext = { ...dependencies, engine: null };
  const store = configureStore({
    reducer: persistReducer<RootState>(
      {
        key: 'settings',
        version: 1,
        storage: dependencies.storage,
        whitelist: ['clock', 'preferences'],
        stateReconciler: autoMergeLevel2,
        // After a timeout redux-persist would overwrite the stored values with the defaults.
        timeout: 0,
      },
      rootReducer,
    ),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both checks traverse every cached entity on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  observeServerTime(dependencies.client, (serverTimeMs) => {
    store.dispatch(recordClockOffset(serverTimeMs - Date.now()));
  });
  return store;
}
