import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text } from '@/components/common';
import { FormNumberField } from '@/components/forms';
import { calculateLineRevenue } from '@/domain/harvests';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsWorkerMode } from '@/hooks/useStore';
import { TONES } from '@/theme/colors';

import { GRADE_APPEARANCES } from './GradeMix';
import { parseDraftLine, type HarvestForm } from './harvestFormValues';

interface GradeLineFieldsProps {
  control: HarvestForm['control'];
  index: number;
}

export function GradeLineFields({ control, index }: GradeLineFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { currencySymbol, formatMoney } = useFormatters();
  const isWorkerMode = useIsWorkerMode();
  const line = parseDraftLine(t, useWatch({ control, name: `lines.${index}` }));
  const revenueCents = calculateLineRevenue(line);
  const gradeName = t(`common.grades.${line.grade}`);
  const { icon, tone } = GRADE_APPEARANCES[line.grade];
  const fieldNames = (['marketable', 'price', 'waste'] as const).filter(
    (name) => name !== 'price' || !isWorkerMode,
  );

  return (
    <View className="gap-1.5 border-t border-border pt-3">
      <View className="flex-row flex-wrap items-center gap-x-1.5 px-0.5">
        <Icon name={icon} size={20} color={TONES[tone].foreground} />
        <Text variant="strong" className="grow">
          {gradeName}
        </Text>
        {revenueCents > 0 && !isWorkerMode && (
          <Text variant="label" color="primary">
            {formatMoney(revenueCents)}
          </Text>
        )}
      </View>
      <View className="flex-row flex-wrap gap-2">
        {fieldNames.map((name) => {
          const label = t(`harvests.form.${name}`, { currency: currencySymbol });
          return (
            <View key={name} className="min-w-[30%] max-w-full grow">
              <FormNumberField
                control={control}
                name={`lines.${index}.${name}`}
                label={label}
                aria-label={`${gradeName}: ${label}`}
              />
            </View>
          );
        })}
      </View>
    </View>
  );
}
