import { buildActionItem, buildAssignment } from '@/testing/factories';

import { getNextReminderTime, hasAssigneeToRemind } from './reminders';

describe('hasAssigneeToRemind', () => {
  const finishedAssignment = buildAssignment({ workFinishedAt: '2027-01-05T08:00:00Z' });

  it.each([
    ['todo', true],
    ['in_progress', true],
    ['in_review', false],
    ['done', false],
  ] as const)('in status %s with one unfinished assignee is %s', (status, expected) => {
    const assignments = [finishedAssignment, buildAssignment()];
    expect(hasAssigneeToRemind(buildActionItem({ status, assignments }))).toBe(expected);
  });

  it('is false when every assignee has finished', () => {
    expect(hasAssigneeToRemind(buildActionItem({ assignments: [finishedAssignment] }))).toBe(false);
  });
});

describe('getNextReminderTime', () => {
  const item = buildActionItem({ lastReminderAt: '2027-01-05T08:00:00Z' });
  const nextDay = new Date('2027-01-06T08:00:00Z');

  it('is 24 hours after the last reminder', () => {
    expect(getNextReminderTime(item, new Date('2027-01-06T07:59:00Z'))).toEqual(nextDay);
  });

  it('is null once 24 hours have passed', () => {
    expect(getNextReminderTime(item, nextDay)).toBeNull();
  });
});
