import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen, readTypedNumber, type FormScreenProps } from '@/components/forms';
import { calculateBagFill } from '@/domain/batches';

import type { BagSelectionValues } from './bagSelectionForm';
import { useSelectedBagCounts } from './useSelectedBagCounts';

interface PlantingFormScreenProps extends Omit<FormScreenProps, 'summary'> {
  /** Undefined when the form creates as many plants as the bags hold. */
  availablePlantCount?: number;
}

/** A form screen that says how many plants and bags saving affects. It needs a `FormProvider`. */
export function PlantingFormScreen({
  availablePlantCount,
  ...props
}: PlantingFormScreenProps): ReactNode {
  const { t } = useTranslation();
  const emptyCount = useSelectedBagCounts()?.emptyCount ?? 0;
  const input = useWatch<BagSelectionValues, 'plantsPerBag'>({ name: 'plantsPerBag' });
  const plantsPerBag = readTypedNumber(t, input);
  const fill = plantsPerBag
    ? calculateBagFill(emptyCount, plantsPerBag, availablePlantCount)
    : null;
  const summary = fill?.plantCount
    ? t('batches.selection.summary', {
        plants: t('common.plantCount', { count: fill.plantCount }),
        bags: t('common.bagCount', { count: fill.bagCount }),
      })
    : undefined;
  return <FormScreen {...props} summary={summary} />;
}
