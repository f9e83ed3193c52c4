import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { useValidatedForm, type ValidatedForm } from '@/components/forms';
import type { BatchFormContext } from '@/db/queries/batches';
import { listCrops } from '@/db/queries/crops';
import { suggestBatchDates } from '@/domain/growth';
import { toInputText } from '@/domain/numbers';
import { NO_PHOTO_CHANGES, type PhotoChanges } from '@/domain/photos';
import { countUnbatchedBags } from '@/domain/seasons';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { CalendarDate } from '@/types/records';

import { useBatchNameSuggestion } from './useBatchNameSuggestion';

type SharedFields = {
  name: string;
  sowDate: CalendarDate | null;
  transplantDate: CalendarDate | null;
  photos: PhotoChanges;
};
type BatchValues = SharedFields & {
  cropId: string | null;
  plannedBags: string;
  variety: string;
  seedLot: string;
};
type BatchOutput = SharedFields & {
  cropId: string;
  plannedBags: number | null;
  variety: string | null;
  seedLot: string | null;
};

/** The state of the batch form. A new batch's name follows its crop until `isNameTyped`. */
export function useBatchForm(
  { batch, crop, plan }: BatchFormContext,
  isNameTyped: boolean,
): ValidatedForm<BatchValues, BatchOutput> {
  const today = useToday();
  const suggestName = useBatchNameSuggestion();
  const { sowDate, transplantDate } =
    batch ?? suggestBatchDates(plan?.startDate, crop?.nurseryDays ?? 0, today);
  const offeredBags = (plan && countUnbatchedBags(plan)) || null;
  const form = useValidatedForm<BatchValues, BatchOutput>(
    {
      cropId: batch?.cropId ?? crop?.id ?? null,
      name: batch?.name ?? (crop ? suggestName(crop.name, plan?.season) : ''),
      sowDate,
      transplantDate,
      plannedBags: toInputText(batch?.plannedBags ?? offeredBags),
      variety: batch?.variety ?? '',
      seedLot: batch?.seedLot ?? '',
      photos: NO_PHOTO_CHANGES,
    },
    (rules) => ({
      cropId: rules.requiredChoice(),
      name: rules.requiredText(),
      sowDate: rules.anyValue(),
      transplantDate: rules.anyValue(),
      plannedBags: rules.optionalNumber({ isPositive: true }),
      variety: rules.optionalText(),
      seedLot: rules.optionalText(),
      photos: rules.anyValue(),
    }),
  );

  const { control, setValue, clearErrors } = form;
  const cropId = useWatch({ control, name: 'cropId' });
  const selectedCrop = useDatabaseQuery(listCrops).data?.find(({ id }) => id === cropId);
  const suggestedName =
    selectedCrop && !batch && !isNameTyped ? suggestName(selectedCrop.name, plan?.season) : null;
  useEffect(() => {
    if (suggestedName === null) return;
    setValue('name', suggestedName);
    clearErrors('name');
  }, [suggestedName, setValue, clearErrors]);
  return form;
}
