import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SubmitButton, useSubmission, useValidatedForm } from '@/components/forms';

import { createEmailRule, createPasswordRule } from './credentialRules';
import { ForgotPasswordLink } from './ForgotPasswordLink';
import { FormEmailField } from './FormEmailField';
import { FormPasswordField } from './FormPasswordField';
import { useAuthentication } from './useAuthentication';

export function CredentialsForm({ isNewAccount }: { isNewAccount: boolean }): ReactNode {
  const { t } = useTranslation();
  const form = useValidatedForm({ email: '', password: '' }, () => ({
    email: createEmailRule(t),
    password: createPasswordRule(t),
  }));
  const submission = useSubmission(form, {
    save: useAuthentication(isNewAccount),
    errorFields: { 'auth.errors.emailTaken': 'email', 'auth.errors.wrongCredentials': 'password' },
    message: null,
    // Signing in replaces the navigator, which closes this form.
    onSaved: () => undefined,
  });
  const email = useWatch({ control: form.control, name: 'email' });

  return (
    <>
      <FormEmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormPasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        isNewPassword={isNewAccount}
        onSubmitEditing={submission.submit}
      />
      {!isNewAccount && <ForgotPasswordLink email={email} />}
      <SubmitButton
        submission={submission}
        label={t(isNewAccount ? 'auth.register' : 'auth.signIn')}
      />
    </>
  );
}
