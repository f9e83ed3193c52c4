import { isAxiosError, isCancel } from 'axios';

import type { components } from '@/types/api.generated';

type Problem = components['schemas']['Problem'];

/** The code of a reply that is not one of the server's problems. */
const PROXY_CODE = 'proxy';

/** A failed request. It holds no request data, so it is safe to report. */
export class ApiError extends Error {
  constructor(
    /** The server's problem code, or `network`, `timeout` or `session_expired`. */
    readonly code: string,
    /** Null when there was no reply. */
    readonly status: number | null = null,
    readonly detail = '',
  ) {
    super(`Request failed with code ${code} and status ${status}`);
    this.name = 'ApiError';
  }

  /** True when the server refused the content, so that sending it again would not help. */
  get isRejection(): boolean {
    // A proxy answers 403 or 404 for reasons of its own, as during a deployment.
    if (this.status === null || this.code === PROXY_CODE) return this.status === 413;
    return this.status >= 400 && this.status < 500 && ![401, 408, 429].includes(this.status);
  }
}

export function hasStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.status === status;
}

export function convertAxiosError(error: unknown): unknown {
  if (!isAxiosError<Partial<Problem> | undefined>(error)) return error;
  if (!error.response) return new ApiError(isCancel(error) ? 'timeout' : 'network');
  const { status, data } = error.response;
  return new ApiError(data?.code ?? PROXY_CODE, status, data?.detail);
}
