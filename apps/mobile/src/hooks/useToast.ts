import { useCallback } from 'react';

import { useAppDispatch } from '@/store/hooks';
import { showToast, type ToastInput } from '@/store/slices/toast';

export function useToast(): (toast: ToastInput) => void {
  const dispatch = useAppDispatch();
  return useCallback(
    (toast) => {
      dispatch(showToast(toast));
    },
    [dispatch],
  );
}
