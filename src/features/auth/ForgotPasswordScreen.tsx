import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '@/components/common';
import { useSubmission, useValidatedForm } from '@/components/forms';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useAppSelector } from '@/hooks/useStore';

import { AuthFormScreen } from './AuthFormScreen';
import { createEmailRule } from './credentialRules';
import { FormEmailField } from './FormEmailField';
import { useResetCodeRequest } from './useResetCodeRequest';

export function ForgotPasswordScreen({
  route,
  navigation,
}: ScreenProps<'ForgotPassword'>): ReactNode {
  const { t } = useTranslation();
  const requestCode = useResetCodeRequest();
  const account = useAppSelector((state) => state.session.account);
  const form = useValidatedForm({ email: account?.email ?? route.params?.email ?? '' }, () => ({
    email: createEmailRule(t),
  }));
  const openCodeForm = (email: string): void => navigation.navigate('ResetPassword', { email });
  const submission = useSubmission(form, {
    async save({ email }) {
      await requestCode(email);
      return email;
    },
    message: null,
    isRepeatable: true,
    onSaved: openCodeForm,
  });

  return (
    <AuthFormScreen
      title={t('auth.forgot.title')}
      message={t('auth.forgot.message')}
      submission={submission}
      submitLabel={t('auth.forgot.send')}
    >
      <FormEmailField
        control={form.control}
        name="email"
        readOnly={account !== null}
        onSubmitEditing={submission.submit}
      />
      {/* Android can end the app while the mail is being read. */}
      <TextButton
        label={t('auth.forgot.haveCode')}
        className="self-center"
        onPress={form.handleSubmit(({ email }) => openCodeForm(email))}
      />
    </AuthFormScreen>
  );
}
