import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { readTypedNumber } from '@/components/forms';
import { countSelectedBags, type BagCounts } from '@/db/queries/bagSelection';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import { toBagSelection, type BagSelectionValues } from './bagSelectionForm';

/** Counts the bags that the surrounding form selects, as it is edited. */
export function useSelectedBagCounts(): BagCounts | undefined {
  const { t } = useTranslation();
  const { control } = useFormContext<BagSelectionValues>();
  const selection = useWatch({
    control,
    compute: (values) =>
      toBagSelection({
        ...values,
        firstPosition: readTypedNumber(t, values.firstPosition),
        lastPosition: readTypedNumber(t, values.lastPosition),
      }),
  });
  return useDatabaseQuery(countSelectedBags, selection).data;
}
