import { useCallback } from 'react';

import { useAppDispatch } from '@/store/hooks';
import { enqueueMutation } from '@/store/thunks/sync';
import type { MutationInput } from '@/sync/mutations';

/**
 * The returned function resolves to true once the writes are stored: clear a field only then.
 * Several inputs cost one storage write and one render.
 */
export function useEnqueueMutation(): (...inputs: MutationInput[]) => Promise<boolean> {
  const dispatch = useAppDispatch();
  return useCallback((...inputs) => dispatch(enqueueMutation(...inputs)), [dispatch]);
}
