import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { listBatchOptions } from '@/db/queries/pickerOptions';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useRecord } from '@/hooks/useRecord';
import { joinParts } from '@/i18n/formatters';
import type { BatchStatus } from '@/types/records';

import type { PickerOption } from '../common';
import { CropPicture } from '../drawings';
import { useBoundField, type Binding, type BoundField } from '../forms';
import { RecordPicker, type TypedPickerProps } from './RecordPicker';
import { useOwnerAction } from './useOwnerAction';

export function useBatchOptions(
  statuses: BatchStatus[] = ['planning', 'active', 'completed'],
): PickerOption[] {
  const { t } = useTranslation();
  const { data: batches = [] } = useDatabaseQuery(listBatchOptions, statuses);
  return batches.map((batch) => ({
    value: batch.id,
    label: batch.name,
    description: joinParts(batch.cropName, t(`common.batchStatuses.${batch.status}`)),
    leading: <CropPicture illustration={batch.illustration} />,
  }));
}

export function FormBatchPicker<Values extends FieldValues, Output>({
  control,
  name,
  statuses,
  ...props
}: Binding<Values, Output> & TypedPickerProps & { statuses?: BatchStatus[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const field: BoundField<string | null> = useBoundField({ control, name });
  return (
    <RecordPicker
      label={t('common.batch')}
      {...props}
      {...field}
      options={useBatchOptions(statuses)}
      fallbackLabel={useRecord('batch', field.value)?.name}
      createAction={useOwnerAction({
        label: t('common.addBatch'),
        onPress: () => navigation.navigate('BatchForm', { returnsToCaller: true }),
      })}
    />
  );
}
