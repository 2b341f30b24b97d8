import { buildAssignedItem } from '@/testing/factories';

import { sortAssignedItems } from './assignedItems';

it('sorts open work first, by due date, with undated work last', () => {
  const items = [
    buildAssignedItem({ id: 'done', status: 'done', dueDate: '2027-01-01' }),
    buildAssignedItem({ id: 'review', status: 'in_review', dueDate: '2027-01-02' }),
    buildAssignedItem({ id: 'undated', status: 'in_progress' }),
    buildAssignedItem({ id: 'march', status: 'in_progress', dueDate: '2027-03-01' }),
    buildAssignedItem({ id: 'february', status: 'todo', dueDate: '2027-02-01' }),
  ];

  const sortedIds = sortAssignedItems(items, new Set()).map(({ id }) => id);

  expect(sortedIds).toEqual(['february', 'march', 'undated', 'review', 'done']);
});

it.each([
  [[], ['open', 'finished']],
  [['finished'], ['finished', 'open']],
])('sorts finished work last unless it is pinned: pinnedIds=%j', (pinnedIds, expectedIds) => {
  const items = [
    buildAssignedItem({ id: 'finished', workFinishedAt: '2027-01-05T09:00:00Z' }),
    buildAssignedItem({ id: 'open' }),
  ];

  const sortedIds = sortAssignedItems(items, new Set(pinnedIds)).map(({ id }) => id);

  expect(sortedIds).toEqual(expectedIds);
});
