import { buildActionItem, buildAssignment } from '@/testing/factories';

import { type BoardFilter, buildBoardColumns } from './boardColumns';

const TODAY = '2027-03-01';

const items = [
  buildActionItem({ title: 'Öl prüfen', reportId: 'report-a', dueDate: '2027-02-28' }),
  buildActionItem({ title: 'Order clamps', description: 'Quick-release, M8', dueDate: TODAY }),
  buildActionItem({
    title: 'Label the bins',
    status: 'done',
    dueDate: '2027-01-01',
    assignments: [buildAssignment({ name: 'Sara Novak', email: 'lead@example.com' })],
  }),
];

function getTitles(filter: Partial<BoardFilter>) {
  const columns = buildBoardColumns(
    items,
    { reportId: null, isOverdueOnly: false, query: '', ...filter },
    TODAY,
  );
  return Object.values(columns).flatMap((column) => column.map((item) => item.title));
}

it('groups items by status and keeps their order', () => {
  const columns = buildBoardColumns(
    items,
    { reportId: null, isOverdueOnly: false, query: '' },
    TODAY,
  );

  expect(columns).toEqual({
    todo: [items[0], items[1]],
    in_progress: [],
    in_review: [],
    done: [items[2]],
  });
});

it('filters by reportId', () => {
  expect(getTitles({ reportId: 'report-a' })).toEqual(['Öl prüfen']);
});

it('counts neither an item due today nor a Done item as overdue', () => {
  expect(getTitles({ isOverdueOnly: true })).toEqual(['Öl prüfen']);
});

it.each([
  ['OL PRUFEN', 'Öl prüfen'],
  ['m8 clamps', 'Order clamps'],
  ['novak', 'Label the bins'],
  ['lead@example', 'Label the bins'],
])('matches query=%s to %s', (query, expectedTitle) => {
  expect(getTitles({ query })).toEqual([expectedTitle]);
});
