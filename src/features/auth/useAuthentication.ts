import { registerAccount, startSession, type Credentials } from '@/api/auth';
import { hasStatus } from '@/api/errors';
import { createHttpClient } from '@/api/http';
import { createTokenStore } from '@/api/tokenStore';
import { RuleError } from '@/domain/ruleError';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { signIn } from '@/store/session';

/** Returns a function that registers or signs in, and then opens the account on this phone. */
export function useAuthentication(
  isNewAccount: boolean,
): (credentials: Credentials) => Promise<void> {
  const { server, secureStorage } = useServices();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector((state) => state.syncStatus.isOnline);
  const sendCredentials = isNewAccount ? registerAccount : startSession;

  return async (credentials) => {
    if (!isOnline) throw new RuleError('auth.errors.offline');
    try {
      const { accountId, farmId, ...tokens } = await sendCredentials(
        createHttpClient(server),
        credentials,
      );
      await createTokenStore(secureStorage, accountId).save(tokens);
      dispatch(signIn({ account: { accountId, farmId, email: credentials.email }, isNewAccount }));
    } catch (error) {
      if (hasStatus(error, 409)) throw new RuleError('auth.errors.emailTaken');
      if (hasStatus(error, 401)) throw new RuleError('auth.errors.wrongCredentials');
      throw error;
    }
  };
}
