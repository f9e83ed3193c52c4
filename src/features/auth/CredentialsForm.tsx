import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField, SubmitButton, useSubmission, useValidatedForm } from '@/components/forms';

import { createEmailRule, createPasswordRule } from './credentialRules';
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

  return (
    <>
      <FormTextField
        control={form.control}
        name="email"
        label={t('auth.email')}
        placeholder={t('auth.emailPlaceholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t('auth.password')}
        hint={isNewAccount ? t('auth.passwordHint') : undefined}
        secureTextEntry
        autoComplete={isNewAccount ? 'new-password' : 'current-password'}
        onSubmitEditing={submission.submit}
      />
      <SubmitButton
        submission={submission}
        label={t(isNewAccount ? 'auth.register' : 'auth.signIn')}
      />
    </>
  );
}
