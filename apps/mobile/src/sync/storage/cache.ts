import { sortByPosition } from '@/domain/positions';
import type { ActionItem, Report } from '@/types/api';

import { indexById, type Identified } from '../collections';
import { EMPTY_USER_DATA, type Cursors, type UserData } from '../userData';
import type { Collection, UserStorage } from './UserStorage';

const DOCUMENT_NAMES = ['user', 'assignedItems', 'awards', 'quizAttempts'] as const;
// The JavaScript thread handles touches and renders between two batches.
const WRITE_BATCH_SIZE = 250;

type Documents = Partial<Pick<UserData, (typeof DOCUMENT_NAMES)[number]> & Pick<Cache, 'cursors'>>;

export interface Cache {
  snapshot: UserData;
  /** Null until a pull has finished, and after a failed read: the next pull then loads everything. */
  cursors: Cursors | null;
}

export const EMPTY_CACHE: Cache = { snapshot: EMPTY_USER_DATA, cursors: null };

/** Returns whatever can be read. The server has the rest, so a failed read is not an error. */
export async function readCache(storage: UserStorage, keys: string[]): Promise<Cache> {
  const [reports, actionItems, documents] = await Promise.all([
    storage.readValues<Report>('reports', keys).catch(() => null),
    storage.readValues<ActionItem>('actionItems', keys).catch(() => null),
    storage.readValues<unknown>('documents', keys).catch(() => null),
  ]);
  const { cursors = null, ...lists }: Documents = Object.fromEntries(documents ?? []);
  return {
    snapshot: {
      ...EMPTY_USER_DATA,
      ...lists,
      reports: [...(reports?.values() ?? [])],
      actionItems: sortByPosition([...(actionItems?.values() ?? [])]),
    },
    cursors: reports && actionItems ? cursors : null,
  };
}

async function writeChangedEntities(
  storage: UserStorage,
  collection: Collection,
  previous: Identified[],
  next: Identified[],
): Promise<void> {
  if (previous === next) return;
  const previousById = indexById(previous);
  const changedEntities = next.filter((entity) => entity !== previousById.get(entity.id));
  try {
    for (let index = 0; index < changedEntities.length; index += WRITE_BATCH_SIZE) {
      const batch = changedEntities.slice(index, index + WRITE_BATCH_SIZE);
      await storage.writeValues(collection, [...indexById(batch)]);
    }
  } catch (error) {
    // A partial write would keep the storage full, and then no mutation could be stored.
    const addedIds = changedEntities.map(({ id }) => id).filter((id) => !previousById.has(id));
    await storage.removeValues(collection, addedIds);
    throw error;
  }
  for (const entity of next) previousById.delete(entity.id);
  await storage.removeValues(collection, [...previousById.keys()]);
}

/** Writes what differs between the two caches. The cursors follow the entities that they cover. */
export async function writeCache(
  storage: UserStorage,
  previous: Cache,
  next: Cache,
): Promise<void> {
  // After a failed read, storage may hold cursors for entities that `previous` lacks.
  if (previous.cursors === null) await storage.removeValues('documents', ['cursors']);
  for (const name of ['reports', 'actionItems'] as const) {
    await writeChangedEntities(storage, name, previous.snapshot[name], next.snapshot[name]);
  }
  const changedNames = DOCUMENT_NAMES.filter(
    (name) => previous.snapshot[name] !== next.snapshot[name],
  );
  await storage.writeValues(
    'documents',
    changedNames.map((name) => [name, next.snapshot[name]]),
  );
  if (previous.cursors !== next.cursors) {
    await storage.writeValues('documents', [['cursors', next.cursors]]);
  }
}
