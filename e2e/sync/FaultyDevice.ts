import { getAdapter, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { Mutation } from '@/sync/mutations';
import {
  buildErrorResponse,
  rejectWithNetworkError,
  settleResponse,
} from '@/testing/httpResponses';
import { MemoryStorage } from '@/testing/MemoryStorage';
import { TestDevice } from '@/testing/TestDevice';

import type { Account } from '../../dev/api/accounts';
import { createApiClient } from '../../dev/api/client';

export const NETWORK_FAULTS = [
  'dropRequest',
  'loseResponse',
  'serverError',
  'gatewayTimeout',
  'rateLimit',
  'captivePortal',
] as const;

export type NetworkFault = (typeof NETWORK_FAULTS)[number];

const sendHttpRequest = getAdapter('http');

/** Ignores every write after `remainingWriteCount` keys, as if the process had been killed. */
class CrashingStorage extends MemoryStorage {
  remainingWriteCount = Infinity;
  /** Every mutation that was ever stored. */
  readonly mutationLog: Mutation[] = [];

  get hasCrashed() {
    return this.remainingWriteCount < 0;
  }

  async multiSet(entries: readonly (readonly [string, string])[]) {
    for (const [key, value] of entries) {
      if (--this.remainingWriteCount < 0) return;
      this.values.set(key, value);
      if (key.includes('/mutations/')) this.mutationLog.push(JSON.parse(value));
    }
  }

  async multiRemove(keys: readonly string[]) {
    for (const key of keys) {
      if (--this.remainingWriteCount < 0) return;
      this.values.delete(key);
    }
  }
}

/** A device that talks to the real server through a network and a storage that can fail. */
export class FaultyDevice extends TestDevice {
  declare readonly storage: CrashingStorage;
  isOnline = true;
  /** The fault of each coming request, in order. Undefined lets one through. */
  faults: (NetworkFault | undefined)[] = [];
  /** The ids of the mutations that the server committed, whether or not the device learned it. */
  readonly committedIds = new Set<string>();

  constructor(private readonly apiUrl: string) {
    super({
      apiUrl,
      storage: new CrashingStorage(),
      adapter: (config) => this.sendRequest(config),
    });
  }

  async revokeToken() {
    const token = await this.tokenStorage.getToken();
    await createApiClient(this.apiUrl, token!).POST('/auth/logout');
  }

  clearFaults() {
    this.isOnline = true;
    this.faults = [];
    this.storage.remainingWriteCount = Infinity;
  }

  private async sendRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    if (config.url === '/auth/login') return this.forwardRequest(config);
    if (!this.isOnline || this.storage.hasCrashed) return rejectWithNetworkError();
    switch (this.faults.shift()) {
      case 'dropRequest':
        return rejectWithNetworkError();
      case 'loseResponse':
        return this.forwardRequest(config).then(rejectWithNetworkError, rejectWithNetworkError);
      case 'serverError':
        return settleResponse(config, buildErrorResponse(500, 'internal_error'));
      case 'gatewayTimeout':
        await this.forwardRequest(config).catch(() => undefined);
        return settleResponse(config, { status: 504, data: '<html>Gateway Timeout</html>' });
      case 'rateLimit':
        return settleResponse(config, buildErrorResponse(429, 'rate_limited'));
      case 'captivePortal':
        return settleResponse(config, { status: 200, data: '<html>Accept the terms</html>' });
      case undefined:
        return this.forwardRequest(config);
    }
  }

  private async forwardRequest(config: InternalAxiosRequestConfig) {
    // A reused connection can be one that the server is closing, which would be an unplanned fault.
    config.headers.set('Connection', 'close');
    const response = await sendHttpRequest({ ...config, proxy: false, timeout: 0 });
    const idempotencyKey = config.headers.get('Idempotency-Key');
    if (typeof idempotencyKey === 'string') this.committedIds.add(idempotencyKey);
    return response;
  }
}

/** Returns a device that has signed in as `account` and pulled its data. */
export async function createSignedInDevice(apiUrl: string, account: Account) {
  const device = new FaultyDevice(apiUrl);
  await device.launch();
  await device.signIn(account);
  await device.worker.synchronize();
  return device;
}
