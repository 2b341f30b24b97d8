import type { ActionItemStatus } from '@/types/api';

import table from '../../../../test-cases/status-transitions.json';

import { getMoveRefusal, isMoveAllowed } from './transitions';

it.each(table.cases)(
  'agrees with the server from $from to $to (acknowledged=$acknowledged, hasComment=$hasComment)',
  ({ from, to, acknowledged, hasComment, expectedError }) => {
    const item = { status: from as ActionItemStatus, acknowledged };

    expect(isMoveAllowed(item, to as ActionItemStatus, hasComment ? 'Fix it' : null)).toBe(
      expectedError === null,
    );
  },
);

it('refuses a send back whose comment is only whitespace', () => {
  expect(isMoveAllowed({ status: 'in_review', acknowledged: true }, 'in_progress', ' \n')).toBe(
    false,
  );
});

it.each([
  ['todo', false, 'in_progress', 'Acknowledge it once an assignee replies'],
  ['todo', true, 'done', 'Move it to In Progress first.'],
  ['in_progress', true, 'done', 'Move it to In Review first.'],
  ['in_review', true, 'todo', 'can’t go back to To Do'],
  ['done', true, 'in_review', 'Done is final.'],
] as const)(
  'explains the refusal from %s (acknowledged=%s) to %s',
  (status, acknowledged, toStatus, expected) => {
    expect(getMoveRefusal({ status, acknowledged }, toStatus)).toContain(expected);
  },
);
