import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import type { TokenStorage } from '@/device/DeviceServices';
import { createId } from '@/domain/ids';
import { createHttpClient } from '@/services/httpClient';
import { configureNetInfo, startSyncTriggers } from '@/sync/syncTriggers';

import { createAppStore } from './createAppStore';
import { useAppDispatch, useAppSelector } from './hooks';
import { loadStore } from './loadStore';

interface StoreProviderProps {
  apiUrl: string;
  tokenStorage: TokenStorage;
  children: ReactNode;
}

function SyncTriggers(): null {
  const dispatch = useAppDispatch();
  const userId = useAppSelector((state) => state.session.userId);
  useEffect(() => (userId === null ? undefined : startSyncTriggers(dispatch)), [dispatch, userId]);
  return null;
}

/** Renders `children` once the preferences, the session and the cache have been read. */
export function StoreProvider({ apiUrl, tokenStorage, children }: StoreProviderProps): ReactNode {
  const [store] = useState(() =>
    createAppStore({
      client: createHttpClient(apiUrl),
      storage: AsyncStorage,
      tokenStorage,
      createId,
    }),
  );
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    // Fast Refresh runs effects again, which must not open the session a second time.
    if (isLoaded) return;
    configureNetInfo(apiUrl);
    void loadStore(store).then(() => setIsLoaded(true));
  }, [apiUrl, isLoaded, store]);

  if (!isLoaded) return null;
  return (
    <Provider store={store}>
      <SyncTriggers />
      {children}
    </Provider>
  );
}
