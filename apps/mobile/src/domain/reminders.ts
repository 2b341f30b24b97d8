import { addHours } from 'date-fns/addHours';

import type { ActionItem } from '@/types/api';

import { isWithAssignees } from './transitions';

const REMINDER_INTERVAL_HOURS = 24;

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
