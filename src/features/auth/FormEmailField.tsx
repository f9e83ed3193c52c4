import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { TextFieldProps } from '@/components/common';
import { FormTextField, type Binding } from '@/components/forms';

export function FormEmailField<Values extends FieldValues, Output>(
  props: Binding<Values, Output> & Omit<TextFieldProps, 'label'>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      label={t('auth.email')}
      placeholder={t('auth.emailPlaceholder')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
