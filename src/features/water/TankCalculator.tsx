import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/common';
import { FormNumberField, readTypedNumber, useValidatedForm } from '@/components/forms';
import { toInputText } from '@/domain/numbers';
import { ML_PER_LITRE } from '@/domain/units';
import { calculateIngredientDoses, RECIPE_VOLUME_ML } from '@/domain/water';
import { useToday } from '@/hooks/useClock';
import { useFormatters } from '@/hooks/useFormatters';
import type { RecipeItems } from '@/types/records';

import { DoseList } from './DoseList';
import { VOLUME_OPTIONS } from './fieldOptions';

const PRESET_LITRES = [200, 500, 1000, 2000];

export function TankCalculator({ items }: { items: RecipeItems }): ReactNode {
  const { t } = useTranslation();
  const { formatLitres } = useFormatters();
  const today = useToday();
  const { control, setValue, trigger } = useValidatedForm(
    { volumeMl: toInputText(RECIPE_VOLUME_ML, ML_PER_LITRE) },
    (rules) => ({ volumeMl: rules.requiredNumber(VOLUME_OPTIONS) }),
  );
  const volumeText = useWatch({ control, name: 'volumeMl' });
  const volumeMl = readTypedNumber(t, volumeText, VOLUME_OPTIONS);

  return (
    <>
      <FormNumberField
        control={control}
        name="volumeMl"
        label={t('water.recipes.tankSize')}
        suffix="L"
        onChangeText={() => void trigger()}
      />
      <ChipGroup
        isScrollable
        label={t('water.recipes.commonSizes')}
        options={PRESET_LITRES.map((litres) => ({
          value: String(litres),
          label: formatLitres(litres * ML_PER_LITRE),
        }))}
        value={volumeText}
        onChange={(text) => setValue('volumeMl', text, { shouldValidate: true })}
      />
      {volumeMl !== null && (
        <DoseList
          title={t('water.recipes.mixInto', { volume: formatLitres(volumeMl) })}
          doses={calculateIngredientDoses(items, volumeMl)}
          date={today}
        />
      )}
    </>
  );
}
