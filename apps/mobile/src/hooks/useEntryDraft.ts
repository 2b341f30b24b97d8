import { useRef, useState } from 'react';

import { useDraft, useDraftStore } from './useDraft';

interface Submission<Value> {
  parse: (text: string) => Value;
  getError: (value: Value) => string | undefined;
  save: (value: Value) => Promise<boolean>;
}

export interface EntryDraft {
  text: string;
  error: string | undefined;
  changeText: (text: string) => void;
  /** Shows the validation error, or saves the text and removes it once it is persisted. */
  submit: <Value>(submission: Submission<Value>) => Promise<void>;
}

/** The state of a field that adds one entry after another to a list. */
export function useEntryDraft(draftKey: string): EntryDraft {
  const [text, setText] = useDraft(draftKey);
  const [error, setError] = useState<string>();
  const draftStore = useDraftStore();
  const isSavingRef = useRef(false);
  // The second half of a double tap finds the field empty, which is not an input error.
  const isClearedBySaveRef = useRef(false);

  return {
    text,
    error,
    changeText: (nextText) => {
      isClearedBySaveRef.current = false;
      setText(nextText);
      setError(undefined);
    },
    submit: async ({ parse, getError, save }) => {
      if (isSavingRef.current) return;
      // iOS applies an autocorrection and submits in one batch, so the rendered text can be stale.
      const submittedText = draftStore.getDraft(draftKey);
      if (submittedText === '' && isClearedBySaveRef.current) return;
      const value = parse(submittedText);
      const validationError = getError(value);
      setError(validationError);
      if (validationError !== undefined) return;
      isSavingRef.current = true;
      const isSaved = await save(value);
      isSavingRef.current = false;
      // Whatever was typed during the save starts the next entry.
      const latestText = draftStore.getDraft(draftKey);
      if (isSaved && latestText.startsWith(submittedText)) {
        isClearedBySaveRef.current = true;
        setText(latestText.slice(submittedText.length));
      }
    },
  };
}
