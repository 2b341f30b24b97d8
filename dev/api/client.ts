import createClient, { type Client } from 'openapi-fetch';

import type { components, paths } from '@/types/api.generated';

export type ApiClient = Client<paths>;
export type Schemas = components['schemas'];

/** Creates a typed client whose calls throw on any status outside 2xx. */
export function createApiClient(apiUrl: string, token?: string): ApiClient {
  const client = createClient<paths>({
    baseUrl: apiUrl,
    // A reused connection can be one that the server is closing, which fails the request.
    headers: { Connection: 'close', Authorization: token && `Bearer ${token}` },
  });
  client.use({
    async onResponse({ request, response }) {
      if (response.ok) return;
      const body = await response.text();
      throw new Error(`${request.method} ${request.url} answered ${response.status}: ${body}`);
    },
  });
  return client;
}

export async function getData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await call;
  if (data === undefined) throw new Error('The response has no body');
  return data;
}
