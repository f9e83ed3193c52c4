import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common';
import {
  FormDateField,
  FormScreen,
  RecordLoader,
  useFormDatabase,
  useSubmission,
  useValidatedForm,
} from '@/components/forms';
import { setPlantingDate } from '@/db/commands/plantingDates';
import type { Plant } from '@/db/schema';
import type { ScreenProps } from '@/hooks/useAppNavigation';

interface PlantingDateFormProps {
  plantIds: string[];
  firstPlant: Plant;
}

function PlantingDateForm({ plantIds, firstPlant }: PlantingDateFormProps): ReactNode {
  const { t } = useTranslation();
  const database = useFormDatabase();
  const count = plantIds.length;
  const form = useValidatedForm({ plantedOn: firstPlant.plantedOn }, (rules) => ({
    plantedOn: rules.logDate(),
  }));
  const submission = useSubmission(form, {
    save: ({ plantedOn }) =>
      database.write((transaction) => setPlantingDate(transaction, plantIds, plantedOn)),
    errorFields: { 'plants.errors.plantedAfterChange': 'plantedOn' },
  });

  return (
    <FormScreen title={t('plants.plantingDate.title')} submission={submission}>
      <ListRow
        icon="sprout"
        title={count === 1 ? firstPlant.code : t('common.plantCount', { count })}
      />
      <FormDateField
        control={form.control}
        name="plantedOn"
        label={t('batches.plantedOn')}
        hint={t('plants.plantingDate.hint')}
      />
    </FormScreen>
  );
}

export function PlantingDateFormScreen({ route }: ScreenProps<'PlantingDateForm'>): ReactNode {
  const { plantIds } = route.params;
  return (
    <RecordLoader type="plant" id={plantIds[0]}>
      {(plant) => plant && <PlantingDateForm plantIds={plantIds} firstPlant={plant} />}
    </RecordLoader>
  );
}
