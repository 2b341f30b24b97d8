import { getBeforeIdForStep } from './reorderStep';

const items = [{ id: 'a' }, { id: 'b' }, { id: 'c' }];

it.each([
  ['a', 'up', undefined],
  ['b', 'up', 'a'],
  ['a', 'down', 'c'],
  ['b', 'down', null],
  ['c', 'down', undefined],
  ['missing', 'down', undefined],
] as const)('moving %s %s returns beforeId=%s', (itemId, direction, expected) => {
  expect(getBeforeIdForStep(items, itemId, direction)).toBe(expected);
});
