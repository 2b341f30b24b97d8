import { useState } from 'react';

import { getErrorMessage } from '@/services/errorMessages';
import { useAppDispatch } from '@/store/hooks';
import type { AppThunk } from '@/store/types';

export interface LinkRequest {
  isPending: boolean;
  errorMessage: string | null;
  sendRequest: (thunk: AppThunk<Promise<unknown>>) => Promise<void>;
}

/** Tracks a request that creates or revokes a link. Such requests bypass the offline queue. */
export function useLinkRequest(): LinkRequest {
  const dispatch = useAppDispatch();
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function sendRequest(thunk: AppThunk<Promise<unknown>>): Promise<void> {
    setIsPending(true);
    setErrorMessage(null);
    try {
      await dispatch(thunk);
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      setIsPending(false);
    }
  }

  return { isPending, errorMessage, sendRequest };
}
