import { useCallback, useState } from 'react';

import { useAppDispatch } from '@/store/hooks';
import { getSyncWorker } from '@/store/thunks/sync';

export function useRefresh(): { isRefreshing: boolean; refresh: () => Promise<void> } {
  const dispatch = useAppDispatch();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refresh = useCallback(async () => {
    setIsRefreshing(true);
    await dispatch(getSyncWorker()).synchronize();
    setIsRefreshing(false);
  }, [dispatch]);
  return { isRefreshing, refresh };
}
