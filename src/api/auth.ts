import type { AxiosInstance } from 'axios';

import type { components } from '@/types/api.generated';

export type Credentials = components['schemas']['Credentials'];
export type AuthResponse = components['schemas']['AuthResponse'];

export async function registerAccount(
  http: AxiosInstance,
  credentials: Credentials,
): Promise<AuthResponse> {
  return (await http.post<AuthResponse>('/auth/register', credentials)).data;
}

export async function startSession(
  http: AxiosInstance,
  credentials: Credentials,
): Promise<AuthResponse> {
  return (await http.post<AuthResponse>('/auth/login', credentials)).data;
}

export async function refreshSession(
  http: AxiosInstance,
  refreshToken: string,
): Promise<AuthResponse> {
  return (await http.post<AuthResponse>('/auth/refresh', { refreshToken })).data;
}

export async function endSession(http: AxiosInstance, refreshToken: string): Promise<void> {
  await http.post('/auth/logout', { refreshToken });
}
