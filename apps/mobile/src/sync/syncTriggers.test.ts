import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { selectIsOffline } from '@/store/selectors/sync';
import { rejectWithNetworkError } from '@/testing/httpResponses';
import { createSyncedDevice } from '@/testing/StubApi';

import { startSyncTriggers } from './syncTriggers';

/** Returns a device with one queued mutation, just after the API has started to answer again. */
async function createRecoveringDevice() {
  const { api, device } = await createSyncedDevice();
  api.handler = rejectWithNetworkError;
  startSyncTriggers(device.store.dispatch);
  await device.enqueueMutations({ type: 'account/update', changes: { displayName: 'Mei' } });
  api.handler = null;
  return { api, device };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('syncs when NetInfo reports no connection but the API answers', async () => {
  const { device } = await createRecoveringDevice();
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;

  listener({ isConnected: false } as NetInfoState);
  await jest.advanceTimersByTimeAsync(0);

  expect(device.state.data.mutations).toEqual([]);
  expect(selectIsOffline(device.state)).toBe(false);
});

it('syncs when the app returns to the foreground', async () => {
  const { device } = await createRecoveringDevice();
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall!;

  listener('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(device.state.data.mutations).toEqual([]);
  expect(selectIsOffline(device.state)).toBe(false);
});

it('reports the device’s time zone when the account has another', async () => {
  const { api, device } = await createSyncedDevice();
  api.user = { ...api.user, timeZone: 'Antarctica/Troll' };

  startSyncTriggers(device.store.dispatch);
  await jest.advanceTimersByTimeAsync(0);

  expect(api.queuedWrites.map(({ data }) => JSON.parse(data))).toEqual([
    { timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone, updatedAt: api.user.updatedAt },
  ]);
});
