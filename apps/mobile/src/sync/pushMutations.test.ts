import { selectActionItemById, selectReportById } from '@/store/selectors/entities';
import { selectExpiredSessionEmail } from '@/store/selectors/session';
import { selectBlockedChange, selectIsOffline } from '@/store/selectors/sync';
import { enqueueMutation, skipBlockedMutation } from '@/store/thunks/sync';
import { buildActionItem, buildParticipant, buildReport } from '@/testing/factories';
import { buildErrorResponse, rejectWithNetworkError } from '@/testing/httpResponses';
import { createSyncedDevice } from '@/testing/StubApi';
import type { TestDevice } from '@/testing/TestDevice';

import type { MutationInput } from './mutations';

const participant = buildParticipant();
const report = buildReport({ title: 'Picking errors', participants: [participant] });
const item = buildActionItem({ title: 'Label the bins', acknowledged: true });
const move: MutationInput = {
  type: 'actionItem/move',
  actionItemId: item.id,
  toStatus: 'in_progress',
  beforeId: null,
};

function buildIdeaInput(text: string): MutationInput {
  const ids = { reportId: report.id, ideaId: `id of ${text}`, participantId: participant.id };
  return { type: 'idea/create', ...ids, text, sectionLabel: null };
}

const createDevice = () => createSyncedDevice({ reports: [report], actionItems: [item] });

beforeEach(() => jest.useFakeTimers());

it('sends ideas in entry order, one request at a time, while other triggers fire', async () => {
  const { api, device } = await createDevice();
  const concurrentCounts: number[] = [];
  let activeCount = 0;
  api.handler = async ({ method }) => {
    if (method === 'get') return undefined;
    concurrentCounts.push(++activeCount);
    await new Promise((resolve) => setTimeout(resolve, 700));
    activeCount--;
  };
  const texts = ['1', '2', '3', '4', '5'];

  for (const text of texts) {
    void device.store.dispatch(enqueueMutation(buildIdeaInput(text)));
    void device.worker.synchronize();
    void device.worker.synchronize();
    await jest.advanceTimersByTimeAsync(400);
  }
  await jest.runAllTimersAsync();

  expect(api.queuedWrites.map(({ data }) => JSON.parse(data).text)).toEqual(texts);
  expect(concurrentCounts).toEqual([1, 1, 1, 1, 1]);
});

it('removes an accepted mutation from storage and keeps its effect across a restart', async () => {
  const { device } = await createDevice();

  await device.enqueueMutations(move);
  await device.launch();

  expect(device.state.data.mutations).toEqual([]);
  expect(selectActionItemById(device.state, item.id)?.status).toBe('in_progress');
});

it('keeps an accepted mutation in storage until its effect is in the stored cache', async () => {
  const { api, device } = await createDevice();
  api.handler = () => {
    // The process is killed during the next write.
    jest.spyOn(device.storage, 'multiSet').mockReturnValueOnce(new Promise(() => {}));
    return undefined;
  };
  await device.store.dispatch(enqueueMutation(move));
  await jest.advanceTimersByTimeAsync(0);

  await device.launch();

  expect(selectActionItemById(device.state, item.id)?.status).toBe('in_progress');
});

describe('a long queue', () => {
  const texts = Array.from({ length: 51 }, (_, index) => `Idea ${index}`);
  const inputs = texts.map(buildIdeaInput);
  const getIdeaTexts = ({ state }: TestDevice) =>
    selectReportById(state, report.id)?.ideas.map(({ text }) => text);

  it('is acknowledged after its first write and then after every 25', async () => {
    const { device } = await createDevice();
    const queueLengths = new Set<number>();
    device.store.subscribe(() => queueLengths.add(device.state.data.mutations.length));

    await device.enqueueMutations(...inputs);

    expect([...queueLengths]).toEqual([51, 50, 25, 0]);
  });

  it('writes the cached report once per batch', async () => {
    const { device } = await createDevice();
    const multiSet = jest.spyOn(device.storage, 'multiSet');

    await device.enqueueMutations(...inputs);

    const writtenKeys = multiSet.mock.calls.flatMap(([entries]) => entries.map(([key]) => key));
    expect(writtenKeys.filter((key) => key.includes('/reports/'))).toHaveLength(3);
  });

  it('keeps only the unsent mutations when the network fails within a batch', async () => {
    const { api, device } = await createDevice();
    api.handler = () => (api.queuedWrites.length > 10 ? rejectWithNetworkError() : undefined);

    await device.enqueueMutations(...inputs);
    await device.launch();

    expect(device.state.data.mutations).toMatchObject(inputs.slice(10));
    expect(getIdeaTexts(device)).toEqual(texts);
  });

  it('rolls back only the mutation that is rejected within a batch', async () => {
    const { api, device } = await createDevice();
    const rejection = buildErrorResponse(409, 'idea_limit_reached');
    api.handler = ({ data }) => (String(data).includes('"Idea 10"') ? rejection : undefined);

    await device.enqueueMutations(...inputs);

    expect(api.queuedWrites).toHaveLength(51);
    expect(getIdeaTexts(device)).toEqual(texts.filter((text) => text !== 'Idea 10'));
  });

  it('repeats a batch with the same keys after the process is killed within it', async () => {
    const { api, device } = await createDevice();
    api.handler = () => (api.queuedWrites.length > 10 ? new Promise(() => {}) : undefined);
    await device.store.dispatch(enqueueMutation(...inputs));
    await jest.advanceTimersByTimeAsync(0);
    api.handler = null;

    await device.launch();
    await device.worker.pushQueue();

    const keys = api.queuedWrites.map(({ headers }) => headers.get('Idempotency-Key'));
    expect(keys.slice(11, 21)).toEqual(keys.slice(1, 11));
    expect(getIdeaTexts(device)).toEqual(texts);
  });
});

