import { useEffect, useEffectEvent, useState } from 'react';
import * as v from 'valibot';

import type { TextRule } from '@/domain/reportSchemas';

import { useDraft, useDraftStore } from './useDraft';

const SAVE_DELAY_MS = 600;
// The draft store removes empty strings, so the prefix lets an emptied field be a draft too.
const DRAFT_PREFIX = ':';

export interface AutosaveOptions {
  draftKey: string;
  savedValue: string;
  rule: TextRule;
  /** Checks the normalized value against rules beyond its length. */
  getValueError?: (value: string) => string | undefined;
  onSave: (value: string) => Promise<boolean>;
}

interface AutosavedText {
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

/** Saves valid text shortly after each edit. Invalid text stays a draft, with its error. */
export function useAutosavedText({
  draftKey,
  savedValue,
  rule,
  getValueError,
  onSave,
}: AutosaveOptions): AutosavedText {
  const [draft, setDraft] = useDraft(draftKey);
  const draftStore = useDraftStore();
  const hasDraft = draft !== '';
  // Showing the saved value during editing would remove a space that was just typed.
  const [typedText, setTypedText] = useState(savedValue);
  const savedText =
    v.safeParse(rule.schema, typedText).output === savedValue ? typedText : savedValue;
  const text = hasDraft ? draft.slice(DRAFT_PREFIX.length) : savedText;
  const result = v.safeParse(rule.schema, text);
  const error = result.success ? getValueError?.(result.output) : result.issues[0].message;

  const isDraftCurrent = (): boolean => hasDraft && draftStore.getDraft(draftKey) === draft;

  async function saveDraft(): Promise<void> {
    if (!isDraftCurrent() || !result.success || error !== undefined) return;
    const value = result.output;
    if (value !== savedValue && !(await onSave(value))) return;
    if (isDraftCurrent()) setDraft('');
  }

  const onSaveDue = useEffectEvent(() => void saveDraft());
  useEffect(() => {
    if (draft === '') return undefined;
    const timeoutId = setTimeout(() => onSaveDue(), SAVE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [draft]);
  useEffect(() => () => onSaveDue(), []);

  return {
    value: text,
    error: hasDraft ? error : undefined,
    onChangeText: (nextText) => {
      setTypedText(nextText);
      setDraft(DRAFT_PREFIX + nextText);
    },
    onBlur: () => void saveDraft(),
  };
}
