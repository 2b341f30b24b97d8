import { addHours } from 'date-fns/addHours';

import type { ActionItem, ActionItemStatus } from '@/types/api';

const REMINDER_INTERVAL_HOURS = 24;

/** Tells whether the assignees, rather than the assignor, have the next step. */
export function isWithAssignees(status: ActionItemStatus): boolean {
  return status === 'todo' || status === 'in_progress';
}

export function hasAssigneeToRemind({ status, assignments }: ActionItem): boolean {
  return (
    isWithAssignees(status) && assignments.some(({ workFinishedAt }) => workFinishedAt === null)
  );
}

/** Returns when the server accepts another reminder, or null when it already does. */
export function getNextReminderTime(item: ActionItem, now = new Date()): Date | null {
  if (item.lastReminderAt === null) return null;
  const nextReminderTime = addHours(item.lastReminderAt, REMINDER_INTERVAL_HOURS);
  return nextReminderTime > now ? nextReminderTime : null;
}
