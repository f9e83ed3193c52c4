import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitButton, useSubmission } from '@/components/forms';
import { updateFarm } from '@/db/commands/farm';
import { FarmFields, useFarmForm } from '@/features/settings';
import { useDatabase } from '@/hooks/useFarm';
import { useLanguage } from '@/hooks/useLanguage';

import { StepLayout, type StepProps } from './StepLayout';

export function FarmStep(props: StepProps): ReactNode {
  const { t } = useTranslation();
  const database = useDatabase();
  const [language] = useLanguage();
  const form = useFarmForm();
  const submission = useSubmission(form, {
    save: (fields) =>
      database.write((transaction) => updateFarm(transaction, { ...fields, language })),
    message: null,
    isRepeatable: true,
    onSaved: props.onNext,
  });
  return (
    <StepLayout
      {...props}
      topic="farm"
      scene="market"
      footer={<SubmitButton submission={submission} label={t('common.continue')} />}
    >
      <FarmFields form={form} />
    </StepLayout>
  );
}
