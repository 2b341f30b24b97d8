import type { User } from '@/types/api';

import type { Mutation } from '../mutations';
import type { UnsavedChange } from '../unsavedChange';
import { readCache, type Cache } from './cache';
import { FORMAT_VERSION, type KeyValueStorage } from './keyValueStorage';
import type { UserStorage } from './UserStorage';

const SESSION_USER_KEY = `${FORMAT_VERSION}/sessionUser`;

export interface StoredState {
  cache: Cache;
  mutations: Mutation[];
  unsavedChanges: UnsavedChange[];
  drafts: Record<string, string>;
}

/**
 * Rejects if the queue cannot be read, because later writes would overtake it. Any other unreadable
 * collection is left in storage for the next launch.
 */
export async function readStoredState(storage: UserStorage): Promise<StoredState> {
  const keys = await storage.listKeys();
  const [cache, mutations, unsavedChanges, drafts] = await Promise.all([
    readCache(storage, keys),
    storage.readValues<Mutation>('mutations', keys),
    storage.readValues<UnsavedChange>('unsavedChanges', keys).catch(() => null),
    storage.readValues<string>('drafts', keys).catch(() => null),
  ]);
  return {
    cache,
    mutations: [...mutations.values()].sort((a, b) => a.sequenceNumber - b.sequenceNumber),
    unsavedChanges: [...(unsavedChanges?.values() ?? [])].sort(
      (a, b) =>
        Date.parse(a.editedAt) - Date.parse(b.editedAt) || a.sequenceNumber - b.sequenceNumber,
    ),
    drafts: Object.fromEntries(drafts ?? []),
  };
}

/** Returns the user who signed in last and has not signed out. */
export async function readSessionUser(storage: KeyValueStorage): Promise<User | null> {
  const json = await storage.getItem(SESSION_USER_KEY);
  return json === null ? null : JSON.parse(json);
}

export function writeSessionUser(storage: KeyValueStorage, user: User): Promise<void> {
  return storage.setItem(SESSION_USER_KEY, JSON.stringify(user));
}

export function removeSessionUser(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(SESSION_USER_KEY);
}
