import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import {
  actionItemFormSchema,
  parseDraft,
  serializeDraft,
  toFormValues,
  type ActionItemFields,
  type ActionItemFormValues,
} from '@/domain/actionItemForm';

import { useDraftStore } from './useDraft';

export type ActionItemForm = UseFormReturn<ActionItemFormValues, unknown, ActionItemFields>;

interface ActionItemFormState {
  form: ActionItemForm;
  hasChanges: boolean;
  discardDraft: () => void;
}

/** A form whose changes survive a restart, stored under `draftKey` until they are discarded. */
export function useActionItemForm(
  draftKey: string,
  initialFields: ActionItemFields,
): ActionItemFormState {
  const drafts = useDraftStore();
  const [hasChanges, setHasChanges] = useState(() => drafts.getDraft(draftKey) !== '');
  const [defaultValues] = useState(() => ({
    ...toFormValues(initialFields),
    ...parseDraft(drafts.getDraft(draftKey)),
  }));
  const form = useForm({ resolver: standardSchemaResolver(actionItemFormSchema), defaultValues });

  // The form still reports blur and submit events while its screen slides away.
  const isDiscardedRef = useRef(false);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          if (isDiscardedRef.current) return;
          const draft = serializeDraft(toFormValues(initialFields), values);
          drafts.setDraft(draftKey, draft);
          setHasChanges(draft !== '');
        },
      }),
    [form, drafts, draftKey, initialFields],
  );

  function discardDraft(): void {
    isDiscardedRef.current = true;
    drafts.setDraft(draftKey, '');
  }

  return { form, hasChanges, discardDraft };
}
