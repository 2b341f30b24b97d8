import type { UnknownAction } from '@reduxjs/toolkit';

import type { HttpClient } from '@/services/httpClient';
import { getServerTimeMs } from '@/store/slices/clock';
import {
  acknowledgeMutations,
  appendMutations,
  rejectMutation,
  type Acknowledgement,
} from '@/store/slices/data';
import type { RootState } from '@/store/types';

import { indexById } from './collections';
import { createTaskQueue } from './createTaskQueue';
import { getEditTime } from './editTime';
import type { Mutation, MutationInput } from './mutations';
import { CacheWriter } from './storage/CacheWriter';
import type { StoredState } from './storage/storedState';
import type { UserStorage } from './storage/UserStorage';
import type { UnsavedChange } from './unsavedChange';

interface Dependencies {
  client: HttpClient;
  storage: UserStorage;
  createId: () => string;
  dispatch: (action: UnknownAction) => void;
  getState: () => RootState;
}

/** Keeps one user's part of the store consistent with the device storage. */
export class UserSession {
  readonly client: HttpClient;
  readonly storage: UserStorage;
  readonly getState: () => RootState;
  /** Once closed, the store may belong to another user, so late results must not reach it. */
  isClosed = false;

  private readonly dependencies: Dependencies;
  private readonly runEnqueueTask = createTaskQueue();
  private readonly cacheWriter: CacheWriter;
  private lastSequenceNumber: number;

  constructor(dependencies: Dependencies, storedState: StoredState) {
    this.dependencies = dependencies;
    this.client = dependencies.client;
    this.storage = dependencies.storage;
    this.getState = dependencies.getState;
    this.lastSequenceNumber = storedState.mutations.at(-1)?.sequenceNumber ?? 0;
    this.cacheWriter = new CacheWriter(dependencies.storage, storedState.cache);
  }

  dispatch(action: UnknownAction): void {
    if (!this.isClosed) this.dependencies.dispatch(action);
  }

  /** Stores the mutations in one write and only then shows them. Rejects if that write fails. */
  enqueueMutations(inputs: MutationInput[]): Promise<void> {
    return this.runEnqueueTask(async () => {
      const { data, clock } = this.getState();
      const mutations = inputs.map((input): Mutation => ({
        ...input,
        id: this.dependencies.createId(),
        sequenceNumber: ++this.lastSequenceNumber,
        updatedAt: getEditTime(data.view, input, getServerTimeMs(clock)),
      }));
      await this.storeMutations(mutations);
      this.dispatch(appendMutations(mutations));
    });
  }

  /** Removes accepted mutations from the queue, and from storage after the attempt to cache them. */
  async acknowledgeMutations(acknowledgements: Acknowledgement[]): Promise<void> {
    // A closed session cannot write the cache, so the next one sends these mutations again.
    if (acknowledgements.length === 0 || this.isClosed) return;
    this.dispatch(acknowledgeMutations(acknowledgements));
    await this.saveCache();
    const ids = acknowledgements.map(({ mutation }) => mutation.id);
    await this.storage.removeValues('mutations', ids);
  }

  /** Rolls a mutation back. Its text is stored first, so a crash in between cannot lose it. */
  async rejectMutation(change: UnsavedChange): Promise<void> {
    if (change.text !== '') await this.storage.writeValues('unsavedChanges', [[change.id, change]]);
    await this.storage.removeValues('mutations', [change.id]);
    this.dispatch(rejectMutation(change));
  }

  async saveCache(): Promise<void> {
    if (this.isClosed) return;
    const { snapshot, cursors } = this.getState().data;
    await this.cacheWriter.saveCache({ snapshot, cursors });
  }

  private async storeMutations(mutations: Mutation[]): Promise<void> {
    const mutationsById = indexById(mutations);
    try {
      await this.storage.writeValues('mutations', [...mutationsById]);
    } catch (error) {
      // iOS keeps the values of a failed write in memory and saves them with the next one. The user
      // submits the text again, so the next launch would send it a second time.
      await this.storage.removeValues('mutations', [...mutationsById.keys()]);
      throw error;
    }
  }
}
