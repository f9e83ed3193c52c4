import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, Field } from '@/components/common';
import {
  FormChoiceField,
  FormNumberField,
  useBoundField,
  type BoundField,
} from '@/components/forms';
import { toggleItem } from '@/domain/collections';
import { ISO_WEEKDAYS } from '@/domain/recurrence';
import { useFormatters } from '@/hooks/useFormatters';
import type { Weekdays } from '@/types/records';

import { REPEAT_OPTIONS, type TemplateValues } from './templateValues';

function WeekdaysField(): ReactNode {
  const { t } = useTranslation();
  const { formatShortWeekday } = useFormatters();
  const { control } = useFormContext<TemplateValues>();
  const { value, onChange, error }: BoundField<Weekdays> = useBoundField({
    control,
    name: 'weekdays',
  });
  const toggleWeekday = (weekday: number): void => onChange(toggleItem(value, weekday).sort());
  return (
    <Field label={t('tasks.form.weekdays')} error={error}>
      <View className="flex-row flex-wrap gap-2">
        {ISO_WEEKDAYS.map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            label={formatShortWeekday(weekday)}
            isSelected={value.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </View>
    </Field>
  );
}

export function RepeatFields(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<TemplateValues>();
  const repeatOption = useWatch({ control, name: 'repeatOption' });
  return (
    <>
      <FormChoiceField
        control={control}
        name="repeatOption"
        variant="select"
        label={t('tasks.form.repeat')}
        options={REPEAT_OPTIONS.map((value) => ({ value, label: t(`tasks.repeats.${value}`) }))}
      />
      {repeatOption === 'interval' && (
        <FormNumberField
          control={control}
          name="intervalDays"
          inputMode="numeric"
          label={t('tasks.form.intervalDays')}
        />
      )}
      {repeatOption === 'weekdays' && <WeekdaysField />}
    </>
  );
}
