import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { FieldRow, Icon, Sheet, Text, TextButton } from '@/components/common';
import { FormNumberField } from '@/components/forms';
import { calculateDose, type Dilution } from '@/domain/doses';
import { toInputText } from '@/domain/numbers';
import { ALTERNATE_UNITS, BASE_UNITS_PER_UNIT, SMALL_UNITS } from '@/domain/stock';
import { ML_PER_LITRE } from '@/domain/units';
import { useDisclosure } from '@/hooks/useDisclosure';

import { DoseBadge } from './DoseBadge';
import { DoseCalculator } from './DoseCalculator';
import type { LineProps } from './tankPreview';

const USER_EDIT = { shouldDirty: true, shouldValidate: true };

function UnitSwitch({ form, index, preview: { unit } }: LineProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('applications.switchUnit', { unit, otherUnit: ALTERNATE_UNITS[unit] })}
      onPress={() => form.setValue(`lines.${index}.unit`, ALTERNATE_UNITS[unit], USER_EDIT)}
      className="min-h-12 min-w-12 flex-row items-center justify-end gap-1 pr-3 active:opacity-60"
    >
      <Text variant="label">{unit}</Text>
      <Icon name="unfold-more-horizontal" size={18} color="muted" />
    </Pressable>
  );
}

export function DoseFields({ hint, ...props }: LineProps & { hint?: string }): ReactNode {
  const { form, index, preview } = props;
  const { t } = useTranslation();
  const calculator = useDisclosure();
  const hasProduct = preview.productId !== null;
  const unitSwitch = hasProduct && <UnitSwitch {...props} />;
  const rateUnit = SMALL_UNITS[preview.unit];

  function applyDilution(dilution: Dilution): void {
    const doseText = toInputText(calculateDose(dilution), BASE_UNITS_PER_UNIT[rateUnit]);
    form.setValue(`lines.${index}.unit`, rateUnit, USER_EDIT);
    form.setValue(`lines.${index}.plannedDoseBaseUnits`, doseText, USER_EDIT);
    form.setValue(`lines.${index}.actualDoseBaseUnits`, doseText, USER_EDIT);
    form.setValue('waterMl', toInputText(dilution.waterMl, ML_PER_LITRE), USER_EDIT);
    calculator.onClose();
  }

  return (
    <View>
      <FieldRow>
        <FormNumberField
          control={form.control}
          name={`lines.${index}.plannedDoseBaseUnits`}
          label={t('applications.plannedDose')}
          trailing={unitSwitch}
        />
        <FormNumberField
          control={form.control}
          name={`lines.${index}.actualDoseBaseUnits`}
          label={t('applications.actualDose')}
          hint={hint}
          trailing={unitSwitch}
        />
      </FieldRow>
      {hasProduct && (
        <View className="-mb-1 flex-row flex-wrap items-center justify-between gap-x-2 pl-1">
          <TextButton
            icon="calculator"
            label={t('applications.calculator.title')}
            onPress={calculator.onOpen}
          />
          <DoseBadge doses={preview} />
        </View>
      )}
      <Sheet {...calculator} title={t('applications.calculator.title')}>
        <DoseCalculator
          unit={rateUnit}
          initialWaterText={form.getValues('waterMl')}
          onApply={applyDilution}
        />
      </Sheet>
    </View>
  );
}
