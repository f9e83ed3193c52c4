import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmPasswordReset } from '@/api/account';
import { TextButton } from '@/components/common';
import { FormTextField, useSubmission, useValidatedForm } from '@/components/forms';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useErrorHandler } from '@/hooks/useErrorHandler';
import { useFeedback } from '@/hooks/useFeedback';

import { AuthFormScreen } from './AuthFormScreen';
import { createPasswordRule, createResetCodeRule } from './credentialRules';
import { FormPasswordField } from './FormPasswordField';
import { useAuthentication } from './useAuthentication';
import { useAuthRequest } from './useAuthRequest';
import { useResetCodeRequest } from './useResetCodeRequest';

export function ResetPasswordScreen({
  route,
  navigation,
}: ScreenProps<'ResetPassword'>): ReactNode {
  const { t } = useTranslation();
  const { email } = route.params;
  const feedback = useFeedback();
  const handleError = useErrorHandler();
  const sendRequest = useAuthRequest();
  const requestCode = useResetCodeRequest();
  const authenticate = useAuthentication();
  const form = useValidatedForm({ code: '', password: '' }, () => ({
    code: createResetCodeRule(t),
    password: createPasswordRule(t),
  }));
  const submission = useSubmission(form, {
    async save({ code, password }) {
      await sendRequest((http) => confirmPasswordReset(http, { email, code, password }));
      return password;
    },
    errorFields: { 'auth.errors.wrongCode': 'code' },
    message: t('auth.passwordChanged'),
    onSaved(password) {
      // The code works once, so this form closes even if the sign-in fails and must be repeated.
      navigation.popToTop();
      authenticate({ email, password }).catch(handleError);
    },
  });

  function resendCode(): void {
    requestCode(email).then(
      () => feedback.showSuccess(t('auth.reset.resent')),
      (error: unknown) => feedback.showAlert(handleError(error)),
    );
  }

  return (
    <AuthFormScreen
      title={t('auth.reset.title')}
      message={t('auth.reset.message', { email })}
      submission={submission}
      submitLabel={t('auth.reset.submit')}
    >
      <FormTextField
        control={form.control}
        name="code"
        label={t('auth.reset.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormPasswordField
        control={form.control}
        name="password"
        label={t('auth.newPassword')}
        isNewPassword
        onSubmitEditing={submission.submit}
      />
      <TextButton label={t('auth.reset.resend')} className="self-center" onPress={resendCode} />
    </AuthFormScreen>
  );
}
