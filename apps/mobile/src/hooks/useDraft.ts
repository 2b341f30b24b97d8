import { useCallback, useMemo } from 'react';

import { useAppDispatch, useAppSelector, useAppStore } from '@/store/hooks';
import { saveDraft } from '@/store/thunks/sync';

export interface DraftStore {
  getDraft: (key: string) => string;
  setDraft: (key: string, text: string) => void;
}

/** Like `useState('')`, but the text survives a restart. The empty string removes the draft. */
export function useDraft(key: string): [string, (text: string) => void] {
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => state.drafts[key] ?? '');
  const setDraft = useCallback((text: string) => dispatch(saveDraft(key, text)), [dispatch, key]);
  return [draft, setDraft];
}

/** Reads and writes drafts without rendering again, for forms that hold their own state. */
export function useDraftStore(): DraftStore {
  const store = useAppStore();
  return useMemo(
    () => ({
      getDraft: (key) => store.getState().drafts[key] ?? '',
      setDraft: (key, text) => store.dispatch(saveDraft(key, text)),
    }),
    [store],
  );
}
