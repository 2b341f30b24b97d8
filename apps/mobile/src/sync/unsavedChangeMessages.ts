import { formatCount, truncateText } from '@/domain/text';
import { getErrorCodeMessage } from '@/services/errorMessages';

import type { Mutation } from './mutations';
import type { UnsavedChange } from './unsavedChange';

const MAX_TOAST_TITLE_LENGTH = 40;

// `summary` heads a card in "Unsaved changes"; `verb` precedes the subject's title in a toast.
const MUTATION_LABELS: Record<Mutation['type'], { summary: string; verb: string }> = {
  'report/create': { summary: 'New report', verb: 'create' },
  'report/update': { summary: 'Report edit', verb: 'save your edit to' },
  'report/complete': { summary: 'Completed report', verb: 'complete' },
  'report/delete': { summary: 'Deleted report', verb: 'delete' },
  'report/restore': { summary: 'Restored report', verb: 'restore' },
  'participant/create': { summary: 'New person', verb: 'add a person to' },
  'participant/update': { summary: 'Edit to a person', verb: 'update a person in' },
  'participant/delete': { summary: 'Removed person', verb: 'remove a person from' },
  'idea/create': { summary: 'New idea', verb: 'add an idea to' },
  'idea/update': { summary: 'Idea edit', verb: 'update an idea in' },
  'idea/delete': { summary: 'Deleted idea', verb: 'delete an idea from' },
  'actionItem/create': { summary: 'New action item', verb: 'create' },
  'actionItem/update': { summary: 'Action item edit', verb: 'save your change to' },
  'actionItem/move': { summary: 'Card move', verb: 'move' },
  'actionItem/comment': { summary: 'Comment', verb: 'add your comment to' },
  'actionItem/acknowledge': { summary: 'Acknowledgement', verb: 'acknowledge' },
  'actionItem/remind': { summary: 'Reminder', verb: 'send a reminder for' },
  'actionItem/delete': { summary: 'Deleted action item', verb: 'delete' },
  'actionItem/restore': { summary: 'Restored action item', verb: 'restore' },
  'actionItem/resendEmail': { summary: 'Resent email', verb: 'resend the email for' },
  'assignedItem/finishWork': { summary: 'Finished work', verb: 'report finished work on' },
  'quizAttempt/create': { summary: 'Quiz result', verb: 'save' },
  'account/update': { summary: 'Profile edit', verb: 'save' },
};

export function getMutationSummary(type: Mutation['type']): string {
  return MUTATION_LABELS[type].summary;
}

export function getRejectionReason({ errorCode, mutationType }: UnsavedChange): string {
  if (errorCode !== 'not_found') return getErrorCodeMessage(errorCode);
  if (mutationType === 'assignedItem/finishWork') return 'It is no longer assigned to you.';
  if (mutationType === 'idea/create') return 'Its person is no longer in the report.';
  return 'It was deleted on another device.';
}

function describeFailedAction({ mutationType, subjectTitle }: UnsavedChange): string {
  const { summary, verb } = MUTATION_LABELS[mutationType];
  if (subjectTitle === null) return `Couldn’t save your ${summary.toLowerCase()}.`;
  return `Couldn’t ${verb} “${truncateText(subjectTitle, MAX_TOAST_TITLE_LENGTH)}”.`;
}

/** Builds the one toast for all the writes that the server refused in one pass over the queue. */
export function buildRejectionMessage(first: UnsavedChange, others: UnsavedChange[]): string {
  const hasText = [first, ...others].some((change) => change.text !== '');
  return [
    describeFailedAction(first),
    // The toast would be too long for a small phone, and "Unsaved changes" shows each reason.
    !(hasText && others.length > 0) && getRejectionReason(first),
    others.length > 0 && `${formatCount(others.length, 'more change')} didn’t save either.`,
    hasText && 'Your text is in Profile › Unsaved changes.',
  ]
    .filter(Boolean)
    .join(' ');
}
