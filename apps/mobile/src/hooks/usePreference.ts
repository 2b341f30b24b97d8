import { useCallback } from 'react';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { updatePreferences, type Preferences } from '@/store/slices/preferences';

export function usePreference<Key extends keyof Preferences>(
  key: Key,
): [Preferences[Key], (value: Preferences[Key]) => void] {
  const dispatch = useAppDispatch();
  const preference = useAppSelector((state) => state.preferences[key]);
  const setPreference = useCallback(
    (value: Preferences[Key]) => {
      dispatch(updatePreferences({ [key]: value }));
    },
    [dispatch, key],
  );
  return [preference, setPreference];
}
