import {
  buildActionItem,
  buildAssignment,
  buildIdea,
  buildParticipant,
  buildReport,
  buildUser,
} from '@/testing/factories';

import { applyMutation } from './applyMutation';
import type { MutationInput } from './mutations';
import { EMPTY_USER_DATA, type UserData } from './userData';

const EDIT_TIME = '2027-01-10T12:00:00.000Z';
const reportId = 'report';
const actionItemId = 'inReview';

const data: UserData = {
  ...EMPTY_USER_DATA,
  user: buildUser(),
  reports: [
    buildReport({
      id: reportId,
      sections: ['People', 'Tools'],
      participants: [buildParticipant({ id: 'participant' })],
      ideas: [buildIdea({ sectionLabel: 'People' }), buildIdea({ sectionLabel: 'Tools' })],
    }),
  ],
  actionItems: [
    buildActionItem({ id: 'A1' }),
    buildActionItem({ id: 'B1' }),
    buildActionItem({ id: 'A2' }),
    buildActionItem({
      id: actionItemId,
      reportId,
      status: 'in_review',
      workFinished: true,
      assignments: [buildAssignment({ email: 'ana@example.com', workFinishedAt: EDIT_TIME })],
    }),
  ],
};

const sendBack: MutationInput = {
  type: 'actionItem/move',
  actionItemId,
  toStatus: 'in_progress',
  beforeId: null,
  comment: 'Two labels are missing',
};
const addIdea: MutationInput = {
  type: 'idea/create',
  reportId,
  ideaId: 'idea',
  participantId: 'participant',
  text: 'Add a mirror',
  sectionLabel: null,
};

function applyInputs(...inputs: MutationInput[]) {
  const metadata = { id: 'mutation', sequenceNumber: 1, updatedAt: EDIT_TIME };
  return inputs.reduce((result, input) => applyMutation(result, { ...input, ...metadata }), data);
}

function buildReorder(id: string, beforeId: string | null): MutationInput {
  return { type: 'actionItem/update', actionItemId: id, changes: { beforeId } };
}

const getItem = (result: UserData) => result.actionItems.find(({ id }) => id === actionItemId)!;
const getTodoIds = (result: UserData) =>
  result.actionItems.filter(({ status }) => status === 'todo').map(({ id }) => id);

it.each<MutationInput>([
  sendBack,
  addIdea,
  { type: 'participant/create', reportId, participantId: 'new', name: 'Jo', color: '#2563EB' },
  { type: 'actionItem/comment', actionItemId, commentId: 'comment', text: 'Looks good' },
  { type: 'quizAttempt/create', attemptId: 'attempt', answers: [0], score: 0 },
])('changes nothing when $type is applied a second time', (input) => {
  expect(applyInputs(input, input)).toEqual(applyInputs(input));
});

it('ignores a mutation whose entity is gone', () => {
  expect(applyInputs({ ...addIdea, reportId: 'purged' }, buildReorder('purged', null))).toEqual(
    data,
  );
});

it('hides an idea whose participant was deleted on another device', () => {
  expect(applyInputs({ ...addIdea, participantId: 'deleted' })).toEqual(data);
});

it('records the comment and the status change of a send back and clears workFinished', () => {
  expect(getItem(applyInputs(sendBack))).toMatchObject({
    status: 'in_progress',
    workFinished: false,
    assignments: [{ workFinishedAt: null, lastEmailStatus: 'queued' }],
    comments: [{ text: 'Two labels are missing' }],
    statusChanges: [{ from: 'in_review', to: 'in_progress', at: EDIT_TIME }],
  });
});

it('puts a card directly before beforeId', () => {
  expect(getTodoIds(applyInputs(buildReorder('A2', 'A1')))).toEqual(['A2', 'A1', 'B1']);
});

it('keeps the exact order after 60 drops at the same index', () => {
  const reorders = Array.from({ length: 60 }, (_, index) =>
    index % 2 === 0 ? buildReorder('A2', 'B1') : buildReorder('B1', 'A2'),
  );

  expect(getTodoIds(applyInputs(...reorders))).toEqual(['A1', 'B1', 'A2']);
});

it('queues an email only for a newly added assignee', () => {
  const assignees = [{ email: 'ana@example.com' }, { email: 'jo@example.com' }];

  const result = applyInputs({ type: 'actionItem/update', actionItemId, changes: { assignees } });

  const statuses = getItem(result).assignments.map(({ lastEmailStatus }) => lastEmailStatus);
  expect(statuses).toEqual(['sent', 'queued']);
});

it('carries ideas along with a renamed section and clears a removed one', () => {
  const changes = { sections: ['Team'], sectionRenames: [{ from: 'People', to: 'Team' }] };

  const { reports } = applyInputs({ type: 'report/update', reportId, changes });

  expect(reports[0]?.ideas.map(({ sectionLabel }) => sectionLabel)).toEqual(['Team', null]);
});

it('unlinks the action items of a deleted report', () => {
  expect(getItem(applyInputs({ type: 'report/delete', reportId })).reportId).toBeNull();
});
