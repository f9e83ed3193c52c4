import { registerAccount, startSession, type Credentials } from '@/api/auth';
import { hasStatus } from '@/api/errors';
import { createHttpClient } from '@/api/http';
import { createTokenStore } from '@/api/tokenStore';
import type { Account } from '@/store/session';
import { openLocalFarm, type LocalFarm, type StorageServices } from '@/sync/localFarm';

export interface NodeFarm extends LocalFarm {
  account: Account;
}

/** Registers the account, or signs in if it exists, and opens its local farm on `services`. */
export async function openAccount(
  services: StorageServices,
  credentials: Credentials,
): Promise<NodeFarm> {
  const http = createHttpClient(services.server);
  const { accountId, farmId, ...tokens } = await registerAccount(http, credentials).catch(
    (error: unknown) => {
      if (hasStatus(error, 409)) return startSession(http, credentials);
      throw error;
    },
  );
  await createTokenStore(services.secureStorage, accountId).save(tokens);
  const account = { accountId, farmId, email: credentials.email };
  return { ...(await openLocalFarm(services, account)), account };
}
