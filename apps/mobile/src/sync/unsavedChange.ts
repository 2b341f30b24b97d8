import type { ApiErrorCode } from '@/services/apiError';

import { findById } from './collections';
import { isReportMutation, type Mutation } from './mutations';
import type { UserData } from './userData';

/** A write that left the queue without reaching the server. */
export interface UnsavedChange {
  /** The id of the mutation. */
  id: string;
  mutationType: Mutation['type'];
  /** The title of the report or action item, if the device still has it. */
  subjectTitle: string | null;
  /** What the user typed, one field per line. Empty for a write without text, such as a move. */
  text: string;
  errorCode: ApiErrorCode;
  editedAt: string;
  /** Orders the changes of one millisecond, such as a pasted list of ideas. */
  sequenceNumber: number;
}

function getSubjectTitle(view: UserData, mutation: Mutation): string | undefined {
  if (isReportMutation(mutation)) return findById(view.reports, mutation.reportId)?.title;
  if (!('actionItemId' in mutation)) return undefined;
  const { actionItemId } = mutation;
  return (findById(view.actionItems, actionItemId) ?? findById(view.assignedItems, actionItemId))
    ?.title;
}

function getTypedFields(mutation: Mutation): (string | null | undefined)[] {
  switch (mutation.type) {
    case 'report/create':
    case 'report/update': {
      const fields = 'changes' in mutation ? mutation.changes : mutation;
      return [fields.title, fields.problem, fields.facilitatorName, fields.sections?.join(', ')];
    }
    case 'actionItem/create':
    case 'actionItem/update': {
      const fields = 'changes' in mutation ? mutation.changes : mutation;
      const addresses = fields.assignees?.map(({ name, email }) =>
        name ? `${name} <${email}>` : email,
      );
      return [fields.title, fields.description, addresses?.join(', ')];
    }
    case 'participant/create':
      return [mutation.name];
    case 'participant/update':
      return [mutation.changes.name];
    case 'idea/create':
    case 'actionItem/comment':
      return [mutation.text];
    case 'idea/update':
      return [mutation.changes.text];
    case 'actionItem/move':
      return [mutation.comment];
    case 'account/update':
      return [mutation.changes.displayName];
    default:
      return [];
  }
}

export function createUnsavedChange(
  view: UserData,
  mutation: Mutation,
  errorCode: ApiErrorCode,
): UnsavedChange {
  return {
    id: mutation.id,
    mutationType: mutation.type,
    subjectTitle: getSubjectTitle(view, mutation) ?? null,
    text: getTypedFields(mutation).filter(Boolean).join('\n'),
    errorCode,
    editedAt: mutation.updatedAt,
    sequenceNumber: mutation.sequenceNumber,
  };
}
