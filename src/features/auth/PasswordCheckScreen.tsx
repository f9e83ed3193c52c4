import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSubmission, useValidatedForm } from '@/components/forms';

import { AuthFormScreen } from './AuthFormScreen';
import { createPasswordRule } from './credentialRules';
import { FormPasswordField } from './FormPasswordField';
import { useAccount } from './useAccount';
import { useAuthentication } from './useAuthentication';

interface PasswordCheckScreenProps extends PropsWithChildren {
  title: string;
  message: string;
  submitLabel: string;
  successMessage: string;
  onVerified?: () => Promise<void>;
}

/** Signs in to the open account again, which proves its password and keeps the local farm. */
export function PasswordCheckScreen({
  successMessage,
  onVerified,
  children,
  ...texts
}: PasswordCheckScreenProps): ReactNode {
  const { t } = useTranslation();
  const { email } = useAccount();
  const authenticate = useAuthentication();
  const form = useValidatedForm({ password: '' }, () => ({ password: createPasswordRule(t) }));
  const submission = useSubmission(form, {
    async save({ password }) {
      await authenticate({ email, password });
      await onVerified?.();
    },
    errorFields: { 'auth.errors.wrongPassword': 'password' },
    message: successMessage,
  });

  return (
    <AuthFormScreen {...texts} submission={submission}>
      <FormPasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        onSubmitEditing={submission.submit}
      />
      {children}
    </AuthFormScreen>
  );
}
