import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { TextFieldProps } from '@/components/common';
import { FormTextField, type Binding } from '@/components/forms';

export function FormPasswordField<Values extends FieldValues, Output>({
  isNewPassword = false,
  ...props
}: Binding<Values, Output> & TextFieldProps & { isNewPassword?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      secureTextEntry
      hint={isNewPassword ? t('auth.passwordHint') : undefined}
      autoComplete={isNewPassword ? 'new-password' : 'current-password'}
    />
  );
}
