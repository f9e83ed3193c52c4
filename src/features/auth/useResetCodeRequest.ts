import { requestPasswordReset } from '@/api/account';
import { useLanguage } from '@/hooks/useLanguage';

import { useAuthRequest } from './useAuthRequest';

/** Returns a function that has a reset code mailed to `email`, in the app's language. */
export function useResetCodeRequest(): (email: string) => Promise<void> {
  const [language] = useLanguage();
  const sendRequest = useAuthRequest();
  return (email) => sendRequest((http) => requestPasswordReset(http, { email, language }));
}
