import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { changePassword } from '@/api/account';
import { useSubmission, useValidatedForm } from '@/components/forms';
import {
  AuthFormScreen,
  createPasswordRule,
  ForgotPasswordLink,
  FormPasswordField,
  useAuthRequest,
} from '@/features/auth';
import { useFarmSession } from '@/hooks/useFarm';

export function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const { client } = useFarmSession();
  const sendRequest = useAuthRequest();
  const form = useValidatedForm({ currentPassword: '', newPassword: '' }, () => ({
    currentPassword: createPasswordRule(t),
    newPassword: createPasswordRule(t),
  }));
  const submission = useSubmission(form, {
    save: (passwords) => sendRequest(() => changePassword(client, passwords)),
    errorFields: { 'auth.errors.wrongPassword': 'currentPassword' },
    message: t('auth.passwordChanged'),
  });

  return (
    <AuthFormScreen
      title={t('account.changePassword.title')}
      message={t('account.changePassword.message')}
      submission={submission}
      submitLabel={t('account.changePassword.title')}
    >
      <FormPasswordField
        control={form.control}
        name="currentPassword"
        label={t('account.changePassword.current')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormPasswordField
        control={form.control}
        name="newPassword"
        label={t('auth.newPassword')}
        isNewPassword
        onSubmitEditing={submission.submit}
      />
      <ForgotPasswordLink />
    </AuthFormScreen>
  );
}
