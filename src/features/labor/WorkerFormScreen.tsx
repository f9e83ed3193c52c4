import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  FormMoneyField,
  FormScreen,
  FormTextField,
  RecordLoader,
  useFormDatabase,
  useSubmission,
  useValidatedForm,
} from '@/components/forms';
import { deleteWorker, saveWorker } from '@/db/commands/workers';
import type { Worker } from '@/db/schema';
import { toInputText } from '@/domain/numbers';
import { CENTS_PER_UNIT } from '@/domain/units';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';

function WorkerForm({ worker }: { worker: Worker | null }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const database = useFormDatabase();
  const form = useValidatedForm(
    {
      name: worker?.name ?? '',
      dailyRateCents: toInputText(worker?.dailyRateCents, CENTS_PER_UNIT),
      contact: worker?.contact ?? '',
    },
    (rules) => ({
      name: rules.requiredText(),
      dailyRateCents: rules.requiredNumber({ scale: CENTS_PER_UNIT }),
      contact: rules.optionalText(),
    }),
  );
  const submission = useSubmission(form, {
    save: (fields) => database.write((transaction) => saveWorker(transaction, fields, worker?.id)),
  });
  const { control } = form;

  return (
    <FormScreen
      title={t(worker ? 'labor.editWorker' : 'labor.addWorker')}
      submission={submission}
      deletion={
        worker && {
          name: worker.name,
          consequence: t('labor.deleteConsequence'),
          command: (transaction) => deleteWorker(transaction, worker.id),
          // Closes the worker's own screen too.
          onDeleted: () => navigation.pop(2),
        }
      }
    >
      <FormTextField
        control={control}
        name="name"
        autoCapitalize="words"
        label={t('common.name')}
      />
      <FormMoneyField
        control={control}
        name="dailyRateCents"
        label={t('labor.dailyRate')}
        hint={worker ? t('labor.dailyRateHint') : undefined}
      />
      <FormTextField control={control} name="contact" inputMode="tel" label={t('labor.contact')} />
    </FormScreen>
  );
}

export function WorkerFormScreen({ route }: ScreenProps<'WorkerForm'>): ReactNode {
  return (
    <RecordLoader type="worker" id={route.params?.workerId}>
      {(worker) => <WorkerForm worker={worker} />}
    </RecordLoader>
  );
}
