import { enqueueMutation } from '@/store/thunks/sync';
import { buildActionItem } from '@/testing/factories';
import { rejectWithNetworkError } from '@/testing/httpResponses';
import { createSyncedDevice } from '@/testing/StubApi';
import type { TestDevice } from '@/testing/TestDevice';

const DEVICE_TIME = '2027-03-02T09:00:00.000Z';

async function getEditTime(device: TestDevice, actionItemId: string) {
  await device.store.dispatch(enqueueMutation({ type: 'actionItem/acknowledge', actionItemId }));
  return device.state.data.mutations[0]?.updatedAt;
}

beforeEach(() => jest.useFakeTimers({ now: new Date(DEVICE_TIME) }));

it.each([
  ['corrects a clock that is a day fast', '2027-03-01T09:00:00.000Z', '2027-03-01T09:00:00.000Z'],
  ['ignores the rounding of the Date header', '2027-03-02T08:59:58.000Z', DEVICE_TIME],
])('%s, also after an offline restart', async (_, serverTime, expectedEditTime) => {
  const item = buildActionItem();
  const { api, device } = await createSyncedDevice({ actionItems: [item] });
  const headers = { date: new Date(serverTime).toUTCString() };
  api.handler = ({ url }) => (url === '/awards' ? { status: 200, data: [], headers } : undefined);
  await device.worker.synchronize();
  await jest.advanceTimersByTimeAsync(0);
  api.handler = rejectWithNetworkError;

  await device.launch();

  expect(await getEditTime(device, item.id)).toBe(expectedEditTime);
});

it('dates an edit after the version on screen, even if the clock is behind that', async () => {
  const item = buildActionItem({ updatedAt: '2027-03-02T10:00:00.12+00:00' });
  const { api, device } = await createSyncedDevice({ actionItems: [item] });
  api.handler = rejectWithNetworkError;

  expect(await getEditTime(device, item.id)).toBe('2027-03-02T10:00:00.121Z');
});
