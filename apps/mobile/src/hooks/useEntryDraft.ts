import { useRef, useState } from 'react';

import { useDraft, useDraftStore } from './useDraft';

export interface EntryDraft {
  text: string;
  error: string | undefined;
  changeText: (text: string) => void;
  /** Shows `validationError`, or runs `save` and removes the text once it is persisted. */
  submit: (validationError: string | undefined, save: () => Promise<boolean>) => Promise<void>;
}

/** The state of a field that adds one entry after another to a list. */
export function useEntryDraft(draftKey: string): EntryDraft {
  const [text, setText] = useDraft(draftKey);
  const [error, setError] = useState<string>();
  const draftStore = useDraftStore();
  const isSavingRef = useRef(false);

  return {
    text,
    error,
    changeText: (nextText) => {
      setText(nextText);
      setError(undefined);
    },
    submit: async (validationError, save) => {
      if (isSavingRef.current) return;
      setError(validationError);
      if (validationError !== undefined) return;
      isSavingRef.current = true;
      const isSaved = await save();
      isSavingRef.current = false;
      // Whatever was typed during the save starts the next entry.
      const latestText = draftStore.getDraft(draftKey);
      if (isSaved && latestText.startsWith(text)) setText(latestText.slice(text.length));
    },
  };
}
