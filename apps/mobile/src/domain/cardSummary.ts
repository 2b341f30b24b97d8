import type { ActionItem } from '@/types/api';

import { type DueLabel, getDueLabel, parseCalendarDate } from './dates';
import { getAssigneeName, getFirstName } from './text';
import { isSendBack } from './transitions';

export type CardState =
  | 'notAcknowledged'
  | 'receiptConfirmed'
  | 'acknowledged'
  | 'workFinished'
  | 'sentBack'
  | 'emailDelayed';

/** Returns what the item is waiting for, most important first. */
export function getCardStates(item: ActionItem): CardState[] {
  const states: CardState[] = [];
  const lastChange = item.statusChanges.at(-1);
  if (item.status === 'todo') {
    const isConfirmed = item.assignments.some((assignment) => assignment.receiptConfirmedAt);
    const unacknowledgedState = isConfirmed ? 'receiptConfirmed' : 'notAcknowledged';
    states.push(item.acknowledged ? 'acknowledged' : unacknowledgedState);
  }
  if (item.workFinished && item.status !== 'done') {
    states.push('workFinished');
  } else if (lastChange && isSendBack(lastChange.from, lastChange.to)) {
    states.push('sentBack');
  }
  if (item.assignments.some((assignment) => assignment.isEmailDelayed)) {
    states.push('emailDelayed');
  }
  return states;
}

export function getFailedEmailJobIds(item: ActionItem): string[] {
  return item.assignments.flatMap((assignment) => assignment.failedEmailJobId ?? []);
}

/** Returns one assignee's full name, or the first names of several. */
export function formatAssigneeNames(assignments: ActionItem['assignments']): string {
  const names = assignments.map(getAssigneeName);
  return (names.length > 1 ? names.map(getFirstName) : names).join(', ');
}

/** Returns null for an item without a due date, and for a Done item, which is never late. */
export function getCardDueLabel(item: ActionItem, today: string): DueLabel | null {
  if (item.dueDate === null || item.status === 'done') return null;
  return getDueLabel(item.dueDate, parseCalendarDate(today));
}
