import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FieldRow, StatRow } from '@/components/common';
import { FormNumberField, readTypedNumber, useValidatedForm } from '@/components/forms';
import { calculateDose, type Dilution } from '@/domain/doses';
import { BASE_UNITS_PER_UNIT } from '@/domain/stock';
import { formatQuantity } from '@/i18n/quantityFormat';
import type { ProductUnit } from '@/types/records';

import { WATER_OPTIONS } from './tankRules';

const POSITIVE_WATER_OPTIONS = { ...WATER_OPTIONS, isPositive: true };

interface DoseCalculatorProps {
  unit: ProductUnit;
  initialWaterText: string;
  onApply: (dilution: Dilution) => void;
}

export function DoseCalculator({
  unit,
  initialWaterText,
  onApply,
}: DoseCalculatorProps): ReactNode {
  const { t } = useTranslation();
  const rateOptions = { scale: BASE_UNITS_PER_UNIT[unit], isPositive: true };
  const { control, handleSubmit } = useValidatedForm(
    { rateBaseUnits: '', perWaterMl: '10', waterMl: initialWaterText },
    (rules) => ({
      rateBaseUnits: rules.requiredNumber(rateOptions),
      perWaterMl: rules.requiredNumber(POSITIVE_WATER_OPTIONS),
      waterMl: rules.requiredNumber(POSITIVE_WATER_OPTIONS),
    }),
  );
  const [rateText, perWaterText, waterText] = useWatch({
    control,
    name: ['rateBaseUnits', 'perWaterMl', 'waterMl'],
  });
  const rateBaseUnits = readTypedNumber(t, rateText, rateOptions);
  const perWaterMl = readTypedNumber(t, perWaterText, POSITIVE_WATER_OPTIONS);
  const waterMl = readTypedNumber(t, waterText, POSITIVE_WATER_OPTIONS);
  const doseText =
    rateBaseUnits && perWaterMl && waterMl
      ? formatQuantity(calculateDose({ rateBaseUnits, perWaterMl, waterMl }), unit)
      : '–';

  return (
    <>
      <FieldRow>
        <FormNumberField
          control={control}
          name="rateBaseUnits"
          label={t('applications.calculator.rate')}
          suffix={unit}
        />
        <FormNumberField
          control={control}
          name="perWaterMl"
          label={t('applications.calculator.perWater')}
          suffix="L"
        />
      </FieldRow>
      <FormNumberField
        control={control}
        name="waterMl"
        label={t('applications.water')}
        suffix="L"
      />
      <StatRow stats={[{ label: t('applications.calculator.result'), value: doseText }]} />
      <Button label={t('applications.calculator.apply')} onPress={handleSubmit(onApply)} />
    </>
  );
}
