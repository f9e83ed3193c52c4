import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow, QueryScreen } from '@/components/common';
import {
  FormDateField,
  FormNumberField,
  FormScreen,
  readTypedNumber,
  useBoundField,
  useFormDatabase,
  useSubmission,
  type BoundField,
} from '@/components/forms';
import { FormBatchPicker, FormCropPicker, FormPhotoField } from '@/components/records';
import { deleteSowing, saveSowing } from '@/db/commands/nursery';
import { getSowingFormContext, type SowingFormContext } from '@/db/queries/nurseryForms';
import { sumBy } from '@/domain/collections';
import { countRemainingSeedlings } from '@/domain/nursery';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import { BedPicker } from './BedPicker';
import { CapacityWarning } from './CapacityWarning';
import { useSowingForm } from './useSowingForm';

interface SowingFormProps {
  title: string;
  context: SowingFormContext;
  bedId: string | undefined;
}

function SowingForm({ title, context, bedId }: SowingFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const database = useFormDatabase();
  const { sowing, beds } = context;
  const form = useSowingForm(context, bedId);
  const submission = useSubmission(form, {
    save: (fields) => database.write((transaction) => saveSowing(transaction, fields, sowing?.id)),
    errorFields: {
      'nursery.errors.sownCountTooLow': 'sownCount',
      'nursery.errors.cropMismatch': 'batchId',
    },
  });
  const { control } = form;

  const bedField: BoundField<string | null> = useBoundField({ control, name: 'bedId' });
  const bed = beds.find(({ id }) => id === bedField.value);
  const [sownText, lostText] = useWatch({ control, name: ['sownCount', 'lostCount'] });
  const typedCounts = {
    sownCount: readTypedNumber(t, sownText) ?? 0,
    lostCount: readTypedNumber(t, lostText) ?? 0,
    transplantedCount: sowing?.transplantedCount ?? 0,
  };
  const otherSowings = bed?.sowings.filter(({ id }) => id !== sowing?.id) ?? [];
  const seedlingCount = sumBy([...otherSowings, typedCounts], countRemainingSeedlings);
  const countField = { control, inputMode: 'numeric' } as const;

  return (
    <FormScreen
      title={title}
      submission={submission}
      deletion={
        sowing && {
          name: t('nursery.sowing.thisSowing'),
          consequence: t('nursery.sowing.deleteConsequence'),
          command: (transaction) => deleteSowing(transaction, sowing.id),
          // Closes the sowing's own screen too.
          onDeleted: () => navigation.pop(2),
        }
      }
    >
      <BedPicker {...bedField} beds={beds} />
      <FormCropPicker control={control} name="cropId" />
      <FieldRow>
        <FormNumberField {...countField} name="sownCount" label={t('nursery.sowing.sownCount')} />
        {sowing && <FormNumberField {...countField} name="lostCount" label={t('nursery.lost')} />}
        <FormDateField control={control} name="sownDate" label={t('nursery.sowing.sownDate')} />
      </FieldRow>
      {bed && <CapacityWarning capacity={bed.capacity} seedlingCount={seedlingCount} />}
      <FormBatchPicker
        control={control}
        name="batchId"
        isOptional
        statuses={['planning', 'active']}
        hint={t('nursery.sowing.batchHint')}
      />
      <FormPhotoField control={control} name="photos" ownerId={sowing?.id} />
    </FormScreen>
  );
}

export function SowingFormScreen({ route }: ScreenProps<'SowingForm'>): ReactNode {
  const { t } = useTranslation();
  const { seedlingId, batchId, bedId } = route.params ?? {};
  const contextQuery = useDatabaseQuery(getSowingFormContext, seedlingId, batchId);
  const title = t(seedlingId ? 'nursery.sowing.edit' : 'nursery.sowing.add');
  return (
    <QueryScreen title={title} query={contextQuery}>
      {(context) => <SowingForm title={title} context={context} bedId={bedId} />}
    </QueryScreen>
  );
}
