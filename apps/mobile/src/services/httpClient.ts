import { create, type AxiosError, type AxiosInstance, type AxiosResponse } from 'axios';

import type { ErrorCode, QueuedWrite } from '@/types/api';

import { ApiError } from './apiError';

const REQUEST_TIMEOUT_MS = 10_000;

export type HttpClient = AxiosInstance;

/** The client and the idempotency key of one queued write. */
export interface WriteContext {
  client: HttpClient;
  idempotencyKey: string;
}

function isErrorBody(body: unknown): body is { code: ErrorCode; detail: string } {
  return typeof body === 'object' && body !== null && 'code' in body && 'detail' in body;
}

/** A captive portal answers 200 with HTML, which must not count as an accepted write. */
function requireApiResponse(response: AxiosResponse<unknown>): AxiosResponse<unknown> {
  if (response.status === 204 || typeof response.data === 'object') return response;
  throw new ApiError('network_error', `status=${response.status} has a body that is not JSON`);
}

function throwApiError({ message, response }: AxiosError): never {
  if (!response) throw new ApiError('network_error', message);
  const retryAfterSeconds = Number(response.headers['retry-after']);
  const retryAfterMs = retryAfterSeconds > 0 ? retryAfterSeconds * 1000 : null;
  if (!isErrorBody(response.data)) {
    throw new ApiError('network_error', message, response.status, retryAfterMs);
  }
  throw new ApiError(response.data.code, response.data.detail, response.status, retryAfterMs);
}

/** Returns a client whose every failure is an `ApiError`. */
export function createHttpClient(apiUrl: string): HttpClient {
  const client = create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
  client.interceptors.response.use(requireApiResponse, throwApiError);
  return client;
}

export function setBearerToken(client: HttpClient, token: string | null): void {
  client.defaults.headers.common.Authorization = token && `Bearer ${token}`;
}

/** Calls `listener` with the server's time, in epoch milliseconds, after each successful call. */
export function observeServerTime(client: HttpClient, listener: (timeMs: number) => void): void {
  client.interceptors.response.use((response) => {
    const serverTimeMs = Date.parse(String(response.headers.date));
    if (!Number.isNaN(serverTimeMs)) listener(serverTimeMs);
    return response;
  });
}

/** Resolves to the response body, or to undefined for a 204. */
export async function sendWrite<Result>(
  { client, idempotencyKey }: WriteContext,
  method: 'POST' | 'PATCH' | 'DELETE',
  url: string,
  fields: QueuedWrite,
): Promise<Result> {
  const response = await client.request({
    method,
    url,
    headers: { 'Idempotency-Key': idempotencyKey },
    ...(method === 'DELETE' ? { params: fields } : { data: fields }),
  });
  return response.status === 204 ? (undefined as Result) : response.data;
}
