import type { MutationInput } from './mutations';
import { createUnsavedChange } from './unsavedChange';
import { EMPTY_USER_DATA } from './userData';

const metadata = { id: 'mutation', sequenceNumber: 1, updatedAt: '2027-03-01T09:00:00.000Z' };
const reportId = 'report';
const participantId = 'participant';
const actionItemId = 'item';
const reportFields = { title: 'T', problem: 'P', facilitatorName: 'F', sections: ['A', 'B'] };
const assignees = [{ email: 'ana@example.com', name: 'Ana' }, { email: 'ben@example.com' }];
const itemFields = { title: 'T', description: 'D', assignees };
const itemText = 'T\nD\nAna <ana@example.com>, ben@example.com';
const ideaIds = { reportId, participantId, ideaId: 'idea' };
const sendBack = { actionItemId, toStatus: 'in_progress', beforeId: null } as const;

it.each<[MutationInput, string]>([
  [{ type: 'report/create', reportId, sessionDate: '', ...reportFields }, 'T\nP\nF\nA, B'],
  [{ type: 'report/update', reportId, changes: { problem: 'P' } }, 'P'],
  [{ type: 'participant/create', reportId, participantId, name: 'Ana', color: '' }, 'Ana'],
  [{ type: 'participant/update', reportId, participantId, changes: { name: 'Ana' } }, 'Ana'],
  [{ type: 'idea/create', ...ideaIds, text: 'Mirror', sectionLabel: null }, 'Mirror'],
  [{ type: 'idea/update', ...ideaIds, changes: { text: 'Mirror' } }, 'Mirror'],
  [{ type: 'actionItem/create', actionItemId, reportId, dueDate: null, ...itemFields }, itemText],
  [{ type: 'actionItem/update', actionItemId, changes: itemFields }, itemText],
  [{ type: 'actionItem/comment', actionItemId, commentId: 'comment', text: 'Bin 14' }, 'Bin 14'],
  [{ type: 'actionItem/move', ...sendBack, comment: 'Bin 14' }, 'Bin 14'],
  [{ type: 'account/update', changes: { displayName: 'Mei' } }, 'Mei'],
])('keeps the typed text of %j', (input, expectedText) => {
  const change = createUnsavedChange(EMPTY_USER_DATA, { ...input, ...metadata }, 'stale_write');

  expect(change.text).toBe(expectedText);
});
