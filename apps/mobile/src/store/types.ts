import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { TokenStorage } from '@/device/DeviceServices';
import type { HttpClient } from '@/services/httpClient';
import type { KeyValueStorage } from '@/sync/storage/keyValueStorage';
import type { SyncWorker } from '@/sync/SyncWorker';
import type { UserSession } from '@/sync/UserSession';

import type { rootReducer } from './rootReducer';

export interface StoreDependencies {
  client: HttpClient;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  createId: () => string;
}

export interface SyncEngine {
  session: UserSession;
  worker: SyncWorker;
}

export interface ThunkContext extends StoreDependencies {
  /** That of the latest user. It outlives an expired token, so that closing screens can still save. */
  engine: SyncEngine | null;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
