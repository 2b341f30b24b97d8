import { buildActionItem } from '@/testing/factories';
import { MemoryStorage } from '@/testing/MemoryStorage';

import { EMPTY_USER_DATA } from '../userData';
import { EMPTY_CACHE, readCache, type Cache } from './cache';
import { CacheWriter } from './CacheWriter';
import { UserStorage } from './UserStorage';

function buildCache(itemCount: number): Cache {
  const actionItems = Array.from({ length: itemCount }, () => buildActionItem());
  return { snapshot: { ...EMPTY_USER_DATA, actionItems }, cursors: { reports: 1, actionItems: 1 } };
}

function createWriterOnFullStorage() {
  const deviceStorage = new MemoryStorage();
  const storage = new UserStorage(deviceStorage, 'user');
  return {
    writer: new CacheWriter(storage, EMPTY_CACHE),
    multiSet: jest.spyOn(deviceStorage, 'multiSet').mockRejectedValue(new Error('SQLITE_FULL')),
    readStoredCache: async () => readCache(storage, await storage.listKeys()),
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation();
});

it('writes again at once after a single failure', async () => {
  const { writer, multiSet, readStoredCache } = createWriterOnFullStorage();
  const cache = buildCache(1);
  await writer.saveCache(cache);
  multiSet.mockRestore();

  await writer.saveCache(cache);

  expect(await readStoredCache()).toEqual(cache);
});

it('stops writing after two failures in a row', async () => {
  const { writer, multiSet } = createWriterOnFullStorage();

  for (let index = 0; index < 10; index += 1) await writer.saveCache(buildCache(1));

  expect(multiSet).toHaveBeenCalledTimes(2);
});

it('writes what it skipped five minutes later', async () => {
  const { writer, multiSet, readStoredCache } = createWriterOnFullStorage();
  const cache = buildCache(1);
  for (let index = 0; index < 3; index += 1) await writer.saveCache(cache);
  multiSet.mockRestore();
  jest.advanceTimersByTime(5 * 60_000);

  await writer.saveCache(cache);

  expect(await readStoredCache()).toEqual(cache);
});

it('serializes no further entities once a batch has failed', async () => {
  const { writer, multiSet } = createWriterOnFullStorage();

  await writer.saveCache(buildCache(600));

  expect(multiSet.mock.calls.map(([entries]) => entries.length)).toEqual([250]);
});
