import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';

import type { ActionItem, Report } from '@/types/api';

import { buildUser } from './factories';
import { settleResponse, type StubResponse } from './httpResponses';
import { TestDevice } from './TestDevice';

type Handler = (
  config: InternalAxiosRequestConfig,
) => StubResponse | undefined | Promise<StubResponse | undefined>;

/** Serves fixed lists and accepts every write with a 204, unless `handler` answers first. */
export class StubApi {
  user = buildUser();
  reports: Report[] = [];
  actionItems: ActionItem[] = [];
  handler: Handler | null = null;
  readonly requests: InternalAxiosRequestConfig[] = [];

  readonly adapter: AxiosAdapter = async (config) => {
    this.requests.push(config);
    const response = (await this.handler?.(config)) ?? this.getDefaultResponse(config);
    // Serialized, so that the store never receives an object that it already holds.
    return settleResponse(config, { ...response, data: JSON.stringify(response.data) });
  };

  get queuedWrites(): InternalAxiosRequestConfig[] {
    return this.requests.filter((config) => config.headers.has('Idempotency-Key'));
  }

  /** Answers the queued writes with `response`, and every other request as usual. */
  answerWrites(response: StubResponse): void {
    this.handler = (config) => (config.headers.has('Idempotency-Key') ? response : undefined);
  }

  private getDefaultResponse({ method, url = '' }: InternalAxiosRequestConfig): StubResponse {
    if (url === '/auth/login') return { status: 200, data: { token: 'token', user: this.user } };
    if (method !== 'get') return { status: 204 };
    const bodies: Record<string, unknown> = {
      '/account': this.user,
      '/reports': { items: this.reports, revision: 7, nextPageToken: null },
      '/action-items': { items: this.actionItems, revision: 7, nextPageToken: null },
    };
    return { status: 200, data: bodies[url] ?? [] };
  }
}

/** Returns a device that has signed in and pulled `lists` from a stub. */
export async function createSyncedDevice(
  lists: Partial<Pick<StubApi, 'reports' | 'actionItems'>> = {},
): Promise<{ api: StubApi; device: TestDevice }> {
  const api = Object.assign(new StubApi(), lists);
  const device = new TestDevice({ adapter: api.adapter });
  await device.launch();
  await device.signIn({ email: api.user.email, password: 'password' });
  await device.worker.synchronize();
  api.requests.length = 0;
  return { api, device };
}
