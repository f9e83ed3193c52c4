import type { KeyValueStorage } from '@/services/storage';

import type { AuthResponse } from './auth';

export type Tokens = Pick<AuthResponse, 'accessToken' | 'refreshToken'>;

export interface TokenStore {
  load(): Promise<Tokens | null>;
  save(tokens: Tokens): Promise<void>;
  clear(): Promise<void>;
}

/** The key names the account, so a late request never carries the next account's token. */
export function createTokenStore(secureStorage: KeyValueStorage, accountId: string): TokenStore {
  const key = `tokens.${accountId}`;
  return {
    load: async () => JSON.parse((await secureStorage.getItem(key)) ?? 'null') as Tokens | null,
    save: ({ accessToken, refreshToken }) =>
      secureStorage.setItem(key, JSON.stringify({ accessToken, refreshToken })),
    clear: () => secureStorage.removeItem(key),
  };
}
