import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Collapsible } from '@/components/common';
import {
  FormNumberField,
  FormScreen,
  FormTextField,
  RecordLoader,
  useFormDatabase,
  useSubmission,
  useValidatedForm,
} from '@/components/forms';
import { deleteCrop, saveCrop } from '@/db/commands/crops';
import type { Crop } from '@/db/schema';
import { toInputText } from '@/domain/numbers';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';

const MAX_DAYS = 1000;

function CropForm({ crop }: { crop: Crop | null }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const database = useFormDatabase();
  const form = useValidatedForm(
    {
      name: crop?.name ?? '',
      daysToHarvest: toInputText(crop?.daysToHarvest),
      scientificName: crop?.scientificName ?? '',
      nurseryDays: toInputText(crop?.nurseryDays),
    },
    (rules) => ({
      name: rules.requiredText(),
      daysToHarvest: rules.requiredNumber({ isPositive: true, max: MAX_DAYS }),
      scientificName: rules.optionalText(),
      nurseryDays: rules.optionalNumber({ max: MAX_DAYS }),
    }),
  );
  const submission = useSubmission(form, {
    save: (fields) => database.write((transaction) => saveCrop(transaction, fields, crop?.id)),
  });
  const { control } = form;

  return (
    <FormScreen
      title={t(crop ? 'crops.edit' : 'crops.add')}
      submission={submission}
      deletion={
        crop && {
          name: crop.name,
          consequence: t('crops.deleteConsequence'),
          command: (transaction) => deleteCrop(transaction, crop.id),
          // Closes the crop's own screen too.
          onDeleted: () => navigation.pop(2),
        }
      }
    >
      <FormTextField control={control} name="name" label={t('common.name')} />
      <FormNumberField
        control={control}
        name="daysToHarvest"
        inputMode="numeric"
        label={t('crops.daysToHarvest')}
        hint={t('crops.daysToHarvestHint')}
      />
      <Collapsible
        title={t('common.moreDetails')}
        subtitle={t('crops.moreDetails')}
        shouldOpen={crop !== null || submission.hasErrorIn('scientificName', 'nurseryDays')}
      >
        <FormTextField control={control} name="scientificName" label={t('crops.scientificName')} />
        <FormNumberField
          control={control}
          name="nurseryDays"
          inputMode="numeric"
          label={t('crops.nurseryDays')}
        />
      </Collapsible>
    </FormScreen>
  );
}

export function CropFormScreen({ route }: ScreenProps<'CropForm'>): ReactNode {
  return (
    <RecordLoader type="crop" id={route.params?.cropId}>
      {(crop) => <CropForm crop={crop} />}
    </RecordLoader>
  );
}
