import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common';
import type { ScreenProps } from '@/hooks/useAppNavigation';

import { AuthLayout } from './AuthLayout';
import { CredentialsForm } from './CredentialsForm';

export function RegisterScreen({ navigation }: ScreenProps<'Register'>): ReactNode {
  const { t } = useTranslation();
  return (
    <AuthLayout title={t('auth.registerTitle')}>
      <CredentialsForm isNewAccount />
      <Button variant="secondary" label={t('auth.haveAccount')} onPress={navigation.goBack} />
    </AuthLayout>
  );
}
