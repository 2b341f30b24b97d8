import { expect, test } from '@playwright/test';

import { formatLongCalendarDate, getDueLabel, toCalendarDate } from '@/domain/dates';

// These are not Jest tests because a change to process.env.TZ has no effect in its sandbox.

const systemTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

test.afterEach(() => {
  process.env.TZ = systemTimeZone;
});

test('a day picked just after midnight in Kolkata is the same day in Los Angeles', () => {
  process.env.TZ = 'Asia/Kolkata';
  const calendarDate = toCalendarDate(new Date('2027-03-01T00:30:00+05:30'));

  process.env.TZ = 'America/Los_Angeles';

  expect(calendarDate).toBe('2027-03-01');
  expect(formatLongCalendarDate(calendarDate)).toBe('1 March 2027');
});

test('an item is still due today at 17:00 in Los Angeles, when the UTC day has ended', () => {
  process.env.TZ = 'America/Los_Angeles';

  const label = getDueLabel('2027-03-01', new Date('2027-03-01T17:00:00-08:00'));

  expect(label).toEqual({ text: 'Today', urgency: 'today' });
});
