import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen, useFormDatabase, useSubmission } from '@/components/forms';
import { updateFarm } from '@/db/commands/farm';
import { useFarmProfile } from '@/hooks/useFarm';
import { useLanguage } from '@/hooks/useLanguage';

import { FarmFields, useFarmForm } from './FarmFields';

export function FarmFormScreen(): ReactNode {
  const { t } = useTranslation();
  const database = useFormDatabase();
  const profile = useFarmProfile();
  const [phoneLanguage] = useLanguage();
  const form = useFarmForm();
  const submission = useSubmission(form, {
    save: (fields) =>
      database.write((transaction) =>
        updateFarm(transaction, { ...fields, language: profile.language ?? phoneLanguage }),
      ),
    getConfirmation({ currency }) {
      if (currency === profile.currency) return undefined;
      return {
        title: t('settings.currencyChange.title', { currency }),
        message: t('settings.currencyChange.message'),
        confirmLabel: t('settings.currencyChange.confirm'),
      };
    },
  });
  return (
    <FormScreen title={t('settings.farm')} submission={submission}>
      <FarmFields form={form} />
    </FormScreen>
  );
}
