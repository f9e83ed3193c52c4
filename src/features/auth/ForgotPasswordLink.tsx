import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function ForgotPasswordLink({ email = '' }: { email?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <TextButton
      label={t('auth.forgot.link')}
      className="-my-2 self-end px-1"
      onPress={() => navigation.navigate('ForgotPassword', { email })}
    />
  );
}
