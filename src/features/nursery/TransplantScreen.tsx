import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { QueryScreen, type PickerOption } from '@/components/common';
import {
  FormDateField,
  FormNumberField,
  readTypedNumber,
  useBoundField,
  useValidatedForm,
  type BoundField,
} from '@/components/forms';
import { RecordPicker } from '@/components/records';
import { transplantSeedlings } from '@/db/commands/nursery';
import { listEmptyBagIds } from '@/db/queries/bagSelection';
import { getTransplantContext, type TransplantContext } from '@/db/queries/nurseryForms';
import { countRemainingSeedlings } from '@/domain/nursery';
import {
  BagSelectionFields,
  buildBagSelectionRules,
  createBagSelectionValues,
  PlantingFormScreen,
  toBagSelection,
  useBatchNameSuggestion,
  usePlantingSubmission,
} from '@/features/batches';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import { SowingHeading } from './SowingOverview';

const NEW_BATCH = 'new';

function TransplantForm({ sowing, openBatches, onlyTunnelId }: TransplantContext): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const suggestName = useBatchNameSuggestion();
  const newBatchName = suggestName(sowing.crop?.name ?? t('common.batch'));
  const remainingCount = countRemainingSeedlings(sowing);
  const form = useValidatedForm(
    {
      ...createBagSelectionValues(onlyTunnelId),
      seedlingCount: String(remainingCount),
      batchId: openBatches.find(({ id }) => id === sowing.batchId)?.id ?? NEW_BATCH,
      plantedOn: today,
    },
    (rules, values) => ({
      ...buildBagSelectionRules(t, rules, values),
      seedlingCount: rules.requiredNumber({ isPositive: true }),
      batchId: rules.requiredChoice<string>(),
      plantedOn: rules.logDate(),
    }),
  );
  const submission = usePlantingSubmission(form, {
    command: async (transaction, output) =>
      transplantSeedlings(transaction, {
        ...output,
        seedlingId: sowing.id,
        batch: output.batchId === NEW_BATCH ? { name: newBatchName } : { id: output.batchId },
        bagIds: await listEmptyBagIds(transaction.db, toBagSelection(output)),
      }),
    errorFields: {
      'nursery.errors.notEnoughSeedlings': 'seedlingCount',
      'batches.errors.transplantBeforeSowing': 'plantedOn',
    },
  });
  const { control } = form;
  const typedCount = readTypedNumber(t, useWatch({ control, name: 'seedlingCount' })) ?? 0;
  const batchField: BoundField<string | null> = useBoundField({ control, name: 'batchId' });
  const batchOptions: PickerOption[] = [
    ...openBatches.map((batch) => ({
      value: batch.id,
      icon: 'sprout' as const,
      label: batch.name,
      description: t(`common.batchStatuses.${batch.status}`),
    })),
    {
      value: NEW_BATCH,
      icon: 'plus',
      label: t('nursery.transplant.newBatch', { name: newBatchName }),
    },
  ];

  return (
    <FormProvider {...form}>
      <PlantingFormScreen
        title={t('nursery.transplant.action')}
        saveLabel={t('batches.assign.action')}
        availablePlantCount={Math.min(typedCount, remainingCount)}
        submission={submission}
      >
        <SowingHeading sowing={sowing} />
        <FormNumberField
          control={control}
          name="seedlingCount"
          inputMode="numeric"
          label={t('nursery.transplant.count')}
          hint={t('nursery.transplant.hint', { remainingCount })}
        />
        <BagSelectionFields />
        <RecordPicker {...batchField} label={t('common.batch')} options={batchOptions} />
        <FormDateField control={control} name="plantedOn" label={t('batches.plantedOn')} />
      </PlantingFormScreen>
    </FormProvider>
  );
}

export function TransplantScreen({ route }: ScreenProps<'Transplant'>): ReactNode {
  const { t } = useTranslation();
  const contextQuery = useDatabaseQuery(getTransplantContext, route.params.seedlingId);
  return (
    <QueryScreen title={t('nursery.transplant.action')} query={contextQuery}>
      {(context) => <TransplantForm {...context} />}
    </QueryScreen>
  );
}
