import type { AxiosInstance } from 'axios';

import type { Language } from '@/types/records';

import type { Credentials } from './auth';
import type { ApiClient } from './client';

export async function requestPasswordReset(
  http: AxiosInstance,
  request: { email: string; language: Language },
): Promise<void> {
  await http.post('/auth/password-reset', request);
}

export async function confirmPasswordReset(
  http: AxiosInstance,
  confirmation: Credentials & { code: string },
): Promise<void> {
  await http.post('/auth/password-reset/confirm', confirmation);
}

/** Ends the sessions of the account's other phones. */
export async function changePassword(
  client: ApiClient,
  data: { currentPassword: string; newPassword: string },
): Promise<void> {
  await client.request({ method: 'POST', url: '/auth/password-change', data });
}

export async function deleteAccount(client: ApiClient, data: Credentials): Promise<void> {
  await client.request({ method: 'DELETE', url: '/account', data });
}
