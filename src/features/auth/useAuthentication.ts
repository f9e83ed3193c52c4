import { registerAccount, startSession, type Credentials } from '@/api/auth';
import { createTokenStore } from '@/api/tokenStore';
import { RuleError } from '@/domain/ruleError';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { signIn } from '@/store/session';

import { useAuthRequest } from './useAuthRequest';

/** Returns a function that registers or signs in, and then opens the account on this phone. */
export function useAuthentication(
  isNewAccount = false,
): (credentials: Credentials) => Promise<void> {
  const { secureStorage } = useServices();
  const dispatch = useAppDispatch();
  const sendRequest = useAuthRequest();
  const openAccountId = useAppSelector((state) => state.session.account?.accountId);
  const sendCredentials = isNewAccount ? registerAccount : startSession;

  return async (credentials) => {
    const { accountId, farmId, ...tokens } = await sendRequest((http) =>
      sendCredentials(http, credentials),
    );
    // The email of a deleted account can be registered again, by anyone.
    if (openAccountId && accountId !== openAccountId)
      throw new RuleError('auth.errors.wrongPassword');
    await createTokenStore(secureStorage, accountId).save(tokens);
    dispatch(signIn({ account: { accountId, farmId, email: credentials.email }, isNewAccount }));
  };
}
