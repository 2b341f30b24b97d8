import type { AxiosAdapter } from 'axios';

import { createHttpClient } from '@/services/httpClient';
import { createAppStore } from '@/store/createAppStore';
import { loadStore } from '@/store/loadStore';
import { selectIsSignedIn } from '@/store/selectors/session';
import { closeSession } from '@/store/thunks/engine';
import { signIn } from '@/store/thunks/session';
import { enqueueMutation, getSyncWorker } from '@/store/thunks/sync';
import type { AppStore, RootState } from '@/store/types';
import type { MutationInput } from '@/sync/mutations';
import type { SyncWorker } from '@/sync/SyncWorker';
import type { SignInRequest } from '@/types/api';

import { createMemoryTokenStorage, MemoryStorage } from './MemoryStorage';

interface TestDeviceOptions {
  adapter: AxiosAdapter;
  apiUrl?: string;
  storage?: MemoryStorage;
  token?: string;
}

/**
 * The app without its screens: the real store and worker over storage that survives `launch`.
 * The worker starts in the background, so no timer runs until a test calls `setForeground(true)`.
 */
export class TestDevice {
  readonly storage;
  readonly tokenStorage;
  store: AppStore;

  constructor(private readonly options: TestDeviceOptions) {
    this.storage = options.storage ?? new MemoryStorage();
    this.tokenStorage = createMemoryTokenStorage(options.token);
    this.store = this.createStore();
  }

  get state(): RootState {
    return this.store.getState();
  }

  get worker(): SyncWorker {
    return this.store.dispatch(getSyncWorker());
  }

  get isSignedIn(): boolean {
    return selectIsSignedIn(this.state);
  }

  /** Discards everything in memory and loads the app again, without a request. */
  async launch(): Promise<void> {
    this.store.dispatch(closeSession(null));
    this.store = this.createStore();
    await loadStore(this.store);
    if (this.isSignedIn) this.startWorker();
  }

  async signIn({ email, password }: SignInRequest): Promise<void> {
    await this.store.dispatch(signIn({ email, password }));
    this.startWorker();
  }

  /** Enqueues the mutations and waits for the attempt to send them. */
  async enqueueMutations(...inputs: MutationInput[]): Promise<void> {
    await this.store.dispatch(enqueueMutation(...inputs));
    await this.worker.pushQueue();
  }

  private createStore(): AppStore {
    const client = createHttpClient(this.options.apiUrl ?? 'http://localhost');
    client.defaults.adapter = this.options.adapter;
    const { storage, tokenStorage } = this;
    return createAppStore({ client, storage, tokenStorage, createId: () => crypto.randomUUID() });
  }

  private startWorker(): void {
    this.worker.setForeground(false);
    this.worker.start();
  }
}
