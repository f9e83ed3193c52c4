import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common';
import { useValidatedForm } from '@/components/forms';
import { FormBatchPicker } from '@/components/records';
import { plantBags } from '@/db/commands/planting';
import {
  getPlantingDefaults,
  listEmptyBagIds,
  type PlantingDefaults,
} from '@/db/queries/bagSelection';
import type { PlantingMethod } from '@/domain/plants';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import { BagSelectionFields } from './BagSelectionFields';
import {
  buildBagSelectionRules,
  createBagSelectionValues,
  toBagSelection,
} from './bagSelectionForm';
import { PlantingFormScreen } from './PlantingFormScreen';
import { PlantingMethodFields } from './PlantingMethodFields';
import { usePlantingSubmission } from './usePlantingSubmission';

function AssignBagsForm({
  batchId,
  tunnelId,
  bagIds,
}: PlantingDefaults & { bagIds?: string[] }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const form = useValidatedForm(
    {
      ...createBagSelectionValues(tunnelId, bagIds),
      batchId,
      method: 'transplant',
      plantedOn: today,
    },
    (rules, values) => ({
      ...buildBagSelectionRules(t, rules, values),
      batchId: rules.requiredChoice<string>(),
      method: rules.anyValue<PlantingMethod>(),
      plantedOn: rules.logDate(),
    }),
  );
  const submission = usePlantingSubmission(form, {
    command: async (transaction, output) =>
      plantBags(transaction, {
        ...output,
        bagIds: await listEmptyBagIds(transaction.db, toBagSelection(output)),
      }),
  });

  return (
    <FormProvider {...form}>
      <PlantingFormScreen
        title={t('batches.assign.title')}
        saveLabel={t('batches.assign.action')}
        submission={submission}
      >
        <FormBatchPicker control={form.control} name="batchId" statuses={['planning', 'active']} />
        <BagSelectionFields />
        <PlantingMethodFields />
      </PlantingFormScreen>
    </FormProvider>
  );
}

export function AssignBagsScreen({ route }: ScreenProps<'AssignBags'>): ReactNode {
  const { t } = useTranslation();
  const defaultsQuery = useDatabaseQuery(getPlantingDefaults, route.params);
  return (
    <QueryScreen title={t('batches.assign.title')} query={defaultsQuery}>
      {(defaults) => <AssignBagsForm {...defaults} bagIds={route.params.bagIds} />}
    </QueryScreen>
  );
}
