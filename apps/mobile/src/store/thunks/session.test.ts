import type { MutationInput } from '@/sync/mutations';
import { buildActionItem } from '@/testing/factories';
import { buildErrorResponse, rejectWithNetworkError } from '@/testing/httpResponses';
import { createSyncedDevice, type StubApi } from '@/testing/StubApi';
import type { TestDevice } from '@/testing/TestDevice';

import { selectActionItems } from '../selectors/entities';
import { updatePreferences } from '../slices/preferences';
import { showToast } from '../slices/toast';
import { requestPasswordReset, signOut } from './session';
import { saveDraft } from './sync';

const item = buildActionItem();
const rename: MutationInput = { type: 'account/update', changes: { displayName: 'Mei' } };

function signInAsOtherUser(api: StubApi, device: TestDevice) {
  api.user = { ...api.user, id: 'user-2', email: 'omar@example.com' };
  return device.signIn({ email: api.user.email, password: 'password' });
}

/** Returns a device on Sign in that still holds the first user's cache and one mutation. */
async function createExpiredDevice() {
  const { api, device } = await createSyncedDevice({ actionItems: [item] });
  api.answerWrites(buildErrorResponse(401, 'invalid_token'));
  await device.enqueueMutations(rename);
  api.handler = null;
  return { api, device };
}

it('removes the user’s data at an offline sign-out and ignores later writes', async () => {
  const { api, device } = await createSyncedDevice({ actionItems: [item] });
  api.handler = rejectWithNetworkError;
  await device.enqueueMutations(rename);
  device.store.dispatch(updatePreferences({ theme: 'dark', readArticleIds: ['rules'] }));

  await device.store.dispatch(signOut());
  device.store.dispatch(saveDraft('idea:1', 'Flushed by a closing screen'));

  expect((await device.storage.getAllKeys()).filter((key) => key.startsWith('v1/'))).toEqual([]);
  expect(await device.tokenStorage.getToken()).toBeNull();
  expect(device.state.preferences).toMatchObject({ theme: 'dark', readArticleIds: [] });
});

it('removes the toast at sign-out, because its text and its action are the user’s', async () => {
  const { device } = await createSyncedDevice();
  const action = { label: 'Undo', onPress: jest.fn() };
  device.store.dispatch(showToast({ message: 'Deleted “Label the bins”', action }));

  await device.store.dispatch(signOut());

  expect(device.state.toast.current).toBeNull();
});

it('sends the token with the request that revokes it', async () => {
  const { api, device } = await createSyncedDevice();

  await device.store.dispatch(signOut());

  expect(api.requests).toMatchObject([
    { url: '/auth/logout', headers: { Authorization: 'Bearer token' } },
  ]);
});

it('drops a pull that finishes after another user has signed in', async () => {
  const { api, device } = await createSyncedDevice({ actionItems: [item] });
  api.handler = async ({ url }) => {
    if (url !== '/action-items') return undefined;
    await device.store.dispatch(signOut());
    await signInAsOtherUser(api, device);
    return undefined;
  };

  await device.worker.synchronize();

  expect(device.state.session.userId).toBe('user-2');
  expect(selectActionItems(device.state)).toEqual([]);
});

it('sends no token after a sign-out', async () => {
  const { api, device } = await createSyncedDevice();
  await device.store.dispatch(signOut());

  await device.store.dispatch(requestPasswordReset({ email: 'omar@example.com' }));

  expect(api.requests.at(-1)!.headers.toJSON()).not.toHaveProperty('Authorization');
});

it('gives another user neither the cache nor the queue of an expired session', async () => {
  const { api, device } = await createExpiredDevice();

  await signInAsOtherUser(api, device);

  expect(device.state.data).toMatchObject({ mutations: [], view: { actionItems: [] } });
});

it('gives another user the theme of an expired session but no other preference', async () => {
  const { api, device } = await createExpiredDevice();
  device.store.dispatch(updatePreferences({ theme: 'dark', readArticleIds: ['rules'] }));

  await signInAsOtherUser(api, device);

  expect(device.state.preferences).toMatchObject({ theme: 'dark', readArticleIds: [] });
});

it('does not pair the previous token with the next user if a sign-in is interrupted', async () => {
  const { api, device } = await createExpiredDevice();
  await device.tokenStorage.setToken('token whose deletion failed');
  jest.spyOn(device.tokenStorage, 'setToken').mockRejectedValue(new Error('Keychain locked'));
  await expect(signInAsOtherUser(api, device)).rejects.toThrow('Keychain locked');

  await device.launch();

  expect(device.isSignedIn).toBe(false);
});
