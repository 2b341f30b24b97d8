import { selectIsOffline, selectLoadStatus } from '@/store/selectors/sync';
import { createContributionLink } from '@/store/thunks/links';
import { enqueueMutation } from '@/store/thunks/sync';
import { buildActionItem, buildAssignment, buildReport } from '@/testing/factories';
import { buildErrorResponse, rejectWithNetworkError } from '@/testing/httpResponses';
import { createSyncedDevice, StubApi } from '@/testing/StubApi';
import { TestDevice } from '@/testing/TestDevice';

import type { MutationInput } from './mutations';

const rename: MutationInput = { type: 'account/update', changes: { displayName: 'Mei' } };

function countRequests(api: StubApi, url: string) {
  return api.requests.filter((request) => request.url === url).length;
}

async function createForegroundDevice(lists?: Parameters<typeof createSyncedDevice>[0]) {
  const { api, device } = await createSyncedDevice(lists);
  device.worker.setForeground(true);
  await device.worker.synchronize();
  api.requests.length = 0;
  return { api, device };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('goes offline 10 s after the API stops answering', async () => {
  const { api, device } = await createSyncedDevice();
  api.handler = ({ timeout }) =>
    new Promise((resolve) => setTimeout(resolve, timeout)).then(rejectWithNetworkError);

  void device.worker.synchronize();
  await jest.advanceTimersByTimeAsync(9_999);
  expect(selectIsOffline(device.state)).toBe(false);
  await jest.advanceTimersByTimeAsync(1);

  expect(selectIsOffline(device.state)).toBe(true);
});

it('doubles the retry delay from 1 s up to 60 s', async () => {
  const { api, device } = await createForegroundDevice();
  const attemptTimes: number[] = [];
  api.handler = () => {
    attemptTimes.push(Date.now());
    return rejectWithNetworkError();
  };
  await device.store.dispatch(enqueueMutation(rename));
  await jest.advanceTimersByTimeAsync(600_000);

  const delays = attemptTimes.slice(1).map((time, index) => time - attemptTimes[index]!);
  expect(delays[0]).toBeGreaterThanOrEqual(1_000);
  expect(delays[0]).toBeLessThanOrEqual(2_000);
  expect(delays.at(-1)).toBeGreaterThanOrEqual(30_000);
  expect(Math.max(...delays)).toBeLessThanOrEqual(60_000);
});

it('makes no request before Retry-After has passed, whatever the trigger', async () => {
  const { api, device } = await createForegroundDevice();
  api.answerWrites({
    ...buildErrorResponse(429, 'rate_limited'),
    headers: { 'retry-after': '90' },
  });
  await device.enqueueMutations(rename);
  api.handler = null;

  await jest.advanceTimersByTimeAsync(89_000);
  await device.worker.synchronize();
  expect(api.requests).toHaveLength(1);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(device.state.data.mutations).toEqual([]);
});

it('pulls once after a burst of writes', async () => {
  const { api, device } = await createForegroundDevice();

  for (let index = 0; index < 5; index++) {
    await device.enqueueMutations(rename);
    await jest.advanceTimersByTimeAsync(100);
  }
  await jest.advanceTimersByTimeAsync(1_000);

  expect(countRequests(api, '/reports')).toBe(1);
});

it('polls every 30 s in the foreground and never in the background', async () => {
  const { api, device } = await createForegroundDevice();

  await jest.advanceTimersByTimeAsync(60_000);
  device.worker.setForeground(false);
  await jest.advanceTimersByTimeAsync(600_000);

  expect(countRequests(api, '/reports')).toBe(2);
});

it('polls only the revisioned lists every 2 s while an email is about to leave', async () => {
  const assignments = [buildAssignment({ lastEmailStatus: 'queued' })];
  const { api } = await createForegroundDevice({ actionItems: [buildActionItem({ assignments })] });

  await jest.advanceTimersByTimeAsync(10_000);

  expect(countRequests(api, '/action-items')).toBe(5);
  expect(countRequests(api, '/awards')).toBe(0);
});

it('returns to polling every 30 s while an email waits for a retry', async () => {
  const assignments = [buildAssignment({ lastEmailStatus: 'queued' })];
  const { api } = await createForegroundDevice({ actionItems: [buildActionItem({ assignments })] });
  await jest.advanceTimersByTimeAsync(60_000);
  api.requests.length = 0;

  await jest.advanceTimersByTimeAsync(300_000);

  expect(countRequests(api, '/action-items')).toBe(10);
});

it('polls every 2 s from the opening of a contribution link until it expires', async () => {
  const { api, device } = await createForegroundDevice();
  const expiresAt = new Date(Date.now() + 10_000).toISOString();
  const report = buildReport({ contributionLink: { url: 'https://example.com/c/1', expiresAt } });
  api.handler = ({ method }) => (method === 'put' ? { status: 200, data: report } : undefined);
  await device.store.dispatch(createContributionLink(report.id));
  api.requests.length = 0;

  await jest.advanceTimersByTimeAsync(30_000);

  expect(countRequests(api, '/reports')).toBe(6);
});

it('reports the first pull as loading, failed and then loaded', async () => {
  const api = new StubApi();
  const device = new TestDevice({ adapter: api.adapter });
  await device.signIn({ email: api.user.email, password: 'password' });
  const statuses = [selectLoadStatus(device.state)];

  for (const handler of [rejectWithNetworkError, null]) {
    api.handler = handler;
    await device.worker.synchronize();
    statuses.push(selectLoadStatus(device.state));
  }

  expect(statuses).toEqual(['loading', 'failed', 'loaded']);
});
