import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormChoiceField, FormDateField } from '@/components/forms';
import type { PlantingMethod } from '@/domain/plants';
import type { CalendarDate } from '@/types/records';

const METHODS: readonly PlantingMethod[] = ['transplant', 'directSowing'];

/** Edits `method` and `plantedOn` of the surrounding `FormProvider`. */
export function PlantingMethodFields(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<{ method: PlantingMethod; plantedOn: CalendarDate }>();
  return (
    <>
      <FormChoiceField
        control={control}
        name="method"
        label={t('batches.assign.method')}
        options={METHODS.map((value) => ({ value, label: t(`batches.assign.methods.${value}`) }))}
      />
      <FormDateField control={control} name="plantedOn" label={t('batches.plantedOn')} />
    </>
  );
}
