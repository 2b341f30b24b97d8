import { ApiError, hasErrorCode } from '@/services/apiError';
import type { HttpClient } from '@/services/httpClient';
import { selectBlockedChange } from '@/store/selectors/sync';
import { getServerTimeMs } from '@/store/slices/clock';
import { recordConnectionFailure, recordWriteFailure } from '@/store/slices/connection';
import { storeServerResult } from '@/store/slices/data';

import { getRetryDelayMs } from './backoff';
import { createTaskQueue } from './createTaskQueue';
import { PollSchedule } from './PollSchedule';
import { pullChanges, type PullScope } from './pullChanges';
import { pushMutations } from './pushMutations';
import type { ServerResult } from './serverResult';
import type { UserSession } from './UserSession';

const PULL_DEBOUNCE_MS = 400;

/** Decides when to push and pull. Cycles and online-only requests run one at a time. */
export class SyncWorker {
  private readonly session: UserSession;
  private readonly onTokenExpired: () => void;
  private readonly runTask = createTaskQueue();
  private readonly pollSchedule = new PollSchedule();
  private isStarted = false;
  private isForeground = true;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private waitingCycle: Promise<void> | null = null;
  private requestedScope: PullScope | null = null;
  private failureCount = 0;
  private earliestRetryTimeMs = 0;

  constructor(session: UserSession, onTokenExpired: () => void) {
    this.session = session;
    this.onTokenExpired = onTokenExpired;
  }

  start(): void {
    this.isStarted = true;
  }

  stop(): void {
    this.isStarted = false;
    clearTimeout(this.timer);
  }

  /** No timer runs in the background. A write made there is still sent. */
  setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    if (!isForeground) clearTimeout(this.timer);
  }

  /** Sends the queue and pulls shortly after the last write. Calls that overlap share one cycle. */
  pushQueue(): Promise<void> {
    this.waitingCycle ??= this.runTask(() => {
      this.waitingCycle = null;
      return this.runCycle();
    });
    return this.waitingCycle;
  }

  /** Sends the queue, then pulls. Never rejects: a failure goes to the store and is retried. */
  synchronize(scope: PullScope = 'all'): Promise<void> {
    if (this.requestedScope !== 'all') this.requestedScope = scope;
    return this.pushQueue();
  }

  /** Makes a call that needs a connection, and stores the entities that it returns. */
  runRequest<Result extends ServerResult>(
    request: (client: HttpClient) => Promise<Result>,
  ): Promise<Result> {
    return this.runTask(async () => {
      if (this.session.isClosed) throw new ApiError('invalid_token', 'The session has ended');
      try {
        const result = await request(this.session.client);
        this.session.dispatch(storeServerResult(result));
        await this.session.saveCache();
        // The result may call for a faster poll, as a new contribution link does.
        this.scheduleCycle(PULL_DEBOUNCE_MS);
        return result;
      } catch (error) {
        if (hasErrorCode(error, 'invalid_token') && !this.session.isClosed) this.onTokenExpired();
        throw error;
      }
    });
  }

  /** Moves the mutation that keeps failing to "Unsaved changes" and resumes the queue. */
  async skipBlockedMutation(id: string): Promise<void> {
    await this.runTask(async () => {
      const change = selectBlockedChange(this.session.getState());
      // A retry may have succeeded since the user tapped.
      if (change?.id === id) await this.session.rejectMutation(change);
    });
    void this.synchronize();
  }

  private async runCycle(): Promise<void> {
    if (!this.isStarted) return;
    const remainingDelayMs = this.earliestRetryTimeMs - performance.now();
    if (remainingDelayMs > 0) return this.scheduleCycle(remainingDelayMs);
    clearTimeout(this.timer);
    const scope = this.requestedScope;
    this.requestedScope = null;
    try {
      await pushMutations(this.session);
      if (scope) await this.pullChanges(scope);
      this.failureCount = 0;
      if (scope) this.schedulePoll();
      else this.scheduleCycle(PULL_DEBOUNCE_MS);
    } catch (error) {
      await this.handleFailure(error);
    }
  }

  private async pullChanges(scope: PullScope): Promise<void> {
    if (this.session.isClosed) return;
    await pullChanges(this.session, scope);
    this.pollSchedule.recordPull(scope, this.session.getState().data.snapshot);
  }

  private async handleFailure(error: unknown): Promise<void> {
    if (this.session.isClosed) return;
    if (hasErrorCode(error, 'invalid_token')) return this.onTokenExpired();
    let retryAfterMs = 0;
    if (error instanceof ApiError) {
      retryAfterMs = error.retryAfterMs ?? 0;
      await this.recordFailure(error);
    } else {
      console.warn('The sync cycle failed', error);
    }
    this.earliestRetryTimeMs = performance.now() + retryAfterMs;
    this.scheduleCycle(Math.max(retryAfterMs, getRetryDelayMs(++this.failureCount)));
  }

  private async recordFailure({ status }: ApiError): Promise<void> {
    const hasQueue = this.session.getState().data.mutations.length > 0;
    if (!hasQueue || status === null || status === 429) {
      return this.session.dispatch(recordConnectionFailure());
    }
    // The server, or a firewall in front of it, may fail on this one write. A pull tells that from
    // an outage, and keeps the data on screen current.
    try {
      await this.pullChanges('all');
      this.session.dispatch(recordWriteFailure());
    } catch {
      this.session.dispatch(recordConnectionFailure());
    }
  }

  private schedulePoll(): void {
    const { data, clock } = this.session.getState();
    const { delayMs, scope } = this.pollSchedule.getNextPoll(data.snapshot, getServerTimeMs(clock));
    this.scheduleCycle(delayMs, scope);
  }

  private scheduleCycle(delayMs: number, scope: PullScope = 'all'): void {
    clearTimeout(this.timer);
    if (!this.isStarted || !this.isForeground) return;
    this.timer = setTimeout(() => void this.synchronize(scope), delayMs);
  }
}
