import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { useValidatedForm, type ValidatedForm } from '@/components/forms';
import type { SowingInput } from '@/db/commands/nursery';
import type { SowingFormContext } from '@/db/queries/nurseryForms';
import { toInputText } from '@/domain/numbers';
import { NO_PHOTO_CHANGES, type PhotoChanges } from '@/domain/photos';
import { useToday } from '@/hooks/useClock';
import { useRecord } from '@/hooks/useRecord';
import type { CalendarDate } from '@/types/records';

type SowingValues = {
  bedId: string | null;
  cropId: string | null;
  batchId: string | null;
  sownCount: string;
  lostCount: string;
  sownDate: CalendarDate;
  photos: PhotoChanges;
};

/** The state of the sowing form. Choosing a batch fills in an empty crop. */
export function useSowingForm(
  { sowing, batch, beds }: SowingFormContext,
  bedId: string | undefined,
): ValidatedForm<SowingValues, Required<SowingInput>> {
  const today = useToday();
  const onlyBedId = beds.length === 1 ? beds.find((bed) => !bed.deleted)?.id : undefined;
  const form = useValidatedForm<SowingValues, Required<SowingInput>>(
    {
      bedId: sowing?.bedId ?? bedId ?? onlyBedId ?? null,
      cropId: sowing?.cropId ?? batch?.cropId ?? null,
      batchId: sowing?.batchId ?? batch?.id ?? null,
      sownCount: toInputText(sowing?.sownCount ?? batch?.plannedBags),
      lostCount: toInputText(sowing?.lostCount ?? 0),
      sownDate: sowing?.sownDate ?? today,
      photos: NO_PHOTO_CHANGES,
    },
    (rules) => ({
      bedId: rules.requiredChoice(),
      cropId: rules.requiredChoice(),
      batchId: rules.anyValue(),
      sownCount: rules.requiredNumber({ isPositive: true }),
      lostCount: rules.requiredNumber(),
      sownDate: rules.logDate(),
      photos: rules.anyValue(),
    }),
  );

  const { control, getValues, setValue } = form;
  const batchCropId = useRecord('batch', useWatch({ control, name: 'batchId' }))?.cropId;
  useEffect(() => {
    if (batchCropId && !getValues('cropId'))
      setValue('cropId', batchCropId, { shouldValidate: true });
  }, [batchCropId, getValues, setValue]);
  return form;
}
