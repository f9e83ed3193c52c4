import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormNumberField, FormScreen, useValidatedForm } from '@/components/forms';
import { createUnplacedPlants } from '@/db/commands/planting';
import { MAX_PLANTS_PER_STEP, type PlantingMethod } from '@/domain/plants';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';

import { PlantingMethodFields } from './PlantingMethodFields';
import { usePlantingSubmission } from './usePlantingSubmission';

export function UnplacedPlantsFormScreen({ route }: ScreenProps<'UnplacedPlantsForm'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const form = useValidatedForm(
    { plantCount: '1', method: 'transplant', plantedOn: today },
    (rules) => ({
      plantCount: rules.requiredNumber({ isPositive: true, max: MAX_PLANTS_PER_STEP }),
      method: rules.anyValue<PlantingMethod>(),
      plantedOn: rules.logDate(),
    }),
  );
  const submission = usePlantingSubmission(form, {
    command: async (transaction, output) => ({
      plantIds: await createUnplacedPlants(transaction, { ...output, ...route.params }),
    }),
  });

  return (
    <FormProvider {...form}>
      <FormScreen title={t('batches.unplaced.add')} submission={submission}>
        <FormNumberField
          control={form.control}
          name="plantCount"
          inputMode="numeric"
          label={t('batches.unplaced.plantCount')}
          hint={t('batches.unplaced.hint')}
        />
        <PlantingMethodFields />
      </FormScreen>
    </FormProvider>
  );
}
