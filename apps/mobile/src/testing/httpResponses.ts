import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

export interface StubResponse {
  status: number;
  data?: unknown;
  headers?: Record<string, string>;
}

/** Settles as an axios adapter does: it rejects for a status outside 2xx. */
export async function settleResponse(
  config: InternalAxiosRequestConfig,
  { status, data = '', headers = {} }: StubResponse,
): Promise<AxiosResponse> {
  const response = { status, statusText: '', data, headers, config };
  if (status < 300) return response;
  throw new AxiosError(`status=${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
}

export function rejectWithNetworkError(): Promise<never> {
  return Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK));
}

export function buildErrorResponse(status: number, code: string): StubResponse {
  return { status, data: { code, detail: `code=${code}` } };
}
