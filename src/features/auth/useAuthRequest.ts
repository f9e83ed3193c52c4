import type { AxiosInstance } from 'axios';

import { ApiError } from '@/api/errors';
import { createHttpClient } from '@/api/http';
import { RuleError } from '@/domain/ruleError';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import type { AuthErrorCode } from '@/types/features/auth';

type SendAuthRequest = <Result>(send: (http: AxiosInstance) => Promise<Result>) => Promise<Result>;

/** Returns a function that sends a request unless offline, and turns a refusal into a `RuleError`. */
export function useAuthRequest(): SendAuthRequest {
  const { server } = useServices();
  const isOnline = useAppSelector((state) => state.syncStatus.isOnline);
  const isSignedIn = useAppSelector((state) => state.session.account !== null);
  const errorCodes: Partial<Record<string, AuthErrorCode>> = {
    email_taken: 'auth.errors.emailTaken',
    invalid_code: 'auth.errors.wrongCode',
    invalid_credentials: isSignedIn ? 'auth.errors.wrongPassword' : 'auth.errors.wrongCredentials',
    session_expired: 'auth.errors.sessionExpired',
  };

  return async (send) => {
    if (!isOnline) throw new RuleError('auth.errors.offline');
    try {
      return await send(createHttpClient(server));
    } catch (error) {
      const code = error instanceof ApiError && errorCodes[error.code];
      throw code ? new RuleError(code) : error;
    }
  };
}
