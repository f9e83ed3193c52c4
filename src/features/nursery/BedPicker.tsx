import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BoundField } from '@/components/forms';
import { RecordPicker } from '@/components/records';
import type { BedSummary } from '@/db/queries/nursery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRecord } from '@/hooks/useRecord';

export function BedPicker({
  beds,
  ...field
}: BoundField<string | null> & { beds: BedSummary[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <RecordPicker
      {...field}
      label={t('nursery.bed.title')}
      options={beds
        .filter((bed) => !bed.deleted)
        .map(({ id, name, seedlingCount, capacity }) => ({
          value: id,
          label: name,
          icon: 'dots-grid',
          description: t('nursery.bed.occupancy', { seedlingCount, capacity }),
        }))}
      fallbackLabel={useRecord('nurseryBed', field.value)?.name}
      createAction={{
        label: t('nursery.bed.add'),
        onPress: () => navigation.navigate('NurseryBedForm'),
      }}
    />
  );
}
