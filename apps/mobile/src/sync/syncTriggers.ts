import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { reportTimeZone } from '@/store/thunks/account';
import { getSyncWorker } from '@/store/thunks/sync';
import type { AppDispatch } from '@/store/types';

/**
 * Replaces NetInfo's default probe, which contacts a third party. Call it before anything subscribes,
 * because configuring NetInfo removes its listeners.
 */
export function configureNetInfo(apiUrl: string): void {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
  });
}

/** Starts the worker and the device events that wake it. Returns the function that stops both. */
export function startSyncTriggers(dispatch: AppDispatch): () => void {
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

  // NetInfo can be wrong both ways, so a change only prompts a request, whose outcome decides.
  const removeNetInfoListener = NetInfo.addEventListener(() => void worker.synchronize());

  return () => {
    appStateSubscription.remove();
    removeNetInfoListener();
    worker.stop();
  };
}
