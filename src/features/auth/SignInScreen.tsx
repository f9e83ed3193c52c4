import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common';
import type { ScreenProps } from '@/hooks/useAppNavigation';

import { AuthLayout } from './AuthLayout';
import { CredentialsForm } from './CredentialsForm';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  return (
    <AuthLayout title={t('common.appName')}>
      <CredentialsForm isNewAccount={false} />
      <Button
        variant="secondary"
        label={t('auth.createAccount')}
        onPress={() => navigation.navigate('Register')}
      />
    </AuthLayout>
  );
}
