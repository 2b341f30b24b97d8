import * as factories from '@/testing/factories';
import { MemoryStorage } from '@/testing/MemoryStorage';
import { StubApi } from '@/testing/StubApi';
import { TestDevice } from '@/testing/TestDevice';

// Phones hold this data, so never edit the file. A new format needs a migration and its own file.
import storedValues from './storedFormatV1.json';

async function launchWithStoredValues() {
  const api = new StubApi();
  const storage = new MemoryStorage(
    Object.entries(storedValues).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  const device = new TestDevice({ adapter: api.adapter, storage, token: 'token' });
  await device.launch();
  return { api, device };
}

it('shows the cache with the queue applied', async () => {
  const { device } = await launchWithStoredValues();

  expect(device.state.data.view).toMatchObject({
    user: { displayName: 'Maya O.' },
    reports: [
      { title: 'Fewer picking errors', participants: [], ideas: [] },
      {
        title: 'Shorter changeovers',
        status: 'complete',
        deletedAt: null,
        participants: [{ name: 'Ben Okafor' }],
        ideas: [{ text: 'Rotate jobs', sectionLabel: 'Team' }],
      },
    ],
    actionItems: [
      { title: 'Order four clamps', acknowledged: true, comments: [{ text: 'Ask for a sample' }] },
      { status: 'in_progress', comments: [{}, { text: 'Bin 14 has no label' }] },
    ],
    assignedItems: [{ title: 'Check the belt', workFinishedAt: expect.any(String) }],
    quizAttempts: [{ score: 3 }, { score: 10 }],
  });
});

it('restores unsaved changes, drafts and preferences', async () => {
  const { device } = await launchWithStoredValues();

  expect(device.state.unsavedChanges).toMatchObject([{ text: 'Paint the floor lines' }]);
  expect(Object.values(device.state.drafts)).toEqual(['Half a thought']);
  expect(device.state.preferences.theme).toBe('dark');
});

it('loads entities that have every field of the current API types', async () => {
  const { device } = await launchWithStoredValues();
  const { user, reports, actionItems, assignedItems, awards, quizAttempts } =
    device.state.data.snapshot;

  for (const [loadedEntity, currentEntity] of [
    [user, factories.buildUser()],
    [reports[0], factories.buildReport()],
    [reports[0]?.participants[0], factories.buildParticipant()],
    [reports[0]?.ideas[0], factories.buildIdea()],
    [actionItems[0], factories.buildActionItem()],
    [actionItems[0]?.assignments[0], factories.buildAssignment()],
    [actionItems[0]?.comments[0], factories.buildComment()],
    [assignedItems[0], factories.buildAssignedItem()],
    [awards[0], factories.buildAward()],
    [quizAttempts[0], factories.buildQuizAttempt()],
  ]) {
    expect(Object.keys(loadedEntity!)).toEqual(expect.arrayContaining(Object.keys(currentEntity!)));
  }
});

it('sends one request for each type of stored mutation, in order', async () => {
  const { api, device } = await launchWithStoredValues();

  await device.worker.pushQueue();

  const requestLines = api.queuedWrites.map(
    ({ method, url }) => `${method} ${url?.replace(/[0-9a-f-]{36}/g, ':id')}`,
  );
  expect(requestLines).toEqual([
    'post /reports',
    'post /reports/:id/participants',
    'patch /reports/:id/participants/:id',
    'post /reports/:id/ideas',
    'patch /reports/:id/ideas/:id',
    'patch /reports/:id',
    'post /reports/:id/complete',
    'delete /reports/:id',
    'post /reports/:id/restore',
    'delete /reports/:id/ideas/:id',
    'delete /reports/:id/participants/:id',
    'post /action-items',
    'patch /action-items/:id',
    'post /action-items/:id/acknowledge',
    'post /action-items/:id/comments',
    'post /action-items/:id/reminders',
    'delete /action-items/:id',
    'post /action-items/:id/restore',
    'post /action-items/:id/moves',
    'post /email-jobs/:id/resend',
    'post /action-items/:id/work-finished',
    'post /quiz-attempts',
    'patch /account',
  ]);
});
