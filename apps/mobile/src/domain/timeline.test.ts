import { buildActionItem, buildAssignment, buildComment } from '@/testing/factories';
import type { StatusChange } from '@/types/api';

import { buildTimeline } from './timeline';

function buildStatusChange(from: StatusChange['from'], to: StatusChange['to'], at: string) {
  return { id: at, actionItemId: 'item', byId: 'user', from, to, at };
}

it('merges history, assignee actions and comments, newest first', () => {
  const item = buildActionItem({
    createdAt: '2027-01-04T09:00:00Z',
    acknowledgedAt: '2027-01-04T11:00:00Z',
    assignments: [buildAssignment({ name: 'Sara', receiptConfirmedAt: '2027-01-04T10:00:00Z' })],
    comments: [buildComment({ text: 'Start with M6.', createdAt: '2027-01-04T11:00:00.500Z' })],
    statusChanges: [buildStatusChange('todo', 'in_progress', '2027-01-05T08:00:00Z')],
  });

  expect(buildTimeline(item).map(({ text }) => text)).toEqual([
    'Moved to',
    'Start with M6.',
    'Marked acknowledged',
    'Sara said “I’ve got it”',
    'Created',
  ]);
});

it('puts a send back above the comment that has the same time', () => {
  const at = '2027-01-06T08:00:00Z';
  const item = buildActionItem({
    comments: [buildComment({ createdAt: at })],
    statusChanges: [buildStatusChange('in_review', 'in_progress', at)],
  });

  expect(buildTimeline(item).map(({ kind }) => kind)).toEqual(['sentBack', 'comment', 'created']);
});
