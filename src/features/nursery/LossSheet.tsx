import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet, type SheetStateProps } from '@/components/common';
import { FormNumberField, SubmitButton, useSubmission, useValidatedForm } from '@/components/forms';
import { recordSeedlingLoss } from '@/db/commands/nursery';
import { useDatabase } from '@/hooks/useFarm';

function LossForm({ seedlingId, onSaved }: { seedlingId: string; onSaved: () => void }): ReactNode {
  const { t } = useTranslation();
  const database = useDatabase();
  const form = useValidatedForm({ lostCount: '' }, (rules) => ({
    lostCount: rules.requiredNumber({ isPositive: true }),
  }));
  const submission = useSubmission(form, {
    save: ({ lostCount }) =>
      database.write((transaction) => recordSeedlingLoss(transaction, seedlingId, lostCount)),
    errorFields: { 'nursery.errors.notEnoughSeedlings': 'lostCount' },
    onSaved,
  });
  return (
    <>
      <FormNumberField
        control={form.control}
        name="lostCount"
        inputMode="numeric"
        label={t('nursery.loss.count')}
        hint={t('nursery.loss.hint')}
      />
      <SubmitButton submission={submission} />
    </>
  );
}

export function LossSheet({
  seedlingId,
  isOpen,
  onClose,
}: SheetStateProps & { seedlingId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('nursery.loss.action')}>
      <LossForm seedlingId={seedlingId} onSaved={onClose} />
    </Sheet>
  );
}
