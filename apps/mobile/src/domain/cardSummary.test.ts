import { buildActionItem, buildAssignment } from '@/testing/factories';
import type { ActionItem, StatusChange } from '@/types/api';

import { formatAssigneeNames, getCardDueLabel, getCardStates } from './cardSummary';

const TIMESTAMP = '2027-01-05T09:00:00Z';

const sendBack: StatusChange = {
  id: 'change',
  actionItemId: 'item',
  from: 'in_review',
  to: 'in_progress',
  byId: 'user',
  at: TIMESTAMP,
};
const confirmedAssignments = [buildAssignment({ receiptConfirmedAt: TIMESTAMP })];

it.each<[string[], Partial<ActionItem>]>([
  [['notAcknowledged'], {}],
  [['receiptConfirmed'], { assignments: confirmedAssignments }],
  [['acknowledged'], { acknowledged: true, assignments: confirmedAssignments }],
  [
    ['notAcknowledged', 'emailDelayed'],
    { assignments: [buildAssignment({ isEmailDelayed: true })] },
  ],
  [['sentBack'], { status: 'in_progress', statusChanges: [sendBack] }],
  [['workFinished'], { status: 'in_progress', statusChanges: [sendBack], workFinished: true }],
  [[], { status: 'done', workFinished: true }],
])('returns the card states %j', (expectedStates, fields) => {
  expect(getCardStates(buildActionItem(fields))).toEqual(expectedStates);
});

it('shows the full name of a single assignee', () => {
  expect(formatAssigneeNames([buildAssignment({ name: 'Sara Novak' })])).toBe('Sara Novak');
});

it('shows first names, or the local part of the address, for several assignees', () => {
  const assignments = [
    buildAssignment({ name: 'Sara Novak' }),
    buildAssignment({ email: 'line.lead@example.com' }),
  ];

  expect(formatAssigneeNames(assignments)).toBe('Sara, line.lead');
});

it('has no due label for a Done item', () => {
  expect(
    getCardDueLabel(buildActionItem({ status: 'done', dueDate: '2027-01-01' }), '2027-03-01'),
  ).toBeNull();
});
