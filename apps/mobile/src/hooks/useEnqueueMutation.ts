import { useCallback } from 'react';

import { useAppDispatch } from '@/store/hooks';
import { enqueueMutation } from '@/store/thunks/sync';
import type { MutationInput } from '@/sync/mutations';

/** The returned function resolves to true once the write is stored: clear a field only then. */
export function useEnqueueMutation(): (input: MutationInput) => Promise<boolean> {
  const dispatch = useAppDispatch();
  return useCallback((input) => dispatch(enqueueMutation(input)), [dispatch]);
}
