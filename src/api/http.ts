import axios, { type AxiosInstance } from 'axios';

import type { ServerConnection } from '@/services/network';

import { convertAxiosError } from './errors';

const REQUEST_TIMEOUT_MS = 20_000;

/** Returns a client whose failures are `ApiError`s. */
export function createHttpClient({
  baseUrl,
  adapter,
}: Pick<ServerConnection, 'baseUrl' | 'adapter'>): AxiosInstance {
  const http = axios.create({
    baseURL: baseUrl,
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    // A captive portal's HTML page must fail instead of passing as a reply.
    responseType: 'json',
    transitional: { silentJSONParsing: false },
  });
  // Android reports its own timeout as a plain network error, so a signal must expire before it.
  http.interceptors.request.use((config) => {
    const { timeout = REQUEST_TIMEOUT_MS } = config;
    return Object.assign(config, { signal: AbortSignal.timeout(timeout), timeout: 2 * timeout });
  });
  http.interceptors.response.use(undefined, (error: unknown) =>
    Promise.reject(convertAxiosError(error)),
  );
  return http;
}
