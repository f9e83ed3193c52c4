import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  FormChoiceField,
  FormTextField,
  useValidatedForm,
  type ValidatedForm,
} from '@/components/forms';
import { useFarmProfile } from '@/hooks/useFarm';
import { CURRENCY_SYMBOLS } from '@/i18n/formatters';

const CURRENCY_OPTIONS = Object.entries(CURRENCY_SYMBOLS).map(([code, symbol]) => ({
  value: code,
  label: `${code} (${symbol})`,
}));

type FarmForm = ValidatedForm<
  { name: string; currency: string },
  { name: string | null; currency: string }
>;

export function useFarmForm(): FarmForm {
  const { name, currency } = useFarmProfile();
  return useValidatedForm({ name: name ?? '', currency }, (rules) => ({
    name: rules.optionalText(),
    currency: rules.requiredChoice(),
  }));
}

export function FarmFields({ form }: { form: FarmForm }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={t('settings.farmName')}
        placeholder={t('common.defaultFarmName')}
        autoCapitalize="words"
      />
      <FormChoiceField
        control={form.control}
        name="currency"
        variant="select"
        label={t('settings.currency')}
        options={CURRENCY_OPTIONS}
      />
    </>
  );
}
