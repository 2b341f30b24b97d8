import type { ErrorCode } from '@/types/api';

/** `network_error` also covers a timeout and a response that did not come from the API. */
export type ApiErrorCode = ErrorCode | 'network_error';

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly status: number | null;
  readonly retryAfterMs: number | null;

  constructor(
    code: ApiErrorCode,
    detail: string,
    status: number | null = null,
    retryAfterMs: number | null = null,
  ) {
    super(detail);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.retryAfterMs = retryAfterMs;
  }

  get isServerError(): boolean {
    return this.status !== null && this.status >= 500;
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
