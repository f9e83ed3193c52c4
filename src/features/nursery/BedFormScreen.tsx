import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  FormNumberField,
  FormScreen,
  FormTextField,
  RecordLoader,
  useFormDatabase,
  useSubmission,
  useValidatedForm,
} from '@/components/forms';
import { deleteBed, saveBed } from '@/db/commands/nursery';
import type { NurseryBed } from '@/db/schema';
import { toInputText } from '@/domain/numbers';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';

function BedForm({ bed }: { bed: NurseryBed | null }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const database = useFormDatabase();
  const form = useValidatedForm(
    { name: bed?.name ?? '', capacity: toInputText(bed?.capacity) },
    (rules) => ({
      name: rules.requiredText(),
      capacity: rules.requiredNumber({ isPositive: true }),
    }),
  );
  const submission = useSubmission(form, {
    save: (fields) => database.write((transaction) => saveBed(transaction, fields, bed?.id)),
  });

  return (
    <FormScreen
      title={t(bed ? 'nursery.bed.edit' : 'nursery.bed.add')}
      submission={submission}
      deletion={
        bed && {
          name: bed.name,
          command: (transaction) => deleteBed(transaction, bed.id),
          // Closes the bed's own screen too.
          onDeleted: () => navigation.pop(2),
        }
      }
    >
      <FormTextField control={form.control} name="name" label={t('common.name')} />
      <FormNumberField
        control={form.control}
        name="capacity"
        inputMode="numeric"
        label={t('nursery.bed.capacity')}
        hint={t('nursery.bed.capacityHint')}
      />
    </FormScreen>
  );
}

export function BedFormScreen({ route }: ScreenProps<'NurseryBedForm'>): ReactNode {
  return (
    <RecordLoader type="nurseryBed" id={route.params?.bedId}>
      {(bed) => <BedForm bed={bed} />}
    </RecordLoader>
  );
}
