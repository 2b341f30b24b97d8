import { useState } from 'react';

import { pickChangedFields, type ActionItemFields } from '@/domain/actionItemForm';
import { createId } from '@/domain/ids';
import { formatCount } from '@/domain/text';
import { useAppSelector } from '@/store/hooks';
import { selectIsOffline } from '@/store/selectors/sync';

import { useEnqueueMutation } from './useEnqueueMutation';
import { useToast } from './useToast';

/** Creates an item, or updates `actionItemId`. The function resolves false when storage fails. */
export function useSaveActionItem(
  actionItemId: string | undefined,
  initialFields: ActionItemFields,
): (fields: ActionItemFields) => Promise<boolean> {
  const enqueueMutation = useEnqueueMutation();
  const showToast = useToast();
  const isOffline = useAppSelector(selectIsOffline);
  const [newItemId] = useState(createId);

  async function createItem(fields: ActionItemFields): Promise<boolean> {
    const isSaved = await enqueueMutation({
      type: 'actionItem/create',
      actionItemId: newItemId,
      ...fields,
    });
    if (isSaved) {
      const emailNote = isOffline
        ? 'Emails go out when you’re back online.'
        : `Emailing ${formatCount(fields.assignees.length, 'assignee')}.`;
      showToast({ tone: 'success', message: `Added to To Do. ${emailNote}` });
    }
    return isSaved;
  }

  return async (fields) => {
    if (actionItemId === undefined) return createItem(fields);
    const changes = pickChangedFields(initialFields, fields);
    if (Object.keys(changes).length === 0) return true;
    return enqueueMutation({ type: 'actionItem/update', actionItemId, changes });
  };
}
