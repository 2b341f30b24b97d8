import { selectActionItems, selectReports } from '@/store/selectors/entities';
import { enqueueMutation, saveDraft } from '@/store/thunks/sync';
import { buildActionItem, buildComment, buildIdea, buildReport } from '@/testing/factories';
import { rejectWithNetworkError } from '@/testing/httpResponses';
import { createSyncedDevice, type StubApi } from '@/testing/StubApi';
import type { TestDevice } from '@/testing/TestDevice';

import type { MutationInput } from '../mutations';

const item = buildActionItem();

function buildRename(title: string): MutationInput {
  return { type: 'actionItem/update', actionItemId: item.id, changes: { title } };
}

function failNextRead({ storage }: TestDevice, collection: string) {
  const multiGet = storage.multiGet.bind(storage);
  const spy = jest.spyOn(storage, 'multiGet').mockImplementation(async (keys) => {
    if (!keys[0]?.includes(`/${collection}/`)) return multiGet(keys);
    spy.mockRestore();
    throw new Error('SQLITE_IOERR');
  });
}

/** The next write stores its values and then fails, as on iOS or when storage runs out midway. */
function failAfterNextWrite({ storage }: TestDevice) {
  jest.spyOn(storage, 'multiSet').mockImplementationOnce(async (entries) => {
    for (const [key, value] of entries) storage.values.set(key, value);
    throw new Error('No space left on device');
  });
}

function getSinceRevision(api: StubApi) {
  return api.requests.findLast(({ url }) => url === '/action-items')?.params.sinceRevision;
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

it('loads 10 reports of 500 maximal ideas although no value above 2 MB is readable', async () => {
  const buildIdeas = () => Array.from({ length: 500 }, () => buildIdea({ text: '🔧'.repeat(500) }));
  const reports = Array.from({ length: 10 }, () => buildReport({ ideas: buildIdeas() }));
  const { device } = await createSyncedDevice({ reports });

  await device.launch();

  expect(selectReports(device.state).map(({ ideas }) => ideas.length)).toEqual(Array(10).fill(500));
});

it('opens on cached data and the queue, in order, without a request', async () => {
  const { api, device } = await createSyncedDevice({ actionItems: [item] });
  api.handler = rejectWithNetworkError;
  const renames = Array.from({ length: 12 }, (_, index) => buildRename(`Title ${index}`));
  await device.enqueueMutations(...renames.slice(0, 6));
  await device.launch();
  await device.enqueueMutations(...renames.slice(6));
  api.requests.length = 0;

  await device.launch();

  expect(device.state.data.mutations).toMatchObject(renames);
  expect(selectActionItems(device.state)).toMatchObject([{ title: 'Title 11' }]);
  expect(api.requests).toEqual([]);
});

it('stores several inputs in one write and shows them in one update', async () => {
  const { device } = await createSyncedDevice({ actionItems: [item] });
  device.worker.stop();
  const multiSet = jest.spyOn(device.storage, 'multiSet');
  const queueLengths: number[] = [];
  device.store.subscribe(() => queueLengths.push(device.state.data.mutations.length));

  await device.store.dispatch(enqueueMutation(...['A', 'B', 'C'].map(buildRename)));

  expect(multiSet).toHaveBeenCalledTimes(1);
  expect(queueLengths).toEqual([3]);
});

it('resolves false and shows nothing but a toast if a mutation cannot be stored', async () => {
  const { device } = await createSyncedDevice({ actionItems: [item] });
  jest.spyOn(device.storage, 'multiSet').mockRejectedValueOnce(new Error('SQLITE_FULL'));

  const isStored = await device.store.dispatch(enqueueMutation(buildRename('Renamed')));

  expect(isStored).toBe(false);
  expect(selectActionItems(device.state)).toEqual([item]);
  expect(device.state.toast.current?.message).toMatch(/^Couldn’t save on this phone/);
});

it('does not send a mutation whose failed write left it in storage, as on iOS', async () => {
  const { device } = await createSyncedDevice({ actionItems: [item] });
  failAfterNextWrite(device);
  await device.store.dispatch(enqueueMutation(buildRename('Renamed')));

  await device.launch();

  expect(device.state.data.mutations).toEqual([]);
});

it('still loads the queue when a cached value is too large to read', async () => {
  const comments = Array.from({ length: 2_100 }, () => buildComment({ text: 'a'.repeat(1_000) }));
  const { api, device } = await createSyncedDevice({ actionItems: [{ ...item, comments }] });
  api.handler = rejectWithNetworkError;
  await device.enqueueMutations(buildRename('Renamed'));

  await device.launch();

  expect(device.state.data.mutations).toMatchObject([buildRename('Renamed')]);
});

it('pulls everything again after a failed cache read', async () => {
  const { api, device } = await createSyncedDevice({ actionItems: [item] });
  failNextRead(device, 'actionItems');

  await device.launch();
  await device.worker.synchronize();

  expect(getSinceRevision(api)).toBe(0);
  expect(selectActionItems(device.state)).toEqual([item]);
});

it('does not store a cursor whose entities could not be stored', async () => {
  const { api, device } = await createSyncedDevice();
  const page = { items: [item], revision: 8, nextPageToken: null };
  api.handler = ({ url }) => (url === '/action-items' ? { status: 200, data: page } : undefined);
  jest.spyOn(device.storage, 'multiSet').mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await device.worker.synchronize();

  await device.launch();
  await device.worker.synchronize();

  expect(getSinceRevision(api)).toBe(7);
});

it('frees the storage that a pull took before its write failed', async () => {
  const { api, device } = await createSyncedDevice({ actionItems: [item] });
  const keys = await device.storage.getAllKeys();
  api.actionItems = [{ ...item, title: 'Renamed' }, buildActionItem()];
  failAfterNextWrite(device);

  await device.worker.synchronize();

  expect(await device.storage.getAllKeys()).toEqual(keys);
});

it('pulls everything again after a failed cache read and then a failed write', async () => {
  const { api, device } = await createSyncedDevice({ actionItems: [item] });
  failNextRead(device, 'actionItems');
  await device.launch();
  failAfterNextWrite(device);
  await device.worker.synchronize();

  await device.launch();
  await device.worker.synchronize();

  expect(getSinceRevision(api)).toBe(0);
});

it('leaves storage untouched if the queue cannot be read, so the next launch has it', async () => {
  const { api, device } = await createSyncedDevice({ actionItems: [item] });
  api.handler = rejectWithNetworkError;
  await device.enqueueMutations(buildRename('Renamed'));
  failNextRead(device, 'mutations');

  await device.launch();
  expect(device.isSignedIn).toBe(false);
  await device.launch();

  expect(selectActionItems(device.state)).toMatchObject([{ title: 'Renamed' }]);
});

it('opens although a draft is unreadable', async () => {
  const { device } = await createSyncedDevice({ actionItems: [item] });
  device.store.dispatch(saveDraft('idea:1', 'Half a thou'));
  failNextRead(device, 'drafts');

  await device.launch();

  expect(selectActionItems(device.state)).toEqual([item]);
});

it('keeps a draft across a restart until it is emptied', async () => {
  const { device } = await createSyncedDevice();
  device.store.dispatch(saveDraft('idea:1', 'Half a thou'));
  device.store.dispatch(saveDraft('idea:2', 'Sent'));
  device.store.dispatch(saveDraft('idea:2', ''));

  await device.launch();

  expect(device.state.drafts).toEqual({ 'idea:1': 'Half a thou' });
});
