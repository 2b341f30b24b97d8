import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { reportTimeZone } from '@/store/thunks/account';
import { getSyncWorker } from '@/store/thunks/sync';
import type { AppDispatch } from '@/store/types';

/** Starts the worker and the device events that wake it. Returns the function that stops both. */
export function startSyncTriggers(dispatch: AppDispatch, apiUrl: string): () => void {
  const worker = dispatch(getSyncWorker());

  async function resumeSync(): Promise<void> {
    await worker.synchronize();
    await dispatch(reportTimeZone());
  }

  worker.start();
  void resumeSync();

  const appStateSubscription = AppState.addEventListener('change', (status) => {
    worker.setForeground(status !== 'background');
    if (status === 'active') void resumeSync();
  });

  // The default probe contacts a third party, and says nothing about this API.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
  });
  // NetInfo can be wrong both ways, so a change only prompts a request, whose outcome decides.
  const removeNetInfoListener = NetInfo.addEventListener(() => void worker.synchronize());

  return () => {
    appStateSubscription.remove();
    removeNetInfoListener();
    worker.stop();
  };
}
