import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getToday } from '@/domain/dates';

const CHECK_INTERVAL_MS = 60_000;

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Returns the local day as YYYY-MM-DD, and renders again when it changes. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, getToday);
}
