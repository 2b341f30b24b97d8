import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

import { formatCount } from './text';

export interface DueLabel {
  text: string;
  urgency: 'overdue' | 'today' | 'upcoming';
}

/** Returns the local day of `date` as YYYY-MM-DD. `toISOString` would return the UTC day. */
export function toCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** Returns local midnight of a YYYY-MM-DD value. `new Date` would return UTC midnight. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(calendarDate);
}

export function getToday(): string {
  return toCalendarDate(new Date());
}

export function formatCalendarDate(calendarDate: string): string {
  return format(parseCalendarDate(calendarDate), 'd MMM yyyy');
}

export function formatLongCalendarDate(calendarDate: string): string {
  return format(parseCalendarDate(calendarDate), 'd MMMM yyyy');
}

function formatShortDate(date: Date, now: Date): string {
  return format(date, isSameYear(date, now) ? 'd MMM' : 'd MMM yyyy');
}

/** Formats a YYYY-MM-DD value as "Today", or without the year when it is the current one. */
export function formatRecentCalendarDate(calendarDate: string, now = new Date()): string {
  if (calendarDate === toCalendarDate(now)) return 'Today';
  return formatShortDate(parseCalendarDate(calendarDate), now);
}

export function getDueLabel(dueDate: string, now = new Date()): DueLabel {
  const date = parseCalendarDate(dueDate);
  const remainingDayCount = differenceInCalendarDays(date, now);
  if (remainingDayCount < 0) {
    return { text: `${formatCount(-remainingDayCount, 'day')} late`, urgency: 'overdue' };
  }
  if (remainingDayCount === 0) return { text: 'Today', urgency: 'today' };
  if (remainingDayCount === 1) return { text: 'Tomorrow', urgency: 'upcoming' };
  return { text: formatShortDate(date, now), urgency: 'upcoming' };
}

/** Formats an ISO 8601 instant as its local day and time. */
export function formatTimestamp(timestamp: string, now = new Date()): string {
  const date = parseISO(timestamp);
  const time = format(date, 'HH:mm');
  const elapsedDayCount = differenceInCalendarDays(now, date);
  if (elapsedDayCount === 0) return `Today, ${time}`;
  if (elapsedDayCount === 1) return `Yesterday, ${time}`;
  return `${formatShortDate(date, now)}, ${time}`;
}

/** Formats an ISO 8601 instant as its local day, with the year only if it is not the current one. */
export function formatTimestampDate(timestamp: string, now = new Date()): string {
  return formatShortDate(parseISO(timestamp), now);
}
