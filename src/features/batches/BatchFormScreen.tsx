import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Collapsible, FieldRow, QueryScreen } from '@/components/common';
import {
  FormDateField,
  FormNumberField,
  FormScreen,
  FormTextField,
  useFormDatabase,
  useSubmission,
} from '@/components/forms';
import { FormCropPicker, FormPhotoField } from '@/components/records';
import { saveBatch } from '@/db/commands/batches';
import { getBatchFormContext, type BatchFormContext } from '@/db/queries/batches';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import { useBatchForm } from './useBatchForm';

interface BatchFormProps {
  title: string;
  context: BatchFormContext;
  returnsToCaller: boolean;
}

function BatchForm({ title, context, returnsToCaller }: BatchFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const database = useFormDatabase();
  const { batch, plan } = context;
  const [isNameTyped, setIsNameTyped] = useState(false);
  const form = useBatchForm(context, isNameTyped);
  const submission = useSubmission(form, {
    save: (fields) =>
      database.write((transaction) =>
        saveBatch(transaction, { ...fields, seasonPlanId: plan?.id }, batch?.id),
      ),
    errorFields: {
      'batches.errors.needsSowDate': 'sowDate',
      'batches.errors.transplantBeforeSowing': 'transplantDate',
    },
    onSaved(batchId) {
      if (batch || returnsToCaller) navigation.goBack();
      else navigation.replace('Batch', { batchId });
    },
  });
  const { control } = form;
  const plannedDate = { control, isOptional: true, allowsFuture: true };

  return (
    <FormScreen title={title} submission={submission}>
      <FormCropPicker control={control} name="cropId" />
      <FormTextField
        control={control}
        name="name"
        label={t('common.name')}
        onChangeText={() => setIsNameTyped(true)}
      />
      <FieldRow>
        <FormDateField {...plannedDate} name="sowDate" label={t('batches.sowDate')} />
        <FormDateField {...plannedDate} name="transplantDate" label={t('batches.transplantDate')} />
      </FieldRow>
      <FormNumberField
        control={control}
        name="plannedBags"
        inputMode="numeric"
        label={t('batches.plannedBags')}
      />
      <Collapsible
        title={t('common.moreDetails')}
        subtitle={t('batches.moreDetails')}
        shouldOpen={batch !== null || submission.hasErrorIn('variety', 'seedLot')}
      >
        <FormTextField control={control} name="variety" label={t('batches.variety')} />
        <FormTextField
          control={control}
          name="seedLot"
          autoCapitalize="characters"
          label={t('batches.seedLot')}
        />
        <FormPhotoField control={control} name="photos" ownerId={batch?.id} />
      </Collapsible>
    </FormScreen>
  );
}

export function BatchFormScreen({ route }: ScreenProps<'BatchForm'>): ReactNode {
  const { t } = useTranslation();
  const { returnsToCaller = false, ...ids } = route.params ?? {};
  const contextQuery = useDatabaseQuery(getBatchFormContext, ids);
  const title = t(ids.batchId ? 'batches.edit' : 'common.addBatch');
  return (
    <QueryScreen title={title} query={contextQuery}>
      {(context) => <BatchForm title={title} context={context} returnsToCaller={returnsToCaller} />}
    </QueryScreen>
  );
}
