import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ButtonField } from '@/components/common';
import { useBoundField, type Binding, type BoundField } from '@/components/forms';
import { PlantPickerSheet } from '@/components/records';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useRecord } from '@/hooks/useRecord';

/** The value is a plant id, or `null`. */
export function FormPlantPicker<Values extends FieldValues, Output>(
  binding: Binding<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  const field: BoundField<string | null> = useBoundField(binding);
  const plant = useRecord('plant', field.value);
  const sheet = useDisclosure();
  return (
    <View>
      <ButtonField
        label={t('common.plant')}
        error={field.error}
        valueText={plant?.code}
        onPress={sheet.onOpen}
      />
      <PlantPickerSheet {...sheet} onChange={field.onChange} />
    </View>
  );
}