it.each([
  ['a 500', buildErrorResponse(500, 'internal_error')],
  ['a 503', buildErrorResponse(503, 'database_unavailable')],
  ['a 408', buildErrorResponse(408, 'internal_error')],
  ['a 429', buildErrorResponse(429, 'rate_limited')],
  ['a captive portal’s 200', { status: 200, data: '<html>Accept the terms</html>' }],
  ['a proxy’s 403', { status: 403, data: '<html>Blocked</html>' }],
  ['a proxy’s 401', { status: 401, data: '<html>Sign in to Wi-Fi</html>' }],
])('keeps the mutation queued after %s and repeats it with the same key', async (_, response) => {
  const { api, device } = await createDevice();
  api.answerWrites(response);
  await device.enqueueMutations(move);
  expect(device.state.data.mutations).toHaveLength(1);

  api.handler = null;
  await device.worker.synchronize();

  expect(device.state.data.mutations).toEqual([]);
  expect(selectIsOffline(device.state)).toBe(false);
  const keys = api.queuedWrites.map(({ headers }) => headers.get('Idempotency-Key'));
  expect(new Set(keys).size).toBe(1);
});

it('ends the session after a 401 and keeps the queue for the same user', async () => {
  const { api, device } = await createDevice();
  api.answerWrites(buildErrorResponse(401, 'invalid_token'));

  await device.enqueueMutations(move);
  await device.launch();
  expect(selectExpiredSessionEmail(device.state)).toBe(api.user.email);
  await device.signIn({ email: api.user.email, password: 'password' });

  expect(device.state.data.mutations).toMatchObject([move]);
});

it('stores an edit that a screen flushes after the token has expired', async () => {
  const { api, device } = await createDevice();
  api.handler = () => buildErrorResponse(401, 'invalid_token');
  await device.worker.synchronize();

  await device.enqueueMutations(buildIdeaInput('Typed last'));
  api.handler = null;
  await device.signIn({ email: api.user.email, password: 'password' });

  expect(selectReportById(device.state, report.id)?.ideas).toMatchObject([{ text: 'Typed last' }]);
});

it('rolls a losing move back and names the card in a toast', async () => {
  const { api, device } = await createDevice();
  api.answerWrites(buildErrorResponse(409, 'stale_write'));

  await device.enqueueMutations(move);

  expect(selectActionItemById(device.state, item.id)?.status).toBe('todo');
  expect(device.state.toast.current?.message).toBe(
    'Couldn’t move “Label the bins”. It was changed more recently on another device.',
  );
  expect(device.state.unsavedChanges).toEqual([]);
});

it('shows one toast for several rejections and keeps their text across a restart', async () => {
  const { api, device } = await createDevice();
  api.answerWrites(buildErrorResponse(409, 'idea_limit_reached'));

  await device.enqueueMutations(...['A', 'B', 'C'].map(buildIdeaInput));
  expect(device.state.toast.current?.message).toBe(
    'Couldn’t add an idea to “Picking errors”. ' +
      '2 more changes didn’t save either. Your text is in Profile › Unsaved changes.',
  );
  await device.launch();

  expect(device.state.unsavedChanges.map(({ text }) => text)).toEqual(['A', 'B', 'C']);
});

it('keeps a rejected mutation queued until its text can be stored', async () => {
  const { api, device } = await createDevice();
  jest.spyOn(console, 'warn').mockImplementation();
  api.handler = () => {
    jest.spyOn(device.storage, 'multiSet').mockRejectedValue(new Error('SQLITE_FULL'));
    return buildErrorResponse(409, 'idea_limit_reached');
  };

  await device.enqueueMutations(buildIdeaInput('A'));

  expect(device.state.data.mutations).toMatchObject([{ text: 'A' }]);
});

it.each([
  ['server errors', buildErrorResponse(500, 'internal_error')],
  ['refusals by a firewall', { status: 403, data: '<html>Blocked</html>' }],
])('offers to skip a mutation after 10 %s, then sends the rest', async (_, response) => {
  const { api, device } = await createDevice();
  api.handler = ({ url }) => (url?.endsWith('/ideas') ? response : undefined);
  await device.enqueueMutations(buildIdeaInput('A'), move);
  while (api.queuedWrites.length < 9) await device.worker.synchronize();
  expect(selectBlockedChange(device.state)).toBeNull();

  await device.worker.synchronize();
  await device.store.dispatch(skipBlockedMutation(selectBlockedChange(device.state)!.id));
  await device.worker.pushQueue();

  expect(device.state.unsavedChanges).toMatchObject([{ text: 'A' }]);
  expect(device.state.data.mutations).toEqual([]);
});

it('does not offer to skip a mutation while every request fails', async () => {
  const { api, device } = await createDevice();
  api.handler = () => buildErrorResponse(503, 'database_unavailable');
  await device.enqueueMutations(buildIdeaInput('A'));

  while (api.queuedWrites.length < 10) await device.worker.synchronize();

  expect(selectBlockedChange(device.state)).toBeNull();
  expect(selectIsOffline(device.state)).toBe(true);
});
