import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ForgotPasswordLink, PasswordCheckScreen, useAccount } from '@/features/auth';

export function SignInAgainScreen(): ReactNode {
  const { t } = useTranslation();
  const { email } = useAccount();
  return (
    <PasswordCheckScreen
      title={t('account.signInAgain.title')}
      message={t('account.signInAgain.message', { email })}
      submitLabel={t('auth.signIn')}
      successMessage={t('account.signInAgain.done')}
    >
      <ForgotPasswordLink />
    </PasswordCheckScreen>
  );
}
