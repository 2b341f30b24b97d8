import type { AxiosAdapter } from 'axios';

import { sortByPosition } from '@/domain/positions';
import { createId } from '@/domain/ids';
import { createHttpClient } from '@/services/httpClient';
import { createAppStore } from '@/store/createAppStore';
import { openSession } from '@/store/thunks/engine';
import type { AppStore } from '@/store/types';
import type { KeyValueStorage } from '@/sync/storage/keyValueStorage';
import { EMPTY_USER_DATA, type UserData } from '@/sync/userData';

import { buildUser } from './factories';
import { rejectWithNetworkError } from './httpResponses';
import { createMemoryTokenStorage, MemoryStorage } from './MemoryStorage';

export interface TestStoreOptions extends Partial<UserData> {
  /** Answers the store's requests. By default every request fails, as it does offline. */
  adapter?: AxiosAdapter;
  storage?: KeyValueStorage;
  /** False leaves the first pull unfinished. */
  isLoaded?: boolean;
}

/** Returns a real store whose worker is not started, so mutations stay in the queue. */
export function createTestStore({
  adapter = rejectWithNetworkError,
  storage = new MemoryStorage(),
  user = buildUser(),
  isLoaded = true,
  ...lists
}: TestStoreOptions = {}): AppStore {
  const client = createHttpClient('http://localhost');
  client.defaults.adapter = adapter;
  const tokenStorage = createMemoryTokenStorage();
  const store = createAppStore({ client, storage, tokenStorage, createId });
  if (user) {
    const actionItems = sortByPosition(lists.actionItems ?? []);
    const snapshot = { ...EMPTY_USER_DATA, ...lists, actionItems, user };
    const cache = { snapshot, cursors: isLoaded ? { reports: 1, actionItems: 1 } : null };
    const storedState = { cache, mutations: [], unsavedChanges: [], drafts: {} };
    store.dispatch(openSession('token', user, storedState));
  }
  return store;
}
