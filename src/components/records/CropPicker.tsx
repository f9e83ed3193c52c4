import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { listCrops } from '@/db/queries/crops';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useRecord } from '@/hooks/useRecord';

import { CropPicture } from '../drawings';
import { useBoundField, type Binding, type BoundField } from '../forms';
import { RecordPicker, type TypedPickerProps } from './RecordPicker';
import { useOwnerAction } from './useOwnerAction';

export function FormCropPicker<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & TypedPickerProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const field: BoundField<string | null> = useBoundField({ control, name });
  const { data: crops = [] } = useDatabaseQuery(listCrops);
  return (
    <RecordPicker
      label={t('common.crop')}
      {...props}
      {...field}
      options={crops.map((crop) => ({
        value: crop.id,
        label: crop.name,
        leading: <CropPicture illustration={crop.illustration} />,
      }))}
      fallbackLabel={useRecord('crop', field.value)?.name}
      createAction={useOwnerAction({
        label: t('crops.add'),
        onPress: () => navigation.navigate('CropCatalog'),
      })}
    />
  );
}
